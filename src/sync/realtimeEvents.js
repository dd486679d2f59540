import { applyRecentChanges, isCacheOutdated, listOutdatedEntities } from './pull';

/** Tells whether the cache lacks changes that a pull or an event has reported. */
export function hasOutdatedEntities(pullState) {
  return listOutdatedEntities(pullState, pullState.changeTimes).length > 0;
}

/** A "changes" event calls for a pull, except for bulk work that is known to be in progress. */
function isPullDue({ cache, bulkWork }, event) {
  const pullState = cache.getPullState();
  const isDeferred = ([entity, changeTime]) =>
    bulkWork.hasOngoingWork(entity) && changeTime <= pullState.changeTimes[entity];

  const dueEntries = Object.entries(event.entities).filter((entry) => !isDeferred(entry));
  return isCacheOutdated(pullState, { ...event, entities: Object.fromEntries(dueEntries) });
}

/** An event repeats the phone's own edits, whose aggregates were refetched after their push. */
function listEntitiesWithNewChanges(cache, changes) {
  return Object.keys(changes).filter((entity) => {
    const { records, removedIds } = changes[entity];
    return removedIds.length > 0 || records.some((record) => !cache.hasEqualRecord(entity, record));
  });
}

async function storeEventChanges(syncContext, event) {
  const { cache, bulkWork, scheduleRefetch } = syncContext;
  const pullState = cache.getPullState();

  // The event's interval can start before the cursor.
  const laterEntries = Object.entries(event.entities).filter(
    ([entity, changeTime]) => changeTime > (pullState.changeTimes[entity] ?? ''),
  );
  const changeTimes = { ...pullState.changeTimes, ...Object.fromEntries(laterEntries) };
  const outdatedEntities = listOutdatedEntities(pullState, Object.fromEntries(laterEntries));

  bulkWork.trackChanges(event.changes);
  scheduleRefetch(listEntitiesWithNewChanges(cache, event.changes), event.maxRefetchDelayMs);
  applyRecentChanges(syncContext, outdatedEntities, event);
  cache.updatePullState({ syncedAt: event.syncedAt, changeTimes });
  await cache.savePullState();
}

/** Returns false when changes are missing between the cursor and the "records" event. */
async function applyRecordsEvent(syncContext, event) {
  const { scope, syncedAt } = syncContext.cache.getPullState();

  // A new scope can concern every phone, so each waits for its "changes" event.
  if (event.scope !== scope || event.syncedAt <= syncedAt) {
    return true;
  }

  const continuesCursor = event.updatedSince <= syncedAt;
  if (continuesCursor) {
    await storeEventChanges(syncContext, event);
  }
  return continuesCursor;
}

/** Applies "records" and "changes" events in order. Returns false at the first that needs a pull. */
export async function applyEvents(syncContext, events) {
  for (const event of events) {
    const isApplied = event.changes
      ? await applyRecordsEvent(syncContext, event)
      : !isPullDue(syncContext, event);
    if (!isApplied) {
      return false;
    }
  }
  return true;
}
