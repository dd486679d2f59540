import { readCsvRows } from './csvFiles.js';
import { decodeText } from './textDecoding.js';
import { isVcardText, readVcardRows } from './vcardFiles.js';

/** A function of its own, so that the text before the replacements is freed while rows are read. */
function decodeNormalizedText(buffer, encoding) {
  const { text, isUnicode } = decodeText(buffer, encoding);
  // Files that were joined mix line endings, and have byte order marks in the middle.
  return { text: text.replace(/\r+\n?/g, '\n').replaceAll('\uFEFF', ''), isUnicode };
}

/** @returns {import('./tables.js').RowSource} */
export function readTextFile(buffer, { encoding, headerAliases }) {
  const { text, isUnicode } = decodeNormalizedText(buffer, encoding);
  const isEncodingCertain = isUnicode && !encoding;

  return isVcardText(text)
    ? { format: 'vcard', rows: readVcardRows(text), isEncodingCertain }
    : { format: 'csv', rows: readCsvRows(text, headerAliases), isEncodingCertain };
}
