export const PROFILE_STORAGE_KEY = 'profile';

/** Signing out removes every key with this prefix. */
export function buildUserPrefix(userId) {
  return `user/${userId}/`;
}

/** @param {'cache' | 'outbox'} area */
export function buildAreaPrefix(userId, area) {
  return `${buildUserPrefix(userId)}${area}/`;
}

export function buildWorkspacePrefix({ userId, workspaceId }, area) {
  return `${buildAreaPrefix(userId, area)}${workspaceId}/`;
}

export function findOutboxPrefix(storageKey) {
  return /^user\/[^/]+\/outbox\//.exec(storageKey)?.[0];
}
