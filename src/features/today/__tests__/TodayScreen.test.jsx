import { act, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { chooseOption, pressButton } from '../../../../dev/testing/screenActions';
import { buildDuePresets } from '../../../core/timeline/duePresets';

let workspace;

beforeEach(async () => {
  workspace = await createSalesWorkspace({ role: 'rep' });
});

function saveOverdueTask(values) {
  const { member, saveActivity } = workspace;
  return saveActivity({
    kind: 'task',
    assigneeId: member.id,
    dueAt: '2020-01-01T09:00:00.000Z',
    ...values,
  });
}

test("offers the next step after completing an open deal's task", async () => {
  const { id: parentId } = workspace.saveOpportunity();
  const task = saveOverdueTask({ body: 'Ship the samples', parentType: 'opportunity', parentId });
  await renderScreen(workspace, 'Today');

  await pressButton('Mark done: Ship the samples');
  await pressButton('Add task');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([
      { id: task.id, done: true },
      { kind: 'task', parentId, body: 'Follow up with Tomás Beltrán' },
    ]),
  );
});

test('snoozes a task by moving its due time', async () => {
  const { id } = saveOverdueTask({ body: 'Call back' });
  await renderScreen(workspace, 'WorkQueue');

  await pressButton('Snooze');
  await chooseOption(/^Tomorrow/);

  expect(await screen.findByText('That’s your day done')).toBeOnTheScreen();
  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([{ id, dueAt: buildDuePresets().tomorrow }]),
  );
});

test('leaves a skipped task waiting', async () => {
  saveOverdueTask({ body: 'Call back' });
  await renderScreen(workspace, 'WorkQueue');

  await pressButton('Skip');

  expect(screen.getByText('1 item is still waiting in Today.')).toBeOnTheScreen();
});

test('names the deal that needs a next step', async () => {
  workspace.saveOpportunity({ title: 'Display shelving' });

  await renderScreen(workspace, 'WorkQueue');

  expect(screen.getByText('Plan the next step for Display shelving')).toBeOnTheScreen();
});

test('opens the record of an alert link', async () => {
  const { platform, contact } = workspace;
  await renderScreen(workspace, 'Today');

  await act(async () =>
    platform.links.receiveUrl(
      `tercet://notification?workspaceId=${workspace.workspace.id}&kind=mentioned&parentType=contact&parentId=${contact.id}`,
    ),
  );

  expect(await screen.findByText('Tomás Beltrán')).toBeOnTheScreen();
});
