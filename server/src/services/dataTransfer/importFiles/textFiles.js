import { readCsvRows } from './csvFiles.js';
import { decodeText } from './textDecoding.js';
import { isVcardText, readVcardRows } from './vcardFiles.js';

/** @returns {import('./tables.js').RowSource} */
export function readTextFile(buffer, { encoding, headerAliases }) {
  const decoded = decodeText(buffer, encoding);
  // Files that were joined mix line endings, and have byte order marks in the middle.
  const text = decoded.text.replace(/\r+\n?/g, '\n').replaceAll('\uFEFF', '');
  const isEncodingCertain = decoded.isUnicode && !encoding;

  return isVcardText(text)
    ? { format: 'vcard', rows: readVcardRows(text), isEncodingCertain }
    : { format: 'csv', rows: readCsvRows(text, headerAliases), isEncodingCertain };
}
