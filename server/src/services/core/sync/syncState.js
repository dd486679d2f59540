import { getActorRole } from '../access/actors.js';
import { listReadableEntities } from '../access/visibility.js';
import { queryPreparedRows } from '../records/rowStatements.js';
import { getAudienceParameters } from './changeAudience.js';
import { calculateScope, CLOCK_COLUMNS_SQL, formatChangeTimeSql } from './changeTimes.js';
import { hasQueuedSyncPages } from './pullSemaphores.js';
import { loadRecentChanges, RECENT_CHANGES_SQL } from './recentChanges.js';

// One statement has one snapshot, so the changes end exactly at `syncedAt`.
const SYNC_STATE_SQL = `
  SELECT ${CLOCK_COLUMNS_SQL}, (
    SELECT json_object_agg(name, (
      SELECT ${formatChangeTimeSql('changed_at')} FROM record_changes
      WHERE workspace_id = $workspaceId AND entity = name
      ORDER BY changed_at DESC LIMIT 1
    ))
    FROM unnest($entityNames::text[]) AS name
  ) AS entities,
  CASE WHEN changed_at > $updatedSince
    THEN (SELECT json_agg(recent_changes) FROM (${RECENT_CHANGES_SQL}) AS recent_changes)
  END AS summaries
  FROM sync_clocks WHERE workspace_id = $workspaceId`;

export async function getSyncState(context, { scope: clientScope, updatedSince = null }) {
  const [{ entities, summaries, ...clock }] = await queryPreparedRows(context, SYNC_STATE_SQL, {
    ...getAudienceParameters(context),
    entityNames: listReadableEntities(context).map((entity) => entity.name),
    updatedSince,
  });
  const scope = calculateScope(getActorRole(context), clock);
  const resyncRequired = clientScope !== undefined && clientScope !== scope;
  const workspaceUpdatedAt = context.workspace.updatedAt;
  const state = { scope, resyncRequired, workspaceUpdatedAt, entities, syncedAt: clock.syncedAt };

  if (!updatedSince || resyncRequired) {
    return state;
  }
  const changes = await loadRecentChanges(context, summaries ?? []);
  return { ...state, changes, isFeedBusy: hasQueuedSyncPages(context.workspaceId) };
}
