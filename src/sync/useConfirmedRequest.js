import { ApiError } from '../api/ApiError';
import { hasSameContent } from './confirmedValues';
import { useWorkspaceSync } from './syncHooks';
import { useRecordRequest } from './useRecordRequest';

/**
 * Returns `sendConfirmedRequest(displayedRecord, sendRequest)` for a send or a publish. Pushing the
 * user's own edits raises the record's version, so `sendRequest(api, id, { expectedVersion })` gets
 * the synced version, and only while its `contentFields` are still those that were displayed.
 */
export function useConfirmedRequest(entity, contentFields) {
  const { getRecordView } = useWorkspaceSync();
  const sendRecordRequest = useRecordRequest(entity);

  return (displayedRecord, sendRequest) =>
    sendRecordRequest(displayedRecord.id, (api, id) => {
      const record = getRecordView(entity).getRecord(id) ?? displayedRecord;
      const changedField = contentFields.find(
        (field) => !hasSameContent(displayedRecord[field], record[field]),
      );
      if (changedField) {
        throw new ApiError({
          code: 'VERSION_OUTDATED',
          message: `Field "${changedField}" of ${entity} "${id}" changed after it was displayed`,
        });
      }
      return sendRequest(api, id, { expectedVersion: record.version });
    });
}
