import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import * as ROUTES from '../../core/routes';
import { RecordPicker } from '../../core/search/RecordPicker';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useIsOffline, useRecordEdits, useWorkspaceSync } from '../../sync/syncHooks';
import { queueMerge, queueSpamReport, queueSplit } from './ticketCommands';
import { useSpamRelease } from './useSpamRelease';
import { useTicketActions } from './useTicketActions';

export function useTicketCommands(ticket) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { workspace } = useProfile();
  const { getRecordView } = useWorkspaceSync();
  const edits = useRecordEdits();
  const isOffline = useIsOffline();
  const { confirmAction, showSheet } = useDialogs();
  const { showSuccess } = useFeedback();
  const { changeFields } = useTicketActions(ticket);
  const releaseSpam = useSpamRelease();

  async function pickRecordId(title, parentType, excludedId) {
    const choice = await showSheet(RecordPicker, { title, parentTypes: [parentType], excludedId });
    return choice?.parentId;
  }

  function confirmCommand(name, values) {
    return confirmAction({
      title: t(`${name}.confirmTitle`),
      message: t(`${name}.confirmMessage`, values),
      confirmLabel: t(`${name}.confirm`),
      tone: 'primary',
    });
  }

  const [changeCustomer] = useAction(async () => {
    const contactId = await pickRecordId(t('commands.changeCustomer'), 'contact', ticket.contactId);
    if (contactId) {
      await changeFields({ contactId }, t('feedback.customerChanged'));
    }
  });

  const [mergeTicket] = useAction(async () => {
    const duplicateId = await pickRecordId(t('merge.action'), 'ticket', ticket.id);
    const duplicate = getRecordView('tickets').getRecord(duplicateId);
    if (!duplicate || !(await confirmCommand('merge', { subject: duplicate.subject }))) {
      return;
    }

    const duplicateMessages = getRecordView('ticket-messages').records.filter(
      ({ ticketId }) => ticketId === duplicateId,
    );
    await queueMerge(edits, { survivor: ticket, duplicate, duplicateMessages });
    showSuccess(t('merge.done'));
  });

  const [splitMessage] = useAction(async (message) => {
    if (await confirmCommand('split')) {
      const id = await queueSplit(edits, { ticket, message, workspace });
      navigation.push(ROUTES.TICKET_DETAIL, { id });
      showSuccess(t('split.done'));
    }
  });

  const [markAsSpam] = useAction(async () => {
    const heldMailId = await queueSpamReport(edits, ticket);
    const undoAction = { label: t('spam.undo'), onPress: () => releaseSpam(heldMailId) };
    navigation.goBack();
    showSuccess(t('spam.done'), isOffline ? undefined : undoAction);
  });

  return { changeCustomer, mergeTicket, splitMessage, markAsSpam };
}
