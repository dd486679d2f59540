import { beforeEach, describe, expect, test } from 'vitest';
import { Contact } from '../../../src/models/Contact.js';
import { Lead } from '../../../src/models/Lead.js';
import {
  matchPeopleByEmail,
  matchPeopleByPhone,
} from '../../../src/services/core/people/personLookup.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { buildCreateItem } from '../../helpers/apiClient.js';

const WORK_EMAIL = 'dora@work.example';
const HOME_EMAIL = 'dora@home.example';

let admin;
let context;

beforeEach(async () => {
  admin = await createAdminClient();
  context = { workspaceId: admin.workspace.id };
});

describe.each([
  { entity: 'leads', model: Lead, names: { lastName: 'Marsh' }, errorCode: 'DUPLICATE_LEAD' },
  { entity: 'contacts', model: Contact, names: { name: 'Dora' }, errorCode: 'DUPLICATE_CONTACT' },
])('$entity', ({ entity, model, names, errorCode }) => {
  const createPerson = (values) => admin.createRecord(entity, { ...names, ...values });
  const submitPerson = (values) =>
    admin.submitItem(buildCreateItem(entity, { ...names, ...values }));

  test('stores each address once', async () => {
    const person = await createPerson({
      email: WORK_EMAIL,
      otherEmails: ['DORA@work.example', ` ${HOME_EMAIL} `, HOME_EMAIL],
      phone: '+44 20 7946 0123',
      otherPhones: ['020 7946 0123', '07700 900123'],
    });

    expect(person).toMatchObject({ otherEmails: [HOME_EMAIL], otherPhones: ['07700 900123'] });
  });

  test.each([
    ['email', { email: 'Dora@Home.example' }],
    ['otherEmails', { otherEmails: [WORK_EMAIL] }],
  ])("refuses another record's address in %s", async (field, values) => {
    const person = await createPerson({ email: WORK_EMAIL, otherEmails: [HOME_EMAIL] });

    const { error } = await submitPerson(values);

    expect(error).toMatchObject({ code: errorCode, details: [{ field, recordId: person.id }] });
  });

  test('gives an address to one of several concurrent records', async () => {
    const results = await Promise.all(
      Array.from({ length: 6 }, (_, index) =>
        submitPerson(index % 2 ? { email: HOME_EMAIL } : { otherEmails: [HOME_EMAIL] }),
      ),
    );

    expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual(Array(5).fill(errorCode));
  });

  test('swaps the main address with another', async () => {
    const person = await createPerson({ email: WORK_EMAIL, otherEmails: [HOME_EMAIL] });
    const changes = { email: HOME_EMAIL, otherEmails: [WORK_EMAIL] };

    expect(await admin.updateRecord(entity, person, changes)).toMatchObject(changes);
  });

  test('frees a removed address', async () => {
    const person = await createPerson({ otherEmails: [HOME_EMAIL] });

    await admin.updateRecord(entity, person, { otherEmails: [] });

    expect((await submitPerson({ email: HOME_EMAIL })).status).toBe('applied');
  });

  test('matches a batch of email addresses in order', async () => {
    const { id } = await createPerson({ email: WORK_EMAIL, otherEmails: [HOME_EMAIL] });

    const matches = await matchPeopleByEmail(context, model, [
      'DORA@home.example',
      null,
      WORK_EMAIL,
    ]);

    expect(matches.map((match) => match.storedId)).toEqual([id, null, id]);
  });

  test('matches a batch of phone numbers in any form', async () => {
    const { id } = await createPerson({ otherPhones: ['+44 20 7946 0123'] });

    const idLists = await matchPeopleByPhone(context, model, [
      '0161 946 0123',
      null,
      '02079460123',
    ]);

    expect(idLists).toEqual([[], [], [id]]);
  });
});
