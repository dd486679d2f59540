import { findCommandSubject, findParentType, findReference } from '../api/entityDeclarations';
import {
  findWaitingItemIds,
  listActionItems,
  listCommandActivities,
  listDiscardedItems,
  listEffects,
  mergeValues,
} from './outboxItems';
import { applySetEdit, listEditedKeys, listSetFields } from './setEdits';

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

function isFieldSuperseded(item, laterItem, field) {
  // `customFields` is a patch, so a later one does not replace it.
  if (field === 'id' || field === 'customFields' || !(field in laterItem.payload)) {
    return false;
  }
  if (listSetFields(item).includes(field)) {
    const laterKeys = listEditedKeys(laterItem, field);
    return listEditedKeys(item, field).every((key) => laterKeys.includes(key));
  }
  return true;
}

/** Drops the values of rejected updates that the user's later `appliedItem` has replaced. */
export async function removeSupersededValues(outbox, appliedItem) {
  const rejectedUpdates = listRecordItems(outbox, appliedItem.payload.id).filter(
    (item) => item.error && item.op === 'update' && item.sequence < appliedItem.sequence,
  );

  for (const item of rejectedUpdates) {
    const isRetained = (field) => !isFieldSuperseded(item, appliedItem, field);
    const laterSets = filterFields(appliedItem.payload, (field) =>
      listSetFields(item).includes(field),
    );
    const changes = transformItem(item, (payload) =>
      filterFields({ ...payload, ...laterSets }, isRetained),
    );
    const hasValues = Object.keys(changes.payload).some((field) => field !== 'id');
    await (hasValues ? outbox.updateItem(item.id, changes) : outbox.removeItems([item]));
  }
}

/**
 * The server never had a discarded value, so an update based on it would count as a conflict, and a
 * later edit of a set would bring the discarded elements back.
 */
async function rebaseLaterUpdates(outbox, discardedItem, discardedIds) {
  const laterUpdates = listRecordItems(outbox, discardedItem.payload.id).filter(
    (item) =>
      item.op === 'update' && item.sequence > discardedItem.sequence && !discardedIds.has(item.id),
  );

  let remainingValues = discardedItem.baseValues;
  for (const item of laterUpdates) {
    const inheritedValues = filterFields(remainingValues, (field) => field in item.baseValues);
    const rebasedSets = Object.fromEntries(
      listSetFields(item)
        .filter((field) => field in inheritedValues)
        .map((field) => [field, applySetEdit(inheritedValues[field] ?? [], item, field)]),
    );
    remainingValues = {
      ...filterFields(remainingValues, (field) => !(field in inheritedValues)),
      ...rebasedSets,
    };

    await outbox.updateItem(item.id, {
      ...transformItem(item, (payload) => ({ ...payload, ...rebasedSets })),
      baseValues: mergeValues(item.baseValues, inheritedValues),
    });
  }
}

/** Moves unsent activities to the record that `command` is about, as from a deal to its lead. */
export async function moveActivitiesToSubject(outbox, command, activityItems) {
  for (const item of activityItems) {
    const parentType = findParentType(findCommandSubject(command.entity));
    const parent = { parentType, parentId: command.record.id };
    await outbox.updateItem(
      item.id,
      transformItem(item, (payload) => ({ ...payload, ...parent })),
    );
  }
}

/** Removes the items of listDiscardedItems, and adapts the remaining ones. */
export async function discardItem(outbox, item) {
  const items = outbox.listItems();
  const discardedItems = listDiscardedItems(items, item);
  const discardedIds = new Set(discardedItems.map(({ id }) => id));

  for (const actionItem of listActionItems(items, item)) {
    await moveActivitiesToSubject(outbox, actionItem, listCommandActivities(items, actionItem));
  }
  // Latest first, so that a remaining update ends with the base values of the earliest.
  for (const update of discardedItems.filter(({ op }) => op === 'update').reverse()) {
    await rebaseLaterUpdates(outbox, update, discardedIds);
  }
  await outbox.removeItems(discardedItems);
}
