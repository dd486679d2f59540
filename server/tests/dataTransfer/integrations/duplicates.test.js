import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { saveSourceIds } from '../../../src/services/dataTransfer/sourceIds/sourceIds.js';
import { importFile } from '../../helpers/importFixtures.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { vendorMocks } from '../../helpers/testServer.js';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

function listOpenLeads({ leads }) {
  return leads.filter(
    (lead) => !lead.conversion && !lead.isArchived && (lead.lifecycleStage ?? 'lead') === 'lead',
  );
}

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  test('imports a lead without a contact', async () => {
    const { admin, addLead, connectAccount } = await createSalesScenario(provider);
    addLead();

    await connectAccount();

    expect(await admin.getData('/contacts')).toEqual([]);
  });

  test('converts a lead that the vendor converted', async () => {
    const { admin, account, addLead, connectAccount, runSync } =
      await createSalesScenario(provider);
    const vendorLead = addLead({ email: null });
    await connectAccount();
    account.convertLead(vendorLead, { opportunity: { title: 'Racking' } });

    await runSync();

    const [lead] = await admin.getData('/leads');
    const [{ contactId }] = await admin.getData('/opportunities');
    expect(lead.status).toBe('converted');
    expect(await admin.getData('/contacts')).toMatchObject([{ id: contactId, leadId: lead.id }]);
  });

  test('converts at the vendor a lead that a member converted', async () => {
    const { admin, account, addLead, connectWithWriteBack, runSync } =
      await createSalesScenario(provider);
    addLead({ email: null });
    await connectWithWriteBack();
    let [lead] = await admin.getData('/leads');
    for (const status of ['contacted', 'qualified']) {
      lead = await admin.updateRecord('leads', lead, { status });
    }
    await admin.submitItem(buildConversionItem(lead));

    await runSync();
    await runSync();

    const people = account.listPeople().filter((person) => !person.conversion);
    expect(people).toMatchObject([{ id: account.opportunities[0].contactId }]);
    expect(listOpenLeads(account)).toEqual([]);
    expect(await admin.getData('/contacts')).toHaveLength(1);
    expect(await admin.getData('/opportunities')).toHaveLength(1);
  });

  test('doubles nothing after a switch to another account and back', async () => {
    const { admin, account, addOpportunity, connectAccount } = await createSalesScenario(provider);
    const vendorOpportunity = addOpportunity();
    await connectAccount();
    await connectAccount({}, vendorMocks[provider].createAccount());
    account.editRecord(vendorOpportunity, { title: 'Racking' });

    await connectAccount();

    expect(await admin.getData('/opportunities')).toMatchObject([{ title: 'Racking' }]);
  });

  test('matches equal records that have neither an email nor an id, one to one', async () => {
    const { admin, addContact, addOpportunity, connectAccount } =
      await createSalesScenario(provider);
    const vendorContact = addContact({ email: null });
    addOpportunity({ contactId: vendorContact.id });
    addOpportunity({ contactId: vendorContact.id });
    const { id: contactId } = await createContactFixture(admin, { company: 'Northfield Labs' });
    const values = { title: 'Fit-out', amount: '1200.50', closeDate: '2099-03-31' };
    await createOpportunityFixture(admin, { ...values, contactId });

    await connectAccount();

    expect(await admin.getData('/opportunities')).toMatchObject([{ contactId }, { contactId }]);
  });
});

test.each([
  ['Fit-out', ['won']],
  ["Another tool's deal", ['open', 'won']],
])(
  'matches a file\'s deal "%s" by its id only with the same title',
  async (title, expectedStatuses) => {
    const { admin, addOpportunity, connectAccount } = await createSalesScenario('hubspot');
    const sourceId = String(addOpportunity({ status: 'won' }).id);
    const { id: recordId } = await createOpportunityFixture(admin, { title });
    await runInTransaction({ workspaceId: admin.workspace.id }, (context) =>
      saveSourceIds(context, 'opportunities', [{ sourceId, recordId }]),
    );

    await connectAccount();

    const opportunities = await admin.getData('/opportunities');
    expect(opportunities.map(({ status }) => status).sort()).toEqual(expectedStatuses);
  },
);

test("doubles nothing when an account's CSV files were imported before it is connected", async () => {
  const { admin, addContact, addOpportunity, connectAccount } =
    await createSalesScenario('hubspot');
  const contact = addContact({ email: null, phone: '555 0100' });
  const deal = addOpportunity({ contactId: contact.id });
  await importFile(admin, 'contacts', `Record ID,First Name,Last Name\n${contact.id},Priya,Raman`);
  await importFile(
    admin,
    'opportunities',
    `Record ID,Deal Name,Amount,Contact name\n${deal.id},Fit-out,900,Priya Raman`,
  );
  const [{ id, contactId }] = await admin.getData('/opportunities');

  await connectAccount();

  expect(await admin.getData('/opportunities')).toMatchObject([{ id, amount: '1200.50' }]);
  expect(await admin.getData('/contacts')).toMatchObject([{ id: contactId, phone: '555 0100' }]);
});

test('creates no lead for a HubSpot person who is already a contact', async () => {
  const { admin, addLead, connectAccount } = await createSalesScenario('hubspot');
  await createContactFixture(admin, { email: addLead().email });

  expect(await connectAccount()).toMatchObject({ counts: { leads: 0, contacts: 1 } });
});

test.each([
  ['quota', 'POST /api/v1/leads'],
  ['lost_response', 'POST /api/v2/persons'],
])('a %s fault at %s leaves one Pipedrive person', async (fault, requestText) => {
  const { admin, account, connectWithWriteBack, runSync } = await createSalesScenario('pipedrive');
  await connectWithWriteBack();
  await createLeadFixture(admin);
  account.injectFault(fault, (request) => request.startsWith(requestText));
  await runSync();

  await runSync();

  expect(account.listPeople()).toHaveLength(1);
  expect(await admin.getData('/contacts')).toEqual([]);
});

test('counts two deals that HubSpot merged once', async () => {
  const { admin, account, addOpportunity, connectAccount, runSync } =
    await createSalesScenario('hubspot');
  const vendorOpportunities = [addOpportunity({ amount: 100 }), addOpportunity({ amount: 70 })];
  await connectAccount();
  const { id } = account.mergeRecords('opportunities', vendorOpportunities);

  await runSync();

  expect(await admin.getData('/opportunities')).toMatchObject([
    { amount: '100.00', externalIds: { hubspot: String(id) } },
  ]);
});

test('keeps syncing a contact that HubSpot merged', async () => {
  const { admin, account, addContact, connectAccount, runSync } =
    await createSalesScenario('hubspot');
  const vendorContacts = [addContact(), addContact()];
  await connectAccount();
  account.editRecord(account.mergeRecords('contacts', vendorContacts), { phone: '555 0100' });

  const { counts } = await runSync();

  expect(await admin.getData('/contacts')).toMatchObject([{ phone: '555 0100' }]);
  expect(counts.skipped).toBe(0);
});
