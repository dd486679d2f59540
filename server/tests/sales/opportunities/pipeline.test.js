import { beforeAll, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';

let admin;
let rep;

beforeAll(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
  const [, , { id: stageId }] = await admin.getData('/stages');
  const lostValues = { status: 'lost', lostReason: 'Price, $ & terms' };

  for (const [client, values] of [
    [admin, { title: 'A', amount: '100', closeDate: '2030-01-01', ownerId: null }],
    [admin, { title: 'B', amount: '200', closeDate: '2030-01-31', stageId }],
    [rep, { title: 'C', amount: '400', closeDate: '2030-02-01', stageId }],
    [rep, { title: 'D', amount: '800', closeDate: '2030-02-28', stageId, status: 'won' }],
    [admin, { title: 'E', amount: '1600', closeDate: '2030-03-01', ...lostValues }],
  ]) {
    await createOpportunityFixture(client, values);
  }
});

test('totals each stage and each status', async () => {
  expect(await admin.getData('/pipeline')).toMatchObject({
    stages: [
      { name: 'Discovery', count: 1, amount: '100.00', weightedAmount: '10.00' },
      { name: 'Demo', count: 0, amount: '0.00', weightedAmount: '0.00' },
      { name: 'Proposal', count: 2, amount: '600.00', weightedAmount: '300.00' },
      { name: 'Negotiation', count: 0 },
    ],
    open: { count: 3, amount: '700.00', weightedAmount: '310.00' },
    won: { count: 1, amount: '800.00', weightedAmount: '800.00' },
    lost: { count: 1, amount: '1600.00', weightedAmount: '0.00' },
  });
});

test.each([
  [{ to: '2030-01' }, '300.00'],
  [{ from: '2030-02' }, '400.00'],
  [{ ownerId: 'none' }, '100.00'],
])('filters the totals by %o', async (filters, expectedAmount) => {
  expect((await admin.getData('/pipeline', filters)).open.amount).toBe(expectedAmount);
});

test("limits a rep's totals to their own opportunities", async () => {
  expect((await rep.getData('/pipeline')).open.amount).toBe('400.00');
});

test.each([
  [{ status: 'open,won', closeFrom: '2030-02-01', closeTo: '2030-02-28' }, ['C', 'D']],
  [{ status: 'open' }, ['A', 'B', 'C']],
  [{ ownerId: 'none' }, ['A']],
  [{ lostReason: 'PRICE, $ & TERMS' }, ['E']],
  [{ sort: 'amount', status: 'open' }, ['C', 'B', 'A']],
  [{ sort: 'latestCloseDate', status: 'won,lost' }, ['E', 'D']],
])('lists the opportunities that match %o', async (filters, expectedTitles) => {
  const opportunities = await admin.getData('/opportunities', { sort: 'closeDate', ...filters });

  expect(opportunities.map(({ title }) => title)).toEqual(expectedTitles);
});

test('continues the close date order on the next page', async () => {
  const query = { sort: 'closeDate', limit: 2 };
  const { body } = await admin.http.get('/opportunities').query(query);

  const page = await admin.getData('/opportunities', { ...query, cursor: body.meta.nextCursor });

  expect(page.map(({ title }) => title)).toEqual(['C', 'D']);
});
