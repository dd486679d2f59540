import { maxBy } from 'es-toolkit';
import { ApiError, ValidationError } from '../../../errors.js';
import { runWithTemporaryFile } from '../../core/files/temporaryFiles.js';
import {
  assertColumnCountAllowed,
  buildUnsupportedFileError,
  LAYOUT_SCAN_ROW_COUNT,
} from './fileLimits.js';
import { countMatchingHeaders } from './headers.js';
import { readRowValues, readStyles } from './xlsxCells.js';
import { openWorkbook, readPartElements } from './xlsxParts.js';
import { storeSharedStrings } from './xlsxStrings.js';

/** Yields the rows that have a value. */
async function* readSheetRows(workbook, { path }) {
  let rowNumber = 0;
  for await (const rows of readPartElements(workbook.archive, path, 'sheetData', 'row')) {
    for (const row of rows) {
      rowNumber = Number(row.attributes.r) || rowNumber + 1;
      const values = readRowValues(row, workbook);
      if (values.length > 0) {
        yield { rowNumber, values };
      }
    }
  }
}

/** Returns the number of known headers in each of the sheet's first rows. */
async function listHeaderCounts(workbook, sheet, headerAliases) {
  const headerCounts = [];
  for await (const { values } of readSheetRows(workbook, sheet)) {
    headerCounts.push(countMatchingHeaders({ cells: Object.values(values) }, headerAliases));
    if (headerCounts.length === LAYOUT_SCAN_ROW_COUNT) {
      break;
    }
  }
  return headerCounts;
}

async function listSheetsWithData(workbook, { headerAliases }) {
  const sheets = [];
  for (const sheet of workbook.sheets) {
    const headerCounts = await listHeaderCounts(workbook, sheet, headerAliases);
    if (headerCounts.length > 0) {
      sheets.push({ ...sheet, knownHeaderCount: Math.max(...headerCounts) });
    }
  }
  return sheets;
}

function chooseSheet(sheets, { sheetName }) {
  if (sheetName === undefined) {
    return maxBy(sheets, (sheet) => sheet.knownHeaderCount);
  }

  const namedSheet = sheets.find(({ name }) => name === sheetName);
  if (!namedSheet) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'sheetName',
      `sheetName must name a visible sheet with data, received "${sheetName}"`,
    );
  }
  return namedSheet;
}

async function loadWorkbook(buffer, sharedStringFile) {
  const workbook = await openWorkbook(buffer);
  return {
    ...workbook,
    styles: await readStyles(workbook),
    readSharedString: await storeSharedStrings(workbook, sharedStringFile),
  };
}

async function readChosenSheet(workbook, options, handleRow) {
  const sheets = await listSheetsWithData(workbook, options);
  const sheet = chooseSheet(sheets, options);

  for await (const { rowNumber, values } of sheet ? readSheetRows(workbook, sheet) : []) {
    assertColumnCountAllowed(values.length);
    // Array.from fills the holes of a sparse array.
    handleRow(rowNumber, Array.from(values));
  }
  return {
    format: 'xlsx',
    isEncodingCertain: true,
    sheetName: sheets.length > 1 ? sheet.name : null,
    sheetNames: sheets.map(({ name }) => name),
  };
}

/**
 * Reads `options.sheetName`, or else the visible sheet with the most known headers.
 * @param {import('./tables.js').RowHandler} handleRow
 * @returns {Promise<import('./tables.js').FileDescription>}
 */
export async function readXlsxFile(buffer, options, handleRow) {
  try {
    return await runWithTemporaryFile(async (file) =>
      readChosenSheet(await loadWorkbook(buffer, file), options, handleRow),
    );
  } catch (error) {
    // A failure of the temporary file, such as a full disk, is not the workbook's fault.
    throw error instanceof ApiError || error.syscall ? error : buildUnsupportedFileError();
  }
}
