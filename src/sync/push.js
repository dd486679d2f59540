import { findWaitingItemIds, listEffects } from './outboxItems';

const MAX_BATCH_ITEM_COUNT = 200;

// The server accepts 2 MB, and a UTF-16 code unit takes at most 3 bytes.
const MAX_BATCH_LENGTH = 600_000;

function toRequestItem({ id, entity, op, payload, baseValues, createdAt }) {
  return { id, entity, op, payload, baseValues, createdAt };
}

function selectBatch(items) {
  const waitingItemIds = findWaitingItemIds(items);
  const sendableItems = items.filter(
    (item) => !item.error && !item.isAcknowledged && !waitingItemIds.has(item.id),
  );

  const batch = [];
  let batchLength = 0;
  for (const item of sendableItems.slice(0, MAX_BATCH_ITEM_COUNT)) {
    batchLength += JSON.stringify(toRequestItem(item)).length;
    if (batchLength > MAX_BATCH_LENGTH && batch.length > 0) {
      break;
    }
    batch.push(item);
  }
  return batch;
}

async function sendBatch({ api, outbox, workspaceId }, batch) {
  try {
    return await api.post('/outbox', {
      workspaceId,
      sentAt: new Date().toISOString(),
      items: batch.map(toRequestItem),
    });
  } catch (error) {
    const [firstItem] = batch;
    await outbox.updateItem(firstItem.id, { attempts: firstItem.attempts + 1 });
    throw error;
  }
}

async function acknowledgeItem({ cache, outbox }, item, record) {
  const isOwnRecord = (effect) =>
    effect.entity === item.entity && effect.payload.id === item.payload.id;
  const effects = listEffects(item);

  if (item.op === 'delete') {
    cache.removeRecords(item.entity, [item.payload.id]);
  } else if (record && effects.some(isOwnRecord)) {
    cache.storeRecords(item.entity, [record]);
  }
  await cache.saveBuckets();

  if (effects.every(isOwnRecord)) {
    await outbox.removeItem(item);
  } else {
    await outbox.updateItem(item.id, { isAcknowledged: true });
  }
}

async function rejectItem({ outbox }, item, error) {
  // An item that failed only because an earlier one did is sent again once that one is fixed.
  if (!findWaitingItemIds(outbox.listItems()).has(item.id)) {
    await outbox.updateItem(item.id, { error });
  }
}

/** Sends every item that is neither rejected nor waiting, in order. */
export async function pushOutbox(syncParts) {
  let batch = selectBatch(syncParts.outbox.listItems());

  while (batch.length > 0) {
    const results = await sendBatch(syncParts, batch);

    for (const [index, { status, record, error }] of results.entries()) {
      if (status === 'rejected') {
        await rejectItem(syncParts, batch[index], error);
      } else {
        await acknowledgeItem(syncParts, batch[index], record);
      }
    }
    batch = selectBatch(syncParts.outbox.listItems());
  }
}

/** Call after a pull, which has brought the server's version of these items' effects. */
export async function removeAcknowledgedItems(outbox) {
  for (const item of outbox.listItems().filter(({ isAcknowledged }) => isAcknowledged)) {
    await outbox.removeItem(item);
  }
}
