import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../design-system';
import { buildDeletionUndo } from './deletionUndo';
import { useRecordEdits } from './syncHooks';

/**
 * Returns `confirmAndDelete(record, options)`. The options are those of confirmAction, and:
 * - `successMessage`: the text of the toast, which offers Undo for an entity that has a trash.
 * - `form`: the record's open form, which is reset so that closing it asks no second question.
 * - `onDeleted`: called once the deletion is in the outbox.
 */
export function useRecordDeletion(entity) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const feedback = useFeedback();
  const edits = useRecordEdits();

  const [confirmAndDelete] = useAction(async (record, options) => {
    const { successMessage, form, onDeleted, ...confirmation } = options;
    if (!(await confirmAction({ confirmLabel: t('actions.delete'), ...confirmation }))) {
      return;
    }

    form?.reset();
    await edits.deleteRecord(entity, record);
    feedback.showSuccess(successMessage, buildDeletionUndo({ edits, feedback }, entity, [record]));
    onDeleted?.();
  });

  return confirmAndDelete;
}
