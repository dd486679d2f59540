import { groupBy, keyBy, pick } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { calculateWinRate } from '../../core/statistics/rates.js';
import {
  addMonthsToMonth,
  assertPeriodOrdered,
  getWorkspaceMonth,
} from '../../core/workspaces/workspaceTime.js';
import { queryTotals } from './opportunityTotals.js';

const DEFAULT_MONTH_COUNT = 6;
const MAX_MONTH_COUNT = 60;

const EMPTY_FORECAST_METRICS = {
  totalAmount: '0.00',
  wonAmount: '0.00',
  weightedAmount: '0.00',
  openCount: 0,
  wonCount: 0,
  lostCount: 0,
};

const WON_SQL = "coalesce(sum(amount) FILTER (WHERE status = 'won'), 0)";
const WEIGHTED_SQL = "coalesce(sum(weighted_amount) FILTER (WHERE status = 'open'), 0)";
const METRICS_SQL = `round(${WON_SQL} + ${WEIGHTED_SQL}, 2) AS "totalAmount",
  round(${WON_SQL}, 2) AS "wonAmount",
  round(${WEIGHTED_SQL}, 2) AS "weightedAmount",
  coalesce(sum(opportunity_count) FILTER (WHERE status = 'open'), 0)::integer AS "openCount",
  coalesce(sum(opportunity_count) FILTER (WHERE status = 'won'), 0)::integer AS "wonCount",
  coalesce(sum(opportunity_count) FILTER (WHERE status = 'lost'), 0)::integer AS "lostCount"`;

function listMonths({ from, to }) {
  const months = [];
  for (let month = from; month <= to; month = addMonthsToMonth(month, 1)) {
    if (months.length === MAX_MONTH_COUNT) {
      throw new ValidationError(
        'INVALID_PERIOD',
        'to',
        `The period must have at most ${MAX_MONTH_COUNT} months, received ${from} to ${to}`,
      );
    }
    months.push(month);
  }
  return months;
}

/** A row with a null `month` covers the whole period; one with `isAllOwners`, every owner. */
function loadForecastRows(context, filters) {
  return queryTotals(
    context,
    filters,
    `SELECT sums.*, members.display_name AS "ownerName"
     FROM (
       SELECT close_month AS month, owner_id AS "ownerId", grouping(owner_id) = 1 AS "isAllOwners",
         ${WON_SQL} + ${WEIGHTED_SQL} AS unrounded_total, ${METRICS_SQL}
       FROM totals
       GROUP BY CUBE (close_month, owner_id)
     ) AS sums
     LEFT JOIN members ON members.workspace_id = $workspaceId AND members.id = "ownerId"
     ORDER BY unrounded_total DESC, "ownerName"`,
  );
}

function buildForecastMetrics(row = EMPTY_FORECAST_METRICS) {
  return { ...pick(row, Object.keys(EMPTY_FORECAST_METRICS)), winRate: calculateWinRate(row) };
}

function summarizeRows(rows, months) {
  const rowsByMonth = keyBy(rows, (row) => row.month);
  return {
    ...buildForecastMetrics(rows.find((row) => row.month === null)),
    months: months.map((month) => ({ month, ...buildForecastMetrics(rowsByMonth[month]) })),
  };
}

/** Checks no permission, because every role's dashboard shows the monthly metrics. */
export async function calculateMonthlyForecasts(context, { from, to, ownerId }) {
  const rows = await queryTotals(
    context,
    { from, to, ownerId },
    `SELECT close_month AS month, ${METRICS_SQL} FROM totals GROUP BY close_month`,
  );
  return summarizeRows(rows, listMonths({ from, to })).months;
}

async function calculateForecast(context, { from, to, ownerId, pipelineId }) {
  const months = listMonths({ from, to });
  const rows = await loadForecastRows(context, { from, to, ownerId, pipelineId });
  const overallRows = rows.filter((row) => row.isAllOwners);
  const ownerRows = rows.filter((row) => !row.isAllOwners);
  const rowsByOwnerId = groupBy(ownerRows, (row) => row.ownerId);

  const repForecasts = ownerRows
    .filter((row) => row.month === null)
    .map((owner) => ({
      ...pick(owner, ['ownerId', 'ownerName']),
      ...summarizeRows(rowsByOwnerId[owner.ownerId], months),
    }));
  return { from, to, ...summarizeRows(overallRows, months), repForecasts };
}

export function getForecast(context, filters) {
  assertPermission(context, 'opportunities.read');

  const from = filters.from ?? getWorkspaceMonth(context.workspace, new Date());
  const to = filters.to ?? addMonthsToMonth(from, DEFAULT_MONTH_COUNT - 1);
  assertPeriodOrdered({ from, to });

  return calculateForecast(context, { ...filters, from, to });
}
