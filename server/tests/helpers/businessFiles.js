import Papa from 'papaparse';

function getFullName({ firstName, lastName }) {
  return `${firstName} ${lastName}`;
}

function buildCompanyRow({ sourceId, name, domain, createdAt }) {
  return { 'Record ID': sourceId, 'Company name': name, Website: domain, 'Create Date': createdAt };
}

function buildContactRow(person) {
  return {
    'Record ID': person.sourceId,
    'First Name': person.firstName,
    'Last Name': person.lastName,
    Email: person.email,
    'Phone Number': person.phone,
    'Job Title': person.jobTitle,
    'Company Name': person.company.name,
    'Unsubscribed from all email': person.hasOptedOut,
    'Create Date': person.createdAt,
  };
}

function buildLeadRow(lead) {
  return { ...buildContactRow(lead), 'Lead Source': lead.source, 'Lead Status': lead.status };
}

function buildDealRow({ contact, ...deal }) {
  return {
    'Deal - ID': deal.sourceId,
    'Deal - Title': deal.title,
    'Deal - Value': deal.amount,
    'Deal - Stage': deal.stageName,
    'Deal - Status': deal.status,
    'Deal - Expected close date': deal.status === 'won' ? '2099-01-01' : deal.closeDate,
    'Deal - Won time': deal.status === 'won' ? deal.closeDate : null,
    'Deal - Contact person': getFullName(contact),
    'Deal - Contact person ID': contact.sourceId,
    'Deal - Organization': contact.company.name,
    'Deal - Deal created': deal.createdAt,
  };
}

/** Returns a business of generateBusiness as other tools export it: CSV by entity, in import order. */
export function buildBusinessFiles({ companies, contacts, leads, deals }) {
  return {
    companies: Papa.unparse(companies.map(buildCompanyRow)),
    contacts: Papa.unparse(contacts.map(buildContactRow)),
    leads: Papa.unparse(leads.map(buildLeadRow)),
    opportunities: Papa.unparse(deals.map(buildDealRow)),
  };
}
