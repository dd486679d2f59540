import { escape, pick } from 'es-toolkit';

export const CLOSED_STAGES = [
  { id: 'closedwon', name: 'Closed Won', probability: 100, status: 'won' },
  { id: 'closedlost', name: 'Closed Lost', probability: 0, status: 'lost' },
];

function getLifecycleStage(account, record) {
  const isLead = !record.conversion && account.leads.includes(record);
  return record.lifecycleStage ?? (isLead ? 'lead' : 'customer');
}

function buildProperties(account, record) {
  return {
    firstname: record.firstName,
    lastname: record.lastName,
    email: record.email,
    phone: record.phone,
    company: record.company,
    lifecyclestage: getLifecycleStage(account, record),
    associatedcompanyid: account.findCompanyId(record)?.toString(),
    hs_primary_associated_company: account.findCompanyId(record)?.toString(),
    hs_email_optout: record.isOptedOut ? 'true' : null,
    hs_email_optout_5720344: record.isOptedOutOfMarketing ? 'true' : null,
    hs_merged_object_ids: record.mergedIds?.join(';'),
    name: record.name,
    domain: record.domain,
    address: record.address,
    hs_note_body: record.body && `<p>${escape(record.body)}</p>`,
    hs_timestamp: record.createdAt,
    hs_lead_status: record.isContacted ? 'CONNECTED' : null,
    hubspot_owner_id: record.ownerId?.toString(),
    dealname: record.title,
    amount: record.amount?.toString(),
    deal_currency_code: record.currency === account.currency ? null : record.currency,
    closedate: record.closeDate && `${record.closeDate}T12:00:00Z`,
    dealstage: CLOSED_STAGES.find(({ status }) => status === record.status)?.id ?? record.stageId,
    closed_lost_reason: record.lostReason,
  };
}

export function listPropertyNames(account) {
  return Object.keys(buildProperties(account, {}));
}

export function buildRow(account, record, propertyNames = []) {
  return {
    id: String(record.id),
    properties: pick(buildProperties(account, record), propertyNames),
    createdAt: record.createdAt,
    updatedAt: record.modifiedAt,
    archived: false,
  };
}

export function parseInput({ properties, associations }) {
  const closedStage = CLOSED_STAGES.find(({ id }) => id === properties.dealstage);
  return {
    firstName: properties.firstname,
    lastName: properties.lastname,
    email: properties.email?.toLowerCase(),
    phone: properties.phone,
    company: properties.company,
    lifecycleStage: properties.lifecyclestage,
    ownerId: properties.hubspot_owner_id && Number(properties.hubspot_owner_id),
    title: properties.dealname,
    amount: properties.amount && Number(properties.amount),
    currency: properties.deal_currency_code,
    closeDate: properties.closedate?.slice(0, 'YYYY-MM-DD'.length),
    lostReason: properties.closed_lost_reason,
    contactId: associations && Number(associations[0].to.id),
    stageId: closedStage ? undefined : properties.dealstage,
    status: properties.dealstage && (closedStage?.status ?? 'open'),
  };
}
