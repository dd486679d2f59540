import { pullEntities } from './entityPull';
import { isWorkingSetOversized, trimWorkingSet } from './workingSet';

/** Forgets every cursor, and the records of entities that the member may no longer read. */
function resetPullState(cache, readableEntities) {
  const entities = {};
  for (const [entity, { isComplete }] of Object.entries(cache.getPullState().entities)) {
    if (entity in readableEntities) {
      entities[entity] = { isComplete };
    } else {
      cache.evictRecords(entity, () => true);
    }
  }
  cache.updatePullState({ entities, hasStaleCopies: true });
}

/** @param {Record<string, string | null>} changeTimes The server's latest change of each entity. */
export function listOutdatedEntities(pullState, changeTimes) {
  return Object.keys(changeTimes).filter((entity) => {
    const syncedAt = pullState.entities[entity]?.syncedAt;
    return syncedAt === undefined || (changeTimes[entity] ?? '') > (syncedAt ?? '');
  });
}

/** Tells whether a realtime event reports a change that this member reads and the cache lacks. */
export function isCacheOutdated(pullState, { entities, workspaceUpdatedAt, scope }) {
  return (
    scope !== pullState.scope ||
    workspaceUpdatedAt !== pullState.workspaceUpdatedAt ||
    listOutdatedEntities(pullState, entities).some((entity) =>
      pullState.readableEntities?.includes(entity),
    )
  );
}

/** @returns {'loading' | 'complete' | 'partial'} How much of the entity is on the phone. */
export function getCoverage(pullState, entity) {
  const entityState = pullState.entities[entity];
  if (entityState) {
    return entityState.isComplete ? 'complete' : 'partial';
  }
  return pullState.readableEntities?.includes(entity) === false ? 'complete' : 'loading';
}

/**
 * Stores the changes of a sync state or an event, and advances the cursors of the entities that
 * lack no other change. Returns the entities whose records changed.
 */
export function applyRecentChanges(
  syncContext,
  outdatedEntities,
  { entities: changeTimes, changes },
) {
  const { cache } = syncContext;
  const pullState = cache.getPullState();
  const loadedEntities = outdatedEntities.filter(
    (entity) =>
      pullState.entities[entity]?.syncedAt !== undefined && entity in pullState.changeTimes,
  );
  const changedEntities = loadedEntities.filter(
    (entity) => changes[entity]?.records.length > 0 || changes[entity]?.removedIds.length > 0,
  );

  // A removal evicts the record's children, which can be among the changed records.
  changedEntities.forEach((entity) => cache.removeRecords(entity, changes[entity].removedIds));
  changedEntities.forEach((entity) => cache.storeRecords(entity, changes[entity].records));
  changedEntities.forEach((entity) => trimWorkingSet(syncContext, entity));

  // `changes` starts at the previous sync state, which a failed or deferred pull did not reach.
  const incompleteEntities = [
    ...listOutdatedEntities(pullState, pullState.changeTimes),
    ...loadedEntities.filter((entity) => changes[entity]?.isComplete === false),
    ...changedEntities.filter((entity) => isWorkingSetOversized(cache, entity)),
  ];
  const entities = { ...cache.getPullState().entities };
  for (const entity of loadedEntities.filter((name) => !incompleteEntities.includes(name))) {
    entities[entity] = { ...entities[entity], syncedAt: changeTimes[entity] };
  }
  cache.updatePullState({ entities });
  return changedEntities;
}

/**
 * No event is applied and no edit is pushed while pages load, so a phone does not queue for them
 * behind other phones. An entity without a cursor can hold records that the member may not read.
 */
function isBacklogDeferrable({ cache, bulkWork }, entity, { isFeedBusy }) {
  const hasCursor = cache.getPullState().entities[entity]?.syncedAt !== undefined;
  return bulkWork.hasOngoingWork(entity) || (isFeedBusy && hasCursor);
}

/**
 * Pulls the server's changes. One request brings the recent ones of all entities. A first load,
 * bulk work and a long backlog take further requests.
 * @param {() => Promise<void>} syncContext.reloadProfile Called when the role or workspace changed.
 * @param {(entities: string[]) => void} syncContext.onEntitiesPulled
 */
export async function pullChanges(syncContext, { defersBulkChanges }) {
  const { api, cache, bulkWork, reloadProfile, onEntitiesPulled } = syncContext;
  const previousState = cache.getPullState();
  const syncState = await api.get('/sync/state', {
    scope: previousState.scope,
    updatedSince: previousState.syncedAt,
  });
  const { scope, resyncRequired, workspaceUpdatedAt, syncedAt, entities: changeTimes } = syncState;
  bulkWork.trackChanges(syncState.changes ?? {});

  const hasWorkspaceChanged = previousState.workspaceUpdatedAt !== workspaceUpdatedAt;
  if (resyncRequired || (hasWorkspaceChanged && previousState.scope)) {
    await reloadProfile();
  }
  if (resyncRequired) {
    resetPullState(cache, changeTimes);
  }

  const outdatedEntities = listOutdatedEntities(cache.getPullState(), changeTimes);
  if (outdatedEntities.length === 0 && !hasWorkspaceChanged) {
    cache.updatePullState({ syncedAt, changeTimes });
    return { hasDeferredChanges: false };
  }

  const changedEntities = syncState.changes
    ? applyRecentChanges(syncContext, outdatedEntities, syncState)
    : [];
  const readableEntities = Object.keys(changeTimes);
  cache.updatePullState({ scope, workspaceUpdatedAt, syncedAt, changeTimes, readableEntities });

  const remainingEntities = listOutdatedEntities(cache.getPullState(), changeTimes);
  const dueEntities = remainingEntities.filter(
    (entity) => !(defersBulkChanges && isBacklogDeferrable(syncContext, entity, syncState)),
  );
  const errors = await pullEntities(syncContext, dueEntities, changeTimes);
  onEntitiesPulled([...changedEntities, ...dueEntities]);
  await cache.savePullState();

  if (errors.length > 0) {
    throw errors[0];
  }
  return { hasDeferredChanges: dueEntities.length < remainingEntities.length };
}
