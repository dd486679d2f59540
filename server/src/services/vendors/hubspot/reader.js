import { compact, sortBy } from 'es-toolkit';
import { ACCOUNT_PATH, OWNERS_PATH, PIPELINES_PATH } from './paths.js';
import { readContactPages } from './people.js';
import { readAssociatedIds, searchPages, toVendorRecord } from './search.js';

export { findByEmails, readContacts } from './people.js';

const ADDRESS_PROPERTIES = ['address', 'address2', 'city', 'state', 'zip', 'country'];
const COMPANY_PROPERTIES = ['name', 'domain', 'phone', ...ADDRESS_PROPERTIES];
const NOTE_PROPERTIES = ['hs_note_body', 'hs_timestamp'];
const DEAL_PROPERTIES = [
  'dealname',
  'amount',
  'deal_currency_code',
  'closedate',
  'dealstage',
  'closed_lost_reason',
  'hs_primary_associated_company',
];

async function* readCompanyPages(callApi, cursor) {
  const pages = searchPages(callApi, 'companies', COMPANY_PROPERTIES, cursor);
  for await (const { rows, position } of pages) {
    const records = rows.map((row) => ({
      ...toVendorRecord('company', row),
      name: row.properties.name,
      website: row.properties.domain,
      phone: row.properties.phone,
      address: compact(ADDRESS_PROPERTIES.map((name) => row.properties[name])).join(', '),
    }));
    yield { records, position };
  }
}

async function* readDealPages(callApi, cursor) {
  for await (const { rows, position } of searchPages(callApi, 'deals', DEAL_PROPERTIES, cursor)) {
    const contactIds = await readAssociatedIds(callApi, 'deals', 'contacts', rows);
    const records = rows.map((row) => ({
      ...toVendorRecord('opportunity', row),
      title: row.properties.dealname,
      amount: row.properties.amount,
      currency: row.properties.deal_currency_code,
      closesAt: row.properties.closedate,
      lostReason: row.properties.closed_lost_reason,
      externalStageId: row.properties.dealstage,
      externalContactId: contactIds.get(row.id),
      externalCompanyId: row.properties.hs_primary_associated_company,
    }));
    yield { records, position };
  }
}

async function* readNotePages(callApi, cursor) {
  for await (const { rows, position } of searchPages(callApi, 'notes', NOTE_PROPERTIES, cursor)) {
    const dealIds = await readAssociatedIds(callApi, 'notes', 'deals', rows);
    const contactIds = await readAssociatedIds(callApi, 'notes', 'contacts', rows);
    const companyIds = await readAssociatedIds(callApi, 'notes', 'companies', rows);
    const records = rows.map((row) => ({
      ...toVendorRecord('note', row),
      createdAt: new Date(row.properties.hs_timestamp ?? row.createdAt),
      html: row.properties.hs_note_body,
      parents: [
        { recordType: 'opportunity', externalId: dealIds.get(row.id) },
        { recordType: 'contact', externalId: contactIds.get(row.id) },
        { recordType: 'company', externalId: companyIds.get(row.id) },
      ],
    }));
    yield { records, position };
  }
}

export const collections = [
  { name: 'companies', step: 'companies', readPages: readCompanyPages },
  { name: 'contacts', step: 'contacts', readPages: readContactPages },
  { name: 'deals', step: 'deals', readPages: readDealPages },
  { name: 'notes', step: 'notes', readPages: readNotePages },
];

export async function getAccount(callApi) {
  const { portalId, companyCurrency } = await callApi(ACCOUNT_PATH);
  return { id: String(portalId), name: `Hub ID ${portalId}`, currency: companyCurrency };
}

export async function listOwners(callApi) {
  const owners = [];
  let after;
  do {
    const { results, paging } = await callApi(OWNERS_PATH, { query: { after } });
    owners.push(...results.map(({ id, email }) => ({ externalId: id, email })));
    after = paging?.next?.after;
  } while (after);
  return owners;
}

function getStageStatus({ isClosed, probability }) {
  if (isClosed !== 'true') {
    return 'open';
  }
  return Number(probability) === 1 ? 'won' : 'lost';
}

export async function listStages(callApi) {
  const { results: pipelines } = await callApi(PIPELINES_PATH);
  return sortBy(pipelines, ['displayOrder']).flatMap((pipeline) =>
    sortBy(pipeline.stages, ['displayOrder']).map(({ id, label, metadata }) => ({
      externalId: id,
      name: label,
      status: getStageStatus(metadata),
      probability: Number(metadata.probability) * 100,
      pipelineId: pipeline.id,
      pipelineName: pipeline.label,
    })),
  );
}
