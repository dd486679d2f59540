import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useWorkspaceSync } from './syncHooks';

// Longer than a screen transition, so that a covered screen does not render during one.
const COVERED_SCREEN_DELAY_MS = 500;

/**
 * Returns a `subscribe` function for changes to the cache and the outbox. While another screen
 * covers the caller's, it reports changes together after a delay, or as soon as it has the focus.
 */
export function useScreenSubscription() {
  const { subscribe } = useWorkspaceSync();
  // Undefined outside a screen, as in a sheet.
  const navigation = useContext(NavigationContext);

  return useCallback(
    (listener) => {
      let timer = null;

      function notifyListener() {
        clearTimeout(timer);
        timer = null;
        listener();
      }

      const removeFocusListener = navigation?.addListener('focus', notifyListener);
      const removeChangeListener = subscribe(() => {
        if (!navigation || navigation.isFocused()) {
          notifyListener();
        } else {
          timer ??= setTimeout(notifyListener, COVERED_SCREEN_DELAY_MS);
        }
      });

      return function removeListeners() {
        clearTimeout(timer);
        removeFocusListener?.();
        removeChangeListener();
      };
    },
    [subscribe, navigation],
  );
}
