import { BaseError as SequelizeError } from 'sequelize';
import { logger } from '../../../config/logger.js';
import { toApiError } from '../../../errors.js';
import { Workflow } from '../../../models/Workflow.js';
import { WorkflowEvent } from '../../../models/WorkflowEvent.js';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { enqueueJob } from '../../../queues/jobQueue.js';
import { buildSystemContext } from '../../core/access/actors.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { findRecord, findRecordByKey } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { executeAction } from './actions.js';
import { notifyOfFailedAction } from './failureNotifications.js';
import { pruneRunHistory } from './runHistory.js';
import { isTriggerUndone } from './undoPeriod.js';
import { assertActionValid } from './validation.js';
import { expandWorkflowEvents } from './workflowEvents.js';
import { saveRunSteps, updateRun, WORKFLOW_QUEUE_NAME } from './workflowRuns.js';

// An Undo cannot take back what these actions tell a customer or a member.
const MESSAGE_ACTION_TYPES = ['send_email', 'notify', 'enroll'];

function getNextStepIndex(run) {
  return run.steps.findIndex((step) => step.status === 'pending');
}

function isMessageNext(run) {
  return MESSAGE_ACTION_TYPES.includes(run.steps[getNextStepIndex(run)].action.type);
}

/** Returns how long the next step must wait for a possible Undo. */
function getStepDelayMs(run) {
  return run.mailDueAt && isMessageNext(run) ? run.mailDueAt - Date.now() : 0;
}

function saveStepOutcome(context, run, outcome) {
  const index = getNextStepIndex(run);
  return saveRunSteps(context, run, run.steps.with(index, { ...run.steps[index], ...outcome }));
}

async function executeNextStep(context, run, record) {
  // A run outlives its deleted workflow until RUN_DELETION_TASK reaches it.
  const workflow = await findRecordByKey(context, Workflow, { id: run.workflowId });
  if (!workflow?.enabled) {
    return updateRun(context, run, { status: 'stopped', stopReason: 'workflow_disabled' });
  }

  if (!record) {
    return updateRun(context, run, { status: 'stopped', stopReason: 'record_deleted' });
  }

  if (isMessageNext(run) && (await isTriggerUndone(context, workflow.trigger, run))) {
    return saveStepOutcome(context, run, { status: 'skipped', skipReason: 'undone' });
  }

  const entity = findEntityByParentType(run.parentType);
  const stepIndex = getNextStepIndex(run);
  const { action } = run.steps[stepIndex];
  await assertActionValid(context, entity, action, `actions.${stepIndex}`);
  const precedingActions = run.steps.slice(0, stepIndex).map((step) => step.action);
  const outcome = await executeAction(context, { entity, record }, action, precedingActions);

  const isSuccess = ({ status }) => status === 'succeeded';
  if (isSuccess(outcome) && !run.steps.some(isSuccess)) {
    await addTimelineEvent(
      context,
      { type: run.parentType, record },
      { event: { type: 'workflow_ran', workflowId: workflow.id }, body: workflow.name },
    );
  }
  return saveStepOutcome(context, run, outcome);
}

/** Rethrows a database failure, which leaves the run queued for the next sweep. */
function describeFailure(error) {
  const apiError = toApiError(error);
  if (apiError) {
    return { code: apiError.code, message: apiError.message };
  }
  if (error instanceof SequelizeError) {
    throw error;
  }

  logger.error({ err: error }, 'Workflow action failed');
  return { code: 'INTERNAL_ERROR', message: 'Unexpected server error' };
}

/**
 * Locks the run's record before the run, as a delivery status and a confirmed consent do. Skips
 * `callback` when another worker has advanced the run since it was read.
 */
function runWithRunLock(systemContext, run, callback) {
  const { id, version, originEventId, isAutomatedMail, formMailState } = run;
  const workflowContext = buildSystemContext(systemContext, 'workflow', run.workflowId);
  const { model } = findEntityByParentType(run.parentType);

  return runInTransaction(
    { ...workflowContext, originEventId, isAutomatedMail, formMailState },
    async (context) => {
      const record = await findRecordByKey(context, model, { id: run.parentId }, { lock: true });
      if (await findRecord(context, WorkflowRun, { id, version }, { lock: true })) {
        await callback(context, record);
      }
    },
  );
}

/** Commits one action together with its outcome, so that no crash can repeat or lose it. */
export async function advanceRun(systemContext, run) {
  try {
    await runWithRunLock(systemContext, run, (context, record) =>
      executeNextStep(context, run, record),
    );
  } catch (error) {
    const outcome = { status: 'failed', error: describeFailure(error) };
    await runWithRunLock(systemContext, run, async (context) => {
      await saveStepOutcome(context, run, outcome);
      await notifyOfFailedAction(context, run.workflowId);
    });
  }
}

function findNextRun(context, parentId) {
  const where = { parentId, status: 'queued' };
  return findRecord(context, WorkflowRun, where, { order: ['sequenceNumber'] });
}

async function findJobParentId(context, id) {
  const row =
    (await findRecordByKey(context, WorkflowEvent, { id })) ??
    (await findRecordByKey(context, WorkflowRun, { id }));
  return row?.parentId;
}

/** Executes every queued run of the record that the event or run `id` concerns, oldest first. */
export async function executeQueuedRuns({ workspaceId, id }, { yieldIfDue } = {}) {
  const systemContext = await findSystemContext(workspaceId, 'workflow');
  const parentId = systemContext && (await findJobParentId(systemContext, id));
  if (!parentId) {
    return;
  }
  await runInTransaction(systemContext, (context) => expandWorkflowEvents(context, parentId));

  let run = await findNextRun(systemContext, parentId);
  while (run) {
    const delay = getStepDelayMs(run);
    if (delay > 0) {
      await enqueueJob(WORKFLOW_QUEUE_NAME, run, { jobId: `${run.id}-mail`, delay });
      break;
    }
    await advanceRun(systemContext, run);

    const { id: previousRunId, workflowId } = run;
    run = await findNextRun(systemContext, parentId);
    if (run?.id !== previousRunId) {
      await runInTransaction(systemContext, (context) => pruneRunHistory(context, workflowId));
    }
    if (run) {
      await yieldIfDue?.({ id: run.id });
    }
  }
}
