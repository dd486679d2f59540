import { removeSupersededValues } from './outboxCorrections';
import { findWaitingItemIds, listEffects } from './outboxItems';

const MAX_BATCH_ITEM_COUNT = 200;

// The server accepts 2 MB, and a UTF-16 code unit takes at most 3 bytes.
const MAX_BATCH_LENGTH = 600_000;

// These statuses refuse the request's content, so the same batch would never succeed. Any other
// failure concerns the session, the membership or the server, and no item is at fault.
const CONTENT_ERROR_STATUSES = [400, 413, 415, 422];

function toRequestItem({ id, entity, op, payload, baseValues, createdAt }) {
  return { id, entity, op, payload, baseValues, createdAt };
}

function selectBatch(items) {
  const waitingItemIds = findWaitingItemIds(items);
  const sendableItems = items.filter(
    (item) => !item.error && !item.isAcknowledged && !waitingItemIds.has(item.id),
  );

  // Each failure halves the size, until a batch fits into the timeout of a slow connection.
  const maxLength = MAX_BATCH_LENGTH / 2 ** (sendableItems[0]?.attempts ?? 0);
  const batch = [];
  let batchLength = 0;
  for (const item of sendableItems.slice(0, MAX_BATCH_ITEM_COUNT)) {
    batchLength += JSON.stringify(toRequestItem(item)).length;
    if (batchLength > maxLength && batch.length > 0) {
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
    const removedIds = results.filter(({ record }) => !record).map(({ item }) => item.payload.id);
    cache.storeRecords(entity, records);
    cache.removeRecords(entity, removedIds);
  }
}

/** The records are saved before their items are removed, so that a crash hides no edit. */
async function acknowledgeItems({ cache, outbox }, appliedResults) {
  cacheResults(cache, appliedResults);
  await cache.saveBuckets();

  const completedItems = [];
  for (const { item } of appliedResults) {
    await removeSupersededValues(outbox, item);
    if (listEffects(item).every((effect) => isOwnEffect(item, effect))) {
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
  const { api, outbox, workspaceId } = syncContext;
  const [firstItem] = batch;

  let results;
  try {
    const sentAt = new Date().toISOString();
    results = await api.post('/outbox', { workspaceId, sentAt, items: batch.map(toRequestItem) });
  } catch (error) {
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

/** Sends every item that is neither rejected nor waiting, in order. */
export async function pushOutbox(syncContext) {
  let batch = selectBatch(syncContext.outbox.listItems());
  while (batch.length > 0) {
    await sendBatch(syncContext, batch);
    batch = selectBatch(syncContext.outbox.listItems());
  }
}

/** Call after a pull, which has brought the server's version of these items' effects. */
export function removeAcknowledgedItems(outbox) {
  return outbox.removeItems(outbox.listItems().filter((item) => item.isAcknowledged));
}
