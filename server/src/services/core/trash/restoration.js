import { ConflictError, NotFoundError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { CustomField } from '../../../models/CustomField.js';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { assertPermission } from '../access/permissions.js';
import { findVisibleRecord } from '../access/visibleRecords.js';
import { getCurrentOption } from '../records/customFieldValues.js';
import { findEntity } from '../records/entityRegistry.js';
import {
  findRecord,
  findRecordByKey,
  findRecordsByIds,
  insertRecord,
  reinsertRecords,
} from '../records/recordStore.js';
import { revertBatches } from './batchReversal.js';
import { resolveDuplicates } from './duplicates.js';
import { repairReferences, replaceAliases } from './referenceRepair.js';
import { buildCascadeContext, getRemainingRowCount } from './trashBatches.js';
import {
  buildActorReference,
  buildRestorableCondition,
  deleteTrashEntry,
  queueTrashTask,
  updateTrashEntry,
} from './trashEntries.js';

function lockRestorableEntry(context, values) {
  const condition = { ...values, ...buildRestorableCondition(context) };
  return findRecord(context, TrashEntry, condition, { lock: true });
}

/** An opportunity or a ticket cannot exist without its contact. */
async function restoreContact(context, entity, entry) {
  const [{ contactId: id }] = await replaceAliases(context, entity.model, [entry.fields]);
  if (await findRecordByKey(context, Contact, { id }, { lock: true })) {
    return;
  }

  const contactEntry = await lockRestorableEntry(context, { id });
  if (contactEntry) {
    await continueRestoring(context, contactEntry, { keepsBoth: true });
    return;
  }
  if (await findRecordByKey(context, TrashEntry, { id })) {
    throw new ConflictError('CONTACT_IN_TRASH', `Contact "${id}" must be restored first`);
  }
  // Undoing an import and marking spam delete a contact without the trash.
  await insertRecord(context, Contact, { id, name: entry.contactName });
}

/** Values are not validated again, because a choice can have lost an option. */
async function getCurrentCustomFields(context, entity, { customFields }) {
  const definitions = await findRecordsByIds(context, CustomField, Object.keys(customFields));
  const entries = definitions
    .filter((definition) => definition.entity === entity.name)
    .map((definition) => [
      definition.id,
      getCurrentOption(definition, customFields[definition.id]),
    ]);
  return Object.fromEntries(entries);
}

/** Returns the id of the newer duplicate into which the record must be merged, if any. */
async function reinsertTrashedRecord(context, entity, entry, duplicateChoice) {
  const { model, trash } = entity;
  if (entry.fields.contactId) {
    await restoreContact(context, entity, entry);
  }

  const [record] = await repairReferences(context, model, [entry.fields]);
  const { values, survivorId } = await resolveDuplicates(context, entity, record, duplicateChoice);
  values.customFields = await getCurrentCustomFields(context, entity, values);
  const derivedValues = await trash.getDerivedValues?.(context, values);

  const insertedRecords = await reinsertRecords(context, model, [{ ...values, ...derivedValues }]);
  if (insertedRecords.length === 0) {
    throw new ConflictError('ALREADY_EXISTS', `Another ${model.name} has a key of "${entry.id}"`);
  }
  return survivorId;
}

/**
 * Restores the record of a locked entry, and its dependents up to the transaction's row limit.
 * @param {import('./duplicates.js').DuplicateChoice} [duplicateChoice]
 * @returns {Promise<string>} The record's id, or the survivor's after a merge.
 */
export async function continueRestoring(actorContext, entry, duplicateChoice = {}) {
  const context = { ...actorContext, isRestoration: true, skipsWorkflows: true };
  const { id } = entry;
  const entity = findEntity(entry.entity);

  const survivorId =
    entry.fields && (await reinsertTrashedRecord(context, entity, entry, duplicateChoice));

  if (await revertBatches(buildCascadeContext(context), id)) {
    await deleteTrashEntry(context, entry);
  } else {
    const restoredBy = buildActorReference(context.actor);
    await updateTrashEntry(context, entry, { state: 'restoring', fields: null, restoredBy });
  }

  if (!survivorId) {
    return id;
  }
  const { permissions, operations } = findEntity(entity.trash.mergeCommand);
  assertPermission(actorContext, permissions.create);
  await operations.create(actorContext, { survivorId, duplicateId: id });
  return survivorId;
}

/**
 * Returns the restored record. A job finishes a very large one. Repeating the call changes nothing.
 * @param {import('./duplicates.js').DuplicateChoice} [duplicateChoice]
 */
export async function restoreRecord(context, entity, id, duplicateChoice) {
  assertPermission(context, entity.permissions.delete);

  // A record that is still in its table is locked before its entry, as in a deletion.
  await findVisibleRecord(context, entity, id, { lock: true });
  const entry = await lockRestorableEntry(context, { id, entity: entity.name });
  const recordId = entry ? await continueRestoring(context, entry, duplicateChoice) : id;
  if (getRemainingRowCount(context) === 0) {
    await queueTrashTask(context);
  }

  const record = await findVisibleRecord(context, entity, recordId);
  if (!record) {
    throw new NotFoundError(`${entity.schemaName} "${id}" is not in the trash or is not visible`);
  }
  return record;
}
