import { readdir, readFile } from 'node:fs/promises';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/config/migrations.js';

const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);
const RECORDS_URL = new URL('../fixtures/release-1.0.0.sql', import.meta.url);
const LAST_RELEASED_MIGRATION = '0085-list-and-report-indexes.sql';
const TABLE_NAMES = ['leads', 'contacts', 'tickets', 'record_changes', 'lead_counts'];

let databaseUrl;
let connection;
const releasedRowsByTable = {};

async function selectRows(sql) {
  return (await connection.query(sql)).rows;
}

async function createReleasedSchema() {
  const fileNames = (await readdir(MIGRATIONS_URL)).sort();
  await connection.query('CREATE TABLE schema_migrations (name text PRIMARY KEY)');

  for (const fileName of fileNames.filter((name) => name <= LAST_RELEASED_MIGRATION)) {
    await connection.query(await readFile(new URL(fileName, MIGRATIONS_URL), 'utf8'));
    await connection.query('INSERT INTO schema_migrations VALUES ($1)', [fileName]);
  }
}

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  connection = new pg.Client(databaseUrl);
  await connection.connect();

  await createReleasedSchema();
  await connection.query(await readFile(RECORDS_URL, 'utf8'));
  for (const tableName of TABLE_NAMES) {
    releasedRowsByTable[tableName] = await selectRows(`TABLE ${tableName}`);
  }

  await migrateDatabase(databaseUrl);
});

afterAll(async () => {
  await connection.end();
  await dropDatabase(databaseUrl);
});

test.each(TABLE_NAMES)('an upgrade from 1.0.0 keeps the rows of %s', async (tableName) => {
  expect(await selectRows(`TABLE ${tableName}`)).toMatchObject(releasedRowsByTable[tableName]);
});

test('an upgrade from 1.0.0 counts the existing tickets', async () => {
  const counts = await selectRows('SELECT status, ticket_count FROM ticket_counts');

  expect(counts).toEqual([{ status: 'open', ticket_count: 1 }]);
});

test('the search functions return the values that 1.0.0 indexed', async () => {
  const rows = await selectRows(
    `SELECT build_search_text(phone, first_name, last_name, company, email) AS "searchText",
       lower_tags(tags) AS tags
     FROM leads`,
  );

  const [releasedLead] = releasedRowsByTable.leads;
  expect(rows).toEqual([{ searchText: releasedLead.search_text, tags: ['vip', 'expo'] }]);
});
