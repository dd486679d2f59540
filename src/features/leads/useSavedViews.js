import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useCachedList } from '../../sync/useRecordList';
import { haveSameConditions, UNASSIGNED_QUEUE_FILTERS } from './leadFilters';

/** Lists the unassigned queue and the member's views. `activeView` is the one `filters` equal. */
export function useSavedViews(filters) {
  const { t } = useTranslation('leads');
  const canAssign = usePermission('leads.assign');
  const savedViews = useCachedList('saved-views', { sort: 'name' });

  const queueView = {
    id: 'unassigned-queue',
    name: t('views.unassignedQueue'),
    filters: UNASSIGNED_QUEUE_FILTERS,
    isBuiltIn: true,
  };
  const views = canAssign ? [queueView, ...savedViews] : savedViews;
  return { views, activeView: views.find((view) => haveSameConditions(view.filters, filters)) };
}

export function useSavedViewActions() {
  const { t } = useTranslation('leads');
  const { promptText } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const confirmAndDelete = useRecordDeletion('saved-views');

  function promptName(title, initialText) {
    return promptText({
      title,
      initialText,
      label: t('views.fields.name'),
      confirmLabel: t('views.save'),
    });
  }

  const [createView] = useAction(async (filters) => {
    const name = await promptName(t('views.create'));
    if (name) {
      await createRecord('saved-views', { name, filters });
      showSuccess(t('views.saved'));
    }
  });

  const [renameView] = useAction(async (view) => {
    const name = await promptName(t('views.rename', { name: view.name }), view.name);
    if (name) {
      await updateRecord('saved-views', view, { name });
      showSuccess(t('views.saved'));
    }
  });

  function deleteView(view) {
    return confirmAndDelete(view, {
      title: t('views.deleteTitle', { name: view.name }),
      message: t('views.deleteMessage'),
      successMessage: t('views.deleted'),
    });
  }

  return { createView, renameView, deleteView };
}
