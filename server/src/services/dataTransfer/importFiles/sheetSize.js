import {
  assertColumnCountAllowed,
  assertRowCountAllowed,
  buildLimitError,
  LAYOUT_SCAN_ROW_COUNT,
  MAX_CELL_COUNT,
  MAX_EMPTY_ROW_COUNT,
} from './fileLimits.js';

// Matches the start tag of a row or a cell: <row r="7">, <c r="B7" t="s">.
const POSITION_PATTERN = /<(?:\w+:)?(?:row|c)\s[^<>]{0,200}?\br=["']([A-Z]*)(\d+)["']([^<>]*)/g;

function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function assertCellCountAllowed(rowCount, columnCount) {
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    assertColumnCountAllowed(columnCount);
    throw buildLimitError('FILE_TOO_LARGE', `A sheet must span at most ${MAX_CELL_COUNT} cells`);
  }
}

/**
 * read-excel-file fills the whole rectangle up to a sheet's last cell, which takes seconds to
 * exhaust the parser thread's heap. The returned function takes one sheet's XML chunks in order and
 * throws for such a sheet. The heap limit still bounds a file whose markup this check misses.
 */
export function createSheetSizeCheck() {
  let nonEmptyRowCount = 0;
  let lastNonEmptyRowNumber = 0;
  let columnCount = 0;

  return function assertSheetSizeAllowed(xmlChunk) {
    for (const [, letters, digits, tagEnd] of xmlChunk.matchAll(POSITION_PATTERN)) {
      const rowNumber = Number(digits);
      assertRowCountAllowed(rowNumber - MAX_EMPTY_ROW_COUNT);

      if (letters && !tagEnd.endsWith('/')) {
        nonEmptyRowCount += rowNumber === lastNonEmptyRowNumber ? 0 : 1;
        lastNonEmptyRowNumber = rowNumber;
        columnCount = Math.max(columnCount, parseColumnNumber(letters));

        assertRowCountAllowed(nonEmptyRowCount - 2 * LAYOUT_SCAN_ROW_COUNT);
        assertCellCountAllowed(rowNumber, columnCount);
      }
    }
  };
}
