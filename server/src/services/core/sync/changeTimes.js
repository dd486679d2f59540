import { hash } from 'node:crypto';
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

/**
 * Selects `syncedAt` and `generation` from `sync_clocks`. The generation changes with the
 * workspace's epoch, and with the object ids that PostgreSQL assigns when a dump is restored.
 */
export const CLOCK_COLUMNS_SQL = `${formatChangeTimeSql('changed_at')} AS "syncedAt",
  concat_ws(
    ':', epoch, sync_clocks.tableoid, (SELECT oid FROM pg_database WHERE datname = current_database())
  ) AS generation`;

/** A scope identifies what a client's cache was loaded from. */
export function calculateScope(role, { generation }) {
  return hash('md5', `${role}:${generation}`);
}

/** Returns `{ syncedAt, generation, workspaceUpdatedAt }`, or undefined for a deleted workspace. */
export async function findWorkspaceClock(workspaceId) {
  const [row] = await queryPreparedRows(
    { workspaceId },
    `SELECT ${CLOCK_COLUMNS_SQL}, updated_at AS "workspaceUpdatedAt"
     FROM sync_clocks JOIN workspaces ON id = workspace_id
     WHERE workspace_id = $workspaceId AND deleted_at IS NULL`,
  );
  return row && { ...row, workspaceUpdatedAt: row.workspaceUpdatedAt.toISOString() };
}
