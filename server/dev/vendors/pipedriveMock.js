import { Router } from 'express';
import { getBearerToken, requireAccount } from './accounts.js';
import {
  LIST_BY_PATH,
  listLeads,
  listNotes,
  listRows,
  searchRows,
  sendData,
  sendError,
} from './pipedriveLists.js';
import {
  buildDealRow,
  buildLeadRow,
  buildPersonRow,
  formatLeadId,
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
  forbidden: buildFailure(403, 'Scope and URL mismatch'),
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

// The `x-token-cost` of each read in Pipedrive's OpenAPI files. The first match applies.
const READ_COSTS = [
  [/^\/v1\/(users\/me|leads\/.+)$/, 2],
  [/^\/v1\/|\/(search|archived)$/, 20],
  [/\/(pipelines|stages)$/, 5],
  [/\/\d+$/, 1],
  [/^\/v2\//, 10],
];

function countReadTokens({ account, method, path }, _response, next) {
  if (method === 'GET') {
    account.usedTokenCount += READ_COSTS.find(([pattern]) => pattern.test(path))[1];
  }
  next();
}

function sendPerson({ account, params }, response) {
  const person = account.listPeople().find(({ id }) => String(id) === params.id);
  if (person) {
    sendData(response, buildPersonRow(account, person));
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
  } else if (record?.isReadOnly) {
    sendError(response, 403, 'You do not have permissions to do this.');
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

/** A lead's details are its person's, so a patch stores only `is_archived`. */
function updateLead({ account, params, body }, response) {
  const lead = account.leads.find(({ id }) => formatLeadId(id) === params.id);
  if (lead) {
    lead.isArchived = body.is_archived ?? lead.isArchived;
    sendData(response, buildLeadRow(account, lead));
  } else {
    sendError(response, 404, 'Not found');
  }
}

function createLead({ account, body }, response) {
  const person = account.listPeople().find(({ id }) => id === body.person_id);
  account.leads.push(Object.assign(person, { leadCreatedAt: new Date() }));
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
  .patch('/leads/:id', updateLead)
  .get('/notes', listNotes);

const version2Router = Router()
  .get(Object.keys(LIST_BY_PATH), listRows)
  .get('/:collection/search', searchRows)
  .get('/persons/:id', sendPerson)
  .post('/organizations', ({ account, body }, response) =>
    sendData(response, { id: account.addRecord('companies', { name: body.name }).id }),
  )
  .post('/:collection', saveRow)
  .patch('/:collection/:id', saveRow);

export const pipedriveMock = {
  name: 'Pipedrive',
  apiPath: '/api',
  usesBasicAuth: true,
  createAccount: () => new SalesAccount(STAGES),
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
      .use(countReadTokens)
      .use('/v1', version1Router)
      .use('/v2', version2Router),
};
