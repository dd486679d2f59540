import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useCanOpenScreen } from '../featureRegistry';

/** Returns the ActionList entries that the member may use on a contact. */
export function useContactMenu(contact, { opportunities, tickets }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const canDelete = usePermission('contacts.delete');
  const confirmAndDelete = useRecordDeletion('contacts');
  const isInUse = opportunities.length + tickets.length > 0;

  function deleteContact() {
    return confirmAndDelete(contact, {
      title: t('detail.deleteTitle', { name: contact.name }),
      message: t('detail.deleteMessage'),
      successMessage: t('detail.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  function buildLink({ screen, params, ...action }) {
    return (
      canOpenScreen(screen) && { ...action, onPress: () => navigation.navigate(screen, params) }
    );
  }

  return [
    buildLink({
      icon: Handshake,
      label: t('detail.addDeal'),
      screen: 'OpportunityForm',
      params: { contactId: contact.id },
    }),
    buildLink({
      icon: LifeBuoy,
      label: t('detail.addTicket'),
      screen: 'TicketForm',
      params: { contactId: contact.id },
    }),
    buildLink({
      icon: Merge,
      label: t('detail.merge'),
      screen: 'MergeRecords',
      params: { entity: 'contacts', id: contact.id },
    }),
    canDelete && {
      icon: Trash,
      tone: 'danger',
      label: t('detail.delete'),
      description: isInUse && t('detail.inUse'),
      disabled: isInUse,
      onPress: deleteContact,
    },
  ].filter(Boolean);
}
