import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { runWithPagePermit } from '../../../src/services/core/sync/pullSemaphores.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { pullChanges } from '../../helpers/syncFixtures.js';

const RESET_SCRIPT_PATH = fileURLToPath(new URL('../../../scripts/resetSync.js', import.meta.url));

let admin;
let rep;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
});

test('reports the syncedAt of each entity’s latest change', async () => {
  await createLeadFixture(rep);
  const { syncedAt } = await pullChanges(rep, 'leads');

  const { entities } = await rep.getData('/sync/state');

  expect(entities).toMatchObject({ leads: syncedAt, contacts: null });
});

test('omits entities that the role may not read', async () => {
  const { entities } = await rep.getData('/sync/state');

  expect(entities).not.toHaveProperty('scoring-rules');
});

test.each([
  [false, 'a record change', () => createLeadFixture(rep)],
  [
    true,
    'a role change',
    () => admin.http.patch(`/members/${rep.member.id}`).send({ role: 'manager' }),
  ],
  [true, 'sync:reset', () => promisify(execFile)(process.execPath, [RESET_SCRIPT_PATH])],
])('sets resyncRequired to %s after %s', async (expectedValue, _description, applyChange) => {
  const { scope } = await rep.getData('/sync/state');

  await applyChange();

  const { resyncRequired } = await rep.getData('/sync/state', { scope });
  expect(resyncRequired).toBe(expectedValue);
});

test.each([
  [false, 2],
  [true, 3],
])('sets isFeedBusy to %s during %i page requests', async (expectedValue, pageCount) => {
  const { syncedAt } = await rep.getData('/sync/state');
  const pendingPage = new Promise((resolve) => onTestFinished(() => resolve()));
  range(pageCount).forEach(() => runWithPagePermit(admin.workspace.id, 'next', () => pendingPage));

  const { isFeedBusy } = await rep.getData('/sync/state', { updatedSince: syncedAt });

  expect(isFeedBusy).toBe(expectedValue);
});
