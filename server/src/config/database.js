import pg from 'pg';
import { Sequelize } from 'sequelize';
import { logger } from './logger.js';
import { settings } from './settings.js';

export const sequelize = new Sequelize(settings.databaseUrl, {
  dialectModule: pg,
  logging: false,
  pool: { max: settings.databasePoolSize },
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
