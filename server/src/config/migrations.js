import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runMigrations as runQueueMigrations } from 'bullmq';
import pg from 'pg';
import { Umzug } from 'umzug';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function createMigrationStorage(client) {
  return {
    async executed() {
      const { rows } = await client.query('SELECT name FROM schema_migrations');
      return rows.map((row) => row.name);
    },
    logMigration: ({ name }) => client.query('INSERT INTO schema_migrations VALUES ($1)', [name]),
    unlogMigration: ({ name }) =>
      client.query('DELETE FROM schema_migrations WHERE name = $1', [name]),
  };
}

/** Applies all pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();

  const umzug = new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name, path }) => ({
        name,
        up: async () => client.query(await readFile(path, 'utf8')),
      }),
    },
    storage: createMigrationStorage(client),
    logger: undefined,
  });

  try {
    await client.query(`
      BEGIN;
      SELECT pg_advisory_xact_lock(hashtext('schema_migrations'));
      CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY);
    `);
    const appliedMigrations = await umzug.up();
    await client.query('COMMIT');

    await runQueueMigrations(client);
    return appliedMigrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}
