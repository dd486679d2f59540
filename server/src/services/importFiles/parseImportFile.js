import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Semaphore } from 'es-toolkit';
import { ApiError } from '../../errors.js';
import { buildLimitError } from './fileLimits.js';

const MAX_THREAD_COUNT = 2;
const MAX_THREAD_HEAP_MB = 768;

const threadSemaphore = new Semaphore(MAX_THREAD_COUNT);

async function runParserThread(workerData) {
  await threadSemaphore.acquire();
  try {
    const worker = new Worker(new URL('parserThread.js', import.meta.url), {
      workerData,
      resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
    });
    const [message] = await once(worker, 'message');
    return message;
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw buildLimitError(
        'FILE_TOO_LARGE',
        `file needs more than ${MAX_THREAD_HEAP_MB} MB to read`,
      );
    }
    throw error;
  } finally {
    threadSemaphore.release();
  }
}

/**
 * Reads a file in a worker thread, which keeps the event loop free and bounds the memory used.
 * @returns `columns`, `preview`, `rowCount`, `skippedLines`, `sheetName`, and `chunks`, each the
 *   JSON text of consecutive rows.
 */
export async function parseImportFile(bytes, options) {
  const { parsedFile, failure } = await runParserThread({ bytes, options });
  if (failure) {
    throw new ApiError(failure.status, failure.code, failure.message, failure.details);
  }
  return parsedFile;
}
