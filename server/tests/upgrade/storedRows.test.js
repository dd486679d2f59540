import { isEqual, omit, pick } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listRecordEntities } from '../../src/services/core/records/entityRegistry.js';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

// The columns that a migration drops or rewrites. That migration has its own test.
const MIGRATED_COLUMNS_BY_TABLE = {
  attachments: ['ticket_message_id', 'activity_id'],
  imports: ['text_readings'],
  integrations: ['cursors'],
  leads: ['last_name', 'search_text', 'version'],
  record_changes: ['changed_at'],
  sync_clocks: ['changed_at', 'epoch'],
};

let database;
const releasedRowsByTable = new Map();

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  for (const tableName of await database.listTableNames()) {
    releasedRowsByTable.set(tableName, await database.queryRows(`TABLE ${tableName}`));
  }

  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

async function isRowKept(tableName, releasedRow) {
  const expectedValues = omit(releasedRow, MIGRATED_COLUMNS_BY_TABLE[tableName] ?? []);
  const rows = await database.queryRows(`TABLE ${tableName}`);
  return rows.some((row) => isEqual(pick(row, Object.keys(expectedValues)), expectedValues));
}

test('the fixture has a record of every entity that 1.1.0 had', () => {
  const emptyTableNames = listRecordEntities()
    .map((entity) => entity.model.tableName)
    .filter((tableName) => releasedRowsByTable.get(tableName)?.length === 0);

  expect(emptyTableNames).toEqual([]);
});

test('an upgrade from 1.1.0 keeps every row with its values', async () => {
  const lostRows = [];
  for (const [tableName, releasedRows] of releasedRowsByTable) {
    for (const row of releasedRows) {
      if (!(await isRowKept(tableName, row))) {
        lostRows.push({ tableName, row });
      }
    }
  }

  expect(lostRows).toEqual([]);
});
