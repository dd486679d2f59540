import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { ServerBusyError } from '../../../src/services/core/concurrency/fairSemaphore.js';
import { syncStateSemaphore } from '../../../src/services/core/sync/pullSemaphores.js';
import {
  MAX_RECENT_CHANGE_COUNT,
  MIN_BULK_CHANGE_COUNT,
} from '../../../src/services/core/sync/recentChanges.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';
import { insertLeads } from '../../helpers/syncFixtures.js';

let admin;
let rep;
let updatedSince;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
  updatedSince = (await rep.getData('/sync/state')).syncedAt;
});

async function getChanges(client, query) {
  return (await client.getData('/sync/state', { updatedSince, ...query })).changes;
}

test('returns the changes and removals of several entities', async () => {
  const contact = await createContactFixture(rep);
  const lead = await createLeadFixture(rep);
  await rep.submitDelete('leads', lead);

  expect(await getChanges(rep)).toMatchObject({
    contacts: { records: [contact], removedIds: [], isComplete: true },
    leads: { records: [], removedIds: [lead.id], isComplete: true },
  });
});

test('has nothing for a rep about another member’s edits, deletions and imports', async () => {
  await createLeadFixture(admin);
  await admin.submitDelete('leads', await createLeadFixture(admin));
  await insertLeads(admin, MIN_BULK_CHANGE_COUNT);

  expect(await getChanges(rep)).toEqual({});
});

test('has nothing of another workspace', async () => {
  await createLeadFixture(await createAdminClient());

  expect(await getChanges(admin)).toEqual({});
});

test('leaves out bulk work, and returns an edit between its commits', async () => {
  await insertLeads(admin, MIN_BULK_CHANGE_COUNT);
  const lead = await createLeadFixture(admin);
  await insertLeads(admin, MIN_BULK_CHANGE_COUNT);

  const { leads } = await getChanges(admin);

  expect(leads).toMatchObject({ records: [lead], isComplete: false, hasBulkChanges: true });
});

test('leaves out the entity with the most changes when there are too many', async () => {
  const commitSize = MIN_BULK_CHANGE_COUNT - 1;
  const commitCount = Math.ceil(MAX_RECENT_CHANGE_COUNT / commitSize);
  await Promise.all(range(commitCount).map(() => insertLeads(admin, commitSize)));
  const contact = await createContactFixture(admin);

  expect(await getChanges(admin)).toMatchObject({
    contacts: { records: [contact], isComplete: true },
    leads: { records: [], isComplete: false, hasBulkChanges: false },
  });
});

test('has no changes when a resync is required', async () => {
  await createLeadFixture(rep);

  expect(await getChanges(rep, { scope: 'outdated' })).toBeUndefined();
});

test('answers 503 with Retry-After when the workspace’s queue is full', async () => {
  const permitSpy = vi
    .spyOn(syncStateSemaphore, 'runWithPermit')
    .mockRejectedValue(new ServerBusyError('The queue is full'));
  onTestFinished(() => permitSpy.mockRestore());

  const { status, headers, body } = await rep.http.get('/sync/state');

  expect([status, headers['retry-after'], body.error.code]).toEqual([503, '5', 'SERVER_BUSY']);
});
