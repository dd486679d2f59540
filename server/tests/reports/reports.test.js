import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { beforeEach, expect, test } from 'vitest';
import { Campaign } from '../../src/models/Campaign.js';
import { createLead } from '../../src/services/leads/leads.js';
import { insertRecord } from '../../src/services/records/recordStore.js';
import { runInTransaction } from '../../src/services/records/transactions.js';
import { createTicket, updateTicket } from '../../src/services/tickets/tickets.js';
import { findSystemContext } from '../../src/services/workspaces/workspaceLookup.js';
import { getWorkspaceDate } from '../../src/services/workspaces/workspaceTime.js';
import { addMemberClient, createAdminClient } from '../support/accountFixtures.js';
import { createContactFixture } from '../support/salesFixtures.js';

const HOUR_SECONDS = 3600;
const REPORT_NAMES = [
  'campaign-performance',
  'lead-sources',
  'win-rate',
  'ticket-resolution',
  'rep-performance',
];

let admin;

beforeEach(async () => {
  admin = await createAdminClient({ timeZone: 'America/Los_Angeles' });
});

async function runAtInstant(instant, callback) {
  const context = await findSystemContext(admin.workspace.id);
  return runInTransaction({ ...context, editedAt: new Date(instant) }, callback);
}

async function createResolvedTicket({ resolvedAt = '2026-03-08T20:00:00Z', hours, ...values }) {
  const { id: contactId } = await createContactFixture(admin);
  const ticket = await runAtInstant(subHours(resolvedAt, hours), (context) =>
    createTicket(context, { contactId, subject: 'Late delivery', status: 'open', ...values }),
  );
  return runAtInstant(resolvedAt, (context) =>
    updateTicket(context, ticket, { status: 'resolved' }),
  );
}

test.each([
  ['manager', REPORT_NAMES],
  ['rep', ['lead-sources', 'win-rate']],
  ['agent', ['ticket-resolution']],
  ['marketer', ['campaign-performance', 'lead-sources']],
])('allows role %s only %j, as data and as PDF', async (role, allowedNames) => {
  const { http } = await addMemberClient(admin, role);

  for (const name of REPORT_NAMES) {
    const expectedStatus = allowedNames.includes(name) ? 200 : 403;
    expect((await http.get(`/reports/${name}`)).status).toBe(expectedStatus);
    expect((await http.get(`/reports/${name}/pdf`)).status).toBe(expectedStatus);
  }
});

test.each(REPORT_NAMES)('returns %s without rows or figures for a new workspace', async (name) => {
  const { sections, summary } = await admin.getData(`/reports/${name}`);

  expect(sections.flatMap((section) => section.rows)).toEqual([]);
  expect(summary.map(({ value }) => Number(value))).toEqual([0, 0, 0, 0]);
});

test.each([{ from: '2026-02-01', to: '2026-01-31' }, { from: '2026-02-30' }])(
  'rejects the period %j',
  async (period) => {
    expect((await admin.http.get('/reports/win-rate').query(period)).status).toBe(400);
  },
);

test("bounds the period by the workspace's midnights on a 23-hour day", async () => {
  for (const [lastName, instant] of [
    ['Before', '2026-03-08T07:59:59.999Z'],
    ['First', '2026-03-08T08:00:00.000Z'],
    ['Last', '2026-03-09T06:59:59.999Z'],
    ['After', '2026-03-09T07:00:00.000Z'],
  ]) {
    await runAtInstant(instant, (context) => createLead(context, { lastName }));
  }

  const period = { from: '2026-03-08', to: '2026-03-08' };
  const [row] = (await admin.getData('/reports/lead-sources', period)).sections[0].rows;

  expect(row.values.leadCount).toBe(2);
  expect(await admin.getData('/leads', row.link.filters)).toMatchObject([
    { lastName: 'Last' },
    { lastName: 'First' },
  ]);
});

test('calculates the resolution times of the tickets resolved in the period', async () => {
  await createResolvedTicket({ priority: 'urgent', hours: 1 });
  await createResolvedTicket({ priority: 'urgent', hours: 5 });
  await createResolvedTicket({ priority: 'low', hours: 30 });
  await createResolvedTicket({ hours: 99, resolvedAt: '2026-03-09T07:00:00Z' });

  const { sections } = await admin.getData('/reports/ticket-resolution', { to: '2026-03-08' });

  expect(sections[0].totals).toEqual({
    resolvedCount: 3,
    averageResolutionSeconds: 12 * HOUR_SECONDS,
    medianResolutionSeconds: 5 * HOUR_SECONDS,
    averageFirstResponseSeconds: null,
    onTimeRate: expect.closeTo(2 / 3, 10),
  });
});

test('averages the first response time over the tickets that have a response', async () => {
  await createResolvedTicket({ hours: 2, firstResponseAt: '2026-03-08T19:00:00Z' });
  await createResolvedTicket({ hours: 2 });

  const { sections } = await admin.getData('/reports/ticket-resolution');

  expect(sections[0].totals.averageFirstResponseSeconds).toBe(HOUR_SECONDS);
});

test('links each ticket row to its tickets', async () => {
  await createResolvedTicket({ priority: 'low', hours: 1, assigneeId: admin.member.id });
  await createResolvedTicket({ priority: 'urgent', hours: 1 });
  const { sections } = await admin.getData('/reports/ticket-resolution', { from: '2026-03-08' });

  const numbersByLabel = {};
  for (const { label, link } of sections.flatMap((section) => section.rows)) {
    const tickets = await admin.getData(`/${link.entity}`, link.filters);
    numbersByLabel[label] = tickets.map((ticket) => ticket.number);
  }

  expect(numbersByLabel).toEqual({ Low: [1], Urgent: [2], 'Ada Admin': [1], Unassigned: [2] });
});

test('covers the campaigns of the marketing dashboard in its last 90 days', async () => {
  const today = getWorkspaceDate(admin.workspace, new Date());
  const from = lightFormat(subDays(parseISO(today), 89), 'yyyy-MM-dd');
  // Midnight in Los Angeles is at 07:00 or 08:00 UTC.
  for (const [time, sentCount] of [
    ['06:59Z', 100],
    ['08:00Z', 7],
  ]) {
    await runAtInstant(Date.now(), (context) =>
      insertRecord(context, Campaign, { name: 'Catalog', startedAt: `${from}T${time}`, sentCount }),
    );
  }

  const { sections } = await admin.getData('/reports/campaign-performance', { from, to: today });
  const dashboard = await admin.getData('/dashboard/marketing');

  expect([sections[0].totals.sentCount, dashboard.stats.sent]).toEqual([7, 7]);
});

test('calculates campaign rates over the messages delivered by campaigns of the period', async () => {
  for (const [startedAt, counts] of [
    ['2026-03-10', { sentCount: 110, bouncedCount: 10, openedCount: 80, clickedCount: 30 }],
    ['2026-03-20', { sentCount: 300, openedCount: 20, clickedCount: 10, convertedCount: 4 }],
    ['2026-02-10', { sentCount: 999, openedCount: 999 }],
    [null, {}],
  ]) {
    await runAtInstant(Date.now(), (context) =>
      insertRecord(context, Campaign, { name: 'Spring catalog', startedAt, ...counts }),
    );
  }

  const { sections } = await admin.getData('/reports/campaign-performance', { from: '2026-03-01' });

  expect(sections[0].rows.map((row) => row.values.openRate)).toEqual([20 / 300, 80 / 100]);
  expect(sections[0].totals).toMatchObject({
    sentCount: 410,
    deliveredCount: 400,
    openRate: 0.25,
    clickRate: 0.1,
    conversionRate: 0.01,
  });
});
