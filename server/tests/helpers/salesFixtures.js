import { randomUUID } from 'node:crypto';
import { buildOutboxItem } from './apiClient.js';

const FUTURE_DATE = '2099-01-15';

export function createLeadFixture(client, values = {}) {
  return client.createRecord('leads', { lastName: 'Raman', ...values });
}

export function createContactFixture(client, values = {}) {
  return client.createRecord('contacts', { name: 'Priya Raman', ...values });
}

export async function createOpportunityFixture(client, values = {}) {
  const contactId = values.contactId ?? (await createContactFixture(client)).id;
  return client.createRecord('opportunities', {
    title: 'Warehouse fit-out',
    amount: '1000.00',
    closeDate: FUTURE_DATE,
    ...values,
    contactId,
  });
}

export function buildConversionItem(lead, values = {}, overrides = {}) {
  const payload = {
    leadId: lead.id,
    contactId: randomUUID(),
    opportunityId: randomUUID(),
    title: 'Warehouse fit-out',
    amount: '1000.00',
    closeDate: FUTURE_DATE,
    ...values,
  };
  return buildOutboxItem('lead-conversions', 'create', payload, overrides);
}
