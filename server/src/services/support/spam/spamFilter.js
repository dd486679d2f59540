import { HeldMail } from '../../../models/HeldMail.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { countRecords } from '../../core/records/recordStore.js';
import { storeHeldMail } from '../../mail/inbound/heldMails.js';
import { findReferencedMessage } from '../../mail/inbound/receivedMessages.js';
import { receiveSupportMail } from '../tickets/supportMail.js';
import { isSenderBlocked } from './blockedSenders.js';

/** The sender is the customer, because a form mailer writes for many people. */
function holdAsSpam(context, mail, reason) {
  return storeHeldMail(context, { ...mail, mailbox: 'support', author: mail.customer }, reason);
}

/** Suspect mail can be a customer's, so the first one on the list notifies the team. */
async function holdSuspectMail(context, mail) {
  const { reason, subject, address } = await holdAsSpam(context, mail, 'suspected_spam');
  if ((await countRecords(context, HeldMail, { reason })) === 1) {
    await notifyResponsibleMembers(
      context,
      { permission: 'tickets.edit' },
      { kind: 'spam_held', title: subject || (address ?? '') },
    );
  }
}

/**
 * Holds blocked and suspect mail, and passes other mail on to its ticket.
 * @param {import('../../mail/inbound/mailRouting.js').ReceivedMail} mail
 */
export async function filterSupportMail(context, mail) {
  if (await isSenderBlocked(context, mail.customer.address)) {
    await holdAsSpam(context, mail, 'blocked_sender');
  } else if (mail.isSuspectedSpam && !(await findReferencedMessage(context, TicketMessage, mail))) {
    await holdSuspectMail(context, mail);
  } else {
    await receiveSupportMail(context, mail);
  }
}
