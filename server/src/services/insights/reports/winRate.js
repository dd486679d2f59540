import { buildVisibilitySql } from '../../core/access/visibility.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateWinRate } from '../../core/statistics/rates.js';
import { buildCountSql, buildListLink, buildSection, CLOSED_IN_PERIOD_SQL } from './sections.js';

const IN_PIPELINE_SQL = `($pipelineId::uuid IS NULL OR stage_id IN (
  SELECT id FROM stages WHERE workspace_id = $workspaceId AND pipeline_id = $pipelineId
))`;

/** `closeFrom` and `closeTo` are the part of the month that is within the period. */
async function loadMonthRows(context, scope) {
  const rows = await queryRows(
    context,
    `WITH days AS (
       SELECT date_trunc('month', close_date::timestamp) AS first_day, status,
         count(*) AS record_count, sum(amount) AS amount
       FROM opportunities
       WHERE workspace_id = $workspaceId AND ${buildVisibilitySql('owner_id')}
         AND ${IN_PIPELINE_SQL} AND ${CLOSED_IN_PERIOD_SQL}
       GROUP BY close_date, status
     )
     SELECT to_char(first_day, 'YYYY-MM') AS key, to_char(first_day, 'FMMonth YYYY') AS label,
       grouping(first_day) = 1 AS "isTotal",
       greatest(first_day::date, $from::date) AS "closeFrom",
       least((first_day + interval '1 month')::date - 1, $to::date) AS "closeTo",
       ${buildCountSql("status = 'won'")} AS "wonCount",
       ${buildCountSql("status = 'lost'")} AS "lostCount",
       coalesce(sum(amount) FILTER (WHERE status = 'won'), 0.00) AS "wonAmount"
     FROM days
     GROUP BY ROLLUP (first_day)
     ORDER BY first_day DESC`,
    scope,
  );
  return rows.map((row) => ({ ...row, winRate: calculateWinRate(row) }));
}

/** Reasons that differ only in case are one row, with their most frequent spelling. */
function loadLostReasonRows(context, scope) {
  return queryRows(
    context,
    `WITH reason_variants AS (
       SELECT lost_reason, count(*) AS record_count, sum(amount) AS amount FROM opportunities
       WHERE workspace_id = $workspaceId AND ${buildVisibilitySql('owner_id')}
         AND ${IN_PIPELINE_SQL} AND ${CLOSED_IN_PERIOD_SQL}
         AND status = 'lost'
       GROUP BY lost_reason
     )
     SELECT lower(lost_reason) AS key, grouping(lower(lost_reason)) = 1 AS "isTotal",
       (array_agg(lost_reason ORDER BY record_count DESC, lost_reason))[1] AS label,
       ${buildCountSql()} AS "lostCount", coalesce(sum(amount), 0.00) AS "lostAmount"
     FROM reason_variants
     GROUP BY ROLLUP (lower(lost_reason))
     ORDER BY "lostCount" DESC, "lostAmount" DESC, key`,
    scope,
  );
}

async function loadSections(context, scope) {
  const { pipelineId } = scope;
  const lostFilters = { status: 'lost', pipelineId, closeFrom: scope.from, closeTo: scope.to };
  return [
    buildSection(await loadMonthRows(context, scope), {
      key: 'month',
      title: 'Closed deals by month',
      rowHeading: 'Month',
      metricKeys: ['wonCount', 'lostCount', 'winRate', 'wonAmount'],
      chart: { type: 'stacked', keys: ['wonCount', 'lostCount'] },
      buildLink: ({ closeFrom, closeTo }) =>
        buildListLink('opportunities', { status: 'won,lost', pipelineId, closeFrom, closeTo }),
    }),
    buildSection(await loadLostReasonRows(context, scope), {
      key: 'lostReason',
      title: 'Why deals were lost',
      rowHeading: 'Reason',
      metricKeys: ['lostCount', 'lostAmount'],
      chart: { type: 'stacked', keys: ['lostCount'] },
      buildLink: (row) => buildListLink('opportunities', { ...lostFilters, lostReason: row.label }),
    }),
  ];
}

export const winRateReport = {
  title: 'Win rate',
  description: 'Deals that closed in the period. Win rate is deals won out of deals won or lost.',
  permission: 'reports.winRate',
  hasPipelineFilter: true,
  summaryKeys: ['winRate', 'wonCount', 'lostCount', 'wonAmount'],
  loadSections,
};
