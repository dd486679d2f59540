import { useProfile } from '../../api/sessionHooks';
import { useRecordList } from '../../sync/useRecordList';

const MAX_CC_COUNT = 25;

function getDomain(address) {
  return address.split('@').at(-1);
}

/** Lists the addresses that the server copies on a reply: the others in the last received email. */
export function useReplyCcAddresses(ticket, contact) {
  const { supportAddress } = useProfile().workspace;
  const { records: messages } = useRecordList('ticket-messages', { ticketId: ticket.id });
  const lastEmail = messages.find(({ direction, mail }) => direction === 'in' && !mail.isAutomated);
  if (!lastEmail || !contact?.email) {
    return [];
  }

  const { address: senderAddress, cc } = lastEmail.mail;
  return [...new Set([senderAddress, ...cc.slice(0, MAX_CC_COUNT)])]
    .filter((address) => address && address !== contact.email.toLowerCase())
    .filter((address) => getDomain(address) !== getDomain(supportAddress));
}
