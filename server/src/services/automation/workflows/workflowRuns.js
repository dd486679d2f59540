import { randomUUID } from 'node:crypto';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { findRecord, insertRecord, updateRecords } from '../../core/records/recordStore.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { matchesCondition } from './conditions.js';
import { getTriggerEntity } from './triggers.js';
import { buildUndoPeriod } from './undoPeriod.js';

export const WORKFLOW_QUEUE_NAME = 'workflows';

export function buildPendingSteps(actions) {
  return actions.map((action) => ({ action, status: 'pending' }));
}

/** A repeat for one originating event is recorded as stopped, which ends a cycle of workflows. */
async function insertRun(context, workflow, record) {
  const runKey = { workflowId: workflow.id, originEventId: context.originEventId };
  const previousRun = await findRecord(context, WorkflowRun, runKey);

  const run = await insertRecord(context, WorkflowRun, {
    ...runKey,
    ...(previousRun ? { status: 'stopped', stopReason: 'already_ran' } : { status: 'queued' }),
    ...(await buildUndoPeriod(context, workflow.trigger, record)),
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
  const workflows = await queryPreparedRows(
    context,
    `SELECT id, trigger, conditions, actions FROM workflows
     WHERE workspace_id = $workspaceId AND trigger = $trigger AND enabled
     ORDER BY created_at, id FOR KEY SHARE`,
    { trigger },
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

/** An email can fail at any time after its step, so that failure stops no later step. */
function deriveRunStatus(steps) {
  const failedSteps = steps.filter((step) => step.status === 'failed');
  const isStopped = failedSteps.some((step) => !step.messageId);
  if (!isStopped && steps.some((step) => step.status === 'pending')) {
    return 'queued';
  }
  return failedSteps.length > 0 ? 'failed' : 'succeeded';
}

export function saveRunSteps(context, run, steps) {
  return updateRun(context, run, { steps, status: deriveRunStatus(steps) });
}
