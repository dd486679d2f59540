import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openTab } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { getAppServices } from '../../../app/appServices';

test.each([
  ['rep', 'Sales'],
  ['agent', 'Support'],
  ['marketer', 'Marketing'],
])('opens for the role %s on the %s tab', async (role, expectedTabName) => {
  await renderApp(await createTestWorkspace({ role }));

  expect(await screen.findByRole('tab', { name: expectedTabName })).toBeSelected();
});

test('counts only unread notifications in the badge', async () => {
  const workspace = await createTestWorkspace();
  for (const read of [false, false, true]) {
    workspace.saveRecord('notifications', { kind: 'lead_assigned', title: 'Priya Raman', read });
  }

  await renderApp(workspace);

  expect(await screen.findByLabelText('Notifications, 2 unread')).toHaveTextContent('2');
});

const setAppActive = (isActive) => act(async () => focusManager.setFocused(isActive));

test.each([
  ['behind another tab', () => openTab('Leads'), () => openTab('Dashboard')],
  ['beside the selected page', () => openTab('Support'), () => openTab('Sales')],
  ['of an inactive app', () => setAppActive(false), () => setAppActive(true)],
])(
  'refetches the figures %s only once they are in view',
  async (_state, hideFigures, showFigures) => {
    const workspace = await createTestWorkspace();
    workspace.server.setResponse('GET /dashboard/sales', {
      leadCounts: { new: 0, contacted: 0, qualified: 0, converted: 0, disqualified: 0 },
      unassignedQueue: null,
      openPipeline: { count: 0, amount: '0.00' },
      forecast: [{ month: '2027-01', totalAmount: '0.00' }],
    });
    const { syncNow } = await renderApp(workspace);
    const { queryClient } = getAppServices(workspace.platform).session.getState().workspaceSync;
    async function countRequests() {
      await waitFor(() => expect(queryClient.isFetching()).toBe(0));
      return workspace.server.listRequests('GET /dashboard/sales').length;
    }
    await hideFigures();
    const initialCount = await countRequests();

    workspace.saveRecord('leads', {
      lastName: 'Raman',
      status: 'new',
      source: 'manual',
      score: 0,
      tags: [],
    });
    await syncNow();
    const countWhileHidden = await countRequests();
    await showFigures();

    expect([countWhileHidden, await countRequests()]).toEqual([initialCount, initialCount + 1]);
  },
);
