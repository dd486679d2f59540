import {
  formatSoqlList,
  MISSING_VALUE,
  OBJECT_BY_RECORD_TYPE,
  queryAllRows,
  queryPages,
} from './soql.js';

const COMMON_FIELDS = 'Id, CreatedDate, LastModifiedDate, OwnerId';
const LEAD_FIELDS = `${COMMON_FIELDS}, FirstName, LastName, Email, Phone, Company, Status`;
const CONTACT_FIELDS = `${COMMON_FIELDS}, FirstName, LastName, Email, Phone, Account.Name`;
const OPPORTUNITY_FIELDS = `${COMMON_FIELDS}, Name, Amount, CloseDate, StageName, IsClosed, IsWon, ContactId, Account.Name`;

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

function toVendorRecord(recordType, row) {
  return {
    recordType,
    externalId: row.Id,
    externalOwnerId: row.OwnerId,
    createdAt: new Date(row.CreatedDate),
    modifiedAt: new Date(row.LastModifiedDate),
  };
}

function toLead(row) {
  return {
    ...toVendorRecord('lead', row),
    firstName: row.FirstName,
    lastName: row.LastName === MISSING_VALUE ? null : row.LastName,
    email: row.Email,
    phone: row.Phone,
    company: row.Company === MISSING_VALUE ? null : row.Company,
    status: LEAD_STATUS_BY_LABEL.get(row.Status),
  };
}

function toContact(row) {
  return {
    ...toVendorRecord('contact', row),
    name: [row.FirstName, row.LastName].join(' '),
    email: row.Email,
    phone: row.Phone,
    company: row.Account?.Name,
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
    company: row.Account?.Name,
  };
}

async function* readPages(callApi, { since, position }, { selection, condition, toRecord }) {
  const conditions = [
    condition,
    since && `SystemModstamp >= ${since}`,
    position && `Id > '${position}'`,
  ].filter(Boolean);
  const whereClause = conditions.length > 0 ? ` WHERE ${conditions.join(' AND ')}` : '';

  for await (const rows of queryPages(callApi, `SELECT ${selection}${whereClause} ORDER BY Id`)) {
    yield { records: rows.map(toRecord), position: rows.at(-1)?.Id };
  }
}

function readContactPages(callApi, cursor) {
  return readPages(callApi, cursor, {
    selection: `${CONTACT_FIELDS} FROM Contact`,
    toRecord: toContact,
  });
}

/** A converted lead arrives as its contact and opportunity. */
function readLeadPages(callApi, cursor) {
  const selection = `${LEAD_FIELDS} FROM Lead`;
  return readPages(callApi, cursor, {
    selection,
    condition: 'IsConverted = false',
    toRecord: toLead,
  });
}

/** CurrencyIsoCode exists only in an org with several currencies. */
function readOpportunityPages(callApi, cursor, account) {
  const fields = account.isSingleCurrency
    ? OPPORTUNITY_FIELDS
    : `${OPPORTUNITY_FIELDS}, CurrencyIsoCode`;
  return readPages(callApi, cursor, {
    selection: `${fields} FROM Opportunity`,
    toRecord: toOpportunity,
  });
}

export const collections = [
  { name: 'contacts', step: 'contacts', readPages: readContactPages },
  { name: 'leads', step: 'leads', readPages: readLeadPages },
  { name: 'deals', step: 'deals', readPages: readOpportunityPages },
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
  const leadCondition = recordType === 'lead' ? ' AND IsConverted = false' : '';
  const rows = await queryAllRows(
    callApi,
    `SELECT Id, Email FROM ${OBJECT_BY_RECORD_TYPE[recordType]} ` +
      `WHERE Email IN ${formatSoqlList(emails)}${leadCondition}`,
  );
  return rows.map((row) => ({ externalId: row.Id, email: row.Email }));
}
