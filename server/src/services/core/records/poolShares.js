import { ConnectionAcquireTimeoutError } from 'sequelize';
import { CONNECTION_TIMEOUT_MS } from '../../../config/database.js';
import { shareWaitDuration } from '../../../config/metrics.js';
import { settings } from '../../../config/settings.js';
import { createFairSemaphore } from '../concurrency/fairSemaphore.js';

/** The connections that one workspace may use for transactions, and again for other statements. */
export const POOL_SHARE_SIZE = Math.floor(settings.databasePoolSize * 0.4);

function createPoolShare(name) {
  return createFairSemaphore({
    name,
    maxPermitCountPerKey: POOL_SHARE_SIZE,
    maxWaiterCountPerKey: Infinity,
    timeoutMs: CONNECTION_TIMEOUT_MS,
  });
}

// With separate shares, a workspace can read while its transactions wait for a lock.
export const transactionShare = createPoolShare('transactions');
const statementShare = createPoolShare('statements');

async function acquireSharePermit(share, workspaceId) {
  const startTime = performance.now();
  try {
    return await share.acquirePermit(workspaceId);
  } catch (error) {
    // Callers retry a database error, whereas an ApiError would reject an outbox item permanently.
    throw new ConnectionAcquireTimeoutError(error);
  } finally {
    shareWaitDuration.observe((performance.now() - startTime) / 1000);
  }
}

/** Work inside a transaction uses its permit. Waiting for a second one could deadlock the share. */
async function runInShare(share, { workspaceId, transaction }, callback) {
  if (!workspaceId || transaction) {
    return callback();
  }

  const releasePermit = await acquireSharePermit(share, workspaceId);
  try {
    return await callback();
  } finally {
    releasePermit();
  }
}

export function runInTransactionShare(context, runTransaction) {
  return runInShare(transactionShare, context, runTransaction);
}

export function runInStatementShare(context, runStatement) {
  return runInShare(statementShare, context, runStatement);
}

export function isPoolUsedByOtherWorkspace({ workspaceId }) {
  return [transactionShare, statementShare]
    .flatMap((share) => share.listActiveKeys())
    .some((key) => key !== workspaceId);
}
