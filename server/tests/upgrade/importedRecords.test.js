import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

let database;
let createdRow;

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  [createdRow] = await database.queryRows(
    `INSERT INTO import_rows
       (workspace_id, import_id, row_number, outcome, label, record_id, created_contact_id, issues)
     SELECT workspace_id, imports.id, 10, 'created', title, opportunities.id, contact_id, '[]'
     FROM imports JOIN opportunities USING (workspace_id) LIMIT 1
     RETURNING *`,
  );
  await database.queryRows(
    `INSERT INTO import_rows (workspace_id, import_id, row_number, outcome, label, record_id, issues)
     SELECT workspace_id, $1, 10 + row_number() OVER (), 'duplicate', name, id, '[]'
     FROM contacts WHERE workspace_id = $2`,
    [createdRow.import_id, createdRow.workspace_id],
  );
  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

test.each([
  ['opportunities', 'record_id'],
  ['contacts', 'created_contact_id'],
])('an upgrade from 1.1.0 marks only the %s that an import created', async (tableName, column) => {
  const rows = await database.queryRows(
    `SELECT id, import_id FROM ${tableName} WHERE import_id IS NOT NULL`,
  );

  expect(rows).toEqual([{ id: createdRow[column], import_id: createdRow.import_id }]);
});
