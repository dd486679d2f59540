import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildOutboxItem } from '../../helpers/apiClient.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';

let admin;
let buyer;
let opportunity;

beforeEach(async () => {
  admin = await createAdminClient();
  const mainContact = await createContactFixture(admin, { company: 'Kestrel' });
  buyer = await createContactFixture(admin);
  opportunity = await createOpportunityFixture(admin, {
    contactId: mainContact.id,
    participants: [{ contactId: buyer.id, role: 'Buyer' }],
  });
});

async function getParticipants() {
  return (await admin.getData(`/opportunities/${opportunity.id}`)).participants;
}

test("lists a participant's opportunities", async () => {
  const opportunities = await admin.getData('/opportunities', { involvedContactId: buyer.id });

  expect(opportunities).toMatchObject([{ id: opportunity.id }]);
});

test('rejects a participant of another workspace', async () => {
  const { id: contactId } = await createContactFixture(await createAdminClient());

  const result = await admin.submitUpdate('opportunities', opportunity, {
    participants: [{ contactId }],
  });

  expect(result.error.code).toBe('NOT_FOUND');
});

test('removes a participant whose contact is deleted', async () => {
  await admin.submitDelete('contacts', buyer);

  expect(await getParticipants()).toEqual([]);
});

test('keeps one entry for two participants who are merged', async () => {
  const survivor = await createContactFixture(admin);
  await admin.updateRecord('opportunities', opportunity, {
    participants: [...opportunity.participants, { contactId: survivor.id }],
  });

  await submitMerge(admin, 'contact-merges', { survivor, duplicate: buyer });

  expect(await getParticipants()).toEqual([{ contactId: survivor.id, role: 'Buyer' }]);
});

describe('a conversion into an existing opportunity', () => {
  async function submitJoin(client, company = 'Kestrel') {
    const lead = await createLeadFixture(client, { status: 'qualified', company });
    const payload = { leadId: lead.id, contactId: randomUUID(), opportunityId: opportunity.id };
    const item = buildOutboxItem('lead-conversions', 'create', { ...payload, role: 'Finance' });
    return { ...payload, ...(await client.submitItem(item)) };
  }

  test('adds the person with their role and their lead', async () => {
    const { record, contactId, leadId } = await submitJoin(admin);

    expect(record).toMatchObject({
      id: opportunity.id,
      contactId: opportunity.contactId,
      participants: [{ contactId: buyer.id }, { contactId, role: 'Finance' }],
      leadId,
    });
  });

  test('is rejected for a lead of another company', async () => {
    const { error } = await submitJoin(admin, 'Fjord Tours');

    expect(error.code).toBe('OPPORTUNITY_NOT_JOINABLE');
  });

  test('is rejected when the opportunity is closed', async () => {
    await admin.updateRecord('opportunities', opportunity, { status: 'won' });

    const { error } = await submitJoin(admin);

    expect(error.code).toBe('OPPORTUNITY_NOT_JOINABLE');
  });

  test('is rejected for a rep who may not read the opportunity', async () => {
    const { error } = await submitJoin(await addMemberClient(admin, 'rep'));

    expect(error.code).toBe('NOT_FOUND');
  });
});
