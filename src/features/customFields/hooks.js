import { useMemo } from 'react';
import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedRecords } from '../../sync/useRecordList';
import { compareAscendingBy } from '../../utils/comparators';
import { moveElement } from '../../utils/ordering';

const compareByOrder = compareAscendingBy('order');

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
  const { createRecord, updateRecord, deleteRecord } = useRecordEdits();
  const nextOrder = (customFields.at(-1)?.order ?? -1) + 1;

  return {
    createField: (values) => createRecord('custom-fields', { ...values, entity, order: nextOrder }),
    updateField: (customField, { name, options }) =>
      updateRecord('custom-fields', customField, { name, options }),
    deleteField: (customField) => deleteRecord('custom-fields', customField),
    moveField: (fromIndex, toIndex) =>
      Promise.all(
        moveElement(customFields, fromIndex, toIndex).map((customField, order) =>
          updateRecord('custom-fields', customField, { order }),
        ),
      ),
  };
}
