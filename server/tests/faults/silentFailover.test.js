import { beforeEach, expect, test } from 'vitest';
import { configureServers, listServers, postgres } from './helpers/cluster.js';
import { startDatabaseProxy } from './helpers/databaseProxy.js';
import { registerAdmin } from './helpers/fixtures.js';
import { NO_ANOMALIES, startLoad } from './helpers/load.js';

const databaseProxy = await startDatabaseProxy(postgres.port);
configureServers({ processCountPerRole: 1, databasePort: databaseProxy.port });

let admin;

beforeEach(async () => {
  admin = await registerAdmin();
});

function failOver() {
  databaseProxy.silenceConnections();
  databaseProxy.forwardNewConnections();
}

async function waitUntilHealthy() {
  await expect.poll(async () => (await admin.http.get('/health')).status).toBe(200);
}

test('requests and jobs resume, and keep every write once', async () => {
  const finishLoad = await startLoad(admin);

  failOver();

  expect(await finishLoad()).toEqual(NO_ANOMALIES);
  expect(listServers()).toHaveLength(2);
});

test('a request and the health check answer 503 with Retry-After meanwhile', async () => {
  databaseProxy.silenceConnections();

  const responses = await Promise.all(['/health', '/leads'].map((path) => admin.http.get(path)));
  databaseProxy.forwardNewConnections();
  await waitUntilHealthy();

  for (const { status, headers, body } of responses) {
    expect([status, headers['retry-after'], body.error.code]).toEqual([
      503,
      '5',
      'DATABASE_UNAVAILABLE',
    ]);
  }
});
