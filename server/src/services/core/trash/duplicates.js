import { ConflictError } from '../../../errors.js';
import { findVisibleRecord } from '../access/visibleRecords.js';

/**
 * How a restore treats a newer record that has one of its unique values. Without either property,
 * the restore is refused.
 * @typedef {object} DuplicateChoice
 * @property {string} [survivorId] The newer record, into which the restored one is merged.
 * @property {boolean} [keepsBoth] The restored record gives up the values that are taken.
 */

async function listConflicts(context, { uniqueFields = [], findDuplicate }, record) {
  const conflicts = [];
  for (const field of uniqueFields) {
    for (const value of [record[field] ?? []].flat()) {
      const duplicate = await findDuplicate(context, value);
      if (duplicate) {
        conflicts.push({ field, value, duplicateId: duplicate.id });
      }
    }
  }
  return conflicts;
}

function removeValues(record, conflicts) {
  const values = { ...record };
  for (const { field, value } of conflicts) {
    values[field] = Array.isArray(values[field])
      ? values[field].filter((element) => element !== value)
      : null;
  }
  return values;
}

/** The error names the newer record only to an actor who may read it. */
async function buildDuplicateError(context, entity, { field, value, duplicateId }) {
  const message = `Another ${entity.schemaName} has ${field} "${value}"`;
  const duplicate = await findVisibleRecord(context, entity, duplicateId);
  return new ConflictError('DUPLICATE_RECORD', message, [
    { field, message, recordId: duplicate?.id },
  ]);
}

/**
 * @param {DuplicateChoice} choice
 * @returns {Promise<{ values: object, survivorId?: string }>} The record without the unique values
 *   that others have, and the record to merge it into, if any.
 */
export async function resolveDuplicates(context, entity, record, { survivorId, keepsBoth }) {
  const conflicts = await listConflicts(context, entity.trash, record);
  const values = removeValues(record, conflicts);

  if (conflicts.some(({ duplicateId }) => duplicateId === survivorId?.toLowerCase())) {
    return { values, survivorId };
  }
  // A lead that is known only by its address cannot exist without it.
  if (conflicts.length === 0 || (keepsBoth && entity.getTitle(values))) {
    return { values };
  }
  throw await buildDuplicateError(context, entity, conflicts[0]);
}
