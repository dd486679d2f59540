import { useQuery } from '@tanstack/react-query';
import { SERVER_QUERY_PREFIX } from './serverQueries';
import { useIsOffline, useWorkspaceSync } from './syncHooks';
import { useFetchCondition } from './useFetchCondition';

/**
 * Reads a value that only the server computes, such as a dashboard or a report.
 * @param {object} options Also any other useQuery option.
 * @param {unknown[]} options.queryKey
 * @param {(api: object) => Promise<unknown>} options.fetchData
 * @param {string[]} [options.entities] A change to one of these entities refetches the value
 *   while it is in view.
 * @param {boolean} [options.isPersisted] Keeps the last value for offline use. Pass false for a
 *   value with unbounded keys, such as a search or a preview.
 */
export function useServerQuery({
  queryKey,
  fetchData,
  entities = [],
  isPersisted = true,
  enabled = true,
  ...queryOptions
}) {
  const { api, requestSync } = useWorkspaceSync();
  const isOffline = useIsOffline();
  const canFetch = useFetchCondition(entities);
  const { data, error, isLoading, dataUpdatedAt, refetch } = useQuery({
    queryKey: [SERVER_QUERY_PREFIX, ...queryKey],
    queryFn: () => fetchData(api),
    meta: { entities, isPersisted },
    enabled: enabled && canFetch,
    gcTime: isPersisted ? Infinity : 0,
    ...queryOptions,
  });

  return {
    data,
    error,
    isLoading,
    isOffline,
    dataUpdatedAt,
    refresh: () => Promise.all([requestSync(), refetch()]),
  };
}
