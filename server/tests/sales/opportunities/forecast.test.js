import { beforeEach, expect, test } from 'vitest';
import { getWorkspaceDate } from '../../../src/services/core/workspaces/workspaceTime.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';

let admin;
let demoStage;
let proposalStage;

beforeEach(async () => {
  admin = await createAdminClient();
  [, demoStage, proposalStage] = await admin.getData('/stages');
});

/** Creates an opportunity at 50% that closes today. */
function createProposal(client, values) {
  return createOpportunityFixture(client, {
    stageId: proposalStage.id,
    closeDate: getWorkspaceDate(admin.workspace, new Date()),
    ...values,
  });
}

test('forecasts 600 for 1000 at 50% and 400 at 25%', async () => {
  await createProposal(admin, { amount: '1000' });
  await createProposal(admin, { amount: '400', stageId: demoStage.id });

  const { months } = await admin.getData('/forecast');

  expect(months[0]).toMatchObject({ totalAmount: '600.00', openCount: 2 });
});

test.each([
  ['/forecast', (data) => data.months[0].totalAmount],
  ['/dashboard/sales', (data) => data.forecast[0].totalAmount],
  ['/pipeline', (data) => data.open.weightedAmount],
])('%s rounds three amounts of 10.01 at one half to 15.02', async (path, getAmount) => {
  const clients = [admin, await addMemberClient(admin, 'rep'), await addMemberClient(admin, 'rep')];
  for (const client of clients) {
    await createProposal(client, { amount: '10.01' });
  }

  expect(getAmount(await admin.getData(path))).toBe('15.02');
});

test('counts a won amount in full and a lost amount as zero', async () => {
  await createProposal(admin, { amount: '100' });
  await createProposal(admin, { amount: '2000', status: 'won' });
  await createProposal(admin, { amount: '30000', status: 'lost', lostReason: 'Price' });

  expect(await admin.getData('/forecast')).toMatchObject({
    totalAmount: '2050.00',
    wonAmount: '2000.00',
    weightedAmount: '50.00',
    winRate: 0.5,
  });
});

test('returns six empty months and no win rate for a new workspace', async () => {
  const { months, winRate, repForecasts } = await admin.getData('/forecast');

  expect(months.map((month) => month.totalAmount)).toEqual(Array(6).fill('0.00'));
  expect({ winRate, repForecasts }).toEqual({ winRate: null, repForecasts: [] });
});

test('follows a change of stage probability', async () => {
  await createProposal(admin, { amount: '1000' });

  await admin.updateRecord('stages', proposalStage, { probability: 80 });

  expect((await admin.getData('/forecast')).totalAmount).toBe('800.00');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'counts close date 2027-05-01 in May in %s',
  async (timeZone) => {
    const client = await createAdminClient({ timeZone });
    await createOpportunityFixture(client, { closeDate: '2027-05-01' });

    const { months } = await client.getData('/forecast', { from: '2027-04', to: '2027-05' });

    expect(months.map((month) => month.openCount)).toEqual([0, 1]);
  },
);

test('gives monthly metrics for each owner, largest total first', async () => {
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  await createProposal(admin, { amount: '200', closeDate: '2030-01-31', ownerId: null });
  await createProposal(rep, { amount: '600', closeDate: '2030-02-01' });

  const { repForecasts } = await admin.getData('/forecast', { from: '2030-01', to: '2030-02' });

  expect(repForecasts).toMatchObject([
    { ownerName: 'Jonas Weber', months: [{ totalAmount: '0.00' }, { totalAmount: '300.00' }] },
    { ownerId: null, months: [{ totalAmount: '100.00' }, { totalAmount: '0.00' }] },
  ]);
});

test('filters by owner', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await createProposal(admin, { amount: '200' });
  await createProposal(rep, { amount: '600' });

  const forecast = await admin.getData('/forecast', { ownerId: rep.member.id });

  expect(forecast.totalAmount).toBe('300.00');
});

test("excludes other owners from a rep's forecast, whatever the owner filter", async () => {
  const rep = await addMemberClient(admin, 'rep');
  await createProposal(admin, { amount: '200' });
  await createProposal(rep, { amount: '600' });

  expect((await rep.getData('/forecast')).totalAmount).toBe('300.00');
  expect((await rep.getData('/forecast', { ownerId: admin.member.id })).totalAmount).toBe('0.00');
});

test.each(['agent', 'marketer'])('forbids the forecast for role %s', async (role) => {
  const client = await addMemberClient(admin, role);

  expect((await client.http.get('/forecast')).status).toBe(403);
});

test.each([
  { from: '2030-02', to: '2030-01' },
  { from: '2030-01', to: '2035-01' },
])('rejects the period $from to $to', async (period) => {
  const response = await admin.http.get('/forecast').query(period);

  expect(response.body.error.code).toBe('INVALID_PERIOD');
});
