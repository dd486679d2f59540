import { minBy } from 'es-toolkit';
import { storeAttachment } from '../../core/files/attachments.js';
import { insertMessage } from '../messages/messageStore.js';
import { findRecords } from '../../core/records/recordStore.js';

/** Returns the row of `model` that is the mail's nearest ancestor, or undefined. */
export async function findReferencedMessage(context, model, { referenceIds }) {
  const messages = await findRecords(context, model, { mailMessageId: referenceIds });
  return minBy(messages, (message) => referenceIds.indexOf(message.mailMessageId));
}

/** @param {import('./mailParsing.js').ParsedMail} mail */
export async function addReceivedMessage(context, parent, mail) {
  const { subject, customer, cc, quotedText, isAutomated } = mail;

  const attachmentIds = [];
  for (const file of mail.attachments) {
    attachmentIds.push((await storeAttachment(context, file)).id);
  }

  return insertMessage(context, parent, {
    direction: 'in',
    body: mail.body,
    attachmentIds,
    mail: { subject, ...customer, cc, quotedText, isAutomated },
    mailMessageId: mail.messageId,
  });
}
