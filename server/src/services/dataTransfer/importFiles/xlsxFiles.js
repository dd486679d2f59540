import { maxBy, sumBy } from 'es-toolkit';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { ApiError } from '../../../errors.js';
import { buildLimitError, buildUnsupportedFileError, MAX_UNPACKED_BYTES } from './fileLimits.js';
import { convertErrorCellsToText, hasErrorCell } from './formulaErrors.js';
import { countMatchingHeaders } from './headers.js';
import { buildRow, takeFirstRows } from './rows.js';
import { createSheetSizeCheck } from './sheetSize.js';
import { generateXmlChunks } from './xmlChunks.js';

// A spreadsheet stores 17 significant digits and shows 15.
const SIGNIFICANT_DIGIT_COUNT = 15;

async function listEntries(archive) {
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
  return entries;
}

/** Checks the workbook's size, and returns the bytes to pass to read-excel-file. */
async function prepareWorkbook(buffer) {
  const archive = await yauzl.fromBufferPromise(buffer);
  const entries = await listEntries(archive);
  let hasFormulaError = false;

  // yauzl fails a stream as soon as it exceeds its declared size; read-excel-file does not check.
  for (const entry of entries) {
    const assertSheetSizeAllowed = createSheetSizeCheck();
    for await (const xmlChunk of generateXmlChunks(await archive.openReadStreamPromise(entry))) {
      assertSheetSizeAllowed(xmlChunk);
      hasFormulaError ||= hasErrorCell(xmlChunk);
    }
  }
  return hasFormulaError ? convertErrorCellsToText(archive, entries) : buffer;
}

async function readSheets(buffer) {
  try {
    return await readExcelFile(await prepareWorkbook(buffer), {
      parseNumber: (text) => Number(Number(text).toPrecision(SIGNIFICANT_DIGIT_COUNT)),
    });
  } catch (error) {
    throw error instanceof ApiError ? error : buildUnsupportedFileError();
  }
}

function* generateSheetRows({ data }) {
  for (const [index, values] of data.entries()) {
    const row = buildRow(index + 1, values);
    if (row.cells.length > 0) {
      yield row;
    }
  }
}

/**
 * Opens the sheet with the most known headers. `sheetName` is null unless there was a choice.
 * @returns {Promise<import('./tables.js').RowSource>}
 */
export async function openXlsxFile(buffer, { headerAliases }) {
  const nonEmptySheets = (await readSheets(buffer))
    .map((sheet) => ({ ...sheet, firstRows: takeFirstRows(generateSheetRows(sheet)) }))
    .filter(({ firstRows }) => firstRows.length > 0);
  const bestSheet = maxBy(nonEmptySheets, ({ firstRows }) =>
    Math.max(...firstRows.map((row) => countMatchingHeaders(row, headerAliases))),
  );

  return {
    generateRows: () => (bestSheet ? generateSheetRows(bestSheet) : []),
    isWorkbook: true,
    sheetName: nonEmptySheets.length > 1 ? bestSheet.sheet : null,
    textReadings: [],
  };
}
