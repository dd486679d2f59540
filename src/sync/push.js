import { isMembershipError } from '../api/ApiError';
import { findPendingUpload, uploadPendingFile } from './fileUploads';
import { removeSupersededValues } from './outboxCorrections';
import { findWaitingItemIds, listEffects, listSendableItems } from './outboxItems';

const MAX_BATCH_ITEM_COUNT = 200;

const MAX_UPLOAD_TIMEOUT_COUNT = 3;

// The server accepts 2 MB, and a UTF-16 code unit takes at most 3 bytes.
const MAX_BATCH_LENGTH = 600_000;

// These statuses refuse the request's content, so the same batch would never succeed. Any other
// failure concerns the session, the membership or the server, and no item is at fault.
const CONTENT_ERROR_STATUSES = [400, 413, 415, 422];

function toRequestItem({ id, entity, op, payload, baseValues, createdAt, record }) {
  // A record that the server has not sent yet has no version, and a time from the phone's clock.
  const baseUpdatedAt = record?.version === undefined ? undefined : record.updatedAt;
  const joinsDuplicate = op === 'create' || undefined;
  return { id, entity, op, payload, baseValues, createdAt, baseUpdatedAt, joinsDuplicate };
}

function isSameEdit(item, previousItem) {
  return (
    Boolean(item.actionId) &&
    item.actionId === previousItem.actionId &&
    item.payload.id === previousItem.payload.id
  );
}

function selectBatch({ outbox, batchLimit }) {
  const sendableItems = listSendableItems(outbox.listItems());

  // Each failure halves the limits, until a batch gets through a slow or unsteady connection.
  const divisor = 2 ** (sendableItems[0]?.attempts ?? 0);
  const maxLength = MAX_BATCH_LENGTH / divisor;
  const maxItemCount = Math.min(MAX_BATCH_ITEM_COUNT / divisor, batchLimit.itemCount ?? Infinity);

  const batch = [];
  let batchLength = 0;
  for (const item of sendableItems.slice(0, MAX_BATCH_ITEM_COUNT)) {
    batchLength += JSON.stringify(toRequestItem(item)).length;
    const isFull = batchLength > maxLength || batch.length >= maxItemCount;
    if (isFull && batch.length > 0 && !isSameEdit(item, batch.at(-1))) {
      break;
    }
    if (batch.length > 0 && findPendingUpload(outbox, item)) {
      break;
    }
    batch.push(item);
  }
  return batch;
}

function isOwnEffect(item, effect) {
  return effect.entity === item.entity && effect.payload.id === item.payload.id;
}

function cacheResults(cache, appliedResults) {
  const recordResults = appliedResults.filter(({ item }) =>
    listEffects(item).some((effect) => isOwnEffect(item, effect)),
  );

  for (const entity of new Set(recordResults.map(({ item }) => item.entity))) {
    const results = recordResults.filter(({ item }) => item.entity === entity);
    const records = results.flatMap(({ record }) => record ?? []);
    // A record's last result counts, because a restore can follow its deletion.
    const recordsById = new Map(results.map(({ item, record }) => [item.payload.id, record]));
    const removedIds = [...recordsById.keys()].filter((id) => !recordsById.get(id));
    cache.storeRecords(entity, records);
    cache.removeRecords(entity, removedIds);
  }

  for (const { item, record } of recordResults) {
    if (item.op === 'create' && record && record.id !== item.payload.id) {
      cache.addAlias(item.payload.id, record.id);
    }
  }
}

/**
 * The records are saved before their items are removed, so that a crash hides no edit. A workspace
 * that is not open has no `cache`, so its items stay until its next pull.
 */
async function acknowledgeItems({ cache, outbox }, appliedResults) {
  if (cache) {
    cacheResults(cache, appliedResults);
    await cache.saveBuckets();
  }

  const completedItems = [];
  for (const { item } of appliedResults) {
    await removeSupersededValues(outbox, item);
    if (cache && listEffects(item).every((effect) => isOwnEffect(item, effect))) {
      completedItems.push(item);
    } else {
      await outbox.updateItem(item.id, { isAcknowledged: true });
    }
  }
  await outbox.removeItems(completedItems);
}

async function rejectItem(outbox, item, { status, code, message, details }) {
  if (item.isDisposable) {
    await outbox.removeItems([item]);
    return;
  }
  // An item that failed only because an earlier one did is sent again once that one is fixed.
  if (!findWaitingItemIds(outbox.listItems()).has(item.id)) {
    await outbox.updateItem(item.id, { error: { status, code, message, details } });
  }
}

async function applyResults(syncContext, batch, results) {
  const appliedResults = [];
  for (const [index, { status, record, error }] of results.entries()) {
    syncContext.onItemResult?.({ item: batch[index], record });
    if (status === 'rejected') {
      await rejectItem(syncContext.outbox, batch[index], error);
    } else {
      appliedResults.push({ item: batch[index], record });
    }
  }
  await acknowledgeItems(syncContext, appliedResults);
}

/** When the server refuses the whole batch, sends its first half, down to the item at fault. */
async function sendBatch(syncContext, batch) {
  const { api, outbox, workspaceId, batchLimit } = syncContext;
  const [firstItem] = batch;

  let results;
  try {
    const sentAt = new Date().toISOString();
    const request = { workspaceId, sentAt, items: batch.map(toRequestItem) };
    results = await api.post('/outbox', request, { isIdempotent: true });
  } catch (error) {
    if (error.isTimeout) {
      batchLimit.itemCount = Math.ceil(batch.length / 2);
    }
    if (!CONTENT_ERROR_STATUSES.includes(error.status)) {
      await outbox.updateItem(firstItem.id, { attempts: firstItem.attempts + 1 });
      throw error;
    }
    return batch.length === 1
      ? rejectItem(outbox, firstItem, error)
      : sendBatch(syncContext, batch.slice(0, Math.floor(batch.length / 2)));
  }
  return applyResults(syncContext, batch, results);
}

/** A file that keeps timing out rejects its item, so that it does not block the later ones. */
async function sendFile(syncContext, item, upload) {
  const { outbox } = syncContext;
  try {
    await uploadPendingFile(syncContext, upload);
  } catch (error) {
    if ([403, ...CONTENT_ERROR_STATUSES].includes(error.status) && !isMembershipError(error)) {
      await rejectItem(outbox, item, error);
      return;
    }
    if (!error.isTimeout) {
      throw error;
    }

    const attempts = item.attempts + 1;
    await outbox.updateItem(item.id, { attempts });
    if (attempts < MAX_UPLOAD_TIMEOUT_COUNT) {
      throw error;
    }
    await rejectItem(outbox, item, { code: 'UPLOAD_TIMEOUT', message: error.message });
  }
}

/**
 * Sends every item that is neither rejected nor waiting, in order.
 * @param {{ itemCount?: number }} syncContext.batchLimit A timeout sets it until all are sent.
 */
export async function pushOutbox(syncContext) {
  let batch = selectBatch(syncContext);
  while (batch.length > 0) {
    const upload = findPendingUpload(syncContext.outbox, batch[0]);
    await (upload ? sendFile(syncContext, batch[0], upload) : sendBatch(syncContext, batch));
    batch = selectBatch(syncContext);
  }
  syncContext.batchLimit.itemCount = undefined;
}

/** Call after a pull, which has brought the server's version of these items' effects. */
export function removeAcknowledgedItems(outbox) {
  return outbox.removeItems(outbox.listItems().filter((item) => item.isAcknowledged));
}
