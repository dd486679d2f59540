import { describe, expect, test } from 'vitest';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

const VENDOR_VALUES = {
  firstName: 'Robert',
  lastName: 'Kline',
  phone: '555 0100',
  company: 'Northfield Labs',
};
const TYPED_VALUES = { firstName: 'bob', lastName: 'k', phone: '000', company: 'n/a' };

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  test("a customer's new lead overwrites nothing on either side", async () => {
    const { admin, addContact, connectWithWriteBack, runSync } =
      await createSalesScenario(provider);
    const customer = addContact(VENDOR_VALUES);
    await connectWithWriteBack();
    await createLeadFixture(admin, { ...TYPED_VALUES, email: customer.email });

    await runSync();
    await runSync();

    expect(customer).toMatchObject(VENDOR_VALUES);
    expect(await admin.getData('/contacts')).toMatchObject([{ name: 'Robert Kline' }]);
    expect(await admin.getData('/leads')).toMatchObject([{ ...TYPED_VALUES, status: 'new' }]);
  });

  test("a first match keeps both sides' values, and notes the vendor's", async () => {
    const { admin, addLead, connectWithWriteBack } = await createSalesScenario(provider);
    const vendorLead = addLead(VENDOR_VALUES);
    const { id } = await createLeadFixture(admin, { ...TYPED_VALUES, email: vendorLead.email });

    await connectWithWriteBack();

    expect(vendorLead).toMatchObject(VENDOR_VALUES);
    expect(await admin.getData('/leads')).toMatchObject([
      { ...TYPED_VALUES, otherPhones: ['555 0100'] },
    ]);
    expect(await admin.getData('/activities', { parentId: id })).toMatchObject([
      {
        event: { type: 'vendor_values_differ' },
        body: 'First name: Robert\nLast name: Kline\nCompany: Northfield Labs',
      },
    ]);
  });

  test('an edit after a first match is sent', async () => {
    const { admin, addLead, connectWithWriteBack, runSync } = await createSalesScenario(provider);
    const vendorLead = addLead(VENDOR_VALUES);
    const lead = await createLeadFixture(admin, { ...TYPED_VALUES, email: vendorLead.email });
    await connectWithWriteBack();
    await admin.updateRecord('leads', lead, { phone: '555 0199' });

    await runSync();

    expect(vendorLead).toMatchObject({ ...VENDOR_VALUES, phone: '555 0199' });
  });

  test('a name with a title survives its echo', async () => {
    const { admin, connectWithWriteBack, runSync } = await createSalesScenario(provider);
    await connectWithWriteBack();
    await createContactFixture(admin, { name: 'Dr. Jane Doe' });

    await runSync();
    await runSync();

    expect(await admin.getData('/contacts')).toMatchObject([{ name: 'Dr. Jane Doe' }]);
  });
});

test.each([
  ['hubspot', undefined],
  ['salesforce', '[not provided]'],
])('%s does not receive an email address as a name', async (provider, expectedLastName) => {
  const { admin, account, connectWithWriteBack, runSync } = await createSalesScenario(provider);
  await connectWithWriteBack();
  await createContactFixture(admin, { name: 'bo@example.com', email: 'bo@example.com' });

  await runSync();

  expect(account.contacts.map(({ lastName }) => lastName)).toEqual([expectedLastName]);
});

test('previews the edits and the records that write-back would send', async () => {
  const { admin, addLead, buildPath, connectAccount } = await createSalesScenario('hubspot');
  addLead({ phone: '555 0100' });
  await connectAccount();
  const [lead] = await admin.getData('/leads');
  await admin.updateRecord('leads', lead, { phone: '555 0199' });
  await createContactFixture(admin);

  expect(await admin.getData(await buildPath('/write-back-preview'))).toEqual({
    unsentCounts: { leads: 0, contacts: 1, opportunities: 0 },
    updateCount: 1,
    updates: [
      {
        recordType: 'lead',
        recordId: lead.id,
        name: 'Priya Raman',
        changes: [{ field: 'phone', oldValue: '555 0100', newValue: '555 0199' }],
      },
    ],
  });
});
