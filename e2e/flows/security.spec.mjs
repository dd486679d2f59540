import { generateAuthenticatorCode } from '../../server/tests/helpers/authenticator.js';
import { addMemberClient, createAdminClient, TEST_PASSWORD } from '../support/apiClient.mjs';
import { fillField, getButton, getText, pressButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { editLeadField, openLoadedLeads } from '../support/offline.mjs';
import { enableTwoStep, openAuthenticatorLink } from '../support/twoStep.mjs';

let admin;
let rep;

test.beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep', 'Ravi Shah');
});

test('a required two-step setup keeps an offline edit, and then sends it', async ({ page }) => {
  const lead = await rep.createRecord('leads', { firstName: 'Priya', lastName: 'Raman' });
  await signIn(page, rep);
  await openLoadedLeads(page, 'Priya Raman');
  await page.context().setOffline(true);
  await editLeadField(page, 'Priya Raman', 'Company', 'Northfield Labs');
  await enableTwoStep(admin);
  await admin.sendRequest('PATCH', `/workspaces/${admin.workspace.id}`, { requiresTwoStep: true });
  await page.context().setOffline(false);

  await pressButton(page, 'Set up two-step sign-in');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Continue');
  await pressButton(page, 'I’ve saved them');
  const url = await openAuthenticatorLink(page);
  await fillField(page, 'Authenticator code', generateAuthenticatorCode({ url }));
  await pressButton(page, 'Turn on');

  await expect(getButton(page, 'Workspace: Acme Supply')).toBeVisible();
  await expect
    .poll(() => admin.getData(`/leads/${lead.id}`))
    .toMatchObject({ company: 'Northfield Labs' });
});

test('a reactivated member’s open app returns to the workspace', async ({ page }) => {
  await signIn(page, rep);
  await admin.sendRequest('PATCH', `/members/${rep.member.id}`, { active: false });
  await expect(getText(page, 'You no longer have access to Acme Supply')).toBeVisible();

  await admin.sendRequest('PATCH', `/members/${rep.member.id}`, { active: true });

  await expect(getButton(page, 'Workspace: Acme Supply')).toBeVisible();
});
