import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { CampaignRecipient } from '../../src/models/CampaignRecipient.js';
import { Integration } from '../../src/models/Integration.js';
import { IntegrationLink } from '../../src/models/IntegrationLink.js';
import { REFERENCES_BY_TABLE } from '../../src/services/merges/recordReferences.js';
import { queryRows } from '../../src/services/records/transactions.js';
import { addMemberClient, createAdminClient } from '../support/accountFixtures.js';
import { buildOutboxItem } from '../support/apiClient.js';
import { createCustomFieldFixture } from '../support/customFieldFixtures.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../support/salesFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

function submitMerge(entity, survivor, duplicate, fieldsFromDuplicate = []) {
  const payload = { survivorId: survivor.id, duplicateId: duplicate.id, fieldsFromDuplicate };
  return admin.submitItem(buildOutboxItem(entity, 'create', payload));
}

function createLeadPair(survivorValues, duplicateValues) {
  return Promise.all([
    createLeadFixture(admin, survivorValues),
    createLeadFixture(admin, duplicateValues),
  ]);
}

function createLeadActivity(lead, values) {
  return admin.createRecord('activities', {
    parentType: 'lead',
    parentId: lead.id,
    kind: 'note',
    body: 'Met at the expo',
    ...values,
  });
}

async function createIntegrationLinks(provider, leads) {
  const workspaceId = admin.workspace.id;
  const { id: integrationId } = await Integration.create({ workspaceId, provider });
  return IntegrationLink.bulkCreate(
    leads.map((lead) => ({
      workspaceId,
      integrationId,
      recordType: 'lead',
      recordId: lead.id,
      externalId: randomUUID(),
    })),
  );
}

test.each(['leads', 'contacts'])('a merge handles every foreign key to %s', async (tableName) => {
  // A generated column follows the column that it is computed from.
  const foreignKeys = await queryRows(
    {},
    `SELECT conrelid::regclass::text AS table, attname AS column
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
     WHERE confrelid = $tableName::regclass AND attname <> 'workspace_id' AND attgenerated = ''`,
    { tableName },
  );

  const handledKeys = REFERENCES_BY_TABLE[tableName].map(({ table, column }) => ({
    table,
    column,
  }));
  expect(foreignKeys).not.toEqual([]);
  expect(handledKeys).toEqual(expect.arrayContaining(foreignKeys));
});

describe('merging leads', () => {
  test('keeps the chosen value of each field', async () => {
    const [survivor, duplicate] = await createLeadPair(
      { email: 'old@example.com', company: 'Northwind' },
      { email: 'new@example.com', company: 'Other' },
    );

    await submitMerge('lead-merges', survivor, duplicate, ['email']);

    expect(await admin.getData('/leads')).toMatchObject([
      { id: survivor.id, email: 'new@example.com', company: 'Northwind' },
    ]);
  });

  test('fills an empty field from the duplicate', async () => {
    const [survivor, duplicate] = await createLeadPair({}, { phone: '555 0101' });

    const { record } = await submitMerge('lead-merges', survivor, duplicate);

    expect(record.phone).toBe('555 0101');
  });

  test('combines tags without regard to case', async () => {
    const [survivor, duplicate] = await createLeadPair(
      { tags: ['Expo'] },
      { tags: ['expo', 'VIP'] },
    );

    const { record } = await submitMerge('lead-merges', survivor, duplicate);

    expect(record.tags).toEqual(['Expo', 'VIP']);
  });

  test("redirects an edit that has the duplicate's id in upper case", async () => {
    const [survivor, duplicate] = await createLeadPair();
    await submitMerge('lead-merges', survivor, duplicate);

    const { record } = await admin.submitUpdate(
      'leads',
      { id: duplicate.id.toUpperCase() },
      { phone: '555 0101' },
    );

    expect(record).toMatchObject({ id: survivor.id, phone: '555 0101' });
  });

  test('keeps the values that were not chosen in a note', async () => {
    const customField = await createCustomFieldFixture(admin);
    const [survivor, duplicate] = await createLeadPair(
      { phone: '555 0100', customFields: { [customField.id]: 5 } },
      { phone: '555 0101', customFields: { [customField.id]: 8 } },
    );

    const { record } = await submitMerge('lead-merges', survivor, duplicate, [
      `customFields.${customField.id}`,
    ]);

    expect(record.customFields).toEqual({ [customField.id]: 8 });
    expect(await admin.getData('/activities', { parentId: survivor.id })).toMatchObject([
      { event: { type: 'record_merged' }, body: 'Not kept:\nPhone: 555 0101\nSeats: 5' },
    ]);
  });

  test('rescores the survivor', async () => {
    await admin.createRecord('scoring-rules', { field: 'phone', operator: 'present', points: 20 });
    const [survivor, duplicate] = await createLeadPair({}, { phone: '555 0101' });

    const { record } = await submitMerge('lead-merges', survivor, duplicate);

    expect(record.score).toBe(20);
  });

  test('gives the open tasks of the duplicate to the owner of the survivor', async () => {
    const [owner, formerOwner] = [
      await addMemberClient(admin, 'rep'),
      await addMemberClient(admin, 'rep'),
    ];
    const [survivor, duplicate] = await createLeadPair(
      { ownerId: owner.member.id },
      { ownerId: formerOwner.member.id },
    );
    const task = await createLeadActivity(duplicate, {
      kind: 'task',
      assigneeId: formerOwner.member.id,
    });

    await submitMerge('lead-merges', survivor, duplicate);

    expect(await owner.getData(`/activities/${task.id}`)).toMatchObject({
      parentId: survivor.id,
      assigneeId: owner.member.id,
    });
    expect(await formerOwner.getData('/activities')).toEqual([]);
    expect(await formerOwner.getData('/notifications')).toEqual([]);
  });

  test('points notifications at the survivor', async () => {
    const rep = await addMemberClient(admin, 'rep');
    const [survivor, duplicate] = await createLeadPair(
      { ownerId: rep.member.id },
      { ownerId: rep.member.id },
    );

    await submitMerge('lead-merges', survivor, duplicate);

    expect(await rep.getData('/notifications')).toMatchObject([
      { parentId: survivor.id },
      { parentId: survivor.id },
    ]);
  });

  test('takes over the conversion of a converted duplicate', async () => {
    const [survivor, duplicate] = await createLeadPair({}, { status: 'qualified' });
    await admin.submitItem(buildConversionItem(duplicate));

    const { record } = await submitMerge('lead-merges', survivor, duplicate);

    expect(record).toMatchObject({ status: 'converted', convertedAt: expect.any(String) });
    expect(await admin.getData('/opportunities')).toMatchObject([{ leadId: survivor.id }]);
    expect(await admin.getData('/contacts')).toMatchObject([{ leadId: survivor.id }]);
  });

  test('moves the campaign messages of the duplicate', async () => {
    const [survivor, duplicate] = await createLeadPair();
    const campaign = await admin.createRecord('campaigns', { name: 'Spring' });
    const recipient = await CampaignRecipient.create({
      workspaceId: admin.workspace.id,
      campaignId: campaign.id,
      leadId: duplicate.id,
      email: 'priya@example.com',
      firstName: '',
      lastName: 'Raman',
    });

    await submitMerge('lead-merges', survivor, duplicate);

    expect((await recipient.reload()).leadId).toBe(survivor.id);
  });

  test('moves an integration link, unless the survivor has one to that integration', async () => {
    const [survivor, duplicate] = await createLeadPair();
    const [movedLink] = await createIntegrationLinks('hubspot', [duplicate]);
    const [keptLink] = await createIntegrationLinks('pipedrive', [duplicate, survivor]);

    await submitMerge('lead-merges', survivor, duplicate);

    expect((await movedLink.reload()).recordId).toBe(survivor.id);
    expect((await keptLink.reload()).recordId).toBe(duplicate.id);
  });

  test('redirects a later edit of the duplicate to the survivor', async () => {
    const [survivor, duplicate] = await createLeadPair();
    await submitMerge('lead-merges', survivor, duplicate);

    const record = await admin.updateRecord('leads', duplicate, { phone: '555 0101' });

    expect(record).toMatchObject({ id: survivor.id, phone: '555 0101' });
  });

  test('keeps the survivor when a deletion of the duplicate arrives later', async () => {
    const [survivor, duplicate] = await createLeadPair();
    await submitMerge('lead-merges', survivor, duplicate);

    const result = await admin.submitDelete('leads', duplicate);

    expect(result.status).toBe('applied');
    expect(await admin.getData('/leads')).toMatchObject([{ id: survivor.id }]);
  });

  test('changes nothing when the opposite merge arrives later', async () => {
    const [survivor, duplicate] = await createLeadPair();
    const firstResult = await submitMerge('lead-merges', survivor, duplicate);

    const secondResult = await submitMerge('lead-merges', duplicate, survivor);

    expect(secondResult.record).toEqual(firstResult.record);
  });

  test('rejects a lead of another workspace', async () => {
    const foreignLead = await createLeadFixture(await createAdminClient());

    const result = await submitMerge('lead-merges', await createLeadFixture(admin), foreignLead);

    expect(result.error.status).toBe(404);
  });

  test('rejects a merge by a rep', async () => {
    const rep = await addMemberClient(admin, 'rep');
    const payload = {
      survivorId: (await createLeadFixture(rep)).id,
      duplicateId: (await createLeadFixture(rep)).id,
    };

    const result = await rep.submitItem(buildOutboxItem('lead-merges', 'create', payload));

    expect(result.error.status).toBe(403);
  });
});

describe('merging contacts', () => {
  test('takes the chosen email of the duplicate', async () => {
    const survivor = await createContactFixture(admin, { email: 'old@example.com' });
    const duplicate = await createContactFixture(admin, {
      name: 'P. Raman',
      email: 'new@example.com',
    });

    const { record } = await submitMerge('contact-merges', survivor, duplicate, ['email']);

    expect(record).toMatchObject({ name: survivor.name, email: 'new@example.com' });
  });

  test('moves opportunities, tickets and notes to the survivor', async () => {
    const [survivor, duplicate] = [
      await createContactFixture(admin),
      await createContactFixture(admin),
    ];
    await createOpportunityFixture(admin, { contactId: duplicate.id });
    await admin.createRecord('tickets', { contactId: duplicate.id, subject: 'Late delivery' });
    const note = await admin.createRecord('activities', {
      parentType: 'contact',
      parentId: duplicate.id,
      kind: 'note',
      body: 'Prefers calls',
    });

    await submitMerge('contact-merges', survivor, duplicate);

    expect(await admin.getData('/opportunities')).toMatchObject([{ contactId: survivor.id }]);
    expect(await admin.getData('/tickets')).toMatchObject([{ contactId: survivor.id }]);
    expect(await admin.getData(`/activities/${note.id}`)).toMatchObject({ parentId: survivor.id });
  });
});
