import { TicketMessage } from '../../../models/TicketMessage.js';
import { applyDeliveryReport } from '../delivery/deliveryReports.js';
import { restoreMessageIds } from '../delivery/relayMessageIds.js';
import { applySetupMail } from '../forwarding/forwardingRoutes.js';
import { applyInvitationReply } from '../meetings/invitationReplies.js';
import { isOwnMessageId } from '../messages/messageIds.js';
import { findMessage, lockMessageParent } from '../messages/messageStore.js';
import { addReceivedMessage, findReferencedMessage } from './receivedMessages.js';

/**
 * @typedef {object} MailArrival
 * @property {string} inboundMailId
 * @property {import('../mailboxes/mailboxes.js').Mailbox} mailbox
 * @property {string | null} mailboxMemberId The owner of the "log" mailbox.
 *
 * @typedef {import('../parsing/mailParsing.js').ParsedMail & MailArrival} ReceivedMail
 *
 * @typedef {object} MailboxHandler
 * @property {import('../mailboxes/mailboxes.js').Mailbox} mailbox
 * @property {(context: object, mail: ReceivedMail) => Promise<unknown>} handleMail
 * @property {(context: object) => Promise<boolean>} [isEnabled] A disabled mailbox refuses mail.
 */

let handlersByMailbox = new Map();

/** @param {MailboxHandler[]} handlers */
export function registerMailboxHandlers(handlers) {
  handlersByMailbox = new Map(handlers.map((handler) => [handler.mailbox, handler]));
}

export async function isMailboxEnabled(context, mailbox) {
  return (await handlersByMailbox.get(mailbox)?.isEnabled?.(context)) ?? true;
}

/** Runs the handler of `mailbox`. A handler calls this to pass on mail that is not its own. */
export async function dispatchMail(context, mailbox, mail) {
  await handlersByMailbox.get(mailbox).handleMail(context, mail);
}

/** A workspace's own mail comes back when a CC address forwards to it. */
async function isReturnedMail(context, { messageId }) {
  const message =
    messageId && (await findMessage(context, { mailMessageId: messageId, direction: 'out' }));
  return Boolean(message) && !message.mail.isLogged;
}

/** A campaign leaves from the business's support address, so its out-of-office answers go there. */
async function isAutoReplyToSalesMail(context, mail) {
  return (
    mail.kind === 'auto_reply' &&
    mail.referenceIds.some(isOwnMessageId) &&
    !(await findReferencedMessage(context, TicketMessage, mail))
  );
}

/** @param {ReceivedMail} mail */
export async function routeMail(context, mail) {
  const { mailbox } = mail;
  if (mail.deliveryReport) {
    await applyDeliveryReport(context, mail.deliveryReport);
    return;
  }
  if ((await isReturnedMail(context, mail)) || (await applySetupMail(context, mailbox, mail))) {
    return;
  }

  // A calendar app wrote the answer, so it awaits no reply. Its text can hold the guest's comment.
  const answeredMeeting = await applyInvitationReply(context, mail);
  if (answeredMeeting) {
    const parent = await lockMessageParent(context, answeredMeeting);
    await addReceivedMessage(context, parent, { ...mail, attachments: [], isAutomated: true });
    return;
  }

  // Only responders write to the envelope sender, so other mail to "bounces" has no effect.
  if (mailbox !== 'bounces') {
    const referenceIds = await restoreMessageIds(context, mail.referenceIds);
    const threadedMail = { ...mail, referenceIds };
    const isSalesMail = await isAutoReplyToSalesMail(context, threadedMail);
    await dispatchMail(context, isSalesMail ? 'replies' : mailbox, threadedMail);
  }
}
