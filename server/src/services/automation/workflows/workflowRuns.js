import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { queryPendingRows } from '../../core/records/pendingRows.js';
import { updateRecords } from '../../core/records/recordStore.js';

export const WORKFLOW_QUEUE_NAME = 'workflows';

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
