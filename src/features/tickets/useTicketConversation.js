import { useProfile } from '../../api/sessionHooks';
import { useRecordList } from '../../sync/useRecordList';
import { listParticipants, listSuggestedAddresses } from '../messages/recipients';

/** `participants` is undefined while none of the ticket's emails is on the phone. */
export function useTicketConversation(ticket, contact) {
  const { workspace } = useProfile();
  const { records: messages } = useRecordList('ticket-messages', { ticketId: ticket.id });
  const mails = messages.flatMap(({ mail }) => mail ?? []);

  return {
    participants: mails.length > 0 ? listParticipants(mails, contact, workspace) : undefined,
    suggestions: listSuggestedAddresses(mails, workspace),
  };
}
