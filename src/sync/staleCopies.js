import { SERVER_QUERY_PREFIX } from './serverQueries';

// A role change or an erasure makes the phone reload its records. It holds their data elsewhere too.

function listCachedRecords(cache) {
  return Object.keys(cache.getPullState().entities).flatMap(cache.listRecords);
}

/** A file that no cached record lists can be downloaded again, unless it is gone. */
async function deleteUnlistedFiles({ outbox, fileIndex, pendingFiles }, records) {
  const listedIds = new Set([
    ...records.flatMap(({ attachments = [] }) => attachments.map(({ id }) => id)),
    ...outbox.listItems().flatMap(({ payload }) => payload.attachmentIds ?? []),
  ]);
  const indexedIds = (await fileIndex.entries()).map(([id]) => id);
  const unlistedIds = indexedIds.filter((id) => !listedIds.has(id));

  const storedIds = await pendingFiles.listFileIds();
  await Promise.all(
    unlistedIds.filter((id) => storedIds.includes(id)).map((id) => pendingFiles.deleteFile(id)),
  );
  await fileIndex.removeItems(unlistedIds);
}

/** Call it once the cache is up to date. It does nothing unless the cache was reloaded. */
export async function removeStaleCopies(syncContext) {
  const { cache, outbox, queryClient } = syncContext;
  if (!cache.getPullState().hasStaleCopies) {
    return;
  }

  const records = listCachedRecords(cache);
  const erasedIds = records.filter((record) => record.erasedAt).map(({ id }) => id);
  const hasErasedCopy = ({ error, record }) =>
    error?.code === 'RECORD_ERASED' ||
    (error && erasedIds.includes(record?.id) && !record.erasedAt);

  queryClient.removeQueries({ queryKey: [SERVER_QUERY_PREFIX], type: 'inactive' });
  await outbox.removeItems(outbox.listItems().filter(hasErasedCopy));
  await deleteUnlistedFiles(syncContext, records);

  cache.updatePullState({ hasStaleCopies: false, erasedIds });
  await cache.savePullState();
}
