import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { chunk } from 'es-toolkit';
import { ApiError } from '../../../errors.js';
import { createFairSemaphore } from '../../core/concurrency/fairSemaphore.js';
import { runWithTemporaryFile } from '../../core/files/temporaryFiles.js';
import { listTransferableBuffers } from '../../core/files/transferableBuffers.js';
import { QUEUE_TIMEOUT_MS } from '../../core/files/transfers.js';
import { buildLimitError } from './fileLimits.js';

const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 128 };
const PARSE_TIMEOUT_MS = 3 * 60_000;
const CHUNKS_PER_PAGE = 5;

const LIMIT_MESSAGE_BY_ERROR_CODE = {
  ERR_WORKER_OUT_OF_MEMORY: `file needs more than ${RESOURCE_LIMITS.maxOldGenerationSizeMb} MB to read`,
  ABORT_ERR: `file needs more than ${PARSE_TIMEOUT_MS} ms to read`,
};

const parserSemaphore = createFairSemaphore({
  name: 'import files',
  maxPermitCount: 2,
  maxPermitCountPerKey: 1,
  timeoutMs: QUEUE_TIMEOUT_MS,
});

function startParserThread(workerData) {
  return new Worker(new URL('parserThread.js', import.meta.url), {
    workerData,
    transferList: listTransferableBuffers([workerData.bytes]),
    resourceLimits: RESOURCE_LIMITS,
  });
}

async function runParserThread(workerData) {
  const worker = startParserThread(workerData);
  try {
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    const [{ result, failure }] = await once(worker, 'message', { signal });
    if (failure) {
      throw new ApiError(failure.status, failure.code, failure.message, failure.details);
    }
    return result;
  } catch (error) {
    const limitMessage = LIMIT_MESSAGE_BY_ERROR_CODE[error.code];
    throw limitMessage ? buildLimitError('FILE_TOO_LARGE', limitMessage) : error;
  } finally {
    await worker.terminate();
  }
}

async function readChunk(file, { chunkIndex, position, byteCount }) {
  const { buffer } = await file.read({ buffer: Buffer.alloc(byteCount), position });
  return { chunkIndex, rowsJson: buffer.toString() };
}

async function* readChunkPages(file, chunkRanges) {
  for (const ranges of chunk(chunkRanges, CHUNKS_PER_PAGE)) {
    yield Promise.all(ranges.map((range) => readChunk(file, range)));
  }
}

/**
 * Reads a file in a worker thread, which keeps the event loop free. The rows wait in a temporary
 * file until the whole file has proved valid.
 * @param {Buffer} bytes Moves to the thread, so the caller cannot read it afterwards.
 * @param {Function} saveTable Receives the result of readTable, and an async generator function that
 *   yields arrays of `{ chunkIndex, rowsJson }`.
 * @returns The result of `saveTable`.
 */
export function parseImportFile({ workspaceId }, bytes, options, saveTable) {
  return runWithTemporaryFile(async (file) => {
    const { table, chunkRanges } = await parserSemaphore.runWithPermit(workspaceId, () =>
      runParserThread({ bytes, options, fileDescriptor: file.fd }),
    );
    return saveTable(table, () => readChunkPages(file, chunkRanges));
  });
}
