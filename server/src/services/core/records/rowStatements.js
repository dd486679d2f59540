import { hash } from 'node:crypto';
import { memoize, omit, pick } from 'es-toolkit';
import { DataTypes } from 'sequelize';
import { NotFoundError } from '../../../errors.js';
import { parseStatement, runStatement } from './statements.js';

// Prepared statements for a model's rows. A model's own methods build their SQL on every call, and
// PostgreSQL then plans it, which together cost several times more than executing it.

export const buildSelectList = memoize((model) =>
  Object.entries(model.getAttributes())
    .map(([name, attribute]) => `"${attribute.field}" AS "${name}"`)
    .join(', '),
);

const prepareStatement = memoize((sql) => ({ name: hash('sha1', sql), ...parseStatement(sql) }));

function executeStatement(context, sql, parameters) {
  return runStatement(context, prepareStatement(sql), parameters);
}

/**
 * Like queryRows, for a frequent statement whose best plan does not depend on its parameters. Each
 * connection keeps a plan for each distinct `sql`, so it must be constant text.
 */
export function queryPreparedRows(context, sql, parameters = {}) {
  return executeStatement(context, sql, { workspaceId: context.workspaceId, ...parameters });
}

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

  const [row] = await executeStatement(context, sql, parameters);
  return row ?? null;
}

function buildSelectSql(model, conditions, { lock } = {}) {
  return `SELECT ${buildSelectList(model)} FROM ${model.tableName}
    WHERE workspace_id = $workspaceId AND ${conditions.join(' AND ')} ${lock ? 'FOR UPDATE' : ''}`;
}

export function selectRow(context, model, values, options) {
  const sql = buildSelectSql(model, buildEqualities(model, Object.keys(values)), options);
  return queryRow(context, model, sql, values);
}

/** A subquery for the id of the lead or contact that has `emailSql` among its addresses. */
export function buildPersonIdSql(model, emailSql) {
  return `(SELECT record_id FROM person_emails
    WHERE workspace_id = $workspaceId AND entity = '${model.tableName}'
      AND person_emails.email = lower(${emailSql}))`;
}

export function selectRowByEmail(context, model, email, options) {
  const condition =
    'otherEmails' in model.getAttributes()
      ? `id = ${buildPersonIdSql(model, '$email')}`
      : 'lower(email) = lower($email)';
  const sql = buildSelectSql(model, [condition], options);
  return queryRow(context, model, sql, { email });
}

export function insertRow(context, model, values) {
  const names = listDefinedAttributes(model, { ...values, workspaceId: context.workspaceId });
  const sql = `INSERT INTO ${model.tableName} (${names.map((name) => getColumn(model, name))})
    VALUES (${names.map((name) => `$${name}`)}) RETURNING ${buildSelectList(model)}`;
  return queryRow(context, model, sql, values);
}

/** The rows travel as one JSON parameter, because bulkCreate builds a model instance for each. */
function buildBulkInsert(context, model, rows, defaults) {
  const rowNames = Object.keys(model.getAttributes()).filter(
    (name) => name in rows[0] && name !== 'workspaceId',
  );
  const sharedValues = { ...omit(defaults, rowNames), workspaceId: context.workspaceId };
  const sharedNames = listDefinedAttributes(model, sharedValues);

  const columns = [...sharedNames, ...rowNames].map((name) => getColumn(model, name));
  const inputColumns = rowNames.map((name) => `"${name}" ${model.getAttributes()[name].type}`);
  return {
    sql: `INSERT INTO ${model.tableName} (${columns})
      SELECT ${sharedNames.map((name) => `$${name}`)}, *
      FROM jsonb_to_recordset($rows) AS input (${inputColumns})`,
    parameters: { ...sharedValues, rows: JSON.stringify(rows) },
  };
}

/** @param {object} defaults Values for the attributes that the rows do not set. */
export async function insertRows(context, model, rows, defaults) {
  const { sql, parameters } = buildBulkInsert(context, model, rows, defaults);
  await executeStatement(context, sql, parameters);
}

/** Like insertRows, and returns the stored rows in the same order. */
export function insertAndSelectRows(context, model, rows, defaults) {
  const { sql, parameters } = buildBulkInsert(context, model, rows, defaults);
  return executeStatement(context, `${sql} RETURNING ${buildSelectList(model)}`, parameters);
}

/** Like insertAndSelectRows, and skips each row that violates a unique key. */
export function insertMissingRows(context, model, rows) {
  const { sql, parameters } = buildBulkInsert(context, model, rows, {});
  const suffix = `ON CONFLICT DO NOTHING RETURNING ${buildSelectList(model)}`;
  return executeStatement(context, `${sql} ${suffix}`, parameters);
}

/** Returns the row as `{ before, after }`. It reads both, since a caller's copy can be stale. */
export async function updateRow(context, model, id, values) {
  const names = listDefinedAttributes(model, values);
  const getOldAlias = (name) => `old.${name}`;
  const oldColumns = names.map((name) => `${getColumn(model, name)} AS "${getOldAlias(name)}"`);
  const condition = 'workspace_id = $workspaceId AND id = $id';

  const sql = `UPDATE ${model.tableName} SET ${buildEqualities(model, names)}
    FROM (SELECT ${oldColumns} FROM ${model.tableName} WHERE ${condition} FOR NO KEY UPDATE) AS old_row
    WHERE ${condition} RETURNING ${buildSelectList(model)}, old_row.*`;
  const row = await queryRow(context, model, sql, { ...values, id });
  if (!row) {
    throw new NotFoundError(`${model.name} "${id}" does not exist`);
  }

  const after = pick(row, Object.keys(model.getAttributes()));
  const oldValues = Object.fromEntries(names.map((name) => [name, row[getOldAlias(name)]]));
  return { before: { ...after, ...oldValues }, after };
}
