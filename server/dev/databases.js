import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DEFAULT_DATABASE_URL } from './environment.js';

export class DatabaseUnreachableError extends Error {}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(databaseUrl, sql, parameters) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address.',
    );
  }

  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

export async function copyDatabase(sourceUrl, targetUrl) {
  const sourceName = pg.escapeIdentifier(getDatabaseName(sourceUrl));
  const targetName = pg.escapeIdentifier(getDatabaseName(targetUrl));
  await queryMaintenanceDatabase(
    sourceUrl,
    `CREATE DATABASE ${targetName} TEMPLATE ${sourceName} STRATEGY FILE_COPY`,
  );
}

/** Returns the URL of `databaseName` on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName) {
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, databaseName);
}

/** Creates an empty database, whose commits do not wait for the disk, and returns its URL. */
export async function createTemporaryDatabase() {
  const name = `tercet_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(name);
  await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${name}`);
  await queryMaintenanceDatabase(
    databaseUrl,
    `ALTER DATABASE ${name} SET synchronous_commit = off`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
