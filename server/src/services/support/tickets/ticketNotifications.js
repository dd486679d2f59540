import { Notification } from '../../../models/Notification.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { updateRecords } from '../../core/records/recordStore.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';

export function buildTicketNotification(ticket, kind) {
  return { kind, title: ticket.subject, parentType: 'ticket', parentId: ticket.id };
}

function selectHandlers(members, { assigneeId }) {
  const availableMembers = members.filter((member) => !member.isAway);
  const assignee = availableMembers.find((member) => member.id === assigneeId);
  if (assignee) {
    return [assignee];
  }
  return availableMembers.length > 0 ? availableMembers : members;
}

/** Notifies the assignee. Without an available one, it notifies all who could answer the ticket. */
export async function notifyTicketHandlers(context, ticket, kind) {
  const members = await listAssignableMembers(context, 'tickets.edit');
  for (const member of selectHandlers(members, ticket)) {
    await notifyMember(context, member.id, buildTicketNotification(ticket, kind));
  }
}

/** Tells the assignee of their ticket, or the team that it has no assignee. */
export function notifyOfAssignment(context, ticket, teamKind = 'ticket_unassigned') {
  return ticket.assigneeId
    ? notifyMember(context, ticket.assigneeId, buildTicketNotification(ticket, 'ticket_assigned'))
    : notifyTicketHandlers(context, ticket, teamKind);
}

export async function markUnassignedNotificationsRead(context, ticket) {
  const where = { parentId: ticket.id, kind: 'ticket_unassigned', read: false };
  await updateRecords(context, Notification, where, { read: true });
}
