import { Activity } from '../../../models/Activity.js';
import { findEnabledEmailSource } from '../../sales/capture/captureSources.js';
import { findMessage } from '../messages/messageStore.js';
import { applyDeliveryReport } from '../delivery/deliveryReports.js';
import { findReferencedMessage } from './receivedMessages.js';
import {
  addTimelineReply,
  captureMailAsLead,
  findReplyTargetByAddress,
} from '../../sales/capture/salesMail.js';
import { receiveSupportMail } from '../../support/tickets/supportMail.js';

async function findReplyTarget(context, mailbox, mail) {
  const referencedActivity = await findReferencedMessage(context, Activity, mail);
  if (referencedActivity || mailbox !== 'replies') {
    return referencedActivity;
  }
  return findReplyTargetByAddress(context, mail.customer.address);
}

async function routeSalesMail(context, mailbox, mail) {
  const replyTarget = await findReplyTarget(context, mailbox, mail);
  if (replyTarget) {
    await addTimelineReply(context, replyTarget, mail);
    return;
  }

  const source = mailbox === 'leads' && (await findEnabledEmailSource(context));
  if (source && mail.customer.address) {
    await captureMailAsLead(context, source, mail);
    return;
  }

  // A person's mail that fits no record, such as an answer about a deleted lead, must be read.
  if (mailbox === 'leads' || !mail.isAutomated) {
    await receiveSupportMail(context, mail);
  }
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
  if (mailbox === 'support') {
    await receiveSupportMail(context, mail);
  } else if (mailbox !== 'bounces') {
    await routeSalesMail(context, mailbox, mail);
  }
}
