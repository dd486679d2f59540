import { beforeEach, expect, test } from 'vitest';
import { createLead } from '../../../src/services/sales/leads/leads.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { runAtInstant } from '../../helpers/reportFixtures.js';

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

test.each(REPORT_NAMES)('returns %s without rows or metrics for a new workspace', async (name) => {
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
    await runAtInstant(admin, instant, (context) => createLead(context, { lastName }));
  }

  const period = { from: '2026-03-08', to: '2026-03-08' };
  const [row] = (await admin.getData('/reports/lead-sources', period)).sections[0].rows;

  expect(row.values.leadCount).toBe(2);
  expect(await admin.getData('/leads', row.link.filters)).toMatchObject([
    { lastName: 'Last' },
    { lastName: 'First' },
  ]);
});
