import { randomBytes } from 'node:crypto';
import { memoize, noop } from 'es-toolkit';
import pg from 'pg';
import { afterAll, beforeEach } from 'vitest';
import { createDatabaseIfMissing } from '../../../dev/databases.js';
import { startDnsServer } from '../../../dev/mail/dnsServer.js';
import { startMailRecorder } from '../../../dev/mail/mailRecorder.js';
import { migrateDatabase } from '../../../src/config/migrations.js';
import { startServerProcess } from '../../helpers/serverProcess.js';
import { startPostgresInstance } from './postgresInstance.js';
import { startTcpProxy } from './tcpProxy.js';

// A test file that imports this module gets its own deployment: PostgreSQL, a relay, and two API
// and two worker processes behind load balancers. Stopped processes are replaced before each test.

const DISABLED_RATE_LIMIT = 1_000_000;

const servers = new Set();

export const postgres = await startPostgresInstance();
export const mailRecorder = await startMailRecorder();
const dnsServer = await startDnsServer();
export const relayProxy = await startTcpProxy(() => [Number(new URL(mailRecorder.smtpUrl).port)]);
export const smtpBalancer = await startTcpProxy(() =>
  listServers('api').map((server) => server.smtpPort),
);
const httpBalancer = await startTcpProxy(() => listServers('api').map((server) => server.port));

Object.assign(process.env, {
  DATABASE_URL: postgres.buildUrl('tercet'),
  HOST: '127.0.0.1',
  PUBLIC_URL: `http://127.0.0.1:${httpBalancer.port}`,
  TRUSTED_PROXY_COUNT: 1,
  JWT_SECRET: randomBytes(32).toString('hex'),
  ENCRYPTION_KEY: randomBytes(32).toString('hex'),
  SMTP_URL: `smtp://127.0.0.1:${relayProxy.port}`,
  DNS_SERVERS: dnsServer.address,
  MAIL_DOMAIN: 'mail.tercet.example',
  CAMPAIGN_SEND_RATE: 100,
  API_RATE_LIMIT: DISABLED_RATE_LIMIT,
});

const serverOptions = { processCountPerRole: 2, databasePort: postgres.port };

/** Changes the deployment of the test file that calls it before its first test. */
export function configureServers(options) {
  Object.assign(serverOptions, options);
}

export function listServers(processRole) {
  return [...servers].filter((server) => !processRole || server.processRole === processRole);
}

export async function addServer(processRole) {
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.port = serverOptions.databasePort;
  const server = await startServerProcess(processRole, { DATABASE_URL: databaseUrl.href });

  // As with a load balancer's health check, only a process that has exited loses its traffic.
  servers.add(server);
  server.pendingExitCode.then(() => servers.delete(server));
}

/** Returns the exit codes. Without `processRole`, stops every process. */
export function stopServers(signal, processRole) {
  return Promise.all(listServers(processRole).map((server) => server.stopProcess(signal)));
}

export async function startMissingServers() {
  const missingRoles = ['api', 'worker'].flatMap((processRole) =>
    Array(serverOptions.processCountPerRole - listServers(processRole).length).fill(processRole),
  );
  await Promise.all(missingRoles.map(addServer));
}

// A restore changes DATABASE_URL. After a restart, a pool replaces the connection that it lost.
const getPool = memoize((connectionString) => new pg.Pool({ connectionString }).on('error', noop));

export async function queryDatabase(sql, parameters) {
  return (await getPool(process.env.DATABASE_URL).query(sql, parameters)).rows;
}

beforeEach(async () => {
  relayProxy.allowConnections();
  await createDatabaseIfMissing(process.env.DATABASE_URL);
  await migrateDatabase(process.env.DATABASE_URL);
  await startMissingServers();
});

afterAll(async () => {
  await stopServers('SIGKILL');
  await postgres.removeInstance();
});
