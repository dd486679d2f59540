import { listDisplayedIds } from './displayedRecords';

const WORKING_SET_SIZE = 5000;

// Pulls, events and list pages add to the working set, up to this many records.
const MAX_ADDED_RECORD_COUNT = 2500;

export function isWorkingSetOversized(cache, entity) {
  const { loadedCount } = cache.getPullState().entities[entity];
  const maxRecordCount = Math.max(WORKING_SET_SIZE, loadedCount) + MAX_ADDED_RECORD_COUNT;
  return cache.listRecords(entity).length > maxRecordCount;
}

/**
 * Reduces an oversized working set to the member's own records, the most recently changed and the
 * displayed ones. It stays oversized, and so is loaded again, when the member's own alone fill it.
 */
export function trimWorkingSet({ cache, queryClient, userId }, entity) {
  if (!isWorkingSetOversized(cache, entity)) {
    return;
  }

  const member = cache.listRecords('members').find((record) => record.userId === userId);
  const isOwnRecord = (record) => [record.ownerId, record.assigneeId].includes(member.id);
  const records = cache.listRecords(entity);
  const otherRecordLimit = member ? WORKING_SET_SIZE - records.filter(isOwnRecord).length : 0;
  if (otherRecordLimit <= 0) {
    return;
  }

  const evictedIds = new Set(
    records
      .filter((record) => !isOwnRecord(record))
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
      .slice(otherRecordLimit)
      .map(({ id }) => id),
  );
  listDisplayedIds(queryClient, entity).forEach((id) => evictedIds.delete(id));
  cache.evictRecords(entity, ({ id }) => evictedIds.has(id));

  const { entities } = cache.getPullState();
  const loadedCount = records.length - evictedIds.size;
  const entityState = { ...entities[entity], isComplete: false, loadedCount };
  cache.updatePullState({ entities: { ...entities, [entity]: entityState } });
}
