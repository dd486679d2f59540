import { range, uniq } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { CAMPAIGN_CONNECTION_COUNT } from '../../src/config/mailTransport.js';
import { buildCreateItem } from '../helpers/apiClient.js';
import { addServer, listServers, stopServers } from './helpers/cluster.js';
import {
  countRows,
  IMPORT_ROW_COUNT,
  RECIPIENT_COUNT,
  registerAdmin,
  startCampaign,
  startImport,
} from './helpers/fixtures.js';
import { NO_ANOMALIES, startLoad } from './helpers/load.js';

let admin;

beforeEach(async () => {
  admin = await registerAdmin();
});

test.each(['api', 'worker'])('keeps every write once when one %s is killed', async (role) => {
  const finishLoad = await startLoad(admin);

  await listServers(role)[0].stopProcess('SIGKILL');

  expect(await finishLoad()).toEqual(NO_ANOMALIES);
});

test('resumes a campaign and repeats at most one message a connection', async () => {
  const { getCampaign, listRecipients } = await startCampaign(admin);

  await stopServers('SIGKILL', 'worker');
  expect(await getCampaign()).toMatchObject({ state: 'sending' });
  await addServer('worker');

  await expect.poll(getCampaign).toMatchObject({ state: 'sent', stats: { sent: RECIPIENT_COUNT } });
  expect(uniq(listRecipients())).toHaveLength(RECIPIENT_COUNT);
  expect(listRecipients().length).toBeLessThanOrEqual(RECIPIENT_COUNT + CAMPAIGN_CONNECTION_COUNT);
});

test('resumes workflow runs and executes each action once', async () => {
  const [leadCount, actionCount] = [60, 5];
  const countTasks = () => countRows(admin, 'activities', "kind = 'task'");
  await admin.createRecord('workflows', {
    name: 'Follow up',
    trigger: 'lead_created',
    actions: range(actionCount).map(() => ({ type: 'create_task', body: 'Call', dueInHours: 1 })),
  });
  const pendingResults = admin.submitItems(
    range(leadCount).map(() => buildCreateItem('leads', { lastName: 'Raman' })),
  );
  await expect.poll(countTasks).toBeGreaterThan(0);

  await stopServers('SIGKILL', 'worker');
  await pendingResults;
  expect(await countTasks()).toBeLessThan(leadCount * actionCount);
  await addServer('worker');

  await expect
    .poll(() => countRows(admin, 'workflow_runs', "status = 'succeeded'"))
    .toBe(leadCount);
  expect(await countTasks()).toBe(leadCount * actionCount);
});

test('resumes an import and creates each row once', async () => {
  const getImport = await startImport(admin);

  await stopServers('SIGKILL', 'worker');
  expect(await getImport()).toMatchObject({ state: 'running' });
  await addServer('worker');

  await expect.poll(getImport).toMatchObject({ state: 'completed' });
  expect(await countRows(admin, 'leads')).toBe(IMPORT_ROW_COUNT);
});
