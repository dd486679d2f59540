import { listDependentItems, listEffects, mergeValues } from './outboxItems';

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

/** Editing a record is how the user fixes its rejected create, or its rejected field values. */
export async function amendRejectedItems(outbox, recordId, changes) {
  for (const item of listRecordItems(outbox, recordId).filter(({ error }) => error)) {
    // Other fields go in their own update, because a create does not accept every field.
    const corrections = filterFields(changes, (field) => field in item.payload);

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
async function rebaseLaterUpdates(outbox, discardedItem) {
  const laterUpdates = listRecordItems(outbox, discardedItem.payload.id).filter(
    (item) => item.op === 'update' && item.sequence > discardedItem.sequence,
  );

  let remainingValues = discardedItem.baseValues;
  for (const { id, baseValues } of laterUpdates) {
    const inheritedValues = filterFields(remainingValues, (field) => field in baseValues);
    remainingValues = filterFields(remainingValues, (field) => !(field in baseValues));
    await outbox.updateItem(id, { baseValues: mergeValues(baseValues, inheritedValues) });
  }
}

/** Removes the item, and the items that need a record that it creates. */
export async function discardItem(outbox, item) {
  if (item.op === 'update') {
    await rebaseLaterUpdates(outbox, item);
  }
  await outbox.removeItems([item, ...listDependentItems(outbox.listItems(), item)]);
}
