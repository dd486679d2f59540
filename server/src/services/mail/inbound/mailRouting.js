import { applyDeliveryReport } from '../delivery/deliveryReports.js';
import { findMessage } from '../messages/messageStore.js';

/**
 * @typedef {object} MailboxHandler
 * @property {import('../mailboxes/mailboxes.js').Mailbox} mailbox
 * @property {(context: object, mail: import('./mailParsing.js').ParsedMail) => Promise<unknown>} handleMail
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

/**
 * @param {import('../mailboxes/mailboxes.js').Mailbox} mailbox
 * @param {import('./mailParsing.js').ParsedMail} mail
 */
export async function routeMail(context, mailbox, mail) {
  if (mail.deliveryReport) {
    await applyDeliveryReport(context, mail.deliveryReport);
    return;
  }
  // A workspace's own mail comes back when a CC address forwards to it.
  if (
    mail.messageId &&
    (await findMessage(context, { mailMessageId: mail.messageId, direction: 'out' }))
  ) {
    return;
  }

  // Only responders write to the envelope sender, so other mail to "bounces" has no effect.
  if (mailbox !== 'bounces') {
    await dispatchMail(context, mailbox, mail);
  }
}
