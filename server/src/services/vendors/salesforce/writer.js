import { splitFullName } from '../../core/people/personNames.js';
import { VendorError } from '../client/vendorErrors.js';
import { formatSoqlList, MISSING_VALUE, OBJECT_BY_RECORD_TYPE, queryAllRows } from './soql.js';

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

function buildContactFields({ externalId, changes }) {
  const { firstName, lastName } = changes.name ? splitFullName(changes.name) : {};
  return {
    FirstName: firstName,
    LastName: externalId ? lastName : lastName || MISSING_VALUE,
    Email: changes.email,
    Phone: changes.phone,
  };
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

function joinMessages(errors) {
  return errors.map((error) => error.message).join(' ');
}

async function sendCollection(callApi, request, { recordType, writes, account }) {
  const records = writes.map((write) => ({
    attributes: { type: OBJECT_BY_RECORD_TYPE[recordType] },
    id: write.externalId,
    ...FIELD_BUILDER_BY_RECORD_TYPE[recordType](write, account),
  }));
  const results = await callApi('/composite/sobjects', {
    ...request,
    json: { allOrNone: false, records },
  });

  return results.map(({ success, id, errors }) =>
    success ? { externalId: id } : { rejection: joinMessages(errors) },
  );
}

export function createRecords(callApi, recordType, writes, account) {
  return sendCollection(callApi, { method: 'POST' }, { recordType, writes, account });
}

export function updateRecords(callApi, recordType, writes, account) {
  // Assignment rules otherwise also run on an update, and can give a lead to another owner.
  const headers = { 'sforce-auto-assign': 'FALSE' };
  return sendCollection(callApi, { method: 'PATCH', headers }, { recordType, writes, account });
}

/** A lead that joins an existing contact must also join that contact's account. */
async function findConversionTarget(callApi, { externalContactId, externalCompanyId }) {
  if (!externalContactId) {
    return externalCompanyId ? { accountId: externalCompanyId } : {};
  }
  const soql = `SELECT AccountId FROM Contact WHERE Id IN ${formatSoqlList([externalContactId])}`;
  const [contact] = await queryAllRows(callApi, soql);
  return { accountId: contact?.AccountId ?? null, contactId: externalContactId };
}

/** The REST API has no lead conversion. */
export async function convertLead(callApi, conversion) {
  const [status] = await queryAllRows(
    callApi,
    'SELECT ApiName FROM LeadStatus WHERE IsConverted = true ORDER BY SortOrder',
  );
  const { success, contactId, errors } = await callApi('/convertLead', {
    soap: {
      ...(await findConversionTarget(callApi, conversion)),
      convertedStatus: status.ApiName,
      doNotCreateOpportunity: true,
      leadId: conversion.externalId,
      overwriteLeadSource: false,
      sendNotificationEmail: false,
    },
  });
  if (!success) {
    throw new VendorError('VENDOR_REJECTED', joinMessages(errors));
  }
  return contactId;
}
