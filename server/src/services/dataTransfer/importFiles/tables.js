import { isEqual } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { truncateName } from '../../core/records/normalization.js';
import { ColumnAnalysis } from './columnAnalysis.js';
import { assertRowCountAllowed, LAYOUT_SCAN_ROW_COUNT } from './fileLimits.js';
import { listFooterRows } from './footers.js';
import { buildColumnNames, findHeaderRow } from './headers.js';
import { generateChunks, listNonEmptyCells, takeFirstRows } from './rows.js';

/**
 * @typedef {object} RowSource
 * @property {() => Iterable<import('./rows.js').Row>} generateRows The rows that are not empty.
 *   Each call starts again from the first.
 * @property {boolean} isWorkbook
 * @property {string | null} sheetName
 * @property {import('./encodings.js').TextReading[]} textReadings
 */

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const PREVIEW_ROW_COUNT = 5;
const CHUNK_ROW_COUNT = 100;

/** Each upload starts a thread, which loads only the libraries of the file's format. */
async function openFile(buffer, options) {
  if (buffer.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    const { openXlsxFile } = await import('./xlsxFiles.js');
    return openXlsxFile(buffer, options);
  }
  const { openCsvFile } = await import('./csvFiles.js');
  return openCsvFile(buffer, options);
}

function* generateBodyRows(source, { headerRow, footerRows = [] }) {
  const endRowNumber = footerRows[0]?.rowNumber ?? Infinity;
  for (const row of source.generateRows()) {
    const isInBody = row.rowNumber > headerRow.rowNumber && row.rowNumber < endRowNumber;
    // Files that were joined repeat their header.
    const isHeader = row.cells[0] === headerRow.cells[0] && isEqual(row.cells, headerRow.cells);
    if (isInBody && !isHeader) {
      yield row;
    }
  }
}

function assertRowsPresent(rowCount) {
  if (rowCount === 0) {
    throw new ValidationError('EMPTY_FILE', 'file', 'file has no data rows');
  }
}

/** A file without a header gets an empty one, above its first row. */
function readHeader(source, headerAliases) {
  const firstRows = takeFirstRows(source.generateRows());
  assertRowsPresent(firstRows.length);

  const { index, isHeader } = findHeaderRow(firstRows, headerAliases);
  return isHeader
    ? { titleRows: firstRows.slice(0, index), headerRow: firstRows[index] }
    : { titleRows: [], headerRow: { rowNumber: 0, cells: [] } };
}

/** The first pass. It finds the footer, and refuses a file before any of its rows is stored. */
function readLayout(source, headerAliases) {
  const header = readHeader(source, headerAliases);
  let bodyRowCount = 0;
  let lastRows = [];

  for (const rows of generateChunks(generateBodyRows(source, header), CHUNK_ROW_COUNT)) {
    bodyRowCount += rows.length;
    assertRowCountAllowed(bodyRowCount - LAYOUT_SCAN_ROW_COUNT);
    lastRows = [...lastRows.slice(-LAYOUT_SCAN_ROW_COUNT), ...rows];
  }

  const footerRows = listFooterRows(lastRows);
  const rowCount = bodyRowCount - footerRows.length;
  assertRowsPresent(rowCount);
  assertRowCountAllowed(rowCount);
  return { ...header, footerRows, rowCount };
}

function describeColumns({ isWorkbook }, headerCells, analyses) {
  // In CSV, a row wider than the header has an unquoted delimiter, and is rejected later.
  const columnCount = isWorkbook
    ? Math.max(headerCells.length, analyses.length)
    : headerCells.length || analyses.length;

  return buildColumnNames(headerCells, columnCount).map((name, index) => ({
    name,
    ...(analyses[index] ?? new ColumnAnalysis()).getResult(),
  }));
}

/**
 * Reads a CSV or XLSX file. This takes seconds for a large one; requests use parseImportFile.
 * @param {{ headerAliases: Set<string>, encoding?: string }} options
 * @param {(rows: import('./rows.js').Row[]) => Promise<void>} saveChunk Receives the data rows.
 */
export async function readTable(buffer, options, saveChunk) {
  const source = await openFile(buffer, options);
  const layout = readLayout(source, options.headerAliases);
  const analyses = [];
  let previewRows;

  for (const rows of generateChunks(generateBodyRows(source, layout), CHUNK_ROW_COUNT)) {
    previewRows ??= rows.slice(0, PREVIEW_ROW_COUNT);
    for (const { cells } of rows) {
      cells.forEach((cell, index) => {
        analyses[index] ??= new ColumnAnalysis();
        analyses[index].addCell(cell);
      });
    }
    await saveChunk(rows);
  }

  const columns = describeColumns(source, layout.headerRow.cells, analyses);
  return {
    columns,
    rowCount: layout.rowCount,
    preview: previewRows.map(({ cells }) =>
      columns.map((_column, index) => truncateName(String(cells[index] ?? ''))),
    ),
    skippedLines: [...layout.titleRows, ...layout.footerRows].map((row) =>
      truncateName(listNonEmptyCells(row).join(', ')),
    ),
    sheetName: source.sheetName,
    textReadings: source.textReadings,
  };
}
