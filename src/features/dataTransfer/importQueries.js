import { useInfiniteQuery } from '@tanstack/react-query';
import { SERVER_QUERY_PREFIX } from '../../sync/serverQueries';
import { useApi, useWorkspaceSync } from '../../sync/syncHooks';
import { useServerQuery } from '../../sync/useServerQuery';
import { fetchImport, startImport, undoImport } from './api';
import { isImportActive } from './importStates';

const IMPORTS_KEY = [SERVER_QUERY_PREFIX, 'imports'];
const PAGE_SIZE = 25;

// Imports are not synced records, so no change event announces their progress.
const POLL_INTERVAL_MS = 1000;

function listPageItems(data) {
  return data?.pages.flatMap((page) => page.data) ?? [];
}

function usePagedList(path, filters, queryOptions) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [...IMPORTS_KEY, path, filters],
    queryFn: ({ pageParam: cursor }) => api.getPage(path, { ...filters, limit: PAGE_SIZE, cursor }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.meta.nextCursor,
    gcTime: 0,
    ...queryOptions,
  });
  return { query, items: listPageItems(query.data) };
}

export function usePastImports() {
  return usePagedList(
    '/imports',
    {},
    {
      refetchInterval: ({ state }) =>
        listPageItems(state.data).some(isImportActive) && POLL_INTERVAL_MS,
    },
  );
}

export function useImportRows(id, filters) {
  return usePagedList(`/imports/${id}/rows`, filters);
}

export function useImport(id) {
  return useServerQuery({
    queryKey: ['imports', id],
    fetchData: (api) => fetchImport(api, id),
    isPersisted: false,
    refetchInterval: ({ state }) =>
      Boolean(state.data) && isImportActive(state.data) && POLL_INTERVAL_MS,
  });
}

/** Each command resolves once the screens show the import's new state. */
export function useImportCommands(id) {
  const { api, queryClient, requestSync } = useWorkspaceSync();
  const reloadImports = () => queryClient.invalidateQueries({ queryKey: IMPORTS_KEY });

  return {
    async startImport(options) {
      await startImport(api, id, options);
      await reloadImports();
    },

    async undoImport() {
      // The undo keeps edited records, so queued edits must reach the server first.
      await requestSync();
      await undoImport(api, id);
      await reloadImports();
    },
  };
}
