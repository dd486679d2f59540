import { createSession } from '../api/session';
import { buildAreaPrefix, buildWorkspacePrefix } from '../api/storageKeys';
import { loadPreferences, replacePreferences } from '../preferences/preferencesSlice';
import { openWorkspaceSync } from '../sync/workspaceSync';
import { removeStoredKeys } from '../utils/scopedStorage';
import { createStore } from './store';

/** Removes the caches of workspaces that were deleted, or that the user no longer belongs to. */
function removeInaccessibleCaches(storage, { user, workspaces }) {
  const cachePrefix = buildAreaPrefix(user.id, 'cache');
  const accessiblePrefixes = workspaces.map(({ id }) =>
    buildWorkspacePrefix({ userId: user.id, workspaceId: id }, 'cache'),
  );

  return removeStoredKeys(
    storage,
    (key) =>
      key.startsWith(cachePrefix) && !accessiblePrefixes.some((prefix) => key.startsWith(prefix)),
  );
}

function createAppServices(platform) {
  const { storage } = platform;
  const store = createStore(storage);
  const session = createSession(platform, prepareWorkspace);

  /** Returns the sync of the profile's workspace, and closes the previous one. */
  async function prepareWorkspace(profile, previousSync) {
    const identity = { userId: profile?.user.id, workspaceId: profile?.workspace?.id };
    const isSameWorkspace =
      previousSync &&
      previousSync.userId === identity.userId &&
      previousSync.workspaceId === identity.workspaceId;

    if (!isSameWorkspace) {
      previousSync?.closeSync();
    }
    if (profile) {
      await removeInaccessibleCaches(storage, profile);
    }
    if (isSameWorkspace) {
      return previousSync;
    }

    store.dispatch(replacePreferences(await loadPreferences(storage)));
    if (!identity.workspaceId) {
      return null;
    }
    const api = session.createWorkspaceApi(identity);
    return openWorkspaceSync({ ...identity, api, storage, reloadProfile: session.reloadProfile });
  }

  return { store, session };
}

const servicesByPlatform = new WeakMap();

/** The screens and the background task share one instance, so only one of them writes storage. */
export function getAppServices(platform) {
  if (!servicesByPlatform.has(platform)) {
    servicesByPlatform.set(platform, createAppServices(platform));
  }
  return servicesByPlatform.get(platform);
}
