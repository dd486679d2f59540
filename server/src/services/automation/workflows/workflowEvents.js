import { randomUUID } from 'node:crypto';
import { Transaction } from 'sequelize';
import { Workflow } from '../../../models/Workflow.js';
import { WorkflowEvent } from '../../../models/WorkflowEvent.js';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { queryPendingRows } from '../../core/records/pendingRows.js';
import {
  deleteRecords,
  findRecords,
  insertDerivedRecords,
  insertRecord,
} from '../../core/records/recordStore.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';
import { matchesCondition } from './conditions.js';
import { getTriggerEntity } from './triggers.js';
import { buildUndoPeriod } from './undoPeriod.js';
import { buildPendingSteps, WORKFLOW_QUEUE_NAME } from './workflowRuns.js';

/**
 * Runs in the event's transaction, so conditions see `record` as it was at the event. It writes one
 * row for all matching workflows, which keeps their number from slowing the save.
 */
export async function startWorkflowRuns(context, trigger, record) {
  if (context.skipsWorkflows) {
    return;
  }

  const workflows = await queryPreparedRows(
    context,
    `SELECT id, conditions FROM workflows
     WHERE workspace_id = $workspaceId AND trigger = $trigger AND enabled`,
    { trigger },
  );
  const workflowIds = workflows
    .filter(({ conditions }) => conditions.every((entry) => matchesCondition(record, entry)))
    .map(({ id }) => id);
  if (workflowIds.length === 0) {
    return;
  }

  const event = await insertRecord(context, WorkflowEvent, {
    trigger,
    workflowIds,
    parentType: getTriggerEntity(trigger).parentType,
    parentId: record.id,
    runValues: {
      ...(await buildUndoPeriod(context, trigger, record)),
      originEventId: context.originEventId ?? randomUUID(),
      isAutomatedMail: Boolean(context.isAutomatedMail),
      formMailState: context.formMailState,
      createdAt: context.editedAt,
    },
  });
  enqueueJobAfterCommit(context, WORKFLOW_QUEUE_NAME, event);
}

/** A repeat for one originating event is recorded as stopped, which ends a cycle of workflows. */
async function insertRuns(context, { trigger, workflowIds, parentType, parentId, runValues }) {
  // The lock makes a concurrent deletion of a workflow wait, and so find these runs too.
  const workflows = await findRecords(
    context,
    Workflow,
    { id: workflowIds, trigger },
    { order: ['createdAt', 'id'], lock: Transaction.LOCK.KEY_SHARE },
  );
  const previousRuns = await findRecords(
    context,
    WorkflowRun,
    { originEventId: runValues.originEventId },
    { attributes: ['workflowId'] },
  );

  const runs = workflows.map(({ id, actions }) => {
    const isRepeat = previousRuns.some((run) => run.workflowId === id);
    return {
      workflowId: id,
      status: isRepeat ? 'stopped' : 'queued',
      stopReason: isRepeat ? 'already_ran' : null,
      steps: buildPendingSteps(actions),
    };
  });
  await insertDerivedRecords(context, WorkflowRun, runs, { ...runValues, parentType, parentId });
}

/** Replaces a record's events with their runs, oldest first. */
export async function expandWorkflowEvents(context, parentId) {
  const options = { order: ['sequenceNumber'], lock: true };

  for (const event of await findRecords(context, WorkflowEvent, { parentId }, options)) {
    await insertRuns(context, event);
    await deleteRecords(context, WorkflowEvent, { id: event.id });
  }
}

export function findWorkflowEvents() {
  return queryPendingRows('SELECT id, workspace_id, sequence_number FROM workflow_events');
}
