import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

export const SERVER_QUERY_PREFIX = 'server';

// Each period or filter of a report is its own query.
const MAX_PERSISTED_QUERY_COUNT = 40;

export function createQueryClient() {
  // The sync loop tracks the connection and retries, so queries neither pause nor retry.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(['records'], { structuralSharing: false });
  return queryClient;
}

function serializeLatestQueries({ clientState, ...persistedClient }) {
  const queries = [...clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT);
  return JSON.stringify({ ...persistedClient, clientState: { ...clientState, queries } });
}

/** Restores the last aggregates and keeps saving them. Returns a function that stops saving. */
export async function persistServerQueries(queryClient, storage) {
  const [stopPersisting, restorePromise] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: 'aggregates',
      serialize: serializeLatestQueries,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
    },
  });
  await Promise.allSettled([restorePromise]);
  return stopPersisting;
}

/** Refetches the visible queries that depend on `entities`. */
export function invalidateDependentQueries(queryClient, entities) {
  queryClient.invalidateQueries({
    queryKey: [SERVER_QUERY_PREFIX],
    predicate: (query) =>
      Boolean(query.meta?.entities?.some((entity) => entities.includes(entity))),
  });
}

/** A network failure has no `status`. */
function isTransientError({ status }) {
  return status === undefined || status >= 500;
}

export function refetchFailedQueries(queryClient) {
  queryClient.refetchQueries({
    queryKey: [SERVER_QUERY_PREFIX],
    type: 'active',
    predicate: ({ state }) => state.status === 'error' && isTransientError(state.error),
  });
}

/**
 * Refetches after a random delay, so that phones that receive one event do not ask together, and at
 * most once in `maxDelayMs`.
 */
export function createRefetchScheduler(queryClient) {
  const pendingEntities = new Set();
  let timer = null;
  let lastRefetchTime = -Infinity;

  function refetchQueries() {
    invalidateDependentQueries(queryClient, [...pendingEntities]);
    refetchFailedQueries(queryClient);
    pendingEntities.clear();
    timer = null;
    lastRefetchTime = Date.now();
  }

  return {
    scheduleRefetch(entities, maxDelayMs) {
      entities.forEach((entity) => pendingEntities.add(entity));
      // The phone's clock can be set back.
      const elapsedMs = Math.max(0, Date.now() - lastRefetchTime);
      const delayMs = Math.max(Math.random() * maxDelayMs, maxDelayMs - elapsedMs);
      timer ??= setTimeout(refetchQueries, delayMs);
    },
    cancelRefetch: () => clearTimeout(timer),
  };
}
