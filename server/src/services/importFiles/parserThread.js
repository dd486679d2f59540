// The entry point of the worker thread that parseImportFile starts.
import { parentPort, workerData } from 'node:worker_threads';
import { chunk, pick } from 'es-toolkit';
import { ApiError } from '../../errors.js';
import { truncateName } from '../records/normalization.js';
import { readTable } from './tables.js';

const PREVIEW_ROW_COUNT = 5;
const CHUNK_ROW_COUNT = 100;

async function parseFile({ bytes, options }) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { rows, ...table } = await readTable(buffer, options);

  return {
    ...table,
    rowCount: rows.length,
    preview: rows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({ cells }) =>
        table.columns.map((_column, index) => truncateName(String(cells[index] ?? ''))),
      ),
    // JSON text reaches the database without the main thread building an object for each row.
    chunks: chunk(rows, CHUNK_ROW_COUNT).map((chunkRows) => JSON.stringify(chunkRows)),
  };
}

try {
  parentPort.postMessage({ parsedFile: await parseFile(workerData) });
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  parentPort.postMessage({ failure: pick(error, ['status', 'code', 'message', 'details']) });
}
