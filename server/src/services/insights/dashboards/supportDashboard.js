import { subDays } from 'date-fns/subDays';
import { sum, sumBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { countRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateRate } from '../../core/statistics/rates.js';
import { SURVEY_RATINGS } from '../../support/surveys/surveyRatings.js';
import {
  TICKET_PRIORITIES,
  UNRESOLVED_TICKET_STATUSES,
} from '../../support/tickets/ticketStatus.js';
import { getOpenTicketTrend } from './headlineTrends.js';

const PERIOD_DAYS = 30;

function listUnresolvedGroups(context) {
  return queryRows(
    context,
    `SELECT status, priority, count(*)::integer AS "rowCount",
       count(*) FILTER (WHERE due_at < now() AND paused_at IS NULL)::integer AS "overdueCount",
       count(*) FILTER (WHERE assignee_id IS NULL)::integer AS "unassignedCount"
     FROM tickets WHERE workspace_id = $workspaceId AND status = ANY($statuses::text[])
     GROUP BY status, priority`,
    { statuses: UNRESOLVED_TICKET_STATUSES },
  );
}

function listRatingGroups(context, periodStart) {
  return queryRows(
    context,
    `SELECT rating, count(*)::integer AS "rowCount"
     FROM surveys WHERE workspace_id = $workspaceId AND answered_at >= $periodStart
     GROUP BY rating`,
    { periodStart },
  );
}

/** Returns the total `rowCount` of `groups` for each of the `values` of `field`. */
function sumCountsByField(groups, field, values) {
  return Object.fromEntries(
    values.map((value) => [
      value,
      sumBy(groups, (group) => (group[field] === value ? group.rowCount : 0)),
    ]),
  );
}

export async function getSupportDashboard(context) {
  const periodStart = subDays(new Date(), PERIOD_DAYS);
  const [ticketGroups, ratingGroups, resolvedCount] = await Promise.all([
    listUnresolvedGroups(context),
    listRatingGroups(context, periodStart),
    countRecords(context, Ticket, { resolvedAt: { [Op.gte]: periodStart } }),
  ]);

  const ratingCounts = sumCountsByField(
    ratingGroups,
    'rating',
    SURVEY_RATINGS.map(({ rating }) => rating),
  );
  const answerCount = sum(Object.values(ratingCounts));

  return {
    openCount: sumBy(ticketGroups, (group) => group.rowCount),
    openTrend: await getOpenTicketTrend(context),
    overdueCount: sumBy(ticketGroups, (group) => group.overdueCount),
    unassignedCount: sumBy(ticketGroups, (group) => group.unassignedCount),
    statusCounts: sumCountsByField(ticketGroups, 'status', UNRESOLVED_TICKET_STATUSES),
    priorityCounts: sumCountsByField(ticketGroups, 'priority', TICKET_PRIORITIES),
    resolvedCount,
    csat: calculateRate(ratingCounts[4] + ratingCounts[5], answerCount),
    answerCount,
    ratingCounts,
  };
}
