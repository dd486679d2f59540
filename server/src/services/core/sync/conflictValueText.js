import { findPropertySchema } from '../records/contractSchemas.js';
import { formatFieldName } from '../text/fieldText.js';
import { formatEnumValue } from '../text/spreadsheetText.js';
import { formatInstant } from '../workspaces/workspaceTime.js';

const LOCALE = 'en-US';

function formatAmount(amount, { currency }) {
  const options = { style: 'currency', currency, trailingZeroDisplay: 'stripIfInteger' };
  return Number(amount).toLocaleString(LOCALE, options);
}

function formatCalendarDate(date) {
  return new Date(date).toLocaleDateString(LOCALE, { timeZone: 'UTC', dateStyle: 'medium' });
}

// The keys are a schema's formats and a custom field's types, besides "amount" and "enum".
const FORMAT_FUNCTION_BY_VALUE_TYPE = {
  amount: formatAmount,
  date: formatCalendarDate,
  'date-time': (instant, workspace) => formatInstant(workspace, instant),
  enum: formatEnumValue,
  number: (number) => Number(number).toLocaleString(LOCALE, { maximumFractionDigits: 20 }),
};

export function findValueType({ schemaName, decimalFields = [] }, field) {
  if (decimalFields.includes(field)) {
    return field.endsWith('Percent') ? 'number' : 'amount';
  }
  const schema = findPropertySchema(schemaName, field);
  return schema?.enum ? 'enum' : schema?.format;
}

/**
 * Returns `value` as the app's screens show it, or "" for an empty one.
 * @param {{ workspace: object, namesById: Map<string, string>, valueType?: string }} options
 */
export function formatConflictValue(value, options) {
  const { workspace, namesById, valueType } = options;
  if (value === null || value === undefined) {
    return '';
  }
  if (valueType in FORMAT_FUNCTION_BY_VALUE_TYPE) {
    return FORMAT_FUNCTION_BY_VALUE_TYPE[valueType](value, workspace);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (Array.isArray(value)) {
    return value.map((element) => formatConflictValue(element, options)).join(', ');
  }
  if (typeof value === 'object') {
    return Object.entries(value)
      .map(([key, entry]) => `${formatFieldName(key)}: ${formatConflictValue(entry, options)}`)
      .join('; ');
  }
  return namesById.get(value) ?? String(value);
}
