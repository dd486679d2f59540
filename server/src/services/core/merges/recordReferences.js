import { uniq } from 'es-toolkit';
import { DataTypes, Op } from 'sequelize';
import { findEntityByModel } from '../records/entityRegistry.js';
import { findRecords, updateRecords } from '../records/recordStore.js';
import {
  buildReferenceCondition,
  listReferencesTo,
  replaceReferencedIds,
} from '../records/references.js';

async function moveIdReference(context, { model, field, uniqueWith }, { survivorId, duplicateId }) {
  const where = { [field]: duplicateId };
  if (uniqueWith) {
    const options = { attributes: [uniqueWith] };
    const survivorRows = await findRecords(context, model, { [field]: survivorId }, options);
    where[uniqueWith] = { [Op.notIn]: survivorRows.map((row) => row[uniqueWith]) };
  }
  await updateRecords(context, model, where, { [field]: survivorId });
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
      await moveIdReference(context, reference, ids);
    } else {
      await moveNestedReference(context, entity, reference, ids);
    }
  }
}
