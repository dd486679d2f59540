import {
  buildDealRow,
  buildLeadRow,
  buildNoteRow,
  buildOrganizationRow,
  buildPersonRow,
  getLeadModifiedAt,
} from './pipedriveRows.js';

const DEFAULT_PAGE_SIZE = 100;

export function sendData(response, data, additionalData) {
  response.json({ success: true, data, additional_data: additionalData });
}

export function sendError(response, status, error) {
  response.status(status).json({ success: false, error });
}

function listDeals(account, isArchived) {
  return account.opportunities.filter((deal) => Boolean(deal.isArchived) === isArchived);
}

function buildStageRow(_account, { id, name, probability }) {
  return {
    id: Number(id),
    name,
    order_nr: Number(id),
    pipeline_id: 1,
    deal_probability: probability,
  };
}

export const LIST_BY_PATH = {
  '/persons': { listRecords: (account) => account.listPeople(), buildRow: buildPersonRow },
  '/deals': { listRecords: (account) => listDeals(account, false), buildRow: buildDealRow },
  '/deals/archived': { listRecords: (account) => listDeals(account, true), buildRow: buildDealRow },
  '/organizations': { listRecords: (account) => account.companies, buildRow: buildOrganizationRow },
  '/pipelines': {
    listRecords: () => [{ id: 1 }],
    buildRow: (_account, { id }) => ({ id, name: 'Sales', order_nr: 1 }),
  },
  '/stages': { listRecords: (account) => account.stages, buildRow: buildStageRow },
};

function filterRecords(records, query, getModifiedAt = (record) => record.modifiedAt) {
  const since = new Date(query.updated_since ?? 0);
  const ids = new Set((query.ids ?? query.person_id)?.split(',').map(Number));
  return records
    .filter((record) => ids.size === 0 || ids.has(record.id))
    .filter((record) => !query.updated_since || getModifiedAt(record) >= since);
}

export function listRows({ account, path, query }, response) {
  if (query.updated_since?.includes('.')) {
    sendError(response, 400, 'updated_since: This value is not a valid datetime.');
    return;
  }
  if (query.include_fields === 'marketing_status' && !account.hasOptOutField) {
    sendError(response, 400, 'include_fields: The marketing app is not enabled.');
    return;
  }

  const { listRecords, buildRow } = LIST_BY_PATH[path];
  const records = filterRecords(listRecords(account), query).filter(
    (record) => record.id > Number(query.cursor ?? 0),
  );
  const page = records.slice(0, query.limit ?? DEFAULT_PAGE_SIZE);
  const nextCursor = page.length < records.length ? String(page.at(-1).id) : null;
  const rows = page.map((record) => buildRow(account, record, query));
  sendData(response, rows, { next_cursor: nextCursor });
}

function sendOffsetPage({ account, query }, response, records, buildRow) {
  const start = Number(query.start ?? 0);
  const limit = Number(query.limit ?? DEFAULT_PAGE_SIZE);
  const pagination = { start, limit, more_items_in_collection: start + limit < records.length };
  const rows = records.slice(start, start + limit).map((record) => buildRow(account, record));
  sendData(response, rows, { pagination });
}

export function listLeads(request, response) {
  const { account, query } = request;
  const leads = filterRecords(account.leads, query, getLeadModifiedAt).filter(
    (lead) => !lead.isArchived && (!lead.conversion || query.converted === 'true'),
  );
  sendOffsetPage(request, response, leads, buildLeadRow);
}

export function listNotes(request, response) {
  sendOffsetPage(
    request,
    response,
    filterRecords(request.account.notes, request.query),
    buildNoteRow,
  );
}

export function searchRows({ account, params, query }, response) {
  const records = LIST_BY_PATH[`/${params.collection}`].listRecords(account).filter((record) => {
    const values = query.fields === 'email' ? [record.email, record.secondaryEmail] : [record.name];
    return values.some((value) => value?.toLowerCase() === query.term.toLowerCase());
  });
  sendData(response, { items: records.map(({ id }) => ({ result_score: 1, item: { id } })) });
}
