import { subDays } from 'date-fns/subDays';
import { getContractSchema } from '../../core/records/contractSchemas.js';
import { queryRows } from '../../core/records/transactions.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { HAS_OPEN_COMPLAINT_SQL } from '../../sales/opportunities/opportunityFlags.js';
import { CUSTOMER_NAME_SQL, OPEN_IN_SCOPE_SQL } from './reviewScope.js';

const MAX_FLAGGED_COUNT = 50;
const QUIET_DAYS = getContractSchema('OpportunityQuietDays').const;

const IS_OVERDUE_SQL = 'close_date < $today::date';
const IS_SLIPPED_SQL = 'slipped_at >= $since';

// An open task is a plan, and an event is the system's own note; neither is work on the deal.
const IS_QUIET_SQL = `greatest(
  opportunities.created_at,
  (SELECT max(at) FROM stage_changes
   WHERE workspace_id = $workspaceId AND opportunity_id = opportunities.id),
  (SELECT max(CASE kind WHEN 'task' THEN updated_at ELSE at END) FROM activities
   WHERE workspace_id = $workspaceId AND parent_id = opportunities.id
     AND event IS NULL AND (kind <> 'task' OR done))
) < $quietBefore`;

/** Walks the open opportunities from the largest, and stops when the list is full. */
export async function listFlaggedOpportunities(context, scope) {
  const currentTime = new Date();
  const rows = await queryRows(
    context,
    `WITH reductions AS (
       SELECT opportunity_id, -sum(amount) AS amount FROM pipeline_movements
       WHERE workspace_id = $workspaceId AND kind = 'resized' AND at >= $since
       GROUP BY opportunity_id HAVING sum(amount) < 0
     )
     SELECT id, title, opportunities.amount, close_date AS "closeDate", owner_id AS "ownerId",
       (SELECT display_name FROM members
        WHERE workspace_id = $workspaceId AND id = opportunities.owner_id) AS "ownerName",
       ${CUSTOMER_NAME_SQL} AS "customerName",
       ${IS_OVERDUE_SQL} AS "isOverdue",
       (${IS_SLIPPED_SQL}) IS TRUE AS "isSlipped",
       ${IS_QUIET_SQL} AS "isQuiet",
       ${HAS_OPEN_COMPLAINT_SQL} AS "hasOpenComplaint",
       reductions.amount AS "reducedAmount"
     FROM (
       SELECT * FROM opportunities
       WHERE ${OPEN_IN_SCOPE_SQL} AND (
         ${IS_OVERDUE_SQL} OR ${IS_SLIPPED_SQL} OR id IN (SELECT opportunity_id FROM reductions)
         OR ${HAS_OPEN_COMPLAINT_SQL} OR ${IS_QUIET_SQL}
       )
       ORDER BY amount DESC, id DESC LIMIT ${MAX_FLAGGED_COUNT + 1}
     ) AS opportunities
     LEFT JOIN reductions ON reductions.opportunity_id = id
     ORDER BY opportunities.amount DESC, id DESC`,
    {
      ...scope,
      today: getWorkspaceDate(context.workspace, currentTime),
      quietBefore: subDays(currentTime, QUIET_DAYS),
    },
  );
  return {
    flaggedOpportunities: rows.slice(0, MAX_FLAGGED_COUNT),
    hasMoreFlagged: rows.length > MAX_FLAGGED_COUNT,
  };
}
