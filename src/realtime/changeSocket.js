import { io } from 'socket.io-client';
import { getRetryDelayMs } from '../sync/syncLoop';

/** Syncs whenever the server reports a change. Returns a function that disconnects. */
export function connectChangeSocket({ apiUrl, session, workspaceSync, ticketPresence }) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    randomizationFactor: 1,
    auth: (sendCredentials) => sendCredentials({ accessToken: session.getAccessToken() }),
  });
  let needsServerCheck = false;
  let rejectionCount = 0;
  let reconnectTimer;

  function handleConnection() {
    needsServerCheck = true;
    rejectionCount = 0;
    workspaceSync.requestSync();
  }

  // Socket.IO does not reconnect after the server refuses or ends a socket. The sync refreshes an
  // expired token meanwhile.
  function handleRejection() {
    workspaceSync.requestRealtimeSync();
    rejectionCount += 1;
    reconnectTimer = setTimeout(() => socket.connect(), getRetryDelayMs(rejectionCount));
  }

  // One sync shows whether the server still answers. It waits for a failed reconnection, because a
  // restart disconnects every phone at the same moment.
  function handleConnectionFailure() {
    if (needsServerCheck) {
      needsServerCheck = false;
      workspaceSync.requestRealtimeSync();
    }
  }

  ticketPresence?.attachSocket(socket);
  socket.on('changes', workspaceSync.handleRemoteChanges);
  socket.on('accessRevoked', session.reloadProfileInBackground);
  socket.on('connect', handleConnection);
  socket.on('disconnect', () => !socket.active && handleRejection());
  socket.on('connect_error', () => (socket.active ? handleConnectionFailure() : handleRejection()));

  return function disconnectSocket() {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
