import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { getQueue } from '../../../src/queues/jobQueue.js';
import { executeQueuedRuns } from '../../../src/services/automation/workflows/runExecution.js';
import {
  buildPendingSteps,
  WORKFLOW_QUEUE_NAME,
} from '../../../src/services/automation/workflows/workflowRuns.js';
import { BULK_BATCH_SIZE } from '../../../src/services/core/records/transactions.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import {
  finishBatchTasks,
  MULTI_BATCH_ROW_COUNT,
  pauseBatchTasks,
} from '../../helpers/batchTaskFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { createWorkflowFixture, listWorkflowJobs } from '../../helpers/workflowFixtures.js';

let admin;
let lead;
let workflow;

function insertQueuedRuns({ id: workflowId, actions }, rowCount) {
  const stepsJson = JSON.stringify(buildPendingSteps(actions));
  return queryWorkspace(
    admin,
    `INSERT INTO workflow_runs
       (workspace_id, id, workflow_id, parent_type, parent_id, origin_event_id, status, steps)
     SELECT $workspaceId, gen_random_uuid(), $workflowId, 'lead', $leadId, gen_random_uuid(),
       'queued', $stepsJson
     FROM generate_series(1, $rowCount)`,
    { workflowId, leadId: lead.id, stepsJson, rowCount },
  );
}

beforeEach(async () => {
  await pauseBatchTasks();
  await getQueue(WORKFLOW_QUEUE_NAME).pause();
  onTestFinished(() => getQueue(WORKFLOW_QUEUE_NAME).resume());

  admin = await createAdminClient();
  lead = await createLeadFixture(admin);
  workflow = await createWorkflowFixture(admin);
  await insertQueuedRuns(workflow, MULTI_BATCH_ROW_COUNT);
});

test('deletes a workflow with only one batch of its runs', async () => {
  await admin.submitDelete('workflows', workflow);

  expect(await admin.getData('/workflows')).toEqual([]);
  expect(await listWorkflowJobs(admin)).toHaveLength(MULTI_BATCH_ROW_COUNT - BULK_BATCH_SIZE);
});

test("a job deletes the remaining runs, and keeps another workflow's", async () => {
  const otherWorkflow = await createWorkflowFixture(admin);
  await insertQueuedRuns(otherWorkflow, 1);
  await admin.submitDelete('workflows', workflow);

  await finishBatchTasks(admin);

  expect(await admin.getData('/workflow-runs')).toMatchObject([{ workflowId: otherWorkflow.id }]);
});

test('a remaining run stops without executing its action', async () => {
  await admin.submitDelete('workflows', workflow);
  const [job] = await listWorkflowJobs(admin);

  await executeQueuedRuns(job);

  expect(await admin.getData('/workflow-runs')).toMatchObject([{ status: 'stopped' }]);
  expect(await admin.getData(`/leads/${lead.id}`)).toHaveProperty('tags', []);
});
