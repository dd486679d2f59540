import { isEqual, isUndefined, omitBy, pickBy } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { v7 as generateUuidV7 } from 'uuid';
import { ConflictError, NotFoundError } from '../../../errors.js';
import { validateCustomFields } from './customFieldValues.js';
import { mergeNestedChanges, stampFieldEdits } from './fieldEdits.js';
import {
  buildSelectList,
  insertRow,
  insertRows,
  selectRowByEmail,
  updateRow,
} from './rowStatements.js';

// These functions add the workspace and the transaction to each query and return plain rows.
// They check no permission; visibleRecords.js does.

function scopeQuery({ workspaceId, transaction }, where, options) {
  return { ...options, where: { [Op.and]: [{ workspaceId }, where] }, transaction, raw: true };
}

export function findRecords(context, model, where = {}, options = {}) {
  // Sequelize would otherwise copy and quote every attribute on each call.
  const attributes = [literal(buildSelectList(model))];
  return model.findAll(scopeQuery(context, where, { attributes, ...options }));
}

export function findRecord(context, model, where, options = {}) {
  return model.findOne(scopeQuery(context, where, options));
}

/** Throws NotFoundError unless the workspace has the record. */
export async function getRecord(context, model, id, options = {}) {
  const record = await findRecord(context, model, { id }, options);
  if (!record) {
    throw new NotFoundError(`${model.name} "${id}" does not exist`);
  }
  return record;
}

/** Compares without regard to case. A blank `email` matches nothing. */
export async function findRecordByEmail(context, model, email, options = {}) {
  if (!email) {
    return null;
  }
  return selectRowByEmail(context, model, email, options);
}

export function countRecords(context, model, where = {}) {
  return model.count(scopeQuery(context, where));
}

export async function assertBelowRecordLimit(context, model, maxRecordCount) {
  if ((await countRecords(context, model)) >= maxRecordCount) {
    throw new ConflictError(
      'LIMIT_REACHED',
      `A workspace can have at most ${maxRecordCount} ${model.name} records`,
    );
  }
}

/** Ids in time order keep the inserts of a batch on the same index pages. */
export function generateRecordId() {
  return generateUuidV7();
}

export async function insertRecord(context, model, input) {
  const defaults = {
    id: generateRecordId(),
    createdAt: context.editedAt,
    updatedAt: context.editedAt,
  };
  const values = mergeNestedChanges({}, await validateCustomFields(context, model, input));
  return insertRow(context, model, { ...defaults, ...omitBy(values, isUndefined) });
}

/** Inserts rows with one statement. Every row must set the same fields. */
export async function insertRecords(context, model, rows) {
  if (rows.length === 0) {
    return;
  }

  const needsIds = 'id' in model.getAttributes() && !rows[0].id;
  const records = needsIds ? rows.map((row) => ({ ...row, id: generateRecordId() })) : rows;
  await insertRows(context, model, records, {
    createdAt: context.editedAt,
    updatedAt: context.editedAt,
  });
}

/** Writes values that the server maintains. It moves neither `updatedAt` nor the edit times. */
export async function updateRecords(context, model, where, values) {
  const options = scopeQuery(context, where, { returning: true, validate: false, hooks: false });
  const [, records] = await model.update(values, options);
  return records;
}

/** Writes an edit to a locked record, with the time and author that settle later conflicts. */
export async function saveRecordChanges(context, model, record, input) {
  const changes = await validateCustomFields(context, model, input);
  return updateRow(context, model, record.id, {
    ...mergeNestedChanges(record, changes),
    fieldEdits: stampFieldEdits(context, record.fieldEdits, changes),
    updatedAt: new Date(Math.max(record.updatedAt, context.editedAt)),
  });
}

export function deleteRecords(context, model, where) {
  return model.destroy(scopeQuery(context, where));
}

/** Returns the entries of `values` that differ from `record`. */
export function pickChangedValues(record, values) {
  return pickBy(values, (value, field) => value !== undefined && !isEqual(value, record[field]));
}

/** Returns the `order` that puts a new record after all existing ones. */
export async function getNextOrder(context, model) {
  const lastRecord = await findRecord(context, model, {}, { order: [['order', 'DESC']] });
  return lastRecord ? lastRecord.order + 1 : 0;
}
