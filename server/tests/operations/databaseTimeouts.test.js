import { expect, onTestFinished, test, vi } from 'vitest';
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
