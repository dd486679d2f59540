import { addDays, addHours, subHours, subMinutes } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildCreateItem } from '../../helpers/apiClient.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';
import {
  createTicketFixture,
  listNotificationKinds,
  moveTicketToStatus,
} from '../../helpers/ticketFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function createTicketAt(createdAt, values = {}) {
  const contact = await createContactFixture(admin);
  const { record } = await admin.submitItem(
    buildCreateItem(
      'tickets',
      { contactId: contact.id, subject: 'Late delivery', ...values },
      { createdAt },
    ),
  );
  return record;
}

async function listTicketIds(filters) {
  return (await admin.getData('/tickets', filters)).map((ticket) => ticket.id);
}

describe('creation', () => {
  test('numbers concurrent tickets consecutively within the workspace', async () => {
    await createTicketFixture(await createAdminClient());

    const tickets = await Promise.all([1, 2, 3].map(() => createTicketFixture(admin)));

    expect(tickets.map((ticket) => ticket.number).sort()).toEqual([1, 2, 3]);
  });

  test("rejects another workspace's contact", async () => {
    const contact = await createContactFixture(await createAdminClient());

    const result = await admin.submitCreate('tickets', { contactId: contact.id, subject: 'Help' });

    expect(result.error.code).toBe('NOT_FOUND');
  });
});

describe('due time', () => {
  test.each([
    ['urgent', 4],
    ['high', 8],
    ['normal', 24],
    ['low', 72],
  ])('priority %s is due %i hours after creation', async (priority, hourCount) => {
    const ticket = await createTicketFixture(admin, { priority });

    expect(ticket.dueAt).toBe(addHours(ticket.createdAt, hourCount).toISOString());
  });

  test('a priority change recalculates from creation', async () => {
    const ticket = await createTicketAt(subHours(new Date(), 2));

    const savedTicket = await admin.updateRecord('tickets', ticket, { priority: 'urgent' });

    expect(savedTicket.dueAt).toBe(addHours(ticket.createdAt, 4).toISOString());
  });

  test('reopening restarts the due time and clears resolvedAt', async () => {
    const ticket = await moveTicketToStatus(
      admin,
      await createTicketAt(subHours(new Date(), 50)),
      'resolved',
    );

    const savedTicket = await admin.updateRecord('tickets', ticket, { status: 'open' });

    expect(savedTicket).toMatchObject({
      resolvedAt: null,
      dueAt: addHours(savedTicket.updatedAt, 24).toISOString(),
    });
  });
});

describe('changes', () => {
  test.each([
    ['new', 'resolved'],
    ['new', 'pending'],
    ['pending', 'resolved'],
    ['open', 'new'],
  ])('rejects the transition from %s to %s', async (status, nextStatus) => {
    const ticket = await createTicketFixture(admin, { status });

    const result = await admin.submitUpdate('tickets', ticket, { status: nextStatus });

    expect(result.error.code).toBe('INVALID_STATUS_TRANSITION');
  });

  test('notifies a new assignee', async () => {
    const agent = await addMemberClient(admin, 'agent');
    const ticket = await createTicketFixture(admin);

    await admin.updateRecord('tickets', ticket, { assigneeId: agent.member.id });

    expect(await agent.getData('/notifications')).toMatchObject([
      { kind: 'ticket_assigned', parentId: ticket.id },
      { kind: 'ticket_unassigned', read: true },
    ]);
  });

  test('rejects an assignee who cannot edit tickets', async () => {
    const rep = await addMemberClient(admin, 'rep');
    const ticket = await createTicketFixture(admin);

    const result = await admin.submitUpdate('tickets', ticket, { assigneeId: rep.member.id });

    expect(result.error.code).toBe('MEMBER_NOT_ASSIGNABLE');
  });

  test('a manager can add a note', async () => {
    const manager = await addMemberClient(admin, 'manager');
    const ticket = await createTicketFixture(admin);

    const result = await manager.submitCreate('ticket-messages', {
      ticketId: ticket.id,
      body: 'Seen',
    });

    expect(result.status).toBe('applied');
  });

  test('a teammate’s note notifies the assignee', async () => {
    const manager = await addMemberClient(admin, 'manager');
    const ticket = await createTicketFixture(admin, { assigneeId: admin.member.id });

    await manager.createRecord('ticket-messages', { ticketId: ticket.id, body: 'Offer a refund' });

    expect(await listNotificationKinds(admin)).toContain('ticket_noted');
  });
});

describe('lists', () => {
  test('overdue excludes resolved tickets and those not yet due', async () => {
    const overdueTicket = await createTicketAt(subHours(new Date(), 25));
    await moveTicketToStatus(admin, await createTicketAt(subHours(new Date(), 25)), 'resolved');
    await createTicketAt(subMinutes(new Date(), 5));

    expect(await listTicketIds({ overdue: true })).toEqual([overdueTicket.id]);
  });

  test.each([
    { q: '#2' },
    { q: 'INVOICE' },
    { type: 'complaint' },
    { priority: 'high' },
    { tag: 'vip' },
  ])('filters by %o', async (filters) => {
    await createTicketFixture(admin);
    const ticket = await createTicketFixture(admin, {
      subject: 'Wrong invoice',
      type: 'complaint',
      priority: 'high',
      tags: ['VIP'],
    });

    expect(await listTicketIds(filters)).toEqual([ticket.id]);
  });

  test('filters by several statuses', async () => {
    const newTicket = await createTicketFixture(admin);
    const pendingTicket = await createTicketFixture(admin, { status: 'pending' });
    await createTicketFixture(admin, { status: 'open' });

    expect(await listTicketIds({ status: 'new,pending' })).toEqual([
      pendingTicket.id,
      newTicket.id,
    ]);
  });

  test("a creation date range is inclusive in the workspace's time zone", async () => {
    admin = await createAdminClient({ timeZone: 'Asia/Tokyo' });
    await createTicketAt('2026-03-01T14:30:00Z');
    const ticket = await createTicketAt('2026-03-01T15:30:00Z');
    await createTicketAt('2026-03-02T15:30:00Z');

    expect(await listTicketIds({ createdFrom: '2026-03-02', createdTo: '2026-03-02' })).toEqual([
      ticket.id,
    ]);
  });

  test("a search term can match the contact's name", async () => {
    await createTicketFixture(admin);
    const contact = await createContactFixture(admin, { name: 'Tomás Beltrán' });
    const ticket = await createTicketFixture(admin, { contactId: contact.id });

    expect(await listTicketIds({ q: 'tomas pallet' })).toEqual([ticket.id]);
  });

  test('a resolution date range excludes unresolved tickets', async () => {
    await createTicketFixture(admin);
    const ticket = await createTicketFixture(admin, { status: 'resolved' });
    const [tomorrow] = addDays(new Date(), 1).toISOString().split('T');

    expect(await listTicketIds({ resolvedTo: tomorrow })).toEqual([ticket.id]);
  });

  test.each(['/tickets', '/tickets/counts', '/ticket-messages', '/surveys'])(
    'a rep cannot read %s',
    async (path) => {
      const rep = await addMemberClient(admin, 'rep');

      expect((await rep.http.get(path)).status).toBe(403);
    },
  );
});
