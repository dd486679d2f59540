import { getVisibleRecord } from '../../core/access/visibleRecords.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { queryRows } from '../../core/records/transactions.js';

// Stage changes are an entity of their own, which keeps the name of a deleted stage.
const HISTORY_FIELDS = ['amount', 'closeDate', 'ownerId', 'status'];

export async function getOpportunityHistory(context, id) {
  await getVisibleRecord(context, findEntity('opportunities'), id);

  const [{ historyStartedAt }] = await queryRows(
    context,
    'SELECT history_started_at AS "historyStartedAt" FROM workspaces WHERE id = $workspaceId',
  );
  const changes = await queryRows(
    context,
    `SELECT sequence_number || '.' || field AS id, field, edited_at AS at,
       old_values ->> field AS "oldValue", new_values ->> field AS "newValue",
       CASE actor_type WHEN 'member' THEN actor_id END AS "byMemberId", actor_cause AS cause
     FROM history_entries, unnest($fields::text[]) AS field
     WHERE workspace_id = $workspaceId AND record_id = $id AND op = 'update'
       AND new_values -> field IS NOT NULL
     ORDER BY sequence_number DESC, field`,
    { id, fields: HISTORY_FIELDS },
  );
  return { historyStartedAt, changes };
}
