import { beforeEach, describe, expect, test } from 'vitest';
import { findEntity } from '../../../src/services/core/records/entityRegistry.js';
import { findRecordByEmail } from '../../../src/services/core/records/recordStore.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';

const WORK_EMAIL = 'dora@work.example';
const HOME_EMAIL = 'dora@home.example';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

describe.each([
  ['leads', 'lead-merges', { lastName: 'Marsh' }],
  ['contacts', 'contact-merges', { name: 'Dora Marsh' }],
])('merging %s', (entity, command, names) => {
  async function mergePeople(survivorValues, duplicateValues, fieldsFromDuplicate) {
    const survivor = await admin.createRecord(entity, { ...names, ...survivorValues });
    const duplicate = await admin.createRecord(entity, { ...names, ...duplicateValues });
    const result = await submitMerge(admin, command, { survivor, duplicate, fieldsFromDuplicate });
    return result.record;
  }

  test('keeps the addresses that were not chosen as other addresses', async () => {
    const person = await mergePeople(
      { email: WORK_EMAIL, phone: '+44 20 7946 0123' },
      { email: HOME_EMAIL, phone: '020 7946 0123', otherPhones: ['07700 900123'] },
      ['email'],
    );

    expect(person).toMatchObject({
      email: HOME_EMAIL,
      otherEmails: [WORK_EMAIL],
      phone: '+44 20 7946 0123',
      otherPhones: ['07700 900123'],
    });
  });

  test("the duplicate's address leads to the survivor in lookups and in search", async () => {
    const { id, workspaceId } = await mergePeople({ email: WORK_EMAIL }, { email: HOME_EMAIL });

    const record = await findRecordByEmail({ workspaceId }, findEntity(entity).model, HOME_EMAIL);

    expect(record.id).toBe(id);
    expect(await admin.getData(`/${entity}`, { q: HOME_EMAIL })).toMatchObject([{ id }]);
  });

  test('takes the link to a company with the chosen company', async () => {
    await admin.createRecord('companies', { name: 'Andes' });
    const company = await admin.createRecord('companies', { name: 'Fjord' });

    const person = await mergePeople({ company: 'Andes' }, { company: 'Fjord' }, ['company']);

    expect(person).toMatchObject({ company: 'Fjord', companyId: company.id });
  });

  test('keeps the job title, address and tags of the duplicate', async () => {
    const values = { jobTitle: 'Buyer', address: '4 Quay Street', tags: ['vip'] };

    expect(await mergePeople({}, values)).toMatchObject(values);
  });
});
