import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../api/sessionHooks';
import { usePlatform } from '../platform/PlatformContext';
import { connectChangeSocket } from '../realtime/changeSocket';
import { WorkspaceSyncContext } from '../sync/syncHooks';

/** Provides the open workspace's data, and syncs on each event that can make it outdated. */
export function WorkspaceProvider({ workspaceSync, children }) {
  const { apiUrl, network } = usePlatform();
  const session = useSession();

  useEffect(() => {
    workspaceSync.requestSync();
    return connectChangeSocket({ apiUrl, session, workspaceSync });
  }, [apiUrl, session, workspaceSync]);

  useEffect(
    () => network.subscribeToConnectivity(workspaceSync.handleConnectivityChange),
    [network, workspaceSync],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        workspaceSync.requestSync();
      }
    });
    return () => subscription.remove();
  }, [workspaceSync]);

  return (
    <WorkspaceSyncContext value={workspaceSync}>
      <QueryClientProvider client={workspaceSync.queryClient}>{children}</QueryClientProvider>
    </WorkspaceSyncContext>
  );
}
