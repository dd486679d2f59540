import pg from 'pg';
import { ConnectionError, Sequelize } from 'sequelize';
import { DatabaseClient } from './databaseClient.js';
import { createDatabaseSocket } from './databaseSockets.js';
import { logger } from './logger.js';
import { settings } from './settings.js';

// Replacing a connection frees the plans of its prepared statements in PostgreSQL's memory.
const MAX_CONNECTION_USE_COUNT = 5000;

/** The longest wait for a new connection, or for one of a pool. */
export const CONNECTION_TIMEOUT_MS = 15_000;

// PostgreSQL's own timeout comes first, unless the connection is silent.
const CLIENT_TIMEOUT_MARGIN_MS = 5000;

const EXTENDED_TIMEOUT_MS = Math.max(30 * 60_000, settings.databaseTimeoutMs);

const CLIENT_OPTIONS = {
  stream: createDatabaseSocket,
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  query_timeout: settings.databaseTimeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
};

// PgBouncer refuses these as startup parameters. The keepalives end the session of a process that
// has vanished, and so release its locks.
const SESSION_SETTINGS_SQL = `
  SET statement_timeout = ${settings.databaseTimeoutMs};
  SET idle_in_transaction_session_timeout = ${settings.databaseTimeoutMs};
  SET tcp_keepalives_idle = 10;
  SET tcp_keepalives_interval = 5;
  SET tcp_keepalives_count = 3;`;

// Compiling a plan takes longer than any request's query. The default page cost is a hard disk's.
const PLANNER_SETTINGS_SQL = 'SET jit = off; SET random_page_cost = 1.1;';

async function configureSession(client) {
  try {
    await client.query(SESSION_SETTINGS_SQL + PLANNER_SETTINGS_SQL);
  } catch (error) {
    await client.end();
    throw new ConnectionError(error);
  }
}

export const sequelize = new Sequelize(settings.databaseUrl, {
  dialectModule: { ...pg, Client: DatabaseClient },
  dialectOptions: { ...CLIENT_OPTIONS },
  hooks: {
    afterConnect: configureSession,
    afterPoolAcquire: (client) => (client.queryTimeoutMs = null),
  },
  logging: false,
  pool: {
    max: settings.databasePoolSize,
    maxUses: MAX_CONNECTION_USE_COUNT,
    acquire: CONNECTION_TIMEOUT_MS,
  },
  define: { underscored: true, timestamps: false },
});

/** For a transaction whose duration grows with its data. The timeouts revert when it ends. */
export async function extendTimeouts({ transaction }) {
  transaction.connection.queryTimeoutMs = EXTENDED_TIMEOUT_MS + CLIENT_TIMEOUT_MARGIN_MS;
  await sequelize.query(
    `SET LOCAL statement_timeout = ${EXTENDED_TIMEOUT_MS};
     SET LOCAL idle_in_transaction_session_timeout = ${EXTENDED_TIMEOUT_MS}`,
    { transaction },
  );
}

/** Creates a node-postgres pool for a library that cannot use Sequelize's. */
export function createConnectionPool({ searchPath = 'DEFAULT', ...poolOptions }) {
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection failed');
  const pool = new pg.Pool({
    ...CLIENT_OPTIONS,
    ...poolOptions,
    connectionString: settings.databaseUrl,
    async onConnect(client) {
      // An "error" event without a listener would end the process when PostgreSQL restarts.
      client.on('error', logConnectionError);
      await client.query(`${SESSION_SETTINGS_SQL} SET search_path = ${searchPath}`);
    },
  });
  return pool.on('error', logConnectionError);
}

/** For a library that abandons a lost connection without releasing it, which exhausts the pool. */
export function releaseClientsOnEnd(pool) {
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => acquiredClients.has(client) && client.release(true));
  });
}
