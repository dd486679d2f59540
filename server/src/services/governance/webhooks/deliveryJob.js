import { uniqBy } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { WebhookDelivery } from '../../../models/WebhookDelivery.js';
import { WebhookEndpoint } from '../../../models/WebhookEndpoint.js';
import { findRecordByKey, findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { attemptDeliveries } from './deliveryAttempts.js';

const MAX_CONCURRENT_REQUEST_COUNT = 10;
const OVERLOAD_STATUSES = [429, 502, 503, 504];

export function findEndpointsWithDueDeliveries() {
  return queryRows(
    {},
    `SELECT id, workspace_id AS "workspaceId" FROM webhook_endpoints AS endpoint
     WHERE enabled AND now() >= (
       SELECT min(next_attempt_at) FROM webhook_deliveries
       WHERE workspace_id = endpoint.workspace_id AND endpoint_id = endpoint.id AND status = 'pending'
     )`,
  );
}

/** A batch has one delivery of each record, so that a record's events are sent in order. */
async function findDueBatch(context, endpointId) {
  const deliveries = await findRecords(
    context,
    WebhookDelivery,
    { endpointId, status: 'pending', nextAttemptAt: { [Op.lte]: literal('now()') } },
    { order: ['nextAttemptAt', 'id'], limit: MAX_CONCURRENT_REQUEST_COUNT },
  );
  return uniqBy(deliveries, (delivery) => delivery.recordId);
}

function isReceiverAvailable({ responseStatus }) {
  return responseStatus !== null && !OVERLOAD_STATUSES.includes(responseStatus);
}

/**
 * Attempts one batch of an endpoint's due deliveries. Returns false when there was none, or when
 * the receiver is unavailable, whose backlog then waits for the next sweep.
 */
export async function attemptDueBatch({ workspaceId, id }) {
  const context = await findSystemContext(workspaceId, 'maintenance');
  const endpoint =
    context && (await findRecordByKey(context, WebhookEndpoint, { id, enabled: true }));
  const deliveries = endpoint ? await findDueBatch(context, id) : [];
  if (deliveries.length === 0) {
    return false;
  }

  const results = await attemptDeliveries(context, endpoint, deliveries);
  return results.some(isReceiverAvailable);
}
