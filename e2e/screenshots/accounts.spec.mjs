import {
  openMenuPath,
  submitRegistration,
  submitVerificationCode,
  submitWorkspace,
} from '../support/accounts.mjs';
import {
  addMemberClient,
  createAdminClient,
  createDemoClient,
  generateEmail,
} from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Fuente Ruiz';
const LONG_WORKSPACE_NAME = 'International Brotherhood of Harbour and Marina Suppliers Ltd';

function setBillingOutcome(page, outcome) {
  return page.evaluate((name) => window.platform.billing.setOutcome(name), outcome);
}

test('sign-in, registration and password reset', async ({ page }) => {
  await page.goto(process.env.E2E_PREVIEW_URL);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'auth/sign-in');
  await fillField(page, 'Work email', generateEmail());
  await fillField(page, 'Password', 'wrong-password');
  await pressButton(page, 'Sign in');
  await expect(getText(page, /^That email and password/)).toBeVisible();
  await captureScreen(page, 'auth/sign-in-error');

  await pressButton(page, 'Create an account');
  await captureScreen(page, 'auth/register');
  await pressButton(page, 'Close');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'auth/forgot-password');
  await pressButton(page, 'Send code');
  await fillField(page, 'Reset code', '123456');
  await fillField(page, 'New password', 'a-new-password');
  await pressButton(page, 'Save and sign in');
  await expect(getText(page, /^That code is wrong/)).toBeVisible();
  await captureScreen(page, 'auth/reset-password');
});

test('first sign-in', async ({ page }) => {
  const email = generateEmail();
  const admin = await createAdminClient();
  await admin.sendRequest('POST', '/invitations', { email, role: 'rep' });
  await submitRegistration(page, email, LONG_NAME);
  await captureScreen(page, 'onboarding/welcome');

  await pressButton(page, 'Create a workspace');
  await captureScreen(page, 'onboarding/create-workspace');
  await submitWorkspace(page, LONG_WORKSPACE_NAME, 'EUR');
  await expect(getText(page, '0 of 8 done')).toBeVisible();
  await captureScreen(page, 'onboarding/dashboard');
  await pressButton(page, 'Show all steps');
  await captureScreen(page, 'onboarding/checklist', {
    target: getButton(page, /^Forward support email/),
  });
  await pressButton(page, /^Forward support email/);
  await captureScreen(page, 'onboarding/forwarding');
  await pressButton(page, 'Back');

  await openMenuPath(page, 'Profile');
  await captureScreen(page, 'onboarding/profile-unverified');
  await pressButton(page, 'Confirm');
  await captureScreen(page, 'onboarding/verify-email');
  await submitVerificationCode(page, email);
  await pressButton(page, 'Back');

  await pressButton(page, /^Workspace:/);
  await expect(getButton(page, 'Join Acme Supply')).toBeVisible();
  await captureScreen(page, 'onboarding/workspace-menu');
});

test('lost workspace', async ({ page }) => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep', 'Ravi Shah');
  await signIn(page, rep);

  await admin.sendRequest('PATCH', `/members/${rep.member.id}`, { active: false });

  await expect(getText(page, 'Welcome, Ravi')).toBeVisible();
  await captureScreen(page, 'onboarding/lost-workspace');
});

test('Dashboard, More and profile', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await expect(getText(page, 'Leads by status')).toBeVisible();
  await captureScreen(page, 'dashboard/admin');
  await openMenuPath(page);
  await captureScreen(page, 'profile/more');
  await captureScreen(page, 'profile/more-end', { target: getButton(page, 'Settings') });
  await pressButton(page, 'Profile');
  await captureScreen(page, 'profile/profile');

  for (const [label, name] of [
    ['Change name', 'change-name'],
    ['Change password', 'change-password'],
    ['Delete account', 'delete-account'],
  ]) {
    await pressButton(page, label);
    await captureScreen(page, `profile/${name}`);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile/sign-out');
});

test('settings and workspace details', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openMenuPath(page, 'Settings');
  await captureScreen(page, 'settings/settings');

  await pressButton(page, 'Workspace details');
  await captureScreen(page, 'settings/workspace-details');
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'settings/time-zones');
  await page.getByRole('dialog').getByRole('searchbox').fill('australia');
  await captureScreen(page, 'settings/time-zone');
  await chooseOption(page, 'Perth');
  await pressButton(page, /^Delete workspace/);
  await captureScreen(page, 'settings/delete-workspace');
});

test('members', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openMenuPath(page, 'Settings', 'Members and roles');
  await expect(getText(page, 'Daniel Reyes')).toBeVisible();
  await captureScreen(page, 'members/list');

  await pressButton(page, /Ines Carvalho/);
  await captureScreen(page, 'members/actions');
  await pressSheetButton(page, 'Reassign open records');
  await expect(getText(page, 'Open leads')).toBeVisible();
  await captureScreen(page, 'members/reassign');

  // The request never reaches the shared demo workspace.
  await page.route(/\/reassign$/, (route) =>
    route.fulfill({ json: { data: [{ entity: 'leads', recordCount: 120 }] } }),
  );
  const status = { isRunning: true, openRecordCounts: [{ entity: 'leads', recordCount: 45 }] };
  await page.route(/\/reassignment$/, (route) => route.fulfill({ json: { data: status } }));
  await pressButton(page, 'New owner');
  await chooseOption(page, 'Jonas Weber');
  await pressButton(page, 'Reassign');
  await expect(getText(page, '75 of 120 moved')).toBeVisible();
  await captureScreen(page, 'members/reassign-progress');
  status.isRunning = false;
  await expect(getText(page, /^Finished, but/)).toBeVisible();
  await captureScreen(page, 'members/reassign-remainder');
});

test('invitations', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openMenuPath(page, 'Settings', 'Members and roles');
  await page.getByRole('tab', { name: 'Invited' }).click();
  await captureScreen(page, 'members/invitations-empty');

  await pressButton(page, 'Invite a teammate');
  await fillField(page, 'Email', generateEmail());
  await captureScreen(page, 'members/invite');
  await pressButton(page, 'Send invitation');
  await expect(getText(page, /^Expires/)).toBeVisible();
  await captureScreen(page, 'members/invitations');
});

test('plan', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.sendRequest('POST', '/invitations', { email: generateEmail(), role: 'rep' });
  await signIn(page, admin);
  await openMenuPath(page, 'Settings', 'Plan');
  await expect(getButton(page, 'Choose Team')).toBeEnabled();
  await captureScreen(page, 'plan/free');
  await captureScreen(page, 'plan/terms', {
    target: page.getByRole('link', { name: 'Privacy Policy' }),
  });

  for (const outcome of ['cancelled', 'refused', 'success']) {
    await setBillingOutcome(page, outcome);
    await pressButton(page, 'Choose Team');
    await expect(getButton(page, 'Choose Business')).toBeEnabled();
    await captureScreen(page, `plan/purchase-${outcome}`);
  }

  await pressButton(page, 'Back');
  await setBillingOutcome(page, 'unreachable');
  await pressButton(page, 'Plan');
  await expect(getText(page, /^Can’t reach the store/)).toBeVisible();
  await captureScreen(page, 'plan/store-unreachable');
});
