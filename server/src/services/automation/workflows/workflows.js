import { Op } from 'sequelize';
import { Workflow } from '../../../models/Workflow.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';
import { normalizeValues } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  deleteRecords,
  insertRecord,
  saveRecordChanges,
  updateRecords,
} from '../../core/records/recordStore.js';
import { assertWorkflowValid } from './validation.js';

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
}

/** A negated condition on a deleted custom field would match every record. */
export async function disableWorkflowsWithCondition(context, customField) {
  await updateRecords(
    context,
    Workflow,
    { conditions: { [Op.contains]: [{ field: getCustomFieldPath(customField) }] } },
    { enabled: false },
  );
}
