import { Notification } from '../../../models/Notification.js';
import { notifyMember, notifyMembers } from '../../core/notifications/notifications.js';
import { updateRecords } from '../../core/records/recordStore.js';
import { findAssignableMember, listAssignableMembers } from '../../core/workspaces/memberLookup.js';

export function buildTicketNotification(ticket, kind) {
  return { kind, title: ticket.subject, parentType: 'ticket', parentId: ticket.id };
}

/** Selects the assignee. Without an available one, it selects all who could answer the ticket. */
export function selectHandlerIds(members, { assigneeId }) {
  const availableIds = members.filter((member) => !member.isAway).map(({ id }) => id);
  if (availableIds.includes(assigneeId)) {
    return [assigneeId];
  }
  return availableIds.length > 0 ? availableIds : members.map(({ id }) => id);
}

export async function notifyTicketHandlers(context, ticket, kind) {
  const assignee =
    ticket.assigneeId && (await findAssignableMember(context, ticket.assigneeId, 'tickets.edit'));
  const members =
    assignee && !assignee.isAway
      ? [assignee]
      : await listAssignableMembers(context, 'tickets.edit');

  const notification = buildTicketNotification(ticket, kind);
  await notifyMembers(context, selectHandlerIds(members, ticket), notification);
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
