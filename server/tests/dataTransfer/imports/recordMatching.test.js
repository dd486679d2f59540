import { beforeEach, describe, expect, test } from 'vitest';
import { IMPORT_BATCH_SIZE } from '../../../src/services/dataTransfer/imports/batchScheduling.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { importFile, importRecords, listIssueCodes } from '../../helpers/importFixtures.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

function importDeals(rows, options) {
  const content = ['ID,Title,Amount,Close date,Contact,Stage', ...rows].join('\n');
  return importFile(admin, 'opportunities', content, options);
}

describe('deals', () => {
  const DEAL = 'Service plan,500,2026-06-30,Ana Silva';

  test.each([
    ['different ids', [`11,${DEAL}`, `12,${DEAL}`], 2],
    ['no ids', [`,${DEAL}`, `,${DEAL}`], 2],
    ['ids that a spreadsheet rounded', [`1.23457E+11,${DEAL}`, `1.23457E+11,${DEAL}`], 2],
    ['one id', [`11,${DEAL}`, `11,${DEAL}`], 1],
  ])('counts two equal rows with %s', async (_description, rows, createdCount) => {
    expect(await importDeals(rows)).toMatchObject({ createdCount });
  });

  test.each([
    ['the same id and contact', '11,Renamed,900,2026-07-31,Ana Silva', 0],
    ['the same values and no id', `,${DEAL}`, 0],
    ['the same values and another id', `12,${DEAL}`, 1],
    ['the same short id from another source', '11,Service plan,500,2025-01-31,Bo Lind', 1],
  ])('matches a later row with %s', async (_description, row, createdCount) => {
    await importDeals([`11,${DEAL}`]);

    expect(await importDeals([row])).toMatchObject({ createdCount });
  });

  test('matches each stored deal with one equal row, across batches', async () => {
    await importDeals(Array(IMPORT_BATCH_SIZE + 1).fill(`,${DEAL}`));

    const result = await importDeals(Array(IMPORT_BATCH_SIZE + 3).fill(`,${DEAL}`));

    expect(result).toMatchObject({ duplicateCount: IMPORT_BATCH_SIZE + 1, createdCount: 2 });
  });

  test('updates a deal to won on the date in the file', async () => {
    await importDeals([`11,${DEAL}`]);

    await importDeals(['11,Service plan,900,2026-06-30,Ana Silva,Closed Won'], {
      duplicateAction: 'update',
    });

    expect(await admin.getData('/opportunities')).toMatchObject([
      { amount: '900.00', status: 'won', closeDate: '2026-06-30' },
    ]);
  });
});

test.each(['leads', 'contacts'])('creates no %s without an email a second time', async (entity) => {
  const content = 'Name,Phone\nCy Novak,555 0101\nCy Novak,';
  await importFile(admin, entity, content);

  expect(await importFile(admin, entity, content)).toMatchObject({ duplicateCount: 2 });
});

test('matches our own export with a lead that was renamed since', async () => {
  const lead = await createLeadFixture(admin, { email: null });
  const { text } = await admin.http.get('/exports/leads');
  await admin.updateRecord('leads', lead, { lastName: 'Renamed' });

  expect(await importFile(admin, 'leads', text)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
  });
});

test('follows an id through a merge', async () => {
  const content = 'Record ID,Name\n51000000001,Tom Berg\n51000000002,T. Berg';
  const [survivor, duplicate] = await importRecords(admin, 'contacts', content);
  await submitMerge(admin, 'contact-merges', { survivor, duplicate });

  await importFile(admin, 'contacts', content);

  expect(await admin.getData('/contacts')).toHaveLength(1);
});

test.each([
  ['skip', { jobTitle: 'Buyer', address: null, phone: '555 0101', otherPhones: [] }],
  [undefined, { jobTitle: 'Buyer', address: 'Cork', phone: '555 0101', otherPhones: ['555 0102'] }],
  ['update', { jobTitle: 'Owner', address: 'Cork', phone: '555 0102', otherPhones: ['555 0101'] }],
])('with duplicateAction %s, a contact gets %j', async (duplicateAction, expectedValues) => {
  const values = {
    name: 'Tom Berg',
    email: 'tom@example.com',
    jobTitle: 'Buyer',
    phone: '555 0101',
  };
  await createContactFixture(admin, values);
  const content = 'Name,Email,Job title,City,Phone\n,tom@example.com,Owner,Cork,555 0102';

  await importFile(admin, 'contacts', content, { duplicateAction });

  expect(await admin.getData('/contacts')).toMatchObject([{ ...values, ...expectedValues }]);
});

describe('companies', () => {
  const HEADER = 'Company ID,Company name,Website';

  test('match by domain, or by name unless their domains differ', async () => {
    await importFile(admin, 'companies', `${HEADER}\n,Acme,https://www.acme.example/about`);

    const rows = ',Acme Ltd,acme.example\n,ACME,\n,Acme,acme-tools.example';
    const result = await importFile(admin, 'companies', `${HEADER}\n${rows}`);

    expect(result).toMatchObject({ duplicateCount: 2, createdCount: 1 });
  });

  test('do not match by the host of their profile pages', async () => {
    const rows = ',Acme,linkedin.com/company/acme\n,Harbor,linkedin.com/company/harbor';

    const result = await importFile(admin, 'companies', `${HEADER}\n${rows}`);

    expect(await listIssueCodes(admin, result)).toEqual([['UNUSABLE_DOMAIN'], ['UNUSABLE_DOMAIN']]);
  });

  test('report an update to a domain that another company has', async () => {
    await importFile(admin, 'companies', `${HEADER}\n1,Acme,acme.example\n2,Harbor,`);

    const result = await importFile(admin, 'companies', `${HEADER}\n2,Harbor,acme.example`);

    expect(await listIssueCodes(admin, result)).toEqual([['NOT_UPDATED']]);
  });
});
