const ID_PREFIX_BY_OBJECT = {
  Lead: '00Q',
  Contact: '003',
  Opportunity: '006',
  User: '005',
  Account: '001',
  Note: '002',
  ContentDocument: '069',
  ContentVersion: '068',
};

export const COLLECTION_BY_OBJECT = {
  Lead: 'leads',
  Contact: 'contacts',
  Opportunity: 'opportunities',
};

const CLOSED_STAGES = [
  { id: 'Closed Won', name: 'Closed Won', probability: 100, status: 'won' },
  { id: 'Closed Lost', name: 'Closed Lost', probability: 0, status: 'lost' },
];

export function formatId(objectName, id) {
  return id ? ID_PREFIX_BY_OBJECT[objectName] + String(id).padStart(15, '0') : null;
}

export function parseId(salesforceId) {
  return salesforceId && Number(salesforceId.slice(3));
}

function buildCommonFields(objectName, record) {
  const formatInstant = (instant) => instant.toISOString().replace(/\.\d+Z$/, '.000+0000');
  return {
    Id: formatId(objectName, record.id),
    OwnerId: formatId('User', record.ownerId),
    CreatedDate: formatInstant(record.createdAt),
    LastModifiedDate: formatInstant(record.modifiedAt),
    SystemModstamp: formatInstant(record.modifiedAt),
  };
}

function buildPersonRow(account, objectName, record) {
  const { firstName = null, lastName = null, email = null, phone = null } = record;
  return {
    ...buildCommonFields(objectName, record),
    FirstName: firstName,
    LastName: lastName,
    Email: email,
    Phone: phone,
    ...(account.hasOptOutField && { HasOptedOutOfEmail: Boolean(record.isOptedOut) }),
  };
}

function buildAccountFields(account, record) {
  return {
    AccountId: formatId('Account', account.findOrAddCompanyId(record)),
    Account: record.company ? { Name: record.company } : null,
  };
}

function buildAccountRow(company) {
  return {
    ...buildCommonFields('Account', company),
    Name: company.name,
    Website: company.domain ? `https://www.${company.domain}` : null,
    Phone: company.phone ?? null,
    BillingStreet: company.address ?? null,
    BillingCity: null,
    BillingState: null,
    BillingPostalCode: null,
    BillingCountry: null,
  };
}

function getNoteParentId(note) {
  return (
    formatId('Lead', note.leadId) ??
    formatId('Contact', note.contactId) ??
    formatId('Opportunity', note.opportunityId) ??
    formatId('Account', note.companyId)
  );
}

function listLightningNotes({ notes }) {
  return notes.filter((note) => !note.isClassic);
}

function buildStatusFields({ status = 'open' }) {
  return { IsClosed: status !== 'open', IsWon: status === 'won' };
}

function buildOpportunityRow(account, opportunity) {
  return {
    ...buildCommonFields('Opportunity', opportunity),
    ...buildAccountFields(account, opportunity),
    ...buildStatusFields(opportunity),
    ...(account.isMultiCurrency && { CurrencyIsoCode: opportunity.currency }),
    Name: opportunity.title,
    Amount: opportunity.amount ?? null,
    CloseDate: opportunity.closeDate ?? null,
    StageName:
      CLOSED_STAGES.find(({ status }) => status === opportunity.status)?.id ?? opportunity.stageId,
    ContactId: formatId('Contact', opportunity.contactId),
  };
}

export const ROW_LISTER_BY_OBJECT = {
  Account: ({ companies }) => companies.map(buildAccountRow),
  Lead: (account) =>
    account.leads.map((lead) => ({
      ...buildPersonRow(account, 'Lead', lead),
      Company: lead.company ?? null,
      Status: lead.isContacted ? 'Working - Contacted' : 'Open - Not Contacted',
      IsConverted: Boolean(lead.conversion),
      ConvertedContactId: formatId('Contact', lead.conversion?.contactId),
      ConvertedOpportunityId: formatId('Opportunity', lead.conversion?.opportunityId),
    })),
  LeadStatus: () => [{ ApiName: 'Closed - Converted', IsConverted: true }],
  Contact: (account) =>
    account.contacts.map((contact) => ({
      ...buildPersonRow(account, 'Contact', contact),
      ...buildAccountFields(account, contact),
    })),
  Opportunity: (account) =>
    account.opportunities.map((opportunity) => buildOpportunityRow(account, opportunity)),
  Note: ({ notes }) =>
    notes
      .filter((note) => note.isClassic)
      .map((note) => ({
        ...buildCommonFields('Note', note),
        ParentId: getNoteParentId(note),
        Title: note.title ?? null,
        Body: note.body,
        IsPrivate: Boolean(note.isPrivate),
      })),
  ContentDocument: (account) =>
    listLightningNotes(account).map((note) => ({
      ...buildCommonFields('ContentDocument', note),
      Title: note.title ?? null,
      FileType: 'SNOTE',
      LatestPublishedVersionId: formatId('ContentVersion', note.id),
    })),
  ContentDocumentLink: (account) =>
    listLightningNotes(account).map((note) => ({
      ContentDocumentId: formatId('ContentDocument', note.id),
      LinkedEntityId: getNoteParentId(note),
    })),
  User: ({ owners }) =>
    owners.map(({ id, email }) => ({
      Id: formatId('User', id),
      Email: email,
      IsActive: true,
      UserType: 'Standard',
    })),
  OpportunityStage: ({ stages }) =>
    [...stages, ...CLOSED_STAGES].map((stage) => ({
      ...buildStatusFields(stage),
      ApiName: stage.id,
      MasterLabel: stage.name,
      DefaultProbability: stage.probability,
      IsActive: true,
    })),
};

export function parseRow(row) {
  const closedStage = CLOSED_STAGES.find(({ id }) => id === row.StageName);
  return {
    firstName: row.FirstName,
    lastName: row.LastName,
    email: row.Email && row.Email.toLowerCase(),
    phone: row.Phone,
    company: row.Company,
    title: row.Name,
    amount: row.Amount,
    currency: row.CurrencyIsoCode,
    closeDate: row.CloseDate,
    contactId: parseId(row.ContactId),
    stageId: closedStage ? undefined : row.StageName,
    status: row.StageName && (closedStage?.status ?? 'open'),
  };
}
