import { expect, test } from 'vitest';
import { queryRows } from '../../../src/services/core/records/transactions.js';
import {
  FULL_BUSINESS_SIZE,
  generateBusiness,
  MULTI_BATCH_BUSINESS_SIZE,
} from '../../helpers/businessGenerator.js';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

const SYNC_TIMEOUT_MS = 15 * 60_000;

// All vendors share the code that stores records. Only HubSpot caps a search, at 10,000 results.
const FULL_SIZE_PROVIDER = 'hubspot';

// Each record becomes one line of its values, so equal lines mean equal counts, sums and dates.
const ROW_SQL_BY_NAME = {
  companies: 'SELECT name, domain, created_at FROM companies records',
  contacts: `SELECT records.name, email, records.phone, domain, records.created_at
    FROM contacts records
    LEFT JOIN companies ON (companies.workspace_id, companies.id) = ($workspaceId, company_id)`,
  leads: `SELECT first_name || ' ' || last_name AS name, email, records.phone, domain, records.created_at
    FROM leads records
    LEFT JOIN companies ON (companies.workspace_id, companies.id) = ($workspaceId, company_id)`,
  deals: `SELECT title, amount, status, close_date::text,
      (SELECT phone FROM contacts WHERE (workspace_id, id) = ($workspaceId, contact_id)), created_at
    FROM opportunities records`,
  optOuts: 'SELECT email FROM suppressions records',
};

function fillAccount(account, { companies, contacts, leads, deals }) {
  function addRecord(collectionName, values) {
    const createdAt = new Date(values.createdAt);
    return account.addRecord(collectionName, { ...values, createdAt, modifiedAt: createdAt });
  }
  const addPerson = (collectionName, person) =>
    addRecord(collectionName, {
      ...person,
      company: person.company.name,
      isOptedOut: person.hasOptedOut,
    });

  companies.forEach((company) => addRecord('companies', company));
  leads.forEach((lead) => addPerson('leads', lead));
  const idsByContact = new Map(
    contacts.map((contact) => [contact, addPerson('contacts', contact).id]),
  );
  deals.forEach((deal) =>
    addRecord('opportunities', { ...deal, contactId: idsByContact.get(deal.contact) }),
  );
}

function formatRows(rows) {
  return rows.map((row) => JSON.stringify(row)).sort();
}

function listExpectedRows({ companies, contacts, leads, deals }) {
  const toPersonRow = ({ firstName, lastName, email, phone, company, createdAt }) => [
    `${firstName} ${lastName}`,
    email,
    phone,
    company.domain,
    createdAt,
  ];
  return {
    companies: companies.map(({ name, domain, createdAt }) => [name, domain, createdAt]),
    contacts: contacts.map(toPersonRow),
    leads: leads.map(toPersonRow),
    deals: deals.map((deal) => [
      deal.title,
      deal.amount,
      deal.status,
      deal.closeDate,
      deal.contact.phone,
      deal.createdAt,
    ]),
    optOuts: [...contacts, ...leads]
      .filter((person) => person.hasOptedOut)
      .map(({ email }) => [email]),
  };
}

test.each(SALES_PROVIDERS)(
  'a whole business arrives from %s unchanged',
  { timeout: SYNC_TIMEOUT_MS },
  async (provider) => {
    const size = provider === FULL_SIZE_PROVIDER ? FULL_BUSINESS_SIZE : MULTI_BATCH_BUSINESS_SIZE;
    const business = generateBusiness(size);
    const { admin, account, authorizeAccount, waitForSync } = await createSalesScenario(provider);
    fillAccount(account, business);

    await authorizeAccount();
    const integration = await waitForSync({ timeout: SYNC_TIMEOUT_MS, interval: 500 });

    expect(integration).toMatchObject({ lastError: null, counts: { skipped: 0 } });
    for (const [name, expectedRows] of Object.entries(listExpectedRows(business))) {
      const rows = await queryRows(
        { workspaceId: admin.workspace.id },
        `${ROW_SQL_BY_NAME[name]} WHERE records.workspace_id = $workspaceId`,
      );
      expect(formatRows(rows.map(Object.values))).toEqual(formatRows(expectedRows));
    }
  },
);
