import { describe, expect, test } from 'vitest';
import { VALIDATION_MESSAGE } from '../../../dev/vendors/salesAccount.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

function listAllRecords(admin) {
  return Promise.all(
    ['/leads', '/contacts', '/opportunities', '/activities'].map((path) => admin.getData(path)),
  );
}

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  test('writes nothing while the switch is off', async () => {
    const { admin, account, addLead, connectAccount, runSync } =
      await createSalesScenario(provider);
    addLead();
    await connectAccount();
    const [lead] = await admin.getData('/leads');
    await admin.updateRecord('leads', lead, { phone: '555 0100' });

    await runSync();

    expect(account.writeCount).toBe(0);
  });

  test("writes a lead's changed and cleared fields", async () => {
    const { admin, addLead, connectWithWriteBack, runSync } = await createSalesScenario(provider);
    const vendorLead = addLead({ phone: '555 0100' });
    await connectWithWriteBack();
    const [lead] = await admin.getData('/leads');
    await admin.updateRecord('leads', lead, {
      lastName: 'Kimura',
      company: 'Fjord Cycles',
      phone: null,
    });

    await runSync();

    expect(vendorLead).toMatchObject({
      firstName: 'Priya',
      lastName: 'Kimura',
      company: 'Fjord Cycles',
    });
    expect(vendorLead.phone).toBeFalsy();
  });

  test('creates an opportunity together with its older contact', async () => {
    const { admin, account, connectWithWriteBack, runSync } = await createSalesScenario(provider);
    const contact = await createContactFixture(admin, { email: "o'neil@example.com" });
    await connectWithWriteBack();
    await createOpportunityFixture(admin, {
      contactId: contact.id,
      title: 'Racking',
      amount: '950.25',
    });

    await runSync();

    expect(account.contacts).toMatchObject([{ email: "o'neil@example.com" }]);
    expect(account.opportunities).toMatchObject([
      {
        title: 'Racking',
        amount: 950.25,
        stageId: account.stages[0].id,
        contactId: account.contacts[0].id,
      },
    ]);
  });

  test('closes an opportunity at the vendor', async () => {
    const { admin, addOpportunity, connectWithWriteBack, runSync } =
      await createSalesScenario(provider);
    const vendorOpportunity = addOpportunity();
    await connectWithWriteBack();
    const [opportunity] = await admin.getData('/opportunities');
    const { closeDate } = await admin.updateRecord('opportunities', opportunity, { status: 'won' });

    await runSync();

    expect(vendorOpportunity).toMatchObject({ status: 'won', closeDate });
  });

  test('writes nothing on either side in a second sync', async () => {
    const { admin, account, addLead, addOpportunity, connectWithWriteBack, runSync } =
      await createSalesScenario(provider);
    addLead({ modifiedAt: new Date() });
    addOpportunity({ modifiedAt: new Date(), status: 'lost' });
    await connectWithWriteBack();
    await createLeadFixture(admin, { lastName: 'Raman' });
    await admin.createRecord('companies', { name: 'Fjord Cycles' });
    await createLeadFixture(admin, { lastName: '', company: 'Fjord Cycles', phone: '555 0100' });
    const contact = await createContactFixture(admin, { company: 'Solano Foods' });
    await createOpportunityFixture(admin, {
      contactId: contact.id,
      status: 'lost',
      lostReason: 'Price',
    });
    await runSync();
    const expectedRecords = await listAllRecords(admin);

    await runSync();

    expect(account.writeCount).toBe(4);
    expect(await listAllRecords(admin)).toEqual(expectedRecords);
  });

  test("does not echo the vendor's change back", async () => {
    const { account, addOpportunity, connectWithWriteBack, runSync } =
      await createSalesScenario(provider);
    const vendorOpportunity = addOpportunity();
    await connectWithWriteBack();
    account.editRecord(vendorOpportunity, { amount: 5000, status: 'lost' });

    await runSync();

    expect(account.writeCount).toBe(0);
  });

  test('neither propagates nor undoes a deletion', async () => {
    const { admin, account, addLead, connectWithWriteBack, runSync } =
      await createSalesScenario(provider);
    const vendorLead = addLead();
    await connectWithWriteBack();
    const [lead] = await admin.getData('/leads');
    await admin.submitDelete('leads', lead);
    account.editRecord(vendorLead, { phone: '555 0100' });

    await runSync();

    expect(account.leads).toHaveLength(1);
    expect(await admin.getData('/leads')).toEqual([]);
  });

  test("updates the vendor's lead that has a new lead's email", async () => {
    const { admin, account, addLead, connectWithWriteBack, runSync } =
      await createSalesScenario(provider);
    const { email } = addLead();
    await connectWithWriteBack();
    const [lead] = await admin.getData('/leads');
    await admin.submitDelete('leads', lead);
    await createLeadFixture(admin, { email, phone: '555 0100' });

    await runSync();

    expect(account.leads).toMatchObject([{ email, phone: '555 0100' }]);
  });

  test('lists a rejected create and creates the rest of its batch', async () => {
    const scenario = await createSalesScenario(provider, { rejectedValue: '555 0102' });
    await scenario.connectWithWriteBack();
    for (const phone of ['555 0101', '555 0102', '555 0103']) {
      await createContactFixture(scenario.admin, { name: `Caller ${phone}`, phone });
    }

    const integration = await scenario.runSync();

    expect(integration).toMatchObject({ status: 'connected', counts: { contacts: 2, skipped: 1 } });
    expect(await scenario.listSkippedRecords()).toMatchObject([
      {
        direction: 'write_back',
        name: 'Caller 555 0102',
        reasonCode: 'VENDOR_REJECTED',
        detail: VALIDATION_MESSAGE,
      },
    ]);
  });

  test('lists a rejected update and updates the rest of its batch', async () => {
    const scenario = await createSalesScenario(provider, { rejectedValue: 'Refused' });
    const vendorOpportunities = [scenario.addOpportunity(), scenario.addOpportunity()];
    await scenario.connectWithWriteBack();
    const [firstOpportunity, secondOpportunity] = await scenario.admin.getData('/opportunities');
    await scenario.admin.updateRecord('opportunities', firstOpportunity, { title: 'Refused' });
    await scenario.admin.updateRecord('opportunities', secondOpportunity, { title: 'Accepted' });

    await scenario.runSync();

    expect(vendorOpportunities.map((vendorOpportunity) => vendorOpportunity.title).sort()).toEqual([
      'Accepted',
      'Fit-out',
    ]);
    expect(await scenario.listSkippedRecords()).toMatchObject([{ recordId: firstOpportunity.id }]);
  });
});

test('retries a rejected record on "Sync now"', async () => {
  const scenario = await createSalesScenario('salesforce', { rejectedValue: 'Raman' });
  await scenario.connectWithWriteBack();
  await createLeadFixture(scenario.admin, { lastName: 'Raman' });
  await scenario.runSync();
  scenario.account.rejectedValue = null;

  expect(await scenario.runSync()).toMatchObject({ counts: { leads: 1, skipped: 0 } });
});

test('does not copy records from before the switch was turned on', async () => {
  const { admin, account, connectWithWriteBack } = await createSalesScenario('hubspot');
  await createLeadFixture(admin);

  await connectWithWriteBack();

  expect(account.writeCount).toBe(0);
});

test("keeps a Pipedrive person's other email", async () => {
  const { admin, addContact, connectWithWriteBack, runSync } =
    await createSalesScenario('pipedrive');
  const person = addContact({ secondaryEmail: 'home@example.com' });
  await connectWithWriteBack();
  const [contact] = await admin.getData('/contacts');
  await admin.updateRecord('contacts', contact, { email: 'work@example.com' });

  await runSync();

  expect(person).toMatchObject({ email: 'work@example.com', secondaryEmail: 'home@example.com' });
});
