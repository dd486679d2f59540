import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { findRecords } from '../../core/records/recordStore.js';

function getLocalPart(messageId) {
  return messageId.slice('<'.length).split('@')[0];
}

/** Replaces each Message-ID that the relay assigned with the one that the message is stored by. */
export async function restoreMessageIds(context, messageIds) {
  if (messageIds.length === 0) {
    return messageIds;
  }

  const relayMessageId = messageIds.map(getLocalPart);
  const mails = await findRecords(context, OutgoingMail, { relayMessageId });
  const storedIds = new Map(mails.map((mail) => [mail.relayMessageId, mail.message?.messageId]));
  return messageIds.map((messageId) => storedIds.get(getLocalPart(messageId)) ?? messageId);
}
