import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { Op } from 'sequelize';
import { logger } from '../../../config/logger.js';
import { isTransientDatabaseError } from '../../../errors.js';
import { Sequence } from '../../../models/Sequence.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { findRecordByKey, findRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { findStopReason, isAwaitingConfirmation } from './eligibility.js';
import { lockEnrollment, saveEnrollment, scheduleNextStep, stopEnrollment } from './progress.js';
import { isWindowOpen } from './sendWindow.js';
import { createStepTask, queueStepEmail } from './stepActions.js';
import { findNextStep } from './steps.js';

const SEQUENCE_BATCH_SIZE = 25;

// Spreads a backlog, such as the one after a pause, at 5 steps a second for each sequence.
const STEP_INTERVAL_MS = 200;

const MAIL_LIMIT_RETRY_HOURS = 1;

// A confirmation link works for this long.
const CONFIRMATION_TIMEOUT_DAYS = 30;

/** Rolls back a step whose email is past the daily mail limit. */
class MailLimitError extends Error {}

/** For the stop reasons that neither a member nor another notification accounts for. */
async function stopAndNotify(context, state, stopReason) {
  const { type, record } = state.parent;
  await stopEnrollment(context, state, stopReason);

  await notifyResponsibleMembers(
    context,
    { memberIds: [record.ownerId, state.enrollment.byMemberId], permission: 'sequences.edit' },
    {
      kind: 'sequence_stopped',
      title: findEntityByParentType(type).getTitle(record),
      parentType: type,
      parentId: record.id,
    },
  );
}

/** A confirmation resumes the enrollment, so one that is due again has timed out. */
function waitForConfirmation(context, state) {
  if (state.enrollment.awaitsConfirmation) {
    return stopEnrollment(context, state, 'no_consent');
  }
  const nextStepAt = addDays(context.editedAt, CONFIRMATION_TIMEOUT_DAYS);
  return saveEnrollment(context, state.enrollment, { awaitsConfirmation: true, nextStepAt });
}

/** The enrollment continues when the relay has accepted the email; see applyDeliveryStatus. */
async function executeEmailStep(context, state, step) {
  if (isAwaitingConfirmation(state.parent, state.enrollment)) {
    await waitForConfirmation(context, state);
    return;
  }

  const message = await queueStepEmail(context, state, step);
  if (message.deliveryStatus === 'failed') {
    throw new MailLimitError(message.deliveryError);
  }

  const result = { stepId: step.id, outcome: 'queued', activityId: message.id };
  await saveEnrollment(context, state.enrollment, {
    stepResults: [...state.enrollment.stepResults, result],
    nextStepAt: null,
  });
}

async function executeTaskStep(context, state, step) {
  const task = await createStepTask(context, state, step);

  const result = { stepId: step.id, outcome: 'open', activityId: task.id };
  await scheduleNextStep(context, state, [...state.enrollment.stepResults, result]);
}

async function executeNextStep(context, state) {
  const { enrollment, sequence, parent } = state;

  const stopReason = await findStopReason(context, sequence, parent, enrollment);
  if (stopReason === 'no_email') {
    return stopAndNotify(context, state, stopReason);
  }
  if (stopReason) {
    return stopEnrollment(context, state, stopReason);
  }

  const step = findNextStep(sequence.steps, enrollment.stepResults);
  switch (step?.type) {
    case 'send_email':
      return executeEmailStep(context, state, step);
    case 'create_task':
      return executeTaskStep(context, state, step);
    default:
      return scheduleNextStep(context, state, enrollment.stepResults);
  }
}

function postponeStep(context, { enrollment }) {
  const nextStepAt = addHours(context.editedAt, MAIL_LIMIT_RETRY_HOURS);
  return saveEnrollment(context, enrollment, { nextStepAt });
}

/** Skips `callback` when the enrollment has changed since it was read, or its sequence is paused. */
function runWithEnrollmentLock(systemContext, enrollment, callback) {
  return runInTransaction(systemContext, async (context) => {
    const state = await lockEnrollment(context, enrollment);
    if (state?.enrollment.version === enrollment.version && state.sequence.enabled) {
      await callback(context, state);
    }
  });
}

/** Commits one step together with its result, so that no crash can repeat or lose it. */
async function advanceEnrollment(systemContext, enrollment) {
  try {
    await runWithEnrollmentLock(systemContext, enrollment, executeNextStep);
  } catch (error) {
    if (isTransientDatabaseError(error)) {
      throw error;
    }
    if (error instanceof MailLimitError) {
      await runWithEnrollmentLock(systemContext, enrollment, postponeStep);
      return;
    }

    logger.error({ err: error, enrollmentId: enrollment.id }, 'Sequence step failed');
    await runWithEnrollmentLock(systemContext, enrollment, (context, state) =>
      stopAndNotify(context, state, 'failed'),
    );
  }
}

/** Advances one batch of a sequence's enrollments. Returns the time of the next batch, or null. */
export async function runSequenceBatch({ workspaceId, id }) {
  const context = await findSystemContext(workspaceId, 'sequence', id);
  const sequence = context && (await findRecordByKey(context, Sequence, { id }));
  const now = new Date();
  if (!sequence?.enabled || !isWindowOpen(context.workspace, sequence.sendWindow, now)) {
    return null;
  }

  const enrollments = await findRecords(
    context,
    SequenceEnrollment,
    { sequenceId: sequence.id, status: 'active', nextStepAt: { [Op.lte]: now } },
    { order: ['nextStepAt'], limit: SEQUENCE_BATCH_SIZE },
  );
  for (const enrollment of enrollments) {
    await advanceEnrollment(context, enrollment);
  }

  const batchDurationMs = enrollments.length * STEP_INTERVAL_MS;
  return enrollments.length > 0 ? new Date(now.getTime() + batchDurationMs) : null;
}
