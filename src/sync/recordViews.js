import { replaceEqualDeep } from '@tanstack/react-query';
import { listEffects, mergeValues } from './outboxItems';

function getSyncStatus(item, record) {
  if (item.error || record?.syncStatus === 'rejected') {
    return 'rejected';
  }
  return item.isAcknowledged ? record?.syncStatus : 'pending';
}

/** A list shows a new record that the server rejected, so that it can be fixed, but does not count it. */
export function isRecordCounted(record) {
  return record.syncStatus !== 'rejected' || record.version !== undefined;
}

/** A rejected item keeps showing the values that the user typed, but none of its other effects. */
function listVisibleEffects(item) {
  const isOwnEdit = (effect) =>
    effect.entity === item.entity && effect.op !== 'delete' && item.op !== 'restore';
  return item.error ? listEffects(item).filter(isOwnEdit) : listEffects(item);
}

/** `record` and the result are undefined for a record that does not exist. */
function applyEffect(record, item, { op, payload }) {
  const syncStatus = getSyncStatus(item, record);

  if (op === 'create') {
    return (
      record ?? { createdAt: item.createdAt, updatedAt: item.createdAt, ...payload, syncStatus }
    );
  }
  if (op === 'update') {
    return record && { ...mergeValues(record, payload), syncStatus };
  }
  return undefined;
}

/**
 * Returns what screens show for an entity: its cached records with the outbox applied on top.
 * A record with an unsent edit has `syncStatus` "pending" or "rejected". A record that equals its
 * version in `previousView` keeps that identity, so that its row does not render again.
 */
export function buildRecordView(entity, cache, outboxItems, previousView) {
  const editedRecordsById = new Map();
  const getRecord = (id) =>
    editedRecordsById.has(id) ? editedRecordsById.get(id) : cache.getRecord(entity, id);

  for (const item of outboxItems) {
    for (const effect of listVisibleEffects(item)) {
      if (effect.entity === entity) {
        const id = cache.resolveAlias(effect.payload.id);
        const payload = { ...effect.payload, id };
        editedRecordsById.set(id, applyEffect(getRecord(id), item, { op: effect.op, payload }));
      }
    }
  }

  for (const [id, record] of editedRecordsById) {
    editedRecordsById.set(id, replaceEqualDeep(previousView?.getRecord(id), record));
  }

  let records;
  return {
    getRecord: (id) => getRecord(cache.resolveAlias(id)),

    /** Built on first use, so that showing one edited record does not list thousands. */
    get records() {
      records ??= cache
        .listRecords(entity)
        .filter((record) => !editedRecordsById.has(record.id))
        .concat([...editedRecordsById.values()].filter(Boolean));
      return records;
    },
  };
}
