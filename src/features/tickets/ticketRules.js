import { addHours } from 'date-fns/addHours';
import { getEnumValues } from '../../api/validation';
import { compareAscendingBy } from '../../utils/comparators';

export const TICKET_STATUSES = getEnumValues('TicketStatus');
export const UNRESOLVED_STATUSES = TICKET_STATUSES.filter((status) => status !== 'resolved');

const DEFAULT_DUE_HOURS = { urgent: 4, high: 8, normal: 24, low: 72 };
export const TICKET_PRIORITIES = Object.keys(DEFAULT_DUE_HOURS);

/** A profile that an earlier release stored has no `ticketDueHours`. */
export function getDueHours(workspace) {
  return workspace.ticketDueHours ?? DEFAULT_DUE_HOURS;
}

export const SURVEY_RATINGS = [1, 2, 3, 4, 5];
const SURVEY_TTL_HOURS = 14 * 24;

export function isSurveyExpired({ sentAt }, currentTime) {
  return addHours(sentAt, SURVEY_TTL_HOURS) < currentTime;
}

/** Every transition leads to or from "open", so some changes take two updates. */
export function listStatusTransitions(status, targetStatus) {
  return status === 'open' || targetStatus === 'open' ? [targetStatus] : ['open', targetStatus];
}

/** Only the server counts business hours, so the due time is then unknown until it answers. */
export function calculateDueValues(openedAt, priority, workspace = {}) {
  const dueAt = addHours(openedAt, getDueHours(workspace)[priority]).toISOString();
  return { openedAt, dueAt, isDueTimeUnknown: workspace.businessHours ? true : undefined };
}

/** Returns the times that the server will derive from `changes`, for display until it answers. */
export function predictTimeChanges(ticket, changes, editedAt, workspace) {
  const { status, priority } = { ...ticket, ...changes };
  if (ticket.status === 'resolved' && status !== 'resolved') {
    return { ...calculateDueValues(editedAt, priority, workspace), resolvedAt: null };
  }
  if (ticket.status !== 'resolved' && status === 'resolved') {
    return { resolvedAt: editedAt };
  }
  return priority === ticket.priority
    ? {}
    : calculateDueValues(ticket.openedAt, priority, workspace);
}

/** Returns the member's most urgent ticket that waits for the team, else an unassigned one. */
export function findNextTicket(tickets, { currentTicketId, memberId }) {
  const waitingTickets = tickets
    .filter(({ id, status }) => id !== currentTicketId && ['new', 'open'].includes(status))
    .filter(({ lastMessage }) => lastMessage?.direction !== 'out')
    .sort(compareAscendingBy('dueAt'));
  return (
    waitingTickets.find(({ assigneeId }) => assigneeId === memberId) ??
    waitingTickets.find(({ assigneeId }) => !assigneeId)
  );
}
