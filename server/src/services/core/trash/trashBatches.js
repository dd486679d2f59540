import { TrashBatch } from '../../../models/TrashBatch.js';
import { findEntityByModel } from '../records/entityRegistry.js';
import { insertDerivedRecords } from '../records/recordStore.js';
import { hasDeleteRule } from '../records/references.js';
import { BULK_BATCH_SIZE } from '../records/transactions.js';

/** The `actor.cause` of changes that only follow another record into or out of the trash. */
export const CASCADE_CAUSE = 'cascade';

// A bulk job deletes several records in one transaction, so the limit is the transaction's.
const movedRowCounts = new WeakMap();

/** The number of rows that this transaction may still move. A job moves the rest. */
export function getRemainingRowCount({ transaction }) {
  return Math.max(0, BULK_BATCH_SIZE - (movedRowCounts.get(transaction) ?? 0));
}

export function countMovedRows({ transaction }, rows) {
  movedRowCounts.set(transaction, (movedRowCounts.get(transaction) ?? 0) + rows.length);
}

export function buildCascadeContext(context) {
  return { ...context, actor: { cause: CASCADE_CAUSE, ...context.actor } };
}

/** True for ids inside a set of objects, such as an opportunity's participants. */
export function isObjectSetReference({ model, field }) {
  return Boolean(findEntityByModel(model)?.keyByObjectSetField?.[field]);
}

export function isChangedByDeletion(reference) {
  return hasDeleteRule(reference) || isObjectSetReference(reference);
}

/** @param {{ op: string, rows: object[], oldValues?: object, newValues?: object }} batch */
export async function saveTrashBatch(context, entryId, { tableName }, batch) {
  await insertDerivedRecords(context, TrashBatch, [{ entryId, tableName, ...batch }]);
  countMovedRows(context, batch.rows);
}
