import { useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { buildRecordKey, fetchRecord } from './displayedRecords';
import { useEntityCoverage, useWorkspaceSync } from './syncHooks';

/** Returns the record if it is on the phone. Cheap enough for list rows. */
export function useCachedRecord(entity, id) {
  const { subscribe, getRecordView } = useWorkspaceSync();
  return useSyncExternalStore(subscribe, () => getRecordView(entity).getRecord(id));
}

/**
 * Reads a record from the cache, and fetches it when it is outside the working set. Without a
 * `record`, `isLoading` or an `error`, the record is deleted or hidden.
 */
export function useRecord(entity, id) {
  const { api, cache, requestSync } = useWorkspaceSync();
  const record = useCachedRecord(entity, id);
  const { coverage, error: syncError } = useEntityCoverage(entity);
  const isMissing = Boolean(id) && !record;
  const needsFetch = isMissing && coverage === 'partial';

  const query = useQuery({
    queryKey: buildRecordKey(entity, id, needsFetch),
    queryFn: () => fetchRecord({ api, cache }, entity, id),
    meta: { recordId: id },
    enabled: needsFetch,
    gcTime: 0,
  });

  const fetchError = query.error?.status === 404 ? null : query.error;
  const error = isMissing ? (syncError ?? fetchError) : null;
  return {
    record,
    error,
    isLoading: isMissing && !error && (coverage === 'loading' || query.isLoading),
    refresh: () => (needsFetch ? query.refetch() : requestSync()),
  };
}

/**
 * useRecord for a form: `record` stays as it was when the form opened. Saving against it sends
 * only the fields that the user changed, and a teammate's edit or deletion cannot clear the form.
 */
export function useEditedRecord(entity, id) {
  const { getRecordView } = useWorkspaceSync();
  const [openedRecord, setOpenedRecord] = useState(() => getRecordView(entity).getRecord(id));

  // An open form stops following its record, so that saving does not render the form again.
  const query = useRecord(entity, openedRecord?.id === id ? undefined : id);
  if (query.record && query.record.id !== openedRecord?.id) {
    setOpenedRecord(query.record);
  }
  return { ...query, record: openedRecord };
}
