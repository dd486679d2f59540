import { queryRows } from '../../core/records/transactions.js';
import { getWorkspaceMonth } from '../../core/workspaces/workspaceTime.js';
import { buildListLink, buildSection } from './sections.js';

/** A target covers a whole month, so each row compares whole months, also for a shorter period. */
function loadTargetRows(context, scope) {
  return queryRows(
    context,
    `WITH member_targets AS (
       SELECT member_id, sum(amount) AS target, min(month) AS first_month, max(month) AS last_month
       FROM targets
       WHERE workspace_id = $workspaceId AND amount > 0
         AND month BETWEEN coalesce(left($from, 7), '') AND coalesce(left($to, 7), $currentMonth)
       GROUP BY member_id
     ), member_results AS (
       SELECT member_id, target, first_month, last_month, coalesce(sum(amount), 0.00) AS won
       FROM member_targets
       LEFT JOIN opportunity_totals ON workspace_id = $workspaceId AND status = 'won'
         AND owner_id = member_id AND close_month BETWEEN first_month AND last_month
       GROUP BY member_id, target, first_month, last_month
     )
     SELECT member_id AS key, grouping(member_id) = 1 AS "isTotal", min(display_name) AS label,
       min(first_month) || '-01' AS "closeFrom",
       ((max(last_month) || '-01')::date + interval '1 month')::date - 1 AS "closeTo",
       sum(target) AS "targetAmount", sum(won) AS "wonAmount",
       (sum(won) / sum(target))::float AS "targetProgress"
     FROM member_results
     JOIN members ON members.workspace_id = $workspaceId AND members.id = member_id
     GROUP BY ROLLUP (member_id)
     ORDER BY "targetProgress" DESC, label`,
    { ...scope, currentMonth: getWorkspaceMonth(context.workspace, new Date()) },
  );
}

/** Returns no section for a period without targets. */
export async function loadTargetSections(context, scope) {
  const section = buildSection(await loadTargetRows(context, scope), {
    key: 'target',
    title: 'Progress to monthly targets',
    rowHeading: 'Rep',
    metricKeys: ['wonAmount', 'targetAmount', 'targetProgress'],
    chart: { type: 'stacked', keys: ['targetProgress'] },
    buildLink: ({ key, closeFrom, closeTo }) =>
      buildListLink('opportunities', { status: 'won', ownerId: key, closeFrom, closeTo }),
  });
  return section.rows.length > 0 ? [section] : [];
}
