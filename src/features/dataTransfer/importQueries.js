import { SERVER_QUERY_PREFIX } from '../../sync/serverQueries';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { useServerList } from '../../sync/useServerList';
import { useServerQuery } from '../../sync/useServerQuery';
import {
  fetchImport,
  fetchImportPage,
  fetchImportRowPage,
  fetchImportValues,
  startImport,
  undoImport,
} from './api';
import { isImportActive } from './importStates';

const IMPORTS_KEY = [SERVER_QUERY_PREFIX, 'imports'];

// Imports are not synced records, so no change event announces their progress.
const POLL_INTERVAL_MS = 1000;

export function usePastImports() {
  return useServerList({
    queryKey: ['imports', 'list'],
    fetchPage: fetchImportPage,
    getPollIntervalMs: (imports) => imports.some(isImportActive) && POLL_INTERVAL_MS,
  });
}

export function useImportRows(id, filters) {
  return useServerList({
    queryKey: ['imports', id, 'rows', filters],
    fetchPage: (api, cursor) => fetchImportRowPage(api, id, { ...filters, cursor }),
  });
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

export function useImportValues(id, parameters) {
  return useServerQuery({
    queryKey: ['import-values', id, parameters],
    fetchData: (api) => fetchImportValues(api, id, parameters),
    entities: ['stages', 'members'],
    isPersisted: false,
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
