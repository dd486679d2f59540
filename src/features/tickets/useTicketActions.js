import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useIsOffline, useWorkspaceSync } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords } from '../../sync/useRecordList';
import { sendSurvey } from './api';
import { useContactName } from './hooks';
import { useTicketEdits } from './useTicketEdits';

/** Returns `[sendTicketSurvey, isSending]`. */
export function useSurveySender(ticket) {
  const { t } = useTranslation('tickets');
  const { api, requestSync } = useWorkspaceSync();
  const { showSuccess } = useFeedback();

  return useAction(async () => {
    // The update that resolves the ticket can still be in the outbox.
    await requestSync();
    await sendSurvey(api, ticket.id);
    showSuccess(t('survey.sending'));
    await requestSync();
  });
}

/** False when the survey cannot be sent now, or is sent automatically. */
export function useCanOfferSurvey(ticket) {
  const { workspace } = useProfile();
  const isOffline = useIsOffline();
  const hasSurvey = useCachedRecords('surveys').some(({ ticketId }) => ticketId === ticket.id);
  const contact = useCachedRecord('contacts', ticket.contactId);

  const isEmailMissing = contact && !contact.email;
  return !(
    workspace.sendsSurveys ||
    isOffline ||
    hasSurvey ||
    isEmailMissing ||
    ticket.isAutomated
  );
}

/** Returns `reportResolution()`, which offers the survey when it can be sent now. */
function useResolutionFeedback(ticket) {
  const { t } = useTranslation('tickets');
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const canOfferSurvey = useCanOfferSurvey(ticket);
  const contactName = useContactName(ticket);
  const [sendTicketSurvey] = useSurveySender(ticket);

  return async function reportResolution() {
    if (!canOfferSurvey) {
      showSuccess(t('feedback.resolved'));
      return;
    }

    const isConfirmed = await confirmAction({
      title: t('survey.offerTitle'),
      message: t('survey.offerMessage', { name: contactName }),
      confirmLabel: t('survey.send'),
      cancelLabel: t('survey.skip'),
      tone: 'primary',
    });
    if (isConfirmed) {
      await sendTicketSurvey();
    }
  };
}

export function useTicketActions(ticket) {
  const { t } = useTranslation('tickets');
  const { member } = useProfile();
  const { showSuccess } = useFeedback();
  const { updateTicket, updateStatus } = useTicketEdits();
  const reportResolution = useResolutionFeedback(ticket);

  const [changeStatus] = useAction(async (status) => {
    await updateStatus(ticket, status);

    if (status === 'resolved') {
      await reportResolution();
    } else {
      showSuccess(t(`feedback.${status}`));
    }
  });

  const [changeFields] = useAction(async (changes, message = t('feedback.saved')) => {
    await updateTicket(ticket, changes);
    showSuccess(message);
  });

  return {
    changeStatus,
    changeFields,
    isAssignedToMember: ticket.assigneeId === member.id,
    assignToMember: () => changeFields({ assigneeId: member.id }, t('feedback.assignedToMe')),
  };
}
