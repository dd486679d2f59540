import { addHours } from 'date-fns/addHours';
import { secondsInHour } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import { meanBy, medianBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { createTicket, updateTicket } from '../../../src/services/support/tickets/tickets.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { getRowValues, loadSections, runAtInstant } from '../../helpers/reportFixtures.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';

const DUE_HOURS_BY_PRIORITY = { urgent: 4, high: 8, normal: 24, low: 72 };
const PRIORITIES = Object.keys(DUE_HOURS_BY_PRIORITY);

// The period's first and last instants in America/Los_Angeles, and their neighbors.
const PERIOD = { from: '2026-03-01', to: '2026-03-08' };
const INSTANTS_IN_PERIOD = ['2026-03-01T08:00:00Z', '2026-03-09T06:59:59Z'];
const INSTANTS_OUTSIDE_PERIOD = ['2026-03-01T07:59:59Z', '2026-03-09T07:00:00Z'];

const TICKETS = fc.sample(
  fc.record({
    priority: fc.constantFrom(...PRIORITIES),
    isAssigned: fc.boolean(),
    resolvedAt: fc.constantFrom(...INSTANTS_IN_PERIOD, ...INSTANTS_OUTSIDE_PERIOD),
    resolutionHours: fc.integer({ min: 3, max: 40 }),
    responseHours: fc.constantFrom(null, 1, 2),
  }),
  { seed: 8, numRuns: 60, unbiased: true },
);
const PERIOD_TICKETS = TICKETS.filter((ticket) => INSTANTS_IN_PERIOD.includes(ticket.resolvedAt));

let admin;

async function createResolvedTicket(contactId, sample) {
  const { priority, isAssigned, resolvedAt, resolutionHours, responseHours } = sample;
  const createdAt = subHours(resolvedAt, resolutionHours);
  const ticket = await runAtInstant(admin, createdAt, (context) =>
    createTicket(context, {
      contactId,
      priority,
      subject: 'Late delivery',
      status: 'open',
      assigneeId: isAssigned ? admin.member.id : null,
      firstResponseAt: responseHours && addHours(createdAt, responseHours),
    }),
  );
  await runAtInstant(admin, resolvedAt, (context) =>
    updateTicket(context, ticket, { status: 'resolved' }),
  );
}

beforeAll(async () => {
  admin = await createAdminClient({ timeZone: 'America/Los_Angeles' });
  const contact = await createContactFixture(admin);
  for (const sample of TICKETS) {
    await createResolvedTicket(contact.id, sample);
  }
});

function calculateValues(tickets) {
  const answeredTickets = tickets.filter((ticket) => ticket.responseHours !== null);
  const onTimeTickets = tickets.filter(
    (ticket) => ticket.resolutionHours <= DUE_HOURS_BY_PRIORITY[ticket.priority],
  );
  const getResolutionSeconds = (ticket) => ticket.resolutionHours * secondsInHour;
  const getResponseSeconds = (ticket) => ticket.responseHours * secondsInHour;

  return {
    resolvedCount: tickets.length,
    averageFirstResponseSeconds: Math.round(meanBy(answeredTickets, getResponseSeconds)),
    averageResolutionSeconds: Math.round(meanBy(tickets, getResolutionSeconds)),
    medianResolutionSeconds: medianBy(tickets, getResolutionSeconds),
    onTimeRate: expect.closeTo(onTimeTickets.length / tickets.length, 10),
  };
}

test('totals the tickets resolved in the period in each section', async () => {
  const sections = await loadSections(admin, 'ticket-resolution', PERIOD);

  const expectedTotals = calculateValues(PERIOD_TICKETS);
  expect(sections.map((section) => section.totals)).toEqual([
    expectedTotals,
    expectedTotals,
    {
      resolvedCount: PERIOD_TICKETS.length,
      backlogCount: 0,
      firstReplyOnTimeRate: null,
      satisfactionRate: null,
    },
  ]);
});

test.each(PRIORITIES)('calculates the metrics of priority %s', async (priority) => {
  const [priorities] = await loadSections(admin, 'ticket-resolution', PERIOD);

  const tickets = PERIOD_TICKETS.filter((ticket) => ticket.priority === priority);
  expect(getRowValues(priorities, priority)).toEqual(calculateValues(tickets));
});

test.each([
  ['Ada Admin', true],
  ['Unassigned', false],
])('calculates the metrics of the assignee row "%s"', async (label, isAssigned) => {
  const [, assignees] = await loadSections(admin, 'ticket-resolution', PERIOD);

  const tickets = PERIOD_TICKETS.filter((ticket) => ticket.isAssigned === isAssigned);
  expect(assignees.rows.filter((row) => row.label === label)).toMatchObject([
    { values: calculateValues(tickets) },
  ]);
});

test('orders the priorities from urgent to low', async () => {
  const [priorities] = await loadSections(admin, 'ticket-resolution');

  expect(priorities.rows.map((row) => row.label)).toEqual(['Urgent', 'High', 'Normal', 'Low']);
});

test('links each row to as many tickets as it counts', async () => {
  const sections = await loadSections(admin, 'ticket-resolution', PERIOD);
  const rows = sections.flatMap((section) => section.rows);

  const lists = await Promise.all(rows.map(({ link }) => admin.getData('/tickets', link.filters)));

  expect(rows).toHaveLength(8);
  expect(lists.map((tickets) => tickets.length)).toEqual(
    rows.map((row) => row.values.resolvedCount),
  );
});
