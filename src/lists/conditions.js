import { normalizeSearchText } from '../utils/search';

// These rules repeat the server's, in listConditions.js. The shared list cases hold both to them.

/** @typedef {{ field: string, operator: string, value?: unknown }} ListCondition */

const CUSTOM_FIELD_PREFIX = 'customFields.';

/** Returns the record's tags, or its value of a custom field, as a list. */
function listFieldValues(record, field) {
  if (field === 'tags') {
    return record.tags ?? [];
  }
  // An unsent edit can hold blank text, which the server stores as no value.
  const value = record.customFields?.[field.slice(CUSTOM_FIELD_PREFIX.length)] ?? '';
  return value === '' ? [] : [value];
}

function toComparableValue(value) {
  return typeof value === 'string' ? value.toLowerCase() : value;
}

function includesValue(values, operand) {
  return values.some((value) => toComparableValue(value) === toComparableValue(operand));
}

const PREDICATES_BY_OPERATOR = {
  equals: includesValue,
  not_equals: (values, operand) => !includesValue(values, operand),
  any_of: (values, operands) => operands.some((operand) => includesValue(values, operand)),
  contains: (values, text) =>
    values.some((value) => normalizeSearchText(String(value)).includes(normalizeSearchText(text))),
  at_least: ([value], bound) => typeof value === typeof bound && value >= bound,
  at_most: ([value], bound) => typeof value === typeof bound && value <= bound,
  present: (values) => values.length > 0,
  absent: (values) => values.length === 0,
};

/** @param {ListCondition[] | string} input The conditions, or their JSON text. */
export function buildConditionsMatcher(input) {
  const conditions = typeof input === 'string' ? JSON.parse(input) : input;

  return (record) =>
    conditions.every(({ field, operator, value }) =>
      PREDICATES_BY_OPERATOR[operator](listFieldValues(record, field), value),
    );
}
