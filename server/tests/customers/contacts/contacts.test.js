import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;
let rep;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
});

/** Adds one note to a contact and to its lead, opportunity and ticket. Returns the contact's id. */
async function createContactHistory() {
  const lead = await createLeadFixture(rep, { status: 'qualified' });
  const { record: opportunity } = await rep.submitItem(buildConversionItem(lead));
  const { contactId } = opportunity;
  const ticket = await createTicketFixture(admin, { contactId });

  const parents = { lead, contact: { id: contactId }, opportunity, ticket };
  for (const [parentType, { id: parentId }] of Object.entries(parents)) {
    await admin.createRecord('activities', { parentType, parentId, kind: 'note', body: 'Noted' });
  }
  return contactId;
}

async function listTimelineParentTypes(client, contactId) {
  const activities = await client.getData('/activities', { contactId });
  return activities.filter(({ event }) => !event).map(({ parentType }) => parentType);
}

test.each([
  ['manager', ['ticket', 'opportunity', 'contact', 'lead']],
  ['agent', ['ticket', 'contact']],
  ['marketer', ['contact', 'lead']],
  ['rep', ['contact']],
])("shows role %s a contact's timeline with %j", async (role, expectedParentTypes) => {
  const contactId = await createContactHistory();
  await createContactHistory();
  const client = await addMemberClient(admin, role);

  expect(await listTimelineParentTypes(client, contactId)).toEqual(expectedParentTypes);
});

test('summarizes the open opportunities for an agent', async () => {
  const { contactId } = await createOpportunityFixture(rep, { amount: '42000' });
  await createOpportunityFixture(rep, { contactId, status: 'won' });
  const agent = await addMemberClient(admin, 'agent');

  const { opportunities } = await agent.getData(`/contacts/${contactId}/summary`);

  expect(opportunities).toMatchObject([
    { amount: '42000.00', stageName: 'Discovery', ownerName: 'Jonas Weber' },
  ]);
});

test("summarizes the unresolved tickets for a rep, without others' opportunities", async () => {
  const { contactId } = await createOpportunityFixture(admin);
  const { id, subject } = await createTicketFixture(admin, { contactId });
  await createTicketFixture(admin, { contactId, status: 'resolved' });

  expect(await rep.getData(`/contacts/${contactId}/summary`)).toEqual({
    opportunities: [],
    tickets: [{ id, number: 1, subject, status: 'new' }],
  });
});

test("summarizes a rep's own open opportunity", async () => {
  const { id, contactId } = await createOpportunityFixture(rep);

  const { opportunities } = await rep.getData(`/contacts/${contactId}/summary`);

  expect(opportunities).toMatchObject([{ id }]);
});

test('forbids the summary for a marketer', async () => {
  const contact = await createContactFixture(admin);
  const marketer = await addMemberClient(admin, 'marketer');

  expect((await marketer.http.get(`/contacts/${contact.id}/summary`)).status).toBe(403);
});

test.each([
  ['an opportunity', createOpportunityFixture],
  ['a ticket', createTicketFixture],
])('refuses to delete a contact that has %s', async (_description, createFixture) => {
  const { contactId } = await createFixture(admin);

  const result = await admin.submitDelete('contacts', { id: contactId });

  expect(result.error.code).toBe('CONTACT_IN_USE');
});
