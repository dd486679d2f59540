import { isEqual, omit, pick, unionBy } from 'es-toolkit';
import { sequelize } from '../../../config/database.js';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { TrashBatch } from '../../../models/TrashBatch.js';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { findEntityByModel } from '../records/entityRegistry.js';
import {
  findRecords,
  findRecordsByIds,
  reinsertRecords,
  updateRecords,
} from '../records/recordStore.js';
import { buildSelectList, queryPreparedRows } from '../records/rowStatements.js';
import { repairReferences } from './referenceRepair.js';
import { countMovedRows, getRemainingRowCount } from './trashBatches.js';
import { HOLDS_RECORD_CONDITION, updateTrashEntry } from './trashEntries.js';

/** The survivor of a merge takes a link that its duplicate had. */
async function listHolderIds(context, { rows }) {
  const ids = rows.map(({ id }) => id);
  const aliases = await findRecordsByIds(context, RecordAlias, ids);
  return [...ids, ...aliases.map((alias) => alias.recordId)];
}

/** A record that lost a link can itself be in the trash by now. */
async function updateTrashedHolders(context, ids, buildValues) {
  const condition = { id: ids, ...HOLDS_RECORD_CONDITION };
  for (const entry of await findRecords(context, TrashEntry, condition, { lock: true })) {
    const fields = { ...entry.fields, ...buildValues(entry.fields) };
    await updateTrashEntry(context, entry, { fields });
  }
}

async function revertDelete(context, model, { rows }) {
  await reinsertRecords(context, model, await repairReferences(context, model, rows));
}

/** Skips a row whose link was set to something else after the deletion. */
async function revertUpdate(context, model, batch) {
  const [values] = await repairReferences(context, model, [batch.oldValues]);
  if (!values) {
    return;
  }

  const ids = await listHolderIds(context, batch);
  const expectedValues = omit(batch.newValues, ['parentOwnerId']);
  await updateRecords(context, model, { id: ids, ...expectedValues }, values);
  await updateTrashedHolders(context, ids, (record) =>
    isEqual(pick(record, Object.keys(expectedValues)), expectedValues) ? values : {},
  );
}

async function revertElementRemoval(context, model, batch) {
  const [values] = await repairReferences(context, model, [batch.oldValues]);
  const [[field, elements]] = Object.entries(values);
  const key = findEntityByModel(model).keyByObjectSetField[field];
  const buildValues = (record) => ({
    [field]: unionBy(record[field], elements, (element) => element[key]),
  });

  const ids = await listHolderIds(context, batch);
  for (const record of await findRecords(context, model, { id: ids }, { lock: true })) {
    await updateRecords(context, model, { id: record.id }, buildValues(record));
  }
  await updateTrashedHolders(context, ids, buildValues);
}

const REVERT_FUNCTION_BY_OP = {
  delete: revertDelete,
  update: revertUpdate,
  remove_element: revertElementRemoval,
};

export async function findLastBatch(context, entryId) {
  const [batch] = await queryPreparedRows(
    context,
    `SELECT ${buildSelectList(TrashBatch)} FROM trash_batches
     WHERE workspace_id = $workspaceId AND entry_id = $entryId
     ORDER BY sequence_number DESC LIMIT 1`,
    { entryId },
  );
  return batch ?? null;
}

export async function deleteBatch(context, { entryId, sequenceNumber }) {
  await queryPreparedRows(
    context,
    `DELETE FROM trash_batches
     WHERE workspace_id = $workspaceId AND entry_id = $entryId AND sequence_number = $sequenceNumber`,
    { entryId, sequenceNumber },
  );
}

/**
 * Reverts the entry's batches, last first, which puts each row after those that it refers to.
 * @returns {Promise<boolean>} False when the transaction's row limit left some of them.
 */
export async function revertBatches(context, entryId) {
  let batch = await findLastBatch(context, entryId);
  while (batch && getRemainingRowCount(context) > 0) {
    const { tableName, op, rows } = batch;
    // A later release can have dropped the table.
    const model = Object.values(sequelize.models).find((each) => each.tableName === tableName);
    if (model) {
      await REVERT_FUNCTION_BY_OP[op](context, model, batch);
    }

    await deleteBatch(context, batch);
    countMovedRows(context, rows);
    batch = await findLastBatch(context, entryId);
  }
  return !batch;
}
