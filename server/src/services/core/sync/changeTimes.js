import { queryPreparedRows } from '../records/rowStatements.js';
import { queryRows } from '../records/transactions.js';

/** Formats `changed_at` in SQL, because a JavaScript Date would drop its microseconds. */
export function formatChangeTimeSql(expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;
}

/** Returns null unless the entity has a change, for any reader, after `updatedSince`. */
export async function findLatestChangeTime(context, entity, updatedSince) {
  const [{ changedAt }] = await queryRows(
    context,
    `SELECT ${formatChangeTimeSql('max(changed_at)')} AS "changedAt" FROM record_changes
     WHERE workspace_id = $workspaceId AND entity = $entityName AND changed_at > $updatedSince`,
    { entityName: entity.name, updatedSince },
  );
  return changedAt;
}

/** Returns `{ changedAt, workspaceUpdatedAt }`, or undefined for a deleted workspace. */
export async function findWorkspaceClock(workspaceId) {
  const [row] = await queryPreparedRows(
    { workspaceId },
    `SELECT ${formatChangeTimeSql('changed_at')} AS "changedAt", updated_at AS "updatedAt"
     FROM sync_clocks JOIN workspaces ON id = workspace_id
     WHERE workspace_id = $workspaceId AND deleted_at IS NULL`,
  );
  return row && { changedAt: row.changedAt, workspaceUpdatedAt: row.updatedAt.toISOString() };
}
