import { findReference } from '../api/entityDeclarations';
import { findWaitingItemIds, listDiscardedItems, listEffects, mergeValues } from './outboxItems';

function filterFields(values, shouldKeepField) {
  return Object.fromEntries(Object.entries(values).filter(([field]) => shouldKeepField(field)));
}

function listRecordItems(outbox, recordId) {
  return outbox.listItems().filter((item) => item.payload.id === recordId);
}

/** Applies `transformPayload` to what the item sends and to what screens show for it. */
function transformItem(item, transformPayload) {
  const [{ entity, op, payload }, ...sideEffects] = listEffects(item);
  return {
    payload: transformPayload(item.payload),
    effects: [{ entity, op, payload: transformPayload(payload) }, ...sideEffects],
  };
}

/**
 * Editing a record is how the user fixes its rejected create or field values, and those that wait
 * for another record's rejected create.
 */
export async function amendBlockedItems(outbox, recordId, changes) {
  const recordItems = listRecordItems(outbox, recordId);
  if (recordItems.length === 0) {
    return;
  }

  const waitingItemIds = findWaitingItemIds(outbox.listItems());
  for (const item of recordItems.filter(({ id, error }) => error || waitingItemIds.has(id))) {
    // Other fields go in their own update, because a create does not accept every field.
    // A waiting item takes only references, since nothing else can end its wait.
    const isCorrectable = (field) => item.error || findReference(item.entity, field);
    const corrections = filterFields(
      changes,
      (field) => field in item.payload && isCorrectable(field),
    );

    if (item.op === 'create' || Object.keys(corrections).length > 0) {
      await outbox.updateItem(item.id, {
        ...transformItem(item, (payload) => mergeValues(payload, corrections)),
        error: undefined,
      });
    }
  }
}

/** Drops the values of rejected updates that the user's later `appliedItem` has replaced. */
export async function removeSupersededValues(outbox, appliedItem) {
  // `customFields` is a patch, so a later one does not replace it.
  const isRetained = (field) =>
    field === 'id' || field === 'customFields' || !(field in appliedItem.payload);
  const rejectedUpdates = listRecordItems(outbox, appliedItem.payload.id).filter(
    (item) => item.error && item.op === 'update' && item.sequence < appliedItem.sequence,
  );

  for (const item of rejectedUpdates) {
    const changes = transformItem(item, (payload) => filterFields(payload, isRetained));
    const hasValues = Object.keys(changes.payload).some((field) => field !== 'id');
    await (hasValues ? outbox.updateItem(item.id, changes) : outbox.removeItems([item]));
  }
}

/** The server never had a discarded value, so an update based on it would count as a conflict. */
async function rebaseLaterUpdates(outbox, discardedItem, discardedItems) {
  const laterUpdates = listRecordItems(outbox, discardedItem.payload.id).filter(
    (item) =>
      item.op === 'update' &&
      item.sequence > discardedItem.sequence &&
      !discardedItems.includes(item),
  );

  let remainingValues = discardedItem.baseValues;
  for (const { id, baseValues } of laterUpdates) {
    const inheritedValues = filterFields(remainingValues, (field) => field in baseValues);
    remainingValues = filterFields(remainingValues, (field) => !(field in baseValues));
    await outbox.updateItem(id, { baseValues: mergeValues(baseValues, inheritedValues) });
  }
}

/** Removes the items of the action that queued `item`, and those that need a record it creates. */
export async function discardItem(outbox, item) {
  const discardedItems = listDiscardedItems(outbox.listItems(), item);

  // Latest first, so that a remaining update ends with the base values of the earliest.
  for (const update of discardedItems.filter(({ op }) => op === 'update').reverse()) {
    await rebaseLaterUpdates(outbox, update, discardedItems);
  }
  await outbox.removeItems(discardedItems);
}
