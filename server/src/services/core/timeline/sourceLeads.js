import { uniq } from 'es-toolkit';

/** Selects the id of a contact or an opportunity, and the ids of the leads converted into it. */
export const RECORD_AND_LEAD_IDS_SQL = 'unnest(ARRAY[id, lead_id] || other_lead_ids)';

/** Returns the `leadId` and `otherLeadIds` that name the source leads of all `records`. */
export function combineSourceLeads(records) {
  const leadIds = records.flatMap(({ leadId, otherLeadIds = [] }) => [leadId, ...otherLeadIds]);
  const [leadId = null, ...otherLeadIds] = uniq(leadIds.filter(Boolean));
  return { leadId, otherLeadIds };
}
