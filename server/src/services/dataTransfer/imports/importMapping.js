import { ValidationError } from '../../../errors.js';
import { hasPermission } from '../../core/access/permissions.js';
import { listCustomFields } from '../../core/customFields/customFields.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';
import { listNormalizedHeaders } from '../importFiles/headers.js';
import { findImporter, IMPORTERS } from '../importers/importers.js';
import { REJECTION_HEADERS } from './rejectedRows.js';

/** Lists the fields that a column can be mapped to. A custom field comes with its definition. */
export async function listImportFields(context, entityName) {
  const standardFields = Object.entries(findImporter(entityName).fields)
    .map(([field, definition]) => ({ field, type: 'text', isIdentifying: false, ...definition }))
    .filter(({ permission }) => !permission || hasPermission(context, permission));

  const customFields = await listCustomFields(context, entityName);
  return [
    ...standardFields,
    ...customFields.map((customField) => ({
      ...customField,
      field: getCustomFieldPath(customField),
      isIdentifying: false,
    })),
  ];
}

/** Covers every entity, so that a header row is found in a file of another kind of record too. */
export function collectHeaderAliases(fields) {
  const standardAliases = IMPORTERS.flatMap((importer) =>
    Object.values(importer.fields).flatMap(({ aliases, fallbackAliases = [] }) => [
      ...aliases,
      ...fallbackAliases,
    ]),
  );
  const otherHeaders = [...REJECTION_HEADERS, ...fields.flatMap(({ name }) => name ?? [])];
  return new Set(
    [...standardAliases, ...otherHeaders.flatMap(listNormalizedHeaders)].filter(Boolean),
  );
}

/** Lists each mapped column with its `index` and its `target` field, while that field exists. */
export function listMappedColumns({ columns, mapping }, fields) {
  return columns
    .map((column, index) => ({
      ...column,
      index,
      target: fields.find(({ field }) => field === mapping[column.name]),
    }))
    .filter((column) => column.target);
}

/** Returns the columns with the user's answers in place of the inferred formats. */
export function applyFormatOverrides(columns, { dateOrders = {}, decimalSeparators = {} }) {
  return columns.map((column) => ({
    ...column,
    dateOrder: dateOrders[column.name] ?? column.dateOrder,
    decimalSeparator: decimalSeparators[column.name] ?? column.decimalSeparator,
  }));
}

function assertFormatUnambiguous({
  name,
  target,
  dateOrder,
  ambiguousDate,
  decimalSeparator,
  ambiguousNumber,
}) {
  if (target.type === 'date' && ambiguousDate && !dateOrder) {
    throw new ValidationError(
      'DATE_ORDER_REQUIRED',
      name,
      `dateOrders must have column "${name}", because "${ambiguousDate.text}" is ambiguous`,
    );
  }
  if (target.type === 'number' && ambiguousNumber && !decimalSeparator) {
    throw new ValidationError(
      'DECIMAL_SEPARATOR_REQUIRED',
      name,
      `decimalSeparators must have column "${name}", because "${ambiguousNumber.text}" is ambiguous`,
    );
  }
}

export function assertMappingValid({ columns, mapping }, fields) {
  const mappedColumns = listMappedColumns({ columns, mapping }, fields);
  const mappedNames = new Set(mappedColumns.map((column) => column.name));

  for (const [columnName, field] of Object.entries(mapping)) {
    if (field && !mappedNames.has(columnName)) {
      throw new ValidationError(
        'INVALID_MAPPING',
        'mapping',
        `mapping has an unknown column or field: "${columnName}" to "${field}"`,
      );
    }
  }

  if (!mappedColumns.some((column) => column.target.isIdentifying)) {
    const identifyingFields = fields
      .filter((field) => field.isIdentifying)
      .map(({ field }) => field);
    throw new ValidationError(
      'REQUIRED_FIELD_NOT_MAPPED',
      'mapping',
      `mapping must have a column for one of: ${identifyingFields.join(', ')}`,
    );
  }
  // An ambiguous cell of a field with a `warningCode` is reported with its row instead.
  mappedColumns.filter(({ target }) => !target.warningCode).forEach(assertFormatUnambiguous);
}
