import { sortBy } from 'es-toolkit';
import { findRowId, PAGE_SIZE, readAllRows, readCursorPages, readRowsById } from './lookups.js';

const DEFAULT_STAGE_PROBABILITY = 100;

function getPrimaryValue(entries) {
  return (entries?.find((entry) => entry.primary) ?? entries?.[0])?.value;
}

function toVendorRecord(recordType, row) {
  return {
    recordType,
    externalId: String(row.id),
    externalOwnerId: row.owner_id?.toString(),
    createdAt: new Date(row.add_time),
    modifiedAt: new Date(row.update_time),
  };
}

function readOrganizations(callApi, rows, idField) {
  return readRowsById(
    callApi,
    '/api/v2/organizations',
    rows.map((row) => row[idField]),
  );
}

async function toContacts(callApi, persons) {
  const organizations = await readOrganizations(callApi, persons, 'org_id');
  return persons.map((person) => ({
    ...toVendorRecord('contact', person),
    name: person.name,
    email: getPrimaryValue(person.emails),
    phone: getPrimaryValue(person.phones),
    company: organizations.get(person.org_id)?.name,
  }));
}

/** A person named after the company only holds its email and phone. */
function getLeadNames(person, company) {
  if (!person || person.name === company) {
    return {};
  }
  return person.last_name
    ? { firstName: person.first_name, lastName: person.last_name }
    : { lastName: person.name };
}

async function toLeads(callApi, rows) {
  const persons = await readRowsById(
    callApi,
    '/api/v2/persons',
    rows.map((row) => row.person_id),
  );
  const organizations = await readOrganizations(callApi, rows, 'organization_id');

  return rows.map((row) => {
    const person = persons.get(row.person_id);
    const company = organizations.get(row.organization_id)?.name;
    const updateTimes = [row.update_time, (person ?? row).update_time].map(Date.parse);
    return {
      ...toVendorRecord('lead', row),
      ...getLeadNames(person, company),
      modifiedAt: new Date(Math.max(...updateTimes)),
      email: getPrimaryValue(person?.emails),
      phone: getPrimaryValue(person?.phones),
      company,
    };
  });
}

/** Editing a person leaves the update time of its leads as it was, so they are read with it. */
async function readLeadsOfPersons(callApi, persons) {
  const leads = [];
  for (const person of persons.filter((row) => row.update_time !== row.add_time)) {
    const { data: rows } = await callApi('/api/v1/leads', { query: { person_id: person.id } });
    leads.push(...(await toLeads(callApi, rows ?? [])));
  }
  return leads;
}

async function* readPersonPages(callApi, cursor) {
  for await (const { rows, position } of readCursorPages(callApi, '/api/v2/persons', cursor)) {
    const contacts = await toContacts(callApi, rows);
    const leads = cursor.since ? await readLeadsOfPersons(callApi, rows) : [];
    yield { records: [...contacts, ...leads], position };
  }
}

/** Sources disagree on where v1 reports further pages, so a short page ends the list. */
async function* readLeadPages(callApi, { since, position }) {
  for (let start = position ?? 0; ; start += PAGE_SIZE) {
    const query = { start, limit: PAGE_SIZE, sort: 'add_time ASC, id ASC', updated_since: since };
    const rows = (await callApi('/api/v1/leads', { query })).data ?? [];
    yield { records: await toLeads(callApi, rows), position: start + rows.length };
    if (rows.length < PAGE_SIZE) {
      return;
    }
  }
}

async function* readDealPages(callApi, path, cursor) {
  for await (const { rows, position } of readCursorPages(callApi, path, cursor)) {
    const organizations = await readOrganizations(callApi, rows, 'org_id');
    const records = rows.map((row) => ({
      ...toVendorRecord('opportunity', row),
      title: row.title,
      amount: row.value,
      currency: row.currency,
      closeDate: row.expected_close_date,
      closesAt: row.status === 'open' ? null : row.close_time,
      status: row.status,
      lostReason: row.lost_reason,
      externalStageId: String(row.stage_id),
      externalContactId: row.person_id?.toString(),
      company: organizations.get(row.org_id)?.name,
    }));
    yield { records, position };
  }
}

export const collections = [
  { name: 'persons', step: 'contacts', readPages: readPersonPages },
  { name: 'leads', step: 'leads', readPages: readLeadPages },
  {
    name: 'deals',
    step: 'deals',
    readPages: (callApi, cursor) => readDealPages(callApi, '/api/v2/deals', cursor),
  },
  {
    name: 'archivedDeals',
    step: 'deals',
    readPages: (callApi, cursor) => readDealPages(callApi, '/api/v2/deals/archived', cursor),
  },
];

export async function getAccount(callApi) {
  const { data: user } = await callApi('/api/v1/users/me');
  return { id: String(user.company_id), name: user.company_name, currency: user.default_currency };
}

export async function listOwners(callApi) {
  const { data: users } = await callApi('/api/v1/users');
  return users.map(({ id, email }) => ({ externalId: String(id), email }));
}

export async function listStages(callApi) {
  const pipelines = await readAllRows(callApi, '/api/v2/pipelines');
  const stages = sortBy(await readAllRows(callApi, '/api/v2/stages'), ['order_nr']);

  return sortBy(pipelines, ['order_nr']).flatMap((pipeline) =>
    stages
      .filter((stage) => stage.pipeline_id === pipeline.id)
      .map(({ id, name, deal_probability: probability }) => ({
        externalId: String(id),
        name,
        status: 'open',
        probability: probability === DEFAULT_STAGE_PROBABILITY ? null : probability,
        pipelineId: String(pipeline.id),
        pipelineName: pipeline.name,
      })),
  );
}

export async function readContacts(callApi, externalIds) {
  const persons = await readRowsById(callApi, '/api/v2/persons', externalIds);
  return toContacts(callApi, [...persons.values()]);
}

async function findIdByEmail(callApi, recordType, email) {
  const personId = await findRowId(callApi, '/api/v2/persons', 'email', email);
  if (!personId || recordType === 'contact') {
    return personId?.toString();
  }
  const { data: leads } = await callApi('/api/v1/leads', { query: { person_id: personId } });
  return leads?.[0]?.id;
}

export async function findByEmails(callApi, recordType, emails) {
  const matches = [];
  for (const email of emails) {
    matches.push({ email, externalId: await findIdByEmail(callApi, recordType, email) });
  }
  return matches.filter((match) => match.externalId);
}
