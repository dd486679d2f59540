import { sequelize } from '../../../config/database.js';
import { RECORD_AND_LEAD_IDS_SQL } from '../../core/timeline/sourceLeads.js';

/** Selects the ids of a company and of its leads, contacts, opportunities and tickets. */
export function buildCompanyParentIdsSql({ workspaceId }, companyId) {
  const companyIdSql = sequelize.escape(companyId);
  const conditionSql = `workspace_id = ${sequelize.escape(workspaceId)} AND company_id = ${companyIdSql}`;

  return `
    SELECT ${companyIdSql}::uuid
    UNION ALL
    SELECT id FROM leads WHERE ${conditionSql}
    UNION ALL
    SELECT ${RECORD_AND_LEAD_IDS_SQL} FROM contacts WHERE ${conditionSql}
    UNION ALL
    SELECT ${RECORD_AND_LEAD_IDS_SQL} FROM opportunities WHERE ${conditionSql}
    UNION ALL
    SELECT id FROM tickets WHERE ${conditionSql}`;
}
