import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError } from '../../../errors.js';
import { buildLimitError } from './fileLimits.js';

const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 768 };

function startParserThread(bytes, options) {
  // A small Buffer is a slice of Node's shared pool, which cannot be transferred.
  const ownsArrayBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return new Worker(new URL('parserThread.js', import.meta.url), {
    workerData: { bytes, options },
    transferList: ownsArrayBuffer ? [bytes.buffer] : [],
    resourceLimits: RESOURCE_LIMITS,
  });
}

/**
 * Reads a file in a worker thread, which keeps the event loop free and bounds the memory used.
 * @param {Buffer} bytes Moves to the thread, so the caller cannot read it afterwards.
 * @param {(chunks: { chunkIndex: number, rowsJson: string }[]) => Promise<void>} saveChunks
 * @returns The result of readTable.
 */
export async function parseImportFile(bytes, options, saveChunks) {
  const worker = startParserThread(bytes, options);
  try {
    for await (const [{ chunks, parsedFile, failure }] of on(worker, 'message')) {
      if (failure) {
        throw new ApiError(failure.status, failure.code, failure.message, failure.details);
      }
      if (parsedFile) {
        return parsedFile;
      }
      await saveChunks(chunks);
      worker.postMessage('saved');
    }
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw buildLimitError(
        'FILE_TOO_LARGE',
        `file needs more than ${RESOURCE_LIMITS.maxOldGenerationSizeMb} MB to read`,
      );
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}
