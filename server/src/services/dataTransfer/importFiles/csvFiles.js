import { Readable } from 'node:stream';
import { maxBy, median } from 'es-toolkit';
import Papa from 'papaparse';
import { ValidationError } from '../../../errors.js';
import {
  assertRowCountAllowed,
  assertRowLengthAllowed,
  LAYOUT_SCAN_ROW_COUNT,
  MAX_EMPTY_ROW_COUNT,
  MAX_ROW_LENGTH,
} from './fileLimits.js';
import { countMatchingHeaders } from './headers.js';

const DELIMITERS = [',', ';', '\t', '|'];

/** Papa's own guess needs rows of equal length, which titles and decimal commas defeat. */
export function chooseDelimiter(text, headerAliases) {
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

function assertRowValid(rowNumber, rowLength, errors) {
  assertRowCountAllowed(rowNumber - MAX_EMPTY_ROW_COUNT);

  // An unclosed quote would take the following rows into one cell.
  if (errors.length > 0) {
    throw new ValidationError(
      'UNCLOSED_QUOTE',
      String(rowNumber),
      `Row ${rowNumber} has a quoted cell that does not end with a quote`,
    );
  }
  assertRowLengthAllowed(rowLength);
}

/**
 * @param {Iterable<string>} slices The text, with "\n" line endings.
 * @param {import('./tables.js').RowHandler} handleRow
 */
export async function readCsvRows(slices, delimiter, handleRow) {
  let rowNumber = 0;
  let parsedLength = 0;

  function readRow({ data, errors, meta }) {
    rowNumber += 1;
    assertRowValid(rowNumber, meta.cursor - parsedLength, errors);
    parsedLength = meta.cursor;
    handleRow(rowNumber, data);
  }

  // Papa holds an unfinished row. Ending the input inside an overlong one makes readRow refuse it.
  function* readUntilOverlongRow() {
    let readLength = 0;
    for (const slice of slices) {
      yield slice;
      readLength += slice.length;
      if (readLength - parsedLength > 2 * MAX_ROW_LENGTH) {
        return;
      }
    }
  }

  const stream = Readable.from(readUntilOverlongRow(), { highWaterMark: 1 });
  try {
    await new Promise((resolve, reject) => {
      const callbacks = { step: readRow, complete: resolve, error: reject };
      Papa.parse(stream, { delimiter, newline: '\n', ...callbacks });
    });
  } finally {
    stream.destroy();
  }
}
