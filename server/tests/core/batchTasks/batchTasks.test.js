import { sum } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { BULK_BATCH_SIZE } from '../../../src/services/core/records/transactions.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import {
  finishBatchTasks,
  insertOpportunities,
  listTransactionSizes,
  MULTI_BATCH_ROW_COUNT,
  pauseBatchTasks,
} from '../../helpers/batchTaskFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';
import { recordStatements } from '../../helpers/statementRecorder.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { createTicketFixture, submitCommand } from '../../helpers/ticketFixtures.js';

const EXPECTED_SIZES = [BULK_BATCH_SIZE, 1];

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function insertContacts({ id = null, name }) {
  await queryWorkspace(
    admin,
    `INSERT INTO contacts (workspace_id, id, name, company, company_id)
     SELECT $workspaceId, gen_random_uuid(), 'Priya Raman', $name, $id
     FROM generate_series(1, $rowCount)`,
    { id, name, rowCount: MULTI_BATCH_ROW_COUNT },
  );
}

async function createLargeCompany() {
  const company = await admin.createRecord('companies', { name: 'Borg', domain: 'borg.example' });
  await insertContacts(company);
  return company;
}

async function createLargeContact(values) {
  const contact = await createContactFixture(admin, values);
  const [stage] = await admin.getData('/stages');
  await insertOpportunities(admin, { contactId: contact.id, stageId: stage.id });
  return contact;
}

async function createLargeLead(values) {
  const lead = await createLeadFixture(admin, values);
  await queryWorkspace(
    admin,
    `INSERT INTO activities (workspace_id, id, parent_type, parent_id, parent_owner_id, kind, at)
     SELECT $workspaceId, gen_random_uuid(), 'lead', $id, $ownerId, 'call', now()
     FROM generate_series(1, $rowCount)`,
    { id: lead.id, ownerId: lead.ownerId, rowCount: MULTI_BATCH_ROW_COUNT },
  );
  return lead;
}

async function createLargeTicket() {
  const ticket = await createTicketFixture(admin);
  await queryWorkspace(
    admin,
    `INSERT INTO ticket_messages (workspace_id, id, ticket_id, direction, body, at)
     SELECT $workspaceId, gen_random_uuid(), $id, 'internal', 'Checked', now()
     FROM generate_series(1, $rowCount)`,
    { id: ticket.id, rowCount: MULTI_BATCH_ROW_COUNT },
  );
  return ticket;
}

function submitMerge(entityName, survivor, duplicate) {
  return submitCommand(admin, entityName, { survivorId: survivor.id, duplicateId: duplicate.id });
}

async function listFinalSizes(tableName, columnName, value) {
  await finishBatchTasks(admin);
  return listTransactionSizes(admin, tableName, columnName, value);
}

test.each(['Borg Freight', 'BORG'])('renames the contacts of a company to %s', async (name) => {
  await admin.updateRecord('companies', await createLargeCompany(), { name });

  expect(await listFinalSizes('contacts', 'company', name)).toEqual(EXPECTED_SIZES);
});

test("links a new company's people", async () => {
  await insertContacts({ name: 'Borg' });

  const company = await admin.createRecord('companies', { name: 'Borg' });

  expect(await listFinalSizes('contacts', 'company_id', company.id)).toEqual(EXPECTED_SIZES);
});

test("searches for a new company's people once for all batches", async () => {
  await insertContacts({ name: 'Borg' });
  const listStatements = recordStatements(admin);

  await admin.createRecord('companies', { name: 'Borg' });

  await finishBatchTasks(admin);
  expect(listStatements(/FROM contacts.*list_email_domains/s)).toHaveLength(1);
});

test('links the opportunities of a contact who joins a company', async () => {
  const company = await admin.createRecord('companies', { name: 'Borg' });

  await admin.updateRecord('contacts', await createLargeContact(), { companyId: company.id });

  expect(await listFinalSizes('opportunities', 'company_id', company.id)).toEqual(EXPECTED_SIZES);
});

test("moves a merged contact's opportunities and email address", async () => {
  const duplicate = await createLargeContact({ email: 'priya@example.com' });
  const survivor = await createContactFixture(admin);

  await submitMerge('contact-merges', survivor, duplicate);

  expect(await listFinalSizes('opportunities', 'contact_id', survivor.id)).toEqual(EXPECTED_SIZES);
  expect(await admin.getData('/contacts')).toMatchObject([
    { id: survivor.id, email: duplicate.email },
  ]);
});

test("gives a merged company's contacts the survivor's name", async () => {
  const survivor = await admin.createRecord('companies', { name: 'Acme' });

  await submitMerge('company-merges', survivor, await createLargeCompany());

  expect(sum(await listFinalSizes('contacts', 'company', 'Acme'))).toBe(MULTI_BATCH_ROW_COUNT);
  expect(await admin.getData('/companies')).toMatchObject([
    { name: 'Acme', domain: 'borg.example' },
  ]);
});

test('follows a survivor that is merged before the job runs', async () => {
  const firstSurvivor = await admin.createRecord('companies', { name: 'Acme' });
  const lastSurvivor = await admin.createRecord('companies', { name: 'Globex' });
  await pauseBatchTasks();

  await submitMerge('company-merges', firstSurvivor, await createLargeCompany());
  await submitMerge('company-merges', lastSurvivor, firstSurvivor);

  const sizes = await listFinalSizes('contacts', 'company_id', lastSurvivor.id);
  expect(sum(sizes)).toBe(MULTI_BATCH_ROW_COUNT);
});

test("moves a merged ticket's messages", async () => {
  const survivor = await createTicketFixture(admin);

  await submitMerge('ticket-merges', survivor, await createLargeTicket());

  const sizes = await listFinalSizes('ticket_messages', 'direction', 'internal');
  expect(sizes).toHaveLength(2);
  expect(sum(sizes)).toBe(MULTI_BATCH_ROW_COUNT);
  expect(await admin.getData('/tickets')).toMatchObject([{ id: survivor.id }]);
});

describe('a lead merge that a job finishes', () => {
  let survivor;
  let duplicate;

  beforeEach(async () => {
    survivor = await createLeadFixture(admin);
    duplicate = await createLargeLead({ email: 'priya@example.com' });
    await pauseBatchTasks();
    await submitMerge('lead-merges', survivor, duplicate);
  });

  test("gives every activity to the survivor's latest owner", async () => {
    const { member } = await addMemberClient(admin, 'rep');

    await admin.updateRecord('leads', survivor, { ownerId: member.id });

    await finishBatchTasks(admin);
    const groups = await queryWorkspace(
      admin,
      `SELECT parent_id AS "parentId", parent_owner_id AS "ownerId", count(*)::integer
       FROM activities WHERE workspace_id = $workspaceId AND kind = 'call' GROUP BY 1, 2`,
    );
    expect(groups).toEqual([
      { parentId: survivor.id, ownerId: member.id, count: MULTI_BATCH_ROW_COUNT },
    ]);
  });

  test('keeps the survivor when the remaining duplicate is deleted', async () => {
    await admin.submitDelete('leads', duplicate);

    await finishBatchTasks(admin);
    expect(await admin.getData('/leads')).toMatchObject([
      { id: survivor.id, email: duplicate.email },
    ]);
  });
});
