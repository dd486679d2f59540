import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';

async function renderTaskList() {
  const workspace = await createSalesWorkspace();
  const task = workspace.saveActivity({
    kind: 'task',
    body: 'Send the quote',
    assigneeId: workspace.member.id,
  });
  workspace.saveActivity({ kind: 'task', body: 'Ship samples', assigneeId: randomUUID() });
  await renderScreen(workspace, 'Tasks');
  return { workspace, task };
}

test('lists only the member’s own tasks at first', async () => {
  await renderTaskList();

  expect(await screen.findByText('Send the quote')).toBeOnTheScreen();
  expect(screen.queryByText('Ship samples')).toBeNull();
});

test('completes a task with one tap', async () => {
  const { workspace, task } = await renderTaskList();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Send the quote' }));

  await waitFor(() => expect(workspace.listSentPayloads()).toEqual([{ id: task.id, done: true }]));
});

test('reopens a completed task on Undo', async () => {
  const { workspace } = await renderTaskList();
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Send the quote' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([{ done: true }, { done: false }]),
  );
});

test('requires a record for a new task', async () => {
  await renderScreen(await createSalesWorkspace(), 'TaskForm');

  fireEvent.press(screen.getByRole('button', { name: 'Save task' }));

  expect(await screen.findByText('Choose the record that this task is about.')).toBeOnTheScreen();
});

test('creates a task on the chosen record', async () => {
  const workspace = await createSalesWorkspace();
  const opportunity = workspace.saveOpportunity();
  await renderScreen(workspace, 'TaskForm');

  fireEvent.changeText(screen.getByLabelText('Task'), 'Send the quote');
  fireEvent.press(screen.getByRole('button', { name: 'Related to' }));
  fireEvent.press(await screen.findByText(opportunity.title));
  await screen.findByLabelText(`Related to: ${opportunity.title}`);
  fireEvent.press(screen.getByRole('button', { name: 'Save task' }));

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([
      { kind: 'task', parentType: 'opportunity', parentId: opportunity.id },
    ]),
  );
});

test('offers only assignees who can read the record', async () => {
  const workspace = await createSalesWorkspace();
  const saveRep = (displayName) =>
    workspace.saveRecord('members', { displayName, role: 'rep', active: true });
  saveRep('Ines Carvalho');
  const opportunity = workspace.saveOpportunity({ ownerId: saveRep('Jonas Weber').id });
  await renderScreen(workspace, 'TaskForm', {
    parentType: 'opportunity',
    parentId: opportunity.id,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Assigned to: Ada Lovell' }));

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  expect(screen.queryByText('Ines Carvalho')).toBeNull();
});
