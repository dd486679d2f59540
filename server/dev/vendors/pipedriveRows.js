import { escape } from 'es-toolkit';

function buildCommonFields(record) {
  const formatInstant = (instant) => instant.toISOString().replace(/\.\d+Z$/, 'Z');
  return {
    id: record.id,
    owner_id: record.ownerId ?? null,
    add_time: formatInstant(record.createdAt),
    update_time: formatInstant(record.modifiedAt),
  };
}

function buildEntries(values) {
  return values
    .filter(Boolean)
    .map((value, index) => ({ value, primary: index === 0, label: 'work' }));
}

export function buildOrganizationRow(_account, company) {
  const { name, domain = null, address } = company;
  return {
    ...buildCommonFields(company),
    name,
    website: domain,
    address: address ? { value: address } : null,
  };
}

export function buildPersonRow(account, person, query = {}) {
  const marketingStatus = person.isOptedOut ? 'unsubscribed' : 'no_consent';
  return {
    ...(query.include_fields === 'marketing_status' && { marketing_status: marketingStatus }),
    ...buildCommonFields(person),
    name: [person.firstName, person.lastName].filter(Boolean).join(' '),
    first_name: person.firstName ?? '',
    last_name: person.lastName ?? '',
    emails: buildEntries([person.email, person.secondaryEmail]),
    phones: buildEntries([person.phone]),
    org_id: account.findOrAddCompanyId(person),
  };
}

export function formatLeadId(personId) {
  return `00000000-0000-4000-8000-${personId.toString(16).padStart(12, '0')}`;
}

/** Editing a lead's person does not move the lead's own update time. */
export function getLeadModifiedAt(lead) {
  return lead.conversion?.at ?? lead.leadCreatedAt ?? lead.createdAt;
}

export function buildLeadRow(account, lead) {
  return {
    ...buildCommonFields({ ...lead, modifiedAt: getLeadModifiedAt(lead) }),
    id: formatLeadId(lead.id),
    deal_id: lead.conversion?.opportunityId ?? null,
    title: `${lead.company ?? lead.lastName} lead`,
    person_id: lead.id,
    organization_id: account.findOrAddCompanyId(lead),
  };
}

export function buildDealRow(account, deal) {
  return {
    ...buildCommonFields(deal),
    title: deal.title,
    value: deal.amount ?? 0,
    currency: deal.currency,
    person_id: deal.contactId ?? null,
    org_id: account.findOrAddCompanyId(deal),
    stage_id: Number(deal.stageId),
    status: deal.status,
    lost_reason: deal.lostReason ?? null,
    expected_close_date: deal.closeDate ?? null,
    close_time: deal.status === 'open' ? null : `${deal.closeDate}T12:00:00Z`,
  };
}

export function buildNoteRow(_account, note) {
  const formatInstant = (instant) => instant.toISOString().replace(/T(.+)\..+/, ' $1');
  return {
    id: note.id,
    content: `<p>${escape(note.body)}</p>`,
    user_id: note.ownerId,
    add_time: formatInstant(note.createdAt),
    update_time: formatInstant(note.modifiedAt),
    lead_id: note.leadId ? formatLeadId(note.leadId) : null,
    deal_id: note.opportunityId ?? null,
    person_id: note.contactId ?? null,
    org_id: note.companyId ?? null,
  };
}

export function parseBody(account, body) {
  const [firstWord, ...otherWords] = body.name?.split(' ') ?? [];
  return {
    firstName: firstWord ?? body.first_name,
    lastName: body.name ? otherWords.join(' ') : body.last_name,
    email: body.emails && (body.emails[0]?.value ?? null),
    secondaryEmail: body.emails && (body.emails[1]?.value ?? null),
    phone: body.phones && (body.phones[0]?.value ?? null),
    company: body.org_id && account.companies.find(({ id }) => id === body.org_id).name,
    title: body.title,
    amount: body.value,
    currency: body.currency,
    contactId: body.person_id,
    stageId: body.stage_id?.toString(),
    status: body.status,
    lostReason: body.lost_reason,
    closeDate: body.close_time?.slice(0, 'YYYY-MM-DD'.length) ?? body.expected_close_date,
  };
}
