import { sequelize } from '../../../config/database.js';
import { RECORD_AND_LEAD_IDS_SQL } from '../../core/timeline/sourceLeads.js';

/** Selects the ids of an opportunity and of its leads. */
export function buildOpportunityParentIdsSql({ workspaceId }, opportunityId) {
  return `
    SELECT ${RECORD_AND_LEAD_IDS_SQL} FROM opportunities
    WHERE workspace_id = ${sequelize.escape(workspaceId)} AND id = ${sequelize.escape(opportunityId)}`;
}
