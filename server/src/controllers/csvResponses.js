import { pipeline } from 'node:stream/promises';
import { createCsvStream } from '../services/dataTransfer/exports/csvStream.js';

export async function sendCsvFile(response, { fileName, rows }) {
  response.attachment(fileName).set('Cache-Control', 'no-store');
  try {
    await pipeline(rows, createCsvStream(), response);
  } catch (error) {
    const isCancelledDownload = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelledDownload) {
      throw error;
    }
  }
}
