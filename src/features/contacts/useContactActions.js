import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useCanOpenScreen } from '../../core/featureRegistry';
import * as ROUTES from '../../core/routes';
import { useMenuAction } from '../../design-system';
import { useRecordDeletion } from '../../sync/useRecordDeletion';

/** Returns the `headerActions` and the optional `mainAction` that the member may use on a contact. */
export function useContactActions(contact, { opportunities, tickets }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const canDelete = usePermission('contacts.delete');
  const confirmAndDelete = useRecordDeletion('contacts');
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

  function buildLink(icon, label, screen, params) {
    return (
      canOpenScreen(screen) && { icon, label, onPress: () => navigation.navigate(screen, params) }
    );
  }

  const addActions = [
    buildLink(Handshake, t('detail.addDeal'), ROUTES.OPPORTUNITY_FORM, { contactId: id }),
    buildLink(LifeBuoy, t('detail.addTicket'), ROUTES.TICKET_FORM, { contactId: id }),
  ];
  const editAction = buildLink(Pencil, t('editor.editTitle'), ROUTES.CONTACT_FORM, { id });
  const menuAction = useMenuAction(name, [
    ...addActions,
    buildLink(Merge, t('detail.merge'), ROUTES.MERGE_RECORDS, { entity: 'contacts', id }),
    canDelete && {
      icon: Trash,
      tone: 'danger',
      label: t('detail.delete'),
      description: isInUse && t('detail.inUse'),
      disabled: isInUse,
      onPress: deleteContact,
    },
  ]);

  return { headerActions: [editAction, menuAction], mainAction: addActions.find(Boolean) };
}
