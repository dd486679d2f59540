import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { Contact } from '../../src/models/Contact.js';
import { findRecordByEmail } from '../../src/services/core/records/recordStore.js';
import { queryPreparedRows } from '../../src/services/core/records/rowStatements.js';
import { queryRows, runInTransaction } from '../../src/services/core/records/transactions.js';
import { createAdminClient } from '../helpers/accountFixtures.js';

async function countPreparedStatements(context, sqlFragment) {
  const [{ statementCount }] = await queryRows(
    context,
    `SELECT count(*)::integer AS "statementCount" FROM pg_prepared_statements
     WHERE statement LIKE $pattern AND statement NOT LIKE '%FOR UPDATE'`,
    { pattern: `%${sqlFragment}%` },
  );
  return statementCount;
}

test('prepares a row statement once for a connection and binds new values on each call', async () => {
  const admin = await createAdminClient();
  await admin.createRecord('contacts', { name: 'Raman', email: 'raman@example.com' });
  await admin.createRecord('contacts', { name: 'Okafor', email: 'okafor@example.com' });

  const results = await runInTransaction({ workspaceId: admin.workspace.id }, async (context) => [
    await findRecordByEmail(context, Contact, 'raman@example.com'),
    await findRecordByEmail(context, Contact, 'okafor@example.com'),
    await countPreparedStatements(context, 'FROM contacts%person_emails'),
  ]);

  expect(results).toMatchObject([{ name: 'Raman' }, { name: 'Okafor' }, 1]);
});

test('leaves the statements of queryRows unprepared', async () => {
  const statementCount = await runInTransaction({}, async (context) => {
    await queryRows(context, 'SELECT $value::integer AS plain_value', { value: 1 });
    return countPreparedStatements(context, 'plain_value');
  });

  expect(statementCount).toBe(0);
});

test('prepares any number of distinct statements', async () => {
  const statements = range(500).map((index) => `SELECT ${index} AS numbered_value`);

  const statementCount = await runInTransaction({}, async (context) => {
    for (const sql of statements) {
      await queryPreparedRows(context, sql);
    }
    return countPreparedStatements(context, 'numbered_value');
  });

  expect(statementCount).toBe(500);
});
