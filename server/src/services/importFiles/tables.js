import { dropWhile, isEqual, maxBy, takeRightWhile } from 'es-toolkit';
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

function isFooterMarker(row) {
  return isTotalRow(row) || FOOTER_NOTICE_PATTERN.test(listFilledCells(row)[0]);
}

/**
 * A footer ends the file with totals and one-cell rows, and has a total or a notice. It starts
 * after an empty row or with a total's figures, since "Total" alone can also be a company.
 */
function listFooterRows(rows) {
  const lastRows = takeRightWhile(
    rows.slice(1).slice(-MARGIN_ROW_COUNT),
    (row) => listFilledCells(row).length === 1 || isTotalRow(row),
  );
  const rowNumbers = new Set(rows.slice(-MARGIN_ROW_COUNT - 1).map((row) => row.rowNumber));

  const footerRows = dropWhile(lastRows, (row) => {
    const followsEmptyRow = !rowNumbers.has(row.rowNumber - 1);
    const hasFigures = isFooterMarker(row) && /\d/.test(row.cells.join());
    return !followsEmptyRow && !hasFigures;
  });
  return footerRows.some(isFooterMarker) ? footerRows : [];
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
