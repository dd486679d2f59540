import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSession } from '../../../api/sessionHooks';
import {
  EmptyState,
  Notice,
  spacing,
  useAction,
  useSideInset,
  useTheme,
} from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { usePlatform } from '../../../platform/PlatformContext';

/** Keeps the keyboard and Android's back button from the covered screen. */
function useInputBlock() {
  useEffect(() => {
    Keyboard.dismiss();
    // A sheet or a screen that opens behind the lock can focus its input.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen({ isVisible, onUnlock }) {
  const { t } = useTranslation('appLock');
  const { colors } = useTheme();
  const { deviceLock } = usePlatform();
  const sideInset = useSideInset();
  const session = useSession();
  const [hasFailed, setHasFailed] = useState(false);
  const hasPromptedRef = useRef(false);
  // Toasts are hidden while the app is locked, so this screen shows the error itself.
  const [signInError, setSignInError] = useState(null);
  const [requireSignIn] = useAction(() => session.requireSignIn().catch(setSignInError));
  useInputBlock();

  const [requestUnlock, isPrompting] = useAction(async () => {
    const prompt = { title: t('unlockPrompt'), cancel: t('actions.cancel') };
    const outcome = await deviceLock.authenticateUser(prompt);
    setHasFailed(outcome === 'failed');
    if (outcome === 'confirmed') {
      onUnlock();
    }
  });

  // The system's prompt makes the app inactive, so a prompt on each return would never end.
  useEffect(() => {
    if (isVisible && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      requestUnlock();
    }
  });

  return (
    <SafeAreaView
      edges={['top', 'bottom']}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <ScrollView style={{ marginHorizontal: sideInset }} contentContainerStyle={styles.content}>
        <EmptyState
          icon={LockKeyhole}
          tone={hasFailed ? 'warning' : 'primary'}
          title={t('lockedTitle')}
          message={t(hasFailed ? 'failedMessage' : 'lockedMessage')}
          action={{ label: t('unlock'), isLoading: isPrompting, onPress: requestUnlock }}
          secondaryAction={{ label: t('usePassword'), onPress: requireSignIn }}
        />
        {signInError && <Notice tone="danger" message={getErrorMessage(signInError)} />}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
