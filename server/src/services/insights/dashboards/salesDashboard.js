import { sumBy } from 'es-toolkit';
import { Lead } from '../../../models/Lead.js';
import { hasPermission } from '../../core/access/permissions.js';
import { LEAD_STATUSES, OPEN_LEAD_STATUSES } from '../../sales/leads/leadStatus.js';
import { calculateForecast } from '../../sales/opportunities/forecast.js';
import { getVisibleOwnerId } from '../../sales/opportunities/opportunityTotals.js';
import { getOpenPipeline } from '../../sales/opportunities/pipeline.js';
import { findRecord } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { addMonthsToMonth, getWorkspaceMonth } from '../../core/workspaces/workspaceTime.js';

function loadLeadCounts(context, ownerId) {
  return queryRows(
    context,
    `SELECT status, owner_id IS NULL AS "isUnassigned", sum(lead_count)::integer AS "leadCount"
     FROM lead_counts
     WHERE workspace_id = $workspaceId AND ($ownerId::uuid IS NULL OR owner_id = $ownerId)
     GROUP BY 1, 2`,
    { ownerId },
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

  const [countRows, openPipeline, forecast] = await Promise.all([
    loadLeadCounts(context, getVisibleOwnerId(context)),
    getOpenPipeline(context),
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
  return { leadCounts, unassignedQueue, openPipeline, forecast: forecast.months };
}
