import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { openTab, pressButton } from '../../../../dev/testing/screenActions';

async function openTasksWithLoadError() {
  const workspace = await createSalesWorkspace();
  workspace.saveActivity({ kind: 'task', body: 'Send the quote' });
  const restoreRoute = workspace.server.faults.failRequests(
    'GET /activities',
    500,
    'INTERNAL_ERROR',
  );
  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });
  await openTab(/^Tasks/);
  return { restoreRoute };
}

test('shows an error in place of the empty state when tasks fail to load', async () => {
  await openTasksWithLoadError();

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});

test('lists the tasks after a successful retry', async () => {
  const { restoreRoute } = await openTasksWithLoadError();
  await screen.findByText('Couldn’t load this');
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findAllByText('Send the quote')).not.toHaveLength(0);
  expect(screen.queryByText('Couldn’t load this')).toBeNull();
});

test("lists a deal's open task on its contact", async () => {
  const workspace = await createSalesWorkspace();
  const { id: parentId } = workspace.saveOpportunity();
  workspace.saveActivity({ kind: 'task', body: 'Follow up', parentType: 'opportunity', parentId });
  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });

  await openTab('Tasks 1');

  expect(screen.getByRole('checkbox', { name: /Follow up/ })).toBeOnTheScreen();
});
