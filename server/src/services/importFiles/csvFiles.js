import { maxBy, median } from 'es-toolkit';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { ValidationError } from '../../errors.js';
import {
  assertRowCountAllowed,
  buildUnsupportedFileError,
  MARGIN_ROW_COUNT,
  MAX_EMPTY_ROW_COUNT,
  MAX_FILE_BYTES,
} from './fileLimits.js';
import { countKnownHeaders } from './headers.js';
import { buildRow } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 100_000;

const DETECTION_OPTIONS = {
  // The first accented letter can be in the last row.
  maxBytes: MAX_FILE_BYTES,
  // Names are too little text to tell Latin code pages apart; the others need the `encoding` option.
  includeEncodings: [
    'utf-8',
    'utf-8-sig',
    'utf-16',
    'utf-16-le',
    'utf-16-be',
    'cp1252',
    'cp1251',
    'cp1253',
  ],
};

function decodeText(buffer, encoding = chardet.detect(buffer, DETECTION_OPTIONS).encoding) {
  // jschardet names UTF-8 with a byte order mark "UTF-8-SIG"; iconv-lite knows it as UTF-8.
  const iconvEncoding = encoding?.replace(/-sig$/i, '');
  if (!iconv.encodingExists(iconvEncoding)) {
    throw buildUnsupportedFileError();
  }
  return iconv.decode(buffer, iconvEncoding);
}

/** Papa's own guess needs rows of equal length, which titles and decimal commas defeat. */
function chooseDelimiter(text, knownSpellings) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      delimiter,
      preview: MARGIN_ROW_COUNT,
      skipEmptyLines: true,
    });
    return {
      delimiter,
      knownHeaderCount: Math.max(
        0,
        ...data.map((cells) => countKnownHeaders({ cells }, knownSpellings)),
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

/** @returns {import('./rows.js').Row[]} The rows that are not empty. */
export function readCsvRows(buffer, knownSpellings, encoding) {
  const text = decodeText(buffer, encoding).replace(/\r+\n?/g, '\n');
  const filledRows = [];
  let rowNumber = 0;

  Papa.parse(text, {
    delimiter: chooseDelimiter(text, knownSpellings),
    newline: '\n',
    // Fast mode splits the whole text before the first step can refuse it.
    fastMode: false,
    step: ({ data, errors }) => {
      rowNumber += 1;
      // An unclosed quote would take the following rows into one cell.
      if (errors.length > 0) {
        throw new ValidationError(
          'UNCLOSED_QUOTE',
          String(rowNumber),
          `Row ${rowNumber} has a quoted cell that does not end with a quote`,
        );
      }

      if (data.some((value) => value.trim() !== '')) {
        filledRows.push({ rowNumber, values: data });
      }
      assertRowCountAllowed(filledRows.length - 2 * MARGIN_ROW_COUNT);
      assertRowCountAllowed(rowNumber - MAX_EMPTY_ROW_COUNT);
    },
  });
  return filledRows
    .map((row) => buildRow(row.rowNumber, row.values))
    .filter((row) => row.cells.length > 0);
}
