import { isEqual, isUndefined, omitBy, pick, pickBy } from 'es-toolkit';
import { DataTypes, literal, Op, Transaction } from 'sequelize';
import { v7 as generateUuidV7 } from 'uuid';
import { ConflictError, NotFoundError } from '../../../errors.js';
import { findTrackedEntity, listTrackedFields, publishTrackedChanges } from './changeTracking.js';
import { validateCustomFields, validateCustomFieldsOfRows } from './customFieldValues.js';
import { mergeNestedChanges, addFieldEdits } from './fieldEdits.js';
import { runInStatementShare } from './poolShares.js';
import { buildReferenceCondition, hasDeleteRule, listReferencesTo } from './references.js';
import {
  buildSelectList,
  insertAndSelectRows,
  insertMissingRows,
  insertRow,
  insertRows,
  selectRow,
  selectRowByEmail,
  updateRow,
} from './rowStatements.js';
import { BULK_BATCH_SIZE, queryRows } from './transactions.js';
import { omitUnusedReferences } from './usedReferences.js';

// These functions add the workspace and the transaction to each query and return plain rows.
// Their writes publish change events. They check no permission; visibleRecords.js does.

const IDS_CONDITION_SQL = 'workspace_id = $workspaceId AND id = ANY($ids)';

function scopeQuery({ workspaceId, transaction }, where, options) {
  return { ...options, where: { [Op.and]: [{ workspaceId }, where] }, transaction, raw: true };
}

export function findRecords(context, model, where = {}, options = {}) {
  // Sequelize would otherwise copy and quote every attribute on each call.
  const attributes = [literal(buildSelectList(model))];
  const query = scopeQuery(context, where, { attributes, ...options });
  return runInStatementShare(context, () => model.findAll(query));
}

export function findRecord(context, model, where, options = {}) {
  return runInStatementShare(context, () => model.findOne(scopeQuery(context, where, options)));
}

/**
 * The prepared form of findRecord.
 * @param {object} values A unique key, and any other values that the record must have.
 * @param {{ lock?: boolean }} [options]
 */
export function findRecordByKey(context, model, values, options) {
  return selectRow(context, model, values, options);
}

/** Returns those of the records that exist, in any order. */
export async function findRecordsByIds(context, model, ids) {
  const sql = `SELECT ${buildSelectList(model)} FROM ${model.tableName} WHERE ${IDS_CONDITION_SQL}`;
  return ids.length > 0 ? queryRows(context, sql, { ids }) : [];
}

/** Throws NotFoundError unless the workspace has the record. */
export async function getRecord(context, model, id, options = {}) {
  const record = await findRecord(context, model, { id }, options);
  if (!record) {
    throw new NotFoundError(`${model.name} "${id}" does not exist`);
  }
  return record;
}

/** Matches any of a record's addresses, without regard to case. A blank `email` matches nothing. */
export async function findRecordByEmail(context, model, email, options = {}) {
  if (!email) {
    return null;
  }
  return selectRowByEmail(context, model, email, options);
}

export function countRecords(context, model, where = {}) {
  return runInStatementShare(context, () => model.count(scopeQuery(context, where)));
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

function addRecordId(values) {
  return { ...values, id: values.id ?? generateRecordId() };
}

function buildCreationTimes({ editedAt }) {
  return { createdAt: editedAt, updatedAt: editedAt };
}

/** Inserts with one statement and returns the records. Every input must set the same fields. */
export async function insertRecords(context, model, inputs) {
  if (inputs.length === 0) {
    return [];
  }

  const validInputs = await validateCustomFieldsOfRows(context, model, inputs);
  const rows = validInputs.map((input) => addRecordId(mergeNestedChanges({}, input)));
  const times = buildCreationTimes(context);
  const records =
    rows.length === 1
      ? [await insertRow(context, model, { ...times, ...omitBy(rows[0], isUndefined) })]
      : await insertAndSelectRows(context, model, rows, times);

  const changes = records.map((after) => ({ after }));
  await publishTrackedChanges(context, model, 'create', changes);
  return records;
}

export async function insertRecord(context, model, input) {
  const [record] = await insertRecords(context, model, [input]);
  return record;
}

/**
 * Stores rows again as they once were, without validation, and returns those that no unique key
 * refused. A field that the rows lack gets its column's default.
 */
export async function reinsertRecords(context, model, rows) {
  const records = rows.length > 0 ? await insertMissingRows(context, model, rows) : [];

  const changes = records.map((after) => ({ after }));
  await publishTrackedChanges(context, model, 'create', changes);
  return records;
}

/** Writes an edit to a locked record, with the time and author that settle later conflicts. */
export async function saveRecordChanges(context, model, record, input) {
  const changes = await validateCustomFields(context, model, input);
  const { before, after } = await updateRow(context, model, record.id, {
    ...mergeNestedChanges(record, changes),
    fieldEdits: addFieldEdits(context, record.fieldEdits, changes),
    updatedAt: new Date(Math.max(record.updatedAt, context.editedAt)),
  });

  await publishTrackedChanges(context, model, 'update', [{ before, after }]);
  return after;
}

async function updateRows(context, model, where, values) {
  // The contents of files are not read back.
  const returning = Object.values(model.getAttributes())
    .filter(({ type }) => !(type instanceof DataTypes.BLOB))
    .map(({ field }) => field);
  const options = scopeQuery(context, where, { returning, validate: false, hooks: false });
  const [, records] = await model.update(values, options);
  return records;
}

/** Like updateRecords, for locked rows that hold `id` and the old value of each of `values`. */
export async function updateLockedRecords(context, model, rows, values) {
  const oldValuesById = new Map(rows.map((row) => [row.id, pick(row, Object.keys(values))]));
  const records = await updateRows(context, model, { id: [...oldValuesById.keys()] }, values);

  const changes = records.map((after) => ({
    before: { ...after, ...oldValuesById.get(after.id) },
    after,
  }));
  await publishTrackedChanges(context, model, 'update', changes);
  return records;
}

async function updateTrackedRecords(context, model, where, values, options) {
  const lock = Transaction.LOCK.NO_KEY_UPDATE;
  const attributes = Object.keys(model.getAttributes()).filter(
    (name) => name === 'id' || name in values,
  );
  const oldRows = await findRecords(context, model, where, { ...options, attributes, lock });
  return oldRows.length > 0 ? updateLockedRecords(context, model, oldRows, values) : [];
}

/**
 * Sets `values` on the matching records and returns them. Unlike saveRecordChanges, it validates
 * nothing and moves neither `updatedAt` nor the edit times.
 */
export function updateRecords(context, model, where, values) {
  const entity = findTrackedEntity(model);
  const isTracked = entity && listTrackedFields(entity).some((field) => field in values);
  return isTracked
    ? updateTrackedRecords(context, model, where, values)
    : updateRows(context, model, where, values);
}

/** Like updateRecords, for at most BULK_BATCH_SIZE of the matching records. */
export function updateRecordBatch(context, model, where, values) {
  return updateTrackedRecords(context, model, where, values, { limit: BULK_BATCH_SIZE });
}

/** Precedes the deletion, because a foreign key's own action would publish no change events. */
async function applyDeleteRules(context, entity, ids) {
  const references = listReferencesTo(entity).filter(hasDeleteRule);

  for (const reference of await omitUnusedReferences(context, references, entity, ids)) {
    const { model, field, onDelete } = reference;
    const where = buildReferenceCondition(reference, entity, ids);

    if (onDelete === 'cascade') {
      await deleteRecords(context, model, where);
    } else {
      await updateRecords(context, model, where, { [field]: null });
    }
  }
}

/** Like deleteRecords, for whole rows that the caller has locked. `model` must have an `id`. */
export async function deleteLockedRecords(context, model, records) {
  const entity = findTrackedEntity(model);
  const ids = records.map((record) => record.id);
  if (entity) {
    await applyDeleteRules(context, entity, ids);
  }
  await queryRows(context, `DELETE FROM ${model.tableName} WHERE ${IDS_CONDITION_SQL}`, { ids });

  const changes = records.map((before) => ({ before }));
  await publishTrackedChanges(context, model, 'delete', changes);
}

/** Also deletes or clears what refers to the records, as declared. Returns their number. */
export async function deleteRecords(context, model, where) {
  if (!findTrackedEntity(model)) {
    return model.destroy(scopeQuery(context, where));
  }

  const records = await findRecords(context, model, where, { lock: true });
  if (records.length > 0) {
    await deleteLockedRecords(context, model, records);
  }
  return records.length;
}

/**
 * Inserts rows that the server derives, such as timeline events, with one statement. It publishes
 * no change events and reads nothing back. Every row must set the same fields.
 * @param {object} [sharedValues] Values that all of the rows have.
 */
export async function insertDerivedRecords(context, model, rows, sharedValues) {
  if (rows.length > 0) {
    const records = 'id' in model.getAttributes() ? rows.map(addRecordId) : rows;
    await insertRows(context, model, records, { ...buildCreationTimes(context), ...sharedValues });
  }
}

/**
 * Runs SQL that writes an entity's table without change events. It may write only derived records
 * and untracked fields, such as scores and counters. Parameters are as for queryRows.
 */
export async function writeDerivedValues(context, sql, parameters) {
  await queryRows(context, sql, parameters);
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
