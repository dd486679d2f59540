import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import {
  buildMemberCondition,
  buildSearchCondition,
  buildSearchConditionWithContact,
  buildTagCondition,
} from '../../core/records/listFilters.js';
import { NEWEST_FIRST } from '../../core/records/pagination.js';
import { queryRows } from '../../core/records/transactions.js';
import { UNRESOLVED_TICKET_STATUSES } from './ticketStatus.js';

const SORT_BY_NAME = { newest: NEWEST_FIRST, due: { field: 'dueAt', direction: 'ASC' } };

const MIN_MESSAGE_SEARCH_LENGTH = 3;
const MAX_MATCHED_MESSAGE_COUNT = 1000;
const MAX_EXCERPT_LENGTH = 140;

export const PERSONAL_MESSAGE_SQL = `mail -> 'isAutomated' IS DISTINCT FROM 'true'`;

export function buildOverdueCondition() {
  return { status: UNRESOLVED_TICKET_STATUSES, pausedAt: null, dueAt: { [Op.lt]: new Date() } };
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

/** Also matches a ticket of which one message has every term. Template emails are left out. */
function buildTicketSearchCondition(context, searchText = '') {
  const ticketCondition = buildSearchConditionWithContact(context, searchText);
  if (!searchText.split(/\s+/).some((term) => term.length >= MIN_MESSAGE_SEARCH_LENGTH)) {
    return ticketCondition;
  }

  const messageCondition = literal(`id = ANY(ARRAY(
    SELECT ticket_id FROM ticket_messages
    WHERE workspace_id = ${sequelize.escape(context.workspaceId)}
      AND ${buildSearchCondition(searchText).val} AND (direction <> 'out' OR ${PERSONAL_MESSAGE_SQL})
    ORDER BY created_at DESC LIMIT ${MAX_MATCHED_MESSAGE_COUNT}
  ))`);
  return { [Op.or]: [ticketCondition, messageCondition] };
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
    buildTicketSearchCondition(context, searchText),
    buildMemberCondition('assigneeId', assigneeId),
    unresolved ? { status: UNRESOLVED_TICKET_STATUSES } : {},
    overdue ? buildOverdueCondition() : {},
    tag ? buildTagCondition(tag) : {},
    ...buildDateRangeConditions(context.workspace, 'createdAt', createdFrom, createdTo),
    ...buildDateRangeConditions(context.workspace, 'resolvedAt', resolvedFrom, resolvedTo),
  ];
  return { where: { [Op.and]: conditions }, sort: SORT_BY_NAME[sort] };
}

/** A list row shows these even when the contact and the messages are outside the phone's cache. */
export async function addRowDetails(context, tickets) {
  const rows = await queryRows(
    context,
    `SELECT ticket.id,
       (SELECT name FROM contacts WHERE workspace_id = $workspaceId AND id = ticket.contact_id)
         AS "contactName",
       (
         SELECT jsonb_build_object('direction', direction, 'excerpt', left(body, ${MAX_EXCERPT_LENGTH}))
         FROM ticket_messages
         WHERE workspace_id = $workspaceId AND ticket_id = ticket.id
           AND direction <> 'internal' AND ${PERSONAL_MESSAGE_SQL}
         ORDER BY at DESC LIMIT 1
       ) AS "lastMessage"
     FROM unnest($ids::uuid[], $contactIds::uuid[]) AS ticket (id, contact_id)`,
    {
      ids: tickets.map((ticket) => ticket.id),
      contactIds: tickets.map((ticket) => ticket.contactId),
    },
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return tickets.map((ticket) => ({ ...ticket, ...rowsById.get(ticket.id) }));
}
