// The entry point of the worker thread that parseImportFile starts.
import { appendFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { pick } from 'es-toolkit';
import { ApiError } from '../../../errors.js';
import { assertUnpackedSizeAllowed, CHUNK_ROW_COUNT } from './fileLimits.js';
import { readTable } from './tables.js';

// A chunk of long rows ends early.
const CHUNK_JSON_LENGTH = 500_000;

async function parseFile({ bytes, options, fileDescriptor }) {
  const chunkRanges = [];
  let position = 0;
  let rowTexts = [];
  let jsonLength = 0;

  // JSON text reaches the database without the main thread building an object for each row.
  function writeChunk() {
    const content = Buffer.from(`[${rowTexts.join()}]`);
    assertUnpackedSizeAllowed(position + content.length);
    appendFileSync(fileDescriptor, content);

    chunkRanges.push({ chunkIndex: chunkRanges.length, position, byteCount: content.length });
    position += content.length;
    rowTexts = [];
    jsonLength = 0;
  }

  function writeRow(row) {
    if (rowTexts.length === CHUNK_ROW_COUNT || jsonLength >= CHUNK_JSON_LENGTH) {
      writeChunk();
    }
    const rowText = JSON.stringify(row);
    rowTexts.push(rowText);
    jsonLength += rowText.length;
  }

  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const table = await readTable(buffer, options, writeRow);
  writeChunk();
  return { table, chunkRanges };
}

try {
  parentPort.postMessage({ result: await parseFile(workerData) });
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  parentPort.postMessage({ failure: pick(error, ['status', 'code', 'message', 'details']) });
}
