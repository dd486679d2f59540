import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { Contact } from '../../../models/Contact.js';
import {
  buildMemberCondition,
  buildSearchConditionWithContact,
  buildTagCondition,
} from '../../core/records/listFilters.js';
import { NEWEST_FIRST } from '../../core/records/pagination.js';
import { findRecords } from '../../core/records/recordStore.js';
import { UNRESOLVED_TICKET_STATUSES } from './ticketStatus.js';

const SORT_BY_NAME = { newest: NEWEST_FIRST, due: { field: 'dueAt', direction: 'ASC' } };

export function buildOverdueCondition() {
  return { status: UNRESOLVED_TICKET_STATUSES, dueAt: { [Op.lt]: new Date() } };
}

/** `fromDate` and `toDate` are optional, inclusive, and in the workspace's time zone. */
function buildDateRangeConditions({ timeZone }, field, fromDate, toDate) {
  const buildDayStart = (date, dayOffset) =>
    literal(
      `(${sequelize.escape(date)}::date + ${dayOffset})::timestamp AT TIME ZONE ${sequelize.escape(timeZone)}`,
    );
  return [
    fromDate ? { [field]: { [Op.gte]: buildDayStart(fromDate, 0) } } : {},
    toDate ? { [field]: { [Op.lt]: buildDayStart(toDate, 1) } } : {},
  ];
}

export function buildTicketListQuery(filters, context) {
  const {
    q: searchText,
    sort = 'newest',
    assigneeId,
    unresolved,
    overdue,
    tag,
    createdFrom,
    createdTo,
    resolvedFrom,
    resolvedTo,
    ...fieldFilters
  } = filters;

  const conditions = [
    fieldFilters,
    buildSearchConditionWithContact(context, searchText),
    buildMemberCondition('assigneeId', assigneeId),
    unresolved ? { status: UNRESOLVED_TICKET_STATUSES } : {},
    overdue ? buildOverdueCondition() : {},
    tag ? buildTagCondition(tag) : {},
    ...buildDateRangeConditions(context.workspace, 'createdAt', createdFrom, createdTo),
    ...buildDateRangeConditions(context.workspace, 'resolvedAt', resolvedFrom, resolvedTo),
  ];
  return { where: { [Op.and]: conditions }, sort: SORT_BY_NAME[sort] };
}

/** A list row shows the contact's name even when the contact is outside the phone's cache. */
export async function addContactNames(context, tickets) {
  const contacts = await findRecords(
    context,
    Contact,
    { id: tickets.map((ticket) => ticket.contactId) },
    { attributes: ['id', 'name'] },
  );
  const namesById = new Map(contacts.map((contact) => [contact.id, contact.name]));
  return tickets.map((ticket) => ({ ...ticket, contactName: namesById.get(ticket.contactId) }));
}
