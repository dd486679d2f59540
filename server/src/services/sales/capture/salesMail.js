import { Activity } from '../../../models/Activity.js';
import { Lead } from '../../../models/Lead.js';
import { lockMessageParent } from '../../mail/messages/messageStore.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { truncateName } from '../../core/records/normalization.js';
import { findRecord, findRecordByEmail } from '../../core/records/recordStore.js';
import { dispatchMail } from '../../mail/inbound/mailRouting.js';
import { addReceivedMessage, findReferencedMessage } from '../../mail/inbound/receivedMessages.js';
import { findEnabledEmailSource } from './captureSources.js';
import { captureLead } from './leadCapture.js';

async function captureMailAsLead(context, source, mail) {
  const { lead } = await captureLead(context, source, [
    { name: 'Name', value: mail.customer.name },
    { name: 'Email', value: mail.customer.address },
  ]);
  await addReceivedMessage(context, { type: 'lead', record: lead }, mail);
}

/**
 * Returns the target of the last email to `address`. Campaign mail is not an email activity, so
 * the lead with that address is the fallback.
 * @returns {Promise<{ parentType: string, parentId: string, byMemberId?: string } | null>}
 */
async function findReplyTargetByAddress(context, address) {
  const lastEmail = await findRecord(
    context,
    Activity,
    { direction: 'out', mail: { address } },
    { order: [['at', 'DESC']] },
  );
  if (lastEmail) {
    return lastEmail;
  }
  const lead = await findRecordByEmail(context, Lead, address);
  return lead && { parentType: 'lead', parentId: lead.id };
}

/** Notifies the record's owner; without one, the author of the answered email. */
async function addTimelineReply(context, replyTarget, mail) {
  const parent = await lockMessageParent(context, replyTarget);
  await addReceivedMessage(context, parent, mail);

  if (!mail.isAutomated) {
    await notifyMember(context, parent.record.ownerId ?? replyTarget.byMemberId, {
      kind: 'email_replied',
      title: truncateName(mail.customer.name || mail.customer.address),
      parentType: parent.type,
      parentId: parent.record.id,
    });
  }
}

export async function isLeadsMailboxEnabled(context) {
  return Boolean(await findEnabledEmailSource(context));
}

/** Mail that answers no email and cannot become a lead goes to support, so that it is read. */
export async function receiveLeadMail(context, mail) {
  const replyTarget = await findReferencedMessage(context, Activity, mail);
  if (replyTarget) {
    await addTimelineReply(context, replyTarget, mail);
    return;
  }

  const source = await findEnabledEmailSource(context);
  if (source && mail.customer.address) {
    await captureMailAsLead(context, source, mail);
  } else {
    await dispatchMail(context, 'support', mail);
  }
}

/** A person's reply that fits no record, such as one about a deleted lead, goes to support. */
export async function receiveReplyMail(context, mail) {
  const replyTarget =
    (await findReferencedMessage(context, Activity, mail)) ??
    (await findReplyTargetByAddress(context, mail.customer.address));

  if (replyTarget) {
    await addTimelineReply(context, replyTarget, mail);
  } else if (!mail.isAutomated) {
    await dispatchMail(context, 'support', mail);
  }
}
