import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import { fillField, getButton, getText, pressButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { blockServer, editLeadField, openLoadedLeads } from '../support/offline.mjs';

let admin;
let lead;

test.beforeEach(async () => {
  admin = await createAdminClient();
  lead = await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Raman' });
});

test('an offline edit shows as 1 pending change, and reaches the server on reconnecting', async ({
  page,
}) => {
  await signIn(page, admin);
  await openLoadedLeads(page, 'Priya Raman');
  await page.context().setOffline(true);

  await editLeadField(page, 'Priya Raman', 'Company', 'Northfield Labs');

  await expect(getButton(page, 'Offline — 1 change pending')).toBeVisible();
  expect(await admin.getData(`/leads/${lead.id}`)).toMatchObject({ company: null });

  await page.context().setOffline(false);

  await expect(getButton(page, /^Offline/)).toBeHidden();
  expect(await admin.getData(`/leads/${lead.id}`)).toMatchObject({ company: 'Northfield Labs' });
});

test('a cold start offline shows pending edits and a timeline that was never opened', async ({
  page,
}) => {
  const { id: parentId } = await admin.createRecord('leads', { lastName: 'Kimura' });
  const note = { parentType: 'lead', parentId, kind: 'note', body: 'Prefers mornings' };
  await admin.createRecord('activities', note);
  await signIn(page, admin);
  // An edit is sent only after the first load was stored.
  await editLeadField(page, 'Priya Raman', 'Phone', '555 0101');
  await expect.poll(() => admin.getData(`/leads/${lead.id}`)).toMatchObject({ phone: '555 0101' });
  await expect(getText(page, 'Pending')).toBeHidden();
  await blockServer(page);
  await editLeadField(page, 'Priya Raman', 'Company', 'Northfield Labs');

  await page.reload();

  await expect(getButton(page, 'Offline — 1 change pending')).toBeVisible();
  await openLoadedLeads(page, 'Northfield Labs');
  await getText(page, 'Kimura').click();
  await expect(getText(page, 'Prefers mornings')).toBeVisible();
});

test('a teammate’s change appears on an open screen', async ({ page }) => {
  await signIn(page, await addMemberClient(admin, 'manager', 'Maya Okafor'));
  await openLoadedLeads(page, 'Priya Raman');

  await admin.updateRecord('leads', lead, { company: 'Northfield Labs' });

  await expect(getText(page, 'Northfield Labs')).toBeVisible();
});

test('a rejected edit is fixed from Pending changes', async ({ page }) => {
  await signIn(page, admin);
  await openLoadedLeads(page, 'Priya Raman');
  await page.context().setOffline(true);
  await editLeadField(page, 'Priya Raman', 'Email', 'sales@northfield.example');
  await admin.createRecord('leads', { lastName: 'Kimura', email: 'sales@northfield.example' });
  await page.context().setOffline(false);

  await pressButton(page, '1 change couldn’t be saved');
  await pressButton(page, 'Edit');
  await fillField(page, 'Email', 'priya@northfield.example');
  await pressButton(page, 'Save lead');

  await expect(getText(page, 'Everything is saved')).toBeVisible();
  const { email } = await admin.getData(`/leads/${lead.id}`);
  expect(email).toBe('priya@northfield.example');
});

test('an assigned lead raises a system notification that opens it', async ({ page }) => {
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  await signIn(page, rep);
  await pressButton(page, /^Notifications/);
  await expect(getText(page, 'You’re all caught up')).toBeVisible();

  await admin.updateRecord('leads', lead, { ownerId: rep.member.id });
  await page.waitForFunction(() => window.platform.notifications.state.shownNotifications[0]);
  await page.evaluate(() => {
    const { state, pressNotification } = window.platform.notifications;
    pressNotification(state.shownNotifications[0].data);
  });

  await expect(page.getByRole('heading', { name: 'Priya Raman' })).toBeVisible();
});
