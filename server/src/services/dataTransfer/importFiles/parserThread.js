// The entry point of the worker thread that parseImportFile starts.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { pick } from 'es-toolkit';
import { ApiError } from '../../../errors.js';
import { readTable } from './tables.js';

const CHUNKS_PER_MESSAGE = 5;

async function parseFile({ bytes, options }) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const pendingChunks = [];
  let chunkCount = 0;
  let pendingAcknowledgement;

  // The thread reads at most one message ahead of the database.
  async function postChunks() {
    await pendingAcknowledgement;
    pendingAcknowledgement = once(parentPort, 'message');
    parentPort.postMessage({ chunks: pendingChunks.splice(0) });
  }

  const parsedFile = await readTable(buffer, options, async (rows) => {
    // JSON text reaches the database without the main thread building an object for each row.
    pendingChunks.push({ chunkIndex: chunkCount, rowsJson: JSON.stringify(rows) });
    chunkCount += 1;
    if (pendingChunks.length === CHUNKS_PER_MESSAGE) {
      await postChunks();
    }
  });
  await postChunks();
  return parsedFile;
}

try {
  parentPort.postMessage({ parsedFile: await parseFile(workerData) });
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  parentPort.postMessage({ failure: pick(error, ['status', 'code', 'message', 'details']) });
}
