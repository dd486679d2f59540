import {
  listStorageKeys,
  openMenuPath,
  submitRegistration,
  submitVerificationCode,
  submitWorkspace,
} from '../support/accounts.mjs';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
  listMails,
  logInUser,
  TEST_PASSWORD,
  waitForMailedCode,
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
import { expect, test } from '../support/fixtures.mjs';

test('an invited person registers and joins with the chosen role', async ({ page, browser }) => {
  const email = generateEmail();
  await signIn(page, await createAdminClient());
  await openMenuPath(page, 'Settings', 'Members and roles', 'Invite a teammate');
  await fillField(page, 'Email', email);
  await page.getByRole('radio', { name: 'Support agent' }).click();
  await pressButton(page, 'Send invitation');
  await expect(page.getByRole('tab', { name: 'Invited 1', selected: true })).toBeVisible();
  await expect
    .poll(() => listMails(email))
    .toMatchObject([{ subject: 'Join Acme Supply on Tercet' }]);

  const inviteePage = await browser.newPage();
  await submitRegistration(inviteePage, email);
  await submitVerificationCode(inviteePage, email);
  await pressButton(inviteePage, 'Join Acme Supply');

  await openMenuPath(inviteePage);
  await expect(getButton(inviteePage, 'Profile')).toContainText('Support agent');
  await inviteePage.close();
  await expect(page.getByRole('tab', { name: 'Active 2' })).toBeVisible();
});

test('a password reset signs the user in and ends the old password and sessions', async ({
  page,
}) => {
  const admin = await createAdminClient();
  const { email } = admin.user;
  await page.goto(process.env.E2E_PREVIEW_URL);
  await fillField(page, 'Work email', email);

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillField(page, 'Reset code', await waitForMailedCode(email, 'Reset your password'));
  await fillField(page, 'New password', 'a-new-password');
  await pressButton(page, 'Save and sign in');

  await expect(getButton(page, 'Workspace: Acme Supply')).toBeVisible();
  await expect(logInUser(email)).rejects.toThrow('INVALID_CREDENTIALS');
  await expect(admin.getData('/me')).rejects.toThrow('UNAUTHENTICATED');
});

test('deleting a workspace clears it from every member’s phone', async ({ page, browser }) => {
  const admin = await createAdminClient();
  const repPage = await browser.newPage();
  await signIn(repPage, await addMemberClient(admin, 'rep', 'Ravi Shah'));
  await expect.poll(() => listStorageKeys(repPage, admin.workspace.id)).not.toEqual([]);
  await signIn(page, admin);

  await openMenuPath(page, 'Settings', 'Workspace details', /^Delete workspace/);
  await fillField(page, 'Workspace name', 'Acme Supply');
  await pressButton(page, 'Delete forever');

  await expect(getText(page, 'Welcome, Ada')).toBeVisible();
  await expect(getText(repPage, 'You no longer have access to Acme Supply')).toBeVisible();
  expect(await listStorageKeys(page, admin.workspace.id)).toEqual([]);
  expect(await listStorageKeys(repPage, admin.workspace.id)).toEqual([]);
  await repPage.close();
});

test('deactivating a member offers to reassign the open leads', async ({ page }) => {
  const admin = await createAdminClient();
  const formerRep = await addMemberClient(admin, 'rep', 'Ravi Shah');
  const targetRep = await addMemberClient(admin, 'rep', 'Tess Moreau');
  await formerRep.createRecord('leads', { lastName: 'Raman' });
  await signIn(page, admin);

  await openMenuPath(page, 'Settings', 'Members and roles', /Ravi Shah/);
  await pressSheetButton(page, 'Deactivate');
  await pressSheetButton(page, 'Deactivate member');
  await pressButton(page, 'New owner');
  await chooseOption(page, 'Tess Moreau');
  await pressButton(page, 'Reassign');

  await expect(page.getByRole('tab', { name: 'Deactivated 1' })).toBeVisible();
  await expect.poll(() => targetRep.getData('/leads')).toMatchObject([{ lastName: 'Raman' }]);
});

test('a member adds a workspace, switches back and leaves the first', async ({ page }) => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep', 'Ravi Shah');
  await signIn(page, rep);

  await pressButton(page, 'Workspace: Acme Supply');
  await pressSheetButton(page, 'Create a workspace');
  await submitWorkspace(page, 'Shah Consulting', 'GBP');
  await pressButton(page, 'Workspace: Shah Consulting');
  await pressSheetButton(page, 'Acme Supply');
  await pressButton(page, 'Workspace: Acme Supply');
  await pressButton(page, 'Leave this workspace');
  await pressSheetButton(page, 'Leave workspace');

  await expect(getText(page, 'Welcome, Ravi')).toBeVisible();
  await expect(getButton(page, /Shah Consulting/)).toBeVisible();
  expect(await admin.getData(`/members/${rep.member.id}`)).toMatchObject({ active: false });
});

async function submitAccountDeletion(page) {
  await openMenuPath(page, 'Profile', 'Delete account');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Delete my account');
}

test('deleting an account ends its login and clears the phone', async ({ page }) => {
  const rep = await addMemberClient(await createAdminClient(), 'rep', 'Ravi Shah');
  await signIn(page, rep);

  await submitAccountDeletion(page);

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  expect(await listStorageKeys(page, rep.user.id)).toEqual([]);
  await expect(logInUser(rep.user.email)).rejects.toThrow('INVALID_CREDENTIALS');
});

test('account deletion names the workspace that would lose its last admin', async ({ page }) => {
  await signIn(page, await createAdminClient());

  await submitAccountDeletion(page);

  await expect(getText(page, /^You are the only admin of Acme Supply\./)).toBeVisible();
});
