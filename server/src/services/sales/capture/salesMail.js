import { Activity } from '../../../models/Activity.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { buildMemberContext } from '../../core/access/actors.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { UNKNOWN_SENDER_NAME } from '../../core/people/personNames.js';
import { truncateName } from '../../core/records/normalization.js';
import { findRecord, findRecordByEmail } from '../../core/records/recordStore.js';
import { formatFieldName } from '../../core/text/fieldText.js';
import { holdMail } from '../../mail/inbound/heldMails.js';
import { dispatchMail } from '../../mail/inbound/mailRouting.js';
import {
  addFirstMessage,
  addForwardRemark,
  addReceivedMessage,
  findReferencedMessage,
} from '../../mail/inbound/receivedMessages.js';
import { lockMessageParent } from '../../mail/messages/messageStore.js';
import { findEnabledEmailSource } from './captureSources.js';
import { captureLead } from './leadCapture.js';

/** A member's forward is captured as that member, so a rep owns the lead as if they had added it. */
async function captureMailAsLead(context, source, mail) {
  const { customer, customerDetails, member, memberForward } = mail;
  const values = { name: customer.name, email: customer.address ?? '', ...customerDetails };
  const fields = Object.entries(values).map(([field, value]) => ({
    name: formatFieldName(field),
    value,
  }));

  const captureContext = memberForward ? buildMemberContext(context, member) : context;
  const { lead, isRepeat } = await captureLead(captureContext, source, fields);

  const parent = { type: 'lead', record: lead };
  const addMessage = isRepeat ? addReceivedMessage : addFirstMessage;
  await addMessage(context, parent, mail);
  await addForwardRemark(context, parent, mail);
}

/** Other contacts are left to support, because each ticket's sender becomes a contact. */
async function findCampaignContact(context, address) {
  const contact = await findRecordByEmail(context, Contact, address);
  const recipient =
    contact && (await findRecord(context, CampaignRecipient, { contactId: contact.id }));
  return recipient && contact;
}

/**
 * Returns the target of the last email to `address`. Campaign mail is not an email activity, so
 * the fallback is the lead with that address, or the contact that a campaign went to.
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
  if (lead) {
    return { parentType: 'lead', parentId: lead.id };
  }
  const contact = await findCampaignContact(context, address);
  return contact && { parentType: 'contact', parentId: contact.id };
}

/** Notifies the record's owner, else the author of the answered email, else the managers. */
async function addTimelineReply(context, replyTarget, mail) {
  const parent = await lockMessageParent(context, replyTarget);
  await addReceivedMessage(context, parent, mail);
  await addForwardRemark(context, parent, mail);
  if (mail.isAutomated) {
    return;
  }

  const { type, record } = parent;
  await notifyResponsibleMembers(
    context,
    { memberIds: [record.ownerId, replyTarget.byMemberId], permission: 'leads.assign' },
    {
      kind: 'email_replied',
      title: truncateName(mail.author.name || mail.author.address || UNKNOWN_SENDER_NAME),
      parentType: type,
      parentId: record.id,
    },
  );
}

export async function isLeadsMailboxEnabled(context) {
  return Boolean(await findEnabledEmailSource(context));
}

/**
 * Automated mail waits for review. Mail that answers no email and names nobody who could be a lead
 * goes to support, so that it is read.
 * @param {import('../../mail/inbound/mailRouting.js').ReceivedMail} mail
 */
export async function receiveLeadMail(context, mail) {
  const replyTarget = await findReferencedMessage(context, Activity, mail);
  if (replyTarget) {
    await addTimelineReply(context, replyTarget, mail);
    return;
  }
  if (mail.isAutomated) {
    await holdMail(context, mail, mail.kind);
    return;
  }

  const source = await findEnabledEmailSource(context);
  if (source && (mail.customer.address || mail.customerDetails.phone)) {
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
