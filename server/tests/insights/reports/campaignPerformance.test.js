import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { beforeAll, expect, test } from 'vitest';
import { Campaign } from '../../../src/models/Campaign.js';
import { insertRecord } from '../../../src/services/core/records/recordStore.js';
import { getWorkspaceDate } from '../../../src/services/core/workspaces/workspaceTime.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { loadSections, runAtInstant } from '../../helpers/reportFixtures.js';

const PERIOD = { from: '2026-03-01' };

const CAMPAIGNS = [
  {
    name: 'Catalog',
    startedAt: '2026-03-10',
    sentCount: 110,
    bouncedCount: 10,
    openedCount: 80,
    clickedCount: 30,
    unsubscribedCount: 2,
  },
  {
    name: 'Expo',
    startedAt: '2026-03-20',
    sentCount: 300,
    openedCount: 20,
    clickedCount: 10,
    convertedCount: 4,
    unsubscribedCount: 1,
  },
  { name: 'Before the period', startedAt: '2026-02-10', sentCount: 999, openedCount: 999 },
  { name: 'Draft' },
];

let admin;

function insertCampaign(client, values) {
  return runAtInstant(client, Date.now(), (context) => insertRecord(context, Campaign, values));
}

beforeAll(async () => {
  admin = await createAdminClient();
  for (const values of CAMPAIGNS) {
    await insertCampaign(admin, values);
  }
});

test('lists the campaigns that started in the period, newest first', async () => {
  const [campaigns] = await loadSections(admin, 'campaign-performance', PERIOD);

  expect(campaigns.rows.map((row) => row.label)).toEqual(['Expo', 'Catalog']);
});

test("calculates each campaign's rates over its delivered messages", async () => {
  const [campaigns] = await loadSections(admin, 'campaign-performance', PERIOD);

  expect(campaigns.rows.map((row) => row.values)).toMatchObject([
    { deliveredCount: 300, openRate: 20 / 300, clickRate: 10 / 300, conversionRate: 4 / 300 },
    { deliveredCount: 100, openRate: 0.8, clickRate: 0.3, conversionRate: 0 },
  ]);
});

test('calculates the total rates from summed counts', async () => {
  const [campaigns] = await loadSections(admin, 'campaign-performance', PERIOD);

  expect(campaigns.totals).toEqual({
    sentCount: 410,
    deliveredCount: 400,
    openRate: 0.25,
    clickRate: 0.1,
    conversionRate: 0.01,
    unsubscribedCount: 3,
  });
});

test('links a row to its campaign', async () => {
  const [campaigns] = await loadSections(admin, 'campaign-performance', PERIOD);
  const [{ link }] = campaigns.rows;

  expect(await admin.getData(`/${link.entity}/${link.id}`)).toMatchObject({ name: 'Expo' });
});

test('covers the campaigns of the marketing dashboard in its last 90 days', async () => {
  const client = await createAdminClient({ timeZone: 'America/Los_Angeles' });
  const today = getWorkspaceDate(client.workspace, new Date());
  const from = lightFormat(subDays(parseISO(today), 89), 'yyyy-MM-dd');
  // Midnight in Los Angeles is at 07:00 or 08:00 UTC.
  await insertCampaign(client, { name: 'Before', startedAt: `${from}T06:59Z`, sentCount: 100 });
  await insertCampaign(client, { name: 'First', startedAt: `${from}T08:00Z`, sentCount: 7 });

  const [campaigns] = await loadSections(client, 'campaign-performance', { from, to: today });
  const dashboard = await client.getData('/dashboard/marketing');

  expect([campaigns.totals.sentCount, dashboard.stats.sent]).toEqual([7, 7]);
  expect(dashboard.sentTrend.at(-1)).toBe(7);
});
