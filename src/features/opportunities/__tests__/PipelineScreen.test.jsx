import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';

async function renderPipeline(opportunityValues, workspaceOptions) {
  const workspace = await createSalesWorkspace(workspaceOptions);
  const opportunity = workspace.saveOpportunity(opportunityValues);
  await renderScreen(workspace, 'Pipeline');
  await screen.findByText(opportunity.title);
  return { workspace, opportunity };
}

function openStageSheet() {
  fireEvent.press(screen.getByLabelText('Move stage: Warehouse fit-out'));
}

test('shows a stage’s count and weighted total', async () => {
  await renderPipeline();

  expect(screen.getByRole('tab', { name: 'Demo 1' })).toBeOnTheScreen();
  expect(screen.getByText('$250 weighted at 25%')).toBeOnTheScreen();
});

test('opens the import with deals selected', async () => {
  await renderPipeline();

  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Import deals'));

  expect(await screen.findByRole('radio', { name: /^Deals/ })).toBeChecked();
});

test('shows decimals in every amount when a weighted total has them', async () => {
  await renderPipeline({ amount: '1001.00' });

  expect(screen.getByText('$250.25 weighted at 25%')).toBeOnTheScreen();
  expect(screen.getByText('$1,001.00 open · 1 deal')).toBeOnTheScreen();
  expect(screen.queryByText('$1,001')).toBeNull();
});

test('has one add button on an empty stage, which starts the deal in that stage', async () => {
  await renderPipeline();
  fireEvent.press(screen.getByRole('tab', { name: /^Proposal/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Add a deal' }));

  expect(await screen.findByRole('button', { name: /^Stage: Proposal/ })).toBeOnTheScreen();
});

test('shows yen without decimals', async () => {
  await renderPipeline({ amount: '1401.00' }, { currency: 'JPY' });

  expect(screen.getByText('¥350 weighted at 25%')).toBeOnTheScreen();
});

test('flags an open deal that is past its close date', async () => {
  await renderPipeline({ closeDate: '2020-01-05' });

  expect(screen.getByText('Was due Jan 5, 2020')).toBeOnTheScreen();
});

test('names the sales tool that a deal came from', async () => {
  await renderPipeline({ externalIds: { hubspot: '42' } });

  expect(screen.getByText('HubSpot')).toBeOnTheScreen();
});

test('refuses a loss without a reason', async () => {
  await renderPipeline();
  openStageSheet();
  fireEvent.press(await screen.findByRole('button', { name: 'Mark lost' }));

  fireEvent(await screen.findByLabelText('Reason'), 'submitEditing');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

test('restores the close date when a win is undone', async () => {
  const { workspace, opportunity } = await renderPipeline();
  openStageSheet();
  fireEvent.press(await screen.findByRole('button', { name: 'Mark won' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([
      { id: opportunity.id, status: 'won' },
      { id: opportunity.id, status: 'open', closeDate: opportunity.closeDate },
    ]),
  );
});

test('leaves deals outside the close period out of the totals', async () => {
  await renderPipeline();
  fireEvent.press(screen.getByLabelText('Filter'));

  fireEvent.press(screen.getByLabelText('Close date'));
  fireEvent.press(await screen.findByText('This month'));

  expect(await screen.findByText('$0 open · 0 deals')).toBeOnTheScreen();
});

test('offers a rep no owner filter', async () => {
  await renderPipeline({}, { role: 'rep' });

  fireEvent.press(screen.getByLabelText('Filter'));

  expect(screen.getByLabelText('Close date')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Owner')).toBeNull();
});
