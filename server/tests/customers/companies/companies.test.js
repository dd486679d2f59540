import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';
import { createContactFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

test('stores a web address as its domain', async () => {
  const company = await createCompanyFixture(admin, { domain: 'https://WWW.Kestrel.example/en' });

  expect(company.domain).toBe('kestrel.example');
});

test.each([
  ['Kestrel Aviation', 'INVALID_COMPANY_DOMAIN'],
  ['gmail.com', 'FREE_EMAIL_DOMAIN'],
  ['www.kestrel.example', 'DUPLICATE_COMPANY'],
])('rejects domain "%s" with %s', async (domain, expectedCode) => {
  await createCompanyFixture(admin, { domain: 'kestrel.example' });

  const result = await admin.submitCreate('companies', { name: 'Kestrel', domain });

  expect(result.error.code).toBe(expectedCode);
});

test('a marketer edits only tags', async () => {
  const marketer = await addMemberClient(admin, 'marketer');
  const company = await createCompanyFixture(admin);

  const tagResult = await marketer.submitUpdate('companies', company, { tags: ['Aviation'] });
  const nameResult = await marketer.submitUpdate('companies', company, { name: 'Kestrel' });

  expect(tagResult.status).toBe('applied');
  expect(nameResult.error.code).toBe('FORBIDDEN');
});

test("a contact's company text follows a rename", async () => {
  const company = await createCompanyFixture(admin);
  const contact = await createContactFixture(admin, { company: 'kestrel aviation' });

  await admin.updateRecord('companies', company, { name: 'Kestrel Air' });

  expect((await admin.getData(`/contacts/${contact.id}`)).company).toBe('Kestrel Air');
});

test('a deletion keeps its contacts', async () => {
  const company = await createCompanyFixture(admin);
  const contact = await createContactFixture(admin, { companyId: company.id });

  await admin.submitDelete('companies', company);

  expect((await admin.getData(`/contacts/${contact.id}`)).companyId).toBeNull();
});

describe('a merge', () => {
  let survivor;
  let duplicate;

  beforeEach(async () => {
    survivor = await createCompanyFixture(admin, { domain: 'kestrel.example', tags: ['Key'] });
    duplicate = await createCompanyFixture(admin, {
      name: 'Kestrel Air',
      domain: 'kestrel-air.example',
      phone: '555 0101',
      tags: ['Aviation'],
    });
  });

  test('fills blank fields and combines tags', async () => {
    const { record } = await submitMerge(admin, 'company-merges', { survivor, duplicate });

    expect(record).toMatchObject({ id: survivor.id, phone: '555 0101', tags: ['Key', 'Aviation'] });
  });

  test('moves contacts and opportunities to the survivor', async () => {
    const contact = await createContactFixture(admin, { companyId: duplicate.id });
    await createOpportunityFixture(admin, { contactId: contact.id });

    await submitMerge(admin, 'company-merges', { survivor, duplicate });

    const query = { companyId: survivor.id };
    expect(await admin.getData('/contacts', query)).toMatchObject([{ company: survivor.name }]);
    expect(await admin.getData('/opportunities', query)).toHaveLength(1);
  });

  test.each([{ company: 'kestrel air' }, { email: 'elin@kestrel-air.example' }])(
    'lets a later contact with %j join the survivor',
    async (values) => {
      await submitMerge(admin, 'company-merges', { survivor, duplicate });

      const contact = await createContactFixture(admin, values);

      expect(contact.companyId).toBe(survivor.id);
    },
  );
});
