import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createMarketingWorkspace } from './campaignFixtures';

let workspace;

beforeEach(async () => {
  workspace = await createMarketingWorkspace();
  workspace.saveRecord('suppressions', { email: 'priya@example.com', reason: 'unsubscribed' });
  workspace.saveRecord('suppressions', { email: 'aiko@example.com', reason: 'bounced' });
  await renderScreen(workspace, 'Suppressions');
});

async function addAddress(email) {
  await pressButton('Add an address');
  await fillField('Email address', email);
  await pressButton('Add to list');
}

test('lets a long domain wrap before its dots', async () => {
  await addAddress('orders@hospitality.wholesale.example.com');

  const segments = ['orders', '@hospitality', '.wholesale', '.example', '.com'];
  expect(await screen.findByText(segments.join('\u200B'))).toBeOnTheScreen();
});

test('adds an address', async () => {
  await addAddress('elin@example.com');

  await waitFor(() =>
    expect(workspace.listOutboxItems()).toMatchObject([
      { entity: 'suppressions', payload: { email: 'elin@example.com' } },
    ]),
  );
});

test('refuses a listed address in another case', async () => {
  await addAddress('PRIYA@example.com');

  expect(await screen.findByText('This address is already on the list.')).toBeOnTheScreen();
});

test('offers to remove a bounce but not an unsubscribe', async () => {
  expect(await screen.findByLabelText('Remove aiko@example.com')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove priya@example.com')).toBeNull();
});
