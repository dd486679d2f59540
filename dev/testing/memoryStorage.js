const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory. Like Android, it refuses a value over 2 MB. */
export function createMemoryStorage() {
  const values = new Map();

  async function setMany(entries) {
    for (const [key, value] of Object.entries(entries)) {
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
      }
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  async function removeMany(keys) {
    keys.forEach((key) => values.delete(key));
  }

  return {
    setMany,
    removeMany,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: (key) => removeMany([key]),
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
  };
}
