import { compact } from 'es-toolkit';
import { getActorRole } from '../access/actors.js';
import { listReadableEntities } from '../access/visibility.js';
import { queryPreparedRows } from '../records/rowStatements.js';
import { formatChangeTimeSql } from './changeTimes.js';
import { loadRecentChanges } from './recentChanges.js';

// `scope` identifies what a client's cache was loaded from. It changes with the member's role, with
// the workspace's epoch, and with the object ids that PostgreSQL assigns when a dump is restored.
const SYNC_STATE_SQL = `
  SELECT md5(concat_ws(':', $role::text, epoch, sync_clocks.tableoid, pg_database.oid)) AS scope, (
    SELECT json_object_agg(name, (
      SELECT ${formatChangeTimeSql('changed_at')} FROM record_changes
      WHERE workspace_id = $workspaceId AND entity = name
      ORDER BY changed_at DESC LIMIT 1
    ))
    FROM unnest($entityNames::text[]) AS name
  ) AS entities
  FROM sync_clocks, pg_database
  WHERE workspace_id = $workspaceId AND datname = current_database()`;

/** It reads the change times before the changes, so that `changes` lacks none up to `syncedAt`. */
export async function getSyncState(context, { scope: clientScope, updatedSince }) {
  const [{ scope, entities }] = await queryPreparedRows(context, SYNC_STATE_SQL, {
    role: getActorRole(context),
    entityNames: listReadableEntities(context).map((entity) => entity.name),
  });
  const syncedAt = compact(Object.values(entities)).sort().at(-1);
  const resyncRequired = clientScope !== undefined && clientScope !== scope;
  const workspaceUpdatedAt = context.workspace.updatedAt;
  const state = { scope, resyncRequired, workspaceUpdatedAt, entities, syncedAt };

  if (!updatedSince || resyncRequired) {
    return state;
  }
  const changes = updatedSince === syncedAt ? {} : await loadRecentChanges(context, updatedSince);
  return { ...state, changes };
}
