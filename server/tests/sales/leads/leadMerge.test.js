import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { createLeadPair, submitLeadMerge } from '../../helpers/mergeFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

test('keeps the chosen value of each field', async () => {
  const [survivor, duplicate] = await createLeadPair(
    admin,
    { email: 'old@example.com', company: 'Northwind' },
    { email: 'new@example.com', company: 'Other' },
  );

  await submitLeadMerge(admin, survivor, duplicate, ['email']);

  expect(await admin.getData('/leads')).toMatchObject([
    { id: survivor.id, email: 'new@example.com', company: 'Northwind' },
  ]);
});

test('keeps the chosen value of a custom field', async () => {
  const { id } = await createCustomFieldFixture(admin);
  const [survivor, duplicate] = await createLeadPair(
    admin,
    { customFields: { [id]: 5 } },
    { customFields: { [id]: 8 } },
  );

  const { record } = await submitLeadMerge(admin, survivor, duplicate, [`customFields.${id}`]);

  expect(record.customFields).toEqual({ [id]: 8 });
});

test('fills an empty field from the duplicate', async () => {
  const [survivor, duplicate] = await createLeadPair(admin, {}, { phone: '555 0101' });

  const { record } = await submitLeadMerge(admin, survivor, duplicate);

  expect(record.phone).toBe('555 0101');
});

test('combines tags without regard to case', async () => {
  const [survivor, duplicate] = await createLeadPair(
    admin,
    { tags: ['Expo'] },
    { tags: ['expo', 'VIP'] },
  );

  const { record } = await submitLeadMerge(admin, survivor, duplicate);

  expect(record.tags).toEqual(['Expo', 'VIP']);
});

test('keeps the values that were not chosen in a note', async () => {
  const { id } = await createCustomFieldFixture(admin, { name: 'Seats' });
  const [survivor, duplicate] = await createLeadPair(
    admin,
    { jobTitle: 'Buyer', phone: '555 0100', customFields: { [id]: 5 } },
    { jobTitle: 'Director', phone: '555 0101', customFields: { [id]: 8 } },
  );

  await submitLeadMerge(admin, survivor, duplicate, [`customFields.${id}`]);

  expect(await admin.getData('/activities', { parentId: survivor.id })).toMatchObject([
    { event: { type: 'record_merged' }, body: 'Not kept:\nJob title: Director\nSeats: 5' },
  ]);
});

test('rescores the survivor', async () => {
  await admin.createRecord('scoring-rules', { field: 'phone', operator: 'present', points: 20 });
  const [survivor, duplicate] = await createLeadPair(admin, {}, { phone: '555 0101' });

  const { record } = await submitLeadMerge(admin, survivor, duplicate);

  expect(record.score).toBe(20);
});

test('rejects a lead of another workspace', async () => {
  const foreignLead = await createLeadFixture(await createAdminClient());

  const result = await submitLeadMerge(admin, await createLeadFixture(admin), foreignLead);

  expect(result.error.status).toBe(404);
});

test('rejects a merge by a rep', async () => {
  const rep = await addMemberClient(admin, 'rep');
  const [survivor, duplicate] = await createLeadPair(rep);

  const result = await submitLeadMerge(rep, survivor, duplicate);

  expect(result.error.status).toBe(403);
});
