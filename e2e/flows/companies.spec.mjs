import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import { getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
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
