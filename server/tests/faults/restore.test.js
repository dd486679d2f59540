import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, test } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/databases.js';
import { buildCreateItem, createHttpClient, readData } from '../helpers/apiClient.js';
import { listIds } from '../helpers/responses.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import { configureServers, postgres, startMissingServers, stopServers } from './helpers/cluster.js';
import { registerAdmin } from './helpers/fixtures.js';
import { NO_ANOMALIES, startLoad } from './helpers/load.js';
import { runPostgresProgram } from './helpers/postgresInstance.js';

// Each restore restarts every process, and a second one of a role has no part in it.
configureServers({ processCountPerRole: 1 });

let admin;

beforeEach(async () => {
  admin = await registerAdmin();
});

async function dumpDatabase() {
  const dumpPath = join(postgres.directory, `${randomUUID()}.dump`);
  await runPostgresProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    process.env.DATABASE_URL,
  ]);
  return dumpPath;
}

/** Restores the dump into a new database and moves every process to it. */
async function restoreDatabase(dumpPath) {
  await stopServers('SIGTERM');
  process.env.DATABASE_URL = postgres.buildUrl(randomUUID());
  await createDatabaseIfMissing(process.env.DATABASE_URL);
  await runPostgresProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${process.env.DATABASE_URL}`,
    dumpPath,
  ]);
  await startMissingServers();
}

test('a phone keeps its session and reads its records', async () => {
  const lead = await createLeadFixture(admin);

  await restoreDatabase(await dumpDatabase());

  const { accessToken } = await readData(
    createHttpClient().post('/auth/refresh').send({ refreshToken: admin.refreshToken }),
  );
  expect(await readData(createHttpClient(accessToken).get('/leads'))).toEqual([lead]);
});

test('a phone that is ahead of the dump must resync, and its outbox applies once', async () => {
  const items = ['Raman', 'Berg'].map((lastName) => buildCreateItem('leads', { lastName }));
  await admin.submitItem(items[0]);
  const dumpPath = await dumpDatabase();
  await admin.submitItem(items[1]);
  const { scope, entities } = await admin.getData('/sync/state');

  await restoreDatabase(dumpPath);
  const results = await admin.submitItems(items);

  expect(await admin.getData('/sync/state', { scope })).toMatchObject({ resyncRequired: true });
  expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  const changedLeads = await admin.getData('/leads', { updatedSince: entities.leads });
  expect(listIds(changedLeads)).toEqual([items[1].payload.id]);
});

test('the restored database takes edits, captures and mail, and runs their jobs', async () => {
  await restoreDatabase(await dumpDatabase());

  const finishLoad = await startLoad(admin);

  expect(await finishLoad()).toEqual(NO_ANOMALIES);
});

test('sync:reset makes a phone resync', async () => {
  const { scope } = await admin.getData('/sync/state');

  await promisify(execFile)('npm', ['run', 'sync:reset']);

  expect(await admin.getData('/sync/state', { scope })).toMatchObject({ resyncRequired: true });
});
