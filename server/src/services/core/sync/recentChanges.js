import { sortBy } from 'es-toolkit';
import { findEntity } from '../records/entityRegistry.js';
import { AUDIENCE_SQL } from './changeAudience.js';
import { loadChangedRecords, REMOVAL_SQL } from './changeFeed.js';

/** A commit is bulk work when it changes this many of one entity's records for the actor. */
export const MIN_BULK_CHANGE_COUNT = 50;

export const MAX_RECENT_CHANGE_COUNT = 1000;

// A scan that reaches this limit has found bulk work or too many changes, and so is incomplete.
const MAX_SCANNED_CHANGE_COUNT = 10_000;

/** Selects a summary for each entity that has a change for the actor after `$updatedSince`. */
export const RECENT_CHANGES_SQL = `
  SELECT name AS "entityName", summary.* FROM unnest($entityNames::text[]) AS name, LATERAL (
    WITH latest_changes AS (
      SELECT record_id, changed_at, ${REMOVAL_SQL} AS can_be_removal FROM record_changes
      WHERE workspace_id = $workspaceId AND entity = name AND changed_at > $updatedSince
        AND ${AUDIENCE_SQL}
      ORDER BY changed_at DESC LIMIT ${MAX_SCANNED_CHANGE_COUNT}
    ), classified_changes AS (
      SELECT *, count(*) OVER (PARTITION BY changed_at) >= ${MIN_BULK_CHANGE_COUNT} AS is_bulk
      FROM latest_changes
    )
    SELECT bool_or(is_bulk) AS "hasBulkChanges",
      coalesce(array_agg(record_id) FILTER (WHERE NOT is_bulk), '{}') AS ids,
      coalesce(array_agg(record_id) FILTER (WHERE NOT is_bulk AND can_be_removal), '{}')
        AS "removalCandidateIds"
    FROM classified_changes HAVING count(*) > 0
  ) AS summary`;

/**
 * Returns the contract's EntityChanges by entity name, for the rows of RECENT_CHANGES_SQL. It leaves
 * out bulk work, so that an import does not delay people's edits.
 */
export async function loadRecentChanges(context, summaries) {
  const changesByEntity = {};
  let changeCount = 0;
  for (const summary of sortBy(summaries, [({ ids }) => ids.length])) {
    const { entityName, ids, hasBulkChanges } = summary;
    changeCount += ids.length;
    const isWithinLimit = changeCount <= MAX_RECENT_CHANGE_COUNT;

    const page = isWithinLimit
      ? await loadChangedRecords(context, findEntity(entityName), summary)
      : { records: [], removedIds: [] };
    const isComplete = isWithinLimit && !hasBulkChanges;
    changesByEntity[entityName] = { ...page, isComplete, hasBulkChanges };
  }
  return changesByEntity;
}
