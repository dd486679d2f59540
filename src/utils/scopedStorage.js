// Android cannot read a value of about 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_PATTERN = new RegExp(`[^]{1,${MAX_CHUNK_LENGTH}}[\\uDC00-\\uDFFF]?`, 'g');
const CHUNK_KEY_SEPARATOR = '#';

// SQLite on Android 7 to 11 allows 999 parameters in a statement, and each key is one.
const MAX_KEYS_PER_CALL = 999;

function splitIntoBatches(keys) {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

async function readKeys(storage, keys) {
  const valuesByKey = {};
  for (const batch of splitIntoBatches(keys)) {
    Object.assign(valuesByKey, await storage.getMany(batch));
  }
  return valuesByKey;
}

async function removeKeys(storage, keys) {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}

function buildChunkKey(key, chunkIndex) {
  return `${key}${CHUNK_KEY_SEPARATOR}${chunkIndex}`;
}

/** A value ends at its first chunk that is shorter than MAX_CHUNK_LENGTH. */
function splitIntoChunks(value) {
  const chunks = value.length < MAX_CHUNK_LENGTH ? [value] : value.match(CHUNK_PATTERN);
  return chunks.at(-1).length < MAX_CHUNK_LENGTH ? chunks : [...chunks, ''];
}

/**
 * Returns a view of `storage` under `prefix` that splits large values across keys. Read a stored
 * value before replacing or removing it, because the view learns its chunk count from that read.
 */
export function createScopedStorage(storage, prefix) {
  const chunkCountByKey = new Map();

  function recordChunkCount(key, chunkCount) {
    chunkCountByKey.set(key, Math.max(chunkCount, chunkCountByKey.get(key) ?? 0));
  }

  function listChunkKeys(key) {
    const length = chunkCountByKey.get(key) ?? 1;
    return Array.from({ length }, (_, index) => buildChunkKey(prefix + key, index));
  }

  async function appendRemainingChunks(key, firstChunk) {
    const chunks = [firstChunk];
    while (chunks.at(-1).length >= MAX_CHUNK_LENGTH) {
      chunks.push((await storage.getItem(buildChunkKey(prefix + key, chunks.length))) ?? '');
    }
    recordChunkCount(key, chunks.length);
    return chunks.join('');
  }

  async function removeItems(keys) {
    await removeKeys(storage, keys.flatMap(listChunkKeys));
    keys.forEach((key) => chunkCountByKey.delete(key));
  }

  return {
    removeItems,
    removeItem: (key) => removeItems([key]),

    async getItem(key) {
      const firstChunk = await storage.getItem(buildChunkKey(prefix + key, 0));
      return firstChunk === null ? null : appendRemainingChunks(key, firstChunk);
    },

    /** Writes all chunks, and empties those of a longer previous value, in one transaction. */
    setItem(key, value) {
      const chunks = splitIntoChunks(value);
      recordChunkCount(key, chunks.length);
      const entries = listChunkKeys(key).map((chunkKey, index) => [chunkKey, chunks[index] ?? '']);
      return storage.setMany(Object.fromEntries(entries));
    },

    /** Returns every `[key, value]`. TanStack's persister requires this name. */
    async entries() {
      const suffix = buildChunkKey('', 0);
      const firstChunkKeys = (await storage.getAllKeys()).filter(
        (storedKey) => storedKey.startsWith(prefix) && storedKey.endsWith(suffix),
      );
      const firstChunks = await readKeys(storage, firstChunkKeys);

      // A value can be removed between the two reads.
      const existingKeys = firstChunkKeys.filter((storedKey) => firstChunks[storedKey] !== null);
      return Promise.all(
        existingKeys.map(async (storedKey) => {
          const key = storedKey.slice(prefix.length, -suffix.length);
          return [key, await appendRemainingChunks(key, firstChunks[storedKey])];
        }),
      );
    },
  };
}

export async function removeStoredKeys(storage, shouldRemoveKey) {
  const storedKeys = await storage.getAllKeys();
  await removeKeys(storage, storedKeys.filter(shouldRemoveKey));
}
