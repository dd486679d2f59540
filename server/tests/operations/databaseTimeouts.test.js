import { expect, onTestFinished, test, vi } from 'vitest';
import { extendTimeouts } from '../../src/config/database.js';
import { isTransientDatabaseError } from '../../src/errors.js';
import { getQueueConnection } from '../../src/queues/jobQueue.js';
import { queryRows, runInTransaction } from '../../src/services/core/records/transactions.js';
import { createHttpClient } from '../helpers/apiClient.js';

const TIMEOUTS_SQL = `SELECT current_setting('statement_timeout') AS statement,
  current_setting('idle_in_transaction_session_timeout') AS "idleTransaction"`;

test.each([
  ['query', () => queryRows({}, TIMEOUTS_SQL)],
  ['queue', async () => (await getQueueConnection().query(TIMEOUTS_SQL)).rows],
])('a connection of the %s pool has timeouts', async (_poolName, readTimeouts) => {
  expect(await readTimeouts()).toEqual([{ statement: '1min', idleTransaction: '1min' }]);
});

test('a transaction can extend its timeouts', async () => {
  const timeouts = await runInTransaction({}, async (context) => {
    await extendTimeouts(context);
    return queryRows(context, TIMEOUTS_SQL);
  });

  expect(timeouts).toEqual([{ statement: '30min', idleTransaction: '30min' }]);
});

test("a connection's own timeout replaces the pool's", async () => {
  const pendingResult = runInTransaction({}, (context) => {
    const { connection } = context.transaction;
    connection.queryTimeoutMs = 1;
    return queryRows(context, 'SELECT pg_sleep(1)').finally(
      () => (connection.queryTimeoutMs = null),
    );
  });

  await expect(pendingResult).rejects.toThrow('Query read timeout');
});

test('a statement timeout is a transient error', async () => {
  const pendingResult = runInTransaction({}, async (context) => {
    await queryRows(context, 'SET LOCAL statement_timeout = 200');
    await queryRows(context, 'SELECT pg_sleep(30)');
  });

  await expect(pendingResult).rejects.toSatisfy(isTransientDatabaseError);
});

test('the health check fails when only the job queues have lost the database', async () => {
  const pool = getQueueConnection();
  const runQuery = pool.query.bind(pool);
  const querySpy = vi.spyOn(pool, 'query').mockImplementation((sql, parameters) => {
    return sql === 'SELECT 1' ? Promise.reject(new Error('Terminated')) : runQuery(sql, parameters);
  });
  onTestFinished(() => querySpy.mockRestore());

  const response = await createHttpClient().get('/health');

  expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
});
