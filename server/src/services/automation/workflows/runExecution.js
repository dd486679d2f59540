import { BaseError as SequelizeError } from 'sequelize';
import { logger } from '../../../config/logger.js';
import { toApiError } from '../../../errors.js';
import { Workflow } from '../../../models/Workflow.js';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { enqueueJob } from '../../../queues/jobQueue.js';
import { buildSystemContext } from '../../core/access/actors.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { findRecord, getRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { executeAction } from './actions.js';
import { pruneRunHistory } from './runHistory.js';
import { isTriggerUndone } from './undoPeriod.js';
import { assertActionValid } from './validation.js';
import { saveRunSteps, updateRun, WORKFLOW_QUEUE_NAME } from './workflowRuns.js';

function getNextStepIndex(run) {
  return run.steps.findIndex((step) => step.status === 'pending');
}

function isMailNext(run) {
  return run.steps[getNextStepIndex(run)].action.type === 'send_email';
}

/** Returns how long the next step must wait for a possible Undo. */
function getStepDelayMs(run) {
  return run.mailDueAt && isMailNext(run) ? run.mailDueAt - Date.now() : 0;
}

function saveStepOutcome(context, run, outcome) {
  const index = getNextStepIndex(run);
  return saveRunSteps(context, run, run.steps.with(index, { ...run.steps[index], ...outcome }));
}

async function executeNextStep(context, run) {
  const workflow = await getRecord(context, Workflow, run.workflowId);
  if (!workflow.enabled) {
    return updateRun(context, run, { status: 'stopped', stopReason: 'workflow_disabled' });
  }

  const entity = findEntityByParentType(run.parentType);
  const record = await findRecord(context, entity.model, { id: run.parentId }, { lock: true });
  if (!record) {
    return updateRun(context, run, { status: 'stopped', stopReason: 'record_deleted' });
  }

  if (isMailNext(run) && (await isTriggerUndone(context, workflow.trigger, run))) {
    return saveStepOutcome(context, run, { status: 'skipped', skipReason: 'undone' });
  }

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

/** Skips `callback` when another worker has advanced the run since it was read. */
function runWithRunLock(systemContext, run, callback) {
  const { id, version, originEventId, isAutomatedMail } = run;
  const workflowContext = buildSystemContext(systemContext, 'workflow', run.workflowId);

  return runInTransaction(
    { ...workflowContext, originEventId, isAutomatedMail },
    async (context) => {
      if (await findRecord(context, WorkflowRun, { id, version }, { lock: true })) {
        await callback(context);
      }
    },
  );
}

/** Commits one action together with its outcome, so that no crash can repeat or lose it. */
export async function advanceRun(systemContext, run) {
  try {
    await runWithRunLock(systemContext, run, (context) => executeNextStep(context, run));
  } catch (error) {
    const outcome = { status: 'failed', error: describeFailure(error) };
    await runWithRunLock(systemContext, run, (context) => saveStepOutcome(context, run, outcome));
  }
}

function findNextRun(context, parentId) {
  const where = { parentId, status: 'queued' };
  return findRecord(context, WorkflowRun, where, { order: ['sequenceNumber'] });
}

/** Executes every queued run of the record that run `id` concerns, oldest first. */
export async function executeQueuedRuns({ workspaceId, id }) {
  const systemContext = await findSystemContext(workspaceId, 'workflow');
  const jobRun = systemContext && (await findRecord(systemContext, WorkflowRun, { id }));
  if (!jobRun) {
    return;
  }

  let run = await findNextRun(systemContext, jobRun.parentId);
  while (run) {
    const delay = getStepDelayMs(run);
    if (delay > 0) {
      await enqueueJob(WORKFLOW_QUEUE_NAME, run, { jobId: `${run.id}-mail`, delay });
      return;
    }
    await advanceRun(systemContext, run);
    run = await findNextRun(systemContext, jobRun.parentId);
  }
  await runInTransaction(systemContext, (context) => pruneRunHistory(context, jobRun.workflowId));
}
