import { SERVER_QUERY_PREFIX } from './serverQueries';

// These queries have a gcTime of 0, so they exist only while a screen uses them.

export function buildListKey(entity, ...parameters) {
  return [SERVER_QUERY_PREFIX, 'list', entity, ...parameters];
}

export function buildRecordKey(entity, ...parameters) {
  return [SERVER_QUERY_PREFIX, 'record', entity, ...parameters];
}

/** Loads one record into the cache and returns its id. */
export async function fetchRecord({ api, cache }, entity, id) {
  cache.storeFetchedRecords(entity, [await api.get(`/${entity}/${id}`)]);
  await cache.saveBuckets();
  return id;
}

function listOpenListIds(queryClient, entity) {
  return queryClient
    .getQueriesData({
      queryKey: buildListKey(entity),
      type: 'active',
      predicate: ({ state }) => state.status === 'success',
    })
    .flatMap(([, { pages }]) => pages.flatMap((page) => page.recordIds));
}

function listOpenRecordIds(queryClient, entity) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: buildRecordKey(entity) })
    .map((query) => query.meta.recordId)
    .filter(Boolean);
}

/** Lists the ids of the server pages and the single records that screens show. */
export function listDisplayedIds(queryClient, entity) {
  return [...listOpenListIds(queryClient, entity), ...listOpenRecordIds(queryClient, entity)];
}

async function reloadOpenLists({ queryClient }, entity) {
  await queryClient.refetchQueries({ queryKey: buildListKey(entity), type: 'active' });
  return listOpenListIds(queryClient, entity);
}

async function reloadOpenRecords(syncContext, entity, currentIds) {
  const openIds = listOpenRecordIds(syncContext.queryClient, entity).filter(
    (id) => !currentIds.has(id),
  );

  const results = await Promise.allSettled(
    openIds.map((id) => fetchRecord(syncContext, entity, id)),
  );
  return results.flatMap((result) => result.value ?? []);
}

/**
 * Fetches again what screens show beyond `currentIds`. Returns `currentIds` plus the ids that the
 * server still returns, which a working-set reload must not evict.
 */
export async function reloadDisplayedRecords(syncContext, entity, currentIds) {
  const listedIds = new Set([...currentIds, ...(await reloadOpenLists(syncContext, entity))]);
  return new Set([...listedIds, ...(await reloadOpenRecords(syncContext, entity, listedIds))]);
}
