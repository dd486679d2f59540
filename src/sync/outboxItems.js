/**
 * @typedef {object} RecordChange
 * @property {string} entity
 * @property {'create' | 'update' | 'delete'} op
 * @property {object} payload
 *
 * @typedef {RecordChange & object} OutboxItem
 * @property {number} formatVersion
 * @property {string} id The idempotency key.
 * @property {number} sequence
 * @property {string} createdAt
 * @property {number} attempts
 * @property {object} [baseValues] The changed fields' values before an update.
 * @property {object} [record] The record as the user saw it, to describe the change later.
 * @property {RecordChange[]} [effects] What screens show until the server's records arrive. The
 *   default is the item's own change.
 * @property {object} [error] The server's reason for a rejection.
 * @property {boolean} [isAcknowledged] Applied by the server; kept until a pull has its effects.
 * @property {boolean} [isDisposable] Holds none of the user's work, as with a read marker. It is
 *   not listed as pending, and is dropped when the server rejects it.
 */

export function isPendingChange(item) {
  return !item.isAcknowledged && !item.isDisposable;
}

export function listEffects(item) {
  return item.effects ?? [item];
}

function listCreatedIds(item) {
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

/** Lists the later items that name a record that `rootItem` creates, directly or through another. */
export function listDependentItems(items, rootItem) {
  const createdIds = listCreatedIds(rootItem);
  const dependentItems = [];

  for (const item of items) {
    if (item.sequence > rootItem.sequence && referencesAnyRecord(item, createdIds)) {
      dependentItems.push(item);
      createdIds.push(...listCreatedIds(item));
    }
  }
  return dependentItems;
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

/** Merges `changes` into `values`. `customFields` is a patch, so it is merged by key. */
export function mergeValues(values, changes) {
  const mergedValues = { ...values, ...changes };
  if (changes.customFields) {
    mergedValues.customFields = { ...values.customFields, ...changes.customFields };
  }
  return mergedValues;
}
