import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { getRowValues, loadSections } from '../../helpers/reportFixtures.js';
import {
  buildConversionItem,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';

const SAMPLE_OPTIONS = { seed: 8, numRuns: 45, unbiased: true };
const PERIOD = { from: '2026-01-15', to: '2026-03-10' };

const OPPORTUNITIES = fc.sample(
  fc.record({
    ownerIndex: fc.nat(1),
    cents: fc.nat(9_999_999),
    status: fc.constantFrom('open', 'won', 'lost'),
    reason: fc.constantFrom('Price', 'PRICE', 'Timing, $ & scope'),
    closeDate: fc.constantFrom('2026-01-14', PERIOD.from, '2026-02-28', PERIOD.to, '2026-03-11'),
  }),
  SAMPLE_OPTIONS,
);
const LEADS = fc.sample(
  fc.record({
    ownerIndex: fc.nat(1),
    source: fc.constantFrom('web_form', 'email', 'social'),
    status: fc.constantFrom('contacted', 'converted', 'disqualified'),
  }),
  SAMPLE_OPTIONS,
);
const PERIOD_OPPORTUNITIES = OPPORTUNITIES.filter(
  ({ closeDate }) => closeDate >= PERIOD.from && closeDate <= PERIOD.to,
);

let admin;
let reps;

async function createSampleLead({ ownerIndex, source, status }) {
  const rep = reps[ownerIndex];
  if (status === 'converted') {
    const lead = await createLeadFixture(rep, { source, status: 'qualified' });
    await rep.submitItem(buildConversionItem(lead));
  } else if (status === 'contacted') {
    const lead = await createLeadFixture(rep, { source });
    await rep.createRecord('activities', { parentType: 'lead', parentId: lead.id, kind: 'call' });
  } else {
    await createLeadFixture(rep, { source, status, disqualifyReason: 'No budget' });
  }
}

beforeAll(async () => {
  admin = await createAdminClient();
  reps = [await addMemberClient(admin, 'rep'), await addMemberClient(admin, 'rep')];

  for (const { ownerIndex, cents, reason, ...values } of OPPORTUNITIES) {
    await createOpportunityFixture(reps[ownerIndex], {
      ...values,
      amount: formatCents(cents),
      lostReason: values.status === 'lost' ? reason : null,
    });
  }
  for (const lead of LEADS) {
    await createSampleLead(lead);
  }
});

function formatCents(cents) {
  return (cents / 100).toFixed(2);
}

function filterSamples(samples, field, value) {
  return samples.filter((sample) => sample[field] === value);
}

function calculateOpportunityValues(opportunities) {
  const wonOpportunities = filterSamples(opportunities, 'status', 'won');
  const lostCount = filterSamples(opportunities, 'status', 'lost').length;
  return {
    wonCount: wonOpportunities.length,
    lostCount,
    winRate: wonOpportunities.length / (wonOpportunities.length + lostCount),
    wonAmount: formatCents(sumBy(wonOpportunities, (opportunity) => opportunity.cents)),
  };
}

function calculateLeadValues(leads) {
  const convertedCount = filterSamples(leads, 'status', 'converted').length;
  return {
    leadCount: leads.length,
    openLeadCount: filterSamples(leads, 'status', 'contacted').length,
    disqualifiedCount: filterSamples(leads, 'status', 'disqualified').length,
    convertedCount,
    conversionRate: convertedCount / leads.length,
  };
}

function calculateRepValues(leads, opportunities) {
  return {
    ...calculateOpportunityValues(opportunities),
    leadCount: leads.length,
    callCount: filterSamples(leads, 'status', 'contacted').length,
  };
}

test('totals the opportunities that closed in the period', async () => {
  const [months] = await loadSections(admin, 'win-rate', PERIOD);

  expect(months.totals).toEqual(calculateOpportunityValues(PERIOD_OPPORTUNITIES));
});

test.each(['2026-01', '2026-02', '2026-03'])('calculates the win rate of %s', async (month) => {
  const [months] = await loadSections(admin, 'win-rate', PERIOD);

  const opportunities = PERIOD_OPPORTUNITIES.filter((opportunity) =>
    opportunity.closeDate.startsWith(month),
  );
  expect(getRowValues(months, month)).toEqual(calculateOpportunityValues(opportunities));
});

test('groups lost reasons without regard to case', async () => {
  const [, reasons] = await loadSections(admin, 'win-rate');

  const opportunities = filterSamples(OPPORTUNITIES, 'status', 'lost').filter((opportunity) =>
    /price/i.test(opportunity.reason),
  );
  expect(getRowValues(reasons, 'price')).toEqual({
    lostCount: opportunities.length,
    lostAmount: formatCents(sumBy(opportunities, (opportunity) => opportunity.cents)),
  });
});

test('labels a lost reason with its most frequent spelling', async () => {
  const client = await createAdminClient();
  for (const lostReason of ['PRICE', 'Price', 'Price', 'price']) {
    await createOpportunityFixture(client, { status: 'lost', lostReason });
  }

  const [, reasons] = await loadSections(client, 'win-rate');

  expect(reasons.rows).toMatchObject([{ label: 'Price' }]);
});

test.each([
  ['lead-sources', calculateLeadValues(LEADS)],
  ['rep-performance', calculateRepValues(LEADS, OPPORTUNITIES)],
])("totals every rep's records in the %s report", async (reportName, expectedTotals) => {
  const [section] = await loadSections(admin, reportName);

  expect(section.totals).toEqual(expectedTotals);
});

test.each(['web_form', 'email', 'social'])('counts the leads of source %s', async (source) => {
  const [sources] = await loadSections(admin, 'lead-sources');

  const leads = filterSamples(LEADS, 'source', source);
  expect(getRowValues(sources, source)).toEqual(calculateLeadValues(leads));
});

test.each([0, 1])('calculates the performance of rep %i', async (ownerIndex) => {
  const [owners] = await loadSections(admin, 'rep-performance');

  const leads = filterSamples(LEADS, 'ownerIndex', ownerIndex);
  const opportunities = filterSamples(OPPORTUNITIES, 'ownerIndex', ownerIndex);
  expect(getRowValues(owners, reps[ownerIndex].member.id)).toEqual(
    calculateRepValues(leads, opportunities),
  );
});

test.each([
  ['win-rate', calculateOpportunityValues(filterSamples(OPPORTUNITIES, 'ownerIndex', 0))],
  ['lead-sources', calculateLeadValues(filterSamples(LEADS, 'ownerIndex', 0))],
])("limits a rep's %s report to their own records", async (reportName, expectedTotals) => {
  const [section] = await loadSections(reps[0], reportName);

  expect(section.totals).toEqual(expectedTotals);
});

test.each([
  ['win-rate', PERIOD, ({ wonCount = 0, lostCount }) => wonCount + lostCount],
  ['rep-performance', PERIOD, ({ wonCount, lostCount }) => wonCount + lostCount],
  ['lead-sources', { from: PERIOD.from }, ({ leadCount }) => leadCount],
])('links each %s row to as many records as it counts', async (reportName, period, getCount) => {
  // The app has no list of calls.
  const rows = (await loadSections(admin, reportName, period))
    .filter((section) => section.key !== 'callOutcomes')
    .flatMap((section) => section.rows);

  const lists = await Promise.all(
    rows.map(({ link }) => admin.getData(`/${link.entity}`, link.filters)),
  );

  expect(rows).not.toHaveLength(0);
  expect(lists.map((records) => records.length)).toEqual(rows.map((row) => getCount(row.values)));
});

test('links each rep to as many leads as the row counts', async () => {
  const [{ rows, totals }] = await loadSections(admin, 'rep-performance', { from: PERIOD.from });

  const lists = await Promise.all(
    rows.map(({ leadLink }) => (leadLink ? admin.getData('/leads', leadLink.filters) : [])),
  );

  expect(totals.leadCount).toBeGreaterThan(0);
  expect(lists.map((leads) => leads.length)).toEqual(rows.map((row) => row.values.leadCount));
});
