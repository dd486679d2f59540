import { minBy, pick } from 'es-toolkit';
import { buildMemberContext } from '../../core/access/actors.js';
import { storeAttachment } from '../../core/files/attachments.js';
import { insertActivity } from '../../core/timeline/activities.js';
import { extendConversation, loadConversation } from '../messages/conversations.js';
import { insertMessage } from '../messages/messageStore.js';
import { getRecipient } from '../messages/recipients.js';
import { findRecords } from '../../core/records/recordStore.js';

const STORED_MAIL_FIELDS = [
  'subject',
  'cc',
  'quotedText',
  'kind',
  'isAutomated',
  'isIncomplete',
  'authentication',
  'via',
];

/** Returns the row of `model` that is the mail's nearest ancestor, or undefined. */
export async function findReferencedMessage(context, model, { referenceIds }) {
  const messages = await findRecords(context, model, { mailMessageId: referenceIds });
  return minBy(messages, (message) => referenceIds.indexOf(message.mailMessageId));
}

/** Stores the mail's files for insertMessage, and returns their ids. */
export async function storeMailAttachments(context, mail) {
  const attachmentIds = [];
  for (const file of mail.attachments) {
    attachmentIds.push((await storeAttachment(context, file)).id);
  }
  return attachmentIds;
}

/** @param {import('../parsing/mailParsing.js').ParsedMail} mail */
export async function addReceivedMessage(context, parent, mail) {
  const { subject, author, customer } = mail;
  const conversation = await loadConversation(context, parent, subject);
  const person = await getRecipient(context, parent);

  return insertMessage(context, parent, {
    direction: 'in',
    body: mail.body,
    attachmentIds: await storeMailAttachments(context, mail),
    mail: {
      ...pick(mail, STORED_MAIL_FIELDS),
      ...author,
      ...extendConversation(conversation, person, mail),
      otherTo: mail.to,
      replyTo: customer.address === author.address ? undefined : customer.address,
    },
    mailMessageId: mail.messageId,
  });
}

/** Adds the mail that `parent` was made from. The inbox that passed it on is trusted from then on. */
export function addFirstMessage(context, parent, mail) {
  return addReceivedMessage(context, parent, {
    ...mail,
    hasTrustedAuthor: mail.hasTrustedAuthor || mail.inboxAddresses.includes(mail.via),
  });
}

/** Keeps what a member wrote above a forwarded message as their note, which no customer sees. */
export async function addForwardRemark(context, parent, { member, memberForward }) {
  if (!memberForward?.remark) {
    return;
  }
  const memberContext = buildMemberContext(context, member);
  const body = memberForward.remark;

  if (parent.type === 'ticket') {
    await insertMessage(memberContext, parent, { direction: 'internal', body });
  } else {
    await insertActivity(memberContext, parent, { kind: 'note', body });
  }
}
