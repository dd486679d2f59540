import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { initialNavigation } from './initialNavigation';

const { DashboardScreen: ActualDashboardScreen } = jest.requireActual(
  '../../src/features/dashboard/screens/DashboardScreen',
);

/**
 * Mounts the real Dashboard when a test first shows it. Under another screen, it would be a third
 * of the elements that the test renders.
 */
export function DashboardScreen(props) {
  const isFocused = useIsFocused();
  const { isPending } = useSyncExternalStore(
    initialNavigation.subscribe,
    initialNavigation.getState,
  );
  const [isMounted, setIsMounted] = useState(false);

  if (isFocused && !isPending && !isMounted) {
    setIsMounted(true);
  }
  return isMounted && <ActualDashboardScreen {...props} />;
}
