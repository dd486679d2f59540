import { sortBy } from 'es-toolkit';
import {
  ACCOUNT_PATH,
  CONTACTS_PATH,
  DEAL_CONTACTS_PATH,
  DEALS_PATH,
  OWNERS_PATH,
  PIPELINES_PATH,
} from './paths.js';

const PAGE_SIZE = 200;

const CONTACT_SEARCH = {
  path: CONTACTS_PATH,
  modifiedProperty: 'lastmodifieddate',
  properties: [
    'firstname',
    'lastname',
    'email',
    'phone',
    'company',
    'lifecyclestage',
    'hs_lead_status',
    'hubspot_owner_id',
  ],
};

const DEAL_SEARCH = {
  path: DEALS_PATH,
  modifiedProperty: 'hs_lastmodifieddate',
  properties: [
    'dealname',
    'amount',
    'deal_currency_code',
    'closedate',
    'dealstage',
    'closed_lost_reason',
    'hubspot_owner_id',
  ],
};

const LEAD_LIFECYCLE_STAGES = ['lead', 'marketingqualifiedlead', 'salesqualifiedlead'];

const LEAD_STATUS_BY_HUBSPOT_STATUS = new Map([
  ['ATTEMPTED_TO_CONTACT', 'contacted'],
  ['CONNECTED', 'contacted'],
  ['IN_PROGRESS', 'contacted'],
  ['OPEN_DEAL', 'qualified'],
  ['UNQUALIFIED', 'disqualified'],
]);

function toVendorRecord(recordType, row) {
  return {
    recordType,
    externalId: row.id,
    externalOwnerId: row.properties.hubspot_owner_id,
    createdAt: new Date(row.createdAt),
    modifiedAt: new Date(row.updatedAt),
  };
}

function toContact(row) {
  const { firstname, lastname, email, phone, company } = row.properties;
  const name = [firstname, lastname].join(' ');
  return { ...toVendorRecord('contact', row), name, email, phone, company };
}

function toLead(row) {
  const { firstname: firstName, lastname: lastName, email, phone, company } = row.properties;
  const status = LEAD_STATUS_BY_HUBSPOT_STATUS.get(row.properties.hs_lead_status);
  return { ...toVendorRecord('lead', row), firstName, lastName, email, phone, company, status };
}

function toOpportunity(row, associations) {
  const [contact] = associations.find(({ from }) => from.id === row.id)?.to ?? [];
  return {
    ...toVendorRecord('opportunity', row),
    title: row.properties.dealname,
    amount: row.properties.amount,
    currency: row.properties.deal_currency_code,
    closesAt: row.properties.closedate,
    lostReason: row.properties.closed_lost_reason,
    externalStageId: row.properties.dealstage,
    externalContactId: contact?.toObjectId.toString(),
  };
}

/**
 * Each page is a new search that starts after the last id. That avoids the cap of 10,000 results
 * for one search, also when more records than that share one modification time.
 */
async function* searchPages(callApi, { path, modifiedProperty, properties }, { since, position }) {
  const sinceFilters = since
    ? [{ propertyName: modifiedProperty, operator: 'GTE', value: String(Date.parse(since)) }]
    : [];
  let lastId = position ?? '0';

  while (lastId) {
    const idFilter = { propertyName: 'hs_object_id', operator: 'GT', value: lastId };
    const { results, paging } = await callApi(`${path}/search`, {
      method: 'POST',
      json: {
        filterGroups: [{ filters: [idFilter, ...sinceFilters] }],
        sorts: [{ propertyName: 'hs_object_id', direction: 'ASCENDING' }],
        properties,
        limit: PAGE_SIZE,
      },
    });
    if (results.length === 0) {
      return;
    }
    yield results;
    lastId = paging?.next ? results.at(-1).id : null;
  }
}

/** A HubSpot contact is a lead while its lifecycle stage says so. */
async function* readContactPages(callApi, cursor) {
  for await (const rows of searchPages(callApi, CONTACT_SEARCH, cursor)) {
    const records = rows.map((row) =>
      LEAD_LIFECYCLE_STAGES.includes(row.properties.lifecyclestage) ? toLead(row) : toContact(row),
    );
    yield { records, position: rows.at(-1).id };
  }
}

async function* readDealPages(callApi, cursor) {
  for await (const rows of searchPages(callApi, DEAL_SEARCH, cursor)) {
    const { results: associations } = await callApi(`${DEAL_CONTACTS_PATH}/batch/read`, {
      method: 'POST',
      json: { inputs: rows.map(({ id }) => ({ id })) },
    });
    yield {
      records: rows.map((row) => toOpportunity(row, associations)),
      position: rows.at(-1).id,
    };
  }
}

export const collections = [
  { name: 'contacts', step: 'contacts', readPages: readContactPages },
  { name: 'deals', step: 'deals', readPages: readDealPages },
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

async function readContactRows(callApi, ids, idProperty) {
  const { results } = await callApi(`${CONTACTS_PATH}/batch/read`, {
    method: 'POST',
    json: { inputs: ids.map((id) => ({ id })), idProperty, properties: CONTACT_SEARCH.properties },
  });
  return results;
}

export async function readContacts(callApi, externalIds) {
  const rows = await readContactRows(callApi, externalIds);
  return rows.map(toContact);
}

export async function findByEmails(callApi, _recordType, emails) {
  const rows = await readContactRows(callApi, emails, 'email');
  return rows.map(toContact);
}
