import { Sequence } from '../../../models/Sequence.js';
import { SequenceDeletion } from '../../../models/SequenceDeletion.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import {
  deleteRecords,
  findRecordByKey,
  findRecords,
  insertRecord,
} from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { enqueueSequenceJob } from './sequenceJobs.js';

/** Returns whether more enrollments can remain. */
async function deleteEnrollmentBatch(context, sequenceId) {
  const options = { attributes: ['id'], limit: BULK_BATCH_SIZE };
  const enrollments = await findRecords(context, SequenceEnrollment, { sequenceId }, options);

  await deleteRecords(context, SequenceEnrollment, { id: enrollments.map(({ id }) => id) });
  return enrollments.length === BULK_BATCH_SIZE;
}

/** Its emails, tasks and timeline events stay on their records. */
export async function deleteSequence(context, { id }) {
  await deleteRecords(context, Sequence, { id });

  if (await deleteEnrollmentBatch(context, id)) {
    await insertRecord(context, SequenceDeletion, { id });
    enqueueSequenceJob(context, id);
  }
}

/** Returns whether the deletion needs another batch. */
export async function continueSequenceDeletion(context, id) {
  if (!(await findRecordByKey(context, SequenceDeletion, { id }, { lock: true }))) {
    return false;
  }
  if (await deleteEnrollmentBatch(context, id)) {
    return true;
  }
  await deleteRecords(context, SequenceDeletion, { id });
  return false;
}

export function findSequenceDeletions() {
  return SequenceDeletion.findAll({ raw: true });
}
