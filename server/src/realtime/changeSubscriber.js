import { calculateScope } from '../services/core/sync/changeTimes.js';

/** Tracks what one socket has been sent of its workspace's change feed. */
export function createChangeSubscriber(socket, pacer) {
  let { workspaceUpdatedAt } = socket.data.clock;
  let scope = calculateScope(socket.data.actor.member.role, socket.data.clock);
  let syncedAt = null;
  let pendingChangeTimes = null;

  function emitChangesEvent() {
    socket.emit('changes', { entities: pendingChangeTimes, workspaceUpdatedAt, scope });
    pendingChangeTimes = null;
  }

  const subscriber = {
    /** Returns null when nothing in `batch` concerns the socket's member. */
    prepareDelivery(batch) {
      const audience = batch.getAudience(socket.data.actor);
      const hasScopeChanged = audience.scope !== scope;
      const needsPull = hasScopeChanged || batch.workspaceUpdatedAt !== workspaceUpdatedAt;

      // An interval also covers the batches that did not concern the member, under the same scope.
      if (!syncedAt || hasScopeChanged) {
        syncedAt = batch.updatedSince;
      }
      const hasChanges = Object.keys(audience.changeTimes).length > 0;
      return hasChanges || needsPull
        ? { subscriber, socket, audience, updatedSince: syncedAt, needsPull }
        : null;
    },

    completeDelivery(batch, audience) {
      ({ syncedAt, workspaceUpdatedAt } = batch);
      ({ scope } = audience);
    },

    /** A "changes" event causes a pull, so it is paced. Later changes join one that is due. */
    scheduleChangesEvent(changeTimes) {
      if (!pendingChangeTimes) {
        pacer.scheduleTask(socket.data.claims.workspaceId, emitChangesEvent);
      }
      pendingChangeTimes = { ...pendingChangeTimes, ...changeTimes };
    },
  };
  return subscriber;
}
