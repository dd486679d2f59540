import { range, sum, sumBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { loadSections } from '../../helpers/reportFixtures.js';
import {
  buildConversionItem,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { createTicketFixture, moveTicketToStatus } from '../../helpers/ticketFixtures.js';

const LEAD_COUNT = 9;
const TODAY = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);

let admin;

/** Records of each status belong to a rep, a deactivated rep, the admin and nobody. */
beforeAll(async () => {
  admin = await createAdminClient({ timeZone: 'UTC' });
  const [rep, formerRep] = [
    await addMemberClient(admin, 'rep'),
    await addMemberClient(admin, 'rep'),
  ];

  for (const ownerId of [rep.member.id, formerRep.member.id, admin.member.id, null]) {
    await createLeadFixture(admin, { ownerId });
    await createLeadFixture(admin, { ownerId, status: 'disqualified', disqualifyReason: 'Spam' });
    for (const [index, status] of ['open', 'won', 'lost'].entries()) {
      const lostReason = status === 'lost' ? 'Price' : null;
      const amount = `${index + 1}00.25`;
      await createOpportunityFixture(admin, {
        ownerId,
        status,
        lostReason,
        amount,
        closeDate: TODAY,
      });
    }
  }
  await admin.submitItem(
    buildConversionItem(await createLeadFixture(admin, { status: 'qualified' })),
  );
  await admin.http.patch(`/members/${formerRep.member.id}`).send({ active: false }).expect(200);

  for (const index of range(5)) {
    const ticket = await createTicketFixture(admin);
    await moveTicketToStatus(admin, ticket, index % 2 === 0 ? 'resolved' : 'pending');
  }
});

function listRecords({ entity, filters }) {
  return admin.getData(`/${entity}`, { ...filters, limit: 500 });
}

async function countRecords(entity, filters) {
  return (await listRecords({ entity, filters })).length;
}

function sumAmounts(opportunities) {
  return sumBy(opportunities, ({ amount }) => Number(amount)).toFixed(2);
}

test('every view counts the same leads', async () => {
  const [sources] = await loadSections(admin, 'lead-sources');
  const [owners] = await loadSections(admin, 'rep-performance');
  const { leadCounts } = await admin.getData('/dashboard/sales');

  expect({
    sources: sources.totals.leadCount,
    owners: owners.totals.leadCount,
    dashboard: sum(Object.values(leadCounts)),
    list: await countRecords('leads'),
  }).toEqual({ sources: LEAD_COUNT, owners: LEAD_COUNT, dashboard: LEAD_COUNT, list: LEAD_COUNT });
});

test('every view has the same won amount', async () => {
  const [months] = await loadSections(admin, 'win-rate');
  const [owners] = await loadSections(admin, 'rep-performance');
  const { forecast } = await admin.getData('/dashboard/sales');
  const opportunities = await listRecords({ entity: 'opportunities', filters: { status: 'won' } });

  const amounts = [months.totals, owners.totals, forecast[0]].map(({ wonAmount }) => wonAmount);
  expect([...amounts, sumAmounts(opportunities)]).toEqual(Array(4).fill('801.00'));
});

test('the dashboards equal their lists', async () => {
  const { openPipeline, unassignedQueue } = await admin.getData('/dashboard/sales');
  const support = await admin.getData('/dashboard/support');
  const opportunities = await listRecords({ entity: 'opportunities', filters: { status: 'open' } });

  expect(openPipeline).toMatchObject({ count: 5, amount: sumAmounts(opportunities) });
  expect(unassignedQueue.count).toBe(
    await countRecords('leads', { ownerId: 'none', status: 'new' }),
  );
  expect(support).toMatchObject({
    openCount: await countRecords('tickets', { status: 'pending' }),
    resolvedCount: await countRecords('tickets', { status: 'resolved' }),
  });
});

test.each([
  ['lead-sources', 'link', ['leadCount']],
  ['rep-performance', 'leadLink', ['leadCount']],
  ['rep-performance', 'link', ['wonCount', 'lostCount']],
  ['win-rate', 'link', ['wonCount', 'lostCount']],
  ['ticket-resolution', 'link', ['resolvedCount']],
])(
  'each row of %s equals the list of its %s, and the rows add up',
  async (name, linkName, keys) => {
    const getCount = (values) => sumBy(keys, (key) => values[key] ?? 0);
    // The app has no list of calls.
    const sections = (await loadSections(admin, name)).filter(({ key }) => key !== 'callOutcomes');

    for (const { rows, totals } of sections) {
      const lists = await Promise.all(rows.map((row) => listRecords(row[linkName])));

      expect(lists.map((list) => list.length)).toEqual(rows.map((row) => getCount(row.values)));
      expect(lists.flat()).toHaveLength(getCount(totals));
      expect(getCount(totals)).toBeGreaterThan(0);
    }
  },
);
