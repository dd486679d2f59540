import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { importFile, importRecords, readImportFixture } from '../../helpers/importFixtures.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

test('reuses a contact by email, or by name for a row without one', async () => {
  const { id } = await createContactFixture(admin, {
    name: 'Priya Raman',
    email: 'priya@example.com',
  });

  const opportunities = await importRecords(
    admin,
    'opportunities',
    'Title,Contact,Email\nKits,P. R.,PRIYA@example.com\nShelves,priya raman,',
  );

  expect(opportunities).toMatchObject([{ contactId: id }, { contactId: id }]);
});

test('creates one contact for each name and company', async () => {
  await importFile(
    admin,
    'opportunities',
    'Title,Contact,Company\nKits,Tom,Acme\nShelves,Tom,Acme\nBins,Tom,Harbor',
  );

  expect(await admin.getData('/contacts')).toHaveLength(2);
});

test('counts every row of a repeated import as a duplicate', async () => {
  await importFile(admin, 'opportunities', readImportFixture('deals.csv'));

  const result = await importFile(admin, 'opportunities', readImportFixture('deals.csv'));

  expect(result).toMatchObject({ createdCount: 0, duplicateCount: 3 });
});

test('starts the stage history', async () => {
  await importFile(admin, 'opportunities', 'Title,Stage\nKits,demo');

  expect(await admin.getData('/stage-changes')).toMatchObject([{ toStageName: 'Demo' }]);
});

test('warns about each value that it fills in', async () => {
  const { id } = await importFile(admin, 'opportunities', 'Title,Stage\nKits,Handshake');

  const [row] = await admin.getData(`/imports/${id}/rows`);

  expect(row.issues.map((issue) => issue.code)).toEqual([
    'CONTACT_MISSING',
    'CLOSE_DATE_MISSING',
    'UNKNOWN_STAGE',
  ]);
});

test.each([
  [',5,2027-03-15', 'TITLE_REQUIRED'],
  ['Kits,-5,2027-03-15', 'INVALID_AMOUNT'],
  ['Kits,10000000000,2027-03-15', 'INVALID_AMOUNT'],
  ['Kits,5,2027-02-30', 'INVALID_DATE'],
])('rejects the row %j with %s', async (row, code) => {
  const { id } = await importFile(admin, 'opportunities', `Title,Amount,Close date\n${row}`);

  expect(await admin.getData(`/imports/${id}/rows`)).toMatchObject([
    { outcome: 'rejected', issues: [{ code }] },
  ]);
});
