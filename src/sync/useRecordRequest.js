import { ApiError } from '../api/ApiError';
import { isPendingChange } from './outboxItems';
import { useWorkspaceSync } from './syncHooks';

/**
 * Returns `sendRecordRequest(recordId, sendRequest)` for a direct call that acts on the server's
 * version of a record, such as publishing it. `sendRequest(api, recordId)` resolves to the changed
 * record. It is not called while an edit of that record is unsent or rejected.
 */
export function useRecordRequest(entity) {
  const { api, cache, outbox, status, requestSync } = useWorkspaceSync();

  async function pushRecordEdits(recordId) {
    await requestSync();
    const unsentItem = outbox
      .listItems()
      .find((item) => item.payload.id === recordId && isPendingChange(item));
    if (unsentItem) {
      throw new ApiError({
        ...(unsentItem.error ?? status.getState().error),
        message: `The server has not applied an edit of ${entity} "${recordId}"`,
      });
    }
  }

  return async function sendRecordRequest(recordId, sendRequest) {
    await pushRecordEdits(recordId);
    try {
      cache.storeFetchedRecords(entity, [await sendRequest(api, recordId)]);
    } finally {
      // A refusal can mean that the cached record is outdated.
      requestSync();
    }
  };
}
