import { pick } from 'es-toolkit';
import { Router } from 'express';
import { requireAccount } from './accounts.js';
import { SalesAccount, VALIDATION_MESSAGE } from './salesAccount.js';
import {
  COLLECTION_BY_OBJECT,
  formatId,
  parseId,
  parseRow,
  ROW_LISTER_BY_OBJECT,
} from './salesforceRows.js';

const API_PATH = '/services/data/v68.0';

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

/** Understands only the SOQL that Tercet sends. Rows are stored in the order that it asks for. */
function sendQueryPage({ account }, response, { soql, offset }) {
  const [, selection, objectName, filter] = soql.match(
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

  const nextOffset = offset + PAGE_SIZE;
  const done = nextOffset >= rows.length;
  const locator = Buffer.from(JSON.stringify({ soql, offset: nextOffset })).toString('base64url');
  response.json({
    totalSize: rows.length,
    done,
    nextRecordsUrl: done ? undefined : `${API_PATH}/query/${locator}`,
    records: rows.slice(offset, nextOffset).map((row) => pick(row, fields)),
  });
}

function saveRow(account, row) {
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

  const { id } = account.writeRecord(collectionName, record, parseRow(row));
  return { id: formatId(objectName, id), success: true, errors: [] };
}

function saveCollection({ account, body }, response) {
  response.json(body.records.map((row) => saveRow(account, row)));
}

function describeOrganization({ account }, response) {
  const features = {
    defaultCurrencyIsoCode: account.isMultiCurrency ? null : account.currency,
    multiCurrency: account.isMultiCurrency,
  };
  response.json({ orgId: `00D${account.id}`, name: account.name, features });
}

export const salesforceMock = {
  name: 'Salesforce',
  apiPath: API_PATH,
  requiresPkce: true,
  createAccount: () => new SalesAccount(STAGES),
  buildTokenResponse: (tokens, apiUrl) => ({ ...tokens, instance_url: apiUrl }),
  createApiRouter: (accounts) =>
    Router()
      .use(requireAccount(accounts, FAILURES))
      .get('/connect/organization', describeOrganization)
      .get('/query', (request, response) =>
        sendQueryPage(request, response, { soql: request.query.q, offset: 0 }),
      )
      .get('/query/:locator', (request, response) =>
        sendQueryPage(
          request,
          response,
          JSON.parse(Buffer.from(request.params.locator, 'base64url')),
        ),
      )
      .post('/composite/sobjects', saveCollection)
      .patch('/composite/sobjects', saveCollection),
};
