import { replaceEqualDeep } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { listReferencesTo } from '../api/entityDeclarations';

const BUCKET_COUNT = 32;
const BUCKET_INDEXES = Array.from({ length: BUCKET_COUNT }, (_, index) => index);
const STORAGE_PREFIX = 'query';
const PULL_STATE_KEY = ['pull-state'];
const INITIAL_PULL_STATE = { entities: {} };

function getBucketIndex(recordId) {
  return parseInt(recordId.slice(-2), 16) % BUCKET_COUNT;
}

function buildBucketKey(entity, bucketIndex) {
  return ['records', entity, bucketIndex];
}

/**
 * The server's records, held in the query cache. Each entity is split by id into buckets, and each
 * bucket is one persisted query, so that one edit rewrites one small value.
 * @param {(entity?: string) => void} options.onChange
 */
export function createRecordCache({ queryClient, storage, onChange }) {
  const persister = createQueryPersister({ storage, maxAge: Infinity, prefix: STORAGE_PREFIX });
  const unsavedKeys = new Map();

  // A list response that was requested before a removal must not bring the record back.
  const removedRecordIds = new Set();

  // An open screen can hold the id of a new record that the server joined to an existing one.
  const recordIdsByAliasId = new Map();

  function getBucket(entity, bucketIndex) {
    return queryClient.getQueryData(buildBucketKey(entity, bucketIndex)) ?? {};
  }

  function getRecord(entity, id) {
    return id ? getBucket(entity, getBucketIndex(id))[id] : undefined;
  }

  function listRecords(entity) {
    return BUCKET_INDEXES.flatMap((bucketIndex) => Object.values(getBucket(entity, bucketIndex)));
  }

  function getPullState() {
    return queryClient.getQueryData(PULL_STATE_KEY) ?? INITIAL_PULL_STATE;
  }

  /** @param {[string, object | null][]} entries Record ids with their records; null removes one. */
  function writeEntries(entity, entries) {
    const changedBuckets = new Map();
    for (const [id, record] of entries) {
      const bucketIndex = getBucketIndex(id);
      const bucket = changedBuckets.get(bucketIndex) ?? { ...getBucket(entity, bucketIndex) };
      if (record) {
        bucket[id] = record;
      } else {
        delete bucket[id];
      }
      changedBuckets.set(bucketIndex, bucket);
    }

    for (const [bucketIndex, bucket] of changedBuckets) {
      const queryKey = buildBucketKey(entity, bucketIndex);
      queryClient.setQueryData(queryKey, bucket);
      unsavedKeys.set(queryKey.join(), queryKey);
    }
    if (entries.length > 0) {
      onChange(entity);
    }
  }

  function hasEqualRecord(entity, record) {
    const cachedRecord = getRecord(entity, record.id);
    return replaceEqualDeep(cachedRecord, record) === cachedRecord;
  }

  /** Ignores versions. An unchanged record keeps its identity, so that its row does not render again. */
  function overwriteRecords(entity, records) {
    records.forEach((record) => removedRecordIds.delete(record.id));
    const changedRecords = records.filter((record) => !hasEqualRecord(entity, record));
    writeEntries(
      entity,
      changedRecords.map((record) => [record.id, record]),
    );
  }

  /** Skips a record that is older than its cached version. */
  function storeRecords(entity, records) {
    const isOutdated = (record) => record.version < getRecord(entity, record.id)?.version;
    overwriteRecords(
      entity,
      records.filter((record) => !isOutdated(record)),
    );
  }

  function evictRecords(entity, shouldEvict) {
    writeEntries(
      entity,
      listRecords(entity)
        .filter(shouldEvict)
        .map((record) => [record.id, null]),
    );
  }

  /** Returns the ids of `entity` whose history a cached record shares, as a deal does its lead's. */
  function collectInheritedIds(entity) {
    const references = listReferencesTo(entity).filter(({ inheritsHistory }) => inheritsHistory);
    return new Set(
      references.flatMap((reference) =>
        listRecords(reference.entity).flatMap((record) => record[reference.field] ?? []),
      ),
    );
  }

  async function saveBuckets() {
    for (const [name, queryKey] of [...unsavedKeys]) {
      await persister.persistQueryByKey(queryKey, queryClient);
      // A write during the save replaced the entry, and needs another save.
      if (unsavedKeys.get(name) === queryKey) {
        unsavedKeys.delete(name);
      }
    }
  }

  function listBucketIndexes(entity) {
    return BUCKET_INDEXES.filter((index) =>
      queryClient.getQueryData(buildBucketKey(entity, index)),
    );
  }

  function updatePullState(changes) {
    queryClient.setQueryData(PULL_STATE_KEY, { ...getPullState(), ...changes });
    onChange();
  }

  /** Saves the buckets first, so that a stored cursor never runs ahead of the stored records. */
  async function savePullState() {
    const bucketIndexes = Object.fromEntries(
      Object.keys(getPullState().entities).map((entity) => [entity, listBucketIndexes(entity)]),
    );
    await saveBuckets();
    queryClient.setQueryData(PULL_STATE_KEY, { ...getPullState(), bucketIndexes });
    await persister.persistQueryByKey(PULL_STATE_KEY, queryClient);
  }

  /** The persister drops a bucket that it cannot read, so its entity must be loaded again. */
  async function restoreCache() {
    await persister.restoreQueries(queryClient);

    const { entities, bucketIndexes } = getPullState();
    const damagedEntities = Object.keys(entities).filter((entity) => {
      const restoredIndexes = listBucketIndexes(entity);
      return !bucketIndexes?.[entity]?.every((index) => restoredIndexes.includes(index));
    });
    if (damagedEntities.length === 0) {
      return;
    }

    const resetEntries = damagedEntities.map((entity) => [entity, { isComplete: false }]);
    updatePullState({ entities: { ...entities, ...Object.fromEntries(resetEntries) } });
    // A full disk must not keep the workspace from opening.
    await Promise.allSettled([savePullState()]);
  }

  return {
    getRecord,
    hasEqualRecord,
    listRecords,
    getPullState,
    storeRecords,
    overwriteRecords,
    evictRecords,
    saveBuckets,
    updatePullState,
    savePullState,
    restoreCache,

    addAlias: (aliasId, recordId) => recordIdsByAliasId.set(aliasId, recordId),
    resolveAlias: (id) => recordIdsByAliasId.get(id) ?? id,

    /** Stores records from a request that can overlap a push or a pull. */
    storeFetchedRecords(entity, records) {
      storeRecords(
        entity,
        records.filter((record) => !removedRecordIds.has(record.id)),
      );
    },

    /** Removes records that were deleted or are no longer visible, with their children. */
    removeRecords(entity, recordIds) {
      if (recordIds.length === 0) {
        return;
      }
      const ids = new Set(recordIds);
      ids.forEach((id) => removedRecordIds.add(id));

      evictRecords(entity, (record) => ids.has(record.id));

      // The children's own change feed tells whether shared history stays.
      collectInheritedIds(entity).forEach((id) => ids.delete(id));
      for (const reference of listReferencesTo(entity)) {
        if (reference.onDelete === 'cascade') {
          evictRecords(reference.entity, (record) => ids.has(record[reference.field]));
        }
      }
    },
  };
}
