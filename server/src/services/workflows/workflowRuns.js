import { randomUUID } from 'node:crypto';
import { isEqual } from 'es-toolkit';
import { ConflictError } from '../../errors.js';
import { Workflow } from '../../models/Workflow.js';
import { WorkflowRun } from '../../models/WorkflowRun.js';
import { enqueueJobAfterCommit } from '../../queues/jobQueue.js';
import { assertPermission } from '../access/permissions.js';
import {
  findRecord,
  findRecords,
  getRecord,
  insertRecord,
  updateRecords,
} from '../records/recordStore.js';
import { BULK_BATCH_SIZE, queryRows, runInTransaction } from '../records/transactions.js';
import { matchesCondition } from './conditions.js';
import { getTriggerEntity } from './triggers.js';

export const WORKFLOW_QUEUE_NAME = 'workflows';
export const RUN_HISTORY_SIZE = 100;

function buildPendingSteps(actions) {
  return actions.map((action) => ({ action, status: 'pending' }));
}

/** A repeat for one originating event is recorded as stopped, which ends a cycle of workflows. */
async function insertRun(context, workflow, record) {
  const runKey = { workflowId: workflow.id, originEventId: context.originEventId };
  const previousRun = await findRecord(context, WorkflowRun, runKey);

  const run = await insertRecord(context, WorkflowRun, {
    ...runKey,
    ...(previousRun ? { status: 'stopped', stopReason: 'already_ran' } : { status: 'queued' }),
    isAutomatedMail: Boolean(context.isAutomatedMail),
    parentType: getTriggerEntity(workflow.trigger).parentType,
    parentId: record.id,
    steps: buildPendingSteps(workflow.actions),
  });
  if (!previousRun) {
    enqueueJobAfterCommit(context, WORKFLOW_QUEUE_NAME, run);
  }
}

/** Runs in the event's transaction, so conditions see `record` as it was at the event. */
export async function startWorkflowRuns(context, trigger, record) {
  if (context.skipsWorkflows) {
    return;
  }

  // The lock keeps a concurrent deletion of a workflow from failing the member's edit.
  const workflows = await findRecords(
    context,
    Workflow,
    { trigger, enabled: true },
    { order: ['createdAt', 'id'], lock: context.transaction.LOCK.KEY_SHARE },
  );
  const eventContext = { originEventId: randomUUID(), ...context };

  for (const workflow of workflows) {
    if (workflow.conditions.every((condition) => matchesCondition(record, condition))) {
      await insertRun(eventContext, workflow, record);
    }
  }
}

export function findQueuedRuns() {
  return WorkflowRun.findAll({
    attributes: ['id', 'workspaceId'],
    where: { status: 'queued' },
    order: ['sequenceNumber'],
    limit: BULK_BATCH_SIZE,
    raw: true,
  });
}

export async function updateRun(context, { id }, changes) {
  const values = { ...changes, updatedAt: context.editedAt };
  const [run] = await updateRecords(context, WorkflowRun, { id }, values);
  return run;
}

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

export function retryRun(memberContext, runId) {
  assertPermission(memberContext, 'settings.manage');

  return runInTransaction(memberContext, async (context) => {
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

function deriveRunStatus(steps) {
  if (steps.some((step) => step.status === 'failed')) {
    return 'failed';
  }
  return steps.some((step) => step.status === 'pending') ? 'queued' : 'succeeded';
}

export function saveRunSteps(context, run, steps) {
  return updateRun(context, run, { steps, status: deriveRunStatus(steps) });
}

/** Keeps every run of an originating event that is still in progress: insertRun reads them. */
export async function pruneRunHistory(context, workflowId) {
  await queryRows(
    context,
    `DELETE FROM workflow_runs AS expired
     WHERE workspace_id = $workspaceId AND workflow_id = $workflowId AND status <> 'queued'
       AND sequence_number <= (
         SELECT sequence_number FROM workflow_runs
         WHERE workspace_id = $workspaceId AND workflow_id = $workflowId AND status <> 'queued'
         ORDER BY sequence_number DESC OFFSET $historySize LIMIT 1
       )
       AND NOT EXISTS (
         SELECT 1 FROM workflow_runs
         WHERE workspace_id = $workspaceId AND origin_event_id = expired.origin_event_id
           AND status = 'queued'
       )`,
    { workflowId, historySize: RUN_HISTORY_SIZE },
  );
}
