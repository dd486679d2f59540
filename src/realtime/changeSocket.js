import { io } from 'socket.io-client';
import { getRetryDelayMs } from '../sync/syncLoop';

/** Passes the server's changes to the sync engine. Returns a function that disconnects. */
export function connectChangeSocket({ apiUrl, session, workspaceSync, ticketPresence }) {
  let accessToken;
  let needsServerCheck = false;
  let rejectionCount = 0;
  let reconnectTimer;

  const socket = io(apiUrl, {
    transports: ['websocket'],
    randomizationFactor: 1,
    auth(sendCredentials) {
      accessToken = session.getAccessToken();
      sendCredentials({ accessToken, includesRecords: true });
    },
  });

  // The server sends no records after the socket's token expires. The next pull refreshes it.
  function sendRefreshedToken() {
    if (socket.connected && session.getAccessToken() !== accessToken) {
      accessToken = session.getAccessToken();
      socket.emit('accessToken', accessToken);
    }
  }

  function handleConnection() {
    needsServerCheck = true;
    rejectionCount = 0;
    workspaceSync.setSocketConnected(true);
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

  function handleDisconnection() {
    workspaceSync.setSocketConnected(false);
    if (!socket.active) {
      handleRejection();
    }
  }

  const unsubscribeFromStatus = workspaceSync.status.subscribe(sendRefreshedToken);
  ticketPresence?.attachSocket(socket);
  socket.on('records', workspaceSync.handleRemoteChanges);
  socket.on('changes', workspaceSync.handleRemoteChanges);
  socket.on('accessRevoked', session.reloadProfileInBackground);
  socket.on('connect', handleConnection);
  socket.on('disconnect', handleDisconnection);
  socket.on('connect_error', () => (socket.active ? handleConnectionFailure() : handleRejection()));

  return function disconnectSocket() {
    clearTimeout(reconnectTimer);
    unsubscribeFromStatus();
    workspaceSync.setSocketConnected(false);
    socket.off().disconnect();
  };
}
