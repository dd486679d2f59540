import { pipeline } from 'node:stream/promises';
import { createCsvStream } from '../services/dataTransfer/exports/csvStream.js';

/** @param {unknown[]} streams A source, followed by its transforms. */
export async function sendFileStream(response, fileName, streams) {
  response.attachment(fileName).set('Cache-Control', 'no-store');
  try {
    await pipeline(...streams, response);
  } catch (error) {
    const isCancelledDownload = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelledDownload) {
      throw error;
    }
  }
}

export function sendCsvFile(response, { fileName, rows }) {
  return sendFileStream(response, fileName, [rows, createCsvStream()]);
}
