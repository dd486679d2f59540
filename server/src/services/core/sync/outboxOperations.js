import { mapValues, omit, omitBy } from 'es-toolkit';
import { NotFoundError } from '../../../errors.js';
import { assertPermission } from '../access/permissions.js';
import { resolveFormerOptions } from '../customFields/formerOptions.js';
import { validateCustomFields } from '../records/customFieldValues.js';
import { assertNotErased } from '../records/erasedRecords.js';
import { addFieldEdits } from '../records/fieldEdits.js';
import { isEmptyValue } from '../records/normalization.js';
import { findRecordByKey } from '../records/recordStore.js';
import { findVisibleRecord } from '../access/visibleRecords.js';
import { restoreRecord } from '../trash/restoration.js';
import { isRecordDeleted } from './changeFeed.js';
import { addConflictNote } from './conflictNotes.js';
import { raiseEditTime } from './editTimes.js';
import { addUnusedIdAlias } from './recordAliases.js';
import { resolveUpdate } from './updateResolution.js';

/** Returns the locked record, or null when it was deleted. */
async function lockTargetRecord(context, entity, id) {
  await entity.lockParent?.(context, id);
  const record = await findVisibleRecord(context, entity, id, { lock: true });
  if (record || (await isRecordDeleted(context, entity, id))) {
    return record ?? null;
  }
  throw new NotFoundError(`${entity.schemaName} "${id}" does not exist or is not visible`);
}

export function assertUpdatePermissions(context, { permissions }, fields) {
  if (fields.length === 0) {
    assertPermission(context, permissions.update);
  }
  for (const field of fields) {
    assertPermission(context, permissions.updateByField?.[field] ?? permissions.update);
  }
}

async function applyUpdate(itemContext, entity, item) {
  const { id, ...submittedValues } = item.payload;
  assertUpdatePermissions(itemContext, entity, Object.keys(submittedValues));

  const storedRecord = await lockTargetRecord(itemContext, entity, id);
  if (!storedRecord) {
    throw new NotFoundError(`${entity.schemaName} "${id}" was deleted`, 'RECORD_DELETED');
  }
  assertNotErased(itemContext, entity, storedRecord, Object.keys(submittedValues));

  const currentItem = await resolveFormerOptions(itemContext, entity, item, storedRecord);
  const { payload, baseValues = {}, alias } = currentItem;
  const editedAt = raiseEditTime(itemContext, entity, storedRecord, { payload, baseValues });
  const context = { ...itemContext, editedAt, aliasId: alias?.id };
  const { changes, repeatedValues, conflicts } = resolveUpdate(context, entity, storedRecord, {
    // A value for a deleted custom field must not count as a conflict.
    values: await validateCustomFields(context, entity.model, omit(payload, ['id'])),
    baseValues,
    precedesMerge: Boolean(alias) && editedAt <= alias.aliasedAt,
  });
  // An edit that repeats the stored value must still outrank an older edit that arrives later.
  const fieldEdits = addFieldEdits(context, storedRecord.fieldEdits, repeatedValues);
  const record = await entity.operations.update(context, { ...storedRecord, fieldEdits }, changes);

  if (conflicts.length === 0) {
    return { status: 'applied', record };
  }
  await addConflictNote(context, entity, record, conflicts);
  return { status: 'conflict', record };
}

/** Treats a new record as a duplicate that was merged into the record that `field` matched. */
async function joinExistingRecord(context, entity, { id, ...input }, { recordId, field }) {
  const alias = await addUnusedIdAlias(context, id, recordId);
  const values = omitBy(input, (value, name) => name === field || isEmptyValue(value));
  const baseValues = mapValues(values, (value) => (Array.isArray(value) ? [] : null));

  return applyUpdate(context, entity, { payload: { ...values, id: recordId }, baseValues, alias });
}

async function applyCreate(context, entity, item) {
  assertPermission(context, entity.permissions.create);
  const { payload, joinsDuplicate } = await resolveFormerOptions(context, entity, item);

  try {
    return { status: 'applied', record: await entity.operations.create(context, payload) };
  } catch (error) {
    if (joinsDuplicate && entity.duplicateErrorCode && error.code === entity.duplicateErrorCode) {
      return joinExistingRecord(context, entity, payload, error.details[0]);
    }
    throw error;
  }
}

async function applyDelete(context, entity, { payload, alias }) {
  assertPermission(context, entity.permissions.delete);

  // A large merge deletes its duplicate later. Deleting the duplicate must not reach the survivor.
  const mergedDuplicate = alias && (await findRecordByKey(context, entity.model, { id: alias.id }));
  const record = !mergedDuplicate && (await lockTargetRecord(context, entity, payload.id));
  if (record) {
    await entity.operations.delete(context, record, payload);
  }
  return { status: 'applied', record: null };
}

async function applyRestore(context, entity, { payload }) {
  return { status: 'applied', record: await restoreRecord(context, entity, payload.id) };
}

const APPLY_FUNCTION_BY_OP = {
  create: applyCreate,
  update: applyUpdate,
  delete: applyDelete,
  restore: applyRestore,
};

/** @returns {Promise<{ status: 'applied' | 'conflict', record: object | null }>} */
export function applyOperation(context, entity, item) {
  return APPLY_FUNCTION_BY_OP[item.op](context, entity, item);
}
