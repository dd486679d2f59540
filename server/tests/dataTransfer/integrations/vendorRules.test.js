import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { Integration } from '../../../src/models/Integration.js';
import { integrationSyncQueue } from '../../../src/queues/integrationSyncQueue.js';
import { createContactFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { vendorMocks } from '../../helpers/testServer.js';
import {
  createSalesScenario,
  enqueuePendingRows,
  SALES_PROVIDERS,
} from '../../helpers/vendorFixtures.js';

test.each(SALES_PROVIDERS)('a write that %s forbids needs a reconnect', async (provider) => {
  const { admin, account, connectWithWriteBack, runSync } = await createSalesScenario(provider);
  await connectWithWriteBack();
  await createContactFixture(admin, { name: 'Kimura' });
  account.injectFault('forbidden', (request) => request.includes('Kimura'));

  expect(await runSync()).toMatchObject({
    status: 'error',
    lastErrorCode: 'PERMISSION_DENIED',
    counts: { skipped: 0 },
  });
});

test('skips one Pipedrive record that the user may not edit', async () => {
  const { admin, addContact, connectWithWriteBack, runSync } =
    await createSalesScenario('pipedrive');
  addContact({ isReadOnly: true });
  await connectWithWriteBack();
  const [contact] = await admin.getData('/contacts');
  await admin.updateRecord('contacts', contact, { phone: '555 0100' });

  expect(await runSync()).toMatchObject({ status: 'connected', counts: { skipped: 1 } });
});

test('sends after a reconnect the edits made while disconnected', async () => {
  const scenario = await createSalesScenario('hubspot');
  await scenario.connectWithWriteBack();
  await scenario.admin.http.post(await scenario.buildPath('/disconnect'));
  await createContactFixture(scenario.admin);

  const { writeBack } = await scenario.connectAccount();

  expect(writeBack).toBe(true);
  expect(scenario.account.contacts).toHaveLength(1);
});

test('keeps the write-back switch of each account apart', async () => {
  const { connectAccount, connectWithWriteBack } = await createSalesScenario('hubspot');
  await connectWithWriteBack();

  const integrations = [
    await connectAccount({}, vendorMocks.hubspot.createAccount()),
    await connectAccount(),
  ];

  expect(integrations).toMatchObject([{ writeBack: false }, { writeBack: true }]);
});

test("an edit does not run Salesforce's assignment rules", async () => {
  const scenario = await createSalesScenario('salesforce', { assignmentRuleOwnerId: 9 });
  const vendorLead = scenario.addLead({ ownerId: 7 });
  await scenario.connectWithWriteBack();
  const [lead] = await scenario.admin.getData('/leads');
  await scenario.admin.updateRecord('leads', lead, { phone: '555 0100' });

  await scenario.runSync();

  expect(vendorLead).toMatchObject({ phone: '555 0100', ownerId: 7 });
});

test("Salesforce's standard duplicate rule accepts a contact that matches a lead", async () => {
  const { admin, account, addLead, connectWithWriteBack, runSync } =
    await createSalesScenario('salesforce');
  const { email } = addLead();
  await connectWithWriteBack();
  await createContactFixture(admin, { email });

  await runSync();

  expect(account.contacts).toMatchObject([{ email }]);
});

test('sends the owner that HubSpot requires', async () => {
  const scenario = await createSalesScenario('hubspot', { requiresOwner: true });
  const { admin, account } = scenario;
  account.owners.push({ id: 7, email: admin.user.email });
  await scenario.connectWithWriteBack();
  const contact = await createContactFixture(admin, { ownerId: admin.member.id });
  await createOpportunityFixture(admin, { contactId: contact.id });

  await scenario.runSync();

  expect([...account.contacts, ...account.opportunities]).toMatchObject([
    { ownerId: 7 },
    { ownerId: 7 },
  ]);
});

test.each([
  [0, 42],
  [10, 92],
])(
  'a scheduled Pipedrive sync of %i edited people costs %i tokens',
  async (editCount, expectedTokenCount) => {
    const { account, addLead, connectAccount, waitForSync } =
      await createSalesScenario('pipedrive');
    const vendorLeads = range(editCount).map(() => addLead());
    const { id } = await connectAccount();
    vendorLeads.forEach((lead) => account.editRecord(lead, { phone: '555 0100' }));
    account.usedTokenCount = 0;

    await Integration.update({ syncState: 'queued', nextSyncAt: new Date() }, { where: { id } });
    await enqueuePendingRows(integrationSyncQueue);
    await waitForSync();

    expect(account.usedTokenCount).toBe(expectedTokenCount);
  },
);
