import { chooseDelimiter, readCsvRows } from './csvFiles.js';
import { decodeTextSlices, detectEncoding } from './textDecoding.js';
import { isVcardText, readVcardRows } from './vcardFiles.js';

const SAMPLE_BYTE_COUNT = 400_000;

/** Files that were joined mix line endings, and have byte order marks in the middle. */
function* readNormalizedSlices(buffer, encoding) {
  let remainder = '';
  for (const slice of decodeTextSlices(buffer, encoding)) {
    const text = remainder + slice;
    const normalizedText = text.replace(/\r+\n?/g, '\n').replaceAll('\uFEFF', '');

    // A line ending can continue in the next slice.
    remainder = text.endsWith('\r') ? '\r' : '';
    yield remainder ? normalizedText.slice(0, -1) : normalizedText;
  }
}

/**
 * @param {import('./tables.js').RowHandler} handleRow
 * @returns {Promise<import('./tables.js').FileDescription>}
 */
export async function readTextFile(buffer, options, handleRow) {
  const encoding = options.encoding ?? detectEncoding(buffer);
  const isEncodingCertain = encoding.startsWith('utf') && !options.encoding;
  const sample = [...readNormalizedSlices(buffer.subarray(0, SAMPLE_BYTE_COUNT), encoding)].join(
    '',
  );
  const slices = readNormalizedSlices(buffer, encoding);

  if (isVcardText(sample)) {
    readVcardRows(slices, handleRow);
    return { format: 'vcard', isEncodingCertain };
  }
  await readCsvRows(slices, chooseDelimiter(sample, options.headerAliases), handleRow);
  return { format: 'csv', isEncodingCertain };
}
