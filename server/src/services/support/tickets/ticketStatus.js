import { ConflictError } from '../../../errors.js';

export const UNRESOLVED_TICKET_STATUSES = ['new', 'open', 'pending'];
export const REOPENABLE_TICKET_STATUSES = ['pending', 'resolved'];

export const TICKET_PRIORITIES = ['urgent', 'high', 'normal', 'low'];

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
