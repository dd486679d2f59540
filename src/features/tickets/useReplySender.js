import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useProfile } from '../../api/sessionHooks';
import { getContractSchema } from '../../api/validation';
import { useFeedback } from '../../design-system';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { useRecordList } from '../../sync/useRecordList';
import { useDraftSender } from '../messages/hooks';
import { findNextTicket } from './ticketRules';
import { useCanOfferSurvey, useSurveySender } from './useTicketActions';

const MAX_SEEN_MESSAGE_COUNT = getContractSchema('MessageRequest.seenMessageIds').maxItems;

/** The ids stay as they were when the draft began, because a writer does not watch the thread. */
function useSeenMessages(ticketId, hasDraft) {
  const list = useRecordList('ticket-messages', { ticketId });
  const [seenMessageIds, setSeenMessageIds] = useState();

  const isWriting = hasDraft && !list.isLoading;
  if (isWriting !== Boolean(seenMessageIds)) {
    const ids = list.records.slice(0, MAX_SEEN_MESSAGE_COUNT).map(({ id }) => id);
    setSeenMessageIds(isWriting ? ids : undefined);
  }

  async function loadUnseenMessages() {
    await list.refresh();
    setSeenMessageIds(undefined);
  }
  return { seenMessageIds, loadUnseenMessages };
}

/** Returns `finishTicket(status)`, which reports the reply and opens the next ticket. */
function useTicketCompletion(ticket) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { member } = useProfile();
  const { getRecordView } = useWorkspaceSync();
  const { showSuccess } = useFeedback();
  const canOfferSurvey = useCanOfferSurvey(ticket);
  const [sendTicketSurvey] = useSurveySender(ticket);

  return function finishTicket(status) {
    const surveyAction = { label: t('survey.send'), onPress: sendTicketSurvey };
    const offersSurvey = status === 'resolved' && canOfferSurvey;
    showSuccess(t(`composer.sent.${status}`), offersSurvey ? surveyAction : undefined);
    if (!navigation.isFocused()) {
      return;
    }

    const nextTicket = findNextTicket(getRecordView('tickets').records, {
      currentTicketId: ticket.id,
      memberId: member.id,
    });
    if (nextTicket) {
      navigation.setParams({ id: nextTicket.id });
    } else {
      navigation.goBack();
    }
  };
}

/** `sendReply(ticketStatus)` takes "pending", "resolved", or undefined to stay on the ticket. */
export function useReplySender(ticket, draft, participants) {
  const sendDraft = useDraftSender(
    draft,
    { parentType: 'ticket', parentId: ticket.id },
    participants,
  );
  const { seenMessageIds, loadUnseenMessages } = useSeenMessages(ticket.id, draft.hasContent);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const finishTicket = useTicketCompletion(ticket);

  if (isInterrupted && !draft.hasContent) {
    setIsInterrupted(false);
  }

  async function sendReply(ticketStatus) {
    try {
      await sendDraft({ seenMessageIds, ticketStatus });
    } catch (error) {
      if (error.code !== 'MESSAGE_NOT_SEEN') {
        throw error;
      }
      Keyboard.dismiss();
      await loadUnseenMessages();
      setIsInterrupted(true);
      return;
    }

    if (ticketStatus) {
      finishTicket(ticketStatus);
    }
  }

  return { sendReply, isInterrupted };
}
