import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { logger } from '../config/logger.js';
import { commitEvents } from '../services/core/records/transactions.js';
import { getLatestChangeTimes } from '../services/core/sync/syncState.js';
import { findSystemContext } from '../services/core/workspaces/workspaceLookup.js';
import { createAdapterPool } from './adapterPool.js';
import { enforceSocketAccess } from './socketAccess.js';
import { relayTicketPresence } from './ticketPresence.js';

// Commits of one workspace within this time share one event.
const BROADCAST_DELAY_MS = 150;

/**
 * After each commit, emits "changes" with `{ entities: { [name]: changedAt }, workspaceUpdatedAt }`
 * to the workspace's clients on every process. Events carry no record data.
 */
export function startSocketServer(httpServer) {
  const connectionPool = createAdapterPool();

  const logBroadcastError = (error) => logger.warn({ err: error }, 'Cannot broadcast changes');
  const io = new Server(httpServer, {
    adapter: createAdapter(connectionPool, { errorHandler: logBroadcastError }),
    transports: ['websocket'],
    serveClient: false,
  });
  const stopAccessListener = enforceSocketAccess(io);
  io.on('connection', relayTicketPresence);

  const timersByWorkspaceId = new Map();

  async function broadcastChanges(workspaceId) {
    timersByWorkspaceId.delete(workspaceId);

    const context = await findSystemContext(workspaceId, 'maintenance');
    if (context) {
      io.to(workspaceId).emit('changes', {
        entities: await getLatestChangeTimes(context),
        workspaceUpdatedAt: context.workspace.updatedAt.toISOString(),
      });
    }
  }

  function scheduleBroadcast(workspaceId) {
    if (timersByWorkspaceId.has(workspaceId)) {
      return;
    }
    const timer = setTimeout(
      () => broadcastChanges(workspaceId).catch(logBroadcastError),
      BROADCAST_DELAY_MS,
    );
    timersByWorkspaceId.set(workspaceId, timer);
  }

  commitEvents.on('commit', scheduleBroadcast);

  return {
    async close() {
      stopAccessListener();
      commitEvents.off('commit', scheduleBroadcast);
      timersByWorkspaceId.forEach((timer) => clearTimeout(timer));
      await io.close();
      // Not awaited: the adapter never releases a connection that opens after it has closed.
      connectionPool.end();
    },
  };
}
