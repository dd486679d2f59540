import { io } from 'socket.io-client';
import { getRetryDelayMs } from '../sync/syncLoop';

/** Syncs whenever the server reports a change. Returns a function that disconnects. */
export function connectChangeSocket({ apiUrl, session, workspaceSync, ticketPresence }) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: (sendCredentials) => sendCredentials({ accessToken: session.getAccessToken() }),
  });
  let rejectionCount = 0;
  let reconnectTimer;

  function handleConnection() {
    rejectionCount = 0;
    workspaceSync.requestSync();
  }

  // Socket.IO does not reconnect after the server refuses or ends a socket. The sync refreshes an
  // expired token meanwhile, and shows whether the server still answers.
  function handleLostConnection() {
    workspaceSync.requestSync();
    if (!socket.active) {
      rejectionCount += 1;
      reconnectTimer = setTimeout(() => socket.connect(), getRetryDelayMs(rejectionCount));
    }
  }

  ticketPresence?.attachSocket(socket);
  socket.on('changes', workspaceSync.handleRemoteChanges);
  socket.on('accessRevoked', session.reloadProfileInBackground);
  socket.on('connect', handleConnection);
  socket.on('disconnect', handleLostConnection);
  socket.on('connect_error', () => !socket.active && handleLostConnection());

  return function disconnectSocket() {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
