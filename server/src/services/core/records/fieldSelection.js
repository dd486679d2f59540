import { difference, pick } from 'es-toolkit';
import { DataTypes } from 'sequelize';
import { ValidationError } from '../../../errors.js';
import { listSchemaProperties } from './contractSchemas.js';

/** Throws ValidationError unless the entity's OpenAPI schema lists each of `fields`. */
export function assertFieldsExist({ schemaName }, fields) {
  const unknownFields = difference(fields, listSchemaProperties(schemaName));
  if (unknownFields.length > 0) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'fields',
      `fields must name properties of ${schemaName}, received "${unknownFields[0]}"`,
    );
  }
}

/** Returns the whole `records` when `fields` is undefined. */
export function pickFields(records, fields) {
  return fields ? records.map((record) => pick(record, fields)) : records;
}

/** Returns the column in the form that JSON.stringify gives its value in a row. */
function buildValueSql({ field: column, type }) {
  if (type instanceof DataTypes.DATE) {
    return `to_char("${column}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  const isNumericString = type instanceof DataTypes.DECIMAL || type instanceof DataTypes.BIGINT;
  return isNumericString ? `"${column}"::text` : `"${column}"`;
}

/** An expression for a row's `fields` as JSON text, without those that `model` does not store. */
export function buildFieldsJsonSql(model, fields) {
  const attributes = model.getAttributes();
  const columns = [...new Set(fields)]
    .filter((field) => Object.hasOwn(attributes, field))
    .map((field) => `${buildValueSql(attributes[field])} AS "${field}"`);
  return `(SELECT row_to_json(selected_fields)::text FROM (SELECT ${columns}) AS selected_fields)`;
}
