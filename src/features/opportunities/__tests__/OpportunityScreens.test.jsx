import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { chooseOption, openTab, pressButton } from '../../../../dev/testing/screenActions';

async function renderOpportunity(screenName, values) {
  const workspace = await createSalesWorkspace();
  const rep = workspace.saveRecord('members', {
    displayName: 'Jonas Weber',
    role: 'rep',
    active: true,
  });
  const { id } = workspace.saveOpportunity(values);
  await renderScreen(workspace, screenName, { id });
  return { workspace, id, rep };
}

test('refuses a negative amount', async () => {
  await renderOpportunity('OpportunityForm');

  fireEvent.changeText(screen.getByLabelText('Amount'), '-5');
  fireEvent.press(screen.getByRole('button', { name: 'Save deal' }));

  expect(await screen.findByText('The amount can’t be negative.')).toBeOnTheScreen();
});

test('sends only the edited field', async () => {
  const { workspace, id } = await renderOpportunity('OpportunityForm', { amount: '1400.50' });

  fireEvent.changeText(screen.getByLabelText('Deal name'), 'Second site');
  fireEvent.press(screen.getByRole('button', { name: 'Save deal' }));

  await waitFor(() => expect(workspace.listSentPayloads()).toEqual([{ id, title: 'Second site' }]));
});

test('requires a contact for a new deal', async () => {
  await renderScreen(await createSalesWorkspace(), 'OpportunityForm');

  fireEvent.press(screen.getByRole('button', { name: 'Save deal' }));

  expect(await screen.findByText('Choose who this deal is with.')).toBeOnTheScreen();
});

test('adds an offline move to the stage history at once', async () => {
  const { workspace } = await renderOpportunity('OpportunityDetail');
  workspace.server.faults.setReachable(false);
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  fireEvent.press(screen.getByLabelText('Move stage: Warehouse fit-out'));
  fireEvent.press(await screen.findByText('Proposal'));

  expect(await screen.findByText('1m so far')).toBeOnTheScreen();
});

test('reopens a lost deal', async () => {
  const { workspace, id } = await renderOpportunity('OpportunityDetail', {
    status: 'lost',
    lostReason: 'Price',
  });

  fireEvent.press(screen.getByLabelText('Reopen deal'));

  await waitFor(() => expect(workspace.listSentPayloads()).toEqual([{ id, status: 'open' }]));
});

test('sends the reason again when a deal is reopened and lost offline', async () => {
  const workspace = await createSalesWorkspace();
  const { id } = workspace.saveOpportunity({ status: 'lost', lostReason: 'Price' });
  const { syncNow } = await renderScreen(workspace, 'OpportunityDetail', { id });
  workspace.server.faults.setReachable(false);
  fireEvent.press(screen.getByLabelText('Reopen deal'));

  fireEvent.press(await screen.findByLabelText('Mark lost'));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Price');
  fireEvent(screen.getByLabelText('Reason'), 'submitEditing');
  await screen.findByLabelText('Reopen deal');
  workspace.server.faults.setReachable(true);
  await syncNow();

  expect(workspace.listSentPayloads()).toContainEqual({ id, status: 'lost', lostReason: 'Price' });
});

test('reassigns a deal', async () => {
  const { workspace, id, rep } = await renderOpportunity('OpportunityDetail');

  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Reassign'));
  fireEvent.press(await screen.findByText('Jonas Weber'));

  await waitFor(() => expect(workspace.listSentPayloads()).toEqual([{ id, ownerId: rep.id }]));
});

test('deletes a deal after a confirmation', async () => {
  const { workspace } = await renderOpportunity('OpportunityDetail');

  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Delete deal'));
  fireEvent.press(await screen.findByLabelText('Delete'));

  await waitFor(() => expect(workspace.listRecords('opportunities')).toEqual([]));
});

test('saves a custom field', async () => {
  const workspace = await createSalesWorkspace();
  const field = workspace.saveRecord('custom-fields', {
    entity: 'opportunities',
    name: 'Region',
    type: 'text',
  });
  const { id } = workspace.saveOpportunity();
  await renderScreen(workspace, 'OpportunityForm', { id });

  fireEvent.changeText(screen.getByLabelText('Region'), 'North');
  fireEvent.press(screen.getByLabelText('Save deal'));

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([{ id, customFields: { [field.id]: 'North' } }]),
  );
});

test('scrolls the list to its top when a filter changes', async () => {
  const workspace = await createSalesWorkspace();
  workspace.saveOpportunity();
  await renderScreen(workspace, 'Opportunities');
  await pressButton(/^Stage/);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await chooseOption(/^Demo/);

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false }));
});

test('shows the won amount of a list that has only closed deals', async () => {
  const workspace = await createSalesWorkspace();
  workspace.saveOpportunity({ status: 'won' });
  workspace.saveOpportunity({ status: 'lost', amount: '400.00' });

  await renderScreen(workspace, 'Opportunities', { filters: { status: 'won,lost' } });

  expect(await screen.findByText('$1,000 won')).toBeOnTheScreen();
});

test('exports the filtered list', async () => {
  const workspace = await createSalesWorkspace();
  await renderScreen(workspace, 'Opportunities', { filters: { status: ['won'] } });

  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText(/^Export/));

  await waitFor(() =>
    expect(workspace.platform.files.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringContaining('/exports/opportunities?status=won'),
      }),
    ),
  );
});

test('changes the close date of an overdue deal without its form', async () => {
  const { workspace, id } = await renderOpportunity('OpportunityDetail', {
    closeDate: '2020-01-05',
  });

  await pressButton('Change date');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2099, 4, 1));

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([{ id, closeDate: '2099-05-01' }]),
  );
});

test('offers a retry when the stage history fails to load', async () => {
  const workspace = await createSalesWorkspace();
  const { id } = workspace.saveOpportunity();
  [randomUUID(), randomUUID(), randomUUID()].forEach((opportunityId) =>
    workspace.saveRecord('stage-changes', { opportunityId }),
  );
  workspace.server.records.workingSetSize = 2;
  await renderScreen(workspace, 'OpportunityDetail', { id });
  workspace.server.faults.failNextRequest('GET /stage-changes', 429, 'RATE_LIMITED');

  await openTab('History');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
