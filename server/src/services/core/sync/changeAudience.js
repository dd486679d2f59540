import {
  getActorOwnerId,
  isLimitedToOwnRecords,
  listReadableEntities,
} from '../access/visibility.js';
import { listRecordEntities } from '../records/entityRegistry.js';
import { queryPreparedRows } from '../records/rowStatements.js';
import { formatChangeTimeSql } from './changeTimes.js';

// A change's audience includes everyone who can read the record, or could before. It saves work
// and grants nothing: the visibility rule still decides which records are returned.

/**
 * The latest of the changes that have one entity and one audience.
 * @typedef {object} ChangeGroup
 * @property {string} entityName
 * @property {string} type The parent's type for records that follow a parent, else `entityName`.
 * @property {string[] | null} readerIds The current and former owners. Null stands for anyone.
 * @property {string} changedAt
 */

/** A condition on `record_changes`. The statement must bind the result of getAudienceParameters. */
export const AUDIENCE_SQL = `(
  reader_ids IS NULL OR $readerId::uuid = ANY(reader_ids)
  OR coalesce(parent_type, entity) = ANY($unrestrictedTypes::text[])
)`;

function isRestrictedToReaders(context, entity) {
  return entity.buildVisibilityCondition
    ? entity.isPrivate
    : isLimitedToOwnRecords(context, entity);
}

export function getAudienceParameters(context) {
  const unrestrictedTypes = listReadableEntities(context)
    .filter((entity) => !isRestrictedToReaders(context, entity))
    .flatMap(({ name, parentType }) => (parentType ? [name, parentType] : name));
  return { readerId: getActorOwnerId(context), unrestrictedTypes };
}

/** @returns {(group: ChangeGroup) => boolean} AUDIENCE_SQL, for the readable entities. */
export function createAudiencePredicate(context) {
  const { readerId, unrestrictedTypes } = getAudienceParameters(context);
  const types = new Set(unrestrictedTypes);
  const entityNames = new Set(listReadableEntities(context).map((entity) => entity.name));

  return ({ entityName, type, readerIds }) =>
    entityNames.has(entityName) &&
    (readerIds === null || types.has(type) || readerIds.includes(readerId));
}

/** @returns {Promise<ChangeGroup[]>} The workspace's changes after `updatedSince`, oldest first. */
export function listChangeGroups(workspaceId, updatedSince) {
  return queryPreparedRows(
    { workspaceId },
    `SELECT name AS "entityName", coalesce(parent_type, name) AS type, reader_ids AS "readerIds",
       ${formatChangeTimeSql('changed_at')} AS "changedAt"
     FROM unnest($entityNames::text[]) AS name, LATERAL (
       SELECT parent_type, reader_ids, max(changed_at) AS changed_at FROM record_changes
       WHERE workspace_id = $workspaceId AND entity = name AND changed_at > $updatedSince
       GROUP BY parent_type, reader_ids
     ) AS change_groups
     ORDER BY changed_at`,
    { entityNames: listRecordEntities().map((entity) => entity.name), updatedSince },
  );
}
