import { Sequence } from '../../../models/Sequence.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import { startBatchTask } from '../../core/batchTasks/batchTasks.js';
import { normalizeValues } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  deleteRecords,
  findRecords,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { assertBusinessHours } from '../../core/workspaces/businessHours.js';
import { enqueueSequenceJob } from './sequenceJobs.js';
import { normalizeSteps } from './steps.js';

const MAX_SEQUENCE_COUNT = 200;

function normalizeSequenceValues(input, storedSteps) {
  const values = normalizeValues(input);
  if (values.sendWindow) {
    assertBusinessHours(values.sendWindow, 'sendWindow.intervals');
  }
  return values.steps ? { ...values, steps: normalizeSteps(values.steps, storedSteps) } : values;
}

export async function createSequence(context, input) {
  const values = normalizeSequenceValues(input);
  await assertBelowRecordLimit(context, Sequence, MAX_SEQUENCE_COUNT);

  return insertRecord(context, Sequence, values);
}

/** Changes no enrollment, so a wait that has started keeps its end. */
export function updateSequence(context, sequence, input) {
  const changes = normalizeSequenceValues(input, sequence.steps);

  enqueueSequenceJob(context, sequence.id);
  return saveRecordChanges(context, Sequence, sequence, changes);
}

/** @type {import('../../core/batchTasks/batchTasks.js').BatchTaskDefinition} */
export const ENROLLMENT_DELETION_TASK = {
  name: 'delete-sequence-enrollments',
  async runBatch(context, { sequenceId }) {
    const options = { attributes: ['id'], limit: BULK_BATCH_SIZE };
    const enrollments = await findRecords(context, SequenceEnrollment, { sequenceId }, options);

    await deleteRecords(context, SequenceEnrollment, { id: enrollments.map(({ id }) => id) });
    return enrollments.length === BULK_BATCH_SIZE;
  },
};

/** Its emails, tasks and timeline events stay on their records. */
export async function deleteSequence(context, { id }) {
  await deleteRecords(context, Sequence, { id });
  await startBatchTask(context, ENROLLMENT_DELETION_TASK, { sequenceId: id });
}
