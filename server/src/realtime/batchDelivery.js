import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { chunk, groupBy } from 'es-toolkit';
import { listOutdatedSessionIds } from '../services/accounts/auth/authentication.js';
import { loadBatchRecords } from '../services/core/sync/batchRecords.js';
import { findSystemContext } from '../services/core/workspaces/workspaceLookup.js';

// Writing to 2,000 sockets in one turn of the event loop would stall every request for 100 ms.
export const MAX_SOCKETS_PER_EMIT = 50;
const EMIT_INTERVAL_MS_PER_SOCKET = 0.25;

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

/** Sockets with the same audience and interval can share one encoding of the event. */
function groupDeliveriesByEvent(deliveries) {
  const groups = groupBy(
    deliveries,
    ({ audience: { actor }, updatedSince }) =>
      `${actor.member.role} ${actor.member.id} ${updatedSince}`,
  );
  return Object.values(groups).flatMap((group) => chunk(group, MAX_SOCKETS_PER_EMIT));
}

/** Emits on a fixed schedule, so requests are served in between and do not prolong the batch. */
async function emitRecordsEvents(io, batch, allDeliveries, changesBySocketId) {
  const deliveries = allDeliveries.filter(({ socket }) => changesBySocketId.has(socket.id));
  const groups = groupDeliveriesByEvent(deliveries);

  // Encoding an event costs as much as many writes, so a small group gets the same interval.
  const emitIntervalMs = (deliveries.length * EMIT_INTERVAL_MS_PER_SOCKET) / groups.length;
  let nextEmitTime = performance.now();

  for (const group of groups) {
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

    nextEmitTime += emitIntervalMs;
    const delayMs = nextEmitTime - performance.now();
    await (delayMs > 0 ? sleep(delayMs) : setImmediate());
  }
}

/**
 * Emits "records" to each concerned socket that asked for records and may have them. Emits
 * "changes", which has no record data, to each one that must pull.
 */
export async function deliverBatch(io, subscribers, batch) {
  const deliveries = subscribers
    .map((subscriber) => subscriber.prepareDelivery(batch))
    .filter(Boolean);

  const changesBySocketId = await loadAuthorizedChanges(batch, deliveries);
  await emitRecordsEvents(io, batch, deliveries, changesBySocketId);

  for (const { subscriber, socket, audience, needsPull } of deliveries) {
    const changes = changesBySocketId.get(socket.id);
    if (needsPull || !changes || Object.values(changes).some(({ isComplete }) => !isComplete)) {
      subscriber.scheduleChangesEvent(audience.changeTimes);
    }
    subscriber.completeDelivery(batch, audience);
  }
}
