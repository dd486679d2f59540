import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';

/** False inside a pager's page that is mounted beside the selected one. */
export const PageSelectionContext = createContext(true);

const subscribeToAppState = (listener) => focusManager.subscribe(listener);

/** False behind another screen, on an unselected tab or page, and while the app is not active. */
export function useIsInView() {
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  const isPageSelected = useContext(PageSelectionContext);
  return useIsFocused() && isPageSelected && isAppActive;
}
