import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { runMigrations as runQueueMigrations } from 'bullmq';
import freeEmailDomains from 'free-email-domains';
import pg from 'pg';
import { Umzug } from 'umzug';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const NO_TRANSACTION_SUFFIX = '.no-transaction.sql';

const LOCK_POLL_INTERVAL_MS = 200;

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

/**
 * Holds the lock until `client` disconnects. It polls, because a blocked statement holds a snapshot
 * that the lock holder's concurrent index build would wait for, which is a deadlock.
 */
async function acquireMigrationLock(client) {
  const sql = `SELECT pg_try_advisory_lock(hashtext('schema_migrations')) AS "isAcquired"`;
  while (!(await client.query(sql)).rows[0].isAcquired) {
    await setTimeout(LOCK_POLL_INTERVAL_MS);
  }
}

/** Splits `sql` at each semicolon that ends a line. */
export function splitStatements(sql) {
  return sql.split(/;$/m).filter((statement) => statement.trim() !== '');
}

/** A failed concurrent build leaves an invalid index, which IF NOT EXISTS would accept. */
async function dropInvalidIndexesNamedIn(client, sql) {
  const { rows } = await client.query(
    `SELECT indexrelid::regclass AS name FROM pg_index
     WHERE NOT indisvalid AND indexrelid::regclass::text = ANY($1)`,
    [sql.match(/\w+/g)],
  );
  for (const { name } of rows) {
    await client.query(`DROP INDEX CONCURRENTLY ${name}`);
  }
}

async function runMigrationFile(client, path) {
  const sql = await readFile(path, 'utf8');
  if (!path.endsWith(NO_TRANSACTION_SUFFIX)) {
    await client.query(sql);
    return;
  }

  await dropInvalidIndexesNamedIn(client, sql);
  // PostgreSQL runs the statements of one query in an implicit transaction.
  for (const statement of splitStatements(sql)) {
    await client.query(statement);
  }
}

/** Makes the list readable by a migration that derives companies from email addresses. */
async function setFreeEmailDomains(client) {
  const sql = "SELECT FROM set_config('tercet.free_email_domains', $1, false)";
  await client.query(sql, [freeEmailDomains.join(',')]);
}

async function applyMigration(client, umzug, name) {
  if (name.endsWith(NO_TRANSACTION_SUFFIX)) {
    await umzug.up({ migrations: [name] });
    return;
  }

  await client.query('BEGIN');
  await umzug.up({ migrations: [name] });
  await client.query('COMMIT');
}

/**
 * Applies the migrations that the database lacks, in the order of their names, and returns those
 * names. Each has its own transaction, unless its name ends with NO_TRANSACTION_SUFFIX.
 */
export async function migrateDatabase(databaseUrl, migrationsDirectory = MIGRATIONS_DIRECTORY) {
  const client = new pg.Client(databaseUrl);
  await client.connect();

  const umzug = new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: migrationsDirectory }],
      resolve: ({ name, path }) => ({ name, up: () => runMigrationFile(client, path) }),
    },
    storage: createMigrationStorage(client),
    logger: undefined,
  });

  try {
    await acquireMigrationLock(client);
    await client.query('CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)');
    await setFreeEmailDomains(client);

    const pendingNames = (await umzug.pending()).map((migration) => migration.name);
    for (const name of pendingNames) {
      await applyMigration(client, umzug, name);
    }

    await runQueueMigrations(client);
    return pendingNames;
  } finally {
    // Disconnecting rolls back the transaction of a failed migration.
    await client.end();
  }
}
