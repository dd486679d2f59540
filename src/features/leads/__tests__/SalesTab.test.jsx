import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openTab, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { saveLead } from './leadFixtures';

async function renderSalesTab(role, unassignedQueue = null) {
  const workspace = await createTestWorkspace({ role });
  saveLead(workspace, { status: 'qualified', ownerId: workspace.member.id });
  saveLead(workspace, { firstName: 'Elin', lastName: 'Lund' });
  const opportunity = { status: 'open', amount: '700.00', probability: 50, tags: [] };
  workspace.saveRecord('opportunities', {
    ...opportunity,
    title: 'Shelving',
    closeDate: '2027-01-31',
  });
  workspace.saveRecord('opportunities', {
    ...opportunity,
    title: 'Linen',
    closeDate: '2027-02-01',
  });
  workspace.server.setResponse('GET /dashboard/sales', {
    leadCounts: { new: 1, contacted: 0, qualified: 1, converted: 0, disqualified: 0 },
    unassignedQueue,
    openPipeline: { count: 2, amount: '1400.00' },
    forecast: [{ month: '2027-01', totalAmount: '600.00' }],
  });
  await renderApp(workspace);
  await openTab('Sales');
}

test('opens the leads of a status', async () => {
  await renderSalesTab('admin');

  await pressButton('Qualified: 1');

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  expect(screen.queryByText('Elin Lund')).toBeNull();
});

test('opens the unassigned queue', async () => {
  await renderSalesTab('manager', { count: 1, oldestCreatedAt: new Date().toISOString() });

  await pressButton(/1 lead needs an owner/);

  expect(await screen.findByText('Elin Lund')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Raman')).toBeNull();
});

test('shows an agent the figures without links', async () => {
  await renderSalesTab('agent');

  expect(await screen.findByLabelText('January forecast: $600')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /forecast|Open pipeline|Qualified/ })).toBeNull();
});

test('opens the deals behind the forecast of a month', async () => {
  await renderSalesTab('admin');

  await pressButton('January forecast: $600');

  expect(await screen.findByText('Shelving')).toBeOnTheScreen();
  expect(screen.queryByText('Linen')).toBeNull();
});
