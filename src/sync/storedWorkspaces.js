import { buildAreaPrefix, buildWorkspacePrefix } from '../api/storageKeys';
import { createScopedStorage, removeStoredKeys } from '../utils/scopedStorage';
import { readStoredItems } from './outbox';
import { listPendingActions } from './outboxItems';

/**
 * Removes the caches of workspaces that the user can no longer open, and the outboxes of deleted
 * ones. A deactivated member's outbox stays, and is sent if they are reactivated.
 */
export function removeInaccessibleData(storage, { user, workspaces, deactivatedWorkspaces }) {
  function isOrphaned(key, area, retainedWorkspaces) {
    const hasPrefixOf = ({ id }) =>
      key.startsWith(buildWorkspacePrefix({ userId: user.id, workspaceId: id }, area));
    return key.startsWith(buildAreaPrefix(user.id, area)) && !retainedWorkspaces.some(hasPrefixOf);
  }

  return removeStoredKeys(
    storage,
    (key) =>
      isOrphaned(key, 'cache', workspaces) ||
      isOrphaned(key, 'outbox', [...workspaces, ...deactivatedWorkspaces]),
  );
}

/** Counts the user's unsent changes in one workspace, or without `workspaceId` in all of them. */
export async function countStoredChanges(storage, { userId, workspaceId }) {
  const prefix = workspaceId
    ? buildWorkspacePrefix({ userId, workspaceId }, 'outbox')
    : buildAreaPrefix(userId, 'outbox');
  const items = await readStoredItems(createScopedStorage(storage, prefix));
  return listPendingActions(items).length;
}
