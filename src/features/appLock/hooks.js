import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useUserPreference } from '../../preferences/usePreference';

export const LOCK_TIMEOUT_MS = 60_000;

const HIDDEN_APP_STATES = ['inactive', 'background'];

export function useAppLockPreference() {
  return useUserPreference('appLock', false);
}

/** A negative duration means that someone set the phone's clock back. */
function isTimeoutReached(backgroundTime) {
  const durationMs = Date.now() - backgroundTime;
  return durationMs < 0 || durationMs >= LOCK_TIMEOUT_MS;
}

/** Tracks whether the app is in front, and whether the user must unlock it. */
export function useLockState({ isEnabled, startsLocked }) {
  const [isLocked, setIsLocked] = useState(isEnabled && startsLocked);
  const [isVisible, setIsVisible] = useState(!HIDDEN_APP_STATES.includes(AppState.currentState));
  const backgroundTimeRef = useRef(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundTimeRef.current ??= Date.now();
      }
      if (appState === 'active' && backgroundTimeRef.current !== null) {
        if (isEnabled && isTimeoutReached(backgroundTimeRef.current)) {
          setIsLocked(true);
        }
        backgroundTimeRef.current = null;
      }
      setIsVisible(!HIDDEN_APP_STATES.includes(appState));
    });
    return () => subscription.remove();
  }, [isEnabled]);

  function unlockApp() {
    // Android's passcode screen puts the app in the background, which must not lock it again.
    backgroundTimeRef.current &&= Date.now();
    setIsLocked(false);
  }

  return { isLocked, isVisible, unlockApp };
}
