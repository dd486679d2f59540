import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { loadSections } from '../../helpers/reportFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function logCall(client) {
  const { id: parentId } = await createContactFixture(client);
  await client.createRecord('activities', { parentType: 'contact', parentId, kind: 'call' });
}

test('gives a row of zeros to an active rep whose work is outside the period', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await createLeadFixture(rep);
  await logCall(rep);

  const [owners] = await loadSections(admin, 'rep-performance', { to: '2020-12-31' });

  expect(owners.rows).toMatchObject([
    { key: rep.member.id, values: { leadCount: 0, callCount: 0, wonAmount: '0.00' } },
  ]);
});

test.each([
  ['manager', 1],
  ['agent', 0],
])('counts a call by role %s %i times', async (role, expectedCallCount) => {
  await logCall(await addMemberClient(admin, role));

  const [owners] = await loadSections(admin, 'rep-performance');

  expect(owners.totals.callCount).toBe(expectedCallCount);
});

test('lists a won opportunity without an owner as unassigned', async () => {
  await createOpportunityFixture(admin, { status: 'won', amount: '250', ownerId: null });

  const [owners] = await loadSections(admin, 'rep-performance');

  expect(owners.rows).toMatchObject([{ label: 'Unassigned', values: { wonAmount: '250.00' } }]);
});
