import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
  NO_TRANSACTION_SUFFIX,
  splitStatements,
} from '../../src/config/migrations.js';

const LAST_NUMBERED_MIGRATION = '0130-reconnect-notifications.sql';
const INDEX_MIGRATION = '20300102000000-item-indexes.no-transaction.sql';
const INDEX_SQL = `
CREATE INDEX CONCURRENTLY IF NOT EXISTS items_by_id ON items (id);
CREATE UNIQUE INDEX CONCURRENTLY IF NOT EXISTS items_by_code ON items (code);
`;
const VALID_INDEXES = [
  { name: 'items_by_code', isValid: true },
  { name: 'items_by_id', isValid: true },
];

describe('migrateDatabase', () => {
  let databaseUrl;
  let directory;
  let connection;

  const addMigration = (name, sql) => writeFile(join(directory, name), sql);
  const applyMigrations = () => migrateDatabase(databaseUrl, directory);
  const selectRows = async (sql) => (await connection.query(sql)).rows;
  const listIndexes = () =>
    selectRows(`SELECT indexrelid::regclass::text AS name, indisvalid AS "isValid"
                FROM pg_index WHERE indrelid = 'items'::regclass ORDER BY name`);

  beforeEach(async () => {
    databaseUrl = await createTemporaryDatabase();
    directory = await mkdtemp(join(tmpdir(), 'tercet-migrations-'));
    connection = new pg.Client(databaseUrl);
    await connection.connect();
    await connection.query('CREATE TABLE items (id serial, code text)');
  });

  afterEach(async () => {
    await connection.end();
    await dropDatabase(databaseUrl);
    await rm(directory, { recursive: true });
  });

  test('applies numbered migrations first, then the others by timestamp', async () => {
    const names = ['0130-first.sql', '20291231235959-second.sql', '20300101000000-third.sql'];
    for (const name of names.toReversed()) {
      await addMigration(name, `INSERT INTO items (code) VALUES ('${name}')`);
    }

    await applyMigrations();

    const items = await selectRows('SELECT code FROM items ORDER BY id');
    expect(items.map((item) => item.code)).toEqual(names);
  });

  test('applies a migration whose timestamp precedes an applied one', async () => {
    await addMigration('20300102000000-later.sql', "INSERT INTO items (code) VALUES ('later')");
    await applyMigrations();
    await addMigration('20300101000000-earlier.sql', "INSERT INTO items (code) VALUES ('earlier')");

    await applyMigrations();

    const items = await selectRows('SELECT code FROM items ORDER BY id');
    expect(items).toEqual([{ code: 'later' }, { code: 'earlier' }]);
  });

  test('rolls back a failed migration and names it', async () => {
    await addMigration('20300101000000-failing.sql', 'INSERT INTO items VALUES (1); SELECT 1 / 0;');

    await expect(applyMigrations()).rejects.toThrow('20300101000000-failing.sql');

    expect(await selectRows('TABLE items')).toEqual([]);
    expect(await selectRows('TABLE schema_migrations')).toEqual([]);
  });

  test('builds concurrent indexes once when two connections migrate at the same time', async () => {
    await addMigration(INDEX_MIGRATION, INDEX_SQL);

    const appliedNames = await Promise.all([applyMigrations(), applyMigrations()]);

    expect(appliedNames.flat()).toEqual([INDEX_MIGRATION]);
    expect(await listIndexes()).toEqual(VALID_INDEXES);
  });

  test('rebuilds the invalid index that a failed attempt left', async () => {
    await addMigration(INDEX_MIGRATION, INDEX_SQL);
    await connection.query("INSERT INTO items VALUES (1, 'duplicate'), (2, 'duplicate')");
    await expect(applyMigrations()).rejects.toThrow('could not create unique index');
    await connection.query('DELETE FROM items WHERE id = 2');

    expect(await applyMigrations()).toEqual([INDEX_MIGRATION]);

    expect(await listIndexes()).toEqual(VALID_INDEXES);
  });
});

describe('the migration files', async () => {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);

  test('are named by timestamp after the last numbered one', () => {
    const invalidNames = fileNames
      .filter((name) => name > LAST_NUMBERED_MIGRATION)
      .filter((name) => !/^\d{14}-[a-z\d-]+(\.no-transaction)?\.sql$/.test(name));

    expect(invalidNames).toEqual([]);
  });

  test('have only repeatable statements outside a transaction', async () => {
    const fileContents = await Promise.all(
      fileNames
        .filter((name) => name.endsWith(NO_TRANSACTION_SUFFIX))
        .map((name) => readFile(join(MIGRATIONS_DIRECTORY, name), 'utf8')),
    );

    const statements = fileContents.flatMap(splitStatements);
    expect(statements.filter((statement) => !/IF (NOT )?EXISTS/.test(statement))).toEqual([]);
  });
});
