import { sum } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { Member } from '../../src/models/Member.js';
import { Ticket } from '../../src/models/Ticket.js';
import { notifyResponsibleMembers } from '../../src/services/core/notifications/notifications.js';
import { runInTransaction } from '../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../src/services/core/workspaces/workspaceLookup.js';
import { notifyTicketsDueSoon } from '../../src/services/support/tickets/dueNotifications.js';
import { notifyTicketHandlers } from '../../src/services/support/tickets/ticketNotifications.js';
import { createAdminClient } from '../helpers/accountFixtures.js';
import { buildUpdateItem } from '../helpers/apiClient.js';
import {
  finishBatchTasks,
  listTransactionSizes,
  pauseBatchTasks,
} from '../helpers/batchTaskFixtures.js';
import { sendMessageFixture } from '../helpers/mailFixtures.js';
import { queryWorkspace } from '../helpers/syncFixtures.js';
import { recordStatements } from '../helpers/statementRecorder.js';
import { createTicketFixture } from '../helpers/ticketFixtures.js';

const AGENT_COUNT = 300;

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
  await queryWorkspace(
    admin,
    `INSERT INTO members (workspace_id, id, display_name, email, role)
     SELECT $workspaceId, gen_random_uuid(), 'Agent ' || number, number || '@example.com', 'agent'
     FROM generate_series(1, $agentCount) AS number`,
    { agentCount: AGENT_COUNT },
  );
});

async function runAsSystem(callback) {
  await runInTransaction(await findSystemContext(admin.workspace.id, 'mail'), callback);
}

function listNotificationBatchSizes(kind) {
  return listTransactionSizes(admin, 'notifications', 'kind', kind);
}

/** Returns a function that counts the agents' rows that the model has loaded since this call. */
function recordAgentReads() {
  const findSpy = vi.spyOn(Member, 'findAll');
  onTestFinished(() => findSpy.mockRestore());

  return () =>
    findSpy.mock.settledResults
      .flatMap(({ value }) => value ?? [])
      .filter(({ displayName }) => displayName?.startsWith('Agent ')).length;
}

function createAssignedTicket() {
  return createTicketFixture(admin, { assigneeId: admin.member.id });
}

test('notifies every agent of a new ticket with one statement', async () => {
  const listStatements = recordStatements(admin);

  await createTicketFixture(admin);

  expect(listStatements(/INSERT INTO notifications/)).toHaveLength(1);
  expect(await listNotificationBatchSizes('ticket_unassigned')).toEqual([AGENT_COUNT]);
});

test('notifies every member of a role with one statement', async () => {
  const listStatements = recordStatements(admin);
  const notification = { kind: 'spam_held', title: 'Offer' };

  await runAsSystem((context) =>
    notifyResponsibleMembers(context, { permission: 'tickets.edit' }, notification),
  );

  expect(listStatements(/INSERT INTO notifications/)).toHaveLength(1);
  expect(await listNotificationBatchSizes('spam_held')).toEqual([AGENT_COUNT + 1]);
});

/** Inserts unassigned tickets that are overdue, and returns an assigned one that is not. */
async function insertOverdueTickets(ticketCount) {
  const assignedTicket = await createAssignedTicket();
  await queryWorkspace(
    admin,
    `INSERT INTO tickets (workspace_id, id, number, subject, contact_id, type, priority,
       status, source, opened_at, due_at)
     SELECT workspace_id, gen_random_uuid(), number + index, subject, contact_id, type, priority,
       status, source, opened_at, now() - interval '1 hour'
     FROM tickets, generate_series(1, $ticketCount) AS index WHERE workspace_id = $workspaceId`,
    { ticketCount },
  );
  return assignedTicket;
}

test('commits the reminders of unassigned tickets in batches of at most 1,000 rows', async () => {
  await insertOverdueTickets(4);

  await notifyTicketsDueSoon();

  await finishBatchTasks(admin);
  expect(await listNotificationBatchSizes('ticket_due_soon')).toEqual([903, 301]);
});

test("sends a backlog of reminders without waiting for the schedule's next run", async () => {
  const ticketCount = 70;
  await insertOverdueTickets(ticketCount);

  await notifyTicketsDueSoon();

  await finishBatchTasks(admin);
  const reminderCount = sum(await listNotificationBatchSizes('ticket_due_soon'));
  expect(reminderCount).toBe(ticketCount * (AGENT_COUNT + 1));
});

test('reminds an assignee ahead of a backlog of unassigned tickets', async () => {
  await pauseBatchTasks();
  const { id } = await insertOverdueTickets(7);
  await Ticket.update({ dueAt: new Date() }, { where: { id } });

  await notifyTicketsDueSoon();

  const firstBatch = await admin.getData('/notifications');
  await finishBatchTasks(admin);
  expect(firstBatch).toContainEqual(
    expect.objectContaining({ kind: 'ticket_due_soon', parentId: id }),
  );
});

test('loads the team once for an unassigned ticket', async () => {
  const countAgentReads = recordAgentReads();

  await createTicketFixture(admin);

  expect(countAgentReads()).toBe(AGENT_COUNT);
});

test('does not load the team to notify an available assignee', async () => {
  const ticket = await createAssignedTicket();
  const countAgentReads = recordAgentReads();

  await runAsSystem((context) => notifyTicketHandlers(context, ticket, 'ticket_replied'));

  expect(await listNotificationBatchSizes('ticket_replied')).toEqual([1]);
  expect(countAgentReads()).toBe(0);
});

test('does not load the team for a conflict note', async () => {
  const ticket = await createAssignedTicket();
  await Ticket.update({ subject: 'Late pallet' }, { where: { id: ticket.id } });
  const countAgentReads = recordAgentReads();

  const result = await admin.submitItem(buildUpdateItem('tickets', ticket, { subject: 'Pallet' }));

  expect(result.status).toBe('conflict');
  expect(countAgentReads()).toBe(0);
});

test('does not load the team for a reply', async () => {
  const ticket = await createAssignedTicket();
  const countAgentReads = recordAgentReads();

  await sendMessageFixture(admin, 'ticket', ticket);

  expect(countAgentReads()).toBe(0);
});
