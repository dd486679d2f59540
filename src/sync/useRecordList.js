import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { findServerSort, getListComparator, toServerFilters } from '../lists/listQuery';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { buildListKey } from './displayedRecords';
import { isRecordCounted } from './recordViews';
import { SERVER_QUERY_PREFIX } from './serverQueries';
import { useEntityCoverage, useIsOffline, useWorkspaceSync } from './syncHooks';
import { useFetchCondition } from './useFetchCondition';
import { useListMatcher } from './useListMatcher';

const PAGE_SIZE = 100;

/** Returns every record of the entity that is on the phone, in no particular order. */
export function useCachedRecords(entity) {
  const { subscribe, getRecordView } = useWorkspaceSync();
  return useSyncExternalStore(subscribe, () => getRecordView(entity).records);
}

/** Returns the records on the phone that match `query`, in no particular order. */
export function useCachedMatches(entity, query) {
  const records = useCachedRecords(entity);
  const matchesRecord = useListMatcher(entity, query);
  return useMemo(() => records.filter(matchesRecord), [records, matchesRecord]);
}

/**
 * Returns the records on the phone that match `query`, in its order, without any request.
 * @param {Set<string>} [serverMatchIds] Matches of `query.q` in text that the phone can lack.
 */
export function useCachedList(entity, query = {}, serverMatchIds) {
  const { q: searchText, ...filters } = query;
  const records = useCachedMatches(entity, filters);
  const compareRecords = getListComparator(entity, query);
  const sortedRecords = useMemo(() => [...records].sort(compareRecords), [records, compareRecords]);

  // The search applies last, so that a keystroke does not repeat the sort.
  const matchesSearch = useListMatcher(entity, { q: searchText });
  return useMemo(
    () => sortedRecords.filter((record) => serverMatchIds?.has(record.id) || matchesSearch(record)),
    [sortedRecords, matchesSearch, serverMatchIds],
  );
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
  const serverMatchIds = useMemo(() => new Set(pages?.flatMap((page) => page.recordIds)), [pages]);

  // A pull keeps the loaded pages' records current, so only the total is requested again.
  const canFetchTotal = useFetchCondition([entity]);
  const totalQuery = useQuery({
    queryKey: totalKey,
    async queryFn() {
      const { meta } = await api.getPage(`/${entity}`, { ...serverFilters, limit: 1 });
      return meta.total;
    },
    enabled: pages?.[0].total !== undefined && query.hasNextPage && canFetchTotal,
    meta: { entities: [entity] },
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    query,
    serverMatchIds,
    serverTotal: totalQuery.data,
    lastLoadedRecord: pages && query.hasNextPage ? pages.at(-1).lastRecord : undefined,
  };
}

/**
 * Lists records from the cache, with unsent edits applied. When the phone holds only part of the
 * entity, the server's pages are loaded into the cache as the user scrolls.
 * @param {object} [listQuery] Filters and a `sort` of the entity's list definition. It needs no
 *   stable identity.
 */
export function useRecordList(entity, listQuery = {}) {
  const { requestSync } = useWorkspaceSync();
  const { coverage, error: syncError } = useEntityCoverage(entity);
  const isOffline = useIsOffline();

  const usesServerPages = coverage === 'partial' && !isOffline;
  const { query, serverMatchIds, serverTotal, lastLoadedRecord } = useServerPages(
    entity,
    // A complete cache never requests pages, so new filters need no new query.
    coverage === 'complete' ? {} : toServerFilters(entity, listQuery),
    usesServerPages,
  );

  // Pages can extend a list only in an order that the server has.
  const sort = coverage === 'partial' ? findServerSort(entity, listQuery) : listQuery.sort;
  const cachedRecords = useCachedList(entity, { ...listQuery, sort }, serverMatchIds);
  const compareRecords = getListComparator(entity, { ...listQuery, sort });
  const records = useMemo(() => {
    // Past the last loaded page, the cache has gaps that would make the list look complete.
    const isLoaded = (record) =>
      !lastLoadedRecord || record.syncStatus || compareRecords(record, lastLoadedRecord) <= 0;
    return cachedRecords.filter(isLoaded);
  }, [cachedRecords, compareRecords, lastLoadedRecord]);

  const error = syncError ?? (usesServerPages ? query.error : null);
  const isWaitingForServer = coverage === 'loading' || (usesServerPages && query.isPending);
  const hasMore = Boolean(lastLoadedRecord);
  const total = hasMore ? serverTotal : records.filter(isRecordCounted).length;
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
