import { Company } from '../../src/models/Company.js';
import { Contact } from '../../src/models/Contact.js';
import { Opportunity } from '../../src/models/Opportunity.js';
import { findRecords } from '../../src/services/core/records/recordStore.js';
import { createActivity } from '../../src/services/core/timeline/activities.js';
import { updateCompany } from '../../src/services/customers/companies/companies.js';
import { updateOpportunity } from '../../src/services/sales/opportunities/opportunities.js';

const EDIT_AGE_HOURS = 30;

const STREETS = ['Hangar Road', 'Commercial Street', 'Mill Lane', 'Harbor Way', 'Pine Avenue'];
const TOWNS = ['Bangor, ME 04401', 'Portland, ME 04101', 'Lewiston, ME 04240', 'Bath, ME 04530'];
const TAG_SETS = [['key account'], [], ['net 30'], []];
const PARTICIPANT_ROLES = ['Decision maker', 'Finance'];

const COMPANY_NOTES = [
  'Deliveries go to the rear gate before noon. Ask for a visitor badge at the front desk.',
  'Their budget year starts in April, and purchasing wants three quotes for larger orders.',
  'Growing fast: they plan a second site next year.',
];

async function addParticipants(context, { id: companyId }) {
  const contacts = await findRecords(context, Contact, { companyId }, { order: ['name'] });
  const opportunities = await findRecords(context, Opportunity, { companyId, status: 'open' });

  for (const opportunity of opportunities) {
    const participants = contacts
      .filter(({ id }) => id !== opportunity.contactId)
      .slice(0, PARTICIPANT_ROLES.length)
      .map(({ id }, index) => ({ contactId: id, role: PARTICIPANT_ROLES[index] }));
    await updateOpportunity(context, opportunity, { participants });
  }
}

async function completeCompany(context, company, index) {
  await updateCompany(context, company, {
    phone: `+1 603 555 01${String(index).padStart(2, '0')}`,
    address: `${4 + index * 7} ${STREETS[index % STREETS.length]}\n${TOWNS[index % TOWNS.length]}`,
    tags: TAG_SETS[index % TAG_SETS.length],
  });
  await createActivity(context, {
    parentType: 'company',
    parentId: company.id,
    kind: 'note',
    body: COMPANY_NOTES[index % COMPANY_NOTES.length],
  });
  await addParticipants(context, company);
}

/** Completes the companies that conversions created. */
export async function seedCompanies({ context: demoContext, members, runAs }) {
  const companies = await findRecords(demoContext, Company, {}, { order: ['name'] });

  await runAs(members.daniel, EDIT_AGE_HOURS, async (context) => {
    for (const [index, company] of companies.entries()) {
      await completeCompany(context, company, index);
    }
  });
}
