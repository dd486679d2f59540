import { expect, test } from 'vitest';
import { isTransientDatabaseError } from '../../../src/errors.js';
import {
  escapeBindMarkers,
  queryRows,
  runInTransaction,
} from '../../../src/services/core/records/transactions.js';

test('binds each occurrence of a parameter', async () => {
  const rows = await queryRows({}, 'SELECT $first::text || $second || $first AS text', {
    second: 'b',
    first: 'a',
  });

  expect(rows).toEqual([{ text: 'aba' }]);
});

test('keeps the dollar signs of escaped SQL', async () => {
  const rows = await queryRows({}, escapeBindMarkers(`SELECT '$price $$ US$5' AS text`));

  expect(rows).toEqual([{ text: '$price $$ US$5' }]);
});

test('rejects a parameter without a value', async () => {
  await expect(queryRows({}, 'SELECT $amount::integer')).rejects.toThrow(
    'SQL parameter "amount" has no value',
  );
});

test('binds a NUL character as an escape sequence', async () => {
  const rows = await queryRows({}, 'SELECT $text::text AS text', { text: 'a\0b' });

  expect(rows).toEqual([{ text: 'a\\0b' }]);
});

test('rejects a statement after the commit of its transaction', async () => {
  const endedContext = await runInTransaction({}, async (context) => context);

  await expect(queryRows(endedContext, 'SELECT 1')).rejects.toThrow('has ended with a commit');
});

test('a terminated connection is a transient error', async () => {
  const pendingRows = queryRows({}, 'SELECT pg_terminate_backend(pg_backend_pid())');

  await expect(pendingRows).rejects.toSatisfy(isTransientDatabaseError);
});

test('a terminated connection does not fail the next statement', async () => {
  await Promise.allSettled([queryRows({}, 'SELECT pg_terminate_backend(pg_backend_pid())')]);

  expect(await queryRows({}, 'SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
