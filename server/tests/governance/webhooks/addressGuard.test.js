import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  isAddressAllowed,
  normalizeWebhookUrl,
} from '../../../src/services/governance/webhooks/addressGuard.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { overrideSettings } from '../../helpers/settingsOverrides.js';
import { dnsServer } from '../../helpers/testServer.js';
import {
  createEndpointFixture,
  sendTestEvent,
  startReceiver,
} from '../../helpers/webhookFixtures.js';

describe('isAddressAllowed', () => {
  test.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.1.1',
    '172.16.0.1',
    '192.168.1.1',
    '224.0.0.1',
    '::',
    '::1',
    '::7f00:1',
    '::ffff:10.1.2.3',
    '64:ff9b::a01:203',
    '2002:a01:203::',
    'fd00::1',
    'fe80::1',
  ])('refuses %s', (address) => {
    expect(isAddressAllowed({ address, protocol: 'https:' }, [])).toBe(false);
  });

  test.each([
    ['93.184.215.14', 'https:', true],
    ['2606:2800:21f::1', 'https:', true],
    ['93.184.215.14', 'http:', false],
    ['10.1.2.3', 'http:', true],
    ['::ffff:10.1.2.3', 'https:', true],
    ['10.1.2.4', 'https:', false],
  ])('with 10.1.2.3 listed, decides %s over %s as %s', (address, protocol, expectedResult) => {
    expect(isAddressAllowed({ address, protocol }, ['10.1.2.3'])).toBe(expectedResult);
  });
});

test.each([
  ['example.com/events', 'WEBHOOK_URL_INVALID'],
  ['ftp://example.com/', 'WEBHOOK_URL_INVALID'],
  ['https://ada:secret@example.com/', 'WEBHOOK_URL_INVALID'],
  ['http://example.com/', 'WEBHOOK_ADDRESS_REFUSED'],
  ['https://localhost/', 'WEBHOOK_ADDRESS_REFUSED'],
  ['https://127.0.0.1/', 'WEBHOOK_ADDRESS_REFUSED'],
  ['https://2130706433/', 'WEBHOOK_ADDRESS_REFUSED'],
  ['https://[::ffff:127.0.0.1]/', 'WEBHOOK_ADDRESS_REFUSED'],
])('normalizeWebhookUrl refuses %s as %s', (url, code) => {
  overrideSettings({ webhookAllowedAddresses: [] });

  expect(() => normalizeWebhookUrl(url)).toThrow(expect.objectContaining({ code }));
});

describe('with only 127.0.0.1 listed', () => {
  let admin;
  let unlistedReceiver;

  beforeEach(async () => {
    admin = await createAdminClient();
    unlistedReceiver = await startReceiver({ host: '127.0.0.2' });
  });

  function createNamedEndpoint({ port }, addresses) {
    const hostname = `${randomUUID()}.example`;
    dnsServer.publishRecords(hostname, { A: addresses });
    return createEndpointFixture(admin, `http://${hostname}:${port}/`);
  }

  test('an endpoint with an unlisted address is not created', async () => {
    const values = { url: unlistedReceiver.url, eventTypes: ['leads.created'] };

    const { body } = await admin.http.post('/webhook-endpoints').send(values);

    expect(body.error.code).toBe('WEBHOOK_ADDRESS_REFUSED');
  });

  test('an endpoint cannot change to an unlisted address', async () => {
    const endpoint = await createEndpointFixture(admin, (await startReceiver()).url);

    const { body } = await admin.http
      .patch(`/webhook-endpoints/${endpoint.id}`)
      .send({ url: unlistedReceiver.url });

    expect(body.error.code).toBe('WEBHOOK_ADDRESS_REFUSED');
  });

  test('a name that resolves to the listed address is reached', async () => {
    const endpoint = await createNamedEndpoint(await startReceiver(), ['127.0.0.1']);

    expect(await sendTestEvent(admin, endpoint)).toMatchObject({ status: 'delivered' });
  });

  test('a name that resolves to an unlisted address is not reached', async () => {
    const endpoint = await createNamedEndpoint(unlistedReceiver, ['127.0.0.2']);

    const delivery = await sendTestEvent(admin, endpoint);

    expect(delivery.failureReason).toBe('address_refused');
    expect(unlistedReceiver.requests).toEqual([]);
  });

  test('a name without an address fails as dns', async () => {
    const endpoint = await createNamedEndpoint(unlistedReceiver, []);

    expect(await sendTestEvent(admin, endpoint)).toMatchObject({ failureReason: 'dns' });
  });

  test('a redirect is not followed', async () => {
    const receiver = await startReceiver({ responseHeaders: { location: unlistedReceiver.url } });
    receiver.getStatus = () => 307;
    const endpoint = await createEndpointFixture(admin, receiver.url);

    const delivery = await sendTestEvent(admin, endpoint);

    expect(delivery.failureReason).toBe('redirect');
    expect(unlistedReceiver.requests).toEqual([]);
  });
});
