import { Op } from 'sequelize';
import { ConflictError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { buildSystemContext } from '../access/actors.js';
import { findSuccessor } from '../access/successors.js';
import { findEntityByModel } from '../records/entityRegistry.js';
import {
  deleteLockedRecords,
  findRecordByKey,
  insertRecord,
  updateRecords,
} from '../records/recordStore.js';
import { detachDependents } from './dependents.js';
import { buildCascadeContext } from './trashBatches.js';
import {
  buildActorReference,
  buildRestorableCondition,
  queueTrashTask,
  updateTrashEntry,
} from './trashEntries.js';

/** An entry exists during a restore, and after a client created a record with a trashed id. */
async function saveEntry(context, id, values) {
  if (!(await findRecordByKey(context, TrashEntry, { id }, { lock: true }))) {
    await insertRecord(context, TrashEntry, { id, ...values });
    return;
  }

  const condition = { id, [Op.or]: [{ fields: null }, buildRestorableCondition(context)] };
  if ((await updateRecords(context, TrashEntry, condition, values)).length === 0) {
    throw new ConflictError('ALREADY_EXISTS', `Id "${id}" also belongs to a trashed record`);
  }
}

/**
 * Moves the locked record's dependents, up to the transaction's row limit, and then the record.
 * @returns {Promise<boolean>} Whether the record is gone.
 */
export async function continueTrashing(context, entity, record) {
  const { id } = record;
  // A successor takes the history also when the actor may not read it.
  const successor = await findSuccessor(
    buildSystemContext(context, 'maintenance'),
    { parentType: entity.parentType, parentId: id },
    { lock: true },
  );
  const deletion = { entryId: id, entity, ids: [id], successor };
  if (!(await detachDependents(buildCascadeContext(context), deletion))) {
    return false;
  }

  // The listeners of its dependents can have changed the record.
  const currentRecord = await findRecordByKey(context, entity.model, { id });
  await deleteLockedRecords(context, entity.model, [currentRecord]);
  await updateTrashEntry(context, { id }, { state: 'trashed', fields: record });
  return true;
}

/** Deletes a locked record so that it can be restored. A job finishes a very large one. */
export async function moveToTrash(context, model, record) {
  const entity = findEntityByModel(model);
  const contact =
    record.contactId && (await findRecordByKey(context, Contact, { id: record.contactId }));

  await saveEntry(context, record.id, {
    entity: entity.name,
    state: 'trashing',
    fields: null,
    title: entity.getTitle(record) ?? '',
    contactName: contact?.name ?? null,
    ownerId: record[entity.ownerField],
    // The retention period starts when an offline deletion arrives.
    deletedAt: new Date(),
    deletedBy: buildActorReference(context.actor),
    restoredBy: null,
  });
  if (!(await continueTrashing(context, entity, record))) {
    await queueTrashTask(context);
  }
}
