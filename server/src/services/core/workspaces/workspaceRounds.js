import { logger } from '../../../config/logger.js';
import { runInTransaction } from '../records/transactions.js';
import { findSystemContext } from './workspaceLookup.js';

export const MAX_ROUND_COUNT = 20;

async function commitBatch(workspaceId, runBatch) {
  const context = await findSystemContext(workspaceId, 'maintenance');
  if (!context) {
    return false;
  }

  try {
    return await runInTransaction(context, runBatch);
  } catch (error) {
    logger.error({ err: error, workspaceId }, 'Scheduled batch failed');
    return false;
  }
}

/**
 * Runs a schedule's work round-robin, one transaction for each workspace and round. The schedule's
 * next run continues a workspace that failed or has more than MAX_ROUND_COUNT batches.
 * @param {(context: object) => Promise<boolean>} runBatch Returns whether rows can remain.
 */
export async function runWorkspaceRounds(workspaceIds, runBatch) {
  const pendingIds = new Set(workspaceIds);

  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    for (const workspaceId of pendingIds) {
      if (!(await commitBatch(workspaceId, runBatch))) {
        pendingIds.delete(workspaceId);
      }
    }
  }
}
