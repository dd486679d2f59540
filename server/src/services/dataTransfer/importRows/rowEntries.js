import { parseCustomFieldText } from '../../core/customFields/customFieldText.js';
import { MAX_NAME_LENGTH } from '../../core/records/normalization.js';
import { parseInstant } from '../../core/text/dateText.js';
import { addWarning } from './entryIssues.js';

/**
 * One row on its way through an import.
 * @typedef {object} Entry
 * @property {import('../importFiles/rows.js').Row} row
 * @property {object} values The typed values by import field, with `customFields`.
 * @property {Record<string, { column: string, value: string }>} sources The cell of each field.
 * @property {object[]} errors Issues that reject the row.
 * @property {object[]} warnings Issues with which the row is still imported.
 * @property {{ name: string, value: string }[]} unusedValues Kept in a note on the record.
 */

const ERROR_CODE_BY_TYPE = {
  number: 'INVALID_NUMBER',
  date: 'INVALID_DATE',
  choice: 'INVALID_CHOICE',
  boolean: 'INVALID_BOOLEAN',
};

const MISSING_VALUE_PATTERN = /^(?:[-–—?]*|#?n\/?a|nan|null|none|\\N|\(no value\))$/i;

/** Not for names: Na and Null are surnames. */
export function isMissingValue(text) {
  return MISSING_VALUE_PATTERN.test(text);
}

export function truncateText(text, maxLength) {
  return text.length > maxLength ? [...text].slice(0, maxLength).join('') : text;
}

/** Stores the field's first value and returns true; any later one goes to `unusedValues`. */
function storeValue(entry, { name, target }, text, value) {
  const source = entry.sources[target.field];
  if (source && !target.isRepeatable) {
    if (source.value !== text) {
      entry.unusedValues.push({ name, value: text });
    }
    return false;
  }

  entry.sources[target.field] ??= { column: name, value: text };
  if (target.id) {
    entry.values.customFields[target.id] = value;
  } else if (target.isRepeatable) {
    entry.values[target.field] ??= [];
    entry.values[target.field].push(value);
  } else {
    entry.values[target.field] = value;
  }
  return !source;
}

function skipCell(entry, { name }, text, warningCode) {
  entry.unusedValues.push({ name, value: text });
  if (warningCode && !isMissingValue(text)) {
    entry.warnings.push({ code: warningCode, column: name, value: text });
  }
}

function readTextCell(entry, column, cellText) {
  const { field, splitCell, maxLength = MAX_NAME_LENGTH } = column.target;
  for (const text of splitCell?.(cellText) ?? [cellText]) {
    const value = truncateText(text, maxLength);
    if (storeValue(entry, column, text, value) && value !== text) {
      addWarning(entry, 'VALUE_SHORTENED', field);
    }
  }
}

function readOptionCell(entry, column, text) {
  const value = column.resolveValue(text);
  if (value === null) {
    skipCell(entry, column, text, column.target.warningCode);
  } else {
    storeValue(entry, column, text, value);
  }
}

function readTypedCell(entry, column, cell, timeZone) {
  const { type, hasTime, warningCode } = column.target;
  const text = String(cell);
  const isNumberCell = typeof cell === 'number' && type === 'number';
  const value = isNumberCell ? cell : parseCustomFieldText(column.target, text, column);

  if (value !== undefined) {
    storeValue(entry, column, text, hasTime ? parseInstant(value, text, timeZone) : value);
  } else if (warningCode || isMissingValue(text)) {
    skipCell(entry, column, text, warningCode);
  } else {
    entry.errors.push({ code: ERROR_CODE_BY_TYPE[type], column: column.name, value: text });
  }
}

function readCell(entry, column, cell, timeZone) {
  if (column.target.isNote) {
    skipCell(entry, column, String(cell));
  } else if (column.resolveValue) {
    readOptionCell(entry, column, String(cell));
  } else if (column.target.type === 'text') {
    readTextCell(entry, column, String(cell));
  } else {
    readTypedCell(entry, column, cell, timeZone);
  }
}

/**
 * @param {object[]} mappedColumns Each has its `index` and its `target` field. A field with options
 *   also needs `resolveValue(text)`.
 * @returns {Entry}
 */
export function readEntry(row, mappedColumns, timeZone) {
  const entry = {
    row,
    values: { customFields: {} },
    sources: {},
    errors: [],
    warnings: [],
    unusedValues: [],
  };

  for (const column of mappedColumns) {
    const cell = row.cells[column.index] ?? '';
    if (cell !== '') {
      readCell(entry, column, cell, timeZone);
    }
  }
  return entry;
}
