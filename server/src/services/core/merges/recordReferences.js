import { partition, uniq } from 'es-toolkit';
import { DataTypes, Op } from 'sequelize';
import { findRecords, updateRecords } from '../records/recordStore.js';
import {
  buildReferenceCondition,
  listReferencesTo,
  replaceReferencedIds,
} from '../records/references.js';
import { BULK_BATCH_SIZE } from '../records/transactions.js';

/** Returns the number of moved rows. A table without ids has few rows for one record. */
async function moveIdReference(context, reference, { survivorId, duplicateId }, limit) {
  const { model, field, uniqueWith } = reference;
  const where = { [field]: duplicateId };
  if (uniqueWith) {
    const options = { attributes: [uniqueWith] };
    const survivorRows = await findRecords(context, model, { [field]: survivorId }, options);
    where[uniqueWith] = { [Op.notIn]: survivorRows.map((row) => row[uniqueWith]) };
  }
  if ('id' in model.getAttributes()) {
    const rows = await findRecords(context, model, where, { attributes: ['id'], limit });
    if (rows.length === 0) {
      return 0;
    }
    where.id = rows.map((row) => row.id);
  }
  return (await updateRecords(context, model, where, { [field]: survivorId })).length;
}

/** Replaces the duplicate's id inside an array or JSON field. Returns the number of moved rows. */
async function moveNestedReference(context, reference, { entity, survivorId, duplicateId }, limit) {
  const { model, field } = reference;
  const condition = buildReferenceCondition(reference, entity, [duplicateId]);
  const replaceId = (id) => (id === duplicateId ? survivorId : id);

  const records = await findRecords(context, model, condition, { lock: true, limit });
  for (const record of records) {
    const value = replaceReferencedIds(reference, record[field], replaceId);
    const values = { [field]: Array.isArray(value) ? uniq(value) : value };
    await updateRecords(context, model, { id: record.id }, values);
  }
  return records.length;
}

function moveReference(context, reference, move, limit) {
  const isIdField = reference.model.getAttributes()[reference.field].type instanceof DataTypes.UUID;
  return isIdField
    ? moveIdReference(context, reference, move, limit)
    : moveNestedReference(context, reference, move, limit);
}

/**
 * Moves at most BULK_BATCH_SIZE references, and returns whether others can remain.
 * @param {{ entity: object, survivorId: string, duplicateId: string }} move
 */
export async function moveReferenceBatch(context, move) {
  const references = partition(listReferencesTo(move.entity), (each) => each.movesFirst).flat();

  let remainingCount = BULK_BATCH_SIZE;
  for (const reference of references) {
    remainingCount -= await moveReference(context, reference, move, remainingCount);
    if (remainingCount <= 0) {
      return true;
    }
  }
  return false;
}
