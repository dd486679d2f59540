import { queryRows } from '../records/transactions.js';

const SHARED_REFERENCES = [
  // Mail threads and their attachments belong to activities.
  { table: 'activities', column: 'parent_id' },
  { table: 'notifications', column: 'parent_id' },
  { table: 'workflow_runs', column: 'parent_id' },
  // A link that stays with the deleted duplicate stops the integration from importing it again.
  { table: 'integration_links', column: 'record_id', uniqueWith: 'integration_id' },
];

/**
 * The columns that hold a lead's or a contact's id. A row with `uniqueWith` does not move when the
 * survivor has a row with the same value in that column.
 */
export const REFERENCES_BY_TABLE = {
  leads: [
    ...SHARED_REFERENCES,
    { table: 'contacts', column: 'lead_id' },
    { table: 'opportunities', column: 'lead_id' },
    { table: 'campaign_recipients', column: 'lead_id' },
    { table: 'social_post_leads', column: 'lead_id', uniqueWith: 'post_id' },
  ],
  contacts: [
    ...SHARED_REFERENCES,
    { table: 'opportunities', column: 'contact_id' },
    { table: 'tickets', column: 'contact_id' },
  ],
};

function buildMoveStatement({ table, column, uniqueWith }) {
  const statement = `UPDATE ${table} SET ${column} = $survivorId
    WHERE workspace_id = $workspaceId AND ${column} = $duplicateId`;
  if (!uniqueWith) {
    return statement;
  }
  return `${statement} AND ${uniqueWith} NOT IN (
    SELECT ${uniqueWith} FROM ${table} WHERE workspace_id = $workspaceId AND ${column} = $survivorId
  )`;
}

export async function moveReferences(context, model, { survivor, duplicate }) {
  for (const reference of REFERENCES_BY_TABLE[model.tableName]) {
    await queryRows(context, buildMoveStatement(reference), {
      survivorId: survivor.id,
      duplicateId: duplicate.id,
    });
  }
}
