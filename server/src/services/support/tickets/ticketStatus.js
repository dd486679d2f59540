import { addHours } from 'date-fns/addHours';
import { ConflictError } from '../../../errors.js';

export const UNRESOLVED_TICKET_STATUSES = ['new', 'open', 'pending'];
export const REOPENABLE_TICKET_STATUSES = ['pending', 'resolved'];

const DUE_HOURS_BY_PRIORITY = { urgent: 4, high: 8, normal: 24, low: 72 };

export const TICKET_PRIORITIES = Object.keys(DUE_HOURS_BY_PRIORITY);

const NEXT_STATUSES_BY_STATUS = {
  new: ['open'],
  open: ['pending', 'resolved'],
  pending: ['open'],
  resolved: ['open'],
};

export function assertTicketTransition(ticket, nextStatus) {
  if (!NEXT_STATUSES_BY_STATUS[ticket.status].includes(nextStatus)) {
    throw new ConflictError(
      'INVALID_STATUS_TRANSITION',
      `ticket.status cannot change from "${ticket.status}" to "${nextStatus}"`,
    );
  }
}

export function calculateDueValues(openedAt, priority) {
  const dueAt = addHours(openedAt, DUE_HOURS_BY_PRIORITY[priority]);
  return { openedAt, dueAt, dueSoonNotified: false };
}

/** Returns the due and resolution times that follow from a change of status or priority. */
export function deriveTimeChanges(ticket, changes, editedAt) {
  const priority = changes.priority ?? ticket.priority;
  if (changes.status && ticket.status === 'resolved') {
    return { ...calculateDueValues(editedAt, priority), resolvedAt: null };
  }

  return {
    ...(changes.priority && calculateDueValues(ticket.openedAt, priority)),
    ...(changes.status === 'resolved' && { resolvedAt: editedAt }),
  };
}
