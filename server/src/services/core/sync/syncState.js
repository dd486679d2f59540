import { getActorRole } from '../access/actors.js';
import { listReadableEntities } from '../access/visibility.js';
import { queryRows } from '../records/transactions.js';

/** Formats `changed_at` in SQL, because a JavaScript Date would drop its microseconds. */
export function formatChangeTimeSql(expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;
}

/** Returns `{ [entityName]: changedAt | null }` for the entities that the context may read. */
export async function getLatestChangeTimes(context) {
  const rows = await queryRows(
    context,
    `SELECT name, (
       SELECT ${formatChangeTimeSql('max(changed_at)')} FROM record_changes
       WHERE workspace_id = $workspaceId AND entity = name
     ) AS "changedAt"
     FROM unnest($entityNames::text[]) AS name`,
    { entityNames: listReadableEntities(context).map((entity) => entity.name) },
  );
  return Object.fromEntries(rows.map((row) => [row.name, row.changedAt]));
}

/**
 * Identifies what a client's cache was loaded from. It changes with the member's role, with the
 * workspace's epoch, and with the object ids that PostgreSQL assigns when a dump is restored.
 */
async function getSyncScope(context) {
  const [{ scope }] = await queryRows(
    context,
    `SELECT md5(concat_ws(':', $role::text, epoch, sync_clocks.tableoid, pg_database.oid)) AS scope
     FROM sync_clocks, pg_database
     WHERE workspace_id = $workspaceId AND datname = current_database()`,
    { role: getActorRole(context) },
  );
  return scope;
}

export async function getSyncState(context, clientScope) {
  const [scope, entities] = await Promise.all([
    getSyncScope(context),
    getLatestChangeTimes(context),
  ]);
  return {
    scope,
    resyncRequired: clientScope !== undefined && clientScope !== scope,
    workspaceUpdatedAt: context.workspace.updatedAt,
    entities,
  };
}
