import { io } from 'socket.io-client';

const RECONNECT_DELAY_MS = 2000;

/** Syncs whenever the server reports a change. Returns a function that disconnects. */
export function connectChangeSocket({ apiUrl, getAccessToken, workspaceSync }) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: (sendCredentials) => sendCredentials({ accessToken: getAccessToken() }),
  });
  let reconnectTimer;

  // Socket.IO does not reconnect after the server refuses or ends a socket. The sync refreshes an
  // expired token meanwhile, and shows whether the server still answers.
  function handleLostConnection() {
    workspaceSync.requestSync();
    if (!socket.active) {
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  }

  socket.on('changes', ({ entities }) => workspaceSync.handleRemoteChanges(entities));
  socket.on('connect', workspaceSync.requestSync);
  socket.on('disconnect', handleLostConnection);
  socket.on('connect_error', () => !socket.active && handleLostConnection());

  return function disconnectSocket() {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
