import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { logger } from '../config/logger.js';
import { createAdapterPool } from './adapterPool.js';
import { startChangeNotifier } from './changeNotifier.js';
import { createPacer } from './pacer.js';
import { enforceSocketAccess } from './socketAccess.js';
import { relayTicketPresence } from './ticketPresence.js';

export function startSocketServer(httpServer) {
  const connectionPool = createAdapterPool();
  const pacer = createPacer();

  const logBroadcastError = (error) => logger.warn({ err: error }, 'Cannot broadcast changes');
  const io = new Server(httpServer, {
    adapter: createAdapter(connectionPool, { errorHandler: logBroadcastError }),
    transports: ['websocket'],
    serveClient: false,
  });
  const stopAccessListener = enforceSocketAccess(io, pacer);
  const stopChangeNotifier = startChangeNotifier(io, pacer);
  io.on('connection', relayTicketPresence);

  return {
    async close() {
      stopAccessListener();
      stopChangeNotifier();
      pacer.stopPacer();
      await io.close();
      // Not awaited: the adapter never releases a connection that opens after it has closed.
      connectionPool.end();
    },
  };
}
