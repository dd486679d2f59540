import { deburr, maxBy, range } from 'es-toolkit';
import { truncateName } from '../../core/records/normalization.js';
import { listFilledCells } from './rows.js';

// Pipedrive names a column "Person - Email - Work".
const ENTITY_PREFIX_PATTERN = /^(?:person|lead|deal)[\s_]*-[\s_]*/i;
const EMAIL_ADDRESS_PATTERN = /^[^\s@]+@[^\s@]+$/;

function toSpelling(text) {
  return deburr(text).toLowerCase().replace(/\P{L}/gu, '');
}

/** Returns the header's letters in lower case: first whole, then without an entity prefix. */
export function listHeaderSpellings(header) {
  const text = String(header);
  return [toSpelling(text), toSpelling(text.replace(ENTITY_PREFIX_PATTERN, ''))];
}

/** One known word among other values is data, such as a source of "Email", and counts as none. */
export function countKnownHeaders(row, knownSpellings) {
  const filledCells = listFilledCells(row);
  const knownCount = filledCells.filter((cell) =>
    listHeaderSpellings(cell).some((spelling) => knownSpellings.has(spelling)),
  ).length;
  return knownCount > 1 || filledCells.length === 1 ? knownCount : 0;
}

/**
 * Returns the index of the first row below any titles, and whether that row is a header.
 * @param {Set<string>} knownSpellings The spellings of the headers that have a field.
 */
export function locateHeader(firstRows, knownSpellings) {
  const maxFilledCount = Math.max(...firstRows.map((row) => listFilledCells(row).length));
  const candidateRows = firstRows.filter(
    (row) =>
      listFilledCells(row).length > maxFilledCount / 2 ||
      countKnownHeaders(row, knownSpellings) > 1,
  );

  const row = maxBy(candidateRows, (candidate) => countKnownHeaders(candidate, knownSpellings));
  const isHeader = !row.cells.some((cell) => EMAIL_ADDRESS_PATTERN.test(cell));
  return { index: firstRows.indexOf(row), isHeader };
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
