import { useContext, useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { AppLockedContext } from '../dialogs/AppLockedContext';

/**
 * Has screen readers speak each new `message`, because iOS ignores `aria-live` and the alert role.
 * A message can name a customer, so it waits while the app is locked.
 */
export function useAnnouncement(message) {
  const isAppLocked = useContext(AppLockedContext);

  useEffect(() => {
    // The app locks only when it returns, and Android also speaks for an app in the background.
    if (message && !isAppLocked && AppState.currentState !== 'background') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message, isAppLocked]);
}
