import { listEffects, mergeValues } from './outboxItems';

function getSyncStatus(item, record) {
  if (item.error || record?.syncStatus === 'rejected') {
    return 'rejected';
  }
  return item.isAcknowledged ? record?.syncStatus : 'pending';
}

/** A rejected item keeps showing the values that the user typed, but none of its other effects. */
function listVisibleEffects(item) {
  const isOwnEdit = (effect) => effect.entity === item.entity && effect.op !== 'delete';
  return item.error ? listEffects(item).filter(isOwnEdit) : listEffects(item);
}

function applyEffect(recordsById, item, { op, payload }) {
  const record = recordsById.get(payload.id);
  const syncStatus = getSyncStatus(item, record);

  if (op === 'delete') {
    recordsById.delete(payload.id);
  } else if (op === 'update' && record) {
    recordsById.set(payload.id, { ...mergeValues(record, payload), syncStatus });
  } else if (op === 'create' && !record) {
    recordsById.set(payload.id, {
      createdAt: item.createdAt,
      updatedAt: item.createdAt,
      ...payload,
      syncStatus,
    });
  }
}

/**
 * Returns what screens show for an entity: its cached records with the outbox applied on top.
 * A record with an unsent edit has `syncStatus` "pending" or "rejected".
 */
export function buildRecordView(entity, cachedRecords, outboxItems) {
  const recordsById = new Map(cachedRecords.map((record) => [record.id, record]));

  for (const item of outboxItems) {
    for (const effect of listVisibleEffects(item)) {
      if (effect.entity === entity) {
        applyEffect(recordsById, item, effect);
      }
    }
  }
  return { recordsById, records: [...recordsById.values()] };
}
