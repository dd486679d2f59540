import { uniq } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { CAMPAIGN_CONNECTION_COUNT } from '../../src/config/mailTransport.js';
import { readError } from '../helpers/responses.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import {
  listServers,
  mailRecorder,
  postgres,
  queryDatabase,
  stopServers,
} from './helpers/cluster.js';
import {
  countRows,
  IMPORT_ROW_COUNT,
  RECIPIENT_COUNT,
  registerAdmin,
  startCampaign,
  startImport,
  subscribeToChanges,
} from './helpers/fixtures.js';
import { NO_ANOMALIES, startLoad } from './helpers/load.js';

let admin;

beforeEach(async () => {
  admin = await registerAdmin();
});

async function restartDatabase(shutdownMode = 'immediate') {
  await postgres.stopInstance(shutdownMode);
  await postgres.startInstance();
}

async function countRealtimeListeners() {
  const rows = await queryDatabase(
    `SELECT 1 FROM pg_stat_activity WHERE query LIKE 'LISTEN "socket.io%'`,
  );
  return rows.length;
}

test.each(['fast', 'immediate'])('keeps every write once through a %s shutdown', async (mode) => {
  const finishLoad = await startLoad(admin);

  await restartDatabase(mode);

  expect(await finishLoad()).toEqual(NO_ANOMALIES);
  expect(listServers()).toHaveLength(4);
});

test.each(['/health', '/leads'])('GET %s is 503 while the database is down', async (path) => {
  await postgres.stopInstance('fast');
  const error = await readError(admin.http.get(path)).finally(postgres.startInstance);

  expect(error).toEqual({ status: 503, code: 'DATABASE_UNAVAILABLE' });
});

test('an open socket receives other processes’ commits after two restarts', async () => {
  const eventLists = await Promise.all(
    listServers('api').map((server) => subscribeToChanges(admin, server)),
  );

  await restartDatabase();
  await expect.poll(countRealtimeListeners).toBe(4);
  await restartDatabase();
  await expect.poll(countRealtimeListeners).toBe(4);
  await createLeadFixture(admin);

  const { entities } = await admin.getData('/sync/state');
  for (const events of eventLists) {
    await expect.poll(() => events.map((event) => event.entities.leads)).toContain(entities.leads);
  }
});

test('the sweep sends mail whose job was never enqueued', async () => {
  const message = { from: 'no-reply@example.com', to: 'swept@example.com', text: 'Hello' };

  await restartDatabase();
  await queryDatabase('INSERT INTO outgoing_mails (id, message) VALUES (gen_random_uuid(), $1)', [
    message,
  ]);

  await expect.poll(() => mailRecorder.listMails(message.to)).toHaveLength(1);
});

test('a campaign continues and repeats at most one message a connection', async () => {
  const { getCampaign, listRecipients } = await startCampaign(admin);

  await restartDatabase();

  await expect.poll(getCampaign).toMatchObject({ state: 'sent', stats: { sent: RECIPIENT_COUNT } });
  expect(uniq(listRecipients())).toHaveLength(RECIPIENT_COUNT);
  expect(listRecipients().length).toBeLessThanOrEqual(RECIPIENT_COUNT + CAMPAIGN_CONNECTION_COUNT);
});

test('an import continues and creates each row once', async () => {
  const getImport = await startImport(admin);

  await restartDatabase();

  await expect.poll(getImport).toMatchObject({ state: 'completed' });
  expect(await countRows(admin, 'leads')).toBe(IMPORT_ROW_COUNT);
});

test('every process still exits with code 0 on SIGTERM', async () => {
  await restartDatabase();
  await expect.poll(countRealtimeListeners).toBe(4);

  expect(await stopServers('SIGTERM')).toEqual([0, 0, 0, 0]);
});
