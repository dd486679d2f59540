import { range } from 'es-toolkit';
import pg from 'pg';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { ServerBusyError } from '../../../src/services/core/concurrency/fairSemaphore.js';
import {
  isPoolUsedByOtherWorkspace,
  POOL_SHARE_SIZE,
  transactionShare,
} from '../../../src/services/core/records/poolShares.js';
import {
  acquireWorkspaceLock,
  runInTransaction,
} from '../../../src/services/core/records/transactions.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

const LOCK_NAME = 'pool-share-test';

const runBlockedStatement = (context) => acquireWorkspaceLock(context, LOCK_NAME);
const runBlockedTransaction = (context) => runInTransaction(context, runBlockedStatement);

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

/** Starts more calls of `runBlocked` than the pool has connections. They end with the test. */
async function saturateShare(runBlocked) {
  const workspaceId = admin.workspace.id;
  const lockHolder = new pg.Client(settings.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('SELECT pg_advisory_lock(hashtext($1), hashtext($2))', [
    workspaceId,
    LOCK_NAME,
  ]);

  const pendingCalls = range(settings.databasePoolSize * 2).map(() => runBlocked({ workspaceId }));
  onTestFinished(() => Promise.all([lockHolder.end(), ...pendingCalls]));

  const waitersSql =
    'SELECT 1 FROM pg_stat_activity WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  await expect
    .poll(async () => (await lockHolder.query(waitersSql)).rowCount)
    .toBe(POOL_SHARE_SIZE);
}

test.each([
  ['transactions', runBlockedTransaction],
  ['statements', runBlockedStatement],
])("a workspace's blocked %s leave connections for another", async (_name, runBlocked) => {
  const otherAdmin = await createAdminClient();

  await saturateShare(runBlocked);

  expect(await createLeadFixture(otherAdmin)).toHaveProperty('lastName', 'Raman');
});

test('a workspace can read while its transactions are blocked', async () => {
  await saturateShare(runBlockedTransaction);

  expect(await admin.getData('/stages')).toHaveLength(4);
});

test("an export sees another workspace's statements in progress", async () => {
  const otherAdmin = await createAdminClient();

  await saturateShare(runBlockedStatement);

  expect(isPoolUsedByOtherWorkspace({ workspaceId: otherAdmin.workspace.id })).toBe(true);
});

test('an outbox item that gets no connection fails the request, so that it is sent again', async () => {
  const { acquirePermit } = transactionShare;
  const permitSpy = vi
    .spyOn(transactionShare, 'acquirePermit')
    .mockImplementation((workspaceId) =>
      workspaceId === admin.workspace.id
        ? Promise.reject(new ServerBusyError('Timed out'))
        : acquirePermit(workspaceId),
    );
  onTestFinished(() => permitSpy.mockRestore());

  await expect(createLeadFixture(admin)).rejects.toThrow('returned 503');
});
