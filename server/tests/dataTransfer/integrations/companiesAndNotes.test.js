import { describe, expect, test } from 'vitest';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

const COMPANY_VALUES = {
  name: 'Northfield Labs',
  domain: 'northfield.example',
  address: '1 Quay St',
};

async function listNotes(admin) {
  const activities = await admin.getData('/activities');
  return activities.filter(({ kind, event }) => kind === 'note' && !event);
}

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  test('imports a company with its contacts and deals', async () => {
    const { admin, account, addContact, addOpportunity, connectAccount } =
      await createSalesScenario(provider);
    account.addRecord('companies', COMPANY_VALUES);
    addOpportunity({ contactId: addContact().id, company: COMPANY_VALUES.name });

    await connectAccount();

    const [{ companyId }] = await admin.getData('/contacts');
    expect(await admin.getData('/companies')).toMatchObject([{ ...COMPANY_VALUES, id: companyId }]);
    expect(await admin.getData('/opportunities')).toMatchObject([{ companyId }]);
  });

  test('imports each note once, on its record and with its date', async () => {
    const scenario = await createSalesScenario(provider);
    const { admin, account } = scenario;
    const createdAt = new Date('2026-03-04T10:00:00Z');
    const parents = [
      { companyId: account.addRecord('companies', COMPANY_VALUES).id },
      { contactId: scenario.addContact().id },
      { leadId: scenario.addLead().id },
      { opportunityId: scenario.addOpportunity().id },
    ];
    parents.forEach((parent) =>
      account.addRecord('notes', { ...parent, body: 'R&D <5', createdAt }),
    );
    await scenario.connectAccount();

    await scenario.runSync();

    const notes = await listNotes(admin);
    expect(notes.map((note) => note.parentType).sort()).toEqual([
      'company',
      'contact',
      'lead',
      'opportunity',
    ]);
    expect(notes[0]).toMatchObject({ body: 'R&D <5', at: createdAt.toISOString() });
  });
});

test('fills only the blanks of a stored company', async () => {
  const { admin, account, connectAccount } = await createSalesScenario('hubspot');
  account.addRecord('companies', COMPANY_VALUES);
  await admin.createRecord('companies', { name: 'Northfield', domain: COMPANY_VALUES.domain });

  await connectAccount();

  expect(await admin.getData('/companies')).toMatchObject([
    { ...COMPANY_VALUES, name: 'Northfield' },
  ]);
});

test('imports two companies that share a website', async () => {
  const { account, connectAccount } = await createSalesScenario('salesforce');
  account.addRecord('companies', COMPANY_VALUES);
  account.addRecord('companies', { ...COMPANY_VALUES, name: 'Northfield Canada' });

  expect(await connectAccount()).toMatchObject({ counts: { companies: 2, skipped: 0 } });
});

test("takes the vendor's edit of a note", async () => {
  const { admin, account, addContact, connectAccount, runSync } =
    await createSalesScenario('hubspot');
  const note = account.addRecord('notes', { contactId: addContact().id, body: 'Call in May' });
  await connectAccount();
  account.editRecord(note, { body: 'Call in June' });

  await runSync();

  expect(await listNotes(admin)).toMatchObject([{ body: 'Call in June' }]);
});

test("imports Salesforce's classic notes, except private ones", async () => {
  const { admin, account, addContact, connectAccount } = await createSalesScenario('salesforce');
  const values = { contactId: addContact().id, isClassic: true, title: 'Visit' };
  account.addRecord('notes', { ...values, body: 'Bring samples' });
  account.addRecord('notes', { ...values, body: 'For me only', isPrivate: true });

  await connectAccount();

  expect(await listNotes(admin)).toMatchObject([{ body: 'Visit\n\nBring samples' }]);
});

test('syncs people, and asks for a reconnect, without the scope for companies', async () => {
  const { account, addLead, connectAccount } = await createSalesScenario('hubspot');
  addLead();
  account.injectFault('forbidden', (request) => request.includes('companies/search'));

  expect(await connectAccount()).toMatchObject({
    status: 'error',
    lastErrorCode: 'PERMISSION_DENIED',
    counts: { leads: 1 },
  });
});
