import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { ValidationError } from '../../../errors.js';
import { assertMatchesSchema } from './contractSchemas.js';

// The app repeats these rules in src/lists/conditions.js. The shared list cases hold both to them.

const CUSTOM_FIELD_PREFIX = 'customFields.';

function buildTagSql({ operator, value }) {
  const buildHasTagSql = (tag) => `lower_tags(tags) @> lower_tags(ARRAY[${sequelize.escape(tag)}])`;

  const buildersByOperator = {
    equals: () => buildHasTagSql(value),
    not_equals: () => `NOT ${buildHasTagSql(value)}`,
    any_of: () => value.map(buildHasTagSql).join(' OR '),
    present: () => "tags <> '{}'",
    absent: () => "tags = '{}'",
  };
  return buildersByOperator[operator]();
}

function buildCustomFieldSql({ field, operator, value }) {
  const keySql = sequelize.escape(field.slice(CUSTOM_FIELD_PREFIX.length));
  const jsonSql = `(custom_fields -> ${keySql})`;
  const textSql = `(custom_fields ->> ${keySql})`;

  const toJsonSql = (operand) => `${sequelize.escape(JSON.stringify(operand))}::jsonb`;
  const buildEqualitySql = (operand) =>
    typeof operand === 'string'
      ? `jsonb_typeof(${jsonSql}) = 'string' AND lower(${textSql}) = lower(${sequelize.escape(operand)})`
      : `${jsonSql} = ${toJsonSql(operand)}`;
  // JSON values of different types also have an order.
  const buildBoundSql = (comparator) =>
    `jsonb_typeof(${jsonSql}) = '${typeof value}' AND ${jsonSql} ${comparator} ${toJsonSql(value)}`;

  const buildersByOperator = {
    equals: () => buildEqualitySql(value),
    not_equals: () => `(${buildEqualitySql(value)}) IS NOT TRUE`,
    any_of: () => value.map(buildEqualitySql).join(' OR '),
    contains: () =>
      `strpos(normalize_search_text(${textSql}), normalize_search_text(${sequelize.escape(value)})) > 0`,
    at_least: () => buildBoundSql('>='),
    at_most: () => buildBoundSql('<='),
    present: () => `${textSql} IS NOT NULL`,
    absent: () => `${textSql} IS NULL`,
  };
  return buildersByOperator[operator]();
}

/** @param {object} condition It must match the schema ListCondition. */
export function buildConditionSql(condition) {
  const buildSql = condition.field === 'tags' ? buildTagSql : buildCustomFieldSql;
  return `(${buildSql(condition)})`;
}

/**
 * Matches the records that meet all of `conditions`, on a table with `tags` and `custom_fields`.
 * @param {object[]} conditions They must match the schema ListConditions.
 */
export function buildConditionsWhere(conditions) {
  return { [Op.and]: conditions.map((condition) => literal(buildConditionSql(condition))) };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new ValidationError('VALIDATION_FAILED', 'conditions', 'conditions must be valid JSON');
  }
}

/** @param {string | object[]} input A query parameter is JSON text; stored filters hold an array. */
export function parseConditions(input) {
  const conditions = typeof input === 'string' ? parseJson(input) : input;
  assertMatchesSchema('ListFilters', { conditions });
  return conditions;
}
