import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../api/sessionHooks';
import { usePlatform } from '../platform/PlatformContext';
import { connectChangeSocket } from '../realtime/changeSocket';
import { createTicketPresence } from '../realtime/ticketPresence';
import { TicketPresenceContext } from '../realtime/useTicketPeers';
import { WorkspaceSyncContext } from '../sync/syncHooks';

/** Provides the open workspace's data, and syncs on each event that can make it outdated. */
export function WorkspaceProvider({ workspaceSync, children }) {
  const { apiUrl, network } = usePlatform();
  const session = useSession();
  const [ticketPresence] = useState(createTicketPresence);

  useEffect(() => {
    workspaceSync.requestSync();
    return connectChangeSocket({ apiUrl, session, workspaceSync, ticketPresence });
  }, [apiUrl, session, workspaceSync, ticketPresence]);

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
      <QueryClientProvider client={workspaceSync.queryClient}>
        <TicketPresenceContext value={ticketPresence}>{children}</TicketPresenceContext>
      </QueryClientProvider>
    </WorkspaceSyncContext>
  );
}
