import { Zip, ZipDeflate } from 'fflate';
import { generateXmlChunks } from './xmlChunks.js';

// Matches the start tag of a cell up to its type: <c r="B7" t="e"
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\s[^<>]{0,200}?\bt=)["']e["']/g;

export function hasErrorCell(xmlChunk) {
  return xmlChunk.search(ERROR_CELL_PATTERN) !== -1;
}

/**
 * read-excel-file reads a formula error such as #DIV/0! as an empty cell, and has no option to keep
 * it. Returns a copy of the workbook in which such cells are text, as they are in a CSV file.
 */
export async function convertErrorCellsToText(archive, entries) {
  const zipChunks = [];
  const zip = new Zip((error, zipChunk) => {
    if (error) {
      throw error;
    }
    zipChunks.push(zipChunk);
  });

  for (const entry of entries) {
    const zipEntry = new ZipDeflate(entry.fileName, { level: 1 });
    zip.add(zipEntry);
    for await (const xmlChunk of generateXmlChunks(await archive.openReadStreamPromise(entry))) {
      zipEntry.push(Buffer.from(xmlChunk.replace(ERROR_CELL_PATTERN, '$1"str"'), 'latin1'));
    }
    zipEntry.push(new Uint8Array(), true);
  }

  zip.end();
  return Buffer.concat(zipChunks);
}
