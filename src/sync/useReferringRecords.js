import { useCachedRecords } from './useRecordList';

/** Returns the records on the phone that hold one of `ids`, also in a nested filter or action. */
export function useReferringRecords(entity, ids) {
  return useCachedRecords(entity).filter((record) =>
    ids.some((id) => JSON.stringify(record).includes(id)),
  );
}
