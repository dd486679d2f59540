import { secondsInMinute } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { WebhookDelivery } from '../../../models/WebhookDelivery.js';
import { WebhookEndpoint } from '../../../models/WebhookEndpoint.js';
import { consumeRateLimit, createSharedRateLimiter } from '../../core/access/rateLimits.js';
import { listRecords, serializeRecord } from '../../core/access/visibleRecords.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { truncateName } from '../../core/records/normalization.js';
import { getRecord, insertRecord } from '../../core/records/recordStore.js';
import { attemptDeliveries } from './deliveryAttempts.js';
import { formatWebhookBody } from './webhookEvents.js';

const TEST_EVENT_TYPE = 'webhook.test';
const MAX_MANUAL_ATTEMPTS_PER_MINUTE = 60;

const manualAttemptLimiter = createSharedRateLimiter(
  'webhook-attempts',
  MAX_MANUAL_ATTEMPTS_PER_MINUTE,
  secondsInMinute,
);

function addPayload(delivery) {
  const payload = JSON.parse(delivery.body);
  const [entityName, action] = delivery.eventType.split('.');
  const title = action !== 'deleted' && findEntity(entityName)?.getTitle?.(payload.data);
  return { ...delivery, payload, recordTitle: title ? truncateName(title) : null };
}

// The log is not synced. This declaration only serves listRecords and serializeRecord.
const deliveryEntity = {
  schemaName: 'WebhookDelivery',
  model: WebhookDelivery,
  permissions: { read: 'workspace.manage' },
  addDerivedFields: (_context, deliveries) => deliveries.map(addPayload),
};

export async function listDeliveries(context, endpointId, query) {
  await getRecord(context, WebhookEndpoint, endpointId);
  return listRecords(context, deliveryEntity, { ...query, endpointId });
}

async function attemptNow(context, endpoint, delivery) {
  const [result] = await attemptDeliveries(context, endpoint, [delivery]);
  return serializeRecord(context, deliveryEntity, { ...delivery, ...result });
}

/** Repeats a delivery with its id and body, and waits for the outcome. */
export async function resendDelivery(context, deliveryId) {
  const delivery = await getRecord(context, WebhookDelivery, deliveryId);
  const endpoint = await getRecord(context, WebhookEndpoint, delivery.endpointId);
  await consumeRateLimit(manualAttemptLimiter, context.workspaceId);

  return attemptNow(context, endpoint, delivery);
}

/** Waits for the outcome. The delivery is never pending, so it has only this attempt. */
export async function sendTestEvent(context, endpointId) {
  const endpoint = await getRecord(context, WebhookEndpoint, endpointId);
  await consumeRateLimit(manualAttemptLimiter, context.workspaceId);

  const timestamp = new Date();
  const data = pick(endpoint, ['id', 'workspaceId']);
  const delivery = await insertRecord(context, WebhookDelivery, {
    endpointId,
    eventType: TEST_EVENT_TYPE,
    body: formatWebhookBody(context, { type: TEST_EVENT_TYPE, timestamp, data }),
    status: 'failed',
    nextAttemptAt: null,
    createdAt: timestamp,
  });
  return attemptNow(context, endpoint, delivery);
}
