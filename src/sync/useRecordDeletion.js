import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../design-system';
import { useRecordEdits } from './syncHooks';

/**
 * Returns `confirmAndDelete(record, options)`. The options are those of confirmAction, and:
 * - `successMessage`: the text of the toast.
 * - `form`: the record's open form, which is reset so that closing it asks no second question.
 * - `onDeleted`: called once the deletion is in the outbox.
 */
export function useRecordDeletion(entity) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const { deleteRecord } = useRecordEdits();

  const [confirmAndDelete] = useAction(async (record, options) => {
    const { successMessage, form, onDeleted, ...confirmation } = options;
    if (!(await confirmAction({ confirmLabel: t('actions.delete'), ...confirmation }))) {
      return;
    }

    form?.reset();
    await deleteRecord(entity, record);
    showSuccess(successMessage);
    onDeleted?.();
  });

  return confirmAndDelete;
}
