import { uniq } from 'es-toolkit';
import { queryRows } from '../records/transactions.js';

/** Selects the id of a contact or an opportunity, and the ids of the leads converted into it. */
export const RECORD_AND_LEAD_IDS_SQL = 'unnest(ARRAY[id, lead_id] || other_lead_ids)';

/** Returns the `leadId` and `otherLeadIds` that name the source leads of all `records`. */
export function combineSourceLeads(records) {
  const leadIds = records.flatMap(({ leadId, otherLeadIds = [] }) => [leadId, ...otherLeadIds]);
  const [leadId = null, ...otherLeadIds] = uniq(leadIds.filter(Boolean));
  return { leadId, otherLeadIds };
}

/**
 * Lists the owners of each activity's parent and of its successors. The change feed lacks them for
 * an activity from before `reader_ids` that a conversion or a reassignment sends again.
 */
export function listActivityOwners(context, ids) {
  return queryRows(
    context,
    `SELECT id, owner_id AS "ownerId" FROM activities, LATERAL (
       SELECT activities.parent_owner_id AS owner_id
       UNION
       SELECT owner_id FROM opportunities
       WHERE workspace_id = $workspaceId
         AND (lead_id = activities.lead_id OR other_lead_ids @> ARRAY[activities.lead_id])
     ) AS owners
     WHERE workspace_id = $workspaceId AND id = ANY($ids::uuid[])`,
    { ids },
  );
}
