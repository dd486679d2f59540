import { pullChanges } from './pull';
import { pushOutbox, removeAcknowledgedItems } from './push';
import { applyEvents, hasOutdatedEntities } from './realtimeEvents';
import { invalidateDependentQueries, refetchFailedQueries } from './serverQueries';
import { removeStaleCopies } from './staleCopies';

/**
 * Versions order a saved record against an older event that is still on its way. They do not order
 * a removal or a restore, and a rejection can mean that the cache is outdated.
 */
function isSavedRecord({ item, record }) {
  return Boolean(record) && ['create', 'update'].includes(item.op);
}

async function runPull(syncContext, pullOptions) {
  const pullResult = await pullChanges(syncContext, pullOptions);
  await removeAcknowledgedItems(syncContext.outbox);
  if (!pullResult.hasDeferredChanges) {
    await removeStaleCopies(syncContext);
  }
  refetchFailedQueries(syncContext.queryClient);
  return pullResult;
}

/**
 * Applies realtime events, pushes the outbox, and pulls unless the cache is then current. These
 * steps never overlap, so older changes cannot undo an acknowledged edit.
 * @param {import('./syncLoop').SyncOptions} options
 * @returns {Promise<import('./syncLoop').SyncResult>}
 */
export async function runSync(syncContext, events, { needsPull, defersBulkChanges }) {
  const { cache, outbox, queryClient } = syncContext;
  const { syncedAt: previousSyncedAt } = cache.getPullState();
  const isCacheCurrent = !needsPull && (await applyEvents(syncContext, events));

  const results = [];
  await pushOutbox({ ...syncContext, onItemResult: (result) => results.push(result) });

  if (!results.every(isSavedRecord) || outbox.listItems().some((item) => item.isAcknowledged)) {
    return runPull(syncContext, { defersBulkChanges: false });
  }
  if (!isCacheCurrent) {
    return runPull(syncContext, { defersBulkChanges });
  }

  const editedEntities = results.map(({ item }) => item.entity);
  invalidateDependentQueries(queryClient, editedEntities);

  const entityChanges = events.flatMap((event) => Object.values(event.changes ?? {}));
  return {
    hasDeferredChanges: hasOutdatedEntities(cache.getPullState()),
    hasBulkChanges: entityChanges.some(({ hasBulkChanges }) => hasBulkChanges),
    keepsPollTime: cache.getPullState().syncedAt === previousSyncedAt,
  };
}
