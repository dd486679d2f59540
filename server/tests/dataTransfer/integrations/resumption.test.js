import { DelayedError } from 'bullmq';
import { compact, range, uniq } from 'es-toolkit';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { getQueue, isPostponement } from '../../../src/queues/jobQueue.js';
import { INTEGRATION_SYNC_QUEUE_NAME } from '../../../src/services/dataTransfer/integrations/integrations.js';
import { syncIntegration } from '../../../src/services/dataTransfer/integrations/integrationSync.js';
import { CONVERSION_BATCH_SIZE } from '../../../src/services/dataTransfer/integrations/leadConversions.js';
import { readData } from '../../helpers/apiClient.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { dependencies } from '../../helpers/testServer.js';
import { createSalesScenario } from '../../helpers/vendorFixtures.js';

const PAGE_SIZE = 200;
const MAX_SLICE_COUNT = 10;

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

async function finishSync() {
  for (let sliceCount = 0; sliceCount < MAX_SLICE_COUNT; sliceCount += 1) {
    await runTimeSlice();
  }
}

async function requestSync() {
  await readData(scenario.admin.http.post(await scenario.buildPath('/sync')));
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
});

describe('an import of two pages', () => {
  beforeEach(async () => {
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
});

describe('an import of two batches of conversions', () => {
  const LEAD_COUNT = CONVERSION_BATCH_SIZE + 1;

  function listConvertedLeads() {
    return scenario.admin.getData('/leads', { status: 'converted', limit: LEAD_COUNT });
  }

  beforeEach(async () => {
    scenario = await createSalesScenario('salesforce');
    const vendorLeads = range(LEAD_COUNT).map(() => scenario.addLead());
    await scenario.authorizeAccount();
    await finishSync();

    vendorLeads.forEach((vendorLead) => scenario.account.convertLead(vendorLead, {}));
    await requestSync();
  });

  test('yields after the first, and resumes with the second', async () => {
    const convertedCounts = [];
    for (let sliceCount = 0; sliceCount < MAX_SLICE_COUNT; sliceCount += 1) {
      await runTimeSlice();
      convertedCounts.push((await listConvertedLeads()).length);
    }

    expect(uniq(compact(convertedCounts))).toEqual([CONVERSION_BATCH_SIZE, LEAD_COUNT]);
  });
});

describe('a write-back that yields after each batch', () => {
  async function connectAccount(provider) {
    scenario = await createSalesScenario(provider);
    await scenario.authorizeAccount();
    await readData(scenario.admin.http.patch(await scenario.buildPath()).send({ writeBack: true }));
    await finishSync();
  }

  /** Pipedrive's batch is one record. */
  async function requestContactWrites(contactCount) {
    await connectAccount('pipedrive');
    for (const index of range(contactCount)) {
      await createContactFixture(scenario.admin, { email: `priya${index}@example.com` });
    }
    await requestSync();
  }

  test('writes one batch in a time slice', async () => {
    await requestContactWrites(3);

    await runTimeSlice();

    expect(scenario.account.contacts).toHaveLength(1);
  });

  test('continues its progress', async () => {
    await requestContactWrites(3);
    await runTimeSlice();

    await runTimeSlice();

    expect((await scenario.getIntegration()).progress).toMatchObject({
      step: 'write_back',
      processedCount: 1,
    });
  });

  test('creates each record once', async () => {
    await requestContactWrites(3);

    await finishSync();

    expect(await scenario.getIntegration()).toMatchObject({
      syncState: 'idle',
      status: 'connected',
    });
    expect(scenario.account.contacts).toHaveLength(3);
  });

  test("continues after the vendor rejects a new opportunity's contact", async () => {
    await connectAccount('hubspot');
    scenario.account.rejectedValue = '555 0102';
    const contact = await createContactFixture(scenario.admin, { phone: '555 0102' });
    await createOpportunityFixture(scenario.admin, { contactId: contact.id });
    await requestSync();

    await finishSync();

    expect(await scenario.getIntegration()).toMatchObject({
      syncState: 'idle',
      counts: { opportunities: 1, skipped: 1 },
    });
  });

  test("imports no second contact for a converted lead's new address", async () => {
    await connectAccount('salesforce');
    const { admin, account } = scenario;
    const lead = await createLeadFixture(admin, {
      email: 'priya@example.com',
      status: 'qualified',
    });
    await requestSync();
    await finishSync();
    await admin.submitItems([buildConversionItem(lead)]);
    const [contact] = await admin.getData('/contacts');
    await admin.updateRecord('contacts', contact, { email: 'raman@example.com', otherEmails: [] });
    await requestSync();

    await finishSync();

    expect(await admin.getData('/contacts')).toMatchObject([{ id: contact.id }]);
    expect(account.contacts).toHaveLength(1);
    expect(account.opportunities).toHaveLength(1);
  });
});
