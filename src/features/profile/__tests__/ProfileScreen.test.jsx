import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { buildWorkspacePrefix } from '../../../api/storageKeys';
import { darkColors } from '../../../design-system/tokens/colors';
import { createOutbox } from '../../../sync/outbox';
import { createScopedStorage } from '../../../utils/scopedStorage';

let workspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  await renderScreen(workspace, 'Profile');
});

function addPendingChange(workspaceId) {
  const prefix = buildWorkspacePrefix({ userId: workspace.user.id, workspaceId }, 'outbox');
  const storage = createScopedStorage(workspace.platform.storage, prefix);
  const outbox = createOutbox({ storage, onChange: jest.fn() });
  return outbox.addItems([{ entity: 'leads', op: 'create', payload: { lastName: 'Raman' } }]);
}

async function listUserStorageKeys() {
  const storedKeys = await workspace.platform.storage.getAllKeys();
  return storedKeys.filter((key) => key.includes(workspace.user.id));
}

test('warns before signing out about pending changes in other workspaces', async () => {
  await addPendingChange('second-workspace');
  await addPendingChange('third-workspace');

  await pressButton('Sign out');

  expect(await screen.findByText(/^2 changes on this phone haven’t been saved/)).toBeOnTheScreen();
});

test('ends every session and clears the phone on signing out everywhere', async () => {
  workspace.server.setResponse('POST /auth/logout-all', null);
  await pressButton(/Sign out everywhere/);
  await screen.findByText('Sign out everywhere?');

  await pressButton('Sign out everywhere');

  await screen.findByText('Forgot password?');
  expect(workspace.server.listRequests('POST /auth/logout-all')).toHaveLength(1);
  await waitFor(async () => expect(await listUserStorageKeys()).toEqual([]));
});

test('stays signed in when signing out everywhere fails', async () => {
  workspace.server.faults.failNextRequest('POST /auth/logout-all', 429, 'RATE_LIMITED');
  await pressButton(/Sign out everywhere/);
  await screen.findByText('Sign out everywhere?');

  await pressButton('Sign out everywhere');

  await screen.findByText(/^Too many attempts/);
  expect(await workspace.platform.keychain.loadTokens()).not.toBeNull();
});

test('applies the chosen theme', async () => {
  await pressButton(/Theme/);

  await chooseOption('Dark');

  expect(screen.getByText('Ada Lovell')).toHaveStyle({ color: darkColors.textPrimary });
});

test('saves a trimmed name', async () => {
  await pressButton('Change name');
  await fillField('Your name', ' Ada King ');

  await pressButton('Save');

  await screen.findByText('Name saved');
  expect(workspace.server.listRequests('PATCH /me')[0].body).toEqual({ displayName: 'Ada King' });
});

test('reports a wrong current password', async () => {
  workspace.server.faults.failNextRequest('POST /auth/change-password', 400, 'INCORRECT_PASSWORD');
  await pressButton('Change password');
  await fillField('Current password', 'wrong-password');
  await fillField('New password', 'new-password');

  await pressButton('Save');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});

test('stays on the profile when a save ends after its form was closed', async () => {
  const route = 'POST /auth/change-password';
  workspace.server.setResponse(route, null);
  const releaseRequest = workspace.server.faults.blockRequests(route);
  await pressButton('Change password');
  await fillField('Current password', 'test-password');
  await fillField('New password', 'another-password');
  await pressButton('Save');
  await pressButton('Close');

  releaseRequest();

  await screen.findByText(/^Password changed/);
  expect(screen.getByRole('button', { name: 'Change password' })).toBeOnTheScreen();
});

test('shows the new email address after its code is confirmed', async () => {
  workspace.server.setResponse('POST /me/email-change', null);
  workspace.server.setResponse('POST /me/email-change/confirm', { id: workspace.user.id });
  await pressButton('Change email');
  await fillField('New email', 'King@Example.com');
  await fillField('Password', 'test-password');
  await pressButton('Send code');
  await screen.findByText(/sent to king@example\.com/);
  await fillField('6-digit code', '123456');
  workspace.user.email = 'king@example.com';

  await pressButton('Confirm new email');

  await screen.findByText('Email changed');
  expect(screen.getByText(/^king.*example.*com$/)).toBeOnTheScreen();
});
