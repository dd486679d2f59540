import {
  getActorOwnerId,
  isLimitedToOwnRecords,
  listReadableEntities,
} from '../access/visibility.js';

// A change's audience includes everyone who can read the record, or could before. It saves work
// and grants nothing: the visibility rule still decides which records are returned.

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

/**
 * AUDIENCE_SQL, for the readable entities.
 * @returns {(change: import('./changeBatch.js').Change) => boolean}
 */
export function createAudiencePredicate(context) {
  const { readerId, unrestrictedTypes } = getAudienceParameters(context);
  const types = new Set(unrestrictedTypes);
  const entityNames = new Set(listReadableEntities(context).map((entity) => entity.name));

  return ({ entityName, type, readerIds }) =>
    entityNames.has(entityName) &&
    (readerIds === null || types.has(type) || readerIds.includes(readerId));
}
