import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';

async function searchOffline(searchText, role) {
  const workspace = await createSalesWorkspace({ role });
  workspace.saveOpportunity();
  workspace.saveRecord('leads', {
    firstName: 'Zoë',
    lastName: 'Müller',
    status: 'new',
    source: 'manual',
    tags: [],
  });
  workspace.saveRecord('tickets', {
    number: 77,
    subject: 'Late delivery',
    status: 'resolved',
    contactId: workspace.contact.id,
  });
  const { syncNow } = await renderScreen(workspace, 'Search');
  workspace.server.faults.setReachable(false);
  await syncNow();

  fireEvent.changeText(screen.getByRole('searchbox'), searchText);
}

test.each([
  ['MULL', 'Zoë Müller'],
  ['beltran', 'Tomás Beltrán'],
  ['@andes.ex', 'Tomás Beltrán'],
  ['555.010.2030', 'Tomás Beltrán'],
  ['andes wareh', 'Warehouse fit-out'],
  ['(555) 010-2030', 'Warehouse fit-out'],
  ['#77', 'Late delivery'],
])('finds for "%s" the cached record "%s"', async (searchText, expectedTitle) => {
  await searchOffline(searchText);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('names the text that matches nothing', async () => {
  await searchOffline('quartz');

  expect(await screen.findByText('Nothing matches “quartz”.')).toBeOnTheScreen();
});

test('offers only the record types that the role may read', async () => {
  await searchOffline('beltran', 'agent');

  expect(await screen.findByRole('tab', { name: 'Tickets 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /^Deals/ })).toBeNull();
});

test('remembers a search whose result was opened', async () => {
  await searchOffline('beltran');
  fireEvent.press(await screen.findByText('Tomás Beltrán'));
  await screen.findByLabelText('Edit contact');
  fireEvent.press(screen.getByLabelText('Back'));

  fireEvent.press(await screen.findByLabelText('Clear search'));

  expect(await screen.findByText('beltran')).toBeOnTheScreen();
});
