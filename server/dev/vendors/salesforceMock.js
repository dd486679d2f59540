import { escape, pick } from 'es-toolkit';
import { Router, text as parseTextBody } from 'express';
import { generateSerial, requireAccount } from './accounts.js';
import { SalesAccount, VALIDATION_MESSAGE } from './salesAccount.js';
import {
  COLLECTION_BY_OBJECT,
  formatId,
  parseId,
  parseRow,
  ROW_LISTER_BY_OBJECT,
} from './salesforceRows.js';
import { convertLead, readElement } from './salesforceSoap.js';

const API_PATH = '/services';
const REST_PATH = '/data/v68.0';

// Salesforce may return as few as 200 of its default 2,000 records.
const PAGE_SIZE = 200;

const STAGES = Object.entries({
  Prospecting: 10,
  'Needs Analysis': 20,
  'Proposal/Price Quote': 75,
  'Negotiation/Review': 90,
}).map(([name, probability]) => ({ id: name, name, probability }));

const REQUIRED_FIELDS_BY_OBJECT = {
  Lead: ['LastName', 'Company'],
  Contact: ['LastName'],
  Opportunity: ['Name', 'StageName', 'CloseDate'],
};

function buildFailure(status, errorCode, message) {
  return { status, body: [{ errorCode, message }] };
}

const FAILURES = {
  unauthorized: buildFailure(401, 'INVALID_SESSION_ID', 'Session expired or invalid'),
  forbidden: buildFailure(
    403,
    'INSUFFICIENT_ACCESS',
    'You do not have the level of access necessary.',
  ),
  quota: buildFailure(403, 'REQUEST_LIMIT_EXCEEDED', 'TotalRequests Limit exceeded.'),
  outage: buildFailure(503, 'SERVER_UNAVAILABLE', 'Server temporarily unavailable'),
};

function matchesCondition(row, condition) {
  const [, field, operator, operand] = condition.match(/^(\w+) (=|>=|>|IN) (.+)$/);
  const texts = [...operand.matchAll(/'((?:\\.|[^'\\])*)'/g)].map(([, text]) =>
    text.replace(/\\(.)/g, '$1').toLowerCase(),
  );
  const value = String(row[field]);

  return {
    '=': value.toLowerCase() === (texts[0] ?? operand),
    '>': value.toLowerCase() > texts[0],
    '>=': Date.parse(value) >= Date.parse(operand),
    IN: texts.includes(value.toLowerCase()),
  }[operator];
}

function sendPage(account, response, rows) {
  const done = rows.length <= PAGE_SIZE;
  const locator = String(generateSerial());
  if (!done) {
    account.rowsByLocator.set(locator, rows.slice(PAGE_SIZE));
  }
  response.json({
    done,
    nextRecordsUrl: done ? undefined : `${API_PATH}${REST_PATH}/query/${locator}`,
    records: rows.slice(0, PAGE_SIZE),
  });
}

/** Understands only the SOQL that Tercet sends. Rows are stored in the order that it asks for. */
function runQuery({ account, query }, response) {
  const [, selection, objectName, filter] = query.q.match(
    /^SELECT (.+) FROM (\w+)(?: WHERE (.+?))?(?: ORDER BY \w+)?$/,
  );
  const fields = selection.split(', ').map((field) => field.split('.')[0]);
  const conditions = filter?.split(' AND ') ?? [];
  const rows = ROW_LISTER_BY_OBJECT[objectName](account).filter((row) =>
    conditions.every((condition) => matchesCondition(row, condition)),
  );

  const unknownField = rows.length > 0 && fields.find((field) => !(field in rows[0]));
  if (unknownField) {
    response
      .status(400)
      .json([{ errorCode: 'INVALID_FIELD', message: `No such column '${unknownField}'` }]);
    return;
  }

  sendPage(
    account,
    response,
    rows.map((row) => pick(row, fields)),
  );
}

function sendNextPage({ account, params }, response) {
  sendPage(account, response, account.rowsByLocator.get(params.locator));
}

function sendNoteContent({ account, params }, response) {
  const { body } = account.notes.find(({ id }) => id === parseId(params.id));
  response.type('application/octetstream').send(`<p>${escape(body)}</p>`);
}

/** The standard contact duplicate rule also matches leads, and blocks unless the caller allows it. */
function violatesDuplicateRule({ account, headers }, row) {
  return (
    row.attributes.type === 'Contact' &&
    headers['sforce-duplicate-rule-header'] !== 'allowSave=true' &&
    account.leads.some((lead) => !lead.conversion && lead.email && lead.email === row.Email)
  );
}

function saveRow(request, row) {
  const { account } = request;
  const objectName = row.attributes.type;
  const collectionName = COLLECTION_BY_OBJECT[objectName];
  const record = account[collectionName].find(({ id }) => id === parseId(row.id));
  const buildRejection = (statusCode, message) => ({
    success: false,
    errors: [{ statusCode, message, fields: [] }],
  });

  if (row.id && !record) {
    return buildRejection('ENTITY_IS_DELETED', 'entity is deleted');
  }
  const missingFields = REQUIRED_FIELDS_BY_OBJECT[objectName].filter(
    (field) => (!record || field in row) && !row[field],
  );
  if (missingFields.length > 0) {
    return buildRejection(
      'REQUIRED_FIELD_MISSING',
      `Required fields are missing: [${missingFields}]`,
    );
  }
  if (account.violatesRule(row)) {
    return buildRejection('FIELD_CUSTOM_VALIDATION_EXCEPTION', VALIDATION_MESSAGE);
  }
  if (violatesDuplicateRule(request, row)) {
    return buildRejection('DUPLICATES_DETECTED', 'Use one of these records?');
  }

  const runsAssignmentRule = objectName === 'Lead' && request.get('sforce-auto-assign') !== 'FALSE';
  const ownerId = runsAssignmentRule ? account.assignmentRuleOwnerId : undefined;
  const { id } = account.writeRecord(collectionName, record, { ...parseRow(row), ownerId });
  return { id: formatId(objectName, id), success: true, errors: [] };
}

function saveCollection(request, response) {
  response.json(request.body.records.map((row) => saveRow(request, row)));
}

function describeOrganization({ account }, response) {
  const features = {
    defaultCurrencyIsoCode: account.isMultiCurrency ? null : account.currency,
    multiCurrency: account.isMultiCurrency,
  };
  response.json({ orgId: `00D${account.id}`, name: account.name, features });
}

const restRouter = Router()
  .get('/connect/organization', describeOrganization)
  .get('/query', runQuery)
  .get('/query/:locator', sendNextPage)
  .get('/sobjects/ContentVersion/:id/VersionData', sendNoteContent)
  .post('/composite/sobjects', saveCollection)
  .patch('/composite/sobjects', saveCollection);

export const salesforceMock = {
  name: 'Salesforce',
  apiPath: API_PATH,
  requiresPkce: true,
  createAccount: () =>
    Object.assign(new SalesAccount(STAGES, { hasSeparateLeads: true }), {
      rowsByLocator: new Map(),
    }),
  buildTokenResponse: (tokens, apiUrl) => ({ ...tokens, instance_url: apiUrl }),
  createApiRouter: (accounts) =>
    Router()
      .use(REST_PATH, requireAccount(accounts, FAILURES), restRouter)
      .post(
        '/Soap/u/68.0',
        parseTextBody({ type: 'text/xml' }),
        requireAccount(accounts, FAILURES, ({ body }) => readElement(body, 'sessionId')),
        convertLead,
      ),
};
