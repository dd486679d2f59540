import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { listTimelineEvents } from '../../helpers/syncFixtures.js';

let admin;
let firstRep;
let secondRep;

beforeEach(async () => {
  admin = await createAdminClient();
  firstRep = await addMemberClient(admin, 'rep');
  secondRep = await addMemberClient(admin, 'rep');
});

function listMemberIds(clients) {
  return clients.map((client) => client.member.id);
}

function createRule(targets, values = {}) {
  const targetMemberIds = listMemberIds(targets);
  return admin.createRecord('routing-rules', { targetMemberIds, ...values });
}

/** Creates the leads one after another and returns their owner ids. */
async function routeNewLeads(leadCount) {
  const ownerIds = [];
  while (ownerIds.length < leadCount) {
    const lead = await createLeadFixture(admin);
    ownerIds.push(lead.ownerId);
  }
  return ownerIds;
}

test('alternates between round-robin targets', async () => {
  await createRule([firstRep, secondRep]);

  expect(await routeNewLeads(3)).toEqual(listMemberIds([firstRep, secondRep, firstRep]));
});

test('a routing turn leaves the members’ change feed as it is', async () => {
  await createRule([firstRep]);
  const previousState = await secondRep.getData('/sync/state');

  await routeNewLeads(1);

  const state = await secondRep.getData('/sync/state');
  expect(state.entities.members).toBe(previousState.entities.members);
});

test('assigns every lead to a fixed rule’s first target', async () => {
  await createRule([secondRep, firstRep], { mode: 'fixed' });

  expect(await routeNewLeads(2)).toEqual(listMemberIds([secondRep, secondRep]));
});

test('uses the matching rule with the lowest order', async () => {
  await createRule([firstRep], { order: 2 });
  await createRule([secondRep], { order: 1 });

  expect(await routeNewLeads(1)).toEqual([secondRep.member.id]);
});

test.each([{ active: false }, { role: 'agent' }])(
  'skips a rule whose only target has %j',
  async (memberChanges) => {
    await createRule([firstRep]);
    await createRule([secondRep]);
    await admin.http.patch(`/members/${firstRep.member.id}`).send(memberChanges);

    expect(await routeNewLeads(1)).toEqual([secondRep.member.id]);
  },
);

test.each([
  ['source', 'social', { source: 'social' }, { source: 'manual' }],
  ['company', ' NORTHFIELD ', { company: 'Northfield' }, { company: 'Northfield Ltd' }],
  ['emailDomain', '@Example.com', { email: 'a@example.com' }, { email: 'a@eu.example.com' }],
  ['tag', 'vip', { tags: ['Expo', 'VIP'] }, { tags: ['Expo'] }],
  ['minScore', '20', { phone: '555 0101' }, {}],
])('routes only a lead that matches %s %j', async (field, value, matchingValues, otherValues) => {
  await admin.createRecord('scoring-rules', { field: 'phone', operator: 'present', points: 20 });
  await createRule([firstRep], { conditionField: field, conditionValue: value });

  const matchingLead = await createLeadFixture(admin, matchingValues);
  const otherLead = await createLeadFixture(admin, otherValues);

  expect([matchingLead.ownerId, otherLead.ownerId]).toEqual([firstRep.member.id, null]);
});

test('keeps a lead with the rep who added it', async () => {
  await createRule([firstRep]);

  expect(await createLeadFixture(secondRep)).toHaveProperty('ownerId', secondRep.member.id);
});

test('names the rule on the lead’s timeline', async () => {
  const rule = await createRule([firstRep]);

  const lead = await createLeadFixture(admin);

  expect(await listTimelineEvents(admin, lead, 'lead_assigned')).toMatchObject([
    { event: { rule: { id: rule.id } } },
  ]);
});

test('notifies only the new owner', async () => {
  await createRule([firstRep]);

  const lead = await createLeadFixture(admin);

  expect(await firstRep.getData('/notifications')).toMatchObject([
    { kind: 'lead_assigned', parentId: lead.id, read: false },
  ]);
  expect(await admin.getData('/notifications')).toEqual([]);
});

test('rejects a rule whose target belongs to another workspace', async () => {
  const targetMemberIds = listMemberIds([await createAdminClient()]);

  const result = await admin.submitCreate('routing-rules', { targetMemberIds });

  expect(result.error.code).toBe('MEMBER_NOT_ASSIGNABLE');
});
