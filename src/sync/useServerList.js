import { useInfiniteQuery } from '@tanstack/react-query';
import { SERVER_QUERY_PREFIX } from './serverQueries';
import { useApi } from './syncHooks';
import { useFetchCondition } from './useFetchCondition';

function listPageRecords(data) {
  return data?.pages.flatMap((page) => page.data) ?? [];
}

/**
 * Pages through a list that the phone does not cache. The result is a RecordList's `list`.
 * @param {object} options
 * @param {unknown[]} options.queryKey
 * @param {(api: object, cursor?: string) => Promise<{ data: object[], meta?: object }>} options.fetchPage
 * @param {string[]} [options.entities] A change to one of these entities refetches the list.
 * @param {(records: object[]) => number | false} [options.getPollIntervalMs]
 */
export function useServerList({ queryKey, fetchPage, entities = [], getPollIntervalMs }) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [SERVER_QUERY_PREFIX, ...queryKey],
    queryFn: ({ pageParam: cursor }) => fetchPage(api, cursor),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.meta?.nextCursor,
    meta: { entities },
    enabled: useFetchCondition(entities),
    refetchInterval: ({ state }) => getPollIntervalMs?.(listPageRecords(state.data)),
    gcTime: 0,
  });

  return {
    records: listPageRecords(query.data),
    total: query.data?.pages[0].meta?.total,
    error: query.error,
    isLoading: query.isLoading,
    isPartial: query.isError && query.hasNextPage,
    hasMore: query.hasNextPage && !query.isError,
    refresh: () => query.refetch(),
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
}
