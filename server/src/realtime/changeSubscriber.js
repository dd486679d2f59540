import { memoize } from 'es-toolkit';
import { createAudiencePredicate } from '../services/core/sync/changeAudience.js';

export const MIN_EVENT_INTERVAL_MS = 1000;

// A reauthorization replaces the socket's actor, and with it the predicate.
const getAudiencePredicate = memoize((actor) => createAudiencePredicate({ actor }), {
  cache: new WeakMap(),
});

/** Emits one socket's "changes" events. Changes that arrive while an event is due join it. */
export function createChangeSubscriber(socket, pacer) {
  let { workspaceUpdatedAt } = socket.data.clock;
  let pendingChangeTimes = null;
  let nextEventTime = 0;

  function emitEvent() {
    socket.emit('changes', { entities: pendingChangeTimes, workspaceUpdatedAt });
    pendingChangeTimes = null;
    nextEventTime = performance.now() + MIN_EVENT_INTERVAL_MS;
  }

  function scheduleEvent() {
    const delayMs = Math.max(0, nextEventTime - performance.now());
    setTimeout(() => pacer.scheduleTask(socket.data.claims.workspaceId, emitEvent), delayMs);
  }

  return {
    /** @param {import('../services/core/sync/changeAudience.js').ChangeGroup[]} changeGroups */
    handleChanges(changeGroups, clock) {
      const relevantGroups = changeGroups.filter(getAudiencePredicate(socket.data.actor));
      if (relevantGroups.length === 0 && clock.workspaceUpdatedAt === workspaceUpdatedAt) {
        return;
      }

      if (!pendingChangeTimes) {
        pendingChangeTimes = {};
        scheduleEvent();
      }
      for (const { entityName, changedAt } of relevantGroups) {
        pendingChangeTimes[entityName] = changedAt;
      }
      workspaceUpdatedAt = clock.workspaceUpdatedAt;
    },
  };
}
