import { deburr, maxBy, range } from 'es-toolkit';
import { truncateName } from '../../core/records/normalization.js';
import { listNonEmptyCells } from './rows.js';

// Pipedrive names a column "Person - Email - Work".
const ENTITY_PREFIX_PATTERN = /^(?:person|lead|deal)[\s_]*-[\s_]*/i;
const EMAIL_ADDRESS_PATTERN = /^[^\s@]+@[^\s@]+$/;

function normalizeHeader(text) {
  return deburr(text).toLowerCase().replace(/\P{L}/gu, '');
}

/** Returns the header's letters in lower case: first whole, then without an entity prefix. */
export function listNormalizedHeaders(header) {
  const text = String(header);
  return [normalizeHeader(text), normalizeHeader(text.replace(ENTITY_PREFIX_PATTERN, ''))];
}

/** One known word among other values is data, such as a source of "Email", and counts as none. */
export function countMatchingHeaders(row, headerAliases) {
  const nonEmptyCells = listNonEmptyCells(row);
  const matchCount = nonEmptyCells.filter((cell) =>
    listNormalizedHeaders(cell).some((normalizedHeader) => headerAliases.has(normalizedHeader)),
  ).length;
  return matchCount > 1 || nonEmptyCells.length === 1 ? matchCount : 0;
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
