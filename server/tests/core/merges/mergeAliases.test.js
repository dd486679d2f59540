import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadPair, submitLeadMerge } from '../../helpers/mergeFixtures.js';

let admin;
let survivor;
let duplicate;
let mergedLead;

beforeEach(async () => {
  admin = await createAdminClient();
  [survivor, duplicate] = await createLeadPair(admin);
  mergedLead = (await submitLeadMerge(admin, survivor, duplicate)).record;
});

test('redirects a later edit of the duplicate to the survivor', async () => {
  const record = await admin.updateRecord('leads', duplicate, { phone: '555 0101' });

  expect(record).toMatchObject({ id: survivor.id, phone: '555 0101' });
});

test("redirects an edit that has the duplicate's id in upper case", async () => {
  const { record } = await admin.submitUpdate(
    'leads',
    { id: duplicate.id.toUpperCase() },
    { phone: '555 0101' },
  );

  expect(record).toMatchObject({ id: survivor.id, phone: '555 0101' });
});

test('keeps the survivor when a deletion of the duplicate arrives later', async () => {
  const result = await admin.submitDelete('leads', duplicate);

  expect(result.status).toBe('applied');
  expect(await admin.getData('/leads')).toMatchObject([{ id: survivor.id }]);
});

test('changes nothing when the opposite merge arrives later', async () => {
  const result = await submitLeadMerge(admin, duplicate, survivor);

  expect(result.record).toEqual(mergedLead);
});
