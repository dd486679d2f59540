import { maxBy, median } from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ValidationError } from '../../../errors.js';
import { detectEncoding, listTextReadings, sliceEncodingSample } from './encodings.js';
import {
  assertRowCountAllowed,
  buildLimitError,
  buildUnsupportedFileError,
  LAYOUT_SCAN_ROW_COUNT,
  MAX_EMPTY_ROW_COUNT,
  MAX_ROW_LENGTH,
} from './fileLimits.js';
import { countMatchingHeaders } from './headers.js';
import { buildRow } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_BYTES = 200_000;

// The text of a block this size is small enough to be collected with the young generation.
const BLOCK_BYTES = 32 * 1024;

/** Yields the text a block at a time, with "\n" for each line ending and no byte order marks. */
function* generateTextBlocks(buffer, encoding, blockByteCount) {
  const decoder = iconv.getDecoder(encoding);
  let pendingLineEnding = '';

  for (let offset = 0; offset < buffer.length; offset += blockByteCount) {
    const text =
      pendingLineEnding + decoder.write(buffer.subarray(offset, offset + blockByteCount));
    const normalizedText = text.replace(/\r+\n?/g, '\n').replaceAll('\uFEFF', '');

    // The "\n" of a "\r\n" can be in the next block.
    pendingLineEnding = text.endsWith('\r') ? '\r' : '';
    yield normalizedText.slice(0, normalizedText.length - pendingLineEnding.length);
  }
  yield decoder.end() ?? '';
}

/** Papa's own guess needs rows of equal length, which titles and decimal commas defeat. */
function chooseDelimiter(text, headerAliases) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, {
      delimiter,
      preview: LAYOUT_SCAN_ROW_COUNT,
      skipEmptyLines: true,
    });
    return {
      delimiter,
      knownHeaderCount: Math.max(
        0,
        ...data.map((cells) => countMatchingHeaders({ cells }, headerAliases)),
      ),
      typicalCellCount: median(data.map((cells) => cells.length)) || 0,
    };
  });

  const maxHeaderCount = Math.max(...candidates.map((candidate) => candidate.knownHeaderCount));
  const bestCandidates = candidates.filter(
    (candidate) => candidate.knownHeaderCount === maxHeaderCount,
  );
  return maxBy(bestCandidates, (candidate) => candidate.typicalCellCount).delimiter;
}

/** Yields Papa's result for each row. Papa's own stream drops the `errors` of a row. */
function* generateParseResults(textBlocks, delimiter) {
  let lastRowText = '';
  let lastResult;

  for (const block of textBlocks) {
    const text = lastRowText + block;
    const results = [];
    Papa.parse(text, { delimiter, newline: '\n', step: (result) => results.push(result) });

    // The last row can continue in the next block, so it is parsed again with that block.
    lastResult = results.pop();
    lastRowText = text.slice(results.at(-1)?.meta.cursor ?? 0);
    yield* results;

    if (lastRowText.length > MAX_ROW_LENGTH) {
      // The row's own error, such as an unclosed quote, takes precedence.
      yield lastResult;
      throw buildLimitError('ROW_TOO_LONG', `A row must have at most ${MAX_ROW_LENGTH} characters`);
    }
  }
  if (lastResult) {
    yield lastResult;
  }
}

function* generateCsvRows(buffer, encoding, delimiter) {
  const textBlocks = generateTextBlocks(buffer, encoding, BLOCK_BYTES);
  let rowNumber = 0;

  for (const { data, errors } of generateParseResults(textBlocks, delimiter)) {
    rowNumber += 1;
    assertRowCountAllowed(rowNumber - MAX_EMPTY_ROW_COUNT);

    // An unclosed quote would take the following rows into one cell.
    if (errors.length > 0) {
      throw new ValidationError(
        'UNCLOSED_QUOTE',
        String(rowNumber),
        `Row ${rowNumber} has a quoted cell that does not end with a quote`,
      );
    }

    const row = buildRow(rowNumber, data);
    if (row.cells.length > 0) {
      yield row;
    }
  }
}

/** @returns {import('./tables.js').RowSource} */
export function openCsvFile(buffer, options) {
  const encodingSample = sliceEncodingSample(buffer);
  const detectedEncoding = detectEncoding(encodingSample);
  const encoding = options.encoding ?? detectedEncoding;
  if (!encoding) {
    throw buildUnsupportedFileError();
  }

  const [sampleText] = generateTextBlocks(buffer, encoding, DELIMITER_SAMPLE_BYTES);
  const delimiter = chooseDelimiter(sampleText, options.headerAliases);
  return {
    generateRows: () => generateCsvRows(buffer, encoding, delimiter),
    isWorkbook: false,
    sheetName: null,
    textReadings: listTextReadings(encodingSample, detectedEncoding),
  };
}
