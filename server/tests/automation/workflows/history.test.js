import { beforeEach, expect, test } from 'vitest';
import { RUN_HISTORY_SIZE } from '../../../src/services/automation/workflows/runHistory.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { buildCreateItem, readData } from '../../helpers/apiClient.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

const TASK_ACTION = { type: 'create_task', body: 'Call back' };
const TAG_ACTION = { type: 'add_tag', tag: 'welcomed' };

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

/** The run fails at its second action, whose template is deleted. */
async function createFailedRun() {
  const emailAction = await createEmailAction(admin);
  const actions = [TASK_ACTION, emailAction, TAG_ACTION];
  const workflow = await createWorkflowFixture(admin, { actions });
  // As after a deletion between a run's start and this action.
  await queryWorkspace(admin, 'DELETE FROM templates WHERE workspace_id = $workspaceId');
  await createLeadFixture(admin, { email: generateEmail() });
  const [run] = await waitForRuns(admin);
  return { workflow, run };
}

function retryRun(run) {
  return admin.http.post(`/workflow-runs/${run.id}/retry`);
}

test('records the outcome of each action when a template is deleted', async () => {
  const { run } = await createFailedRun();

  expect(run).toMatchObject({
    status: 'failed',
    parentName: 'Raman',
    steps: [
      { status: 'succeeded' },
      { status: 'failed', error: { code: 'TEMPLATE_NOT_FOUND' } },
      { status: 'succeeded' },
    ],
  });
});

test('fails an assignment to a member whose role has no leads', async () => {
  const { member } = await addMemberClient(admin, 'rep');
  await createWorkflowFixture(admin, { actions: [{ type: 'assign', memberId: member.id }] });
  await readData(admin.http.patch(`/members/${member.id}`).send({ role: 'agent' }));

  await createLeadFixture(admin);

  expect(await waitForRuns(admin)).toMatchObject([
    { status: 'failed', steps: [{ error: { code: 'MEMBER_NOT_ASSIGNABLE' } }] },
  ]);
});

test('retries with the corrected actions and repeats no completed action', async () => {
  const { workflow, run } = await createFailedRun();
  const actions = [await createEmailAction(admin), TASK_ACTION, TAG_ACTION];
  await admin.updateRecord('workflows', workflow, { actions });

  await readData(retryRun(run));

  expect(await waitForRuns(admin)).toMatchObject([{ status: 'succeeded' }]);
  expect(await admin.getData('/activities', { kind: 'email' })).toHaveLength(1);
  expect(await admin.getData('/activities', { kind: 'task' })).toHaveLength(1);
});

test.each([
  [{ enabled: false }, 'WORKFLOW_DISABLED'],
  [{ trigger: 'ticket_created', actions: [TAG_ACTION] }, 'WORKFLOW_TRIGGER_CHANGED'],
])('refuses a retry after the change %j', async (changes, expectedCode) => {
  const { workflow, run } = await createFailedRun();
  await admin.updateRecord('workflows', workflow, changes);

  expect((await retryRun(run)).body.error.code).toBe(expectedCode);
});

test('refuses to retry a run that succeeded', async () => {
  await createWorkflowFixture(admin);
  await createLeadFixture(admin);
  const [run] = await waitForRuns(admin);

  expect((await retryRun(run)).body.error.code).toBe('RUN_NOT_FAILED');
});

test('keeps only the latest runs of a workflow', async () => {
  await createWorkflowFixture(admin);
  await createLeadFixture(admin, { lastName: 'Oldest' });
  await waitForRuns(admin);
  const names = Array.from({ length: RUN_HISTORY_SIZE }, () => 'Recent');

  await admin.submitItems(names.map((lastName) => buildCreateItem('leads', { lastName })));

  await expect
    .poll(async () => (await waitForRuns(admin)).map((run) => run.parentName))
    .toEqual(names);
});
