import { isEqual, maxBy, takeRightWhile } from 'es-toolkit';
import { ValidationError } from '../../errors.js';
import { truncateName } from '../records/normalization.js';
import { analyzeColumn } from './columnAnalysis.js';
import { assertRowCountAllowed, MARGIN_ROW_COUNT } from './fileLimits.js';
import { buildColumnNames, locateHeader } from './headers.js';
import { listFilledCells } from './rows.js';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

const TOTAL_LABEL_PATTERN = /^(?:grand |sub)?totals?(?:$|:| \(| \d| records| rows)/i;
const TOTAL_VALUE_PATTERN = /^(?:sum|count|avg|[A-Z]{0,3}\P{L}+)$/iu;
const FOOTER_NOTICE_PATTERN =
  /^(?:confidential|copyright|©|(?:generated|exported|printed) |end of |page \d|source:|\(?\d+ (?:rows|records))/i;

function isTotalRow(row) {
  const [label, ...values] = listFilledCells(row);
  return (
    TOTAL_LABEL_PATTERN.test(label) && values.every((value) => TOTAL_VALUE_PATTERN.test(value))
  );
}

/** A footer is the last one-cell rows, from a total, a notice or the empty row above them. */
function listFooterRows(rows) {
  const lastRows = takeRightWhile(
    rows.slice(-MARGIN_ROW_COUNT),
    (row) => listFilledCells(row).length === 1 || isTotalRow(row),
  );
  const markerIndex = lastRows.findIndex(
    (row) => isTotalRow(row) || FOOTER_NOTICE_PATTERN.test(listFilledCells(row)[0]),
  );
  if (markerIndex === -1) {
    return [];
  }

  const rowNumbers = new Set(rows.slice(-MARGIN_ROW_COUNT - 1).map((row) => row.rowNumber));
  const gapIndex = lastRows
    .slice(0, markerIndex + 1)
    .findLastIndex((row) => row !== rows[0] && !rowNumbers.has(row.rowNumber - 1));
  return lastRows.slice(gapIndex === -1 ? markerIndex : gapIndex);
}

/** Each upload starts a thread, which loads only the libraries of the file's format. */
async function readFileRows(buffer, { knownSpellings, encoding }) {
  if (buffer.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    const { readXlsxSheet } = await import('./xlsxFiles.js');
    return { ...(await readXlsxSheet(buffer, knownSpellings)), isWorkbook: true };
  }
  const { readCsvRows } = await import('./csvFiles.js');
  return {
    rows: readCsvRows(buffer, knownSpellings, encoding),
    sheetName: null,
    isWorkbook: false,
  };
}

function assertRowsPresent(rows) {
  if (rows.length === 0) {
    throw new ValidationError('EMPTY_FILE', 'file', 'file has no data rows');
  }
}

function splitRows(fileRows, knownSpellings) {
  const { index, isHeader } = locateHeader(fileRows, knownSpellings);
  const headerCells = isHeader ? fileRows[index].cells : [];
  const titleRows = isHeader ? fileRows.slice(0, index) : [];

  // Files that were joined repeat their header.
  const bodyRows = fileRows
    .slice(isHeader ? index + 1 : 0)
    .filter((row) => !isEqual(row.cells, headerCells));
  const footerRows = listFooterRows(bodyRows);
  return {
    headerCells,
    dataRows: bodyRows.slice(0, bodyRows.length - footerRows.length),
    skippedRows: [...titleRows, ...footerRows],
  };
}

/**
 * Reads a CSV or XLSX file. This takes seconds for a large one; requests use parseImportFile.
 * @param {{ knownSpellings: Set<string>, encoding?: string }} options
 */
export async function readTable(buffer, options) {
  const { rows: fileRows, sheetName, isWorkbook } = await readFileRows(buffer, options);
  assertRowsPresent(fileRows);

  const { headerCells, dataRows, skippedRows } = splitRows(fileRows, options.knownSpellings);
  assertRowsPresent(dataRows);
  assertRowCountAllowed(dataRows.length);

  // In CSV, a row wider than the header has an unquoted delimiter, and is rejected later.
  const dataColumnCount = maxBy(dataRows, (row) => row.cells.length).cells.length;
  const columnCount = isWorkbook
    ? Math.max(headerCells.length, dataColumnCount)
    : headerCells.length || dataColumnCount;

  return {
    columns: buildColumnNames(headerCells, columnCount).map((name, index) =>
      analyzeColumn(
        name,
        dataRows.map((row) => row.cells[index]),
      ),
    ),
    rows: dataRows,
    skippedLines: skippedRows.map((row) => truncateName(listFilledCells(row).join(', '))),
    sheetName,
  };
}
