import { pick } from 'es-toolkit';
import { WebhookDelivery } from '../../../models/WebhookDelivery.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { getCaller } from '../../core/access/actors.js';
import { listChangedFieldPaths } from '../../core/records/changeTracking.js';
import { listSchemaProperties, matchesSchema } from '../../core/records/contractSchemas.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { insertDerivedRecords } from '../../core/records/recordStore.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';
import { WEBHOOK_QUEUE_NAME } from './webhookEndpoints.js';

const EVENT_SUFFIX_BY_OP = { create: 'created', update: 'updated', delete: 'deleted' };

/** A context without its workspace's list must look the endpoints up. */
function canHaveSubscriber({ workspace }, eventType) {
  return (
    workspace?.webhookEventTypes?.includes(eventType) ??
    matchesSchema('WebhookEventType', eventType)
  );
}

function findSubscribedEndpoints(context, eventType) {
  return queryPreparedRows(
    context,
    `SELECT id, workspace_id AS "workspaceId" FROM webhook_endpoints
     WHERE workspace_id = $workspaceId AND enabled AND $eventType = ANY(event_types)`,
    { eventType },
  );
}

/** A deletion has only the id, so that the log keeps no copy of an erased record. */
function describeChange({ entity: entityName, op, before, after }) {
  if (op === 'delete') {
    return { data: pick(before, ['id', 'workspaceId']) };
  }

  const entity = findEntity(entityName);
  const data = pick(after, listSchemaProperties(entity.schemaName));
  return op === 'update'
    ? { data, changedFields: listChangedFieldPaths(entity, { before, after }) }
    : { data };
}

/** @param {{ type: string, timestamp: Date, data: object }} event */
export function formatWebhookBody(context, event) {
  const { type, cause } = context.actor;
  return JSON.stringify({ ...event, actor: { type, id: getCaller(context)?.id, cause } });
}

/**
 * Stores the deliveries in the write's transaction, with one statement for each endpoint.
 * @param {import('../../core/events/changeEvents.js').ChangeEvent[]} events
 */
export async function queueWebhookDeliveries(context, events) {
  const [{ entity: entityName, op }] = events;
  const eventType = `${entityName}.${EVENT_SUFFIX_BY_OP[op]}`;
  if (!canHaveSubscriber(context, eventType)) {
    return;
  }

  // Not context.editedAt: an offline edit's time would shorten the retry period.
  const createdAt = new Date();
  const deliveries = events.map(describeChange).map((change) => ({
    recordId: change.data.id,
    body: formatWebhookBody(context, { type: eventType, timestamp: createdAt, ...change }),
  }));

  for (const endpoint of await findSubscribedEndpoints(context, eventType)) {
    const sharedValues = { endpointId: endpoint.id, eventType, createdAt };
    await insertDerivedRecords(context, WebhookDelivery, deliveries, sharedValues);
    enqueueJobAfterCommit(context, WEBHOOK_QUEUE_NAME, endpoint);
  }
}
