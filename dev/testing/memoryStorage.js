const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 999;

function assertKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`One call can have at most ${MAX_KEY_COUNT} keys, received ${keys.length}`);
  }
}

/** AsyncStorage in memory. Like Android, it refuses a value over 2 MB and over 999 keys a call. */
export function createMemoryStorage() {
  const values = new Map();

  async function setMany(entries) {
    assertKeyCount(Object.keys(entries));
    for (const [key, value] of Object.entries(entries)) {
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
      }
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  async function getMany(keys) {
    assertKeyCount(keys);
    return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
  }

  async function removeMany(keys) {
    assertKeyCount(keys);
    keys.forEach((key) => values.delete(key));
  }

  return {
    getMany,
    setMany,
    removeMany,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: (key) => removeMany([key]),
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
  };
}
