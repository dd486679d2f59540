import { Socket } from 'node:net';

const KEEPALIVE_DELAY_MS = 10_000;

const openSockets = new Set();

/** The `stream` option of node-postgres, for every connection of this process. */
export function createDatabaseSocket() {
  const socket = new Socket({ keepAlive: true, keepAliveInitialDelay: KEEPALIVE_DELAY_MS });
  openSockets.add(socket);
  socket.once('close', () => openSockets.delete(socket));
  return socket;
}

/** Fails the statements in progress. Every pool and listener then connects again. */
export function destroyDatabaseSockets() {
  openSockets.forEach((socket) => socket.destroy());
}
