import { sumBy } from 'es-toolkit';
import { Lead } from '../../../models/Lead.js';
import { buildVisibilitySql, getVisibleOwnerId } from '../../core/access/visibility.js';
import { hasPermission } from '../../core/access/permissions.js';
import { LEAD_STATUSES, OPEN_LEAD_STATUSES } from '../../sales/leads/leadStatus.js';
import { calculateForecast } from '../../sales/opportunities/forecast.js';
import { getOpenPipeline } from '../../sales/opportunities/pipeline.js';
import { findRecord } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { addMonthsToMonth, getWorkspaceMonth } from '../../core/workspaces/workspaceTime.js';
import { getOpenPipelineTrend } from './headlineTrends.js';

function loadLeadCounts(context) {
  return queryRows(
    context,
    `SELECT status, owner_id IS NULL AS "isUnassigned", sum(lead_count)::integer AS "leadCount"
     FROM lead_counts
     WHERE workspace_id = $workspaceId AND ${buildVisibilitySql('owner_id')}
     GROUP BY 1, 2`,
    { visibleOwnerId: getVisibleOwnerId(context, 'dashboard.readAll') },
  );
}

function sumLeadCounts(rows) {
  return sumBy(rows, (row) => row.leadCount);
}

async function getUnassignedQueue(context, countRows) {
  const oldestLead = await findRecord(
    context,
    Lead,
    { ownerId: null, status: OPEN_LEAD_STATUSES },
    { attributes: ['createdAt'], order: ['createdAt'] },
  );
  const queueRows = countRows.filter(
    (row) => row.isUnassigned && OPEN_LEAD_STATUSES.includes(row.status),
  );
  return { count: sumLeadCounts(queueRows), oldestCreatedAt: oldestLead?.createdAt ?? null };
}

export async function getSalesDashboard(context) {
  const currentMonth = getWorkspaceMonth(context.workspace, new Date());

  const [countRows, openPipeline, openPipelineTrend, forecast] = await Promise.all([
    loadLeadCounts(context),
    getOpenPipeline(context),
    getOpenPipelineTrend(context),
    calculateForecast(context, { from: currentMonth, to: addMonthsToMonth(currentMonth, 1) }),
  ]);

  const leadCounts = Object.fromEntries(
    LEAD_STATUSES.map((status) => [
      status,
      sumLeadCounts(countRows.filter((row) => row.status === status)),
    ]),
  );
  const unassignedQueue = hasPermission(context, 'leads.assign')
    ? await getUnassignedQueue(context, countRows)
    : null;
  return {
    leadCounts,
    unassignedQueue,
    openPipeline,
    openPipelineTrend,
    forecast: forecast.months,
  };
}
