import { findCommandSubject } from '../api/entityDeclarations';

/**
 * @typedef {object} RecordChange
 * @property {string} entity
 * @property {'create' | 'update' | 'delete' | 'restore'} op The effect of "restore" is a "create".
 * @property {object} payload
 *
 * @typedef {RecordChange & object} OutboxItem
 * @property {number} formatVersion
 * @property {string} id The idempotency key.
 * @property {number} sequence
 * @property {string} createdAt
 * @property {number} attempts
 * @property {string} [actionId] Shared by the items that one action of the user queued.
 * @property {object} [baseValues] The changed fields' values before an update.
 * @property {object} [record] The record as the user saw it, to describe the change later.
 * @property {RecordChange[]} [effects] What screens show until the server's records arrive. The
 *   default is the item's own change.
 * @property {object[]} [uploads] The attachments of `payload.attachmentIds` that the server lacks.
 * @property {object} [error] The server's reason for a rejection.
 * @property {boolean} [isAcknowledged] Applied by the server; kept until a pull has its effects.
 * @property {boolean} [isDisposable] Holds none of the user's work, as with a read marker. It is
 *   not listed as pending, and is dropped when the server rejects it.
 */

export function isPendingChange(item) {
  return !item.isAcknowledged && !item.isDisposable;
}

/** @returns {OutboxItem[][]} The unsent items of each action of the user, oldest action first. */
export function listPendingActions(items) {
  const itemsByActionId = new Map();
  for (const item of items.filter(isPendingChange)) {
    const actionId = item.actionId ?? item.id;
    if (!itemsByActionId.has(actionId)) {
      itemsByActionId.set(actionId, []);
    }
    itemsByActionId.get(actionId).push(item);
  }
  return [...itemsByActionId.values()];
}

/** Lists the unsent items of the action that queued `item`. */
export function listActionItems(items, item) {
  const includesItem = (actionItems) => actionItems.some(({ id }) => id === item.id);
  return listPendingActions(items).find(includesItem) ?? [];
}

export function listEffects(item) {
  return item.effects ?? [item];
}

export function listCreatedIds(item) {
  return listEffects(item)
    .filter((effect) => effect.op === 'create')
    .map((effect) => effect.payload.id);
}

function listUpdatedFieldKeys(item) {
  return listEffects(item)
    .filter((effect) => effect.op === 'update')
    .flatMap(({ payload: { id, ...values } }) =>
      Object.keys(values).map((field) => `${id}.${field}`),
    );
}

function referencesAnyRecord(item, recordIds) {
  return recordIds.some((recordId) => JSON.stringify(item.payload).includes(recordId));
}

/** Lists the items that add an activity to a record that `item` creates, if it is a command. */
export function listCommandActivities(items, item) {
  if (!findCommandSubject(item.entity)) {
    return [];
  }
  const createdIds = listCreatedIds(item);
  return items.filter(
    ({ entity, payload }) => entity === 'activities' && createdIds.includes(payload.parentId),
  );
}

/** Lists the activities that outlive the discard of `item`, on the record that its command is about. */
export function listRetainedActivities(items, item) {
  return listActionItems(items, item).flatMap((actionItem) =>
    listCommandActivities(items, actionItem),
  );
}

/**
 * Lists what goes when `item` is discarded: the items of its action, and the later items that name
 * a record that those create, directly or through another, except for retained activities.
 */
export function listDiscardedItems(items, item) {
  const actionItems = new Set(listActionItems(items, item));
  const retainedItems = new Set(listRetainedActivities(items, item));
  const createdIds = [];
  const discardedItems = [];

  for (const candidate of items.filter((entry) => !retainedItems.has(entry))) {
    if (actionItems.has(candidate) || referencesAnyRecord(candidate, createdIds)) {
      discardedItems.push(candidate);
      createdIds.push(...listCreatedIds(candidate));
    }
  }
  return discardedItems;
}

/**
 * Returns the ids of items that wait for a rejected item: they name a record that it creates, or
 * change a field that it changes, directly or through another waiting item.
 */
export function findWaitingItemIds(items) {
  const missingRecordIds = [];
  const blockedFieldKeys = new Set();
  const waitingItemIds = new Set();

  for (const item of items) {
    const isWaiting =
      referencesAnyRecord(item, missingRecordIds) ||
      listUpdatedFieldKeys(item).some((fieldKey) => blockedFieldKeys.has(fieldKey));
    if (isWaiting) {
      waitingItemIds.add(item.id);
    }
    if (isWaiting || item.error) {
      missingRecordIds.push(...listCreatedIds(item));
      listUpdatedFieldKeys(item).forEach((fieldKey) => blockedFieldKeys.add(fieldKey));
    }
  }
  return waitingItemIds;
}

export function listSendableItems(items) {
  const waitingItemIds = findWaitingItemIds(items);
  return items.filter(
    (item) => !item.error && !item.isAcknowledged && !waitingItemIds.has(item.id),
  );
}

/** Merges `changes` into `values`. `customFields` is a patch, so it is merged by key. */
export function mergeValues(values, changes) {
  const mergedValues = { ...values, ...changes };
  if (changes.customFields) {
    mergedValues.customFields = { ...values.customFields, ...changes.customFields };
  }
  return mergedValues;
}
