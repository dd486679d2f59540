import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { compareNewestFirst } from '../utils/comparators';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { buildListKey } from './displayedRecords';
import { SERVER_QUERY_PREFIX } from './serverQueries';
import { useEntityCoverage, useIsOffline, useWorkspaceSync } from './syncHooks';
import { useScreenSubscription } from './useScreenSubscription';

const PAGE_SIZE = 100;
const matchAnyRecord = () => true;

/** Returns every record of the entity that is on the phone, in no particular order. */
export function useCachedRecords(entity) {
  const { getRecordView } = useWorkspaceSync();
  return useSyncExternalStore(useScreenSubscription(), () => getRecordView(entity).records);
}

/** Loads list pages into the record cache. */
function useServerPages(entity, serverFilters, isEnabled) {
  const { api, cache, queryClient } = useWorkspaceSync();
  const filtersJson = JSON.stringify(serverFilters);
  const debouncedFiltersJson = useDebouncedValue(filtersJson);
  const totalKey = [SERVER_QUERY_PREFIX, 'list-total', entity, filtersJson];

  const query = useInfiniteQuery({
    queryKey: buildListKey(entity, filtersJson),
    async queryFn({ pageParam: cursor }) {
      const { data, meta } = await api.getPage(`/${entity}`, {
        limit: PAGE_SIZE,
        ...serverFilters,
        cursor,
      });
      cache.storeFetchedRecords(entity, data);
      await cache.saveBuckets();
      if (!cursor) {
        queryClient.setQueryData(totalKey, meta.total);
      }
      return { ...meta, recordIds: data.map((record) => record.id), lastRecord: data.at(-1) };
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled && filtersJson === debouncedFiltersJson,
    gcTime: 0,
  });

  const pages = isEnabled ? query.data?.pages : undefined;

  // A pull keeps the loaded pages' records current, so only the total is requested again.
  const totalQuery = useQuery({
    queryKey: totalKey,
    async queryFn() {
      const { meta } = await api.getPage(`/${entity}`, { ...serverFilters, limit: 1 });
      return meta.total;
    },
    enabled: pages?.[0].total !== undefined && query.hasNextPage,
    meta: { entities: [entity] },
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    query,
    serverTotal: totalQuery.data,
    lastLoadedRecord: pages && query.hasNextPage ? pages.at(-1).lastRecord : undefined,
  };
}

/**
 * Lists records from the cache, with unsent edits applied. When the phone holds only part of the
 * entity, pages for `serverFilters` are loaded into the cache as the user scrolls.
 * @param {object} [options] The functions need a stable identity, and must select and order
 *   records as `serverFilters` does on the server.
 * @param {(record: object) => boolean} [options.matchesRecord]
 * @param {(record: object) => boolean} [options.matchesFilters] A further condition that the user
 *   changes often, such as a search. It applies after the sort, which a change then does not repeat.
 * @param {(first: object, second: object) => number} [options.compareRecords]
 * @param {object} [options.serverFilters] Query parameters of `GET /{entity}`.
 */
export function useRecordList(entity, options = {}) {
  const {
    matchesRecord = matchAnyRecord,
    matchesFilters = matchAnyRecord,
    compareRecords = compareNewestFirst,
    serverFilters = {},
  } = options;
  const { requestSync } = useWorkspaceSync();
  const cachedRecords = useCachedRecords(entity);
  const { coverage, error: syncError } = useEntityCoverage(entity);
  const isOffline = useIsOffline();

  const usesServerPages = coverage === 'partial' && !isOffline;
  const { query, serverTotal, lastLoadedRecord } = useServerPages(
    entity,
    // A complete cache never requests pages, so new filters need no new query.
    coverage === 'complete' ? {} : serverFilters,
    usesServerPages,
  );

  const sortedRecords = useMemo(
    () => cachedRecords.filter((record) => matchesRecord(record)).sort(compareRecords),
    [cachedRecords, matchesRecord, compareRecords],
  );
  const records = useMemo(() => {
    // Past the last loaded page, the cache has gaps that would make the list look complete.
    const isLoaded = (record) =>
      !lastLoadedRecord || record.syncStatus || compareRecords(record, lastLoadedRecord) <= 0;
    return sortedRecords.filter((record) => matchesFilters(record) && isLoaded(record));
  }, [sortedRecords, matchesFilters, compareRecords, lastLoadedRecord]);

  const error = syncError ?? (usesServerPages ? query.error : null);
  const isWaitingForServer = coverage === 'loading' || (usesServerPages && query.isPending);
  const hasMore = Boolean(lastLoadedRecord);
  const total = hasMore ? serverTotal : records.length;
  const isUnloaded = records.length === 0 && (isWaitingForServer || Boolean(error));

  return {
    records,
    error,
    hasMore,
    /** Undefined before the list has loaded, and while more pages exist without a server count. */
    total: isUnloaded ? undefined : total,
    isLoading: isUnloaded && !error,
    /** The server has records that the phone lacks and cannot load now. */
    isPartial: coverage === 'partial' && (isOffline || Boolean(error)),
    refresh: () => Promise.all([requestSync(), usesServerPages && query.refetch()]),
    loadMore: () => hasMore && !query.isFetching && query.fetchNextPage(),
  };
}
