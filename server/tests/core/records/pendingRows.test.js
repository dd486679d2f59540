import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { queryPendingRows } from '../../../src/services/core/records/pendingRows.js';
import { BULK_BATCH_SIZE } from '../../../src/services/core/records/transactions.js';

const BACKLOG_SQL = `SELECT id, 'large', id FROM generate_series(5000, 1, -1) AS id
  UNION ALL SELECT 5001, 'small', 5001`;

test('limits the rows of each workspace separately', async () => {
  const rows = await queryPendingRows(BACKLOG_SQL);

  expect(countBy(rows, (row) => row.workspaceId)).toEqual({ large: BULK_BATCH_SIZE, small: 1 });
});

test("lists every workspace's oldest row before the second row of any", async () => {
  const [firstRow, secondRow] = await queryPendingRows(BACKLOG_SQL);

  expect(new Set([firstRow.id, secondRow.id])).toEqual(new Set([1, 5001]));
});
