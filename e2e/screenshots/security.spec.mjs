import { randomUUID } from 'node:crypto';
import { generateAuthenticatorCode } from '../../server/tests/helpers/authenticator.js';
import { openMenuPath, submitRegistration } from '../support/accounts.mjs';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
  TEST_PASSWORD,
  waitForMailedCode,
} from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { enableTwoStep } from '../support/twoStep.mjs';

test('required two-step setup', async ({ page }) => {
  const admin = await createAdminClient();
  await signIn(page, await addMemberClient(admin, 'rep', 'Ravi Shah'));
  await enableTwoStep(admin);
  await admin.sendRequest('PATCH', `/workspaces/${admin.workspace.id}`, { requiresTwoStep: true });
  await expect(getText(page, 'Welcome, Ravi')).toBeVisible();
  await captureScreen(page, 'security/required');

  await pressButton(page, 'Set up two-step sign-in');
  await fillField(page, 'Password', TEST_PASSWORD);
  await captureScreen(page, 'security/setup-identity');
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Copy')).toBeVisible();
  await captureScreen(page, 'security/setup-recovery-codes');
  await pressButton(page, 'I’ve saved them');
  await captureScreen(page, 'security/setup-authenticator');
  await pressButton(page, /^Show a QR code/);
  await captureScreen(page, 'security/setup-qr-code');
});

test('second step and its settings', async ({ page }) => {
  const admin = await createAdminClient();
  await addMemberClient(admin, 'agent', 'Tess Moreau');
  await enableTwoStep(await addMemberClient(admin, 'rep', 'Ravi Shah'));
  const setup = await enableTwoStep(admin);
  await page.goto(process.env.E2E_PREVIEW_URL);
  await fillField(page, 'Work email', admin.user.email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await fillField(page, 'Authenticator code', generateAuthenticatorCode(setup, 1));
  await captureScreen(page, 'security/second-step');
  await pressButton(page, 'Verify and sign in');

  await openMenuPath(page, 'Profile', /^Two-step sign-in/);
  await captureScreen(page, 'security/two-step');
  await pressButton(page, /^Get new recovery codes/);
  await captureScreen(page, 'security/new-recovery-codes');
  await pressButton(page, 'Close');
  await pressButton(page, 'Turn off');
  await captureScreen(page, 'security/disable');
  await pressButton(page, 'Close');
  await page.reload();

  await openMenuPath(page, 'Settings', /^Sign-in security/);
  await page.getByRole('switch').click();
  await pressSheetButton(page, 'Require it');
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'security/policy');
});

test('devices and app lock', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.sendRequest('POST', '/auth/logout-others');
  await admin.sendRequest('POST', '/auth/login', {
    email: admin.user.email,
    password: TEST_PASSWORD,
    device: { id: randomUUID(), name: 'Pixel 9 (Android 16)' },
  });
  await signIn(page, admin);
  await openMenuPath(page, 'Profile');
  await captureScreen(page, 'security/profile');
  await pressButton(page, 'Signed-in devices');
  await expect(getText(page, 'Other devices')).toBeVisible();
  await captureScreen(page, 'security/devices');
  await pressButton(page, 'Back');

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(getText(page, 'App lock is on')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'Tercet is locked')).toBeVisible();
  await captureScreen(page, 'security/locked');
});

test('mistyped address and received invitation', async ({ page }) => {
  const email = generateEmail();
  const admin = await createAdminClient();
  await admin.sendRequest('POST', '/invitations', { email, role: 'rep' });
  await submitRegistration(page, generateEmail());
  await captureScreen(page, 'security/wrong-address');
  await pressButton(page, 'Wrong address? Change it');
  await fillField(page, 'New email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await captureScreen(page, 'security/change-email');
  await pressButton(page, 'Send code');
  await fillField(
    page,
    '6-digit code',
    await waitForMailedCode(email, 'Confirm your new email address'),
  );
  await captureScreen(page, 'security/confirm-email');
  await pressButton(page, 'Confirm new email');
  await expect(getButton(page, 'Decline Acme Supply')).toBeVisible();
  await captureScreen(page, 'security/invitation');
});

test('pasted invitation list', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openMenuPath(page, 'Settings', 'Members and roles', 'Invite a teammate');
  await fillField(
    page,
    'Email',
    '"Lee, Ann" <ann@example.com>; Bo Berg <bo@example.com>\ncy@example.com\ndee@example',
  );
  await pressButton(page, 'Send 3 invitations');
  await captureScreen(page, 'security/invite-list');
});

test('account deletion page', async ({ page }) => {
  const { user } = await addMemberClient(await createAdminClient(), 'rep', 'Ravi Shah');
  await page.goto(`${process.env.VITE_API_URL}/public/delete-account`);
  await captureScreen(page, 'security/deletion-page');
  await fillField(page, 'Email that you sign in with', user.email);
  await pressButton(page, 'Email me a code');
  await fillField(
    page,
    'Code from the email',
    await waitForMailedCode(user.email, 'Delete your account'),
  );
  await captureScreen(page, 'security/deletion-code');
  await pressButton(page, 'Delete my account');
  await expect(getText(page, 'Your account was deleted')).toBeVisible();
});
