import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';
import { createContactFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

test('takes the chosen email of the duplicate', async () => {
  const survivor = await createContactFixture(admin, { email: 'old@example.com' });
  const duplicate = await createContactFixture(admin, {
    name: 'P. Raman',
    email: 'new@example.com',
  });

  const { record } = await submitMerge(admin, 'contact-merges', {
    survivor,
    duplicate,
    fieldsFromDuplicate: ['email'],
  });

  expect(record).toMatchObject({ name: survivor.name, email: 'new@example.com' });
});

test('moves opportunities, tickets and notes to the survivor', async () => {
  const [survivor, duplicate] = [
    await createContactFixture(admin),
    await createContactFixture(admin),
  ];
  await createOpportunityFixture(admin, { contactId: duplicate.id });
  await admin.createRecord('tickets', { contactId: duplicate.id, subject: 'Late delivery' });
  const note = await admin.createRecord('activities', {
    parentType: 'contact',
    parentId: duplicate.id,
    kind: 'note',
    body: 'Prefers calls',
  });

  await submitMerge(admin, 'contact-merges', { survivor, duplicate });

  expect(await admin.getData('/opportunities')).toMatchObject([{ contactId: survivor.id }]);
  expect(await admin.getData('/tickets')).toMatchObject([{ contactId: survivor.id }]);
  expect(await admin.getData(`/activities/${note.id}`)).toMatchObject({ parentId: survivor.id });
});
