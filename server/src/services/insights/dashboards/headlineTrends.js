import { buildVisibilitySql, getVisibleOwnerId } from '../../core/access/visibility.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';
import { queryRows } from '../../core/records/transactions.js';

// Each trend is oldest first, and ends with the dashboard's headline.

const EARLIER_STEP_COUNT = 5;

/** The trend has the open amount at weekly steps, each at the end of its day in UTC. */
export async function getOpenPipelineWithTrend(context) {
  const visibleRowsSql = `workspace_id = $workspaceId AND ${buildVisibilitySql('owner_id')}`;
  const [{ trend, ...openPipeline }] = await queryPreparedRows(
    context,
    `SELECT total.*, ARRAY(
       SELECT total.amount - (
         SELECT coalesce(sum(amount), 0.00) FROM daily_movement_totals
         WHERE ${visibleRowsSql} AND utc_date > timezone('UTC', now())::date - 7 * step
       )
       FROM generate_series(0, ${EARLIER_STEP_COUNT}) AS step ORDER BY step DESC
     )::text[] AS trend
     FROM (
       SELECT coalesce(sum(opportunity_count), 0)::integer AS count,
         coalesce(sum(amount), 0.00) AS amount
       FROM opportunity_totals WHERE ${visibleRowsSql} AND status = 'open'
     ) AS total`,
    { visibleOwnerId: getVisibleOwnerId(context, 'dashboard.readAll') },
  );
  return { openPipeline, openPipelineTrend: trend };
}

/** Counts the unresolved tickets at weekly steps. A reopened one counts from its creation. */
export async function getOpenTicketTrend(context) {
  const rows = await queryRows(
    context,
    `WITH recent AS MATERIALIZED (
       SELECT created_at, 'infinity'::timestamptz AS resolved_at FROM tickets
       WHERE workspace_id = $workspaceId AND status IN ('new', 'open', 'pending')
       UNION ALL
       SELECT created_at, resolved_at FROM tickets
       WHERE workspace_id = $workspaceId AND resolved_at > now() - interval '${EARLIER_STEP_COUNT} weeks'
     )
     SELECT (SELECT count(*)::integer FROM recent WHERE created_at <= at AND resolved_at > at) AS value
     FROM generate_series(now() - interval '${EARLIER_STEP_COUNT} weeks', now(), '1 week') AS at
     ORDER BY at`,
  );
  return rows.map((row) => row.value);
}

/** Counts the campaign emails of consecutive periods of `periodDays` whole days. */
export async function getSentMailTrend(context, periodDays) {
  const rows = await queryRows(
    context,
    `SELECT coalesce(sum(sent_count), 0)::integer AS value
     FROM generate_series(0, ${EARLIER_STEP_COUNT}) AS step
     LEFT JOIN campaigns ON workspace_id = $workspaceId
       AND (timezone($timeZone, now())::date - timezone($timeZone, started_at)::date) / $periodDays::integer = step
     GROUP BY step ORDER BY step DESC`,
    { timeZone: context.workspace.timeZone, periodDays },
  );
  return rows.map((row) => row.value);
}
