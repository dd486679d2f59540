import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { Integration } from '../../../src/models/Integration.js';
import { IntegrationLink } from '../../../src/models/IntegrationLink.js';
import { integrationSyncQueue } from '../../../src/queues/integrationSyncQueue.js';
import { hubspotVendor } from '../../../src/services/vendors/hubspot/vendor.js';
import { createVendorApi } from '../../../src/services/vendors/client/vendorApi.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { dependencies, vendorMocks } from '../../helpers/testServer.js';
import {
  createSalesScenario,
  enqueuePendingRows,
  SALES_PROVIDERS,
} from '../../helpers/vendorFixtures.js';

const LATER_PAGE_PATTERN_BY_PROVIDER = {
  salesforce: /\/query\//,
  hubspot: /"GT","value":"[1-9]/,
  pipedrive: /cursor=/,
};

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  test('postpones the sync when the quota is used up', async () => {
    const { account, connectAccount, runSync } = await createSalesScenario(provider);
    await connectAccount();
    account.injectFault('quota');
    account.requests = [];

    const integration = await runSync();

    expect(integration).toMatchObject({
      status: 'connected',
      lastErrorCode: 'VENDOR_RATE_LIMITED',
      nextSyncAt: expect.any(String),
    });
    expect(account.requests).toHaveLength(1);
  });

  test('resumes an interrupted import without duplicates', async () => {
    const { admin, account, addContact, connectAccount, runSync } =
      await createSalesScenario(provider);
    range(205).forEach(() => addContact({ email: null }));
    account.injectFault('outage', (request) =>
      LATER_PAGE_PATTERN_BY_PROVIDER[provider].test(request),
    );
    const failedIntegration = await connectAccount();

    await runSync();

    expect(failedIntegration).toMatchObject({
      status: 'error',
      lastErrorCode: 'VENDOR_UNAVAILABLE',
    });
    expect(await admin.getData('/contacts', { limit: 500 })).toHaveLength(205);
  });

  test('repeats without duplicates a sync that crashed before it stored its cursor', async () => {
    const { admin, addOpportunity, connectAccount, waitForSync } =
      await createSalesScenario(provider);
    addOpportunity();
    const { id } = await connectAccount();
    addOpportunity();
    await Integration.update(
      { syncState: 'running', cursors: {}, nextSyncAt: new Date(0) },
      { where: { id } },
    );

    await enqueuePendingRows(integrationSyncQueue);
    await waitForSync();

    expect(await admin.getData('/opportunities')).toHaveLength(2);
  });

  test('creates no duplicate when the response to a create is lost', async () => {
    const { admin, account, connectWithWriteBack, runSync } = await createSalesScenario(provider);
    await connectWithWriteBack();
    const { id } = await createOpportunityFixture(admin, { title: 'Racking' });
    account.injectFault('lost_response', (request) => request.includes('Racking'));
    const failedIntegration = await runSync();

    await runSync();

    expect(failedIntegration.lastErrorCode).toBe('VENDOR_UNAVAILABLE');
    expect(account.opportunities).toHaveLength(1);
    expect(await admin.getData('/opportunities')).toMatchObject([
      { id, externalIds: { [provider]: expect.any(String) } },
    ]);
  });
});

test('repeats an interrupted create whose result no import has found', async () => {
  const { admin, account, connectWithWriteBack, runSync } = await createSalesScenario('hubspot');
  await connectWithWriteBack();
  const { id } = await createOpportunityFixture(admin, { title: 'Racking' });
  account.injectFault('outage', (request) => request.includes('Racking'));
  await runSync();
  await IntegrationLink.update({ createdAt: new Date(0) }, { where: { recordId: id } });

  await runSync();

  expect(account.opportunities).toMatchObject([{ title: 'Racking' }]);
});

test.each(['hubspot', 'pipedrive'])(
  'retries a request after the %s burst limit',
  async (provider) => {
    const { account, addOpportunity, connectAccount } = await createSalesScenario(provider);
    addOpportunity();
    account.injectFault('burst_limit', (request) => request.includes('/deals'));

    expect(await connectAccount()).toMatchObject({
      lastErrorCode: null,
      counts: { opportunities: 1 },
    });
  },
);

test("reads past HubSpot's 10,000-result search cap when all records share a timestamp", async () => {
  const account = vendorMocks.hubspot.createAccount();
  const modifiedAt = new Date();
  const contacts = range(10_250).map(() =>
    account.addRecord('contacts', { lastName: 'Raman', modifiedAt }),
  );
  const callApi = createVendorApi(hubspotVendor, dependencies.vendors.hubspot, {
    apiToken: account.issueToken('api'),
  });
  const contactCollection = hubspotVendor.collections.find(({ name }) => name === 'contacts');

  const externalIds = [];
  for await (const { records } of contactCollection.readPages(callApi, {
    since: modifiedAt.toISOString(),
  })) {
    const vendorContacts = records.filter((record) => record.recordType === 'contact');
    externalIds.push(...vendorContacts.map((record) => record.externalId));
  }

  expect(externalIds).toEqual(contacts.map((contact) => String(contact.id)));
});

test('syncs on the schedule', async () => {
  const { admin, addOpportunity, connectAccount } = await createSalesScenario('hubspot');
  const { id } = await connectAccount();
  addOpportunity({ modifiedAt: new Date() });

  await Integration.update({ nextSyncAt: new Date() }, { where: { id } });
  await enqueuePendingRows(integrationSyncQueue);

  await expect.poll(() => admin.getData('/opportunities')).toHaveLength(1);
});
