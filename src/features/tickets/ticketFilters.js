import { getCalendarDateInTimeZone } from '../../utils/dates';
import { hasTag } from '../../utils/tags';
import { isTicketOverdue } from './ticketRules';

const EXACT_MATCH_FIELDS = ['status', 'priority', 'type', 'contactId'];

function isInDateRange(instant, fromDate, toDate, timeZone) {
  if (!fromDate && !toDate) {
    return true;
  }
  if (!instant) {
    return false;
  }
  const date = getCalendarDateInTimeZone(instant, timeZone);
  return date >= (fromDate ?? date) && date <= (toDate ?? date);
}

/** Selects as `GET /tickets` does, apart from `q`. `assigneeId` can be "none". */
export function buildTicketFilter(filters, { timeZone, currentTime }) {
  const { assigneeId, tag, unresolved, overdue } = filters;

  return (ticket) =>
    EXACT_MATCH_FIELDS.every((field) => !filters[field] || ticket[field] === filters[field]) &&
    (!assigneeId || (ticket.assigneeId ?? 'none') === assigneeId) &&
    (!tag || hasTag(ticket.tags, tag)) &&
    (!unresolved || ticket.status !== 'resolved') &&
    (!overdue || isTicketOverdue(ticket, currentTime)) &&
    isInDateRange(ticket.createdAt, filters.createdFrom, filters.createdTo, timeZone) &&
    isInDateRange(ticket.resolvedAt, filters.resolvedFrom, filters.resolvedTo, timeZone);
}

/** @returns {import('../../api/schema').components['schemas']['TicketCounts']} */
export function countTickets(tickets, currentTime) {
  const statusCounts = { new: 0, open: 0, pending: 0, resolved: 0 };
  for (const { status } of tickets) {
    statusCounts[status] += 1;
  }
  const overdueCount = tickets.filter((ticket) => isTicketOverdue(ticket, currentTime)).length;
  return { statusCounts, overdueCount };
}
