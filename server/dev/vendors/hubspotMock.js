import { partition } from 'es-toolkit';
import { Router } from 'express';
import { requireAccount } from './accounts.js';
import { buildRow, CLOSED_STAGES, listPropertyNames, parseInput } from './hubspotRows.js';
import { SalesAccount, VALIDATION_MESSAGE } from './salesAccount.js';

const MAX_SEARCH_RESULT_COUNT = 10_000;
const MAX_SEARCH_PAGE_SIZE = 200;

const STAGES = [
  { id: 'appointmentscheduled', name: 'Appointment Scheduled', probability: 10 },
  { id: 'presentationscheduled', name: 'Demo Scheduled', probability: 40 },
  { id: 'decisionmakerboughtin', name: 'Proposal Sent', probability: 80 },
  { id: 'contractsent', name: 'Contract Sent', probability: 90 },
];

function buildError(category, message, context) {
  return { status: 'error', category, message, context };
}

function buildRateLimit(policyName, message) {
  return { status: 429, body: { status: 'error', errorType: 'RATE_LIMIT', policyName, message } };
}

const FAILURES = {
  unauthorized: {
    status: 401,
    body: buildError('EXPIRED_AUTHENTICATION', 'The token used to make this call is not valid.'),
  },
  forbidden: {
    status: 403,
    body: buildError('MISSING_SCOPES', "This app hasn't been granted all required scopes."),
  },
  burst_limit: buildRateLimit('SECONDLY', 'You have reached your secondly limit.'),
  quota: buildRateLimit('DAILY', 'You have reached your daily limit.'),
  outage: { status: 502, body: { status: 'error', message: 'Bad gateway' } },
};

const COLLECTION_BY_OBJECT = {
  companies: 'companies',
  contacts: 'contacts',
  deals: 'opportunities',
  notes: 'notes',
};

function listObjects({ account, params }) {
  const collectionName = COLLECTION_BY_OBJECT[params.objectType];
  return collectionName === 'contacts' ? account.listPeople() : account[collectionName];
}

function searchObjects(request, response) {
  const { filterGroups, properties, limit, after = 0 } = request.body;
  const nextOffset = Number(after) + limit;
  const modifiedProperty =
    request.params.objectType === 'contacts' ? 'lastmodifieddate' : 'hs_lastmodifieddate';
  const fieldByProperty = { hs_object_id: 'id', [modifiedProperty]: 'modifiedAt' };
  const [{ filters }] = filterGroups;

  const hasValidProperties = filters.every(({ propertyName }) => propertyName in fieldByProperty);
  if (!hasValidProperties || limit > MAX_SEARCH_PAGE_SIZE || nextOffset > MAX_SEARCH_RESULT_COUNT) {
    response
      .status(400)
      .json(buildError('VALIDATION_ERROR', 'There was a problem with the request.'));
    return;
  }

  const records = listObjects(request).filter((record) =>
    filters.every(({ propertyName, operator, value }) => {
      const difference = record[fieldByProperty[propertyName]] - Number(value);
      return operator === 'GT' ? difference > 0 : difference >= 0;
    }),
  );
  response.json({
    total: records.length,
    results: records
      .slice(after, nextOffset)
      .map((record) => buildRow(request.account, record, properties)),
    paging: nextOffset < records.length ? { next: { after: String(nextOffset) } } : undefined,
  });
}

/** HubSpot does not keep the input order, so the results are reversed. */
function sendBatchResponse(response, outcomes) {
  const [errors, results] = partition(outcomes, (outcome) => outcome.status === 'error');
  const errorFields = errors.length > 0 && { numErrors: errors.length, errors };
  response
    .status(errorFields ? 207 : 200)
    .json({ status: 'COMPLETE', results: results.reverse(), ...errorFields });
}

function buildNotFoundError(id) {
  return buildError(
    'OBJECT_NOT_FOUND',
    'Could not get some objects, they may be deleted or not exist.',
    { ids: [id] },
  );
}

function readBatch(request, response) {
  const { inputs, idProperty = 'id', properties } = request.body;
  const records = listObjects(request);
  const outcomes = inputs.map(({ id }) => {
    const record = records.find((candidate) => String(candidate[idProperty]) === id.toLowerCase());
    return record ? buildRow(request.account, record, properties) : buildNotFoundError(id);
  });
  sendBatchResponse(response, outcomes);
}

function createObject({ account, params }, input) {
  const { objectWriteTraceId, properties } = input;
  const context = { objectWriteTraceId: [objectWriteTraceId] };
  const values = parseInput(input);

  if (values.email && account.listPeople().some(({ email }) => email === values.email)) {
    return buildError('CONFLICT', 'Contact already exists.', context);
  }
  if (account.violatesRule(values) || (account.requiresOwner && !values.ownerId)) {
    return buildError('VALIDATION_ERROR', VALIDATION_MESSAGE, context);
  }

  const isLead =
    params.objectType === 'contacts' && (properties.lifecyclestage ?? 'lead') === 'lead';
  const collectionName = isLead ? 'leads' : COLLECTION_BY_OBJECT[params.objectType];
  const record = account.writeRecord(collectionName, null, values);
  return { ...buildRow(account, record), objectWriteTraceId };
}

function createBatch(request, response) {
  sendBatchResponse(
    response,
    request.body.inputs.map((input) => createObject(request, input)),
  );
}

/** Unlike a batch create, a batch update fails as a whole for one invalid value. */
function updateBatch(request, response) {
  const { account, params, body } = request;
  if (body.inputs.some((input) => account.violatesRule(input.properties))) {
    response.status(400).json(buildError('VALIDATION_ERROR', VALIDATION_MESSAGE));
    return;
  }

  const collectionName = COLLECTION_BY_OBJECT[params.objectType];
  const outcomes = body.inputs.map((input) => {
    const record = listObjects(request).find(({ id }) => String(id) === input.id);
    return record
      ? buildRow(account, account.writeRecord(collectionName, record, parseInput(input)))
      : buildNotFoundError(input.id);
  });
  sendBatchResponse(response, outcomes);
}

function readAssociations({ account, params, body }, response) {
  const records = listObjects({ account, params });
  const outcomes = body.inputs.map(({ id }) => {
    const record = records.find((candidate) => candidate.id === Number(id)) ?? {};
    const toObjectId = {
      companies: record.companyId,
      contacts: record.contactId ?? record.leadId,
      deals: record.opportunityId,
    }[params.toType];
    return toObjectId ? { from: { id }, to: [{ toObjectId }] } : buildNotFoundError(id);
  });
  sendBatchResponse(response, outcomes);
}

function listPipelines({ account }, response) {
  const stages = [...account.stages, ...CLOSED_STAGES].map((stage, displayOrder) => ({
    id: stage.id,
    label: stage.name,
    displayOrder,
    metadata: {
      isClosed: String('status' in stage),
      probability: (stage.probability / 100).toFixed(1),
    },
  }));
  response.json({ results: [{ id: 'default', label: 'Sales Pipeline', displayOrder: 0, stages }] });
}

function describeAccount({ account }, response) {
  response.json({ portalId: Number(account.id), companyCurrency: account.currency });
}

function listProperties({ account }, response) {
  response.json({ results: listPropertyNames(account).map((name) => ({ name })) });
}

function listOwners({ account }, response) {
  response.json({ results: account.owners.map(({ id, email }) => ({ id: String(id), email })) });
}

export const hubspotMock = {
  name: 'HubSpot',
  apiPath: '/hubspot',
  createAccount: () => new SalesAccount(STAGES),
  buildTokenResponse: (tokens) => ({ ...tokens, expires_in: 1800 }),
  createApiRouter: (accounts) =>
    Router()
      .use(requireAccount(accounts, FAILURES))
      .get('/account-info/2026-09/details', describeAccount)
      .get('/crm/owners/2026-09', listOwners)
      .get('/crm/properties/2026-09/contacts', listProperties)
      .get('/crm/pipelines/2026-09/deals', listPipelines)
      .post('/crm/objects/2026-09/:objectType/search', searchObjects)
      .post('/crm/objects/2026-09/:objectType/batch/read', readBatch)
      .post('/crm/objects/2026-09/:objectType/batch/create', createBatch)
      .post('/crm/objects/2026-09/:objectType/batch/update', updateBatch)
      .post('/crm/associations/2026-09/:objectType/:toType/batch/read', readAssociations),
};
