import { buildWorkspacePrefix } from '../api/storageKeys';
import { createObservable } from '../utils/observable';
import { createScopedStorage } from '../utils/scopedStorage';
import { createOutbox } from './outbox';
import { listEffects } from './outboxItems';
import { listOutdatedEntities, pullChanges } from './pull';
import { pushOutbox, removeAcknowledgedItems } from './push';
import { createRecordCache } from './recordCache';
import { createRecordEdits } from './recordEdits';
import { buildRecordView } from './recordViews';
import {
  createQueryClient,
  invalidateDependentQueries,
  persistServerQueries,
  refetchFailedQueries,
} from './serverQueries';
import { createSyncLoop } from './syncLoop';

/** Opens one user's cache and outbox for one workspace, without waiting for the network. */
export async function openWorkspaceSync({ userId, workspaceId, api, storage, reloadProfile }) {
  const changes = createObservable({});
  const viewsByEntity = new Map();
  let isClosed = false;

  /** A response can arrive after a sign-out has cleared storage, and must not be written. */
  function openStorage(area, directory = '') {
    const scopedStorage = createScopedStorage(
      storage,
      buildWorkspacePrefix({ userId, workspaceId }, area) + directory,
    );
    return {
      ...scopedStorage,
      async setItem(key, value) {
        if (isClosed) {
          throw new Error(`Cannot write "${key}": workspace "${workspaceId}" is closed`);
        }
        await scopedStorage.setItem(key, value);
      },
    };
  }

  function invalidateViews(entities) {
    entities.forEach((entity) => viewsByEntity.delete(entity));
    changes.updateState({});
  }

  const queryClient = createQueryClient();
  const cache = createRecordCache({
    queryClient,
    storage: openStorage('cache', 'records/'),
    onChange: (entity) => invalidateViews([entity]),
  });
  const outbox = createOutbox({
    storage: openStorage('outbox'),
    onChange: (item) => invalidateViews(listEffects(item).map((effect) => effect.entity)),
  });

  const syncParts = {
    api,
    cache,
    outbox,
    workspaceId,
    reloadProfile,
    onEntitiesPulled: (entities) => invalidateDependentQueries(queryClient, entities),
  };

  // Push and pull never overlap, so an older pull cannot undo an acknowledged edit.
  const { status, requestSync, handleConnectivityChange, stopLoop } = createSyncLoop(async () => {
    await pushOutbox(syncParts);
    await pullChanges(syncParts);
    await removeAcknowledgedItems(outbox);
    refetchFailedQueries(queryClient);
  });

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
    handleConnectivityChange,
    edits: createRecordEdits({ outbox, requestSync }),

    /** Calls the listener after each change to the cache or the outbox. */
    subscribe: changes.subscribe,

    getRecordView(entity) {
      if (!viewsByEntity.has(entity)) {
        viewsByEntity.set(
          entity,
          buildRecordView(entity, cache.listRecords(entity), outbox.listItems()),
        );
      }
      return viewsByEntity.get(entity);
    },

    /** Syncs if a realtime event reports a change to an entity that this member reads. */
    handleRemoteChanges(changeTimes) {
      const pullState = cache.getPullState();
      if (
        listOutdatedEntities(pullState, changeTimes).some((entity) => entity in pullState.entities)
      ) {
        requestSync();
      }
    },

    closeSync() {
      isClosed = true;
      stopLoop();
      stopPersisting();
    },
  };
}
