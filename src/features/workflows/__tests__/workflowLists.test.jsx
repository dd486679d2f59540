import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const action = { type: 'add_tag', tag: 'hot' };
const WORKFLOW = {
  name: 'Hot leads',
  trigger: 'lead_created',
  conditions: [],
  actions: [action],
  enabled: true,
};

async function renderWorkflowList(workflowValues) {
  const workspace = await createTestWorkspace();
  workspace.saveRecord('workflows', { ...WORKFLOW, ...workflowValues });
  await renderScreen(workspace, 'Workflows');
  return workspace;
}

async function renderRun(runValues) {
  const workspace = await createTestWorkspace();
  const { id } = workspace.saveRecord('workflows', WORKFLOW);
  const run = workspace.saveRecord('workflow-runs', {
    workflowId: id,
    parentType: 'lead',
    parentId: randomUUID(),
    parentName: 'Elin Lund',
    steps: [{ action, status: 'pending' }],
    ...runValues,
  });
  await renderScreen(workspace, 'WorkflowRuns', { id });
  return { ...workspace, run };
}

test('turns a workflow off from the list', async () => {
  const { listRecords } = await renderWorkflowList();

  await pressControl('switch', WORKFLOW.name);

  await waitFor(() => expect(listRecords('workflows')).toMatchObject([{ enabled: false }]));
});

test('keeps a workflow off while its condition names a deleted field', async () => {
  const conditions = [{ field: 'customFields.deleted', operator: 'absent' }];
  await renderWorkflowList({ enabled: false, conditions });

  await pressControl('switch', WORKFLOW.name);

  expect(await screen.findByText('Fix this workflow before turning it on.')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('offers the recipes after the last workflow is deleted', async () => {
  await renderWorkflowList();

  await pressButton(/When a lead is created/);
  await pressButton('Delete workflow');
  await pressButton('Delete');

  expect(await screen.findByText('Escalate complaints')).toBeOnTheScreen();
});

test.each([
  [/stopped to avoid a loop/, { status: 'stopped', stopReason: 'already_ran' }],
  ['Not run', { status: 'stopped', stopReason: 'record_deleted', parentName: null }],
  ['Waiting', { status: 'queued' }],
  [
    /no email address/,
    { status: 'succeeded', steps: [{ action, status: 'skipped', skipReason: 'no_email' }] },
  ],
  [
    /teammate is deactivated/,
    {
      status: 'failed',
      steps: [{ action, status: 'failed', error: { code: 'MEMBER_NOT_ASSIGNABLE' } }],
    },
  ],
  [
    /as many tags/,
    { status: 'failed', steps: [{ action, status: 'failed', error: { code: 'LIMIT_REACHED' } }] },
  ],
])('explains a run with %s', async (expectedText, runValues) => {
  await renderRun(runValues);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says why the server refused a retry', async () => {
  const { server, run } = await renderRun({ status: 'failed' });
  server.faults.failNextRequest(`POST /workflow-runs/${run.id}/retry`, 409, 'WORKFLOW_DISABLED');

  await pressButton('Retry');

  expect(await screen.findByText('Turn the workflow on before retrying.')).toBeOnTheScreen();
});

test("names a condition's removed option", async () => {
  const workspace = await createTestWorkspace();
  const values = { entity: 'leads', name: 'Region', type: 'choice', options: ['North'], order: 0 };
  const field = `customFields.${workspace.saveRecord('custom-fields', values).id}`;
  const conditions = [{ field, operator: 'not_equals', value: 'South' }];
  workspace.saveRecord('workflows', { ...WORKFLOW, conditions });

  await renderScreen(workspace, 'Workflows');

  expect(await screen.findByText('Region is not “South” (removed)')).toBeOnTheScreen();
});
