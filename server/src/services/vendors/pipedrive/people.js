import { isPlaceholderName } from '../../core/people/personNames.js';
import { isRefusal } from '../client/vendorErrors.js';
import {
  findRowId,
  readCursorPages,
  readOffsetPages,
  readOrganizations,
  readRowsById,
  toVendorRecord,
} from './lookups.js';

const PERSONS_PATH = '/api/v2/persons';

function getPrimaryValue(entries) {
  return (entries?.find((entry) => entry.primary) ?? entries?.[0])?.value;
}

/** Only an account with the Campaigns product has `marketing_status`, so it is a request of its own. */
async function readUnsubscribedIds(callApi, persons) {
  try {
    const ids = persons.map((person) => person.id);
    const query = { include_fields: 'marketing_status' };
    const rows = await readRowsById(callApi, PERSONS_PATH, ids, query);
    return ids.filter((id) => rows.get(id)?.marketing_status === 'unsubscribed');
  } catch (error) {
    if (isRefusal(error)) {
      return [];
    }
    throw error;
  }
}

/** A person named after its company or an address only holds a lead's email and phone. */
function getLeadNames(person, details) {
  if (person.name === details.company || isPlaceholderName(person.name, details)) {
    return {};
  }
  return person.last_name
    ? { firstName: person.first_name, lastName: person.last_name }
    : { lastName: person.name };
}

async function toContacts(callApi, persons) {
  const organizations = await readOrganizations(callApi, persons, 'org_id');
  const unsubscribedIds = await readUnsubscribedIds(callApi, persons);

  return persons.map((person) => {
    const emails = person.emails?.map((entry) => entry.value) ?? [];
    const details = {
      email: getPrimaryValue(person.emails),
      phone: getPrimaryValue(person.phones),
      company: organizations.get(person.org_id)?.name,
      externalCompanyId: person.org_id?.toString(),
      optedOutEmails: unsubscribedIds.includes(person.id) ? emails : [],
    };
    return {
      ...toVendorRecord('contact', person),
      ...details,
      name: person.name,
      leadDetails: { ...details, ...getLeadNames(person, details) },
    };
  });
}

export async function readContacts(callApi, externalIds) {
  const persons = await readRowsById(callApi, PERSONS_PATH, externalIds);
  return toContacts(callApi, [...persons.values()]);
}

async function toLeads(callApi, rows) {
  const contacts = await readContacts(
    callApi,
    rows.map((row) => row.person_id),
  );
  const contactsById = new Map(contacts.map((contact) => [Number(contact.externalId), contact]));
  const rowsWithoutCompany = rows.filter((row) => !contactsById.get(row.person_id)?.company);
  const organizations = await readOrganizations(callApi, rowsWithoutCompany, 'organization_id');

  return rows.map((row) => {
    const lead = toVendorRecord('lead', row);
    const contact = contactsById.get(row.person_id);
    return {
      ...lead,
      ...contact?.leadDetails,
      company: contact?.company ?? organizations.get(row.organization_id)?.name,
      modifiedAt: new Date(Math.max(lead.modifiedAt, contact?.modifiedAt ?? 0)),
      externalContactId: contact?.externalId,
      externalOpportunityId: row.deal_id?.toString(),
      convertedAt: row.deal_id ? lead.modifiedAt : null,
      isUpdateOnly: Boolean(row.deal_id),
    };
  });
}

export async function* readPersonPages(callApi, cursor) {
  for await (const { rows, position } of readCursorPages(callApi, PERSONS_PATH, cursor)) {
    yield { records: await toContacts(callApi, rows), position };
  }
}

export async function* readLeadPages(callApi, cursor) {
  const pages = readOffsetPages(callApi, '/api/v1/leads', cursor, { converted: true });
  for await (const { rows, position } of pages) {
    yield { records: await toLeads(callApi, rows), position };
  }
}

async function findByEmail(callApi, recordType, email) {
  const personId = await findRowId(callApi, PERSONS_PATH, 'email', email);
  if (!personId) {
    return [];
  }
  if (recordType === 'contact') {
    return readContacts(callApi, [personId]);
  }
  const { data: rows } = await callApi('/api/v1/leads', { query: { person_id: personId } });
  return toLeads(callApi, rows?.slice(0, 1) ?? []);
}

export async function findByEmails(callApi, recordType, emails) {
  const matches = [];
  for (const email of emails) {
    const records = await findByEmail(callApi, recordType, email);
    matches.push(...records.map((record) => ({ ...record, matchedEmail: email })));
  }
  return matches;
}
