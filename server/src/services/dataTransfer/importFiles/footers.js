import { dropWhile, takeRightWhile } from 'es-toolkit';
import { LAYOUT_SCAN_ROW_COUNT } from './fileLimits.js';
import { listNonEmptyCells } from './rows.js';

const TOTAL_LABEL_PATTERN = /^(?:grand |sub)?totals?(?:$|:| \(| \d| records| rows)/i;
const TOTAL_VALUE_PATTERN = /^(?:sum|count|avg|[A-Z]{0,3}\P{L}+)$/iu;
const FOOTER_NOTICE_PATTERN =
  /^(?:confidential|copyright|©|(?:generated|exported|printed) |end of |page \d|source:|\(?\d+ (?:rows|records))/i;

function isTotalRow(row) {
  const [label, ...values] = listNonEmptyCells(row);
  return (
    TOTAL_LABEL_PATTERN.test(label) && values.every((value) => TOTAL_VALUE_PATTERN.test(value))
  );
}

function isFooterMarker(row) {
  return isTotalRow(row) || FOOTER_NOTICE_PATTERN.test(listNonEmptyCells(row)[0]);
}

/**
 * A footer ends the file with totals and one-cell rows, and has a total or a notice. It starts
 * after an empty row or with a total's values, since "Total" alone can also be a company.
 */
export function listFooterRows(rows) {
  const lastRows = takeRightWhile(
    rows.slice(1).slice(-LAYOUT_SCAN_ROW_COUNT),
    (row) => listNonEmptyCells(row).length === 1 || isTotalRow(row),
  );
  const rowNumbers = new Set(rows.slice(-LAYOUT_SCAN_ROW_COUNT - 1).map((row) => row.rowNumber));

  const footerRows = dropWhile(lastRows, (row) => {
    const followsEmptyRow = !rowNumbers.has(row.rowNumber - 1);
    const hasTotalValues = isFooterMarker(row) && /\d/.test(row.cells.join());
    return !followsEmptyRow && !hasTotalValues;
  });
  return footerRows.some(isFooterMarker) ? footerRows : [];
}
