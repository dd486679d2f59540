import { sequelize } from '../../../config/database.js';
import { RECORD_AND_LEAD_IDS_SQL } from '../../core/timeline/sourceLeads.js';

/** Selects the ids of a contact and of its leads, opportunities and tickets. */
export function buildContactParentIdsSql({ workspaceId }, contactId) {
  const workspaceSql = `workspace_id = ${sequelize.escape(workspaceId)}`;
  const contactIdSql = sequelize.escape(contactId);

  return `
    SELECT ${RECORD_AND_LEAD_IDS_SQL} FROM contacts WHERE ${workspaceSql} AND id = ${contactIdSql}
    UNION ALL
    SELECT ${RECORD_AND_LEAD_IDS_SQL} FROM opportunities
    WHERE ${workspaceSql} AND contact_id = ${contactIdSql}
    UNION ALL
    SELECT id FROM tickets WHERE ${workspaceSql} AND contact_id = ${contactIdSql}`;
}
