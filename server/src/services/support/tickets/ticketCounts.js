import { literal, Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { TicketCount } from '../../../models/TicketCount.js';
import { buildVisibleListQuery } from '../../core/access/visibleRecords.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { countRecords, findRecords } from '../../core/records/recordStore.js';
import { buildOverdueCondition } from './ticketList.js';

// The filters that ticket_counts can answer. Any other filter needs the tickets themselves.
const COUNTABLE_FILTERS = ['assigneeId', 'priority', 'type', 'unresolved'];

const MAINTAINED_SOURCE = { model: TicketCount, countSql: 'sum(ticket_count)::integer' };
const SCANNED_SOURCE = { model: Ticket, countSql: 'count(*)::integer' };

async function countByStatus(context, { model, countSql }, where) {
  const rows = await findRecords(context, model, where, {
    attributes: ['status', [literal(countSql), 'ticketCount']],
    group: ['status'],
  });
  const countsByStatus = Object.fromEntries(rows.map((row) => [row.status, row.ticketCount]));
  return { new: 0, open: 0, pending: 0, resolved: 0, ...countsByStatus };
}

/** Counts the tickets that match `filters`, for each status and past their due time. */
export async function getTicketCounts(context, filters) {
  const { where } = buildVisibleListQuery(context, findEntity('tickets'), filters);
  const isCountable = Object.keys(filters).every((name) => COUNTABLE_FILTERS.includes(name));

  const [statusCounts, overdueCount] = await Promise.all([
    countByStatus(context, isCountable ? MAINTAINED_SOURCE : SCANNED_SOURCE, where),
    countRecords(context, Ticket, { [Op.and]: [where, buildOverdueCondition()] }),
  ]);
  return { statusCounts, overdueCount };
}
