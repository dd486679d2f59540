import { readdir } from 'node:fs/promises';
import { difference } from 'es-toolkit';
import { sequelize } from './database.js';

async function listAppliedMigrations() {
  if (!(await sequelize.getQueryInterface().tableExists('schema_migrations'))) {
    return [];
  }
  const [rows] = await sequelize.query('SELECT name FROM schema_migrations');
  return rows.map((row) => row.name);
}

/** Accepts migrations of a later release, which a rolling upgrade applies first. */
export async function assertDatabaseMigrated() {
  const fileNames = await readdir(new URL('../../migrations', import.meta.url));
  const migrationNames = fileNames.filter((fileName) => fileName.endsWith('.sql'));

  const pendingNames = difference(migrationNames, await listAppliedMigrations());
  if (pendingNames.length > 0) {
    throw new Error(
      `The database at DATABASE_URL lacks migration ${pendingNames[0]}; run "npm run db:migrate"`,
    );
  }
}
