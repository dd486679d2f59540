import { useMemo } from 'react';
import { useCachedRecords } from '../../sync/useRecordList';
import { compareAscendingBy } from '../../utils/comparators';

const compareByOrder = compareAscendingBy('order');

/** @returns {import('../../api/schema').components['schemas']['CustomField'][]} In form order. */
export function useCustomFields(entity) {
  const customFields = useCachedRecords('custom-fields');
  return useMemo(
    () => customFields.filter((field) => field.entity === entity).sort(compareByOrder),
    [customFields, entity],
  );
}
