import { randomUUID } from 'node:crypto';
import { countBy } from 'es-toolkit';
import nodemailer from 'nodemailer';
import { expect, onTestFinished, vi } from 'vitest';
import { buildCreateItem, createHttpClient, readData } from '../../helpers/apiClient.js';
import { queryDatabase, smtpBalancer } from './cluster.js';
import { countRows } from './fixtures.js';

const CLIENT_COUNT_PER_CHANNEL = 2;
const PROGRESS_WRITE_COUNT = 10;
const RETRY_OPTIONS = { timeout: 90_000, interval: 100 };

// Each function returns a write that stores `key`. Its client repeats it until it is acknowledged.

function prepareEdit({ admin }, key) {
  const item = buildCreateItem('leads', { lastName: key });
  return async () => expect(await admin.submitItem(item)).toHaveProperty('status', 'applied');
}

function prepareCapture({ formUrl }, key) {
  const fields = { lastName: key, email: `${key}@example.com` };
  return () =>
    readData(
      createHttpClient()
        .post(formUrl.pathname + formUrl.search)
        .send(fields),
    );
}

function prepareInboundMail({ admin }, key) {
  const transport = nodemailer.createTransport({ host: '127.0.0.1', port: smtpBalancer.port });
  return () =>
    transport.sendMail({
      from: `${key}@example.com`,
      to: admin.workspace.supportAddress,
      messageId: `<${key}@example.com>`,
      subject: 'Pallet arrived damaged',
      text: key,
    });
}

/** Waits for the workspace's jobs, and compares its rows with the acknowledged writes. */
async function findAnomalies(admin, acknowledgedKeys) {
  await expect.poll(() => countRows(admin, 'inbound_mails', "status <> 'processed'")).toBe(0);
  await expect.poll(() => countRows(admin, 'workflow_events')).toBe(0);
  await expect.poll(() => countRows(admin, 'workflow_runs', "status <> 'succeeded'")).toBe(0);

  const rows = await queryDatabase(
    `SELECT last_name AS key FROM leads WHERE workspace_id = $1
     UNION ALL SELECT body FROM ticket_messages WHERE workspace_id = $1 AND direction = 'in'`,
    [admin.workspace.id],
  );
  const rowCountByKey = countBy(rows, (row) => row.key.trim());
  const taskCount = await countRows(admin, 'activities', "kind = 'task'");
  return {
    lostKeys: acknowledgedKeys.filter((key) => !rowCountByKey[key]),
    repeatedKeys: acknowledgedKeys.filter((key) => rowCountByKey[key] > 1),
    taskCountDifference: taskCount - (await countRows(admin, 'leads')),
  };
}

export const NO_ANOMALIES = { lostKeys: [], repeatedKeys: [], taskCountDifference: 0 };

/** Sends edits, form posts and mail continuously. A workflow adds one task to each new lead. */
export async function startLoad(admin) {
  const form = await admin.createRecord('capture-sources', { kind: 'web_form', name: 'Website' });
  await admin.createRecord('workflows', {
    name: 'Follow up',
    trigger: 'lead_created',
    actions: [{ type: 'create_task', body: 'Call', dueInHours: 1 }],
  });

  const channels = [prepareEdit, prepareCapture, prepareInboundMail].map((prepareWrite) => ({
    prepareWrite,
    acknowledgedKeys: [],
  }));
  let isRunning = true;
  onTestFinished(() => {
    isRunning = false;
  });

  async function runClient({ prepareWrite, acknowledgedKeys }) {
    while (isRunning) {
      const key = randomUUID();
      await vi.waitFor(prepareWrite({ admin, formUrl: new URL(form.url) }, key), RETRY_OPTIONS);
      acknowledgedKeys.push(key);
    }
  }
  const pendingClients = channels.flatMap((channel) =>
    Array.from({ length: CLIENT_COUNT_PER_CHANNEL }, () => runClient(channel)),
  );

  function waitForProgress() {
    return Promise.all(
      channels.map(async ({ acknowledgedKeys }) => {
        const expectedCount = acknowledgedKeys.length + PROGRESS_WRITE_COUNT;
        await expect.poll(() => acknowledgedKeys.length).toBeGreaterThan(expectedCount);
      }),
    );
  }

  /** Stops after further writes on every channel, and returns the anomalies. */
  async function finishLoad() {
    await waitForProgress();
    isRunning = false;
    await Promise.all(pendingClients);
    return findAnomalies(
      admin,
      channels.flatMap((channel) => channel.acknowledgedKeys),
    );
  }

  await waitForProgress();
  return finishLoad;
}
