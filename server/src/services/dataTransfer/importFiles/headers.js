import { deburr, maxBy, range, sum } from 'es-toolkit';
import { truncateName } from '../../core/records/normalization.js';
import { listNonEmptyCells } from './rows.js';

// Pipedrive names a column "Person - Email - Work".
const ENTITY_PREFIX_PATTERN = /^(?:person|lead|deal|activity|note)[\s_]*-[\s_]*/i;
const EMAIL_ADDRESS_PATTERN = /^[^\s@]+@[^\s@]+$/;

// The forms that tell a value from a column's name, with the weight of that evidence.
const VALUE_FORMS = [
  { pattern: EMAIL_ADDRESS_PATTERN, weight: 2 },
  { pattern: /^[^\p{L}\d]*\d\P{L}*$/u, weight: 2 },
  { pattern: /^\p{Lu}\S* (?:\S+ ){0,3}\p{Lu}\S*$/u, weight: 1 },
];

export function normalizeHeader(text) {
  return deburr(text).toLowerCase().replace(/\P{L}/gu, '');
}

/** Returns the header's letters in lower case: first whole, then without an entity prefix. */
export function listNormalizedHeaders(header) {
  const text = String(header);
  return [normalizeHeader(text), normalizeHeader(text.replace(ENTITY_PREFIX_PATTERN, ''))];
}

function isKnownHeader(cell, headerAliases) {
  return listNormalizedHeaders(cell).some((header) => headerAliases.has(header));
}

/** One known word among other values is data, such as a source of "Email", and counts as none. */
export function countMatchingHeaders(row, headerAliases) {
  const nonEmptyCells = listNonEmptyCells(row);
  const matchCount = nonEmptyCells.filter((cell) => isKnownHeader(cell, headerAliases)).length;
  // Split at another delimiter, "Email,Status" is one cell that reads like the header "Email status".
  const isOnlyColumn = nonEmptyCells.length === 1 && !/[,;\t|]/.test(nonEmptyCells[0]);
  return matchCount > 1 || isOnlyColumn ? matchCount : 0;
}

/** Positive when `cell` lacks the form that most cells below it have, negative when it has it. */
function scoreHeaderCell(cell, cellsBelow) {
  const form = VALUE_FORMS.find(
    ({ pattern }) =>
      cellsBelow.filter((below) => pattern.test(below)).length > cellsBelow.length / 2,
  );
  if (!form || cell === '') {
    return 0;
  }
  return form.pattern.test(cell) ? -form.weight : form.weight;
}

/** In doubt the row is data, so that no record is lost. */
function isHeaderRow(row, rowsBelow, headerAliases) {
  if (row.cells.some((cell) => EMAIL_ADDRESS_PATTERN.test(cell))) {
    return false;
  }

  const scores = row.cells.map((cell, index) => {
    const cellsBelow = rowsBelow.map(({ cells }) => cells[index]).filter(Boolean);
    return isKnownHeader(cell, headerAliases) ? 2 : scoreHeaderCell(cell, cellsBelow);
  });
  return countMatchingHeaders(row, headerAliases) > 0 || sum(scores) > 0;
}

/**
 * Returns the index of the first row below any titles, and whether that row is a header.
 * @param {Set<string>} headerAliases The aliases of the headers that have a field.
 */
export function findHeaderRow(firstRows, headerAliases) {
  const maxNonEmptyCount = Math.max(...firstRows.map((row) => listNonEmptyCells(row).length));
  const candidateRows = firstRows.filter(
    (row) =>
      listNonEmptyCells(row).length > maxNonEmptyCount / 2 ||
      countMatchingHeaders(row, headerAliases) > 1,
  );

  const row = maxBy(candidateRows, (candidate) => countMatchingHeaders(candidate, headerAliases));
  const index = firstRows.indexOf(row);
  return { index, isHeader: isHeaderRow(row, firstRows.slice(index + 1), headerAliases) };
}

/** Names blank headers and numbers repeated ones, because a mapping is keyed by column name. */
export function buildColumnNames(headerCells, columnCount) {
  const columnNames = new Set();
  for (const index of range(columnCount)) {
    const header = truncateName(String(headerCells[index] ?? '')).replace(/\s+/g, ' ');
    const baseName = header || `Column ${index + 1}`;

    let columnName = baseName;
    for (let repeatCount = 2; columnNames.has(columnName); repeatCount += 1) {
      columnName = `${baseName} (${repeatCount})`;
    }
    columnNames.add(columnName);
  }
  return [...columnNames];
}
