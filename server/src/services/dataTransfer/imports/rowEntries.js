import { parseCustomFieldText } from '../../core/customFields/customFieldText.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { MAX_NAME_LENGTH, normalizeTags, truncateName } from '../../core/records/normalization.js';
import { MULTI_VALUE_SEPARATOR, splitListItems } from '../../core/text/spreadsheetText.js';

/**
 * One row on its way through an import.
 * @typedef {object} Entry
 * @property {import('../importFiles/rows.js').Row} row
 * @property {object} values The typed values by import field, with `tags` and `customFields`.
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

const MISSING_VALUE_PATTERN = /^(?:[-–—?]+|#?n\/?a|nan|null|none|\\N|\(no value\))$/i;
const EMAIL_SEPARATOR_PATTERN = /:::|[,;\n]/;
const NAMED_EMAIL_PATTERN = /<([^<>]+)>/g;
const ROUNDED_NUMBER_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;

// Meta writes "p:+14155550101", and Google labels every contact "* myContacts".
const PHONE_PREFIX_PATTERN = /^(?:p|tel):/i;
const SYSTEM_LABEL_PATTERN = /^\* (?:my ?contacts|starred)$/i;

/** Reports that the row is imported without the value of `field`, and keeps that value. */
export function addWarning(entry, code, field) {
  const source = entry.sources[field];
  entry.warnings.push({ code, ...source });
  if (source) {
    entry.unusedValues.push({ name: source.column, value: source.value });
  }
}

export function addError(entry, code, field) {
  entry.errors.push({ code, ...entry.sources[field] });
}

function splitEmails(text) {
  const namedEmails = [...text.matchAll(NAMED_EMAIL_PATTERN)].map(([, email]) => email);
  const emails = namedEmails.length > 0 ? namedEmails : text.split(EMAIL_SEPARATOR_PATTERN);
  return emails.map((email) => email.trim().replace(/^mailto:/i, ''));
}

function splitPhones(text) {
  return text.split(MULTI_VALUE_SEPARATOR).map((phone) => phone.replace(PHONE_PREFIX_PATTERN, ''));
}

/** Names are exempt from MISSING_VALUE_PATTERN: Na and Null are surnames. */
function listTextValues(field, text) {
  if (field !== 'email' && field !== 'phone') {
    return [text];
  }
  const values = field === 'email' ? splitEmails(text) : splitPhones(text);
  return values.filter((value) => value !== '' && !MISSING_VALUE_PATTERN.test(value));
}

/** Stores the field's first value and returns true; any later one goes to `unusedValues`. */
function storeValue(entry, { name, target }, text, value) {
  const source = entry.sources[target.field];
  if (source) {
    if (source.value !== text) {
      entry.unusedValues.push({ name, value: text });
    }
    return false;
  }

  entry.sources[target.field] = { column: name, value: text };
  if (target.id) {
    entry.values.customFields[target.id] = value;
  } else {
    entry.values[target.field] = value;
  }
  return true;
}

function readTextCell(entry, column, cellText) {
  for (const text of listTextValues(column.target.field, cellText)) {
    const value = text.length > MAX_NAME_LENGTH ? truncateName(text) : text;
    if (storeValue(entry, column, text, value) && value !== text) {
      addWarning(entry, 'VALUE_SHORTENED', column.target.field);
    }
  }
}

function readTypedCell(entry, column, cell) {
  const text = String(cell);
  const isNumberCell = typeof cell === 'number' && column.target.type === 'number';
  const value = isNumberCell ? cell : parseCustomFieldText(column.target, text, column);

  if (value !== undefined) {
    storeValue(entry, column, text, value);
  } else if (MISSING_VALUE_PATTERN.test(text)) {
    entry.unusedValues.push({ name: column.name, value: text });
  } else {
    entry.errors.push({
      code: ERROR_CODE_BY_TYPE[column.target.type],
      column: column.name,
      value: text,
    });
  }
}

function readCell(entry, column, cell) {
  if (column.target.field === 'tags') {
    const tags = splitListItems(String(cell)).filter((tag) => !SYSTEM_LABEL_PATTERN.test(tag));
    entry.values.tags = entry.values.tags.concat(tags.map(truncateName));
  } else if (column.target.type === 'text') {
    readTextCell(entry, column, String(cell));
  } else {
    readTypedCell(entry, column, cell);
  }
}

function validateCommonValues(entry) {
  const { email, phone, tags } = entry.values;
  if (email && !matchesSchema('Email', email)) {
    addError(entry, 'INVALID_EMAIL', 'email');
  }
  if (!matchesSchema('Tags', tags)) {
    addError(entry, 'TOO_MANY_TAGS');
  }
  if (ROUNDED_NUMBER_PATTERN.test(phone)) {
    addWarning(entry, 'PHONE_ROUNDED', 'phone');
    delete entry.values.phone;
  }
}

/**
 * @param {string | null} importTag The tag that the import adds to every record.
 * @returns {Entry}
 */
export function readEntry(row, mappedColumns, importTag) {
  const entry = {
    row,
    values: { tags: [], customFields: {} },
    sources: {},
    errors: [],
    warnings: [],
    unusedValues: [],
  };

  for (const column of mappedColumns) {
    const cell = row.cells[column.index] ?? '';
    if (cell !== '') {
      readCell(entry, column, cell);
    }
  }
  entry.values.tags = normalizeTags([...entry.values.tags, importTag ?? '']);

  validateCommonValues(entry);
  return entry;
}
