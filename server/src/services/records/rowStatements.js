import { memoize } from 'es-toolkit';
import { DataTypes } from 'sequelize';
import { queryPreparedRows } from './transactions.js';

// Prepared statements for one row of a model. A model's own methods build their SQL on every call,
// and PostgreSQL then plans it, which together cost several times more than executing it.

export const buildSelectList = memoize((model) =>
  Object.entries(model.getAttributes())
    .map(([name, attribute]) => `"${attribute.field}" AS "${name}"`)
    .join(', '),
);

function getColumn(model, name) {
  return `"${model.getAttributes()[name].field}"`;
}

/** The model's order gives every call with the same attributes the same statement. */
function listDefinedAttributes(model, values) {
  return Object.keys(model.getAttributes()).filter((name) => values[name] !== undefined);
}

function buildEqualities(model, names) {
  return names.map((name) => `${getColumn(model, name)} = $${name}`);
}

async function queryRow(context, model, sql, values) {
  const parameters = {};
  for (const name of listDefinedAttributes(model, values)) {
    // node-postgres would send a JSON array as a PostgreSQL array.
    const isJson = model.getAttributes()[name].type instanceof DataTypes.JSONB;
    parameters[name] =
      isJson && values[name] !== null ? JSON.stringify(values[name]) : values[name];
  }
  parameters.workspaceId = context.workspaceId;

  const [row] = await queryPreparedRows(context, sql, parameters);
  return row ?? null;
}

function buildSelectSql(model, conditions, { lock } = {}) {
  return `SELECT ${buildSelectList(model)} FROM ${model.tableName}
    WHERE workspace_id = $workspaceId AND ${conditions.join(' AND ')} ${lock ? 'FOR UPDATE' : ''}`;
}

/** @param {{ id: string }} values The id, and any other values that the row must have. */
export function selectRow(context, model, values, options) {
  const sql = buildSelectSql(model, buildEqualities(model, Object.keys(values)), options);
  return queryRow(context, model, sql, values);
}

export function selectRowByEmail(context, model, email, options) {
  const sql = buildSelectSql(model, ['lower(email) = lower($email)'], options);
  return queryRow(context, model, sql, { email });
}

export function insertRow(context, model, values) {
  const names = listDefinedAttributes(model, { ...values, workspaceId: context.workspaceId });
  const sql = `INSERT INTO ${model.tableName} (${names.map((name) => getColumn(model, name))})
    VALUES (${names.map((name) => `$${name}`)}) RETURNING ${buildSelectList(model)}`;
  return queryRow(context, model, sql, values);
}

export function updateRow(context, model, id, values) {
  const assignments = buildEqualities(model, listDefinedAttributes(model, values));
  const sql = `UPDATE ${model.tableName} SET ${assignments}
    WHERE workspace_id = $workspaceId AND id = $id RETURNING ${buildSelectList(model)}`;
  return queryRow(context, model, sql, { ...values, id });
}
