const PAGE_SIZE = 500;

// The working set is 5,000 records. Pulls and list pages add to it; past this it is loaded again.
const MAX_CACHED_RECORD_COUNT = 7500;

/** Replaces the entity's records, page by page. Returns the entity's pull state. */
async function loadWorkingSet({ api, cache }, entity, changedAt) {
  const loadedIds = new Set();
  let meta = { isComplete: true };

  // An entity without any change has no records.
  if (changedAt !== null) {
    do {
      const page = await api.getPage(`/${entity}`, {
        workingSet: true,
        limit: PAGE_SIZE,
        cursor: meta.nextCursor,
      });
      page.data.forEach((record) => loadedIds.add(record.id));
      cache.storeRecords(entity, page.data);
      meta = page.meta;
    } while (meta.nextCursor);
  }

  cache.evictRecords(entity, (record) => !loadedIds.has(record.id));
  return { syncedAt: changedAt, isComplete: meta.isComplete };
}

/** Returns the next `syncedAt`, or null when the working set must be loaded instead. */
async function loadChanges({ api, cache }, entity, updatedSince) {
  let meta = {};
  do {
    const page = await api.getPage(`/${entity}`, {
      updatedSince,
      limit: PAGE_SIZE,
      cursor: meta.nextCursor,
    });
    meta = page.meta;
    if (meta.resyncRequired) {
      return null;
    }
    cache.removeRecords(entity, meta.removedIds);
    cache.storeRecords(entity, page.data);
  } while (meta.nextCursor);

  return cache.listRecords(entity).length > MAX_CACHED_RECORD_COUNT ? null : meta.syncedAt;
}

async function pullEntity(syncParts, entity, changedAt) {
  const { cache } = syncParts;
  const previousState = cache.getPullState().entities[entity];

  const syncedAt =
    previousState?.syncedAt && (await loadChanges(syncParts, entity, previousState.syncedAt));
  const entityState = syncedAt
    ? { ...previousState, syncedAt }
    : await loadWorkingSet(syncParts, entity, changedAt);

  cache.updatePullState({ entities: { ...cache.getPullState().entities, [entity]: entityState } });
}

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
  cache.updatePullState({ entities });
}

/** @param {Record<string, string | null>} changeTimes The server's latest change of each entity. */
export function listOutdatedEntities(pullState, changeTimes) {
  return Object.keys(changeTimes).filter((entity) => {
    const syncedAt = pullState.entities[entity]?.syncedAt;
    return syncedAt === undefined || (changeTimes[entity] ?? '') > (syncedAt ?? '');
  });
}

/**
 * Pulls the entities that changed on the server.
 * @param {() => Promise<void>} syncParts.reloadProfile Called when the role or workspace changed.
 * @param {(entities: string[]) => void} syncParts.onEntitiesPulled
 */
export async function pullChanges(syncParts) {
  const { api, cache, reloadProfile, onEntitiesPulled } = syncParts;
  const previousState = cache.getPullState();
  const { scope, resyncRequired, workspaceUpdatedAt, entities } = await api.get('/sync/state', {
    scope: previousState.scope,
  });

  const hasWorkspaceChanged = previousState.workspaceUpdatedAt !== workspaceUpdatedAt;
  if (resyncRequired || (hasWorkspaceChanged && previousState.scope)) {
    await reloadProfile();
  }
  if (resyncRequired) {
    resetPullState(cache, entities);
  }

  const outdatedEntities = listOutdatedEntities(cache.getPullState(), entities);
  if (outdatedEntities.length === 0 && !hasWorkspaceChanged) {
    return;
  }

  cache.updatePullState({ scope, workspaceUpdatedAt, readableEntities: Object.keys(entities) });
  const results = await Promise.allSettled(
    outdatedEntities.map((entity) => pullEntity(syncParts, entity, entities[entity])),
  );
  onEntitiesPulled(outdatedEntities);
  await cache.savePullState();

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
