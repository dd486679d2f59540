import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { buildDemoPerson } from '../seed/demoPeople.js';

const LEAD_COUNT = 6;

const OWNERS = [
  { id: 1, email: 'jonas@harborlight.example' },
  { id: 2, email: 'ines@harborlight.example' },
];

// Each vendor's people start at their own index, apart from those of the demo workspace.
const SALES_DATA = {
  salesforce: {
    firstIndex: 400,
    opportunities: [
      { title: 'Regional depot racking', amount: 58000 },
      { title: 'Fleet first-aid kits', amount: 8700 },
      { title: 'Clinic consumables', amount: 21400 },
      { title: 'Depot dock shelters', amount: 33900 },
      { title: 'Janitorial contract', amount: 16200, status: 'won' },
      { title: 'Toronto showroom', amount: 27500, currency: 'CAD' },
    ],
  },
  hubspot: {
    firstIndex: 450,
    opportunities: [
      { title: 'Guest amenities restock', amount: 14800 },
      { title: 'Taproom glassware', amount: 6200 },
      { title: 'Classroom furniture', amount: 31000 },
      { title: 'Compostable packaging', amount: 11800 },
      { title: 'Kitchen smallwares', amount: 9300, status: 'won' },
      { title: 'Lyon branch opening', amount: 19000, currency: 'EUR' },
    ],
  },
  pipedrive: {
    firstIndex: 500,
    opportunities: [
      { title: 'Marina dock supplies', amount: 12600 },
      { title: 'Studio lighting rigs', amount: 17400 },
      { title: 'Bakery trays and racks', amount: 4900 },
      { title: 'Hangar floor coating', amount: 44000 },
      { title: 'Winter workwear', amount: 7100, status: 'lost', lostReason: 'Chose a competitor' },
      { title: 'Bristol pop-up store', amount: 5800, currency: 'GBP' },
    ],
  },
};

const NOTES = [
  'Asked for samples before the next budget meeting.',
  'Prefers deliveries on Tuesday mornings, at the side entrance.',
  'Is comparing us with the current supplier on lead times.',
];

function buildRecordFields(index) {
  const createdAt = subDays(new Date(), 3 + (index % 25));
  return { id: index, ownerId: OWNERS[index % OWNERS.length].id, createdAt, modifiedAt: createdAt };
}

function fillSalesAccount(account, { firstIndex, opportunities }) {
  const buildPerson = (index) => ({ ...buildDemoPerson(index), ...buildRecordFields(index) });

  for (const [offset, opportunity] of opportunities.entries()) {
    const contact = account.addRecord('contacts', buildPerson(firstIndex + offset));
    const recordFields = buildRecordFields(contact.id);
    if (!account.findCompanyId(contact)) {
      const domain = contact.email.split('@')[1];
      account.addRecord('companies', { ...recordFields, name: contact.company, domain });
    }
    const body = NOTES[offset % NOTES.length];
    account.addRecord('notes', { ...recordFields, body, contactId: contact.id });

    const closesAt = addDays(new Date(), opportunity.status ? -2 : 12 + offset * 17);
    account.addRecord('opportunities', {
      ...opportunity,
      ...recordFields,
      contactId: contact.id,
      company: contact.company,
      stageId: account.stages[offset % account.stages.length].id,
      closeDate: closesAt.toISOString().slice(0, 'YYYY-MM-DD'.length),
    });
  }
  for (let offset = 0; offset < LEAD_COUNT; offset += 1) {
    account.addRecord('leads', {
      ...buildPerson(firstIndex + opportunities.length + offset),
      isContacted: offset % 3 === 0,
    });
  }
}

/** Ids are fixed, so that a database from an earlier run still matches the account. */
export function fillDemoAccount(provider, account) {
  if (provider in SALES_DATA) {
    fillSalesAccount(account, SALES_DATA[provider]);
  } else {
    account.addPage('Harborlight Supply', 104200);
    account.addPage('Harborlight Outlet', 104201);
  }
}
