import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

const TABLE_NAMES = ['leads', 'contacts', 'tickets', 'lead_counts'];

let database;
const releasedRowsByTable = {};

beforeAll(async () => {
  database = await createReleaseDatabase('1.0.0');
  for (const tableName of [...TABLE_NAMES, 'record_changes']) {
    releasedRowsByTable[tableName] = await database.queryRows(`TABLE ${tableName}`);
  }

  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

test.each(TABLE_NAMES)('an upgrade from 1.0.0 keeps the rows of %s', async (tableName) => {
  expect(await database.queryRows(`TABLE ${tableName}`)).toMatchObject(
    releasedRowsByTable[tableName],
  );
});

test('an upgrade from 1.0.0 keeps the change feed, and adds only new entities to it', async () => {
  const rows = await database.queryRows(
    `SELECT * FROM record_changes
     WHERE entity NOT IN ('companies', 'company-summaries', 'pipelines')`,
  );

  expect(rows).toMatchObject(releasedRowsByTable.record_changes);
});

test('an upgrade from 1.0.0 counts the existing tickets', async () => {
  const counts = await database.queryRows('SELECT status, ticket_count FROM ticket_counts');

  expect(counts).toEqual([{ status: 'open', ticket_count: 1 }]);
});

test('an upgrade starts a workspace’s history, without entries for earlier changes', async () => {
  const rows = await database.queryRows(
    `SELECT history_started_at > created_at AS "startsAfterCreation",
       EXISTS (TABLE history_entries) AS "hasEntries"
     FROM workspaces`,
  );

  expect(rows).toEqual([{ startsAfterCreation: true, hasEntries: false }]);
});

test('the search functions return the values that 1.0.0 indexed', async () => {
  const rows = await database.queryRows(
    `SELECT build_search_text(phone, first_name, last_name, company, email) AS "searchText",
       lower_tags(tags) AS tags
     FROM leads`,
  );

  const [releasedLead] = releasedRowsByTable.leads;
  expect(rows).toEqual([{ searchText: releasedLead.search_text, tags: ['vip', 'expo'] }]);
});
