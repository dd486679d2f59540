import { ApiError } from '../api/ApiError';
import { findIndexedFileId, findOutboxPrefix } from '../api/storageKeys';
import { createScopedStorage } from '../utils/scopedStorage';
import { readStoredItems } from './outbox';

/**
 * Returns a file that `item` names and the server lacks, with the item that holds it. A correction
 * can add a later item's file to `item`.
 */
export function findPendingUpload(outbox, { payload: { attachmentIds = [] } }) {
  if (attachmentIds.length === 0) {
    return undefined;
  }
  return outbox
    .listItems()
    .flatMap((item) => (item.uploads ?? []).map((attachment) => ({ item, attachment })))
    .find(({ attachment }) => attachmentIds.includes(attachment.id));
}

/** Exempts the attachment's content from deleteUnusedFiles until the cache is removed. */
export function retainFile(fileIndex, { id, fileName }) {
  return fileIndex.setItem(id, fileName);
}

/** The phone chose the file's id, so the server stores a repeated upload once. */
export async function uploadPendingFile(
  { api, outbox, fileIndex, pendingFiles },
  { item, attachment },
) {
  const file = await pendingFiles.findFormDataValue(attachment);
  if (!file) {
    const message = `Pending file "${attachment.id}" does not exist`;
    throw new ApiError({ status: 422, code: 'ATTACHMENT_NOT_FOUND', message });
  }

  await api.uploadForm(`/attachments?id=${attachment.id}`, { file });
  await retainFile(fileIndex, attachment);
  await outbox.updateItem(item.id, {
    uploads: item.uploads.filter(({ id }) => id !== attachment.id),
  });
}

/** Covers every user and workspace on the phone. */
async function readAllOutboxItems(storage) {
  const prefixes = new Set(
    (await storage.getAllKeys()).flatMap((key) => findOutboxPrefix(key) ?? []),
  );
  const itemLists = await Promise.all(
    [...prefixes].map((prefix) => readStoredItems(createScopedStorage(storage, prefix))),
  );
  return itemLists.flat();
}

/** Deletes the files that no outbox or file index names. Call it only while no editor is open. */
export async function deleteUnusedFiles({ storage, pendingFiles }) {
  const fileIds = await pendingFiles.listFileIds();
  if (fileIds.length === 0) {
    return;
  }

  const pendingIds = (await readAllOutboxItems(storage)).flatMap(({ uploads = [] }) =>
    uploads.map(({ id }) => id),
  );
  const indexedIds = (await storage.getAllKeys()).flatMap((key) => findIndexedFileId(key) ?? []);
  const usedIds = new Set([...pendingIds, ...indexedIds]);
  const unusedIds = fileIds.filter((id) => !usedIds.has(id));
  await Promise.all(unusedIds.map((id) => pendingFiles.deleteFile(id)));
}
