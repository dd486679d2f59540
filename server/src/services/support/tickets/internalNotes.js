import { lockVisibleParent } from '../../core/timeline/activities.js';
import { assertMessageNotEmpty, insertMessage } from '../../mail/messages/messageStore.js';

export async function createInternalNote(context, { id, ticketId, body, attachmentIds }) {
  assertMessageNotEmpty({ body, attachmentIds });
  const parent = await lockVisibleParent(context, { parentType: 'ticket', parentId: ticketId });

  return insertMessage(context, parent, { id, direction: 'internal', body, attachmentIds });
}
