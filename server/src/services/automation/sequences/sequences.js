import { Sequence } from '../../../models/Sequence.js';
import { normalizeValues } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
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
