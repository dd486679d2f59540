import { ValidationError } from '../../../errors.js';
import { truncateName } from '../../core/records/normalization.js';
import { addCellToStatistics, createColumnStatistics, describeColumn } from './columnAnalysis.js';
import { createDataRowFilter } from './dataRows.js';
import { assertRowCountAllowed } from './fileLimits.js';
import { buildColumnNames } from './headers.js';
import { buildRow, isBlankRow, listNonEmptyCells } from './rows.js';

/**
 * A format's reader calls this for each row, and then returns a FileDescription.
 * @typedef {(rowNumber: number, values: unknown[]) => void} RowHandler
 *
 * @typedef {object} FileDescription
 * @property {'csv' | 'xlsx' | 'vcard'} format
 * @property {boolean} isEncodingCertain
 * @property {string | null} [sheetName] Null unless there was a choice.
 * @property {string[]} [sheetNames]
 */

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const PREVIEW_ROW_COUNT = 5;
const ENCODING_SAMPLE_COUNT = 4;

/** Each upload starts a thread, which loads only the libraries of the file's format. */
async function readFile(buffer, options, handleRow) {
  if (buffer.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    const { readXlsxFile } = await import('./xlsxFiles.js');
    return readXlsxFile(buffer, options, handleRow);
  }
  const { readTextFile } = await import('./textFiles.js');
  return readTextFile(buffer, options, handleRow);
}

function createTableStatistics() {
  return { rowCount: 0, previewRows: [], columns: [], encodingSamples: new Set() };
}

function addRowToStatistics(statistics, row) {
  const { previewRows, columns, encodingSamples } = statistics;
  statistics.rowCount += 1;
  if (previewRows.length < PREVIEW_ROW_COUNT) {
    previewRows.push(row);
  }

  for (const [index, cell] of row.cells.entries()) {
    columns[index] ??= createColumnStatistics();
    addCellToStatistics(columns[index], cell);
    if (encodingSamples.size < ENCODING_SAMPLE_COUNT && /\P{ASCII}/u.test(cell)) {
      encodingSamples.add(cell);
    }
  }
}

function describeColumns({ format }, headerCells, { columns }) {
  // In CSV, a row wider than the header has an unquoted delimiter, and is rejected later.
  const columnCount =
    format === 'csv'
      ? headerCells.length || columns.length
      : Math.max(headerCells.length, columns.length);

  return buildColumnNames(headerCells, columnCount).map((name, index) => ({
    name,
    ...describeColumn(columns[index] ?? createColumnStatistics()),
  }));
}

function describeTable(file, { headerCells, skippedRows }, statistics) {
  const { rowCount, previewRows, encodingSamples } = statistics;
  const columns = describeColumns(file, headerCells, statistics);
  return {
    format: file.format,
    columns,
    rowCount,
    hasHeader: headerCells.length > 0,
    preview: previewRows.map(({ cells }) =>
      columns.map((_column, index) => truncateName(String(cells[index] ?? ''))),
    ),
    skippedLines: skippedRows.map((row) => truncateName(listNonEmptyCells(row).join(', '))),
    sheetName: file.sheetName ?? null,
    sheetNames: file.sheetNames ?? [],
    encodingSamples: file.isEncodingCertain ? [] : [...encodingSamples].map(truncateName),
  };
}

/**
 * Reads a CSV, XLSX or vCard file a row at a time. This takes seconds for a large one; requests use
 * parseImportFile.
 * @param {{ headerAliases: Set<string>, encoding?: string, sheetName?: string, hasHeader?: boolean }} options
 * @param {(row: import('./rows.js').Row) => void} handleDataRow
 */
export async function readTable(buffer, options, handleDataRow) {
  const statistics = createTableStatistics();
  const filter = createDataRowFilter(options, (row) => {
    addRowToStatistics(statistics, row);
    assertRowCountAllowed(statistics.rowCount);
    handleDataRow(row);
  });

  const file = await readFile(buffer, options, (rowNumber, values) => {
    const row = buildRow(rowNumber, values);
    if (!isBlankRow(row)) {
      filter.addRow(row);
    }
  });
  const layout = filter.flushRows();

  if (statistics.rowCount === 0) {
    throw new ValidationError('EMPTY_FILE', 'file', 'file has no data rows');
  }
  return describeTable(file, layout, statistics);
}
