import { maxBy, median, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { ValidationError } from '../../../errors.js';
import {
  assertRowCountAllowed,
  buildLimitError,
  LAYOUT_SCAN_ROW_COUNT,
  MAX_EMPTY_ROW_COUNT,
  MAX_ROW_LENGTH,
} from './fileLimits.js';
import { countMatchingHeaders } from './headers.js';
import { appendRow } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 200_000;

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

function assertRowValid(rowNumber, { data, errors }) {
  assertRowCountAllowed(rowNumber - MAX_EMPTY_ROW_COUNT);

  // An unclosed quote would take the following rows into one cell.
  if (errors.length > 0) {
    throw new ValidationError(
      'UNCLOSED_QUOTE',
      String(rowNumber),
      `Row ${rowNumber} has a quoted cell that does not end with a quote`,
    );
  }
  if (sumBy(data, (cell) => cell.length) > MAX_ROW_LENGTH) {
    throw buildLimitError('ROW_TOO_LONG', `A row must have at most ${MAX_ROW_LENGTH} characters`);
  }
}

/** @param {string} text With "\n" line endings. */
export function readCsvRows(text, headerAliases) {
  const rows = [];
  let rowNumber = 0;

  Papa.parse(text, {
    delimiter: chooseDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH), headerAliases),
    newline: '\n',
    step(result) {
      rowNumber += 1;
      assertRowValid(rowNumber, result);
      appendRow(rows, rowNumber, result.data);
    },
  });
  return rows;
}
