import { sumBy } from 'es-toolkit';
import { removeTextPrefix } from '../../core/text/spreadsheetText.js';
import { assertColumnCountAllowed, assertRowLengthAllowed } from './fileLimits.js';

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

/** @returns {Row} */
export function buildRow(rowNumber, values) {
  const allCells = values.map(normalizeCell);
  const cells = allCells.slice(0, allCells.findLastIndex((cell) => cell !== '') + 1);
  assertColumnCountAllowed(cells.length);
  assertRowLengthAllowed(sumBy(cells, (cell) => cell.length ?? 0));
  return { rowNumber, cells };
}

/** True for an empty row and for a divider line. */
export function isBlankRow({ cells }) {
  return cells.every((cell) => DIVIDER_PATTERN.test(cell));
}

export function listNonEmptyCells(row) {
  return row.cells.filter((cell) => cell !== '');
}
