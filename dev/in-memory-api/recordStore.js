import { randomUUID } from 'node:crypto';

export function createRecordStore() {
  const entriesById = new Map();
  let lastChangeTime = Date.now();

  function writeEntry(entity, record, isDeleted) {
    lastChangeTime += 1;
    entriesById.set(record.id, {
      entity,
      record,
      isDeleted,
      changedAt: new Date(lastChangeTime).toISOString(),
    });
  }

  /** Lists `{ entity, record, isDeleted, changedAt }`, oldest change first. */
  function listChanges(workspaceId) {
    return [...entriesById.values()]
      .filter((entry) => entry.record.workspaceId === workspaceId)
      .sort((first, second) => Date.parse(first.changedAt) - Date.parse(second.changedAt));
  }

  return {
    /** A test lowers it to simulate a workspace that does not fit on the phone. */
    workingSetSize: 5000,

    listChanges,
    findRecord: (id) => (entriesById.get(id)?.isDeleted ? undefined : entriesById.get(id)?.record),

    listRecords: (workspaceId, entity) =>
      listChanges(workspaceId)
        .filter((entry) => entry.entity === entity && !entry.isDeleted)
        .map((entry) => entry.record),

    /** Creates the record, or merges `values` into the one with their id. */
    saveRecord(workspaceId, entity, values) {
      const now = new Date().toISOString();
      const previousRecord = entriesById.get(values.id)?.record ?? {
        id: randomUUID(),
        version: 0,
        createdAt: now,
      };
      const record = {
        ...previousRecord,
        updatedAt: now,
        ...values,
        workspaceId,
        version: previousRecord.version + 1,
      };
      writeEntry(entity, record, false);
      return record;
    },

    deleteRecord: (workspaceId, entity, id) => writeEntry(entity, { id, workspaceId }, true),
  };
}
