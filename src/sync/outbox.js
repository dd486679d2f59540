import { generateId } from '../utils/ids';
import { createSerialQueue } from '../utils/serialQueue';

const FORMAT_VERSION = 1;

/** @returns {Promise<import('./outboxItems').OutboxItem[]>} Oldest first. */
export async function readStoredItems(storage) {
  const entries = await storage.entries();
  return entries
    .map(([, value]) => JSON.parse(value))
    .sort((first, second) => first.sequence - second.sequence);
}

/**
 * The user's unsent edits, oldest first. Each item is its own stored value, written before it is
 * visible, and kept apart from the cache.
 * @param {(changedItems: import('./outboxItems').OutboxItem[]) => void} options.onChange
 */
export function createOutbox({ storage, onChange }) {
  // Storage can finish concurrent writes in any order, which could send an item before an older one.
  const enqueueWrite = createSerialQueue();
  let items = [];
  let nextSequence = 0;
  let unsavedItems = [];
  let queuedAddition = null;

  function buildItem(change) {
    const item = {
      ...change,
      formatVersion: FORMAT_VERSION,
      id: generateId(),
      sequence: nextSequence,
      createdAt: new Date().toISOString(),
      attempts: 0,
    };
    nextSequence += 1;
    return item;
  }

  function saveItem(item) {
    return storage.setItem(item.id, JSON.stringify(item));
  }

  async function addUnsavedItems() {
    const addedItems = unsavedItems;
    unsavedItems = [];
    queuedAddition = null;

    await Promise.all(addedItems.map(saveItem));
    items = [...items, ...addedItems];
    onChange(addedItems);
  }

  return {
    listItems: () => items,

    async restoreItems() {
      items = await readStoredItems(storage);
      nextSequence = (items.at(-1)?.sequence ?? -1) + 1;
    },

    /** Concurrent calls share one write, so that a bulk action updates the screens once. */
    addItems(changes) {
      unsavedItems.push(...changes.map(buildItem));
      queuedAddition ??= enqueueWrite(addUnsavedItems);
      return queuedAddition;
    },

    /** Does nothing for an item that was removed meanwhile. */
    updateItem(itemId, changes) {
      return enqueueWrite(async () => {
        const previousItem = items.find((item) => item.id === itemId);
        if (!previousItem) {
          return;
        }
        const updatedItem = { ...previousItem, ...changes };
        await saveItem(updatedItem);
        items = items.map((item) => (item === previousItem ? updatedItem : item));
        onChange([updatedItem]);
      });
    },

    async removeItems(removedItems) {
      if (removedItems.length === 0) {
        return;
      }
      const removedIds = new Set(removedItems.map((item) => item.id));
      await enqueueWrite(async () => {
        await storage.removeItems([...removedIds]);
        items = items.filter((item) => !removedIds.has(item.id));
        onChange(removedItems);
      });
    },
  };
}
