import { describe, expect, test } from 'vitest';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

async function listUnsubscribedEmails(admin) {
  const suppressions = await admin.getData('/suppressions');
  return suppressions
    .filter(({ reason }) => reason === 'unsubscribed')
    .map(({ email }) => email)
    .sort();
}

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  test('suppresses only the leads and contacts who opted out', async () => {
    const { admin, addContact, addLead, connectAccount } = await createSalesScenario(provider);
    const people = [addLead({ isOptedOut: true }), addContact({ isOptedOut: true })];
    addLead();

    await connectAccount();

    expect(await listUnsubscribedEmails(admin)).toEqual(people.map(({ email }) => email).sort());
  });

  test('takes a later opt-out of a lead that was deleted in Tercet', async () => {
    const { admin, account, addLead, connectAccount, runSync } =
      await createSalesScenario(provider);
    const vendorLead = addLead();
    await connectAccount();
    const [lead] = await admin.getData('/leads');
    await admin.submitDelete('leads', lead);
    account.editRecord(vendorLead, { isOptedOut: true });

    await runSync();

    expect(await listUnsubscribedEmails(admin)).toEqual([vendorLead.email]);
  });
});

test('takes a HubSpot opt-out from one subscription type', async () => {
  const { admin, addLead, connectAccount } = await createSalesScenario('hubspot');
  const { email } = addLead({ isOptedOutOfMarketing: true });

  await connectAccount();

  expect(await listUnsubscribedEmails(admin)).toEqual([email]);
});

test('imports nobody while Salesforce hides the opt-out field', async () => {
  const scenario = await createSalesScenario('salesforce', { hasOptOutField: false });
  scenario.addLead();

  expect(await scenario.connectAccount()).toMatchObject({
    status: 'error',
    lastErrorCode: 'OPT_OUTS_HIDDEN',
    counts: { leads: 0 },
  });
});

test('imports from a Pipedrive account without the Campaigns product', async () => {
  const scenario = await createSalesScenario('pipedrive', { hasOptOutField: false });
  scenario.addLead();

  expect(await scenario.connectAccount()).toMatchObject({
    status: 'connected',
    counts: { leads: 1 },
  });
});
