import { DelayedError } from 'bullmq';
import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { getQueue, isPostponement } from '../../../src/queues/jobQueue.js';
import { INTEGRATION_SYNC_QUEUE_NAME } from '../../../src/services/dataTransfer/integrations/integrations.js';
import { syncIntegration } from '../../../src/services/dataTransfer/integrations/integrationSync.js';
import { readData } from '../../helpers/apiClient.js';
import { dependencies } from '../../helpers/testServer.js';
import { createSalesScenario } from '../../helpers/vendorFixtures.js';

const PAGE_SIZE = 200;

let scenario;

/** Runs the sync until its first chance to yield, and returns the vendor's requests. */
async function runTimeSlice() {
  scenario.account.requests = [];
  const yieldAlways = () => Promise.reject(new DelayedError());
  try {
    await syncIntegration(await scenario.getIntegration(), dependencies.vendors, yieldAlways);
  } catch (error) {
    if (!isPostponement(error)) {
      throw error;
    }
  }
  return scenario.account.requests;
}

function isCompanyRequest(request) {
  return request.includes('/companies/search');
}

beforeEach(async () => {
  await getQueue(INTEGRATION_SYNC_QUEUE_NAME).pause();
  onTestFinished(async () => {
    await scenario.admin.http.post(await scenario.buildPath('/disconnect'));
    await getQueue(INTEGRATION_SYNC_QUEUE_NAME).resume();
  });

  scenario = await createSalesScenario('hubspot');
  range(2 * PAGE_SIZE).forEach(() => scenario.addContact({ email: null }));
  await scenario.authorizeAccount();
});

test('a resumed sync does not read a finished collection again', async () => {
  const firstRequests = await runTimeSlice();

  const secondRequests = await runTimeSlice();

  expect(firstRequests.filter(isCompanyRequest)).toHaveLength(1);
  expect(secondRequests.filter(isCompanyRequest)).toEqual([]);
});

test('a resumed sync continues its progress', async () => {
  await runTimeSlice();

  await runTimeSlice();

  expect((await scenario.getIntegration()).progress).toMatchObject({
    step: 'contacts',
    processedCount: 2 * PAGE_SIZE,
  });
});

test('a sync that yields after each page finishes', async () => {
  await runTimeSlice();
  await runTimeSlice();

  await runTimeSlice();

  expect(await scenario.getIntegration()).toMatchObject({
    syncState: 'idle',
    counts: { contacts: 2 * PAGE_SIZE },
  });
});

test('a sync that is requested meanwhile reads every collection', async () => {
  await runTimeSlice();

  await readData(scenario.admin.http.post(await scenario.buildPath('/sync')));

  expect((await runTimeSlice()).filter(isCompanyRequest)).toHaveLength(1);
});

test("a resumed sync reads the finished collections' latest changes before it writes back", async () => {
  await readData(scenario.admin.http.patch(await scenario.buildPath()).send({ writeBack: true }));
  await runTimeSlice();
  await runTimeSlice();

  expect((await runTimeSlice()).filter(isCompanyRequest)).toHaveLength(1);
});
