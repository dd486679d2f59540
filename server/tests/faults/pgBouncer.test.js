import { afterAll, expect, test } from 'vitest';
import { migrateDatabase } from '../../src/config/migrations.js';
import { configureServers, postgres, queryDatabase } from './helpers/cluster.js';
import { registerAdmin } from './helpers/fixtures.js';
import { NO_ANOMALIES, startLoad } from './helpers/load.js';
import { startPgBouncer } from './helpers/pgBouncer.js';

const { port, stopPgBouncer } = await startPgBouncer(postgres);
configureServers({ processCountPerRole: 1, databasePort: port });

afterAll(stopPgBouncer);

test('requests and jobs run through PgBouncer in session mode', async () => {
  const finishLoad = await startLoad(await registerAdmin());

  expect(await finishLoad()).toEqual(NO_ANOMALIES);
});

test('migrations run through PgBouncer in session mode', async () => {
  await queryDatabase('CREATE DATABASE pooled');

  const appliedNames = await migrateDatabase(postgres.buildUrl('pooled', port));

  expect(appliedNames).toContain('0001-accounts.sql');
});
