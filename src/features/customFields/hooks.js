import { useMemo } from 'react';
import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedRecords } from '../../sync/useRecordList';
import { compareByOrder } from '../../utils/comparators';
import { getNextOrder } from '../../utils/ordering';

/** @returns {import('../../api/schema').components['schemas']['CustomField'][]} In form order. */
export function useCustomFields(entity) {
  const customFields = useCachedRecords('custom-fields');
  return useMemo(
    () => customFields.filter((field) => field.entity === entity).sort(compareByOrder),
    [customFields, entity],
  );
}

export function useCustomFieldEdits(entity) {
  const customFields = useCustomFields(entity);
  const { createRecord, updateRecord } = useRecordEdits();

  return {
    createField: (values) =>
      createRecord('custom-fields', { ...values, entity, order: getNextOrder(customFields) }),
    updateField: (customField, { name, options }) =>
      updateRecord('custom-fields', customField, { name, options }),
  };
}
