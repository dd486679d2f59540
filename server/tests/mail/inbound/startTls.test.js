import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import nodemailer from 'nodemailer';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { startSmtpListener } from '../../../src/services/mail/inbound/smtpListener.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { waitForMailJobs } from '../../helpers/mailFixtures.js';
import { findFreePort } from '../../helpers/ports.js';
import { spawnServerProcess } from '../../helpers/serverProcess.js';

const SERVER_NAME = 'mx.tercet.example';

let directory;
let firstPair;
let renewedPair;
let installedPair;
let admin;

function buildPairPaths(name) {
  return { certFile: join(directory, `${name}.crt`), keyFile: join(directory, `${name}.key`) };
}

async function generatePair(name) {
  const pair = buildPairPaths(name);
  await promisify(execFile)('openssl', [
    ...`req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=${SERVER_NAME}`.split(' '),
    ...['-out', pair.certFile, '-keyout', pair.keyFile],
  ]);
  return pair;
}

async function installPair({ certFile, keyFile }) {
  await copyFile(certFile, installedPair.certFile);
  await copyFile(keyFile, installedPair.keyFile);
}

/** Starts a second listener, which uses the installed pair, until the test ends. */
async function startTlsListener() {
  const originalSettings = { ...settings };
  onTestFinished(() => Object.assign(settings, originalSettings));
  Object.assign(settings, {
    inboundSmtpPort: await findFreePort(),
    inboundSmtpCertFile: installedPair.certFile,
    inboundSmtpKeyFile: installedPair.keyFile,
  });

  onTestFinished(await startSmtpListener());
}

/** Returns a function that sends over one TLS connection, which trusts only `trustedPair`. */
async function createTlsSender(trustedPair) {
  const transport = nodemailer.createTransport({
    host: settings.host,
    port: settings.inboundSmtpPort,
    pool: true,
    maxConnections: 1,
    requireTLS: true,
    tls: { servername: SERVER_NAME, ca: await readFile(trustedPair.certFile) },
  });
  onTestFinished(() => transport.close());
  return () => transport.sendMail({ from: generateEmail(), to: admin.workspace.supportAddress });
}

async function sendOverTls(trustedPair) {
  const sendMail = await createTlsSender(trustedPair);
  return sendMail();
}

async function countTickets() {
  await waitForMailJobs(admin);
  return (await admin.getData('/tickets')).length;
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'tercet-tls-'));
  [firstPair, renewedPair] = await Promise.all(['first', 'renewed'].map(generatePair));
  installedPair = buildPairPaths('installed');
});

afterAll(() => rm(directory, { recursive: true }));

beforeEach(async () => {
  admin = await createAdminClient();
  await installPair(firstPair);
});

test('receives mail over STARTTLS with the configured certificate', async () => {
  await startTlsListener();

  await sendOverTls(firstPair);

  expect(await countTickets()).toBe(1);
});

test('accepts a sender that does not use STARTTLS', async () => {
  await startTlsListener();

  await nodemailer
    .createTransport({ host: settings.host, port: settings.inboundSmtpPort, ignoreTLS: true })
    .sendMail({ from: generateEmail(), to: admin.workspace.supportAddress });

  expect(await countTickets()).toBe(1);
});

test('refuses STARTTLS without a configured certificate', async () => {
  await expect(sendOverTls(firstPair)).rejects.toMatchObject({
    command: 'STARTTLS',
    responseCode: 500,
  });
});

test('presents a renewed certificate to the next connection', async () => {
  await startTlsListener();

  await installPair(renewedPair);
  await sendOverTls(renewedPair);

  expect(await countTickets()).toBe(1);
});

test('keeps a connection open across a renewal', async () => {
  await startTlsListener();
  const sendOnOpenConnection = await createTlsSender(firstPair);
  await sendOnOpenConnection();

  await installPair(renewedPair);
  await sendOverTls(renewedPair);
  await sendOnOpenConnection();

  expect(await countTickets()).toBe(3);
});

test('keeps the previous certificate while only one file is renewed', async () => {
  await startTlsListener();

  await copyFile(renewedPair.certFile, installedPair.certFile);
  await sendOverTls(firstPair);

  expect(await countTickets()).toBe(1);
});

test.each([
  ['a missing certificate', () => rm(installedPair.certFile), /CERT_FILE must name .*ENOENT/],
  ['an empty key', () => writeFile(installedPair.keyFile, ''), /KEY_FILE must name/],
  [
    'the key of another certificate',
    () => copyFile(renewedPair.keyFile, installedPair.keyFile),
    /KEY_FILE does not hold the key/,
  ],
])('refuses to start with %s', async (_description, invalidatePair, expectedMessage) => {
  await invalidatePair();

  await expect(startTlsListener()).rejects.toThrow(expectedMessage);
});

test('refuses to start with a certificate and no key', async () => {
  const server = spawnServerProcess({ ...process.env, INBOUND_SMTP_CERT_FILE: firstPair.certFile });
  onTestFinished(() => server.stopProcess('SIGKILL'));

  expect(await server.pendingExitCode).toBe(1);
  expect(server.getOutput()).toContain('without its required peers [INBOUND_SMTP_KEY_FILE]');
});
