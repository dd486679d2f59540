import { groupBy, omit } from 'es-toolkit';
import { logger } from '../config/logger.js';
import { enqueueJobs, getQueue } from './jobQueue.js';
import { getTenantKey, listBackloggedTenantKeys, resetRoundsIfIdle } from './roundRobin.js';

/**
 * Enqueues the queue's pending rows. It skips a workspace with a backlog: nearly all of its rows
 * have a job, and any other would wait behind them.
 */
export async function sweepQueue({ name, findPendingRows }) {
  await resetRoundsIfIdle(getQueue(name));
  const pendingRows = await findPendingRows();
  if (pendingRows.length === 0) {
    return;
  }

  const backloggedKeys = await listBackloggedTenantKeys(getQueue(name));
  const rowsByTenantKey = omit(groupBy(pendingRows, getTenantKey), backloggedKeys);
  for (const rows of Object.values(rowsByTenantKey)) {
    const entries = rows.map((row) => ({ row }));
    await enqueueJobs(name, entries);
  }
}

export async function sweepQueues(queueDefinitions) {
  for (const definition of queueDefinitions) {
    await sweepQueue(definition).catch((error) => {
      logger.warn({ err: error, queueName: definition.name }, 'Cannot enqueue pending rows');
    });
  }
}
