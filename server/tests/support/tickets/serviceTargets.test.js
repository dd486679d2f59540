import { subHours } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { Survey } from '../../../src/models/Survey.js';
import { Ticket } from '../../../src/models/Ticket.js';
import {
  calculateInitialTimes,
  deriveTimeChanges,
} from '../../../src/services/support/tickets/dueTimes.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { sendMessageFixture } from '../../helpers/mailFixtures.js';
import { getRowValues, loadSections } from '../../helpers/reportFixtures.js';
import {
  createTicketFixture,
  listNotificationKinds,
  updateSupportSettings,
} from '../../helpers/ticketFixtures.js';

const SETTINGS = {
  timeZone: 'UTC',
  businessHours: {
    intervals: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
    holidays: [],
  },
  ticketDueHours: { urgent: 4, high: 6, normal: 16, low: 40 },
  firstReplyHours: 2,
  pausesPendingTickets: true,
  sendsSurveys: true,
};

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
  await updateSupportSettings(admin, SETTINGS);
});

function buildUrgentTicket(openedAt) {
  const values = { openedAt: new Date(openedAt), priority: 'urgent' };
  return { ...values, ...calculateInitialTimes(SETTINGS, values) };
}

async function resolveWithRating(agent, rating) {
  const ticket = await createTicketFixture(agent, { assigneeId: agent.member.id });
  await sendMessageFixture(agent, 'ticket', ticket, { ticketStatus: 'resolved' });
  const { token } = await Survey.findOne({ where: { ticketId: ticket.id } });
  await createHttpClient().post(`/public/surveys/${token}`).type('form').send({ rating });
}

test("a new ticket takes its times from the workspace's settings", async () => {
  const ticket = await createTicketFixture(admin, { priority: 'urgent' });

  const { dueAt, firstReplyDueAt, firstReplyRemindAt } = buildUrgentTicket(ticket.openedAt);
  expect(ticket).toMatchObject({
    dueAt: dueAt.toISOString(),
    firstReplyDueAt: firstReplyDueAt.toISOString(),
    firstReplyRemindAt: firstReplyRemindAt.toISOString(),
  });
});

test('businessHours can be set back to null', async () => {
  expect(await updateSupportSettings(admin, { businessHours: null })).toMatchObject({
    businessHours: null,
  });
});

test.each([
  ['2027-01-08T13:10Z', '2027-01-08T16:40Z'],
  ['2027-01-08T13:30Z', '2027-01-11T09:00Z'],
])('a ticket from %s has its reminder within the hours, at %s', (openedAt, expectedTime) => {
  expect(buildUrgentTicket(openedAt).remindAt).toEqual(new Date(expectedTime));
});

test('the first reply reminder is 30 business minutes before its due time', () => {
  expect(buildUrgentTicket('2027-01-08T15:10Z')).toMatchObject({
    firstReplyRemindAt: new Date('2027-01-08T16:40Z'),
    firstReplyDueAt: new Date('2027-01-11T09:10Z'),
  });
});

test('a pause moves the due time by its business time', () => {
  const pausedAt = new Date('2027-01-08T10:00Z');
  const ticket = { ...buildUrgentTicket('2027-01-08T09:00Z'), status: 'pending', pausedAt };
  const context = { workspace: SETTINGS, editedAt: new Date('2027-01-11T11:00Z') };

  expect(deriveTimeChanges(context, ticket, { status: 'open' })).toMatchObject({
    dueAt: new Date('2027-01-11T14:00Z'),
    pausedAt: null,
  });
});

test('the end of a pause does not repeat a reminder', async () => {
  const ticket = await createTicketFixture(admin, { status: 'pending' });
  const where = { id: ticket.id };
  await Ticket.update({ dueSoonNotified: true }, { where });

  await admin.updateRecord('tickets', ticket, { status: 'open' });

  expect(await Ticket.findOne({ where })).toMatchObject({ pausedAt: null, dueSoonNotified: true });
});

test('a paused ticket is not overdue', async () => {
  const { id } = await createTicketFixture(admin, { status: 'pending' });

  await Ticket.update({ dueAt: subHours(new Date(), 1) }, { where: { id } });

  expect(await admin.getData('/tickets', { overdue: true })).toEqual([]);
  expect(await admin.getData('/dashboard/support')).toMatchObject({ overdueCount: 0 });
});

test.each([
  [2, ['ticket_rated_low']],
  [3, []],
])('a rating of %i gives the assignee and a manager %j', async (rating, expectedKinds) => {
  const agent = await addMemberClient(admin, 'agent');
  const manager = await addMemberClient(admin, 'manager');

  await resolveWithRating(agent, rating);

  expect(await listNotificationKinds(agent)).toEqual(expectedKinds);
  expect(await listNotificationKinds(manager)).toEqual(expectedKinds);
});

test("the report shows an agent's backlog, targets and satisfaction", async () => {
  await resolveWithRating(admin, 5);
  await resolveWithRating(admin, 1);
  await createTicketFixture(admin, { assigneeId: admin.member.id });

  const sections = await loadSections(admin, 'ticket-resolution');

  const section = sections.find(({ key }) => key === 'service');
  expect(getRowValues(section, admin.member.id)).toEqual({
    resolvedCount: 2,
    backlogCount: 1,
    firstReplyOnTimeRate: 1,
    satisfactionRate: 0.5,
  });
});
