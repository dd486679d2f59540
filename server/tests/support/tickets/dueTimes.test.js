import { addMinutes } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { Ticket } from '../../../src/models/Ticket.js';
import { notifyTicketsDueSoon } from '../../../src/services/support/tickets/dueNotifications.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { sendMessageFixture } from '../../helpers/mailFixtures.js';
import { createTicketFixture, listNotificationKinds } from '../../helpers/ticketFixtures.js';

let admin;
let agent;

beforeEach(async () => {
  admin = await createAdminClient();
  agent = await addMemberClient(admin, 'agent');
});

async function createTicketDueIn(minuteCount, values) {
  const { id } = await createTicketFixture(agent, values);
  await Ticket.update({ dueAt: addMinutes(new Date(), minuteCount) }, { where: { id } });
}

test('notifies only the assignee, once, within 30 minutes of the due time', async () => {
  await createTicketDueIn(29, { assigneeId: agent.member.id });

  await Promise.all([notifyTicketsDueSoon(), notifyTicketsDueSoon()]);

  expect(await agent.getData('/notifications')).toMatchObject([{ kind: 'ticket_due_soon' }]);
  expect(await admin.getData('/notifications')).toEqual([]);
});

test('notifies admins and agents about an unassigned ticket', async () => {
  await createTicketDueIn(29);

  await notifyTicketsDueSoon();

  expect(await admin.getData('/notifications')).toMatchObject([
    { kind: 'ticket_due_soon' },
    { kind: 'ticket_unassigned' },
  ]);
  expect(await agent.getData('/notifications')).toHaveLength(1);
});

test.each([
  ['open', 35],
  ['resolved', 5],
])('does not notify for status %s, %i minutes before the due time', async (status, minuteCount) => {
  await createTicketDueIn(minuteCount, { status });

  await notifyTicketsDueSoon();

  expect(await agent.getData('/notifications')).toEqual([]);
});

describe('the first reply reminder', () => {
  async function createTicketWithReminderIn(minuteCount) {
    const ticket = await createTicketFixture(agent, { assigneeId: agent.member.id });
    const firstReplyRemindAt = addMinutes(new Date(), minuteCount);
    await Ticket.update({ firstReplyRemindAt }, { where: { id: ticket.id } });
  }

  test('is sent once', async () => {
    await createTicketWithReminderIn(-1);

    await Promise.all([notifyTicketsDueSoon(), notifyTicketsDueSoon()]);

    expect(await listNotificationKinds(agent)).toEqual(['ticket_reply_due_soon']);
  });

  test('is not sent before its time', async () => {
    await createTicketWithReminderIn(5);

    await notifyTicketsDueSoon();

    expect(await listNotificationKinds(agent)).toEqual([]);
  });

  test('is not sent after a reply', async () => {
    const ticket = await createTicketFixture(agent);
    await sendMessageFixture(agent, 'ticket', ticket);
    await Ticket.update({ firstReplyRemindAt: new Date() }, { where: { id: ticket.id } });

    await notifyTicketsDueSoon();

    expect(await listNotificationKinds(agent)).toEqual([]);
  });
});
