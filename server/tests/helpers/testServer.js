import { inject } from 'vitest';
import { applyDevEnvironment } from '../../dev/environment.js';
import { startDnsServer } from '../../dev/mail/dnsServer.js';
import { startMailRecorder } from '../../dev/mail/mailRecorder.js';
import { startVendorMocks } from '../../dev/vendors/index.js';
import { migrateDatabase } from '../../src/config/migrations.js';
import { findFreePort } from './ports.js';

const port = await findFreePort();

export const baseUrl = `http://127.0.0.1:${port}`;
export const mailRecorder = await startMailRecorder();
export const dnsServer = await startDnsServer();

Object.assign(process.env, {
  DATABASE_URL: inject('databaseUrls')[process.env.VITEST_POOL_ID - 1],
  PORT: port,
  PUBLIC_URL: baseUrl,
  INBOUND_SMTP_PORT: await findFreePort(),
  METRICS_PORT: await findFreePort(),
  SMTP_URL: mailRecorder.smtpUrl,
  DNS_SERVERS: inject('dnsAddress') ?? dnsServer.address,
  // Each test client sends its own X-Forwarded-For value, so it has its own rate limits.
  TRUSTED_PROXY_COUNT: 1,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
});
applyDevEnvironment();
await migrateDatabase(process.env.DATABASE_URL);

// Test files share a database. The users of earlier files must not get alerts in this recorder.
const { sequelize } = await import('../../src/config/database.js');
await sequelize.query("UPDATE users SET alerts_mailed_at = now() + interval '1 day'");

const { createMailTransports } = await import('../../src/config/mailTransport.js');
const { startServer } = await import('../../src/server.js');

const { vendors, mocks } = await startVendorMocks({ port: 0, serverPort: port });

export const vendorMocks = mocks;
export const dependencies = { ...createMailTransports(mailRecorder.smtpUrl), vendors, stores: {} };
await startServer(dependencies, { validateResponses: true });
