import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/config/settings.js';
import { createStores } from '../../src/services/vendors/stores/stores.js';

function readWith(variables) {
  return readSettings({ ...process.env, ...variables });
}

function writeTemporaryFile(content) {
  const directory = mkdtempSync(join(tmpdir(), 'tercet-settings-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'key'), content);
  return join(directory, 'key');
}

test('reads PLAN_LIMITS as JSON', () => {
  const planLimits = { free: { members: 3 }, team: { storageMb: 10 }, business: {} };

  expect(readWith({ PLAN_LIMITS: JSON.stringify(planLimits) })).toMatchObject({ planLimits });
});

test.each([
  ['PLAN_LIMITS', 'free=3'],
  ['PLAN_LIMITS', '{"free":{"seats":3},"team":{},"business":{}}'],
  ['PLAN_LIMITS', '{"free":{}}'],
  ['PLAY_LICENSE_KEY', 'AAAA'],
  ['WEBHOOK_ALLOWED_ADDRESSES', '10.0.0.7,intranet'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readWith({ [name]: value })).toThrow(name);
});

test('has no store without keys', () => {
  expect(createStores(readWith({}).stores)).toEqual({});
});

test('has each store whose keys are set', () => {
  const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 1024 });

  const { stores } = readWith({
    APP_STORE_ROOT_CERT_FILE: writeTemporaryFile(rootCertificates[0]),
    PLAY_LICENSE_KEY: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    PLAY_SERVICE_ACCOUNT_FILE: writeTemporaryFile('{}'),
  });

  expect(Object.keys(createStores(stores))).toEqual(['app_store', 'google_play']);
});
