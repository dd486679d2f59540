import { Mutex } from 'es-toolkit';
import { Tinypool } from 'tinypool';
import { MAX_SMALL_FILE_BYTE_COUNT } from '../../core/files/transfers.js';

const THREAD_IDLE_TIMEOUT_MS = 60_000;

const parserPool = new Tinypool({
  filename: new URL('parserThread.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  resourceLimits: { maxYoungGenerationSizeMb: 24 },
});

// Recycling an idle thread starts no other for the pool's queued tasks, so tasks wait here instead.
const parserMutex = new Mutex();

async function runPoolTask(functionName, file) {
  try {
    return await parserPool.run(file, { name: functionName });
  } finally {
    // An idle thread collects no garbage, so it would keep its copies of a large file.
    if (file.content.length > MAX_SMALL_FILE_BYTE_COUNT) {
      await parserPool.recycleWorkers();
    }
  }
}

/** Calls an export of parserThread.js, which can take seconds of synchronous work for 25 MB. */
export async function runInParserThread(functionName, file) {
  await parserMutex.acquire();
  try {
    return await runPoolTask(functionName, file);
  } finally {
    parserMutex.release();
  }
}
