import { pick } from 'es-toolkit';
import { Transaction } from 'sequelize';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { queueBatchTask } from '../batchTasks/batchTasks.js';
import { findEntity } from '../records/entityRegistry.js';
import { deleteRecords, findRecord, updateRecords } from '../records/recordStore.js';
import { redirectToSurvivor } from './recordMerge.js';
import { moveReferenceBatch } from './recordReferences.js';

/** Deletes the duplicate with its last batch. Returns whether references can remain. */
async function advanceMerge(context, move) {
  const hasMoreReferences = await moveReferenceBatch(context, move);
  if (!hasMoreReferences) {
    await deleteRecords(context, move.entity.model, { id: move.duplicateId });
  }
  return hasMoreReferences;
}

/** The alias names the survivor, because that can itself be merged while this task runs. */
export const MERGE_TASK = {
  name: 'merge-records',
  async runBatch(context, { entityName, duplicateId }) {
    const entity = findEntity(entityName);
    await findRecord(context, entity.model, { id: duplicateId }, { lock: true });
    const alias = await findRecord(context, RecordAlias, { id: duplicateId }, { lock: true });
    const options = { lock: Transaction.LOCK.SHARE };
    const survivor =
      alias && (await findRecord(context, entity.model, { id: alias.recordId }, options));

    if (!survivor) {
      // After the survivor's deletion, the duplicate stays with the records that it still has.
      await deleteRecords(context, RecordAlias, { id: duplicateId });
      return false;
    }
    if (entity.ownerField) {
      // The moved rows keep the duplicate's owner, and the survivor can have been reassigned.
      const values = pick(survivor, [entity.ownerField]);
      await updateRecords(context, entity.model, { id: duplicateId }, values);
    }
    return advanceMerge(context, { entity, survivorId: survivor.id, duplicateId });
  },
};

/**
 * Gives the duplicate's records to the survivor, deletes the duplicate and returns the survivor.
 * With more than one batch of them, the duplicate remains until a job has moved the rest.
 * @param {object} [blankUniqueValues] Frees the remaining duplicate's unique values for the survivor.
 */
export async function replaceDuplicate(context, merge, blankUniqueValues) {
  const { entity, survivor } = merge;
  const duplicateId = merge.duplicate.id;

  if (await advanceMerge(context, { entity, survivorId: survivor.id, duplicateId })) {
    if (blankUniqueValues) {
      await updateRecords(context, entity.model, { id: duplicateId }, blankUniqueValues);
    }
    await queueBatchTask(context, MERGE_TASK, { entityName: entity.name, duplicateId });
  }
  return redirectToSurvivor(context, entity.model, merge);
}
