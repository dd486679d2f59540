import { assertPermission } from '../../core/access/permissions.js';
import { queryRows } from '../../core/records/transactions.js';
import { getWorkspaceMonth } from '../../core/workspaces/workspaceTime.js';
import { calculateMonthlyForecasts } from '../../sales/opportunities/forecast.js';
import { listFlaggedOpportunities } from './flaggedOpportunities.js';
import {
  buildOwnerSql,
  IS_IN_PERIOD_SQL,
  MOVEMENTS_IN_SCOPE_SQL,
  OPEN_IN_SCOPE_SQL,
  resolveReviewScope,
} from './reviewScope.js';

const CURRENT_AMOUNT_SQL = `(
  SELECT coalesce(sum(amount), 0.00) FROM opportunity_totals WHERE ${OPEN_IN_SCOPE_SQL}
)`;

function buildSumSql(conditionSql) {
  return `coalesce(sum(amount) FILTER (WHERE ${conditionSql}), 0.00)`;
}

/**
 * Subtracts movements from the current amount, which also covers deals older than the ledger. One
 * statement reads both from one snapshot.
 */
async function loadAmounts(context, scope) {
  const [amounts] = await queryRows(
    context,
    `WITH sums AS (
       SELECT CASE WHEN ${IS_IN_PERIOD_SQL} THEN kind ELSE 'later' END AS part, sum(amount) AS amount
       FROM ${MOVEMENTS_IN_SCOPE_SQL} GROUP BY 1
     )
     SELECT ${CURRENT_AMOUNT_SQL} - ${buildSumSql('true')} AS "startAmount",
       ${buildSumSql("part = 'added'")} AS "addedAmount",
       ${buildSumSql("part = 'resized'")} AS "resizedAmount",
       -${buildSumSql("part = 'won'")} AS "wonAmount",
       -${buildSumSql("part = 'lost'")} AS "lostAmount",
       -${buildSumSql("part = 'removed'")} AS "removedAmount",
       ${CURRENT_AMOUNT_SQL} - ${buildSumSql("part = 'later'")} AS "endAmount",
       (SELECT history_started_at FROM workspaces WHERE id = $workspaceId) AS "historyStartedAt",
       (SELECT sum(amount) FROM targets
        WHERE workspace_id = $workspaceId AND month = $month AND ${buildOwnerSql('member_id')}
       ) AS "targetAmount"
     FROM sums`,
    scope,
  );
  return amounts;
}

export async function getPipelineReview(context, filters) {
  assertPermission(context, 'opportunities.read');
  const scope = resolveReviewScope(context, filters);
  const month = getWorkspaceMonth(context.workspace, new Date());

  const [amounts, [forecast], flagged] = await Promise.all([
    loadAmounts(context, { ...scope, month }),
    calculateMonthlyForecasts(context, { from: month, to: month, ownerId: scope.ownerId }),
    listFlaggedOpportunities(context, scope),
  ]);
  return {
    since: scope.since,
    until: scope.until,
    ...amounts,
    forecast,
    ...flagged,
  };
}

/** Names the owner and the pipeline that a review is limited to. */
export async function listScopeNames(context, filters) {
  const rows = await queryRows(
    context,
    `SELECT display_name AS name FROM members
     WHERE workspace_id = $workspaceId AND id::text = coalesce($visibleOwnerId::text, $ownerId::text)
     UNION ALL
     SELECT name FROM pipelines WHERE workspace_id = $workspaceId AND id = $pipelineId`,
    resolveReviewScope(context, filters),
  );
  return rows.map((row) => row.name);
}
