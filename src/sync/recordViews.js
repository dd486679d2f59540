import { replaceEqualDeep } from '@tanstack/react-query';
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
 * A record with an unsent edit has `syncStatus` "pending" or "rejected". A record that equals its
 * version in `previousView` keeps that identity, so that its row does not render again.
 */
export function buildRecordView(entity, cachedRecords, outboxItems, previousView) {
  const recordsById = new Map(cachedRecords.map((record) => [record.id, record]));
  const editedIds = new Set();

  for (const item of outboxItems) {
    for (const effect of listVisibleEffects(item)) {
      if (effect.entity === entity) {
        applyEffect(recordsById, item, effect);
        editedIds.add(effect.payload.id);
      }
    }
  }

  for (const id of editedIds) {
    if (recordsById.has(id)) {
      recordsById.set(id, replaceEqualDeep(previousView?.recordsById.get(id), recordsById.get(id)));
    }
  }
  return { recordsById, records: [...recordsById.values()] };
}
