import { screen } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

async function renderSignedOutApp() {
  const workspace = await createTestWorkspace();
  await workspace.platform.keychain.clearTokens();
  await renderApp(workspace);
  return workspace;
}

async function submitRegistration(password) {
  await pressButton('Create an account');
  await fillField('Your name', 'Grace Hopper');
  await fillField('Work email', 'grace@example.com');
  await fillField('Password', password);
  await pressButton('Create account');
}

test('makes the status bar light only over the sign-in header', async () => {
  await renderSignedOutApp();

  await pressButton('Create an account');

  const nativeScreens = screen.UNSAFE_getAllByType('RNSScreen');
  expect(nativeScreens.map(({ props }) => props.statusBarStyle)).toEqual(['light', 'dark']);
});

test('reports a wrong password', async () => {
  await renderSignedOutApp();
  await fillField('Work email', 'ada@example.com');
  await fillField('Password', 'wrong-password');

  await pressButton('Sign in');

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

test('explains an expired session and prefills its email address', async () => {
  const workspace = await createTestWorkspace();
  const { syncNow } = await renderApp(workspace);
  workspace.server.accounts.expireAccessTokens();
  workspace.server.accounts.expireRefreshTokens();

  await syncNow();

  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('ada@example.com');
});

test('refuses a short password without a request', async () => {
  const { server } = await renderSignedOutApp();

  await submitRegistration('short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/register')).toEqual([]);
});

test('keeps the registration input when the address is taken', async () => {
  const { server } = await renderSignedOutApp();
  server.faults.failNextRequest('POST /auth/register', 409, 'EMAIL_TAKEN');

  await submitRegistration('long-password');

  expect(await screen.findByText(/^This address already has an account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Grace Hopper');
});

test('removes whitespace from a pasted verification code', async () => {
  const workspace = await createTestWorkspace();
  await renderScreen(workspace, 'VerifyEmail');
  await fillField('6-digit code', ' 123 456 ');

  await pressButton('Confirm email');

  await screen.findByText('Email confirmed');
  expect(workspace.server.listRequests('POST /auth/verify-email')).toMatchObject([
    { body: { code: '123456' } },
  ]);
});

test('requests another verification code', async () => {
  const workspace = await createTestWorkspace();
  workspace.server.setResponse('POST /auth/resend-verification', null);
  await renderScreen(workspace, 'VerifyEmail');

  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(workspace.server.listRequests('POST /auth/resend-verification')).toHaveLength(1);
});

test('opens the privacy policy from the registration form', async () => {
  const { platform } = await renderSignedOutApp();
  await pressButton('Create an account');

  await pressControl('link', 'Privacy Policy');

  expect(platform.links.openedUrls).toEqual([platform.legalUrls.privacy]);
});

test('requests a reset code for the typed address and this device', async () => {
  const { server, user } = await renderSignedOutApp();
  server.setResponse('POST /auth/forgot-password', null);
  await fillField('Work email', user.email);
  await pressButton('Forgot password?');

  await pressButton('Send code');

  await screen.findByLabelText('Reset code');
  expect(server.listRequests('POST /auth/forgot-password')).toMatchObject([
    { body: { email: user.email, device: { name: 'Test phone' } } },
  ]);
});

test('asks for the whole reset code when a long code is incomplete', async () => {
  const { server, user } = await renderSignedOutApp();
  server.setResponse('POST /auth/forgot-password', null);
  await fillField('Work email', user.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillField('Reset code', '1234 5678 9012');

  await pressButton('Save and sign in');

  expect(await screen.findByText('Enter the whole code from the email.')).toBeOnTheScreen();
});

test('repeats a password reset with a recovery code, from the same device', async () => {
  const { server, user } = await renderSignedOutApp();
  const route = 'POST /auth/reset-password';
  server.setResponse('POST /auth/forgot-password', null);
  server.setResponse(route, server.accounts.issueTokens(user));
  server.faults.failNextRequest(route, 400, 'TWO_STEP_CODE_REQUIRED');
  await fillField('Work email', user.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillField('Reset code', '1234 5678 9012 3456 7890');
  await fillField('New password', 'new-password');
  await pressButton('Save and sign in');

  await pressButton('Use a recovery code');
  await fillField('Recovery code', 'abcd-efgh-jkmn-pqrs');
  await pressButton('Verify and sign in');

  await screen.findAllByRole('tab');
  const [firstBody, secondBody] = server.listRequests(route).map(({ body }) => body);
  expect(firstBody).toMatchObject({ code: '12345678901234567890', device: { name: 'Test phone' } });
  expect(secondBody).toEqual({ ...firstBody, twoStepCode: 'abcd-efgh-jkmn-pqrs' });
});
