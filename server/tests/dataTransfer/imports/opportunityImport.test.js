import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import {
  importFile,
  importRecords,
  listIssueCodes,
  readImportFixture,
} from '../../helpers/importFixtures.js';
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
    'UNKNOWN_STAGE',
    'CONTACT_MISSING',
    'CLOSE_DATE_MISSING',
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

test.each([
  'Amount\nKits,"JPY 5,000,000"',
  'Amount\nKits,"1.000,00 €"',
  'Amount\nKits,CA$50',
  'Amount (EUR)\nKits,50',
  'Deal - Value,Deal - Currency of Value\nKits,50,JPY',
])('rejects the other currency of %j', async (content) => {
  const result = await importFile(admin, 'opportunities', `Title,${content}`);

  expect(await listIssueCodes(admin, result)).toEqual([['CURRENCY_MISMATCH']]);
});

test('reads the spellings of the workspace currency', async () => {
  const content = 'Title,Amount,Currency\nA,$ -,\nB,US$5,usd\nC,7,US Dollar (USD) $';

  const opportunities = await importRecords(admin, 'opportunities', content);

  expect(opportunities.map(({ amount }) => amount)).toEqual(['0.00', '5.00', '7.00']);
});

test('gives a closed deal the day on which it closed, and an open one its estimate', async () => {
  const content = [
    'Deal - Title,Deal - Status,Deal - Expected close date,Deal - Won time,Deal - Lost time',
    'A,Won,2099-06-30,2026-11-20 14:05:00,',
    'B,Lost,2099-06-30,,2026-10-02 09:00:00',
    'C,Open,2099-06-30,2026-11-20 14:05:00,',
  ].join('\n');

  const opportunities = await importRecords(admin, 'opportunities', content);

  expect(opportunities.map(({ closeDate }) => closeDate)).toEqual([
    '2026-11-20',
    '2026-10-02',
    '2099-06-30',
  ]);
});

test('does not date a won deal by an estimate in the future', async () => {
  const content = 'Title,Contact,Status,Expected close date\nKits,Tom,Won,2099-06-30';

  const result = await importFile(admin, 'opportunities', content);

  const [{ closeDate }] = await admin.getData('/opportunities');
  expect(closeDate).not.toBe('2099-06-30');
  expect(await listIssueCodes(admin, result)).toEqual([['CLOSE_DATE_IN_FUTURE']]);
});

test('lists the deals of one import', async () => {
  await importFile(admin, 'opportunities', 'Title\nShelves');

  const { id } = await importFile(admin, 'opportunities', 'Title\nKits');

  expect(await admin.getData('/opportunities', { importId: id })).toMatchObject([
    { title: 'Kits' },
  ]);
});
