import { groupBy } from 'es-toolkit';
import { listOutdatedSessionIds } from '../services/accounts/auth/authentication.js';
import { loadBatchRecords } from '../services/core/sync/batchRecords.js';
import { findSystemContext } from '../services/core/workspaces/workspaceLookup.js';

/** A socket that is still writing an earlier event gets no records, which would be buffered in memory. */
function acceptsRecords({ socket: { data, handshake, conn } }) {
  const isTokenValid = Date.now() < data.claims.exp * 1000;
  return handshake.auth.includesRecords === true && isTokenValid && conn.transport.writable;
}

/**
 * Returns the changes of each delivery whose socket may receive records, by socket id. Access is
 * checked after the records are read, so none of them is newer than a loss of access.
 */
async function loadAuthorizedChanges(batch, allDeliveries) {
  const deliveries = allDeliveries.filter(acceptsRecords);
  const context =
    deliveries.length > 0 && (await findSystemContext(batch.workspaceId, 'maintenance'));
  if (!context) {
    return new Map();
  }

  const audiences = deliveries.map(({ audience }) => audience);
  const changesByAudience = await loadBatchRecords(context, batch, audiences);

  const sessions = deliveries.map(({ socket, audience }) => ({
    id: socket.data.claims.sid,
    role: audience.actor.member.role,
  }));
  const outdatedIds = new Set(await listOutdatedSessionIds(batch.workspaceId, sessions));

  return new Map(
    deliveries
      .filter(acceptsRecords)
      .filter(({ socket }) => !outdatedIds.has(socket.data.claims.sid))
      .map(({ socket, audience }) => [socket.id, changesByAudience.get(audience)]),
  );
}

/** Sockets with the same audience and interval share one encoding of the event. */
function emitRecordsEvents(io, batch, deliveries, changesBySocketId) {
  const groups = groupBy(
    deliveries.filter(({ socket }) => changesBySocketId.has(socket.id)),
    ({ audience, updatedSince }) => [audience.scope, audience.actor.member.id, updatedSince].join(),
  );

  for (const group of Object.values(groups)) {
    const [{ audience, updatedSince }] = group;
    const socketIds = group.map(({ socket }) => socket.id);

    io.local.to(socketIds).emit('records', {
      scope: audience.scope,
      updatedSince,
      syncedAt: batch.syncedAt,
      entities: audience.changeTimes,
      changes: changesBySocketId.get(socketIds[0]),
      maxRefetchDelayMs: batch.maxRefetchDelayMs,
    });
  }
}

/**
 * Emits "records" to each concerned socket that asked for records and may have them. Emits
 * "changes", which has no record data, to each one that must pull.
 */
export async function deliverBatch(io, subscribers, batch) {
  const deliveries = subscribers.flatMap((subscriber) => {
    const delivery = subscriber.prepareDelivery(batch);
    return delivery ? { ...delivery, subscriber, socket: subscriber.socket } : [];
  });

  const changesBySocketId = await loadAuthorizedChanges(batch, deliveries);
  emitRecordsEvents(io, batch, deliveries, changesBySocketId);

  for (const { subscriber, socket, audience, needsPull } of deliveries) {
    const changes = changesBySocketId.get(socket.id);
    if (needsPull || !changes || Object.values(changes).some(({ isComplete }) => !isComplete)) {
      subscriber.scheduleChangesEvent(audience.changeTimes);
    }
    subscriber.completeDelivery(batch, audience);
  }
}
