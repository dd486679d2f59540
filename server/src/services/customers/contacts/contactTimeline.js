import { sequelize } from '../../../config/database.js';

/** Selects the ids of a contact and of its leads, opportunities and tickets. */
export function buildContactParentIdsSql({ workspaceId }, contactId) {
  const workspaceSql = `workspace_id = ${sequelize.escape(workspaceId)}`;
  const contactIdSql = sequelize.escape(contactId);

  return `
    SELECT unnest(ARRAY[id, lead_id]) FROM contacts WHERE ${workspaceSql} AND id = ${contactIdSql}
    UNION ALL
    SELECT unnest(ARRAY[id, lead_id]) FROM opportunities
    WHERE ${workspaceSql} AND contact_id = ${contactIdSql}
    UNION ALL
    SELECT id FROM tickets WHERE ${workspaceSql} AND contact_id = ${contactIdSql}`;
}
