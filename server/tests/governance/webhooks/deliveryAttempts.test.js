import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { beforeEach, describe, expect, test } from 'vitest';
import { WebhookDelivery } from '../../../src/models/WebhookDelivery.js';
import { WebhookEndpoint } from '../../../src/models/WebhookEndpoint.js';
import { sweepQueue } from '../../../src/queues/sweep.js';
import { webhookQueue } from '../../../src/queues/webhookQueue.js';
import { pruneExpiredRows } from '../../../src/services/core/records/retention.js';
import { encryptJson } from '../../../src/services/core/secrets/encryption.js';
import { buildAttemptResult } from '../../../src/services/governance/webhooks/deliveryAttempts.js';
import { sendWebhookRequest } from '../../../src/services/governance/webhooks/webhookRequests.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { listIds } from '../../helpers/responses.js';
import {
  createEndpointFixture,
  listDeliveries,
  sendTestEvent,
  startReceiver,
} from '../../helpers/webhookFixtures.js';

let admin;
let receiver;
let endpoint;

beforeEach(async () => {
  admin = await createAdminClient();
  receiver = await startReceiver();
  endpoint = await createEndpointFixture(admin, receiver.url);
});

/** Creates a lead, and returns its delivery after a first attempt that gets `status`. */
async function attemptLeadDelivery(status) {
  receiver.getStatus = () => status;
  await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Raman' });

  const findDelivery = async () => (await listDeliveries(admin, endpoint))[0];
  await expect.poll(findDelivery).toHaveProperty('responseStatus', status);
  return findDelivery();
}

function resendDelivery({ id }) {
  return readData(admin.http.post(`/webhook-deliveries/${id}/resend`));
}

function getEndpoint() {
  return admin.getData(`/webhook-endpoints/${endpoint.id}`);
}

function setFailingSince(failingSince) {
  return WebhookEndpoint.update({ failingSince }, { where: { id: endpoint.id } });
}

test('the log shows a delivered event with its record', async () => {
  expect(await attemptLeadDelivery(200)).toMatchObject({
    eventType: 'leads.created',
    recordTitle: 'Priya Raman',
    status: 'delivered',
    attemptCount: 1,
    nextAttemptAt: null,
  });
});

test('a failed attempt is retried with the same id and body', async () => {
  const { id, payload } = await attemptLeadDelivery(500);
  receiver.getStatus = () => 200;

  await WebhookDelivery.update(
    { nextAttemptAt: new Date(0) },
    { where: { id, status: 'pending' } },
  );
  await sweepQueue(webhookQueue);

  await expect.poll(() => listDeliveries(admin, endpoint)).toMatchObject([{ status: 'delivered' }]);
  expect(receiver.requests.at(-1)).toMatchObject({ headers: { 'webhook-id': id }, payload });
});

test('a delivery that keeps failing is retried for a day', () => {
  const createdAt = new Date('2027-03-01T00:00:00Z');
  const outcome = { failureReason: 'timeout' };
  let delivery = { status: 'pending', attemptCount: 0, nextAttemptAt: createdAt };

  while (delivery.status === 'pending') {
    delivery = buildAttemptResult({ ...delivery, createdAt }, outcome, delivery.nextAttemptAt);
  }

  expect(delivery).toMatchObject({ status: 'failed', attemptCount: 13 });
  expect(differenceInHours(delivery.lastAttemptAt, createdAt)).toBe(27);
});

test('a resend returns its outcome', async () => {
  const delivery = await attemptLeadDelivery(500);
  receiver.getStatus = () => 200;

  expect(await resendDelivery(delivery)).toMatchObject({ id: delivery.id, status: 'delivered' });
});

test('a test event that fails is not retried', async () => {
  receiver.getStatus = () => 500;

  expect(await sendTestEvent(admin, endpoint)).toMatchObject({
    eventType: 'webhook.test',
    status: 'failed',
    failureReason: 'error_status',
    nextAttemptAt: null,
  });
});

test('a receiver that does not speak TLS fails as tls', async () => {
  const httpsEndpoint = await createEndpointFixture(admin, receiver.url.replace('http', 'https'));

  expect(await sendTestEvent(admin, httpsEndpoint)).toMatchObject({ failureReason: 'tls' });
});

test('a request without a response ends as a timeout', async () => {
  receiver.getStatus = () => new Promise(() => {});
  const storedEndpoint = await WebhookEndpoint.findOne({ where: { id: endpoint.id }, raw: true });

  const outcome = await sendWebhookRequest(storedEndpoint, { id: 'event', body: '{}' }, 100);

  expect(outcome).toMatchObject({ responseStatus: null, failureReason: 'timeout' });
});

test('the log filters by status', async () => {
  await sendTestEvent(admin, endpoint);
  receiver.getStatus = () => 500;
  const { id } = await sendTestEvent(admin, endpoint);

  expect(listIds(await listDeliveries(admin, endpoint, { status: 'failed' }))).toEqual([id]);
});

describe('a failing endpoint', () => {
  beforeEach(() => {
    receiver.getStatus = () => 500;
  });

  test('notifies nobody at first', async () => {
    await sendTestEvent(admin, endpoint);

    expect(await getEndpoint()).toMatchObject({ failingSince: expect.any(String) });
    expect(await admin.getData('/notifications')).toEqual([]);
  });

  test('notifies the admins once when it persists', async () => {
    await setFailingSince(subHours(new Date(), 1));

    await resendDelivery(await attemptLeadDelivery(500));

    expect(await admin.getData('/notifications')).toMatchObject([
      { kind: 'webhook_failing', parentId: endpoint.id },
    ]);
  });

  test('recovers with one successful attempt', async () => {
    await sendTestEvent(admin, endpoint);
    receiver.getStatus = () => 200;

    await sendTestEvent(admin, endpoint);

    expect(await getEndpoint()).toMatchObject({ failingSince: null });
  });

  test.each([
    [500, 3],
    [410, 0],
  ])('is disabled by status %s after %s days', async (status, dayCount) => {
    await setFailingSince(subHours(new Date(), dayCount * 24));
    receiver.getStatus = () => status;

    await sendTestEvent(admin, endpoint);

    expect(await getEndpoint()).toMatchObject({ enabled: false });
    expect(await admin.getData('/notifications')).toMatchObject([{ kind: 'webhook_disabled' }]);
  });
});

describe('an endpoint whose secret cannot be decrypted', () => {
  beforeEach(async () => {
    const encryptedSecret = encryptJson({ workspaceId: 'another-workspace' }, endpoint.secret);
    await WebhookEndpoint.update({ encryptedSecret }, { where: { id: endpoint.id } });
  });

  test('fails as secret_unreadable without a request', async () => {
    expect((await sendTestEvent(admin, endpoint)).failureReason).toBe('secret_unreadable');
    expect(receiver.requests).toEqual([]);
  });

  test('notifies the admins when it persists', async () => {
    await setFailingSince(subHours(new Date(), 1));

    await admin.createRecord('leads', { lastName: 'Raman' });

    await expect
      .poll(() => admin.getData('/notifications'))
      .toMatchObject([{ kind: 'webhook_failing' }]);
  });
});

describe('pruning', () => {
  test('deletes only the deliveries that are older than 7 days', async () => {
    const { id } = await sendTestEvent(admin, endpoint);
    const recentDelivery = await sendTestEvent(admin, endpoint);
    await WebhookDelivery.update({ createdAt: subDays(new Date(), 8) }, { where: { id } });

    await pruneExpiredRows();

    expect(listIds(await listDeliveries(admin, endpoint))).toEqual([recentDelivery.id]);
  });

  test('deletes the deliveries of a deleted endpoint', async () => {
    const { id } = await sendTestEvent(admin, endpoint);
    await readData(admin.http.delete(`/webhook-endpoints/${endpoint.id}`));

    await pruneExpiredRows();

    expect(await WebhookDelivery.count({ where: { id } })).toBe(0);
  });
});
