import { randomBytes } from 'node:crypto';
import { WebhookEndpoint } from '../../../models/WebhookEndpoint.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { findEntityByModel } from '../../core/records/entityRegistry.js';
import {
  assertBelowRecordLimit,
  deleteRecords,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import {
  acquireWorkspaceLock,
  queryRows,
  runInTransaction,
} from '../../core/records/transactions.js';
import { encryptJson } from '../../core/secrets/encryption.js';
import { normalizeWebhookUrl } from './addressGuard.js';

export const WEBHOOK_QUEUE_NAME = 'webhooks';

const MAX_ENDPOINT_COUNT = 10;
const SECRET_PREFIX = 'whsec_';
const SECRET_BYTE_COUNT = 24;

export function getEndpointTitle({ url }) {
  return new URL(url).host;
}

/** The lock makes the statement see the endpoints of a concurrent transaction. */
async function refreshSubscribedEventTypes(context) {
  await acquireWorkspaceLock(context, 'webhook-event-types');
  await queryRows(
    context,
    `UPDATE workspaces SET webhook_event_types = ARRAY(
       SELECT DISTINCT unnest(event_types) FROM webhook_endpoints
       WHERE workspace_id = $workspaceId AND enabled
     ) WHERE id = $workspaceId`,
  );
}

/** The result has the endpoint's `secret`, which no other response has. */
export function createWebhookEndpoint(requestContext, input) {
  const url = normalizeWebhookUrl(input.url);
  const secret = SECRET_PREFIX + randomBytes(SECRET_BYTE_COUNT).toString('base64');

  return runInTransaction(requestContext, async (context) => {
    await assertBelowRecordLimit(context, WebhookEndpoint, MAX_ENDPOINT_COUNT);
    const values = { ...input, url, encryptedSecret: encryptJson(context, secret) };
    const endpoint = await insertRecord(context, WebhookEndpoint, values);
    await refreshSubscribedEventTypes(context);

    const entity = findEntityByModel(WebhookEndpoint);
    return { ...(await serializeRecord(context, entity, endpoint)), secret };
  });
}

/** A new URL and a resumption both start without the earlier failures. */
export async function updateWebhookEndpoint(context, endpoint, input) {
  const isRestarted = input.url !== undefined || input.enabled;
  const savedEndpoint = await saveRecordChanges(context, WebhookEndpoint, endpoint, {
    ...input,
    ...(input.url !== undefined && { url: normalizeWebhookUrl(input.url) }),
    ...(isRestarted && { failingSince: null, notifiedAt: null }),
  });
  await refreshSubscribedEventTypes(context);

  if (isRestarted) {
    enqueueJobAfterCommit(context, WEBHOOK_QUEUE_NAME, savedEndpoint);
  }
  return savedEndpoint;
}

export async function deleteWebhookEndpoint(context, endpoint) {
  await deleteRecords(context, WebhookEndpoint, { id: endpoint.id });
  await refreshSubscribedEventTypes(context);
}
