// The development entry. With --temporary-database, it uses a new database and drops it on exit.
// With --skip-seed, the demo workspace is seeded only by POST /seed on the development tools' port.
import { parseArgs } from 'node:util';
import { once } from 'es-toolkit';
import { migrateDatabase } from '../src/config/migrations.js';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  DatabaseUnreachableError,
  dropDatabase,
} from './databases.js';
import { applyDevEnvironment } from './environment.js';
import { DEV_PLAN_LIMITS } from './fakeStore.js';
import { startDnsServer } from './mail/dnsServer.js';
import { startMailRecorder } from './mail/mailRecorder.js';

const { values: options } = parseArgs({
  options: { 'temporary-database': { type: 'boolean' }, 'skip-seed': { type: 'boolean' } },
});
applyDevEnvironment();
process.env.PLAN_LIMITS ??= JSON.stringify(DEV_PLAN_LIMITS);
// Stored connections hold the vendor mocks' address, so a lasting database needs a fixed port.
process.env.VENDOR_MOCK_PORT ??= options['temporary-database'] ? '0' : '4010';

try {
  if (options['temporary-database']) {
    process.env.DATABASE_URL = await createTemporaryDatabase();
  } else {
    await createDatabaseIfMissing(process.env.DATABASE_URL);
  }
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}
await migrateDatabase(process.env.DATABASE_URL);

const mailRecorder = await startMailRecorder();
process.env.SMTP_URL = mailRecorder.smtpUrl;
const dnsServer = await startDnsServer();
process.env.DNS_SERVERS ||= dnsServer.address;

const { startDevServer } = await import('./devServer.js');
const stopDevServer = await startDevServer(mailRecorder, dnsServer, {
  skipSeed: options['skip-seed'],
});

// Ctrl-C reaches this process from the terminal and again from the process that started it.
const stopProcess = once(async () => {
  await stopDevServer();
  if (options['temporary-database']) {
    await dropDatabase(process.env.DATABASE_URL);
  }
  process.exit(0);
});
process.on('SIGINT', stopProcess);
process.on('SIGTERM', stopProcess);
