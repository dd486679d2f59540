import pg from 'pg';
import { Sequelize } from 'sequelize';
import { logger } from './logger.js';
import { PreparedStatementClient } from './preparedStatements.js';
import { settings } from './settings.js';

// Replacing a connection frees the plans of its prepared statements in PostgreSQL's memory.
const MAX_CONNECTION_USE_COUNT = 5000;

export const sequelize = new Sequelize(settings.databaseUrl, {
  dialectModule: { ...pg, Client: PreparedStatementClient },
  // Compiling a plan takes longer than any request's query. The default page cost is a hard disk's.
  dialectOptions: { options: '-c jit=off -c random_page_cost=1.1' },
  logging: false,
  pool: { max: settings.databasePoolSize, maxUses: MAX_CONNECTION_USE_COUNT },
  define: { underscored: true, timestamps: false },
});

/** Creates a node-postgres pool for a library that cannot use Sequelize's. */
export function createConnectionPool(poolOptions) {
  const pool = new pg.Pool({ connectionString: settings.databaseUrl, ...poolOptions });
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection failed');

  // An "error" event without a listener would end the process when PostgreSQL restarts.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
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
