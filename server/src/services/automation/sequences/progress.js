import { Sequence } from '../../../models/Sequence.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { findRecordByKey, updateRecords } from '../../core/records/recordStore.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { calculateWaitEnd } from './sendWindow.js';
import { enqueueSequenceJob } from './sequenceJobs.js';
import { findNextStep } from './steps.js';

/**
 * An enrollment with what it refers to. The enrollment and its parent are locked.
 * @typedef {object} EnrollmentState
 * @property {object} enrollment
 * @property {object} sequence
 * @property {import('../../core/timeline/activities.js').Parent} parent
 */

/**
 * Locks the parent first, as an edit that stops the enrollment does.
 * @returns {Promise<EnrollmentState | null>} Null when one of the three was deleted or merged.
 */
export async function lockEnrollment(context, { id, sequenceId, parentType, parentId }) {
  const { model } = findEntityByParentType(parentType);
  const options = { lock: true };
  const record = await findRecordByKey(context, model, { id: parentId }, options);
  const enrollment = await findRecordByKey(context, SequenceEnrollment, { id, parentId }, options);
  const sequence = await findRecordByKey(context, Sequence, { id: sequenceId });

  const parent = { type: parentType, record };
  return record && enrollment && sequence && { enrollment, sequence, parent };
}

export async function saveEnrollment(context, { id }, changes) {
  const values = { ...changes, updatedAt: context.editedAt };
  const [enrollment] = await updateRecords(context, SequenceEnrollment, { id }, values);
  return enrollment;
}

export function addSequenceEvent(context, { sequence, parent }, event) {
  return addTimelineEvent(context, parent, {
    event: { ...event, sequenceId: sequence.id },
    body: sequence.name,
  });
}

/** Leaves an enrollment that has already ended as it is. */
export async function stopEnrollment(context, state, stopReason) {
  if (state.enrollment.status !== 'active') {
    return state.enrollment;
  }

  await addSequenceEvent(context, state, { type: 'sequence_stopped', stopReason });
  const changes = { status: 'stopped', stopReason, nextStepAt: null };
  return saveEnrollment(context, state.enrollment, changes);
}

/**
 * Stores `stepResults` and schedules the step after them. A wait counts from now, and not from when
 * it was due, so that a pause or an outage does not shorten it.
 * @param {EnrollmentState} state
 */
export async function scheduleNextStep(context, state, stepResults) {
  const { workspace, editedAt } = context;
  const { enrollment, sequence } = state;
  const step = findNextStep(sequence.steps, stepResults);

  if (!step) {
    await addSequenceEvent(context, state, { type: 'sequence_completed' });
    const changes = { stepResults, status: 'completed', nextStepAt: null };
    return saveEnrollment(context, enrollment, changes);
  }

  const changes =
    step.type === 'wait'
      ? {
          stepResults: [...stepResults, { stepId: step.id, outcome: 'started' }],
          nextStepAt: calculateWaitEnd(workspace, sequence.sendWindow, editedAt, step.days),
        }
      : { stepResults, nextStepAt: editedAt };
  if (changes.nextStepAt <= editedAt) {
    enqueueSequenceJob(context, sequence.id);
  }
  return saveEnrollment(context, enrollment, changes);
}
