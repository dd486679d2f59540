import { expect, test } from 'vitest';
import {
  queryPreparedRows,
  queryRows,
  runInTransaction,
} from '../../src/services/core/records/transactions.js';

function countPreparedStatements(context, sqlFragment) {
  return queryRows(
    context,
    `SELECT count(*)::integer AS "statementCount" FROM pg_prepared_statements
     WHERE strpos(statement, $sqlFragment) > 0`,
    { sqlFragment },
  );
}

test('prepares a statement once for a connection and binds new values on each call', async () => {
  const sql = 'SELECT $value::integer AS prepared_value';

  const rows = await runInTransaction({}, async (context) => [
    ...(await queryPreparedRows(context, sql, { value: 1 })),
    ...(await queryPreparedRows(context, sql, { value: 2 })),
    ...(await countPreparedStatements(context, 'prepared_value')),
  ]);

  expect(rows).toEqual([{ prepared_value: 1 }, { prepared_value: 2 }, { statementCount: 1 }]);
});

test('leaves the statements of queryRows unprepared', async () => {
  const rows = await runInTransaction({}, async (context) => {
    await queryRows(context, 'SELECT $value::integer AS plain_value', { value: 1 });
    return countPreparedStatements(context, 'plain_value');
  });

  expect(rows).toEqual([{ statementCount: 0 }]);
});

test('reports the first failure of concurrent statements in a transaction', async () => {
  const pendingRows = runInTransaction({}, (context) =>
    Promise.all([
      queryPreparedRows(context, 'SELECT 1 / $divisor::integer', { divisor: 0 }),
      queryPreparedRows(context, 'SELECT 1 AS aborted_value'),
    ]),
  );

  await expect(pendingRows).rejects.toThrow('division by zero');
});

test('prepares a statement again when it was first sent behind a failed one', async () => {
  const sql = 'SELECT 1 AS recovered_value';

  const rows = await runInTransaction({}, async (context) => {
    await queryRows(context, 'SAVEPOINT before_failure');
    await Promise.allSettled([queryRows(context, 'SELECT 1 / 0'), queryPreparedRows(context, sql)]);
    await queryRows(context, 'ROLLBACK TO before_failure');
    return queryPreparedRows(context, sql);
  });

  expect(rows).toEqual([{ recovered_value: 1 }]);
});
