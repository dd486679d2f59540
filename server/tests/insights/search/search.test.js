import { mapValues } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

const DETAILS = {
  company: 'Andes Freight',
  email: 'zoe@cargo.example',
  phone: '+1 (555) 010-2233',
};

let admin;

beforeAll(async () => {
  admin = await createAdminClient();
  await createLeadFixture(admin, { firstName: 'Zoë', lastName: 'Müller', ...DETAILS });
  const contact = await createContactFixture(admin, { name: 'Zoë Müller', ...DETAILS });
  await createOpportunityFixture(admin, { title: 'Café fit-out', contactId: contact.id });
  await createOpportunityFixture(admin, { title: 'Unrelated' });
  await createTicketFixture(admin, { subject: 'Invoice for Müller' });
});

async function countResults(client, searchText) {
  return mapValues(await client.getData('/search', { q: searchText }), (records) => records.length);
}

test.each(['MULLER', 'zoe mül', 'ndes frei', '@cargo.ex', '555-0102233'])(
  'finds the lead, contact and opportunity for "%s"',
  async (searchText) => {
    expect(await countResults(admin, searchText)).toMatchObject({
      leads: 1,
      contacts: 1,
      opportunities: 1,
    });
  },
);

test("matches terms across an opportunity's title and its contact", async () => {
  const { opportunities } = await admin.getData('/search', { q: 'cafe andes' });

  expect(opportunities).toMatchObject([{ title: 'Café fit-out', contactCompany: 'Andes Freight' }]);
});

test.each(['', '  ', '%', "'_$1"])('finds nothing for "%s"', async (searchText) => {
  const results = await admin.getData('/search', { q: searchText });

  expect(Object.values(results).flat()).toEqual([]);
});

test.each([
  ['rep', { leads: 0, contacts: 1, companies: 0, opportunities: 0, tickets: 0 }],
  ['agent', { leads: 0, contacts: 1, companies: 0, opportunities: 0, tickets: 1 }],
  ['marketer', { leads: 1, contacts: 1, companies: 0, opportunities: 0, tickets: 0 }],
])('returns only the records that role %s may read', async (role, expectedCounts) => {
  const client = await addMemberClient(admin, role);

  expect(await countResults(client, 'muller')).toEqual(expectedCounts);
});

test.each([
  [499, 1],
  [500, 0],
])(
  "with %i newer matching contacts, finds %i of the oldest contact's opportunities",
  async (contactCount, expectedCount) => {
    const client = await createAdminClient();
    const contact = await createContactFixture(client, { name: 'Okafor' });
    await createOpportunityFixture(client, { title: 'Renewal', contactId: contact.id });
    await queryWorkspace(
      client,
      `INSERT INTO contacts (workspace_id, id, name)
       SELECT $workspaceId, gen_random_uuid(), 'Okafor' FROM generate_series(1, $contactCount)`,
      { contactCount },
    );

    expect(await countResults(client, 'okafor')).toMatchObject({ opportunities: expectedCount });
  },
);
