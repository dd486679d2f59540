import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { literal, Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { truncateName } from '../../core/records/normalization.js';
import { findRecords } from '../../core/records/recordStore.js';
import { isSameSubject } from '../../mail/messages/subjects.js';
import { UNRESOLVED_TICKET_STATUSES } from './ticketStatus.js';

// A sender opens at most one ticket in this interval, and so gets at most one auto-response.
const THREADING_WINDOW_MINUTES = 10;
const REOPENING_WINDOW_DAYS = 7;

export function buildTicketSubject(mail) {
  return truncateName(mail.subject) || '(No subject)';
}

/** A merged or renamed ticket also matches the subjects of the mail that it holds. */
async function listSubjectMatches(context, tickets, mail) {
  const rows = await findRecords(
    context,
    TicketMessage,
    { ticketId: tickets.map((ticket) => ticket.id), direction: 'in' },
    { attributes: ['ticketId', [literal(`mail ->> 'subject'`), 'subject']] },
  );
  const matchingIds = rows
    .filter((row) => row.subject && isSameSubject(row.subject, mail.subject))
    .map((row) => row.ticketId);

  const subject = buildTicketSubject(mail);
  return tickets.filter(
    (ticket) => isSameSubject(ticket.subject, subject) || matchingIds.includes(ticket.id),
  );
}

/** Returns the contact's locked ticket that `mail` continues without thread headers, if any. */
export async function findContactTicket(context, contact, mail) {
  const intervalStart = subMinutes(context.editedAt, THREADING_WINDOW_MINUTES);
  const tickets = await findRecords(
    context,
    Ticket,
    {
      contactId: contact.id,
      [Op.or]: [
        { status: UNRESOLVED_TICKET_STATUSES },
        { createdAt: { [Op.gte]: intervalStart } },
        { resolvedAt: { [Op.gte]: subDays(context.editedAt, REOPENING_WINDOW_DAYS) } },
      ],
    },
    { order: [['createdAt', 'DESC']], lock: true },
  );
  if (tickets.length === 0) {
    return undefined;
  }

  const matches = await listSubjectMatches(context, tickets, mail);
  // Automated mail reopens nothing, so nobody would see it on a resolved ticket.
  const canReopen = !mail.isAutomated && mail.subject.trim() !== '';
  return (
    matches.find((ticket) => ticket.status !== 'resolved') ??
    (canReopen ? matches[0] : undefined) ??
    tickets.find((ticket) => ticket.createdAt >= intervalStart)
  );
}
