import { chunk, isEqual, maxBy } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { truncateName } from '../../core/records/normalization.js';
import { analyzeColumn } from './columnAnalysis.js';
import { assertRowCountAllowed, LAYOUT_SCAN_ROW_COUNT } from './fileLimits.js';
import { listFooterRows } from './footers.js';
import { buildColumnNames, findHeaderRow } from './headers.js';
import { listNonEmptyCells } from './rows.js';

/**
 * @typedef {object} RowSource
 * @property {'csv' | 'xlsx' | 'vcard'} format
 * @property {import('./rows.js').Row[]} rows The rows that are not empty.
 * @property {boolean} isEncodingCertain
 * @property {string | null} [sheetName] Null unless there was a choice.
 * @property {string[]} [sheetNames]
 */

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const PREVIEW_ROW_COUNT = 5;
const ENCODING_SAMPLE_COUNT = 4;
const CHUNK_ROW_COUNT = 100;

/** Each upload starts a thread, which loads only the libraries of the file's format. */
async function readFile(buffer, options) {
  if (buffer.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    const { readXlsxFile } = await import('./xlsxFiles.js');
    return readXlsxFile(buffer, options);
  }
  const { readTextFile } = await import('./textFiles.js');
  return readTextFile(buffer, options);
}

function assertRowsPresent(rows) {
  if (rows.length === 0) {
    throw new ValidationError('EMPTY_FILE', 'file', 'file has no data rows');
  }
}

function splitAtHeader(rows, { headerAliases, hasHeader }) {
  const { index, isHeader } = findHeaderRow(rows.slice(0, LAYOUT_SCAN_ROW_COUNT), headerAliases);
  if (!(hasHeader ?? isHeader)) {
    return { titleRows: [], headerCells: [], bodyRows: rows };
  }

  const headerCells = rows[index].cells;
  // Files that were joined repeat their header.
  const repeatsHeader = ({ cells }) => cells[0] === headerCells[0] && isEqual(cells, headerCells);
  return {
    titleRows: rows.slice(0, index),
    headerCells,
    bodyRows: rows.slice(index + 1).filter((row) => !repeatsHeader(row)),
  };
}

function describeColumns({ format }, headerCells, dataRows) {
  const maxCellCount = maxBy(dataRows, (row) => row.cells.length).cells.length;
  // In CSV, a row wider than the header has an unquoted delimiter, and is rejected later.
  const columnCount =
    format === 'csv'
      ? headerCells.length || maxCellCount
      : Math.max(headerCells.length, maxCellCount);

  return buildColumnNames(headerCells, columnCount).map((name, index) => {
    const cells = dataRows.map((row) => row.cells[index] ?? '');
    return { name, ...analyzeColumn(listNonEmptyCells({ cells })) };
  });
}

/** Returns the first cells whose letters depend on the character set. */
function listEncodingSamples(dataRows) {
  const cells = dataRows.flatMap((row) => row.cells.filter((cell) => /\P{ASCII}/u.test(cell)));
  return [...new Set(cells)].slice(0, ENCODING_SAMPLE_COUNT).map(truncateName);
}

/**
 * Reads a CSV, XLSX or vCard file. This takes seconds for a large one; requests use parseImportFile.
 * @param {{ headerAliases: Set<string>, encoding?: string, sheetName?: string, hasHeader?: boolean }} options
 * @param {(rows: import('./rows.js').Row[]) => Promise<void>} saveChunk Receives the data rows.
 */
export async function readTable(buffer, options, saveChunk) {
  const source = await readFile(buffer, options);
  assertRowsPresent(source.rows);

  const { titleRows, headerCells, bodyRows } = splitAtHeader(source.rows, options);
  const footerRows = listFooterRows(bodyRows);
  const dataRows = bodyRows.slice(0, bodyRows.length - footerRows.length);
  assertRowsPresent(dataRows);
  assertRowCountAllowed(dataRows.length);

  for (const rows of chunk(dataRows, CHUNK_ROW_COUNT)) {
    await saveChunk(rows);
  }

  const columns = describeColumns(source, headerCells, dataRows);
  return {
    format: source.format,
    columns,
    rowCount: dataRows.length,
    hasHeader: headerCells.length > 0,
    preview: dataRows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({ cells }) =>
        columns.map((_column, index) => truncateName(String(cells[index] ?? ''))),
      ),
    skippedLines: [...titleRows, ...footerRows].map((row) =>
      truncateName(listNonEmptyCells(row).join(', ')),
    ),
    sheetName: source.sheetName ?? null,
    sheetNames: source.sheetNames ?? [],
    encodingSamples: source.isEncodingCertain ? [] : listEncodingSamples(dataRows),
  };
}
