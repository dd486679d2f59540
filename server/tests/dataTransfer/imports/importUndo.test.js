import { beforeEach, expect, test } from 'vitest';
import { addApiKeyClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  importFile,
  listImportedRecords,
  undoImport,
  uploadFile,
} from '../../helpers/importFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

test('keeps the leads that have an edit or a note', async () => {
  await admin.createRecord('routing-rules', { targetMemberIds: [admin.member.id] });
  const importRecord = await importFile(admin, 'leads', 'Name\nEdited\nNoted\nUnchanged');
  const [editedLead, notedLead] = await listImportedRecords(admin, importRecord);
  await admin.updateRecord('leads', editedLead, { phone: '555 0101' });
  await admin.createRecord('activities', {
    parentType: 'lead',
    parentId: notedLead.id,
    kind: 'note',
    body: 'Call back',
  });

  const result = await undoImport(admin, importRecord);

  const leads = await admin.getData('/leads');
  expect(result).toMatchObject({ undoneCount: 1, keptCount: 2 });
  expect(leads.map((lead) => lead.lastName).sort()).toEqual(['Edited', 'Noted']);
});

test('does not count rescoring as an edit', async () => {
  const importRecord = await importFile(admin, 'leads', 'Name\nRaman');
  await admin.createRecord('scoring-rules', { field: 'lastName', operator: 'present', points: 10 });
  await expect.poll(() => admin.getData('/leads')).toMatchObject([{ score: 10 }]);

  await undoImport(admin, importRecord);

  expect(await admin.getData('/leads')).toEqual([]);
});

test('keeps a lead that a row duplicated', async () => {
  const storedLead = await createLeadFixture(admin, { email: 'priya@example.com' });

  await undoImport(admin, await importFile(admin, 'leads', 'Email\npriya@example.com'));

  expect(await admin.getData('/leads')).toEqual([storedLead]);
});

test('keeps an imported contact that has an opportunity', async () => {
  const importRecord = await importFile(admin, 'contacts', 'Name\nPriya\nTom');
  const [contact] = await listImportedRecords(admin, importRecord);
  await createOpportunityFixture(admin, { contactId: contact.id });

  await undoImport(admin, importRecord);

  expect(await admin.getData('/contacts')).toEqual([contact]);
});

test('keeps an imported contact that joined an opportunity', async () => {
  const importRecord = await importFile(admin, 'contacts', 'Name\nPriya\nTom');
  const [contact] = await listImportedRecords(admin, importRecord);
  const opportunity = await createOpportunityFixture(admin);
  await admin.updateRecord('opportunities', opportunity, {
    participants: [{ contactId: contact.id, role: 'Finance' }],
  });

  expect(await undoImport(admin, importRecord)).toMatchObject({ undoneCount: 1, keptCount: 1 });
});

test('keeps an imported opportunity that has a quote', async () => {
  const importRecord = await importFile(
    admin,
    'opportunities',
    'Title,Contact\nKits,Tom\nBins,Tom',
  );
  const [{ id }] = await listImportedRecords(admin, importRecord);
  await admin.createRecord('quotes', { opportunityId: id });

  await undoImport(admin, importRecord);

  expect(await admin.getData('/opportunities')).toMatchObject([{ id }]);
});

test('keeps a lead that an API key edited', async () => {
  const importRecord = await importFile(admin, 'leads', 'Name\nRaman\nBerg');
  const [{ id }] = await listImportedRecords(admin, importRecord);
  const { http } = await addApiKeyClient(admin, 'manager');
  await readData(http.patch(`/leads/${id}`).send({ phone: '555 0101' }));

  await undoImport(admin, importRecord);

  expect(await admin.getData('/leads')).toMatchObject([{ id }]);
});

test('deletes opportunities and only the contacts that they created, across batches', async () => {
  const storedContact = await createContactFixture(admin, { name: 'Priya' });
  const rows = Array.from({ length: 1001 }, (_row, index) => `Deal ${index},Tom`);
  const importRecord = await importFile(
    admin,
    'opportunities',
    ['Title,Contact', ...rows, 'Kits,Priya'].join('\n'),
  );

  await undoImport(admin, importRecord);

  expect(await admin.getData('/opportunities')).toEqual([]);
  expect(await admin.getData('/contacts')).toEqual([storedContact]);
});

test('refuses to undo a draft', async () => {
  const draft = await readData(uploadFile(admin, 'leads', 'Name\nRaman'));

  const response = await admin.http.post(`/imports/${draft.id}/undo`);

  expect(response.body.error.code).toBe('IMPORT_NOT_FINISHED');
});

test('deletes the companies that it made for its contacts', async () => {
  await undoImport(admin, await importFile(admin, 'contacts', 'Name,Company\nTom,Harbor Tools'));

  expect(await admin.getData('/companies')).toEqual([]);
});

test('deletes only its own notification', async () => {
  await importFile(admin, 'leads', 'Name,Owner\nBerg,Ada Admin');
  const notifications = await admin.getData('/notifications');

  await undoImport(admin, await importFile(admin, 'leads', 'Name,Owner\nRaman,Ada Admin'));

  expect(notifications).toHaveLength(1);
  expect(await admin.getData('/notifications')).toEqual(notifications);
});

test('restores the updated fields that nobody has changed since', async () => {
  const values = { email: 'priya@example.com', jobTitle: 'Buyer', company: 'Northwind' };
  const lead = await createLeadFixture(admin, values);
  const content = 'Email,Job title,Company,Status\npriya@example.com,Director,Acme,Qualified';
  const importRecord = await importFile(admin, 'leads', content, { duplicateAction: 'update' });
  await admin.updateRecord('leads', { ...lead, company: 'Acme' }, { company: 'Harbor' });

  await undoImport(admin, importRecord);

  expect(await admin.getData('/leads')).toMatchObject([
    { jobTitle: 'Buyer', company: 'Harbor', status: 'new' },
  ]);
});
