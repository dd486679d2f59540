import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { addMemberClient } from '../../helpers/accountFixtures.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  test('imports a lead', async () => {
    const { admin, addLead, connectAccount } = await createSalesScenario(provider);
    const { email } = addLead({ phone: '555 0100' });

    await connectAccount();

    expect(await admin.getData('/leads')).toMatchObject([
      {
        firstName: 'Priya',
        lastName: 'Raman',
        email,
        phone: '555 0100',
        company: 'Northfield Labs',
        source: 'import',
        sourceRef: provider,
      },
    ]);
  });

  test('imports an opportunity with its contact, stage, owner and origin', async () => {
    const { admin, account, addContact, addOpportunity, connectAccount } =
      await createSalesScenario(provider);
    const rep = await addMemberClient(admin, 'rep');
    account.owners.push({ id: 7, email: rep.user.email });
    const vendorOpportunity = addOpportunity({
      contactId: addContact().id,
      stageId: account.stages[2].id,
      ownerId: 7,
    });

    await connectAccount();

    const [contact] = await admin.getData('/contacts');
    const stages = await admin.getData('/stages');
    expect(await admin.getData('/opportunities')).toMatchObject([
      {
        title: 'Fit-out',
        amount: '1200.50',
        closeDate: '2099-03-31',
        contactId: contact.id,
        ownerId: rep.member.id,
        stageId: stages.find(({ name }) => name === 'Proposal').id,
        externalIds: { [provider]: expect.stringContaining(String(vendorOpportunity.id)) },
      },
    ]);
  });

  test('imports several pages', async () => {
    const { addLead, connectAccount } = await createSalesScenario(provider);
    range(205).forEach(() => addLead());

    expect(await connectAccount()).toMatchObject({ counts: { leads: 205, skipped: 0 } });
  });

  test('imports only the records changed since the previous sync', async () => {
    const { admin, account, addLead, connectAccount, runSync } =
      await createSalesScenario(provider);
    const [changedLead, unchangedLead] = [addLead(), addLead()];
    await connectAccount();
    account.editRecord(changedLead, { lastName: 'Kimura' });
    unchangedLead.lastName = 'Never read';

    await runSync();

    const leads = await admin.getData('/leads');
    expect(leads.map((lead) => lead.lastName).sort()).toEqual(['Kimura', 'Raman']);
  });

  test.each(['won', 'lost'])(
    "closes an opportunity as %s with the vendor's close date",
    async (status) => {
      const { admin, account, addOpportunity, connectAccount, runSync } =
        await createSalesScenario(provider);
      const vendorOpportunity = addOpportunity({ closeDate: '2026-11-30' });
      await connectAccount();
      account.editRecord(vendorOpportunity, { status });

      await runSync();

      expect(await admin.getData('/opportunities')).toMatchObject([
        { status, closeDate: '2026-11-30' },
      ]);
    },
  );

  test('matches a contact by email and erases none of its values', async () => {
    const { admin, addContact, connectAccount } = await createSalesScenario(provider);
    const { email } = addContact();
    const { id } = await createContactFixture(admin, {
      email: email.toUpperCase(),
      phone: '555 0100',
    });

    await connectAccount();

    expect(await admin.getData('/contacts')).toMatchObject([
      { id, phone: '555 0100', company: 'Northfield Labs' },
    ]);
  });

  test('lists an opportunity in another currency and imports the rest', async () => {
    const { admin, addOpportunity, connectAccount, listSkippedRecords } =
      await createSalesScenario(provider);
    addOpportunity({ title: 'Lyon', currency: 'EUR' });
    addOpportunity({ title: 'Portland' });

    await connectAccount();

    expect(await admin.getData('/opportunities')).toMatchObject([{ title: 'Portland' }]);
    expect(await listSkippedRecords()).toMatchObject([
      { direction: 'import', name: 'Lyon', reasonCode: 'CURRENCY_MISMATCH', detail: 'EUR' },
    ]);
  });

  test("uses the account's currency for an opportunity without its own", async () => {
    const scenario = await createSalesScenario(provider, {
      currency: 'GBP',
      isMultiCurrency: false,
    });
    scenario.addOpportunity();

    await scenario.connectAccount();

    expect(await scenario.listSkippedRecords()).toMatchObject([
      { reasonCode: 'CURRENCY_MISMATCH', detail: 'GBP' },
    ]);
  });

  test('keeps a record that the vendor deleted', async () => {
    const { admin, account, addOpportunity, connectAccount, runSync } =
      await createSalesScenario(provider);
    addOpportunity();
    await connectAccount();
    account.opportunities = [];

    await runSync();

    expect(await admin.getData('/opportunities')).toHaveLength(1);
  });
});

test('takes an imported opportunity out of the totals when its currency changes', async () => {
  const { admin, account, addOpportunity, connectWithWriteBack, runSync } =
    await createSalesScenario('pipedrive');
  const vendorOpportunity = addOpportunity();
  await connectWithWriteBack();
  account.editRecord(vendorOpportunity, { currency: 'JPY', amount: 180000 });

  await runSync();

  expect(await admin.getData('/opportunities')).toMatchObject([{ amount: '0.00' }]);
  expect(vendorOpportunity.amount).toBe(180000);
});

test.each([
  ['amount', { amount: -5 }],
  ['title', { title: ' ' }],
])('lists an opportunity with an invalid %s', async (field, values) => {
  const { addOpportunity, connectAccount, listSkippedRecords } =
    await createSalesScenario('hubspot');
  addOpportunity(values);

  await connectAccount();

  expect(await listSkippedRecords()).toMatchObject([
    { reasonCode: 'INVALID_VALUE', detail: field },
  ]);
});

test('imports a skipped record once the vendor corrects it', async () => {
  const { account, addContact, connectAccount, runSync } = await createSalesScenario('pipedrive');
  const contact = addContact({ email: 'priya at northfield' });
  await connectAccount();
  account.editRecord(contact, { email: 'priya@northfield.example' });

  expect(await runSync()).toMatchObject({ counts: { contacts: 1, skipped: 0 } });
});

test("gives a duplicate contact's opportunity to the contact that has its email", async () => {
  const { admin, addContact, addOpportunity, connectAccount, listSkippedRecords } =
    await createSalesScenario('salesforce');
  const { email } = addContact();
  addOpportunity({ contactId: addContact({ email }).id });

  await connectAccount();

  const [opportunity] = await admin.getData('/opportunities');
  expect(await admin.getData('/contacts')).toMatchObject([{ id: opportunity.contactId, email }]);
  expect(await listSkippedRecords()).toMatchObject([
    { reasonCode: 'DUPLICATE_EMAIL', detail: email },
  ]);
});

test("gives a company's opportunities without a contact one contact with its name", async () => {
  const { admin, addOpportunity, connectAccount } = await createSalesScenario('salesforce');
  addOpportunity({ company: 'Fjord Cycles' });
  addOpportunity({ company: 'Fjord Cycles' });

  await connectAccount();

  expect(await admin.getData('/contacts')).toMatchObject([{ name: 'Fjord Cycles' }]);
});

test('imports the HubSpot lead that an opportunity names as its contact', async () => {
  const { admin, addLead, addOpportunity, connectAccount } = await createSalesScenario('hubspot');
  const { id, email } = addLead();
  addOpportunity({ contactId: id });

  await connectAccount();

  expect(await admin.getData('/contacts')).toMatchObject([{ email }]);
});

test("imports Pipedrive's archived deals", async () => {
  const { addOpportunity, connectAccount } = await createSalesScenario('pipedrive');
  addOpportunity({ isArchived: true, status: 'won' });

  expect(await connectAccount()).toMatchObject({ counts: { opportunities: 1 } });
});
