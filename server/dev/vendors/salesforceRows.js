const ID_PREFIX_BY_OBJECT = { Lead: '00Q', Contact: '003', Opportunity: '006', User: '005' };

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

function buildPersonRow(objectName, record) {
  const { firstName = null, lastName = null, email = null, phone = null } = record;
  return {
    ...buildCommonFields(objectName, record),
    FirstName: firstName,
    LastName: lastName,
    Email: email,
    Phone: phone,
  };
}

function buildAccountField({ company }) {
  return { Account: company ? { Name: company } : null };
}

function buildStatusFields({ status = 'open' }) {
  return { IsClosed: status !== 'open', IsWon: status === 'won' };
}

function buildOpportunityRow(account, opportunity) {
  return {
    ...buildCommonFields('Opportunity', opportunity),
    ...buildAccountField(opportunity),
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
  Lead: ({ leads }) =>
    leads.map((lead) => ({
      ...buildPersonRow('Lead', lead),
      Company: lead.company ?? null,
      Status: lead.isContacted ? 'Working - Contacted' : 'Open - Not Contacted',
      IsConverted: false,
    })),
  Contact: ({ contacts }) =>
    contacts.map((contact) => ({
      ...buildPersonRow('Contact', contact),
      ...buildAccountField(contact),
    })),
  Opportunity: (account) =>
    account.opportunities.map((opportunity) => buildOpportunityRow(account, opportunity)),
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
