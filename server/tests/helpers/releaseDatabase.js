import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/config/migrations.js';

// A dump already holds the rows that triggers write.
const RELEASES_BY_VERSION = {
  '1.0.0': { lastMigration: '0085-list-and-report-indexes.sql', isDump: false },
  '1.1.0': { lastMigration: '0130-reconnect-notifications.sql', isDump: true },
};

async function createSchema(connection, lastMigration) {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).sort();
  await connection.query('CREATE TABLE schema_migrations (name text PRIMARY KEY)');

  for (const fileName of fileNames.filter((name) => name <= lastMigration)) {
    await connection.query(await readFile(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
    await connection.query('INSERT INTO schema_migrations VALUES ($1)', [fileName]);
  }
}

async function listTableNames(connection) {
  const { rows } = await connection.query(
    'SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema()',
  );
  return rows.map((row) => row.name);
}

async function queryWithoutTriggers(connection, sql) {
  const tableNames = await listTableNames(connection);
  const alterTables = (action) =>
    connection.query(tableNames.map((name) => `ALTER TABLE ${name} ${action}`).join(';'));

  await alterTables('DISABLE TRIGGER USER');
  await connection.query(sql);
  await alterTables('ENABLE TRIGGER USER');
}

/**
 * Creates a database with the schema of release `version` and the rows of its file in fixtures/.
 * A test can add rows in that schema with `queryRows` before it calls `applyMigrations`.
 */
export async function createReleaseDatabase(version) {
  const { lastMigration, isDump } = RELEASES_BY_VERSION[version];
  const url = await createTemporaryDatabase();
  const connection = new pg.Client(url);
  await connection.connect();

  await createSchema(connection, lastMigration);
  const sql = await readFile(
    new URL(`../fixtures/release-${version}.sql`, import.meta.url),
    'utf8',
  );
  await (isDump ? queryWithoutTriggers(connection, sql) : connection.query(sql));

  return {
    url,
    queryRows: async (statement, parameters) =>
      (await connection.query(statement, parameters)).rows,
    listTableNames: () => listTableNames(connection),
    applyMigrations: () => migrateDatabase(url),
    async removeDatabase() {
      await connection.end();
      await dropDatabase(url);
    },
  };
}
