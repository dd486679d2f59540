import { buildWorkspacePrefix, FILE_INDEX_DIRECTORY } from '../api/storageKeys';
import { createObservable } from '../utils/observable';
import { createScopedStorage } from '../utils/scopedStorage';
import { createBulkWorkTracker } from './bulkWork';
import { createOtherOutboxPush } from './otherOutboxes';
import { createOutbox } from './outbox';
import { listEffects } from './outboxItems';
import { createRecordCache } from './recordCache';
import { createRecordEdits } from './recordEdits';
import { buildRecordView } from './recordViews';
import {
  createQueryClient,
  createRefetchScheduler,
  invalidateDependentQueries,
  persistServerQueries,
} from './serverQueries';
import { createSyncLoop } from './syncLoop';
import { runSync } from './syncRun';

/** Opens one user's cache and outbox for one workspace, without waiting for the network. */
export async function openWorkspaceSync({
  userId,
  workspaceId,
  api,
  storage,
  pendingFiles,
  reloadProfile,
  listWorkspaces,
  openOtherWorkspaceApi,
}) {
  const changes = createObservable({});
  const viewsByEntity = new Map();
  const outdatedViewEntities = new Set();
  const pendingEvents = [];
  let maxRefetchDelayMs = 0;
  let isSocketConnected = false;
  let isClosed = false;

  /** A sync can outlast a sign-out, and must then neither write nor use the next user's tokens. */
  function assertOpen() {
    if (isClosed) {
      throw new Error(`Workspace "${workspaceId}" is closed`);
    }
  }

  function openStorage(area, directory = '', storageWorkspaceId = workspaceId) {
    const scopedStorage = createScopedStorage(
      storage,
      buildWorkspacePrefix({ userId, workspaceId: storageWorkspaceId }, area) + directory,
    );
    return {
      ...scopedStorage,
      async setItem(key, value) {
        assertOpen();
        await scopedStorage.setItem(key, value);
      },
    };
  }

  function invalidateViews(entities) {
    entities.forEach((entity) => outdatedViewEntities.add(entity));
    changes.updateState({});
  }

  const queryClient = createQueryClient();
  const cache = createRecordCache({
    queryClient,
    storage: openStorage('cache', 'records/'),
    onChange: (entity) => invalidateViews(entity ? [entity] : []),
  });
  const outbox = createOutbox({
    storage: openStorage('outbox'),
    onChange: (items) => invalidateViews(items.flatMap(listEffects).map((effect) => effect.entity)),
  });

  const fileIndex = openStorage('cache', FILE_INDEX_DIRECTORY);
  const { scheduleRefetch, cancelRefetch } = createRefetchScheduler(queryClient);

  const syncContext = {
    api,
    cache,
    outbox,
    fileIndex,
    pendingFiles,
    queryClient,
    userId,
    workspaceId,
    batchLimit: {},
    bulkWork: createBulkWorkTracker(),
    reloadProfile,
    scheduleRefetch,
    onEntitiesPulled: (entities) => invalidateDependentQueries(queryClient, entities),
  };

  const pushOtherOutboxes = createOtherOutboxPush({
    pendingFiles,
    listWorkspaceIds: () =>
      listWorkspaces()
        .map(({ id }) => id)
        .filter((id) => id !== workspaceId),
    openStorage: (otherWorkspaceId) => openStorage('outbox', '', otherWorkspaceId),
    openFileIndex: (otherWorkspaceId) =>
      openStorage('cache', FILE_INDEX_DIRECTORY, otherWorkspaceId),
    openApi(otherWorkspaceId) {
      assertOpen();
      return openOtherWorkspaceApi(otherWorkspaceId);
    },
  });

  async function syncOnce(options) {
    const result = await runSync(syncContext, pendingEvents.splice(0), options);
    await pushOtherOutboxes();
    return { ...result, maxRefetchDelayMs };
  }

  const loop = createSyncLoop(syncOnce);
  const { status, requestSync, requestRealtimeSync, handleConnectivityChange } = loop;

  // A connected socket brings whatever else an edit changes.
  const requestEditSync = () => (isSocketConnected ? loop.requestPush() : requestSync());

  const [stopPersisting] = await Promise.all([
    persistServerQueries(queryClient, openStorage('cache', 'server/')),
    cache.restoreCache(),
    outbox.restoreItems(),
  ]);

  return {
    userId,
    workspaceId,
    api,
    queryClient,
    cache,
    outbox,
    status,
    requestSync,
    requestRealtimeSync,
    handleConnectivityChange,
    edits: createRecordEdits({ outbox, requestSync: requestEditSync }),

    isClosed: () => isClosed,

    /** For a feature's own values, which are removed together with the cache. */
    cacheStorage: openStorage('cache', 'features/'),

    /** Its keys are the ids of the attachments whose content stays on the phone. */
    fileIndex,

    /** Calls the listener after each change to the cache or the outbox. */
    subscribe: changes.subscribe,

    /** Returns `{ records, getRecord }`, which is valid until the entity changes. */
    getRecordView(entity) {
      const view = viewsByEntity.get(entity);
      if (!view || outdatedViewEntities.has(entity)) {
        outdatedViewEntities.delete(entity);
        viewsByEntity.set(entity, buildRecordView(entity, cache, outbox.listItems(), view));
      }
      return viewsByEntity.get(entity);
    },

    handleRemoteChanges(event) {
      maxRefetchDelayMs = event.maxRefetchDelayMs ?? maxRefetchDelayMs;
      pendingEvents.push(event);
      loop.requestEventSync();
    },

    setSocketConnected(isConnected) {
      isSocketConnected = isConnected;
    },

    closeSync() {
      isClosed = true;
      loop.stopLoop();
      cancelRefetch();
      stopPersisting();
    },
  };
}
