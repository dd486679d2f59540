import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { queryBulkJoin } from '../../../src/services/core/records/bulkJoins.js';
import { queryRows, runInTransaction } from '../../../src/services/core/records/transactions.js';

test('plans no nested loop for a workspace that the statistics lack', async () => {
  const planLines = await queryBulkJoin(
    { workspaceId: randomUUID() },
    `EXPLAIN SELECT id FROM leads WHERE workspace_id = $workspaceId
       AND id IN (SELECT lead_id FROM opportunities WHERE workspace_id = $workspaceId)`,
  );

  expect(JSON.stringify(planLines)).toMatch(/(Hash|Merge) (Semi )?Join/);
});

test('restores the planner’s setting for the rest of the transaction', async () => {
  const rows = await runInTransaction({}, async (context) => {
    await queryBulkJoin(context, 'SELECT 1');
    return queryRows(context, 'SHOW enable_nestloop');
  });

  expect(rows).toEqual([{ enable_nestloop: 'on' }]);
});
