import { addHours } from 'date-fns/addHours';
import { getEnumValues } from '../../api/validation';

export const TICKET_STATUSES = getEnumValues('TicketStatus');
export const UNRESOLVED_STATUSES = TICKET_STATUSES.filter((status) => status !== 'resolved');

export const DUE_HOURS_BY_PRIORITY = { urgent: 4, high: 8, normal: 24, low: 72 };
export const TICKET_PRIORITIES = Object.keys(DUE_HOURS_BY_PRIORITY);

export const SURVEY_RATINGS = [1, 2, 3, 4, 5];
const SURVEY_TTL_HOURS = 14 * 24;

export function isSurveyExpired({ sentAt }, currentTime) {
  return addHours(sentAt, SURVEY_TTL_HOURS) < currentTime;
}

/** Every transition leads to or from "open", so some changes take two updates. */
export function listStatusTransitions(status, targetStatus) {
  return status === 'open' || targetStatus === 'open' ? [targetStatus] : ['open', targetStatus];
}

export function calculateDueValues(openedAt, priority) {
  return { openedAt, dueAt: addHours(openedAt, DUE_HOURS_BY_PRIORITY[priority]).toISOString() };
}

/** Returns the times that the server will derive from `changes`, for display until it answers. */
export function predictTimeChanges(ticket, changes, editedAt) {
  const { status, priority } = { ...ticket, ...changes };
  if (ticket.status === 'resolved' && status !== 'resolved') {
    return { ...calculateDueValues(editedAt, priority), resolvedAt: null };
  }
  if (ticket.status !== 'resolved' && status === 'resolved') {
    return { resolvedAt: editedAt };
  }
  return priority === ticket.priority ? {} : calculateDueValues(ticket.openedAt, priority);
}
