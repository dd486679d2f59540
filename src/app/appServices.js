import { createSession } from '../api/session';
import { cancelInaccessibleReminders } from '../features/notifications/reminders';
import { loadPreferences, replacePreferences } from '../preferences/preferencesSlice';
import { deleteUnusedFiles } from '../sync/fileUploads';
import { removeInaccessibleData } from '../sync/storedWorkspaces';
import { openWorkspaceSync } from '../sync/workspaceSync';
import { createStore } from './store';

function createAppServices(platform) {
  const { storage, notifications, pendingFiles } = platform;
  const store = createStore(storage);
  const pruneFiles = () => Promise.allSettled([deleteUnusedFiles(platform)]);
  const session = createSession(platform, prepareWorkspace, pruneFiles);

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
      await removeInaccessibleData(storage, profile);
      // A failure of the system's scheduler must not keep the workspace from opening.
      await Promise.allSettled([cancelInaccessibleReminders(notifications, profile)]);
    }
    if (isSameWorkspace) {
      return previousSync;
    }

    await pruneFiles();
    store.dispatch(replacePreferences(await loadPreferences(storage)));
    if (!identity.workspaceId) {
      return null;
    }
    const api = session.createWorkspaceApi(identity);
    return openWorkspaceSync({
      ...identity,
      api,
      storage,
      pendingFiles,
      reloadProfile: session.reloadProfile,
      listWorkspaces: () => session.getState().profile?.workspaces ?? [],
      openOtherWorkspaceApi: session.openOtherWorkspaceApi,
    });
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
