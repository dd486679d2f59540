import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { useAction, useDialogs, useFeedback } from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { haveSameFilters } from '../filters/listFilters';
import { ViewPrompt } from './ViewPrompt';

/** `filters` are those of the list on screen. */
export function useSavedViewActions(entity, filters) {
  const { t } = useTranslation('lists');
  const { member } = useProfile();
  const isAdmin = usePermission('settings.manage');
  const { promptText, showActions, showSheet } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const confirmAndDelete = useRecordDeletion('saved-views');

  const [createView] = useAction(async () => {
    const values = await showSheet(ViewPrompt, { title: t('views.create') });
    if (values) {
      const localValues = { memberId: member.id };
      await createRecord('saved-views', { ...values, entity, filters }, { localValues });
      showSuccess(t('views.saved'));
    }
  });

  const [updateView] = useAction(async (view, changes) => {
    await updateRecord('saved-views', { shared: false, ...view }, changes);
    showSuccess(t('views.saved'));
  });

  async function renameView(view) {
    const name = await promptText({
      title: t('views.rename'),
      initialText: view.name,
      label: t('views.fields.name'),
      confirmLabel: t('views.save'),
    });
    if (name) {
      await updateView(view, { name });
    }
  }

  function deleteView(view) {
    return confirmAndDelete(view, {
      title: t('views.deleteTitle', { name: view.name }),
      message: t(view.shared ? 'views.deleteSharedMessage' : 'views.deleteMessage'),
      successMessage: t('views.deleted'),
    });
  }

  function openViewMenu(view) {
    const actions = [
      { icon: Pencil, label: t('views.rename'), onPress: () => renameView(view) },
      !haveSameFilters(entity, view.filters, filters) && {
        icon: RefreshCw,
        label: t('views.replaceFilters'),
        onPress: () => updateView(view, { filters }),
      },
      view.memberId === member.id && {
        icon: view.shared ? Lock : Users,
        label: t(view.shared ? 'views.stopSharing' : 'views.fields.shared'),
        onPress: () => updateView(view, { shared: !view.shared }),
      },
      { icon: Trash, tone: 'danger', label: t('views.delete'), onPress: () => deleteView(view) },
    ];
    showActions({ title: view.name, actions });
  }

  return {
    createView,
    openViewMenu,
    canManageView: (view) => !view.isBuiltIn && (isAdmin || view.memberId === member.id),
  };
}
