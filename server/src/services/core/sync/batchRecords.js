import { compact, groupBy, keyBy, mapAsync, memoize, pick, union, uniq } from 'es-toolkit';
import { assertPermission } from '../access/permissions.js';
import { isRecordVisible } from '../access/visibility.js';
import { listSchemaProperties } from '../records/contractSchemas.js';
import { findEntity } from '../records/entityRegistry.js';
import { findRecords } from '../records/recordStore.js';
import { listRemovedIds, loadChangedRecords } from './changeFeed.js';
import { MAX_RECENT_CHANGE_COUNT } from './recentChanges.js';

// Leaves part of the workspace's share of the connection pool to requests.
const MAX_CONCURRENT_AUDIENCE_COUNT = 2;

function canShareRecords({ createRecordReader, buildVisibilityCondition, listOwners }) {
  return Boolean(createRecordReader) || !(buildVisibilityCondition || listOwners);
}

/** The `createRecordReader` of an entity that has the `readAll` rule and one form for all readers. */
async function createDefaultReader(systemContext, entity, records) {
  const completeRecords = (await entity.addDerivedFields?.(systemContext, records)) ?? records;
  const recordsById = keyBy(completeRecords, ({ id }) => id);
  return (context, record) =>
    isRecordVisible(context, entity, record) ? recordsById[record.id] : null;
}

/** Loads the records of `changes`, whoever may read them. */
async function loadSharedRecords(systemContext, entity, changes) {
  const ids = changes.map(({ id }) => id);
  const records = await findRecords(systemContext, entity.model, { id: ids });
  const readRecord = entity.createRecordReader
    ? await entity.createRecordReader(systemContext, records)
    : await createDefaultReader(systemContext, entity, records);
  return { recordsById: keyBy(records, ({ id }) => id), readRecord };
}

/** Like loadChangedRecords, from the result of loadSharedRecords. */
async function selectChangedRecords(context, entity, changedIds, { recordsById, readRecord }) {
  assertPermission(context, entity.permissions.read);

  const storedRecords = changedIds.ids.flatMap((id) => recordsById[id] ?? []);
  const results = await Promise.all(storedRecords.map((record) => readRecord(context, record)));

  const fields = listSchemaProperties(entity.schemaName);
  const records = compact(results).map((record) => pick(record, fields));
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
 * Loads what a pull of `batch` would return to each of `audiences`.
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
    return canShareRecords(entity)
      ? selectChangedRecords(context, entity, changedIds, await getSharedRecords(entity))
      : loadChangedRecords(context, entity, changedIds);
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
