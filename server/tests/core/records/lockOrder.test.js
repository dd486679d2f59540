import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { sequelize } from '../../../src/config/database.js';
import { getQueue } from '../../../src/queues/jobQueue.js';
import { WORKFLOW_QUEUE_NAME } from '../../../src/services/automation/workflows/workflowRuns.js';
import { queryRows } from '../../../src/services/core/records/transactions.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { isBlockingOtherSession } from '../../helpers/locks.js';
import {
  deliverAutomaticMail,
  pauseAutomaticMail,
  sendMessageFixture,
} from '../../helpers/mailFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { createTicketFixture, submitCommand } from '../../helpers/ticketFixtures.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

/** Counts the rows of `childTable` that an operation has locked while it waits for their parent. */
async function countLockedChildren({ parentTable, childTable }, runOperation) {
  let pendingOperation;
  const lockedCount = await sequelize.transaction(async (transaction) => {
    const context = { workspaceId: admin.workspace.id, transaction };
    const selectRows = (tableName, lockSql = '') =>
      queryRows(
        context,
        `SELECT id FROM ${tableName} WHERE workspace_id = $workspaceId ${lockSql}`,
      );

    await selectRows(parentTable, 'FOR NO KEY UPDATE');
    pendingOperation = Promise.resolve(runOperation());
    await expect.poll(() => isBlockingOtherSession(transaction)).toBe(true);

    const rows = await selectRows(childTable);
    return rows.length - (await selectRows(childTable, 'FOR UPDATE SKIP LOCKED')).length;
  });
  await pendingOperation;
  return lockedCount;
}

test('a delivery locks the lead before its message', async () => {
  await pauseAutomaticMail();
  await createWorkflowFixture(admin, { actions: [await createEmailAction(admin)] });
  await createLeadFixture(admin, { email: generateEmail() });
  await waitForRuns(admin);
  const tables = { parentTable: 'leads', childTable: 'activities' };

  expect(await countLockedChildren(tables, () => deliverAutomaticMail(admin))).toBe(0);
});

test.each([
  ['an edit', (meeting) => admin.updateRecord('activities', meeting, { body: 'Second visit' })],
  ['a deletion', (meeting) => admin.submitDelete('activities', meeting)],
  ['an invitation', ({ id }) => admin.http.post(`/activities/${id}/invitation`).send({})],
])('%s locks the lead before its meeting', async (_description, runOperation) => {
  const lead = await createLeadFixture(admin);
  const meeting = await admin.createRecord('activities', {
    parentType: 'lead',
    parentId: lead.id,
    kind: 'meeting',
    body: 'Site visit',
    dueAt: '2031-03-04T10:00:00.000Z',
    guests: [{ email: generateEmail() }],
  });
  const tables = { parentTable: 'leads', childTable: 'activities' };

  expect(await countLockedChildren(tables, () => runOperation(meeting))).toBe(0);
});

test('a retry locks the ticket before its message', async () => {
  const { message } = await sendMessageFixture(admin, 'ticket', await createTicketFixture(admin));
  const tables = { parentTable: 'tickets', childTable: 'ticket_messages' };
  const retryMessage = () => admin.http.post(`/messages/${message.id}/retry`);

  expect(await countLockedChildren(tables, retryMessage)).toBe(0);
});

test('a workflow locks the lead before its run', async () => {
  const queue = getQueue(WORKFLOW_QUEUE_NAME);
  await queue.pause();
  onTestFinished(() => queue.resume());
  await createWorkflowFixture(admin);
  await createLeadFixture(admin);
  const tables = { parentTable: 'leads', childTable: 'workflow_runs' };

  expect(await countLockedChildren(tables, () => queue.resume())).toBe(0);
});

test('a spam report locks the contact before its ticket', async () => {
  const ticket = await createTicketFixture(admin);
  const tables = { parentTable: 'contacts', childTable: 'tickets' };
  const reportSpam = () =>
    submitCommand(admin, 'spam-reports', { id: randomUUID(), ticketId: ticket.id });

  expect(await countLockedChildren(tables, reportSpam)).toBe(0);
});
