// Android cannot read a value of about 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_PATTERN = new RegExp(`[^]{1,${MAX_CHUNK_LENGTH}}[\\uDC00-\\uDFFF]?`, 'g');
const CHUNK_KEY_SEPARATOR = '#';

function buildChunkKey(key, chunkIndex) {
  return `${key}${CHUNK_KEY_SEPARATOR}${chunkIndex}`;
}

/** A value ends at its first chunk that is shorter than MAX_CHUNK_LENGTH. */
function splitIntoChunks(value) {
  return value.length < MAX_CHUNK_LENGTH ? [value] : [...value.match(CHUNK_PATTERN), ''];
}

/** Returns a view of `storage` under `prefix` that splits large values across keys. */
export function createScopedStorage(storage, prefix) {
  async function listStoredKeys(keyPrefix) {
    const storedKeys = await storage.getAllKeys();
    return storedKeys.filter((storedKey) => storedKey.startsWith(prefix + keyPrefix));
  }

  async function appendRemainingChunks(key, firstChunk) {
    const chunks = [firstChunk];
    while (chunks.at(-1).length >= MAX_CHUNK_LENGTH) {
      chunks.push((await storage.getItem(buildChunkKey(prefix + key, chunks.length))) ?? '');
    }
    return chunks.join('');
  }

  return {
    async getItem(key) {
      const firstChunk = await storage.getItem(buildChunkKey(prefix + key, 0));
      return firstChunk === null ? null : appendRemainingChunks(key, firstChunk);
    },

    /** Writes all chunks in one storage transaction. */
    setItem(key, value) {
      const entries = splitIntoChunks(value).map((chunk, index) => [
        buildChunkKey(prefix + key, index),
        chunk,
      ]);
      return storage.setMany(Object.fromEntries(entries));
    },

    async removeItem(key) {
      await storage.removeMany(await listStoredKeys(key + CHUNK_KEY_SEPARATOR));
    },

    /** Returns every `[key, value]`. TanStack's persister requires this name. */
    async entries() {
      const suffix = buildChunkKey('', 0);
      const firstChunkKeys = (await listStoredKeys('')).filter((storedKey) =>
        storedKey.endsWith(suffix),
      );
      const firstChunks = await storage.getMany(firstChunkKeys);

      return Promise.all(
        firstChunkKeys.map(async (storedKey) => {
          const key = storedKey.slice(prefix.length, -suffix.length);
          return [key, await appendRemainingChunks(key, firstChunks[storedKey])];
        }),
      );
    },
  };
}

export async function removeStoredKeys(storage, shouldRemoveKey) {
  const storedKeys = await storage.getAllKeys();
  await storage.removeMany(storedKeys.filter(shouldRemoveKey));
}
