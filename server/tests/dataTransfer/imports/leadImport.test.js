import { beforeEach, expect, test } from 'vitest';
import { IMPORT_BATCH_SIZE } from '../../../src/services/dataTransfer/imports/batchScheduling.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { downloadRows, importFile, importRecords } from '../../helpers/importFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { createWorkflowFixture, waitForRuns } from '../../helpers/workflowFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

test('gives each lead the source import and the tag', async () => {
  const leads = await importRecords(admin, 'leads', 'Name,Tags\nPriya Raman,VIP', { tag: 'Expo' });

  expect(leads).toMatchObject([{ source: 'import', tags: ['VIP', 'Expo'] }]);
});

test('counts an email that is stored or repeated as a duplicate, and overwrites nothing', async () => {
  const storedLead = await createLeadFixture(admin, { email: 'priya@example.com' });
  const content =
    'Name,Email\nOther,PRIYA@example.com\nTom,tom@example.com\nThomas,Tom@example.com\nMei,\nLi,';

  const result = await importFile(admin, 'leads', content);

  expect(result).toMatchObject({ createdCount: 3, duplicateCount: 2, processedCount: 5 });
  expect(await admin.getData(`/imports/${result.id}/rows`, { outcome: 'duplicate' })).toMatchObject(
    [{ rowNumber: 2, recordId: storedLead.id }, { rowNumber: 4 }],
  );
  expect(await admin.getData(`/leads/${storedLead.id}`)).toEqual(storedLead);
});

test('keeps the earlier of two rows with one email that are in consecutive batches', async () => {
  const content = `Name,Email\n${'Raman,\n'.repeat(IMPORT_BATCH_SIZE - 1)}Earlier,tom@example.com\nLater,TOM@example.com`;

  await importFile(admin, 'leads', content);

  expect(await admin.getData('/leads', { q: 'tom@' })).toMatchObject([{ lastName: 'Earlier' }]);
});

test('scores with custom fields and routes by that score', async () => {
  const { id } = await createCustomFieldFixture(admin, { name: 'Seats' });
  await admin.createRecord('scoring-rules', {
    field: `customFields.${id}`,
    operator: 'present',
    points: 40,
  });
  await admin.createRecord('routing-rules', {
    conditionField: 'minScore',
    conditionValue: '40',
    targetMemberIds: [admin.member.id],
  });

  const leads = await importRecords(admin, 'leads', 'Name,Seats\nRaman,5\nBerg,');

  expect(leads).toMatchObject([
    { score: 40, ownerId: admin.member.id },
    { score: 0, ownerId: null },
  ]);
});

test('shares the round robin with single leads', async () => {
  const [firstId, secondId] = [admin.member.id, (await addMemberClient(admin, 'rep')).member.id];
  await admin.createRecord('routing-rules', { targetMemberIds: [firstId, secondId] });

  const leads = [
    await createLeadFixture(admin),
    ...(await importRecords(admin, 'leads', 'Name\nLind\nBerg\nTan')),
    await createLeadFixture(admin),
  ];

  expect(leads.map((lead) => lead.ownerId)).toEqual([
    firstId,
    secondId,
    firstId,
    secondId,
    firstId,
  ]);
});

test.each([
  [{}, []],
  [{ runWorkflows: true }, ['Welcomed']],
])('with the options %j, workflows add the tags %j', async (options, expectedTags) => {
  await createWorkflowFixture(admin, { actions: [{ type: 'add_tag', tag: 'Welcomed' }] });

  await importFile(admin, 'leads', 'Name\nRaman', options);
  await waitForRuns(admin);

  expect(await admin.getData('/leads')).toMatchObject([{ tags: expectedTags }]);
});

test('sends an owner one notification for several batches', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await admin.createRecord('routing-rules', { targetMemberIds: [rep.member.id] });

  await importFile(admin, 'leads', `Name\n${'Raman\n'.repeat(1100)}`);

  expect(await rep.getData('/notifications')).toMatchObject([
    { kind: 'leads_imported', title: '1,100 leads from people.csv' },
  ]);
});

test.each([
  ['Raman,not-an-email,', { code: 'INVALID_EMAIL', column: 'Email', value: 'not-an-email' }],
  ['Raman,,many', { code: 'INVALID_NUMBER', column: 'Seats', value: 'many' }],
  [',,5', { code: 'NAME_REQUIRED' }],
  ['Raman,,5,extra', { code: 'TOO_MANY_CELLS' }],
])('rejects the row %j and imports the others', async (row, expectedIssue) => {
  await createCustomFieldFixture(admin, { name: 'Seats' });

  const result = await importFile(admin, 'leads', `Name,Email,Seats\nBerg,,\n${row}`);

  expect(await admin.getData(`/imports/${result.id}/rows`)).toMatchObject([
    { outcome: 'created' },
    { rowNumber: 3, outcome: 'rejected', issues: [expectedIssue] },
  ]);
});

test('offers the rejected rows as a file, with their reasons', async () => {
  const result = await importFile(admin, 'leads', 'Name,Email\n=Raman,priya@');

  expect(await downloadRows(admin, `/imports/${result.id}/rejected-rows`)).toEqual([
    { Row: '2', Problem: 'Email: Not a valid email address', Name: "'=Raman", Email: 'priya@' },
  ]);
});

test('pages through the row outcomes', async () => {
  const { id } = await importFile(admin, 'leads', 'Name\nRaman\nBerg');
  const { body } = await admin.http.get(`/imports/${id}/rows`).query({ limit: 1 });

  const nextRows = await admin.getData(`/imports/${id}/rows`, { cursor: body.meta.nextCursor });

  expect([...body.data, ...nextRows].map((row) => row.label)).toEqual(['Raman', 'Berg']);
});

test.each([
  ['UNKNOWN_OWNER', 'Owner', 'Former Colleague'],
  ['UNKNOWN_STATUS', 'Status', 'Lukewarm'],
  ['UNKNOWN_SOURCE', 'Source', 'Trade show'],
  ['UNREADABLE_DATE', 'Created', '01/02/2026'],
  ['PHONE_ROUNDED', 'Phone', '1.41556E+10'],
  ['VALUE_SHORTENED', 'Company', 'x'.repeat(300)],
])('imports a row with the warning %s and keeps the %s in a note', async (code, column, value) => {
  const result = await importFile(admin, 'leads', `Name,${column}\nRaman,${value}\nBerg,`);

  expect(await admin.getData(`/imports/${result.id}/rows`, { hasIssues: true })).toMatchObject([
    { outcome: 'created', issues: [{ code, column }] },
  ]);
  expect(await admin.getData('/activities')).toMatchObject([{ body: `${column}: ${value}` }]);
});

test('keeps the job title, the address, the source and the creation time', async () => {
  const content = [
    'Name,Job Title,Street,City,Lead Source,Create Date',
    '"Silva, Ana",Buyer,1 Quay St,Cork,Web form,2026-03-04T09:30:00-05:00',
  ].join('\n');

  expect(await importRecords(admin, 'leads', content)).toMatchObject([
    {
      firstName: 'Ana',
      jobTitle: 'Buyer',
      address: '1 Quay St, Cork',
      source: 'web_form',
      createdAt: '2026-03-04T14:30:00.000Z',
    },
  ]);
});
