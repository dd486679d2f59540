import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

describe.each([
  ['leads', 'lastName'],
  ['contacts', 'name'],
])('%s', (entity, nameField) => {
  const createPerson = (name, values) =>
    admin.createRecord(entity, { [nameField]: name, ...values });
  const getDuplicates = (query) => admin.getData('/duplicates', { entity, ...query });

  test('pairs two forms of a phone number once, with the older record as the survivor', async () => {
    const survivor = await createPerson('Berg', { phone: '+44 20 7946 0123' });
    const duplicate = await createPerson('Lind', { otherPhones: ['020 7946 0123'] });
    await createPerson('Marsh', { phone: '0161 946 0123' });

    expect((await getDuplicates()).pairs).toEqual([{ reasons: ['phone'], survivor, duplicate }]);
  });

  test('pairs a name only within one company, ignoring case and accents', async () => {
    const duplicate = await createPerson('Beltrán', { company: 'Andes' });
    const survivor = await createPerson('BELTRAN', { company: 'andes' });
    await createPerson('Beltrán', { company: 'Fjord' });

    const { pairs } = await getDuplicates({ recordId: survivor.id });

    expect(pairs).toEqual([{ reasons: ['name'], survivor, duplicate }]);
  });

  test('ignores a number that five people have', async () => {
    for (const name of ['Berg', 'Lind', 'Marsh', 'Novak', 'Silva']) {
      await createPerson(name, { phone: '020 7946 0000' });
    }

    expect((await getDuplicates()).pairs).toEqual([]);
  });

  test('leaves out a pair that a member marked as two people', async () => {
    const firstPerson = await createPerson('Berg', { phone: '555 0101' });
    const secondPerson = await createPerson('Lind', { phone: '555 0101' });

    await admin.updateRecord(entity, firstPerson, { nonDuplicateIds: [secondPerson.id] });

    expect((await getDuplicates({ recordId: firstPerson.id })).pairs).toEqual([]);
    expect((await getDuplicates({ recordId: secondPerson.id })).pairs).toEqual([]);
  });

  test('continues after a page without pairs', async () => {
    await createPerson('Berg', { phone: '555 0101' });
    await createPerson('Lind', { phone: '555 0101' });
    await createPerson('Marsh');

    const firstPage = await getDuplicates({ limit: 1 });
    const secondPage = await getDuplicates({ limit: 1, cursor: firstPage.nextCursor });

    expect([firstPage.pairs.length, secondPage.pairs.length]).toEqual([0, 1]);
  });
});

test('does not pair leads of one company that have no name', async () => {
  await admin.createRecord('leads', { company: 'Andes' });
  await admin.createRecord('leads', { company: 'Andes' });

  expect((await admin.getData('/duplicates', { entity: 'leads' })).pairs).toEqual([]);
});
