import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';

const METRICS = {
  totalAmount: '650.00',
  wonAmount: '400.00',
  weightedAmount: '250.00',
  openCount: 1,
  wonCount: 1,
  lostCount: 1,
  winRate: 0.5,
};

async function renderForecast() {
  const workspace = await createSalesWorkspace();
  workspace.saveOpportunity();
  workspace.saveOpportunity({ title: 'Won deal', amount: '400.00', status: 'won' });
  workspace.saveOpportunity({ title: 'Lost deal', status: 'lost', lostReason: 'Price' });
  workspace.saveOpportunity({ title: 'Later deal', closeDate: '2099-06-01' });
  workspace.saveOpportunity({ title: 'Unassigned deal', amount: '0.00', ownerId: null });

  const months = [{ month: '2099-05', ...METRICS }];
  const repForecasts = [
    { ...METRICS, months, ownerId: workspace.member.id, ownerName: 'Ada Lovell' },
  ];
  workspace.server.setResponse('GET /forecast', { ...METRICS, months, repForecasts });
  await renderScreen(workspace, 'Forecast');
  return workspace;
}

test('opens the deals that add up to a bar', async () => {
  await renderForecast();

  fireEvent.press(await screen.findByLabelText('May 2099: $650'));

  expect(await screen.findByText('$650 forecast')).toBeOnTheScreen();
  expect(screen.getByText('3 deals')).toBeOnTheScreen();
});

test('opens only the owner’s deals from a row', async () => {
  await renderForecast();

  fireEvent.press(await screen.findByText('Ada Lovell'));

  expect(await screen.findByText('2 deals')).toBeOnTheScreen();
});

test('says that the figures leave out an unsent edit', async () => {
  const workspace = await renderForecast();
  fireEvent.press(await screen.findByLabelText('See deals'));
  workspace.server.faults.setReachable(false);

  fireEvent.press(await screen.findByLabelText('Move stage: Warehouse fit-out'));
  fireEvent.press(await screen.findByText('Proposal'));
  await screen.findByText('$900 forecast');
  fireEvent.press(screen.getByLabelText('Back'));

  expect(
    await screen.findByText('These figures leave out 1 change that has not synced yet.'),
  ).toBeOnTheScreen();
});
