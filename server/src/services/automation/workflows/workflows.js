import { Workflow } from '../../../models/Workflow.js';
import { buildSystemContext } from '../../core/access/actors.js';
import { startBatchTask } from '../../core/batchTasks/batchTasks.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { normalizeValues } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  deleteRecords,
  insertRecord,
  saveRecordChanges,
  updateRecords,
} from '../../core/records/recordStore.js';
import { assertWorkflowValid } from './validation.js';
import { RUN_DELETION_TASK } from './workflowRuns.js';

const MAX_WORKFLOW_COUNT = 200;

export async function createWorkflow(context, input) {
  const values = { conditions: [], ...normalizeValues(input) };
  await assertBelowRecordLimit(context, Workflow, MAX_WORKFLOW_COUNT);
  await assertWorkflowValid(context, values);

  return insertRecord(context, Workflow, values);
}

/** A workflow that names a deleted record can still be renamed and disabled. */
export async function updateWorkflow(context, workflow, input) {
  const changes = normalizeValues(input);
  if (changes.trigger || changes.conditions || changes.actions || changes.enabled) {
    await assertWorkflowValid(context, { ...workflow, ...changes });
  }

  return saveRecordChanges(context, Workflow, workflow, changes);
}

export async function deleteWorkflow(context, workflow) {
  await deleteRecords(context, Workflow, { id: workflow.id });
  await startBatchTask(context, RUN_DELETION_TASK, { workflowId: workflow.id });
}

/** Without a record that it names, its actions would fail and a negated condition always match. */
export async function disableBrokenWorkflow(context, workflow) {
  if (!workflow.enabled) {
    return;
  }
  await updateRecords(context, Workflow, { id: workflow.id }, { enabled: false });

  // As the system, so that the admin who caused it gets the link to the workflow too.
  await notifyAdmins(buildSystemContext(context, 'workflow', workflow.id), {
    kind: 'workflow_disabled',
    title: workflow.name,
    parentType: 'workflow',
    parentId: workflow.id,
  });
}
