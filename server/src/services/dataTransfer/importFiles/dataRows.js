import { isEqual } from 'es-toolkit';
import { LAYOUT_SCAN_ROW_COUNT } from './fileLimits.js';
import { listFooterRows } from './footers.js';
import { findHeaderRow } from './headers.js';

function splitAtHeader(firstRows, { headerAliases, hasHeader }) {
  const { index, isHeader } = findHeaderRow(firstRows, headerAliases);
  if (!(hasHeader ?? isHeader)) {
    return { titleRows: [], headerCells: [], bodyRows: firstRows };
  }
  return {
    titleRows: firstRows.slice(0, index),
    headerCells: firstRows[index].cells,
    bodyRows: firstRows.slice(index + 1),
  };
}

/**
 * Separates a file's data rows from its titles, header and footer. It holds only the rows at the
 * two ends. Call `addRow` with each row and then `flushRows`, which returns what was not data.
 */
export function createDataRowFilter(options, handleDataRow) {
  const firstRows = [];
  const lastRows = [];
  let layout;

  function addBodyRow(row) {
    const { headerCells } = layout;
    // Files that were joined repeat their header.
    if (row.cells[0] === headerCells[0] && isEqual(row.cells, headerCells)) {
      return;
    }

    lastRows.push(row);
    // listFooterRows also reads the row above the footer.
    if (lastRows.length > LAYOUT_SCAN_ROW_COUNT + 1) {
      handleDataRow(lastRows.shift());
    }
  }

  function detectLayout() {
    layout = splitAtHeader(firstRows, options);
    layout.bodyRows.forEach(addBodyRow);
  }

  function addRow(row) {
    if (layout) {
      addBodyRow(row);
      return;
    }
    firstRows.push(row);
    if (firstRows.length === LAYOUT_SCAN_ROW_COUNT) {
      detectLayout();
    }
  }

  function flushRows() {
    if (firstRows.length === 0) {
      return { headerCells: [], skippedRows: [] };
    }
    if (!layout) {
      detectLayout();
    }

    const footerRows = listFooterRows(lastRows);
    lastRows.slice(0, lastRows.length - footerRows.length).forEach(handleDataRow);
    return { headerCells: layout.headerCells, skippedRows: [...layout.titleRows, ...footerRows] };
  }

  return { addRow, flushRows };
}
