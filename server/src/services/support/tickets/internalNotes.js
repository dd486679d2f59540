import {
  assertMessageNotEmpty,
  insertMessage,
  lockMessageParent,
} from '../../mail/messages/messageStore.js';

export async function createInternalNote(context, { id, ticketId, body, attachmentIds }) {
  assertMessageNotEmpty({ body, attachmentIds });
  const parent = await lockMessageParent(context, { ticketId });

  return insertMessage(context, parent, { id, direction: 'internal', body, attachmentIds });
}
