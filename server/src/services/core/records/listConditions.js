import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { ValidationError } from '../../../errors.js';
import { assertMatchesSchema } from './contractSchemas.js';
import { getCustomFieldId } from './fieldEdits.js';
import { buildHasTagSql, buildLikeSql } from './listFilters.js';

// The app repeats these rules in src/lists/conditions.js. The shared list cases hold both to them.

const ASCII_WITH_LETTER_PATTERN = /^(?=.*[a-z])[ -~]+$/i;

function buildTagSql({ operator, value }) {
  const buildersByOperator = {
    equals: () => buildHasTagSql(value),
    not_equals: () => `NOT ${buildHasTagSql(value)}`,
    any_of: () => value.map(buildHasTagSql).join(' OR '),
    present: () => "tags <> '{}'",
    absent: () => "tags = '{}'",
  };
  return buildersByOperator[operator]();
}

/**
 * Lets the trigram index of `search_text` find the candidates. That column has the values of text and
 * choice fields, but no number, date or boolean.
 */
function buildIndexedSql(operand) {
  const canMatchBoolean = ['true', 'false'].some((text) => text.includes(operand.toLowerCase()));
  return ASCII_WITH_LETTER_PATTERN.test(operand) && !canMatchBoolean
    ? buildLikeSql('%', operand)
    : 'true';
}

function buildCustomFieldSql({ field, operator, value }) {
  const keySql = sequelize.escape(getCustomFieldId(field));
  const jsonSql = `(custom_fields -> ${keySql})`;
  const textSql = `(custom_fields ->> ${keySql})`;

  const toJsonSql = (operand) => `${sequelize.escape(JSON.stringify(operand))}::jsonb`;
  // With AND in place of CASE, the planner expects no match, and sorts all of them for one page.
  const buildTextEqualitySql = (operand) => `${buildIndexedSql(operand)} AND
    CASE jsonb_typeof(${jsonSql}) WHEN 'string' THEN lower(${textSql}) = lower(${sequelize.escape(operand)}) END`;
  const buildEqualitySql = (operand) =>
    typeof operand === 'string'
      ? buildTextEqualitySql(operand)
      : `${jsonSql} = ${toJsonSql(operand)}`;
  // JSON values of different types also have an order.
  const buildBoundSql = (comparator) =>
    `jsonb_typeof(${jsonSql}) = '${typeof value}' AND ${jsonSql} ${comparator} ${toJsonSql(value)}`;

  const buildersByOperator = {
    equals: () => buildEqualitySql(value),
    not_equals: () => `(${buildEqualitySql(value)}) IS NOT TRUE`,
    any_of: () => value.map(buildEqualitySql).join(' OR '),
    contains: () => `${buildIndexedSql(value)} AND
      strpos(normalize_search_text(${textSql}), normalize_search_text(${sequelize.escape(value)})) > 0`,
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
