import { t } from 'i18next';
import { findRestorePermission } from '../api/entityDeclarations';
import { isRecordCounted } from './recordViews';

/**
 * Returns the toast action that restores `records`, online or not, or undefined when their deletion
 * is final.
 * @param {{ edits: object, feedback: object }} services
 */
export function buildDeletionUndo({ edits, feedback }, entity, records) {
  // The server never had a new record that it rejected.
  const trashedRecords = findRestorePermission(entity) ? records.filter(isRecordCounted) : [];
  if (trashedRecords.length === 0) {
    return undefined;
  }

  async function restoreRecords() {
    await edits.groupEdits(({ restoreRecord }) =>
      Promise.all(trashedRecords.map((record) => restoreRecord(entity, record))),
    );
    feedback.showSuccess(t('states.restored'));
  }

  return { label: t('actions.undo'), onPress: () => restoreRecords().catch(feedback.showError) };
}
