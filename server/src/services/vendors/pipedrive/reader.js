import { sortBy } from 'es-toolkit';
import {
  readAllRows,
  readCursorPages,
  readOffsetPages,
  readOrganizations,
  toVendorRecord,
} from './lookups.js';
import { readLeadPages, readPersonPages } from './people.js';

export { findByEmails, readContacts } from './people.js';

const DEFAULT_STAGE_PROBABILITY = 100;

async function* readOrganizationPages(callApi, cursor) {
  const pages = readCursorPages(callApi, '/api/v2/organizations', cursor);
  for await (const { rows, position } of pages) {
    const records = rows.map((row) => ({
      ...toVendorRecord('company', row),
      name: row.name,
      website: row.website,
      address: row.address?.value,
    }));
    yield { records, position };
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
      externalCompanyId: row.org_id?.toString(),
      company: organizations.get(row.org_id)?.name,
    }));
    yield { records, position };
  }
}

async function* readNotePages(callApi, cursor) {
  for await (const { rows, position } of readOffsetPages(callApi, '/api/v1/notes', cursor)) {
    const records = rows.map((row) => ({
      ...toVendorRecord('note', row),
      html: row.content,
      parents: [
        { recordType: 'opportunity', externalId: row.deal_id?.toString() },
        { recordType: 'lead', externalId: row.lead_id },
        { recordType: 'contact', externalId: row.person_id?.toString() },
        { recordType: 'company', externalId: row.org_id?.toString() },
      ],
    }));
    yield { records, position };
  }
}

export const collections = [
  {
    name: 'organizations',
    step: 'companies',
    isInfrequent: true,
    readPages: readOrganizationPages,
  },
  // Leads come first, so that a person who only holds a lead does not also become a contact.
  { name: 'leads', step: 'leads', readPages: readLeadPages },
  { name: 'persons', step: 'contacts', readPages: readPersonPages },
  {
    name: 'deals',
    step: 'deals',
    readPages: (callApi, cursor) => readDealPages(callApi, '/api/v2/deals', cursor),
  },
  {
    name: 'archivedDeals',
    step: 'deals',
    isInfrequent: true,
    readPages: (callApi, cursor) => readDealPages(callApi, '/api/v2/deals/archived', cursor),
  },
  { name: 'notes', step: 'notes', isInfrequent: true, readPages: readNotePages },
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
