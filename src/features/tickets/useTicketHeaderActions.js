import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Info from 'lucide-react-native/icons/info';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useDetailActions } from '../../core/recordDetail/hooks';
import * as ROUTES from '../../core/routes';
import { useMenuAction } from '../../design-system';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useTicketActions } from './useTicketActions';
import { useTicketCommands } from './useTicketCommands';

export function useTicketHeaderActions(ticket) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const canEdit = usePermission('tickets.edit');
  const { changeStatus, isAssignedToMember, assignToMember } = useTicketActions(ticket);
  const { changeCustomer, mergeTicket, markAsSpam } = useTicketCommands(ticket);
  const featureActions = useDetailActions('ticket', ticket);
  const confirmAndDelete = useRecordDeletion('tickets');
  const { id, status, subject } = ticket;

  function deleteTicket() {
    return confirmAndDelete(ticket, {
      title: t('commands.deleteTitle'),
      message: t('commands.deleteMessage'),
      successMessage: t('feedback.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  const infoAction = {
    icon: Info,
    label: t('commands.showInfo'),
    onPress: () => navigation.navigate(ROUTES.TICKET_INFO, { id }),
  };
  const menuAction = useMenuAction(subject, [
    infoAction,
    !isAssignedToMember && {
      icon: UserRoundCheck,
      label: t('commands.assignToMe'),
      onPress: assignToMember,
    },
    ...featureActions,
    {
      icon: Pencil,
      label: t('editor.editTitle'),
      onPress: () => navigation.navigate(ROUTES.TICKET_FORM, { id }),
    },
    { icon: UserRoundPen, label: t('commands.changeCustomer'), onPress: changeCustomer },
    { icon: Merge, label: t('merge.action'), onPress: mergeTicket },
    { icon: Ban, tone: 'danger', label: t('spam.action'), onPress: markAsSpam },
    { icon: Trash, tone: 'danger', label: t('commands.delete'), onPress: deleteTicket },
  ]);

  if (!canEdit) {
    return [infoAction];
  }
  return [
    status === 'resolved'
      ? { icon: RotateCcw, label: t('commands.reopen'), onPress: () => changeStatus('open') }
      : {
          icon: CircleCheckBig,
          label: t('commands.resolve'),
          onPress: () => changeStatus('resolved'),
        },
    menuAction,
  ];
}
