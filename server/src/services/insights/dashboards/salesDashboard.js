import { buildVisibilitySql, getVisibleOwnerId } from '../../core/access/visibility.js';
import { hasPermission } from '../../core/access/permissions.js';
import { LEAD_STATUSES, OPEN_LEAD_STATUSES } from '../../sales/leads/leadStatus.js';
import { calculateMonthlyForecasts } from '../../sales/opportunities/forecast.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';
import { addMonthsToMonth, getWorkspaceMonth } from '../../core/workspaces/workspaceTime.js';
import { getOpenPipelineWithTrend } from './headlineTrends.js';

// The statuses are literals, so that the prepared plan can use the partial index.
const IS_UNASSIGNED_SQL = `owner_id IS NULL
  AND status IN (${OPEN_LEAD_STATUSES.map((status) => `'${status}'`)})`;

async function getLeadFigures(context) {
  const [{ countsByStatus, ...unassignedQueue }] = await queryPreparedRows(
    context,
    `SELECT coalesce(json_object_agg(status, lead_count), '{}') AS "countsByStatus",
       coalesce(sum(unassigned_count), 0)::integer AS count,
       (SELECT min(created_at) FROM leads WHERE workspace_id = $workspaceId AND ${IS_UNASSIGNED_SQL})
         AS "oldestCreatedAt"
     FROM (
       SELECT status, sum(lead_count) AS lead_count,
         sum(lead_count) FILTER (WHERE ${IS_UNASSIGNED_SQL}) AS unassigned_count
       FROM lead_counts WHERE workspace_id = $workspaceId AND ${buildVisibilitySql('owner_id')}
       GROUP BY status
     ) AS status_counts`,
    { visibleOwnerId: getVisibleOwnerId(context, 'dashboard.readAll') },
  );

  return {
    leadCounts: Object.fromEntries(
      LEAD_STATUSES.map((status) => [status, countsByStatus[status] ?? 0]),
    ),
    unassignedQueue: hasPermission(context, 'leads.assign') ? unassignedQueue : null,
  };
}

export async function getSalesDashboard(context) {
  const month = getWorkspaceMonth(context.workspace, new Date());

  const [leadFigures, pipelineFigures, forecast] = await Promise.all([
    getLeadFigures(context),
    getOpenPipelineWithTrend(context),
    calculateMonthlyForecasts(context, { from: month, to: addMonthsToMonth(month, 1) }),
  ]);
  return { ...leadFigures, ...pipelineFigures, forecast };
}
