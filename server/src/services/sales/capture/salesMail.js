import { Activity } from '../../../models/Activity.js';
import { Lead } from '../../../models/Lead.js';
import { captureLead } from './leadCapture.js';
import { lockMessageParent } from '../../mail/messages/messageStore.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { truncateName } from '../../core/records/normalization.js';
import { findRecord, findRecordByEmail } from '../../core/records/recordStore.js';
import { addReceivedMessage } from '../../mail/inbound/receivedMessages.js';

export async function captureMailAsLead(context, source, mail) {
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
export async function findReplyTargetByAddress(context, address) {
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
export async function addTimelineReply(context, replyTarget, mail) {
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
