import { withTimeout } from 'es-toolkit';
import { DatabaseUnavailableError } from '../../../errors.js';
import { getQueueConnection } from '../../../queues/jobQueue.js';
import { queryRows } from '../records/transactions.js';

const HEALTH_CHECK_TIMEOUT_MS = 3000;

async function queryBothPools() {
  const [[{ isReadOnly }]] = await Promise.all([
    queryRows({}, `SELECT current_setting('transaction_read_only')::boolean AS "isReadOnly"`),
    getQueueConnection().query('SELECT 1'),
  ]);
  if (isReadOnly) {
    throw new Error('transaction_read_only is on');
  }
}

/** Throws DatabaseUnavailableError unless requests and jobs both reach a writable database. */
export async function assertHealthy() {
  try {
    await withTimeout(queryBothPools, HEALTH_CHECK_TIMEOUT_MS);
  } catch (error) {
    throw new DatabaseUnavailableError(error);
  }
}
