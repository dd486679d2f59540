import { expect, onTestFinished } from 'vitest';
import { getQueue } from '../../src/queues/jobQueue.js';
import { BATCH_TASK_QUEUE_NAME } from '../../src/services/core/batchTasks/batchTasks.js';
import { BULK_BATCH_SIZE } from '../../src/services/core/records/transactions.js';
import { queryWorkspace } from './syncFixtures.js';

export const MULTI_BATCH_ROW_COUNT = BULK_BATCH_SIZE + 1;

export async function pauseBatchTasks() {
  await getQueue(BATCH_TASK_QUEUE_NAME).pause();
  onTestFinished(() => getQueue(BATCH_TASK_QUEUE_NAME).resume());
}

export async function finishBatchTasks(client) {
  await getQueue(BATCH_TASK_QUEUE_NAME).resume();
  await expect
    .poll(() =>
      queryWorkspace(client, 'SELECT name FROM batch_tasks WHERE workspace_id = $workspaceId'),
    )
    .toEqual([]);
}

export async function insertOpportunities(client, { contactId, stageId }) {
  await queryWorkspace(
    client,
    `INSERT INTO opportunities (workspace_id, id, contact_id, title, amount, stage_id, close_date)
     SELECT $workspaceId, gen_random_uuid(), $contactId, 'Racking', 10, $stageId, current_date
     FROM generate_series(1, $rowCount)`,
    { contactId, stageId, rowCount: MULTI_BATCH_ROW_COUNT },
  );
}

/** Counts the matching rows by the transaction that last wrote them, largest first. */
export async function listTransactionSizes(client, tableName, columnName, value) {
  const rows = await queryWorkspace(
    client,
    `SELECT count(*)::integer FROM ${tableName}
     WHERE workspace_id = $workspaceId AND ${columnName} = $value
     GROUP BY xmin::text ORDER BY count DESC`,
    { value },
  );
  return rows.map((row) => row.count);
}
