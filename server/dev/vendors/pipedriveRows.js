/** An organization's id is the position of its name, from 1. */
export function getOrganizationId(account, name) {
  if (!name) {
    return null;
  }
  if (!account.organizationNames.includes(name)) {
    account.organizationNames.push(name);
  }
  return account.organizationNames.indexOf(name) + 1;
}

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

export function buildPersonRow(account, person) {
  return {
    ...buildCommonFields(person),
    name: [person.firstName, person.lastName].filter(Boolean).join(' '),
    first_name: person.firstName ?? '',
    last_name: person.lastName ?? '',
    emails: buildEntries([person.email, person.secondaryEmail]),
    phones: buildEntries([person.phone]),
    org_id: getOrganizationId(account, person.company),
  };
}

export function buildLeadRow(account, lead) {
  return {
    // Editing a lead's person does not move the lead's own update time.
    ...buildCommonFields({ ...lead, modifiedAt: lead.createdAt }),
    id: `00000000-0000-4000-8000-${lead.id.toString(16).padStart(12, '0')}`,
    title: `${lead.company ?? lead.lastName} lead`,
    person_id: lead.id,
    organization_id: getOrganizationId(account, lead.company),
  };
}

export function buildDealRow(account, deal) {
  return {
    ...buildCommonFields(deal),
    title: deal.title,
    value: deal.amount ?? 0,
    currency: deal.currency,
    person_id: deal.contactId ?? null,
    org_id: getOrganizationId(account, deal.company),
    stage_id: Number(deal.stageId),
    status: deal.status,
    lost_reason: deal.lostReason ?? null,
    expected_close_date: deal.closeDate ?? null,
    close_time: deal.status === 'open' ? null : `${deal.closeDate}T12:00:00Z`,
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
    company: body.org_id && account.organizationNames[body.org_id - 1],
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
