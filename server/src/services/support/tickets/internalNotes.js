import { notifyMember } from '../../core/notifications/notifications.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { assertNotErased } from '../../core/records/erasedRecords.js';
import { lockVisibleParent } from '../../core/timeline/activities.js';
import { assertMessageNotEmpty, insertMessage } from '../../mail/messages/messageStore.js';
import { buildTicketNotification } from './ticketNotifications.js';

export async function createInternalNote(context, { id, ticketId, body, attachmentIds }) {
  assertMessageNotEmpty({ body, attachmentIds });
  const parent = await lockVisibleParent(context, { parentType: 'ticket', parentId: ticketId });
  assertNotErased(context, findEntity('tickets'), parent.record);

  const notification = buildTicketNotification(parent.record, 'ticket_noted');
  await notifyMember(context, parent.record.assigneeId, notification);
  return insertMessage(context, parent, { id, direction: 'internal', body, attachmentIds });
}
