import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { createScopedStorage, removeStoredKeys } from '../scopedStorage';

// The odd offset puts a surrogate pair across a chunk boundary.
const LARGE_VALUE = `x${'😀'.repeat(800_000)}`;

let storage;
let reopenedStorage;
let restoredEntries;

async function listStoredChunks() {
  return Object.values(await storage.getMany(await storage.getAllKeys()));
}

beforeEach(async () => {
  storage = createMemoryStorage();
  await createScopedStorage(storage, 'scope/').setItem('key', LARGE_VALUE);
  reopenedStorage = createScopedStorage(storage, 'scope/');
  restoredEntries = await reopenedStorage.entries();
});

test('restores a value over the storage limit of 2 MB', () => {
  expect(restoredEntries).toEqual([['key', LARGE_VALUE]]);
});

test('splits no surrogate pair', async () => {
  const chunks = await listStoredChunks();

  expect(chunks.every((chunk) => chunk.isWellFormed())).toBe(true);
});

test('leaves no text of a longer previous value', async () => {
  await reopenedStorage.setItem('key', 'short');

  expect((await listStoredChunks()).join('')).toBe('short');
});

test('removes every chunk of a value', async () => {
  await reopenedStorage.removeItem('key');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('removes more keys than Android allows in one call', async () => {
  await Promise.all(Array.from({ length: 2000 }, (_, index) => storage.setItem(`${index}`, '')));

  await removeStoredKeys(storage, () => true);

  expect(await storage.getAllKeys()).toEqual([]);
});
