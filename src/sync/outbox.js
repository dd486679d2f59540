import { generateId } from '../utils/ids';

const FORMAT_VERSION = 1;

/**
 * The user's unsent edits, oldest first. Each item is its own stored value, written before it is
 * visible, and kept apart from the cache.
 * @param {(item: import('./outboxItems').OutboxItem) => void} options.onChange
 */
export function createOutbox({ storage, onChange }) {
  let items = [];
  let nextSequence = 0;

  function replaceItems(nextItems) {
    items = nextItems.sort((first, second) => first.sequence - second.sequence);
  }

  function listOtherItems(itemId) {
    return items.filter((item) => item.id !== itemId);
  }

  return {
    listItems: () => items,

    async restoreItems() {
      const entries = await storage.entries();
      replaceItems(entries.map(([, value]) => JSON.parse(value)));
      nextSequence = (items.at(-1)?.sequence ?? -1) + 1;
    },

    async addItem(change) {
      const item = {
        ...change,
        formatVersion: FORMAT_VERSION,
        id: generateId(),
        sequence: nextSequence,
        createdAt: new Date().toISOString(),
        attempts: 0,
      };
      nextSequence += 1;

      await storage.setItem(item.id, JSON.stringify(item));
      replaceItems([...items, item]);
      onChange(item);
    },

    /** Does nothing for an item that was removed meanwhile. */
    async updateItem(itemId, changes) {
      const previousItem = items.find((item) => item.id === itemId);
      if (!previousItem) {
        return;
      }
      const item = { ...previousItem, ...changes };
      replaceItems([...listOtherItems(itemId), item]);
      onChange(item);
      await storage.setItem(itemId, JSON.stringify(item));
    },

    async removeItem(item) {
      replaceItems(listOtherItems(item.id));
      onChange(item);
      await storage.removeItem(item.id);
    },
  };
}
