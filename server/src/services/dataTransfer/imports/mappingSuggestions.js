import { isValidPhoneNumber } from 'libphonenumber-js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { toComparableText } from '../../core/records/normalization.js';
import { getCustomFieldHeader } from '../exports/exportColumns.js';
import { listNormalizedHeaders, normalizeHeader } from '../importFiles/headers.js';

// Matches the unit of "Amount (EUR)".
const CURRENCY_SUFFIX_PATTERN = /\([A-Z]{3}\)$/;

function toComparableHeader(header) {
  return toComparableText(header).replace(/[\s_?:*-]/g, '');
}

function suggestField(fields, columnName) {
  const customField = fields.find(
    (candidate) =>
      candidate.name &&
      toComparableHeader(getCustomFieldHeader(candidate)) === toComparableHeader(columnName),
  );
  const headers = listNormalizedHeaders(columnName.replace(CURRENCY_SUFFIX_PATTERN, ''));
  const standardFields = headers.map((header) =>
    fields.find(
      ({ aliases, headerPattern }) => aliases?.includes(header) || headerPattern?.test(header),
    ),
  );
  return [customField, ...standardFields].find(Boolean)?.field ?? null;
}

/** Lists the fields that a column's values or a vague header suggest, with their conditions. */
function listFallbacks(fields, { preview, hasHeader }) {
  const hasOnly = (isExpectedCell) => (_column, index) => {
    const cells = preview.map((row) => row[index]).filter(Boolean);
    return cells.length > 0 && cells.every((cell) => isExpectedCell(cell));
  };
  // Under an unknown header, such as "Referred by", an address can be another person's.
  const hasOwnEmails = !hasHeader || preview[0].length === 1;

  return [
    ...fields.map(({ field, fallbackAliases = [] }) => ({
      field,
      matchesColumn: ({ name }) => fallbackAliases.includes(normalizeHeader(name)),
    })),
    // A form's export has its questions as headers, and a list of addresses has none.
    { field: 'phone', matchesColumn: hasOnly(isValidPhoneNumber) },
    {
      field: 'email',
      matchesColumn: hasOnly((cell) => hasOwnEmails && matchesSchema('Email', cell)),
    },
  ];
}

/** Mail tools call the subscription "Status", or name its column after the list. */
function hasUnsubscribedCell({ distinctTexts }) {
  return distinctTexts.some((text) => /^(?:unsubscribed|opted[ _-]?out)$/i.test(text));
}

export function suggestMapping(fields, parsedFile) {
  const { columns } = parsedFile;
  const suggestions = columns.map(({ name }) => suggestField(fields, name));
  const hasField = (fieldName) => fields.some(({ field }) => field === fieldName);

  for (const { field, matchesColumn } of listFallbacks(fields, parsedFile)) {
    const columnIndex = columns.findIndex(
      (column, index) => suggestions[index] === null && matchesColumn(column, index),
    );
    if (columnIndex !== -1 && hasField(field) && !suggestions.includes(field)) {
      suggestions[columnIndex] = field;
    }
  }

  return Object.fromEntries(
    columns.map((column, index) => {
      const isEmailStatus =
        [null, 'status'].includes(suggestions[index]) &&
        hasField('emailStatus') &&
        hasUnsubscribedCell(column);
      return [column.name, isEmailStatus ? 'emailStatus' : suggestions[index]];
    }),
  );
}
