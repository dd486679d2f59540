import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useDetailActions, usePrimaryDetailAction } from '../../core/recordDetail/hooks';
import * as ROUTES from '../../core/routes';
import { useMenuAction } from '../../design-system';
import { useRecordDeletion } from '../../sync/useRecordDeletion';

/** Returns the `headerActions` and the optional `mainAction` that the member may use on a contact. */
export function useContactActions(contact, { opportunities, tickets }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const canEdit = usePermission('contacts.edit');
  const canDelete = usePermission('contacts.delete');
  const confirmAndDelete = useRecordDeletion('contacts');
  const featureActions = useDetailActions('contact', contact);
  const mainAction = usePrimaryDetailAction('contact', contact);
  const isInUse = opportunities.length + tickets.length > 0;
  const { id, name } = contact;

  function deleteContact() {
    return confirmAndDelete(contact, {
      title: t('detail.deleteTitle', { name }),
      message: t('detail.deleteMessage'),
      successMessage: t('detail.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  const editAction = !contact.erasedAt && {
    icon: canEdit ? Pencil : Tag,
    label: t(canEdit ? 'editor.editTitle' : 'recordTags.edit'),
    onPress: () => navigation.navigate(ROUTES.CONTACT_FORM, { id }),
  };
  const menuAction = useMenuAction(name, [
    ...featureActions,
    canDelete && {
      icon: Trash,
      tone: 'danger',
      label: t('detail.delete'),
      description: isInUse && t('detail.inUse'),
      disabled: isInUse,
      onPress: deleteContact,
    },
  ]);

  return { headerActions: [editAction, menuAction], mainAction };
}
