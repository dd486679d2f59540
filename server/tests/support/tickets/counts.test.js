import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { Ticket } from '../../../src/models/Ticket.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function createPastDueTicket(values) {
  const { id } = await createTicketFixture(admin, values);
  await Ticket.update({ dueAt: new Date(0) }, { where: { id } });
}

describe('list tabs', () => {
  async function runWriteWorkload() {
    const changes = { priority: 'high', type: 'complaint', assigneeId: admin.member.id };
    await admin.updateRecord('tickets', await createTicketFixture(admin), changes);
    await createPastDueTicket({ status: 'pending', tags: ['vip'] });
    await createPastDueTicket({ status: 'resolved' });
    await admin.submitDelete('tickets', await createTicketFixture(admin, { status: 'open' }));
  }

  test.each([
    [{}, { new: 3, pending: 3, resolved: 3 }, 3],
    [{ assigneeId: 'none' }, { pending: 3, resolved: 3 }, 3],
    [{ priority: 'high' }, { new: 3 }, 0],
    [{ type: 'inquiry', unresolved: true }, { pending: 3 }, 3],
    [{ tag: 'vip' }, { pending: 3 }, 3],
  ])(
    'counts the tickets with %j after concurrent writes',
    async (filters, counts, overdueCount) => {
      await Promise.all(range(3).map(runWriteWorkload));

      expect(await admin.getData('/tickets/counts', filters)).toEqual({
        statusCounts: { new: 0, open: 0, pending: 0, resolved: 0, ...counts },
        overdueCount,
      });
    },
  );
});

describe('support dashboard', () => {
  test('has zero counts and no CSAT in a new workspace', async () => {
    expect(await admin.getData('/dashboard/support')).toMatchObject({
      openCount: 0,
      overdueCount: 0,
      csat: null,
    });
  });

  test('counts unresolved and overdue tickets for a role without ticket access', async () => {
    const marketer = await addMemberClient(admin, 'marketer');
    await createPastDueTicket({ status: 'pending' });
    await createPastDueTicket({ status: 'resolved' });
    await createTicketFixture(admin, { assigneeId: admin.member.id });

    expect(await marketer.getData('/dashboard/support')).toMatchObject({
      openCount: 2,
      overdueCount: 1,
      unassignedCount: 1,
      resolvedCount: 1,
      statusCounts: { new: 1, open: 0, pending: 1 },
    });
  });
});
