import { createAdminClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureSharedFile, chooseCsvFile } from '../support/files.mjs';
import { expect, test } from '../support/fixtures.mjs';

function createLead(client, values) {
  return client.createRecord('leads', {
    firstName: 'Priya',
    lastName: 'Raman',
    source: 'manual',
    ...values,
  });
}

async function openFromMore(page, client, menuLabel) {
  await signIn(page, client);
  await openTab(page, 'More');
  await pressButton(page, menuLabel);
}

test('imports an ambiguous date column in the order that the user gives', async ({ page }) => {
  const admin = await createAdminClient();
  const renewal = await admin.createRecord('custom-fields', {
    entity: 'leads',
    name: 'Renewal',
    type: 'date',
  });
  await openFromMore(page, admin, 'Import');
  await chooseCsvFile(page, 'expo.csv', ['Name;Renewal', 'Priya Raman;03/04/2030']);

  await pressButton(page, 'Import 1 row');
  await expect(getText(page, 'Tell us how to read the column “Renewal”.')).toBeVisible();
  await page.getByRole('radio', { name: 'Apr 3, 2030' }).click();
  await fillField(page, 'Tag (optional)', 'expo');
  await pressButton(page, 'Import 1 row');
  await pressButton(page, 'View leads');

  await expect(getText(page, 'Priya Raman')).toBeVisible();
  expect(await admin.getData('/leads')).toMatchObject([
    { source: 'import', tags: ['expo'], customFields: { [renewal.id]: '2030-04-03' } },
  ]);
});

test('undoes a past import, except for a lead that was edited', async ({ page }) => {
  const admin = await createAdminClient();
  await openFromMore(page, admin, 'Import');
  await chooseCsvFile(page, 'expo.csv', ['Name', 'Priya Raman', 'Jon Berg', 'Mei Chen']);
  await pressButton(page, 'Import 3 rows');
  await expect(getText(page, 'Import finished')).toBeVisible();
  const [editedLead] = await admin.getData('/leads');
  await admin.updateRecord('leads', editedLead, { company: 'Andes Freight' });
  await pressButton(page, 'Back');

  await pressButton(page, /^expo\.csv/);
  await pressButton(page, 'Undo import');
  await pressSheetButton(page, 'Undo import');

  await expect(getText(page, 'Import undone')).toBeVisible();
  await expect(page.getByLabel('Removed: 2')).toBeVisible();
  expect(await admin.getData('/leads')).toMatchObject([{ id: editedLead.id }]);
});

test('explains a rejected row and shares it as a file', async ({ page }) => {
  await openFromMore(page, await createAdminClient(), 'Import');
  await chooseCsvFile(page, 'expo.csv', [
    'Name,Email',
    'Priya Raman,priya@andes.example',
    'Jon Berg,jon-at-home',
  ]);
  await pressButton(page, 'Import 2 rows');

  const file = await captureSharedFile(page, () => pressButton(page, 'Get the rejected rows'));

  await expect(
    getText(page, 'Row 3 · Email: “jon-at-home” is not an email address.'),
  ).toBeVisible();
  expect(String(file.content)).toContain('Jon Berg,jon-at-home');
  expect(String(file.content)).not.toContain('Priya');
});

test('exports the leads that match the list’s search', async ({ page }) => {
  const admin = await createAdminClient();
  await createLead(admin, { company: 'Andes Freight' });
  await createLead(admin, { company: 'Fjord Cycles' });
  await signIn(page, admin);
  await openTab(page, 'Leads');
  await page.getByPlaceholder('Search name, company or email').fill('andes');
  await expect(getText(page, /Fjord Cycles/)).toBeHidden();

  await pressButton(page, 'More actions');
  const file = await captureSharedFile(page, () => pressSheetButton(page, 'Export as CSV'));

  expect(file.name).toMatch(/^Leads .*\.csv$/);
  expect(String(file.content)).toContain('Andes Freight');
  expect(String(file.content)).not.toContain('Fjord Cycles');
});

test('scores a lead by a custom field that was filled in offline', async ({ page, context }) => {
  const admin = await createAdminClient();
  const lead = await createLead(admin);
  await openFromMore(page, admin, 'Settings');
  await pressButton(page, 'Custom fields');
  await pressButton(page, 'Add a field');
  await fillField(page, 'Name', 'Seats');
  await pressButton(page, 'Type: Text');
  await chooseOption(page, /^Number/);
  await pressButton(page, 'Save field');
  await pressButton(page, 'Back');
  await pressButton(page, 'Scoring rules');
  await pressButton(page, 'Add a rule');
  await pressButton(page, /^Field/);
  await chooseOption(page, 'Seats');
  await pressButton(page, /^Comparison/);
  await chooseOption(page, /^is$/);
  await fillField(page, 'Value', '25');
  await fillField(page, 'Points', '40');
  await pressButton(page, 'Save rule');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await openTab(page, 'Leads');
  await getText(page, 'Priya Raman').click();
  await pressButton(page, 'Edit lead');
  await fillField(page, 'Seats', '25');
  await pressButton(page, 'Save lead');
  await openTab(page, 'Details');
  await expect(getText(page, '25')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(async () => (await admin.getData(`/leads/${lead.id}`)).score).toBe(40);
});

test('merges two leads offline, with the chosen value and all history', async ({
  page,
  context,
}) => {
  const admin = await createAdminClient();
  const survivor = await createLead(admin, { company: 'Andes', phone: '555 0101' });
  const duplicate = await createLead(admin, {
    firstName: 'P.',
    company: 'Andes Freight',
    email: 'priya@andes.example',
  });
  await admin.createRecord('activities', {
    kind: 'note',
    body: 'Met at the expo',
    parentType: 'lead',
    parentId: duplicate.id,
  });
  await signIn(page, admin);
  await openTab(page, 'Leads');
  await getText(page, 'P. Raman').click();
  await expect(getText(page, 'Met at the expo')).toBeVisible();
  await pressButton(page, 'Back');
  await context.setOffline(true);

  await getText(page, 'Priya Raman').click();
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Merge with a duplicate');
  await getText(page, 'P. Raman').click();
  await page.getByRole('radio', { name: 'Andes Freight' }).click();
  await pressButton(page, 'Merge leads');
  await pressSheetButton(page, 'Merge leads');
  await expect(getText(page, 'Met at the expo')).toBeVisible();
  await context.setOffline(false);

  await expect(getText(page, 'Merged with P. Raman')).toBeVisible();
  expect(await admin.getData('/leads')).toMatchObject([
    {
      id: survivor.id,
      firstName: 'Priya',
      company: 'Andes Freight',
      email: 'priya@andes.example',
      phone: '555 0101',
    },
  ]);
});
