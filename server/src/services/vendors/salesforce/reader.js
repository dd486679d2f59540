import { compact } from 'es-toolkit';
import { readClassicNotePages, readLightningNotePages } from './notes.js';
import {
  COMMON_FIELDS,
  formatSoqlList,
  MISSING_VALUE,
  queryAllRows,
  queryChangedRows,
  toVendorRecord,
} from './soql.js';

const ADDRESS_FIELDS = ['Street', 'City', 'State', 'PostalCode', 'Country'].map(
  (name) => `Billing${name}`,
);
const ACCOUNT_FIELDS = `${COMMON_FIELDS}, Name, Website, Phone, ${ADDRESS_FIELDS.join(', ')}`;
const PERSON_FIELDS = `${COMMON_FIELDS}, FirstName, LastName, Email, Phone, HasOptedOutOfEmail`;
const LEAD_FIELDS = `${PERSON_FIELDS}, Company, Status, IsConverted, ConvertedContactId, ConvertedOpportunityId`;
const CONTACT_FIELDS = `${PERSON_FIELDS}, AccountId, Account.Name`;
const OPPORTUNITY_FIELDS = `${COMMON_FIELDS}, Name, Amount, CloseDate, StageName, IsClosed, IsWon, ContactId, AccountId, Account.Name`;

// The values of the standard picklists. Any other status is imported as "new".
const LEAD_STATUS_BY_LABEL = new Map([
  ['Contacted', 'contacted'],
  ['Working', 'contacted'],
  ['Working - Contacted', 'contacted'],
  ['Nurturing', 'contacted'],
  ['Qualified', 'qualified'],
  ['Unqualified', 'disqualified'],
  ['Closed - Not Converted', 'disqualified'],
]);

function getOpportunityStatus({ IsClosed, IsWon }) {
  if (!IsClosed) {
    return 'open';
  }
  return IsWon ? 'won' : 'lost';
}

function readRequiredValue(value) {
  return value === MISSING_VALUE ? null : value;
}

function toCompany(row) {
  return {
    ...toVendorRecord('company', row),
    name: row.Name,
    website: row.Website,
    phone: row.Phone,
    address: compact(ADDRESS_FIELDS.map((field) => row[field])).join(', '),
    // Converting a lead without a company creates an account with this name.
    isUpdateOnly: row.Name === MISSING_VALUE,
  };
}

function toPerson(recordType, row) {
  return {
    ...toVendorRecord(recordType, row),
    email: row.Email,
    phone: row.Phone,
    optedOutEmails: row.HasOptedOutOfEmail ? [row.Email] : [],
  };
}

/** A converted lead is read-only, so its last modification is its conversion. */
function toLead(row) {
  return {
    ...toPerson('lead', row),
    firstName: row.FirstName,
    lastName: readRequiredValue(row.LastName),
    company: readRequiredValue(row.Company),
    status: LEAD_STATUS_BY_LABEL.get(row.Status),
    externalContactId: row.ConvertedContactId,
    externalOpportunityId: row.ConvertedOpportunityId,
    convertedAt: row.IsConverted ? new Date(row.LastModifiedDate) : null,
    isUpdateOnly: row.IsConverted,
  };
}

function toContact(row) {
  return {
    ...toPerson('contact', row),
    name: [row.FirstName, readRequiredValue(row.LastName)].join(' '),
    company: readRequiredValue(row.Account?.Name),
    externalCompanyId: row.AccountId,
  };
}

function toOpportunity(row) {
  return {
    ...toVendorRecord('opportunity', row),
    title: row.Name,
    amount: row.Amount,
    currency: row.CurrencyIsoCode,
    closeDate: row.CloseDate,
    status: getOpportunityStatus(row),
    externalStageId: row.StageName,
    externalContactId: row.ContactId,
    externalCompanyId: row.AccountId,
    company: row.Account?.Name,
  };
}

async function* readPages(callApi, cursor, selection, toRecord) {
  for await (const rows of queryChangedRows(callApi, selection, cursor)) {
    yield { records: rows.map(toRecord), position: rows.at(-1)?.Id };
  }
}

function readAccountPages(callApi, cursor) {
  return readPages(callApi, cursor, `${ACCOUNT_FIELDS} FROM Account`, toCompany);
}

function readContactPages(callApi, cursor) {
  return readPages(callApi, cursor, `${CONTACT_FIELDS} FROM Contact`, toContact);
}

function readLeadPages(callApi, cursor) {
  return readPages(callApi, cursor, `${LEAD_FIELDS} FROM Lead`, toLead);
}

/** CurrencyIsoCode exists only in an org with several currencies. */
function readOpportunityPages(callApi, cursor, account) {
  const fields = account.isSingleCurrency
    ? OPPORTUNITY_FIELDS
    : `${OPPORTUNITY_FIELDS}, CurrencyIsoCode`;
  return readPages(callApi, cursor, `${fields} FROM Opportunity`, toOpportunity);
}

export const collections = [
  { name: 'companies', step: 'companies', readPages: readAccountPages },
  { name: 'contacts', step: 'contacts', readPages: readContactPages },
  { name: 'leads', step: 'leads', readPages: readLeadPages },
  { name: 'deals', step: 'deals', readPages: readOpportunityPages },
  { name: 'classicNotes', step: 'notes', readPages: readClassicNotePages },
  { name: 'lightningNotes', step: 'notes', readPages: readLightningNotePages },
];

export async function getAccount(callApi) {
  const { orgId, name, features } = await callApi('/connect/organization');
  return {
    id: orgId,
    name,
    currency: features.defaultCurrencyIsoCode,
    isSingleCurrency: !features.multiCurrency,
  };
}

export async function listOwners(callApi) {
  const soql = "SELECT Id, Email FROM User WHERE IsActive = true AND UserType = 'Standard'";
  const users = await queryAllRows(callApi, soql);
  return users.map((user) => ({ externalId: user.Id, email: user.Email }));
}

export async function listStages(callApi) {
  const rows = await queryAllRows(
    callApi,
    'SELECT ApiName, MasterLabel, DefaultProbability, IsClosed, IsWon FROM OpportunityStage ' +
      'WHERE IsActive = true ORDER BY SortOrder',
  );
  return rows.map((row) => ({
    externalId: row.ApiName,
    name: row.MasterLabel,
    status: getOpportunityStatus(row),
    probability: row.DefaultProbability,
    pipelineId: null,
    pipelineName: null,
  }));
}

export async function readContacts(callApi, externalIds) {
  const soql = `SELECT ${CONTACT_FIELDS} FROM Contact WHERE Id IN ${formatSoqlList(externalIds)}`;
  const rows = await queryAllRows(callApi, soql);
  return rows.map(toContact);
}

export async function findByEmails(callApi, recordType, emails) {
  const condition = `Email IN ${formatSoqlList(emails)}`;
  if (recordType === 'lead') {
    const soql = `SELECT ${LEAD_FIELDS} FROM Lead WHERE ${condition} AND IsConverted = false`;
    return (await queryAllRows(callApi, soql)).map(toLead);
  }
  const soql = `SELECT ${CONTACT_FIELDS} FROM Contact WHERE ${condition}`;
  return (await queryAllRows(callApi, soql)).map(toContact);
}
