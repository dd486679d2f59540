import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { buildOutboxItem } from '../../helpers/apiClient.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';

const EMAIL = 'eve@exist.example';
const DETAILS = { phone: '555 0101', company: 'Exist', jobTitle: 'Buyer', tags: ['expo'] };

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

async function convertToContact(values) {
  const names = { firstName: 'Eve', lastName: 'Adams' };
  const lead = await createLeadFixture(admin, { ...names, status: 'qualified', ...values });
  const { record: opportunity } = await admin.submitItem(
    buildOutboxItem('lead-conversions', 'create', {
      leadId: lead.id,
      contactId: randomUUID(),
      opportunityId: randomUUID(),
      title: 'Fit-out',
      amount: '100',
      closeDate: '2999-01-01',
    }),
  );
  return admin.getData(`/contacts/${opportunity.contactId}`);
}

test("a new contact has the lead's details and owner", async () => {
  const values = { ...DETAILS, otherEmails: [EMAIL], ownerId: admin.member.id };

  expect(await convertToContact(values)).toMatchObject(values);
});

test('a contact that is named by its email address gets the name and the details', async () => {
  const { id } = await createContactFixture(admin, { name: EMAIL, email: EMAIL });

  const contact = await convertToContact({ ...DETAILS, email: EMAIL });

  expect(contact).toMatchObject({ ...DETAILS, id, name: 'Eve Adams' });
});

test("a contact with another of the lead's addresses keeps its values and gains addresses", async () => {
  const values = { name: 'Evelyn Adams', email: EMAIL, phone: '555 0199', company: 'Exist Ltd' };
  const { id } = await createContactFixture(admin, values);

  const contact = await convertToContact({
    ...DETAILS,
    email: 'eve@home.example',
    otherEmails: [EMAIL],
  });

  expect(contact).toMatchObject({
    ...values,
    id,
    otherEmails: ['eve@home.example'],
    otherPhones: [DETAILS.phone],
  });
});

test.each([
  ['the same name and type', { name: 'REGION', type: 'choice', options: ['North'] }, ['North']],
  ['another type', { name: 'Region', type: 'text' }, []],
  ['no such option', { name: 'Region', type: 'choice', options: ['South'] }, []],
])('maps a custom value to a contact field with %s', async (_name, definition, expectedValues) => {
  const leadField = await admin.createRecord('custom-fields', {
    entity: 'leads',
    name: 'Region',
    type: 'choice',
    options: ['North'],
  });
  await admin.createRecord('custom-fields', { entity: 'contacts', ...definition });

  const contact = await convertToContact({ customFields: { [leadField.id]: 'North' } });

  expect(Object.values(contact.customFields)).toEqual(expectedValues);
});
