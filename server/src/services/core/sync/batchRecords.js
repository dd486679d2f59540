import { groupBy, mapAsync, memoize, union, uniq } from 'es-toolkit';
import { isRecordVisible } from '../access/visibility.js';
import { serializeRecords } from '../access/visibleRecords.js';
import { findEntity } from '../records/entityRegistry.js';
import { findRecords } from '../records/recordStore.js';
import { listRemovedIds, loadChangedRecords } from './changeFeed.js';
import { MAX_RECENT_CHANGE_COUNT } from './recentChanges.js';

// Leaves part of the workspace's share of the connection pool to requests.
const MAX_CONCURRENT_AUDIENCE_COUNT = 2;

/** Returns `{ record, serializedRecord }` by id, whoever may read them. */
async function loadSharedRecords(systemContext, entity, changes) {
  const ids = changes.map(({ id }) => id);
  const records = await findRecords(systemContext, entity.model, { id: ids });
  const serializedRecords = await serializeRecords(systemContext, entity, records);
  return new Map(
    records.map((record, index) => [
      record.id,
      { record, serializedRecord: serializedRecords[index] },
    ]),
  );
}

/** Like loadChangedRecords, from the result of loadSharedRecords. */
function selectChangedRecords(context, entity, changedIds, entriesById) {
  const records = changedIds.ids
    .flatMap((id) => entriesById.get(id) ?? [])
    .filter(({ record }) => isRecordVisible(context, entity, record))
    .map(({ serializedRecord }) => serializedRecord);
  return { records, removedIds: listRemovedIds(entity, changedIds, records) };
}

/** Replaces, in a role's EntityChanges, what concerns the records of `ownChanges`. */
function mergeEntityChanges(rolePage, ownPage, ownChanges) {
  const ownIds = new Set(ownChanges.map(({ id }) => id));
  const otherRemovedIds = rolePage.removedIds.filter((id) => !ownIds.has(id));
  return {
    records: [...rolePage.records.filter(({ id }) => !ownIds.has(id)), ...ownPage.records],
    removedIds: union(otherRemovedIds, ownPage.removedIds),
    isComplete: rolePage.isComplete && ownPage.isComplete,
    hasBulkChanges: rolePage.hasBulkChanges || ownPage.hasBulkChanges,
  };
}

/**
 * Loads what a pull of `batch` would return to each of `audiences`. An entity is loaded and
 * serialized once, or for each audience if it has its own visibility condition or `listOwners`.
 * @param {import('./changeBatch.js').Audience[]} audiences
 * @returns {Promise<Map<object, object>>} The contract's EntityChanges by audience and entity name.
 */
export async function loadBatchRecords(systemContext, batch, audiences) {
  const recordChangesByEntity = groupBy(
    batch.changes.filter(({ isBulk }) => !isBulk),
    ({ entityName }) => entityName,
  );
  const getSharedRecords = memoize((entity) =>
    loadSharedRecords(systemContext, entity, recordChangesByEntity[entity.name]),
  );

  async function loadRecords(actor, entity, changes) {
    const context = { ...systemContext, actor };
    const changedIds = {
      ids: changes.map(({ id }) => id),
      removalCandidateIds: changes
        .filter(
          ({ deleted, formerOwnerIds }) => deleted || formerOwnerIds.includes(actor.member.id),
        )
        .map(({ id }) => id),
    };
    return entity.buildVisibilityCondition || entity.listOwners
      ? loadChangedRecords(context, entity, changedIds)
      : selectChangedRecords(context, entity, changedIds, await getSharedRecords(entity));
  }

  async function loadEntityChanges(actor, entity, changes) {
    const isWithinLimit = recordChangesByEntity[entity.name]?.length <= MAX_RECENT_CHANGE_COUNT;
    const includedChanges = isWithinLimit ? changes.filter(({ isBulk }) => !isBulk) : [];
    const page =
      includedChanges.length > 0
        ? await loadRecords(actor, entity, includedChanges)
        : { records: [], removedIds: [] };

    const isComplete = includedChanges.length === changes.length;
    return { ...page, isComplete, hasBulkChanges: changes.some(({ isBulk }) => isBulk) };
  }

  const getAudienceChanges = memoize(async ({ actor, changes, roleAudience }) => {
    const pagesByEntity = roleAudience ? { ...(await getAudienceChanges(roleAudience)) } : {};
    const changesByEntity = groupBy(changes, ({ entityName }) => entityName);

    for (const [name, entityChanges] of Object.entries(changesByEntity)) {
      const page = await loadEntityChanges(actor, findEntity(name), entityChanges);
      const rolePage = pagesByEntity[name];
      pagesByEntity[name] = rolePage ? mergeEntityChanges(rolePage, page, entityChanges) : page;
    }
    return pagesByEntity;
  });

  const loadEntry = async (audience) => [audience, await getAudienceChanges(audience)];
  const options = { concurrency: MAX_CONCURRENT_AUDIENCE_COUNT };
  return new Map(await mapAsync(uniq(audiences), loadEntry, options));
}
