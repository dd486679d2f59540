import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { listIds } from '../../helpers/responses.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { insertLeads, readAllPages } from '../../helpers/syncFixtures.js';

let admin;
let ownOpenLead;

beforeEach(async () => {
  admin = await createAdminClient();
  ownOpenLead = await createLeadFixture(admin, { ownerId: admin.member.id });
});

test.each([1, 2, 500])('lists own open records, then the latest, with limit %i', async (limit) => {
  const ownClosedLead = await createLeadFixture(admin, {
    ownerId: admin.member.id,
    status: 'disqualified',
    disqualifyReason: 'No budget',
  });
  const unassignedLead = await createLeadFixture(admin);

  const workingSet = await readAllPages(admin, 'leads', { workingSet: true, limit });

  expect(workingSet).toMatchObject({
    records: [ownOpenLead, unassignedLead, ownClosedLead],
    isComplete: true,
  });
});

test.each([
  [5000, true],
  [5001, false],
])('returns 5,000 of %i records with isComplete %s', async (leadCount, expectedIsComplete) => {
  await insertLeads(admin, leadCount - 1);

  const query = { workingSet: true, limit: 450 };
  const { records, isComplete } = await readAllPages(admin, 'leads', query);

  expect(new Set(listIds(records)).size).toBe(5000);
  expect(records[0].id).toBe(ownOpenLead.id);
  expect(isComplete).toBe(expectedIsComplete);
});
