import { expect, test } from 'vitest';
import { readVendorSettings } from '../../src/config/vendorSettings.js';

test.each([
  ['salesforce', 'https://acme.my.salesforce.com', true],
  ['salesforce', 'https://acme--qa.sandbox.my.salesforce.com', true],
  ['salesforce', 'http://acme.my.salesforce.com', false],
  ['salesforce', 'https://acme.salesforce.com.example', false],
  ['pipedrive', 'https://acme.pipedrive.com', true],
  ['pipedrive', 'https://acme.pipedrive.com:8443', false],
  ['pipedrive', 'https://acme.pipedrive.com.example', false],
])('the %s origin pattern answers %s with %s', (provider, origin, expected) => {
  expect(readVendorSettings({})[provider].apiOriginPattern.test(origin)).toBe(expected);
});

test('refuses a client id without its secret', () => {
  expect(() => readVendorSettings({ HUBSPOT_CLIENT_ID: 'id' })).toThrow('HUBSPOT_CLIENT_SECRET');
});

test('treats blank variables as an unconfigured vendor', () => {
  const { meta } = readVendorSettings({ META_CLIENT_ID: '', META_CLIENT_SECRET: '' });

  expect(meta.clientId).toBeUndefined();
});
