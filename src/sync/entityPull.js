import { reloadDisplayedRecords } from './displayedRecords';
import { isWorkingSetOversized } from './workingSet';

const PAGE_SIZE = 500;

// A phone opens few connections to one host, and a queued request's timeout is already running.
const MAX_CONCURRENT_PULL_COUNT = 3;

/** The first screens need these, so they load before the others. */
const PRIORITY_ENTITIES = [
  'members',
  'pipelines',
  'stages',
  'leads',
  'tickets',
  'opportunities',
  'activities',
];

/** Replaces the entity's records, page by page. Returns the entity's pull state. */
async function loadWorkingSet(syncContext, entity, changedAt) {
  const { api, cache } = syncContext;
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
      // After a database restore, the server's versions are lower than the cached ones.
      cache.overwriteRecords(entity, page.data);
      meta = page.meta;
    } while (meta.nextCursor);
  }

  const retainedIds = meta.isComplete
    ? loadedIds
    : await reloadDisplayedRecords(syncContext, entity, loadedIds);
  cache.evictRecords(entity, (record) => !retainedIds.has(record.id));
  return { syncedAt: changedAt, isComplete: meta.isComplete, loadedCount: retainedIds.size };
}

/** Returns the next `syncedAt`, or null when the working set must be loaded instead. */
async function loadChanges({ api, cache }, entity, { syncedAt: updatedSince }) {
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

  return isWorkingSetOversized(cache, entity) ? null : meta.syncedAt;
}

async function pullEntity(syncContext, entity, changedAt) {
  const { cache } = syncContext;
  const previousState = cache.getPullState().entities[entity];

  const syncedAt =
    previousState?.syncedAt && (await loadChanges(syncContext, entity, previousState));
  const entityState = syncedAt
    ? { ...previousState, syncedAt }
    : await loadWorkingSet(syncContext, entity, changedAt);

  cache.updatePullState({ entities: { ...cache.getPullState().entities, [entity]: entityState } });
}

/** Returns the errors. A failure ends one worker, so a lost connection costs few timeouts. */
export async function pullEntities(syncContext, entities, changeTimes) {
  // An entity without any change needs no request.
  const queue = [
    ...new Set([
      ...entities.filter((entity) => changeTimes[entity] === null),
      ...PRIORITY_ENTITIES.filter((entity) => entities.includes(entity)),
      ...entities,
    ]),
  ];

  async function runWorker() {
    while (queue.length > 0) {
      const entity = queue.shift();
      await pullEntity(syncContext, entity, changeTimes[entity]);
    }
  }

  const workers = Array.from({ length: MAX_CONCURRENT_PULL_COUNT }, runWorker);
  return (await Promise.allSettled(workers)).flatMap((result) => result.reason ?? []);
}
