import { findEntity } from '../../core/records/entityRegistry.js';
import { assertNotErased } from '../../core/records/erasedRecords.js';
import { lockVisibleParent } from '../../core/timeline/activities.js';
import { assertMessageNotEmpty, insertMessage } from '../../mail/messages/messageStore.js';

export async function createInternalNote(context, { id, ticketId, body, attachmentIds }) {
  assertMessageNotEmpty({ body, attachmentIds });
  const parent = await lockVisibleParent(context, { parentType: 'ticket', parentId: ticketId });
  assertNotErased(context, findEntity('tickets'), parent.record);

  return insertMessage(context, parent, { id, direction: 'internal', body, attachmentIds });
}
