import { isEqual } from 'es-toolkit';
import { ConflictError } from '../../../errors.js';
import { Workflow } from '../../../models/Workflow.js';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { assertPermission } from '../../core/access/permissions.js';
import { getRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { cancelFailedEmails } from './emailSteps.js';
import { getTriggerEntity } from './triggers.js';
import { buildPendingSteps, saveRunSteps, WORKFLOW_QUEUE_NAME } from './workflowRuns.js';

function assertRunRetryable(run, workflow) {
  if (run.status !== 'failed') {
    throw new ConflictError(
      'RUN_NOT_FAILED',
      `run.status must be "failed", received "${run.status}"`,
    );
  }
  if (!workflow.enabled) {
    throw new ConflictError('WORKFLOW_DISABLED', `Workflow "${workflow.id}" is disabled`);
  }
  if (getTriggerEntity(workflow.trigger).parentType !== run.parentType) {
    throw new ConflictError(
      'WORKFLOW_TRIGGER_CHANGED',
      `Trigger "${workflow.trigger}" does not apply to parentType "${run.parentType}"`,
    );
  }
}

/** Uses the workflow's current actions, so that a retry picks up the admin's correction. */
function buildRetrySteps(run, workflow) {
  const completedSteps = run.steps.filter(({ status }) =>
    ['succeeded', 'skipped'].includes(status),
  );
  const remainingActions = [...workflow.actions];

  for (const step of completedSteps) {
    const index = remainingActions.findIndex((action) => isEqual(action, step.action));
    if (index !== -1) {
      remainingActions.splice(index, 1);
    }
  }
  return [...completedSteps, ...buildPendingSteps(remainingActions)];
}

export function retryRun(requestContext, runId) {
  assertPermission(requestContext, 'settings.manage');

  return runInTransaction(requestContext, async (context) => {
    // Messages are locked before the run, as in a delivery. A refusal below rolls this back.
    await cancelFailedEmails(context, await getRecord(context, WorkflowRun, runId));

    const run = await getRecord(context, WorkflowRun, runId, { lock: true });
    const workflow = await getRecord(context, Workflow, run.workflowId);
    assertRunRetryable(run, workflow);

    enqueueJobAfterCommit(context, WORKFLOW_QUEUE_NAME, run, {
      // The failed run's job can still be active, and its id would make the queue drop this one.
      jobId: `${run.id}-${run.version}`,
    });
    return saveRunSteps(context, run, buildRetrySteps(run, workflow));
  });
}
