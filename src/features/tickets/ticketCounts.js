import { isTicketOverdue } from '../../lists/ticketLists';

/** @returns {import('../../api/schema').components['schemas']['TicketCounts']} */
export function countTickets(tickets, currentTime) {
  const statusCounts = { new: 0, open: 0, pending: 0, resolved: 0 };
  for (const { status } of tickets) {
    statusCounts[status] += 1;
  }
  const overdueCount = tickets.filter((ticket) => isTicketOverdue(ticket, currentTime)).length;
  return { statusCounts, overdueCount };
}
