import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { queryPendingRows } from '../../core/records/pendingRows.js';
import { deleteRecords, findRecords, updateRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';

export const WORKFLOW_QUEUE_NAME = 'workflows';

/** @type {import('../../core/batchTasks/batchTasks.js').BatchTaskDefinition} */
export const RUN_DELETION_TASK = {
  name: 'delete-workflow-runs',
  async runBatch(context, { workflowId }) {
    const options = { attributes: ['id'], order: ['sequenceNumber'], limit: BULK_BATCH_SIZE };
    const runs = await findRecords(context, WorkflowRun, { workflowId }, options);

    await deleteRecords(context, WorkflowRun, { id: runs.map(({ id }) => id) });
    return runs.length === BULK_BATCH_SIZE;
  },
};

export function buildPendingSteps(actions) {
  return actions.map((action) => ({ action, status: 'pending' }));
}

/** Lists one run for each record, because its job executes all runs of that record. */
export function findQueuedRuns() {
  return queryPendingRows(
    `SELECT DISTINCT ON (workspace_id, parent_id) id, workspace_id, sequence_number
     FROM workflow_runs WHERE status = 'queued'
     ORDER BY workspace_id, parent_id, sequence_number`,
  );
}

export async function updateRun(context, { id }, changes) {
  const values = { ...changes, updatedAt: context.editedAt };
  const [run] = await updateRecords(context, WorkflowRun, { id }, values);
  return run;
}

function deriveRunStatus(steps) {
  if (steps.some((step) => step.status === 'pending')) {
    return 'queued';
  }
  return steps.some((step) => step.status === 'failed') ? 'failed' : 'succeeded';
}

export function saveRunSteps(context, run, steps) {
  return updateRun(context, run, { steps, status: deriveRunStatus(steps) });
}
