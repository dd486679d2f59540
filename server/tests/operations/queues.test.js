import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { collectFromFeatures } from '../../src/features/index.js';
import {
  createYieldFunction,
  enqueueJob,
  getQueue,
  isPostponement,
  SCHEDULE_QUEUE_NAME,
} from '../../src/queues/jobQueue.js';
import { sweepQueue } from '../../src/queues/sweep.js';
import { removeObsoleteSchedulers } from '../../src/queues/workers.js';
import { queryRows } from '../../src/services/core/records/transactions.js';
import {
  MAIL_QUEUE_NAME,
  URGENT_MAIL_QUEUE_NAME,
} from '../../src/services/mail/outgoing/outgoingMail.js';
import { RESCORE_QUEUE_NAME } from '../../src/services/sales/leads/rescoring.js';
import { createAdminClient, generateEmail } from '../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../helpers/apiClient.js';
import { postMessage } from '../helpers/mailFixtures.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import { mailRecorder } from '../helpers/testServer.js';
import { createTicketFixture } from '../helpers/ticketFixtures.js';
import { createEmailAction, createWorkflowFixture } from '../helpers/workflowFixtures.js';

describe('round-robin', () => {
  const [busyWorkspaceId, otherWorkspaceId] = [randomUUID(), randomUUID()];
  const queue = getQueue(RESCORE_QUEUE_NAME);

  beforeEach(async () => {
    await queue.pause();
    await queue.drain();
  });
  afterEach(async () => {
    await queue.drain(true);
    await queue.resume();
  });

  async function enqueueRows(workspaceId, rowCount) {
    const rows = range(rowCount).map(() => ({ id: randomUUID(), workspaceId }));
    for (const row of rows) {
      await enqueueJob(queue.name, row);
    }
    return rows;
  }

  async function listWaitingRows() {
    return (await queue.getPrioritized()).map((job) => job.data);
  }

  async function findWaitingIndex({ id }) {
    return (await listWaitingRows()).findIndex((row) => row.id === id);
  }

  function buildActiveJob() {
    return {
      queueName: queue.name,
      data: { id: randomUUID(), workspaceId: busyWorkspaceId },
      updateData: vi.fn(),
      changePriority: vi.fn(),
      moveToDelayed: vi.fn(),
    };
  }

  test("puts a job ahead of another workspace's backlog", async () => {
    await enqueueRows(randomUUID(), 20);

    const [row] = await enqueueRows(randomUUID(), 1);

    expect(await findWaitingIndex(row)).toBe(2);
  });

  test("keeps the order of a workspace's jobs", async () => {
    const rows = await enqueueRows(busyWorkspaceId, 5);

    expect(await listWaitingRows()).toEqual(rows);
  });

  test('alternates a new backlog with one that is partly done', async () => {
    const [firstId, secondId] = [randomUUID(), randomUUID()];
    const finishedRows = (await enqueueRows(firstId, 10)).slice(0, 7);
    await Promise.all(finishedRows.map(({ id }) => queue.remove(id)));

    await enqueueRows(secondId, 3);

    const workspaceIds = (await listWaitingRows()).map((row) => row.workspaceId);
    expect(workspaceIds).toEqual([firstId, firstId, secondId, firstId, secondId, secondId]);
  });

  test("recovers a lost job ahead of another workspace's backlog", async () => {
    const backlogRows = await enqueueRows(randomUUID(), 10);
    const lostRow = { id: randomUUID(), workspaceId: randomUUID() };

    await sweepQueue({ name: queue.name, findPendingRows: () => [...backlogRows, lostRow] });

    expect(await findWaitingIndex(lostRow)).toBe(2);
  });

  test('recovers the lost job of a workspace whose backlog has ended', async () => {
    const [lostRow] = await enqueueRows(busyWorkspaceId, 3);
    await queue.drain();

    await sweepQueue({ name: queue.name, findPendingRows: () => [lostRow] });

    expect(await listWaitingRows()).toEqual([lostRow]);
  });

  test('moves a job whose time slice is over behind a waiting job', async () => {
    const [waitingRow] = await enqueueRows(otherWorkspaceId, 1);
    const job = buildActiveJob();

    await expect(createYieldFunction(job, 0)()).rejects.toSatisfy(isPostponement);

    const [{ priority }] = job.changePriority.mock.lastCall;
    expect(priority).toBeGreaterThan((await queue.getJob(waitingRow.id)).priority);
  });

  test('continues a job past its time slice while no job waits', async () => {
    await expect(createYieldFunction(buildActiveJob(), 0)()).resolves.toBeUndefined();
  });
});

describe('while automatic mail waits', () => {
  let admin;

  beforeEach(async () => {
    await getQueue(MAIL_QUEUE_NAME).pause();
    admin = await createAdminClient();
  });
  afterEach(() => getQueue(MAIL_QUEUE_NAME).resume());

  test('a welcome email waits', async () => {
    await createWorkflowFixture(admin, { actions: [await createEmailAction(admin)] });

    await createLeadFixture(admin, { email: generateEmail() });

    await expect
      .poll(async () => (await getQueue(MAIL_QUEUE_NAME).getPrioritized()).map((job) => job.data))
      .toContainEqual(expect.objectContaining({ workspaceId: admin.workspace.id }));
  });

  test('a verification code leaves', async () => {
    const account = { email: generateEmail(), password: randomUUID(), displayName: 'Noor' };

    await readData(createHttpClient().post('/auth/register').send(account));

    await expect.poll(() => mailRecorder.listMails(account.email)).toHaveLength(1);
  });

  test("a member's reply leaves", async () => {
    const email = generateEmail();
    const ticket = await createTicketFixture(admin, { email });

    await readData(postMessage(admin, 'ticket', ticket));

    await expect.poll(() => mailRecorder.listMails(email)).toHaveLength(1);
  });
});

test('a request does not wait for its enqueue', async () => {
  const admin = await createAdminClient();
  const ticket = await createTicketFixture(admin);
  const pendingEnqueue = new Promise((resolve) => onTestFinished(resolve));
  const addJob = vi.spyOn(getQueue(URGENT_MAIL_QUEUE_NAME), 'add').mockReturnValue(pendingEnqueue);
  onTestFinished(() => addJob.mockRestore());

  const response = await postMessage(admin, 'ticket', ticket);

  expect(response.ok).toBe(true);
});

test('removes only the scheduler that no schedule defines', async () => {
  const queue = getQueue(SCHEDULE_QUEUE_NAME);
  const listNames = async () => (await queue.getJobSchedulers()).map(({ key }) => key).sort();
  const expectedNames = await listNames();
  await queue.upsertJobScheduler('obsolete-schedule', { every: 60_000 });

  await removeObsoleteSchedulers(expectedNames.map((name) => ({ name })));

  expect(expectedNames).toContain('enqueue-pending-rows');
  expect(await listNames()).toEqual(expectedNames);
});

test('all workers of a process listen on one connection', async () => {
  const sql = `SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid() AND query ~ 'LISTEN bullmq_jobs'`;

  await expect.poll(() => queryRows({}, sql)).toHaveLength(1);
});

// The sweep only logs a failure of this query.
test.each(collectFromFeatures('queues'))('lists the pending rows of $name', async (definition) => {
  await expect(definition.findPendingRows()).resolves.toBeInstanceOf(Array);
});
