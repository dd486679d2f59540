import { randomUUID } from 'node:crypto';
import { completeRecord } from './contractCheck';

// An id alone is not unique: a landing page shares it with its capture source.
function buildKey(entity, id) {
  return `${entity}/${id}`;
}

export function createRecordStore() {
  const entriesByKey = new Map();
  let lastChangeTime = Date.now();

  function writeEntry(entity, record, isDeleted) {
    lastChangeTime += 1;
    entriesByKey.set(buildKey(entity, record.id), {
      entity,
      record,
      isDeleted,
      changedAt: new Date(lastChangeTime).toISOString(),
    });
  }

  function findRecord(entity, id) {
    const entry = entriesByKey.get(buildKey(entity, id));
    return entry?.isDeleted ? undefined : entry?.record;
  }

  /** Lists `{ entity, record, isDeleted, isBulk, changedAt }`, oldest change first. */
  function listChanges(workspaceId) {
    return [...entriesByKey.values()]
      .filter((entry) => entry.record.workspaceId === workspaceId)
      .sort((first, second) => Date.parse(first.changedAt) - Date.parse(second.changedAt));
  }

  return {
    /** A test lowers it to simulate a workspace that does not fit on the phone. */
    workingSetSize: 5000,

    listChanges,
    findRecord,

    listRecords: (workspaceId, entity) =>
      listChanges(workspaceId)
        .filter((entry) => entry.entity === entity && !entry.isDeleted)
        .map((entry) => entry.record),

    /** Creates the record, or merges `values` into the one with their id. */
    saveRecord(workspaceId, entity, values) {
      const now = new Date().toISOString();
      const previousRecord = findRecord(entity, values.id) ?? {
        id: randomUUID(),
        version: 0,
        createdAt: now,
      };
      const record = completeRecord(entity, {
        ...previousRecord,
        updatedAt: now,
        ...values,
        workspaceId,
        version: previousRecord.version + 1,
      });
      writeEntry(entity, record, false);
      return record;
    },

    /** Makes the record's latest change part of bulk work, which a sync state leaves out. */
    markBulkChange(entity, id) {
      entriesByKey.get(buildKey(entity, id)).isBulk = true;
    },

    deleteRecord: (workspaceId, entity, id) =>
      writeEntry(entity, { ...findRecord(entity, id), id, workspaceId }, true),

    restoreRecord(entity, id) {
      const { record } = entriesByKey.get(buildKey(entity, id));
      writeEntry(entity, record, false);
      return record;
    },
  };
}
