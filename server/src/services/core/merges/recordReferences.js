import { uniq } from 'es-toolkit';
import { DataTypes } from 'sequelize';
import { findEntityByModel } from '../records/entityRegistry.js';
import { findRecords, updateRecords } from '../records/recordStore.js';
import {
  buildReferenceCondition,
  getColumnName,
  listReferencesTo,
  replaceReferencedIds,
} from '../records/references.js';
import { queryRows } from '../records/transactions.js';

function buildMoveStatement({ model, field, uniqueWith }) {
  const column = getColumnName(model, field);
  const statement = `UPDATE ${model.tableName} SET ${column} = $survivorId
    WHERE workspace_id = $workspaceId AND ${column} = $duplicateId`;
  if (!uniqueWith) {
    return statement;
  }

  const uniqueColumn = getColumnName(model, uniqueWith);
  return `${statement} AND ${uniqueColumn} NOT IN (
    SELECT ${uniqueColumn} FROM ${model.tableName}
    WHERE workspace_id = $workspaceId AND ${column} = $survivorId
  )`;
}

/** Replaces the duplicate's id inside an array or JSON field. */
async function moveNestedReference(context, entity, reference, { survivorId, duplicateId }) {
  const { model, field } = reference;
  const condition = buildReferenceCondition(reference, entity, [duplicateId]);
  const replaceId = (id) => (id === duplicateId ? survivorId : id);

  for (const record of await findRecords(context, model, condition, { lock: true })) {
    const value = replaceReferencedIds(reference, record[field], replaceId);
    const values = { [field]: Array.isArray(value) ? uniq(value) : value };
    await updateRecords(context, model, { id: record.id }, values);
  }
}

/** Points every declared reference to the duplicate at the survivor. */
export async function moveReferences(context, model, { survivor, duplicate }) {
  const entity = findEntityByModel(model);
  const ids = { survivorId: survivor.id, duplicateId: duplicate.id };

  for (const reference of listReferencesTo(entity)) {
    if (reference.model.getAttributes()[reference.field].type instanceof DataTypes.UUID) {
      await queryRows(context, buildMoveStatement(reference), ids);
    } else {
      await moveNestedReference(context, entity, reference, ids);
    }
  }
}
