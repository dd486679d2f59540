import { maxBy, sumBy } from 'es-toolkit';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { ApiError } from '../../errors.js';
import {
  buildLimitError,
  buildUnsupportedFileError,
  MARGIN_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from './fileLimits.js';
import { countKnownHeaders } from './headers.js';
import { buildRow } from './rows.js';
import { assertSheetSizeAllowed } from './sheetSize.js';

// A spreadsheet stores 17 significant digits and shows 15.
const SHOWN_DIGIT_COUNT = 15;

async function assertUnpackedSizeAllowed(buffer) {
  const archive = await yauzl.fromBufferPromise(buffer);
  const entries = [];
  for await (const entry of archive.eachEntry()) {
    entries.push(entry);
  }
  if (sumBy(entries, (entry) => entry.uncompressedSize) > MAX_UNPACKED_BYTES) {
    throw buildLimitError(
      'FILE_TOO_LARGE',
      `file must unpack to at most ${MAX_UNPACKED_BYTES} bytes`,
    );
  }

  // yauzl fails a stream as soon as it exceeds its declared size; read-excel-file does not check.
  for (const entry of entries) {
    await assertSheetSizeAllowed(await archive.openReadStreamPromise(entry));
  }
}

async function readSheets(buffer) {
  try {
    await assertUnpackedSizeAllowed(buffer);
    return await readExcelFile(buffer, {
      parseNumber: (text) => Number(Number(text).toPrecision(SHOWN_DIGIT_COUNT)),
    });
  } catch (error) {
    throw error instanceof ApiError ? error : buildUnsupportedFileError();
  }
}

/** Reads the sheet with the most known headers. `sheetName` is null unless there was a choice. */
export async function readXlsxSheet(buffer, knownSpellings) {
  const sheets = (await readSheets(buffer))
    .map(({ sheet, data }) => ({
      sheetName: sheet,
      rows: data
        .map((values, index) => buildRow(index + 1, values))
        .filter((row) => row.cells.length > 0),
    }))
    .filter(({ rows }) => rows.length > 0);

  if (sheets.length < 2) {
    return { sheetName: null, rows: sheets[0]?.rows ?? [] };
  }
  return maxBy(sheets, ({ rows }) =>
    Math.max(
      ...rows.slice(0, MARGIN_ROW_COUNT).map((row) => countKnownHeaders(row, knownSpellings)),
    ),
  );
}
