import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedList } from '../../sync/useRecordList';
import { getNextOrder } from '../../utils/ordering';

/** @returns {import('../../api/schema').components['schemas']['CustomField'][]} In form order. */
export function useCustomFields(entity) {
  return useCachedList('custom-fields', { entity });
}

export function useCustomFieldEdits(entity) {
  const customFields = useCustomFields(entity);
  const { createRecord, updateRecord } = useRecordEdits();

  return {
    createField: (values) =>
      createRecord('custom-fields', { ...values, entity, order: getNextOrder(customFields) }),
    updateField: (customField, { name, options, renamedOptions }) =>
      updateRecord('custom-fields', customField, { name, options, renamedOptions }),
  };
}
