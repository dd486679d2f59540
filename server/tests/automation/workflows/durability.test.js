import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { WorkflowRun } from '../../../src/models/WorkflowRun.js';
import { getQueue } from '../../../src/queues/jobQueue.js';
import { findRecord } from '../../../src/services/core/records/recordStore.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import {
  advanceRun,
  executeQueuedRuns,
} from '../../../src/services/automation/workflows/runExecution.js';
import {
  expandWorkflowEvents,
  findWorkflowEvents,
} from '../../../src/services/automation/workflows/workflowEvents.js';
import {
  findQueuedRuns,
  WORKFLOW_QUEUE_NAME,
} from '../../../src/services/automation/workflows/workflowRuns.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { MULTI_BATCH_ROW_COUNT } from '../../helpers/batchTaskFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import {
  createEmailAction,
  createWorkflowFixture,
  listWorkflowJobs,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

// The queue is paused, so each test acts as the worker and chooses where it is interrupted.

let admin;
let context;
let workflow;
let lead;

beforeEach(async () => {
  await getQueue(WORKFLOW_QUEUE_NAME).pause();
  admin = await createAdminClient();
  context = await findSystemContext(admin.workspace.id, 'workflow');
  workflow = await createWorkflowFixture(admin, {
    actions: [
      { type: 'set_field', field: 'company', value: 'Acme' },
      await createEmailAction(admin),
      { type: 'add_tag', tag: 'welcomed' },
    ],
  });
  lead = await createLeadFixture(admin, { email: generateEmail() });
  await runInTransaction(context, (jobContext) => expandWorkflowEvents(jobContext, lead.id));
});

afterEach(() => getQueue(WORKFLOW_QUEUE_NAME).resume());

function loadRun() {
  return findRecord(context, WorkflowRun, {});
}

/** Waits for the lead's only email activity to be sent, and returns the relay's messages. */
async function waitForDeliveredMails() {
  await expect
    .poll(() => admin.getData('/activities', { kind: 'email' }))
    .toMatchObject([{ deliveryStatus: 'sent' }]);
  return mailRecorder.listMails(lead.email);
}

test.each([1, 2, 3])(
  'sends one email when the worker stops after action %i',
  async (actionCount) => {
    for (let index = 0; index < actionCount; index += 1) {
      await advanceRun(context, await loadRun());
    }

    await executeQueuedRuns(await loadRun());

    expect(await waitForDeliveredMails()).toHaveLength(1);
    expect(await admin.getData(`/leads/${lead.id}`)).toMatchObject({
      company: 'Acme',
      tags: ['welcomed'],
    });
  },
);

test('sends one email when several workers receive the same job', async () => {
  const run = await loadRun();

  await Promise.all([run, run, run].map(executeQueuedRuns));

  expect(await waitForDeliveredMails()).toHaveLength(1);
});

test('lists an interrupted run for the periodic sweep', async () => {
  const run = await loadRun();

  await advanceRun(context, run);

  expect(await findQueuedRuns()).toContainEqual({ id: run.id, workspaceId: run.workspaceId });
});

test('stores one event for all matching workflows, which the periodic sweep lists', async () => {
  await executeQueuedRuns(await loadRun());
  await createWorkflowFixture(admin);

  await createLeadFixture(admin);

  const jobs = await listWorkflowJobs(admin);
  expect(jobs).toHaveLength(1);
  expect(await findWorkflowEvents()).toContainEqual(jobs[0]);
});

test("lists an event behind another workspace's backlog for the periodic sweep", async () => {
  const otherAdmin = await createAdminClient();
  await queryWorkspace(
    otherAdmin,
    `INSERT INTO workflow_events
       (workspace_id, id, trigger, workflow_ids, parent_type, parent_id, run_values)
     SELECT $workspaceId, gen_random_uuid(), 'lead_created', '{}', 'lead', gen_random_uuid(), '{}'
     FROM generate_series(1, $rowCount)`,
    { rowCount: MULTI_BATCH_ROW_COUNT },
  );
  onTestFinished(() =>
    queryWorkspace(otherAdmin, 'DELETE FROM workflow_events WHERE workspace_id = $workspaceId'),
  );

  await createLeadFixture(admin);

  const workspaceIds = (await findWorkflowEvents()).map((event) => event.workspaceId);
  expect(workspaceIds).toContain(admin.workspace.id);
});

test('stops a queued run whose record is deleted', async () => {
  await admin.submitDelete('leads', lead);

  await executeQueuedRuns(await loadRun());

  expect(await waitForRuns(admin)).toMatchObject([{ stopReason: 'record_deleted' }]);
});

test('stops a queued run whose workflow is disabled', async () => {
  await admin.updateRecord('workflows', workflow, { enabled: false });

  await executeQueuedRuns(await loadRun());

  expect(await waitForRuns(admin)).toMatchObject([{ stopReason: 'workflow_disabled' }]);
});
