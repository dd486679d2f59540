import { groupBy, partition, pick } from 'es-toolkit';
import { Op } from 'sequelize';
import { Activity } from '../../../models/Activity.js';
import { Attachment } from '../../../models/Attachment.js';
import { TRASH_PARENT_ENTITY } from '../files/attachments.js';
import { findEntityByModel, findEntityByParentType } from '../records/entityRegistry.js';
import {
  deleteLockedRecords,
  deleteRecords,
  findRecords,
  updateLockedRecords,
  updateRecords,
} from '../records/recordStore.js';
import { buildReferenceCondition, listReferencesTo } from '../records/references.js';
import { omitUnusedReferences } from '../records/usedReferences.js';
import { buildParentValues } from '../timeline/activities.js';
import {
  getRemainingRowCount,
  isChangedByDeletion,
  isObjectSetReference,
  saveTrashBatch,
} from './trashBatches.js';

/**
 * Records that are about to be deleted.
 * @typedef {object} Deletion
 * @property {string} entryId The trash entry that takes their dependents.
 * @property {import('../records/entityRegistry.js').Entity} entity
 * @property {string[]} ids
 * @property {import('../timeline/activities.js').Parent | null} [successor] Takes their history.
 */

// A batch is one JSON value, and each row can have a body of 100,000 characters.
const MAX_BATCH_ROW_COUNT = 200;

async function updateRows(context, { entryId }, model, rows, newValues) {
  const getOldValues = (row) => pick(row, Object.keys(newValues));

  for (const group of Object.values(groupBy(rows, (row) => JSON.stringify(getOldValues(row))))) {
    await saveTrashBatch(context, entryId, model, {
      op: 'update',
      rows: group.map(({ id }) => ({ id })),
      oldValues: getOldValues(group[0]),
      newValues,
    });
  }
  await updateLockedRecords(context, model, rows, newValues);
}

async function removeElements(context, { entryId, ids }, { model, field, key }, rows) {
  for (const { id, [field]: elements } of rows) {
    const [removedElements, remainingElements] = partition(elements, (element) =>
      ids.includes(element[key]),
    );
    const oldValues = { [field]: removedElements };
    await saveTrashBatch(context, entryId, model, {
      op: 'remove_element',
      rows: [{ id }],
      oldValues,
    });
    await updateRecords(context, model, { id }, { [field]: remainingElements });
  }
}

/** Returns false, and deletes none of `rows`, while they have dependents of their own. */
async function deleteRows(context, { entryId }, model, rows) {
  const entity = findEntityByModel(model);
  const ids = rows.map(({ id }) => id);
  if (entity && !(await detachDependents(context, { entryId, entity, ids }))) {
    return false;
  }

  await saveTrashBatch(context, entryId, model, { op: 'delete', rows });
  if ('id' in model.getAttributes()) {
    await deleteLockedRecords(context, model, rows);
  } else {
    const primaryKeys = rows.map((row) => pick(row, model.primaryKeyAttributes));
    await deleteRecords(context, model, { [Op.or]: primaryKeys });
  }
  return true;
}

/** Returns the values that end a row's reference, or null for a row that is deleted. */
function findDetachedValues({ successor }, { model, field, onDelete }) {
  if (model === Activity && successor) {
    return buildParentValues(successor);
  }
  if (model === Attachment && successor) {
    const parentEntity = findEntityByParentType(successor.type).name;
    return { parentEntity, parentId: successor.record.id };
  }
  // A file stays in its table, so that its content is not copied.
  if (model === Attachment) {
    return { parentEntity: TRASH_PARENT_ENTITY };
  }
  return onDelete === 'setNull' ? { [field]: null } : null;
}

async function detachRows(context, deletion, reference, rows) {
  if (isObjectSetReference(reference)) {
    await removeElements(context, deletion, reference, rows);
    return true;
  }

  const values = findDetachedValues(deletion, reference);
  if (values) {
    await updateRows(context, deletion, reference.model, rows, values);
    return true;
  }
  return deleteRows(context, deletion, reference.model, rows);
}

async function detachReference(context, deletion, reference) {
  const { model } = reference;
  const condition = buildReferenceCondition(reference, deletion.entity, deletion.ids);
  const limit = Math.min(MAX_BATCH_ROW_COUNT, getRemainingRowCount(context));
  const rows = await findRecords(context, model, condition, {
    ...(model === Attachment && { attributes: ['id', 'parentEntity', 'parentId'] }),
    limit: limit + 1,
    lock: true,
  });
  if (rows.length === 0) {
    return true;
  }

  if (limit === 0 || !(await detachRows(context, deletion, reference, rows.slice(0, limit)))) {
    return false;
  }
  return rows.length <= limit || detachReference(context, deletion, reference);
}

/**
 * Does to the rows that refer to the records what their deletion would, and saves how to revert it.
 * @param {Deletion} deletion
 * @returns {Promise<boolean>} False when the transaction's row limit left some of them.
 */
export async function detachDependents(context, deletion) {
  const { entity, ids } = deletion;
  const references = listReferencesTo(entity).filter(isChangedByDeletion);

  for (const reference of await omitUnusedReferences(context, references, entity, ids)) {
    if (!(await detachReference(context, deletion, reference))) {
      return false;
    }
  }
  return true;
}
