import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;
let kestrel;
let fjord;

beforeEach(async () => {
  admin = await createAdminClient();
  kestrel = await createCompanyFixture(admin, { domain: 'kestrel.example' });
  fjord = await createCompanyFixture(admin, { name: 'Fjord Tours' });
});

describe('a contact', () => {
  test('joins the chosen company before the one with its email domain', async () => {
    const values = { email: 'elin@kestrel.example', companyId: fjord.id };

    const contact = await createContactFixture(admin, values);

    expect(contact).toMatchObject({ companyId: fjord.id, company: 'Fjord Tours' });
  });

  test.each(['Elin@KESTREL.example', 'elin@eu.kestrel.example'])(
    'with email %s joins by domain before name',
    async (email) => {
      const contact = await createContactFixture(admin, { email, company: 'Fjord Tours' });

      expect(contact).toMatchObject({ companyId: kestrel.id, company: 'Fjord Tours' });
    },
  );

  test('joins by name without regard to case', async () => {
    const contact = await createContactFixture(admin, { company: ' FJORD tours ' });

    expect(contact.companyId).toBe(fjord.id);
  });

  test.each([
    ['ada@andes.example', 'andes.example'],
    ['ada@gmail.com', null],
  ])('with email %s creates the company that it names, with domain %s', async (email, domain) => {
    const { companyId } = await createContactFixture(admin, { email, company: 'Andes' });

    expect(await admin.getData(`/companies/${companyId}`)).toMatchObject({ name: 'Andes', domain });
  });

  test('does not join the company of another contact at its free mail domain', async () => {
    await createContactFixture(admin, { email: 'ada@gmail.com', company: 'Andes' });

    const contact = await createContactFixture(admin, { email: 'bo@gmail.com' });

    expect(contact.companyId).toBeNull();
  });

  test('shares one new company with contacts that are created at the same time', async () => {
    const createContact = () => createContactFixture(admin, { company: 'Andes' });

    await Promise.all(Array.from({ length: 4 }, createContact));

    expect(await admin.getData('/companies', { q: 'Andes' })).toHaveLength(1);
  });

  test('moves when its company text changes', async () => {
    const contact = await createContactFixture(admin, { company: 'Kestrel Aviation' });

    const savedContact = await admin.updateRecord('contacts', contact, { company: 'Fjord Tours' });

    expect(savedContact.companyId).toBe(fjord.id);
  });

  test('keeps a chosen company when its email changes', async () => {
    const contact = await createContactFixture(admin, { companyId: fjord.id });

    const changes = { email: 'elin@kestrel.example' };
    const savedContact = await admin.updateRecord('contacts', contact, changes);

    expect(savedContact.companyId).toBe(fjord.id);
  });
});

describe('a lead', () => {
  test('links to a company that exists', async () => {
    const lead = await createLeadFixture(admin, { email: 'elin@kestrel.example' });

    expect(lead.companyId).toBe(kestrel.id);
  });

  test('creates its company only at conversion', async () => {
    const lead = await createLeadFixture(admin, { company: 'Andes', status: 'qualified' });

    const { record: opportunity } = await admin.submitItem(buildConversionItem(lead));

    const [company] = await admin.getData('/companies', { q: 'Andes' });
    expect(lead.companyId).toBeNull();
    expect(opportunity.companyId).toBe(company.id);
    expect(await admin.getData('/leads', { companyId: company.id })).toHaveLength(1);
  });
});

describe.each([
  ['leads', createLeadFixture],
  ['contacts', createContactFixture],
])('a company that is created later takes %s', (entityName, createFixture) => {
  test.each([
    { email: 'ada@EU.andes.example' },
    { email: 'ada@gmail.com', otherEmails: ['ada@andes.example'] },
  ])('with %j', async (addresses) => {
    const { id } = await createFixture(admin, addresses);
    await createFixture(admin, { email: 'bo@grandes.example' });

    const andes = await createCompanyFixture(admin, { name: 'Andes', domain: 'andes.example' });

    expect(await admin.getData(`/${entityName}`, { companyId: andes.id })).toMatchObject([{ id }]);
  });
});

describe.each([
  ['opportunities', createOpportunityFixture],
  ['tickets', createTicketFixture],
])('%s', (entityName, createFixture) => {
  test("take their contact's company", async () => {
    const contact = await createContactFixture(admin, { companyId: fjord.id });

    const record = await createFixture(admin, { contactId: contact.id });

    expect(record.companyId).toBe(fjord.id);
  });

  test("join a company that is created later with their contact's domain", async () => {
    const contact = await createContactFixture(admin, { email: 'ada@andes.example' });
    const { id } = await createFixture(admin, { contactId: contact.id });

    const andes = await createCompanyFixture(admin, { name: 'Andes', domain: 'andes.example' });

    expect(await admin.getData(`/${entityName}`, { companyId: andes.id })).toMatchObject([{ id }]);
  });

  test('stay with the company that their contact leaves', async () => {
    const contact = await createContactFixture(admin, { companyId: fjord.id });
    const { id } = await createFixture(admin, { contactId: contact.id });

    await admin.updateRecord('contacts', contact, { companyId: kestrel.id });

    expect((await admin.getData(`/${entityName}/${id}`)).companyId).toBe(fjord.id);
  });
});
