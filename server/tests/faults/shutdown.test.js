import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { beforeEach, expect, test } from 'vitest';
import { addServer, listServers, stopServers } from './helpers/cluster.js';
import {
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

test.each(['api', 'worker'])('one %s exits with code 0 under load', async (role) => {
  await subscribeToChanges(admin, listServers('api')[0]);
  const finishLoad = await startLoad(admin);

  const exitCode = await listServers(role)[0].stopProcess('SIGTERM');

  expect(exitCode).toBe(0);
  expect(await finishLoad()).toEqual(NO_ANOMALIES);
});

test('answers a request in progress, and does not keep its connection alive', async () => {
  const [server] = listServers('api');
  const request = createRequest(`${server.url}/me`, {
    method: 'PATCH',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${admin.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const pendingExitCode = server.stopProcess('SIGTERM');
  await expect.poll(server.getOutput).toContain('Draining requests and jobs');
  const [response] = await once(request.end('{"displayName":"Ada Byron"}'), 'response');

  expect(response).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  expect(await pendingExitCode).toBe(0);
});

test('a campaign that changes workers repeats no message', async () => {
  const { getCampaign, listRecipients } = await startCampaign(admin);

  expect(await stopServers('SIGTERM', 'worker')).toEqual([0, 0]);
  expect(await getCampaign()).toMatchObject({ state: 'sending' });
  await addServer('worker');

  await expect.poll(getCampaign).toMatchObject({ state: 'sent' });
  expect(listRecipients()).toHaveLength(RECIPIENT_COUNT);
});

test('an import that changes workers creates each row once', async () => {
  const getImport = await startImport(admin);

  expect(await stopServers('SIGTERM', 'worker')).toEqual([0, 0]);
  await addServer('worker');

  await expect
    .poll(getImport)
    .toMatchObject({ state: 'completed', createdCount: IMPORT_ROW_COUNT });
});
