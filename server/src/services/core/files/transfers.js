import { createFairSemaphore } from '../concurrency/fairSemaphore.js';
import { runWithTemporaryFile } from './temporaryFiles.js';

// A transfer lasts as long as its client likes, so it holds only a slice of its file in memory.
// Whole files are in memory only while the server itself works on them, and only a few at a time.

export const TRANSFER_IDLE_TIMEOUT_MS = 60_000;
export const MAX_WORKSPACE_TRANSFER_COUNT = 25;

export const MAX_SMALL_FILE_BYTE_COUNT = 4 * 1024 * 1024;

// A proxy typically abandons a request after 60 s without a response.
export const QUEUE_TIMEOUT_MS = 45_000;

export const transferSemaphore = createFairSemaphore({
  name: 'file transfers',
  maxPermitCount: 200,
  maxPermitCountPerKey: MAX_WORKSPACE_TRANSFER_COUNT,
  timeoutMs: QUEUE_TIMEOUT_MS,
});

const smallFileSemaphore = createFairSemaphore({
  name: 'small files',
  maxPermitCount: 8,
  maxPermitCountPerKey: 2,
  timeoutMs: QUEUE_TIMEOUT_MS,
});

const largeFileSemaphore = createFairSemaphore({
  name: 'large files',
  maxPermitCount: 1,
  timeoutMs: QUEUE_TIMEOUT_MS,
});

/** Waits until `callback` may hold a file of `byteCount` in memory. Call it outside a transaction. */
export function runWithFileMemory(workspaceId, byteCount, callback) {
  const semaphore = byteCount > MAX_SMALL_FILE_BYTE_COUNT ? largeFileSemaphore : smallFileSemaphore;
  return semaphore.runWithPermit(workspaceId, callback);
}

/**
 * Buffers an incoming file on disk until it has arrived and there is memory for it.
 * @param {string} key A workspace id, or a name for one kind of its transfers.
 * @param {(file: import('node:fs/promises').FileHandle) => Promise<void>} writeContent
 * @param {(content: Buffer) => Promise<void>} handleContent
 */
export function receiveFile(key, writeContent, handleContent) {
  return transferSemaphore.runWithPermit(key, () =>
    runWithTemporaryFile(async (file) => {
      await writeContent(file);

      const { size } = await file.stat();
      await runWithFileMemory(key, size, async () => {
        const { buffer } = await file.read({ buffer: Buffer.alloc(size), position: 0 });
        await handleContent(buffer);
      });
    }),
  );
}
