import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  importFile,
  importRecords,
  readImportFixture,
  uploadFile,
} from '../../helpers/importFixtures.js';

const PRIYA = { email: 'priya@example.com', phone: '+14155550101', company: 'Northwind' };

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

test.each([
  'hubspot-contacts.csv',
  'salesforce-report.csv',
  'salesforce-data-loader.csv',
  'pipedrive-people.csv',
  'google-contacts.csv',
  'google-contacts-older.csv',
  'outlook.csv',
  'meta-lead-ads.csv',
])('imports %s as leads with the suggested mapping', async (fileName) => {
  const result = await importFile(admin, 'leads', readImportFixture(fileName));

  expect(result).toMatchObject({ rowCount: 1, createdCount: 1, warningCount: 0 });
  expect(await admin.getData('/leads')).toMatchObject([
    { firstName: 'Priya', lastName: 'Raman', ...PRIYA },
  ]);
});

test.each(['pipedrive-people.csv', 'outlook.csv'])('imports %s as contacts', async (fileName) => {
  const contacts = await importRecords(admin, 'contacts', readImportFixture(fileName));

  expect(contacts).toMatchObject([{ name: 'Priya Raman', ...PRIYA }]);
});

test.each(['hubspot-deals.csv', 'salesforce-opportunities.csv', 'pipedrive-deals.csv'])(
  'imports %s as opportunities',
  async (fileName) => {
    const result = await importFile(admin, 'opportunities', readImportFixture(fileName));

    expect(result).toMatchObject({ rowCount: 1, warningCount: 0 });
    expect(await admin.getData('/opportunities')).toMatchObject([
      { title: 'Fit-out', amount: '1400.50', status: 'won', closeDate: '2026-03-04' },
    ]);
    expect(await admin.getData('/contacts')).toMatchObject([
      { name: 'Priya Raman', company: 'Northwind' },
    ]);
  },
);

test('imports LinkedIn connections below the preamble, with or without an email', async () => {
  const leads = await importRecords(admin, 'leads', readImportFixture('linkedin-connections.csv'));

  expect(leads).toMatchObject([
    { lastName: 'Raman', email: 'priya@example.com' },
    { lastName: 'Berg', email: null },
    { lastName: 'Tan', email: null },
  ]);
});

test('turns Google labels into tags, without the system labels', async () => {
  const [lead] = await importRecords(admin, 'leads', readImportFixture('google-contacts.csv'));

  expect(lead.tags).toEqual(['Suppliers']);
});

test('keeps a second email address and phone number', async () => {
  const [lead] = await importRecords(admin, 'leads', readImportFixture('google-contacts.csv'));

  expect(lead).toMatchObject({
    otherEmails: ['p.raman@example.org'],
    otherPhones: ['+14155550102'],
  });
});

test.each(['outlook.csv', 'salesforce-report.csv', 'google-contacts.csv'])(
  'finds the job title in %s',
  async (fileName) => {
    const [lead] = await importRecords(admin, 'leads', readImportFixture(fileName));

    expect(lead.jobTitle).toBe('Buyer');
  },
);

test('translates the status and the owner of a HubSpot contact', async () => {
  const [lead] = await importRecords(admin, 'leads', readImportFixture('hubspot-contacts.csv'));

  expect(lead).toMatchObject({ status: 'contacted', ownerId: admin.member.id });
});

test('reports the footer lines that it skips', async () => {
  const draft = await readData(
    uploadFile(admin, 'leads', readImportFixture('salesforce-report.csv')),
  );

  expect(draft.skippedLines).toHaveLength(5);
});

test.each([
  ['+44 20 7946 0958', 'phone'],
  ['2079460958', null],
  ['+15', null],
])(
  'maps a column with an unknown header and the value "%s" to %s',
  async (value, expectedField) => {
    const content = `Name,Email,How do we reach you?\nPriya Raman,priya@example.com,${value}\n`;

    const draft = await readData(uploadFile(admin, 'leads', content));

    expect(draft.mapping['How do we reach you?']).toBe(expectedField);
  },
);
