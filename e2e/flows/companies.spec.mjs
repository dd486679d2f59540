import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import {
  fillField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { openMoreScreen } from '../support/lists.mjs';
import { blockServer, editLeadField } from '../support/offline.mjs';

test('a rep, offline, reads what the teams know about a company that they never opened', async ({
  page,
}) => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  const { id: contactId } = await admin.createRecord('contacts', {
    name: 'Elin Abbott',
    company: 'Kestrel Aviation',
  });
  await admin.createRecord('opportunities', {
    contactId,
    title: 'Hangar racking',
    amount: '33120',
    closeDate: '2099-01-15',
  });
  await admin.createRecord('tickets', {
    contactId,
    subject: 'Pallet arrived damaged',
    type: 'complaint',
  });
  await admin.createRecord('activities', {
    parentType: 'contact',
    parentId: contactId,
    kind: 'note',
    body: 'Prefers mornings',
  });
  const lead = await rep.createRecord('leads', { lastName: 'Raman' });
  await signIn(page, rep);
  // An edit is sent only after the first load was stored.
  await editLeadField(page, 'Raman', 'Phone', '555 0101');
  await expect.poll(() => rep.getData(`/leads/${lead.id}`)).toMatchObject({ phone: '555 0101' });
  await blockServer(page);
  await page.reload();

  await openTab(page, 'More');
  await pressButton(page, 'Companies');
  await getText(page, 'Kestrel Aviation').click();
  await openTab(page, 'Timeline');

  await expect(getText(page, 'Pallet arrived damaged')).toBeVisible();
  await expect(getText(page, 'Ada L. has an open deal here')).toBeVisible();
  await expect(getText(page, 'Prefers mornings')).toBeVisible();
  await expect(page.getByText(/33,120|Hangar racking/)).toHaveCount(0);
});

test('a person who is added to a deal joins its company', async ({ page }) => {
  const admin = await createAdminClient();
  const { id: contactId, companyId } = await admin.createRecord('contacts', {
    name: 'Elin Abbott',
    company: 'Kestrel Aviation',
  });
  await admin.createRecord('opportunities', {
    contactId,
    title: 'Hangar racking',
    closeDate: '2099-01-15',
  });
  await signIn(page, admin);
  await openTab(page, 'Pipeline');
  await getText(page, 'Hangar racking').click();

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Add a person');
  await pressButton(page, 'New contact');
  await fillField(page, 'Name', 'Ravi Conti');
  await pressSheetButton(page, 'Save contact');
  await fillField(page, 'Role', 'Finance');
  await pressSheetButton(page, 'Save');

  await expect
    .poll(() => admin.getData('/opportunities'))
    .toMatchObject([{ contactId, participants: [{ role: 'Finance' }] }]);
  expect(await admin.getData('/contacts', { q: 'Ravi' })).toMatchObject([{ companyId }]);
});

test('merges two companies offline, with the people of both', async ({ page, context }) => {
  const admin = await createAdminClient();
  await admin.createRecord('contacts', { name: 'Elin Abbott', company: 'Kestrel Aviation' });
  await admin.createRecord('contacts', { name: 'Ravi Conti', company: 'Kestrel Ltd' });
  await signIn(page, admin);
  await openMoreScreen(page, 'Companies');
  await getText(page, 'Kestrel Aviation').click();
  await expect(getText(page, 'Elin Abbott')).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Merge with a duplicate');
  await getText(page, 'Kestrel Ltd').click();
  await pressButton(page, 'Merge companies');
  await pressSheetButton(page, 'Merge companies');
  await expect(getText(page, 'Ravi Conti')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => admin.getData('/companies'))
    .toMatchObject([{ name: 'Kestrel Aviation' }]);
});
