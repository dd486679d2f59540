import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../components/Stack';
import { Typography } from '../components/Typography';
import { IsInSheetContext } from '../forms/BareTextInput';
import { useTheme } from '../themes';
import { MOTION_DURATION_MS, radii, spacing } from '../tokens/layout';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
    />
  );
}

/** A bottom sheet that is as tall as its content. Open one with useDialogs. */
export function Sheet({ isOpen, title, subtitle, onClosed, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  useEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    if (!isOpen) {
      sheet.dismiss();
      return undefined;
    }

    sheet.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      stackBehavior="push"
      onDismiss={onClosed}
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.inputBorder }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => sheetRef.current.dismiss()}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Column gap="xxs">
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
            {Boolean(subtitle) && (
              <Typography variant="label" color="textSecondary">
                {subtitle}
              </Typography>
            )}
          </Column>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 36 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
