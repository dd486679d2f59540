import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { SessionContext } from '../api/sessionHooks';
import { FeaturesContext } from '../core/featureRegistry';
import { SecondTapOverlay } from '../design-system/components/SecondTapOverlay';
import { ToastHost } from '../design-system/components/ToastHost';
import { AppLockedContext } from '../design-system/dialogs/AppLockedContext';
import { ThemeProvider } from '../design-system/ThemeProvider';
import { initializeTranslations } from '../i18n';
import { PlatformContext } from '../platform/PlatformContext';
import { getAppServices } from './appServices';
import { runBackgroundSync } from './backgroundSync';
import { ErrorBoundary } from './ErrorBoundary';
import { FEATURES } from './features';
import { SessionGate } from './SessionGate';

initializeTranslations(FEATURES);

/** A toast outlives a sign-in or sign-out, so its host is outside the session and its lock. */
function AppContent() {
  const [isLocked, setIsLocked] = useState(false);

  return (
    <>
      <ErrorBoundary>
        <SessionGate onLockChange={setIsLocked} />
      </ErrorBoundary>
      <AppLockedContext value={isLocked}>
        <ToastHost />
      </AppLockedContext>
    </>
  );
}

/** @param {{ platform: import('../platform/PlatformContext').Platform }} props */
export function App({ platform }) {
  const { store, session } = getAppServices(platform);

  useEffect(() => {
    platform.backgroundSync.startBackgroundSync(() => runBackgroundSync(platform));
  }, [platform]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <StoreProvider store={store}>
            <SessionContext value={session}>
              <FeaturesContext value={FEATURES}>
                <KeyboardProvider>
                  <ThemeProvider>
                    <AppContent />
                  </ThemeProvider>
                </KeyboardProvider>
              </FeaturesContext>
            </SessionContext>
          </StoreProvider>
        </PlatformContext>
      </SafeAreaProvider>
      <SecondTapOverlay />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
