export const PROFILE_STORAGE_KEY = 'profile';
export const DEVICE_ID_STORAGE_KEY = 'deviceId';
export const FILE_INDEX_DIRECTORY = 'files/';

const FILE_INDEX_KEY_PATTERN = new RegExp(`^user/[^/]+/cache/[^/]+/${FILE_INDEX_DIRECTORY}([^#]+)`);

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

export function findIndexedFileId(storageKey) {
  return FILE_INDEX_KEY_PATTERN.exec(storageKey)?.[1];
}

export function findOutboxPrefix(storageKey) {
  return /^user\/[^/]+\/outbox\//.exec(storageKey)?.[0];
}
