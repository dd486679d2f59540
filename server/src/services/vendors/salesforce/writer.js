import { splitFullName } from '../../core/people/personNames.js';
import { MISSING_VALUE, OBJECT_BY_RECORD_TYPE } from './soql.js';

// JSON leaves out an undefined value, so a field that is not in `changes` is not written.

function fillRequiredValue(value) {
  return value === undefined ? undefined : value || MISSING_VALUE;
}

function buildLeadFields({ externalId, record, changes }) {
  const { lastName, company } = externalId ? changes : record;
  return {
    FirstName: changes.firstName,
    LastName: fillRequiredValue(lastName),
    Company: fillRequiredValue(company),
    Email: changes.email,
    Phone: changes.phone,
  };
}

function buildContactFields({ changes }) {
  const { firstName, lastName } = changes.name ? splitFullName(changes.name) : {};
  return { FirstName: firstName, LastName: lastName, Email: changes.email, Phone: changes.phone };
}

function buildOpportunityFields({ changes, stage, externalContactId, currency }, account) {
  return {
    Name: changes.title,
    Amount: changes.amount && Number(changes.amount),
    CloseDate: changes.closeDate,
    StageName: stage?.externalId,
    ContactId: externalContactId,
    CurrencyIsoCode: account.isSingleCurrency ? undefined : currency,
  };
}

const FIELD_BUILDER_BY_RECORD_TYPE = {
  lead: buildLeadFields,
  contact: buildContactFields,
  opportunity: buildOpportunityFields,
};

async function sendCollection(callApi, method, { recordType, writes, account }) {
  const records = writes.map((write) => ({
    attributes: { type: OBJECT_BY_RECORD_TYPE[recordType] },
    id: write.externalId,
    ...FIELD_BUILDER_BY_RECORD_TYPE[recordType](write, account),
  }));
  const results = await callApi('/composite/sobjects', {
    method,
    json: { allOrNone: false, records },
  });

  return results.map(({ success, id, errors }) =>
    success ? { externalId: id } : { rejection: errors.map((error) => error.message).join(' ') },
  );
}

export function createRecords(callApi, recordType, writes, account) {
  return sendCollection(callApi, 'POST', { recordType, writes, account });
}

export function updateRecords(callApi, recordType, writes, account) {
  return sendCollection(callApi, 'PATCH', { recordType, writes, account });
}
