import { removeTextPrefix } from '../../core/text/spreadsheetText.js';
import {
  assertColumnCountAllowed,
  assertRowCountAllowed,
  LAYOUT_SCAN_ROW_COUNT,
} from './fileLimits.js';

/**
 * @typedef {object} Row
 * @property {number} rowNumber As a spreadsheet numbers it, from 1.
 * @property {(string | number)[]} cells Without trailing blanks. Only XLSX has number cells.
 */

const INVISIBLE_CHARACTER_PATTERN = /[\0\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;

const NO_BREAK_SPACE_PATTERN = /[\u00A0\u202F]/g;
const DIVIDER_PATTERN = /^[-=_*`]{3,}$/;

// Some tools write ="0123" so that a spreadsheet keeps the leading zero.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

// Most cells are Latin text that normalizing would not change, and this test is much faster.
const PLAIN_TEXT_PATTERN = /^(?![ '=])[ -~\u00A1-\u024F]*(?<! )$/;

function normalizeCell(value) {
  if (typeof value === 'number' || (typeof value === 'string' && PLAIN_TEXT_PATTERN.test(value))) {
    return value;
  }

  const text = String(value ?? '')
    .toWellFormed()
    .normalize()
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(NO_BREAK_SPACE_PATTERN, ' ')
    .trim();
  return removeTextPrefix(text.replace(TEXT_FORMULA_PATTERN, '$1'));
}

/** Adds a row to `rows`, unless it is empty or a divider line. */
export function appendRow(rows, rowNumber, values) {
  const allCells = values.map(normalizeCell);
  const cells = allCells.slice(0, allCells.findLastIndex((cell) => cell !== '') + 1);
  assertColumnCountAllowed(cells.length);
  // Titles and the footer do not count towards the limit.
  assertRowCountAllowed(rows.length - 2 * LAYOUT_SCAN_ROW_COUNT);

  if (!cells.every((cell) => DIVIDER_PATTERN.test(cell))) {
    rows.push({ rowNumber, cells });
  }
}

export function listNonEmptyCells(row) {
  return row.cells.filter((cell) => cell !== '');
}
