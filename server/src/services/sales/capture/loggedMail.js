import { uniq, uniqBy, without } from 'es-toolkit';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { buildMemberContext } from '../../core/access/actors.js';
import { hasPermission } from '../../core/access/permissions.js';
import { isOwnerVisible } from '../../core/access/visibility.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { truncateName } from '../../core/records/normalization.js';
import { findRecordByEmail } from '../../core/records/recordStore.js';
import {
  addForwardRemark,
  addReceivedMessage,
  storeMailAttachments,
} from '../../mail/inbound/receivedMessages.js';
import { insertMessage } from '../../mail/messages/messageStore.js';

// Each record gets its own copy of the files.
const MAX_RECORD_COUNT = 10;

/** Returns the member's unconverted lead that has `address`, else the contact, else null. */
async function findEditableParent(context, address) {
  const lead = await findRecordByEmail(context, Lead, address, { lock: true });
  const isLeadEditable =
    lead &&
    lead.status !== 'converted' &&
    hasPermission(context, 'leads.edit') &&
    isOwnerVisible(context, 'leads.readAll', lead.ownerId);
  if (isLeadEditable) {
    return { type: 'lead', record: lead };
  }

  const contact = await findRecordByEmail(context, Contact, address, { lock: true });
  return contact && hasPermission(context, 'contacts.edit')
    ? { type: 'contact', record: contact }
    : null;
}

async function listMatches(context, addresses) {
  const matches = [];
  for (const address of uniq(addresses)) {
    const parent = await findEditableParent(context, address);
    if (parent) {
      matches.push({ address, parent });
    }
  }
  return uniqBy(matches, ({ parent }) => parent.record.id).slice(0, MAX_RECORD_COUNT);
}

async function addSentMessage(context, { parent, address }, mail) {
  const { subject, to, cc, quotedText, isIncomplete } = mail;
  await insertMessage(context, parent, {
    direction: 'out',
    body: mail.body,
    attachmentIds: await storeMailAttachments(context, mail),
    mail: {
      subject,
      name: '',
      address,
      otherTo: without(to, address),
      cc: without(cc, address),
      participants: without(uniq([...to, ...cc]), parent.record.email?.toLowerCase()),
      quotedText,
      isIncomplete,
      isAutomated: false,
      isLogged: true,
    },
    mailMessageId: mail.messageId,
    deliveryStatus: 'sent',
  });

  if (parent.type === 'lead') {
    await publishEvent(context, 'lead_contacted', parent.record);
  }
}

/**
 * Logs a member's blind copy on each recipient's record, and their forward on its author's. Only
 * the owner of the logging address can use it, and is told when a message is not logged.
 * @param {import('../../mail/inbound/mailRouting.js').ReceivedMail} mail
 */
export async function receiveLoggedMail(context, mail) {
  const { member, mailboxMemberId, author } = mail;
  const memberContext = member?.id === mailboxMemberId && buildMemberContext(context, member);
  const isSentByMember = !mail.via || author.address === member?.email.toLowerCase();
  const addresses = isSentByMember ? [...mail.to, ...mail.cc] : [author.address];
  const matches = memberContext ? await listMatches(memberContext, addresses) : [];

  for (const match of matches) {
    if (isSentByMember) {
      await addSentMessage(memberContext, match, mail);
    } else {
      await addReceivedMessage(context, match.parent, mail);
    }
    await addForwardRemark(context, match.parent, mail);
  }
  if (matches.length === 0) {
    await notifyMember(context, mailboxMemberId, {
      kind: 'email_not_logged',
      title: truncateName(mail.subject || addresses.join(', ')),
    });
  }
}
