// Run after a point-in-time restore. Phones then hold changes that the database no longer has;
// a new epoch makes each of them reload its working set, and keep its outbox.
import pg from 'pg';

if (!process.env.DATABASE_URL) {
  console.error('DATABASE_URL is required');
  process.exit(1);
}

const client = new pg.Client(process.env.DATABASE_URL);
try {
  await client.connect();
  const { rowCount } = await client.query('UPDATE sync_clocks SET epoch = gen_random_uuid()');
  console.log(`Reset the sync epoch of ${rowCount} workspaces`);
} catch (error) {
  console.error(`Cannot reset sync epochs at DATABASE_URL: ${error.message || error.code}`);
  process.exitCode = 1;
} finally {
  await client.end();
}
