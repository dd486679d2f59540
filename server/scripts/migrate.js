import { migrateDatabase } from '../src/config/migrations.js';

if (!process.env.DATABASE_URL) {
  console.error('DATABASE_URL is required');
  process.exit(1);
}

try {
  const migrationNames = await migrateDatabase(process.env.DATABASE_URL);
  console.log(`Applied ${migrationNames.length} migrations`);
} catch (error) {
  console.error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`);
  process.exit(1);
}
