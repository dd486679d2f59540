import { Router } from 'express';
import { getBearerToken, requireAccount } from './accounts.js';
import {
  buildDealRow,
  buildLeadRow,
  buildPersonRow,
  getOrganizationId,
  parseBody,
} from './pipedriveRows.js';
import { SalesAccount, VALIDATION_MESSAGE } from './salesAccount.js';

const STAGES = ['Qualified', 'Demo Scheduled', 'Proposal Made', 'Negotiations Started'].map(
  (name, index) => ({ id: String(index + 1), name, probability: 100 }),
);

function buildFailure(status, error, headers) {
  return { status, headers, body: { success: false, error } };
}

const FAILURES = {
  unauthorized: buildFailure(401, 'Invalid token: access token is invalid'),
  burst_limit: buildFailure(429, 'Request over limit', {
    'x-ratelimit-remaining': '0',
    'x-ratelimit-reset': '1',
  }),
  quota: buildFailure(429, 'Daily request budget exceeded', {
    'x-ratelimit-remaining': '79',
    'x-ratelimit-reset': '2',
  }),
  outage: buildFailure(503, 'Service unavailable'),
};

function listDealRows(account, isArchived) {
  const deals = account.opportunities.filter((deal) => Boolean(deal.isArchived) === isArchived);
  return deals.map((deal) => buildDealRow(account, deal));
}

const ROW_LISTER_BY_PATH = {
  '/persons': (account) => account.listPeople().map((person) => buildPersonRow(account, person)),
  '/deals': (account) => listDealRows(account, false),
  '/deals/archived': (account) => listDealRows(account, true),
  '/organizations': (account) =>
    account.organizationNames.map((name, index) => ({ id: index + 1, name })),
  '/pipelines': () => [{ id: 1, name: 'Sales', order_nr: 1 }],
  '/stages': ({ stages }) =>
    stages.map(({ id, name, probability }) => ({
      id: Number(id),
      name,
      order_nr: Number(id),
      pipeline_id: 1,
      deal_probability: probability,
    })),
};

function sendData(response, data, additionalData) {
  response.json({ success: true, data, additional_data: additionalData });
}

function sendError(response, status, error) {
  response.status(status).json({ success: false, error });
}

function filterRows(rows, { updated_since: since = '', ids, person_id: personId }) {
  return rows
    .filter((row) => !since || row.update_time >= since)
    .filter((row) => !ids || ids.split(',').includes(String(row.id)))
    .filter((row) => !personId || row.person_id === Number(personId));
}

function listRows({ account, path, query }, response) {
  if (query.updated_since?.includes('.')) {
    sendError(response, 400, 'updated_since: This value is not a valid datetime.');
    return;
  }
  const rows = filterRows(ROW_LISTER_BY_PATH[path](account), query).filter(
    (row) => row.id > Number(query.cursor ?? 0),
  );
  const pageRows = rows.slice(0, query.limit ?? 100);
  const nextCursor = pageRows.length < rows.length ? String(pageRows.at(-1).id) : null;
  sendData(response, pageRows, { next_cursor: nextCursor });
}

function searchRows({ account, params, query }, response) {
  const rows = ROW_LISTER_BY_PATH[`/${params.collection}`](account).filter((row) => {
    const values = query.fields === 'email' ? row.emails.map(({ value }) => value) : [row.name];
    return values.some((value) => value.toLowerCase() === query.term.toLowerCase());
  });
  sendData(response, { items: rows.map(({ id }) => ({ result_score: 1, item: { id } })) });
}

function sendRowById(response, rows, id) {
  const row = rows.find((candidate) => String(candidate.id) === id);
  if (row) {
    sendData(response, row);
  } else {
    sendError(response, 404, 'Not found');
  }
}

function saveRow({ account, params, body }, response) {
  const isDeal = params.collection === 'deals';
  const record = (isDeal ? account.opportunities : account.listPeople()).find(
    ({ id }) => String(id) === params.id,
  );
  const values = parseBody(account, body);

  if (params.id && !record) {
    sendError(response, 404, 'Not found');
  } else if (
    [body.value, body.person_id, body.stage_id].some((value) => typeof value === 'string')
  ) {
    sendError(response, 400, 'This value should be of type numeric.');
  } else if (account.violatesRule(values)) {
    sendError(response, 400, VALIDATION_MESSAGE);
  } else {
    const savedRecord = account.writeRecord(isDeal ? 'opportunities' : 'contacts', record, values);
    sendData(response, (isDeal ? buildDealRow : buildPersonRow)(account, savedRecord));
  }
}

function listLeadRows(account) {
  return account.leads.map((lead) => buildLeadRow(account, lead));
}

function listLeads({ account, query }, response) {
  const rows = filterRows(listLeadRows(account), query);
  const start = Number(query.start ?? 0);
  const limit = Number(query.limit ?? 100);
  const pagination = { start, limit, more_items_in_collection: start + limit < rows.length };
  sendData(response, rows.slice(start, start + limit), { pagination });
}

/** A lead's details are its person's, so a patch has nothing more to store. */
function sendLead({ account, params }, response) {
  sendRowById(response, listLeadRows(account), params.id);
}

function createLead({ account, body }, response) {
  const person = account.listPeople().find(({ id }) => id === body.person_id);
  account.leads.push(person);
  sendData(response.status(201), buildLeadRow(account, person));
}

function describeUser({ account }, response) {
  const { id, name, currency } = account;
  sendData(response, { company_id: Number(id), company_name: name, default_currency: currency });
}

const version1Router = Router()
  .get('/users/me', describeUser)
  .get('/users', ({ account }, response) => sendData(response, account.owners))
  .get('/leads', listLeads)
  .post('/leads', createLead)
  .get('/leads/:id', sendLead)
  .patch('/leads/:id', sendLead);

const version2Router = Router()
  .get(Object.keys(ROW_LISTER_BY_PATH), listRows)
  .get('/:collection/search', searchRows)
  .get('/persons/:id', ({ account, params }, response) =>
    sendRowById(response, ROW_LISTER_BY_PATH['/persons'](account), params.id),
  )
  .post('/organizations', ({ account, body }, response) =>
    sendData(response, { id: getOrganizationId(account, body.name) }),
  )
  .post('/:collection', saveRow)
  .patch('/:collection/:id', saveRow);

export const pipedriveMock = {
  name: 'Pipedrive',
  apiPath: '/api',
  usesBasicAuth: true,
  createAccount: () => Object.assign(new SalesAccount(STAGES), { organizationNames: [] }),
  buildTokenResponse: (tokens, apiUrl) => ({ ...tokens, expires_in: 3599, api_domain: apiUrl }),
  createApiRouter: (accounts) =>
    Router()
      .use(
        requireAccount(
          accounts,
          FAILURES,
          (request) => request.get('x-api-token') ?? getBearerToken(request),
        ),
      )
      .use('/v1', version1Router)
      .use('/v2', version2Router),
};
