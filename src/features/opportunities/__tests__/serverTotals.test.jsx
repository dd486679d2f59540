import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';

const SERVER_TOTAL = { count: 6000, amount: '900000.00', weightedAmount: '225000.00' };

/** The phone holds only part of this workspace's opportunities. */
async function createLargeWorkspace() {
  const workspace = await createSalesWorkspace();
  ['First', 'Second', 'Third'].forEach((title) => workspace.saveOpportunity({ title }));
  workspace.server.records.workingSetSize = 2;
  workspace.server.setResponse('GET /pipeline', {
    stages: [{ stageId: workspace.demoStage.id, ...SERVER_TOTAL }],
    open: SERVER_TOTAL,
  });
  return workspace;
}

test('shows the server’s totals when the phone holds only some deals', async () => {
  await renderScreen(await createLargeWorkspace(), 'Pipeline');

  expect(await screen.findByText('$900,000 open · 6,000 deals')).toBeOnTheScreen();
});

test('says that the server’s totals leave out an offline move', async () => {
  const workspace = await createLargeWorkspace();
  await renderScreen(workspace, 'Pipeline');
  await screen.findByText('$225,000 weighted at 25%');
  workspace.server.faults.setReachable(false);

  fireEvent.press(screen.getByLabelText('Move stage: Third'));
  fireEvent.press(await screen.findByRole('radio', { name: /^Proposal/ }));

  expect(await screen.findByText(/^These figures leave out 1 change/)).toBeOnTheScreen();
});

test('keeps the rows when the totals fail to load', async () => {
  const workspace = await createLargeWorkspace();
  workspace.server.faults.failNextRequest('GET /pipeline', 429, 'RATE_LIMITED');

  await renderScreen(workspace, 'Pipeline');

  expect(await screen.findByText('Couldn’t load the totals.')).toBeOnTheScreen();
  expect(screen.getByText('Third')).toBeOnTheScreen();
});
