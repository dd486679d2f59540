import { subDays } from 'date-fns/subDays';
import { isEqual, pick } from 'es-toolkit';
import { writeDerivedValues } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';

const SLIP_MERGE_DAYS = 14;

const OPEN_COMPLAINTS_SQL = `tickets
  WHERE tickets.workspace_id = $workspaceId AND type = 'complaint' AND tickets.status <> 'resolved'`;

/** Matches the rows of `opportunities` whose main contact or company has an unresolved complaint. */
export const HAS_OPEN_COMPLAINT_SQL = `(
  EXISTS (SELECT FROM ${OPEN_COMPLAINTS_SQL} AND contact_id = opportunities.contact_id)
  OR EXISTS (SELECT FROM ${OPEN_COMPLAINTS_SQL} AND company_id = opportunities.company_id)
)`;

/** Returns the changes that record or clear a postponement. Postponements in a row count as one. */
export function buildSlipChanges({ editedAt }, opportunity, changes) {
  if (!changes.closeDate || changes.status || opportunity.status !== 'open') {
    return {};
  }

  const hasRecentSlip = opportunity.slippedAt > subDays(editedAt, SLIP_MERGE_DAYS);
  const slippedFromDate = hasRecentSlip ? opportunity.slippedFromDate : opportunity.closeDate;
  return changes.closeDate > slippedFromDate
    ? { slippedFromDate, slippedAt: editedAt }
    : { slippedFromDate: null, slippedAt: null };
}

/** Returns `{ stageEnteredAt, hasOpenComplaint }` by opportunity id. */
export async function loadOpportunityFlags(context, ids) {
  if (ids.length === 0) {
    return new Map();
  }

  const rows = await queryRows(
    context,
    `SELECT id,
       (SELECT max(at) FROM stage_changes
        WHERE workspace_id = $workspaceId AND opportunity_id = opportunities.id) AS "stageEnteredAt",
       ${HAS_OPEN_COMPLAINT_SQL} AS "hasOpenComplaint"
     FROM opportunities WHERE workspace_id = $workspaceId AND id = ANY($ids::uuid[])`,
    { ids },
  );
  return new Map(rows.map(({ id, ...flags }) => [id, flags]));
}

function findComplainant(ticket) {
  const isOpenComplaint = ticket?.type === 'complaint' && ticket.status !== 'resolved';
  return isOpenComplaint ? pick(ticket, ['contactId', 'companyId']) : null;
}

/** Puts the opportunities whose `hasOpenComplaint` can have changed in the change feed. */
export async function markComplaintChanges(context, ticketEvents) {
  const complainants = ticketEvents
    .map(({ before, after }) => [findComplainant(before), findComplainant(after)])
    .filter(([before, after]) => !isEqual(before, after))
    .flat()
    .filter(Boolean);
  if (complainants.length === 0) {
    return;
  }

  await writeDerivedValues(
    context,
    `UPDATE opportunities SET version = version + 1
     WHERE workspace_id = $workspaceId AND status = 'open'
       AND (contact_id = ANY($contactIds::uuid[]) OR company_id = ANY($companyIds::uuid[]))`,
    {
      contactIds: complainants.map(({ contactId }) => contactId),
      companyIds: complainants.flatMap(({ companyId }) => companyId ?? []),
    },
  );
}
