import { addSeconds } from 'date-fns/addSeconds';
import { millisecondsInDay, millisecondsInMinute, secondsInHour } from 'date-fns/constants';
import { WebhookEndpoint } from '../../../models/WebhookEndpoint.js';
import { buildSystemContext } from '../../core/access/actors.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { findRecord, pickChangedValues, updateRecords } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { getEndpointTitle, updateWebhookEndpoint } from './webhookEndpoints.js';
import { sendWebhookRequest } from './webhookRequests.js';

// The last delay repeats until the retry period ends.
const RETRY_DELAYS_SECONDS = [
  5,
  60,
  300,
  1800,
  secondsInHour,
  2 * secondsInHour,
  4 * secondsInHour,
];
const RETRY_PERIOD_MS = millisecondsInDay;

// Admins are told of a failure that outlasts a receiver's restart, at most once a day.
const NOTIFICATION_DELAY_MS = 5 * millisecondsInMinute;
const NOTIFICATION_ATTEMPT_COUNT = 4;
const NOTIFICATION_INTERVAL_MS = millisecondsInDay;
const DISABLING_DELAY_MS = 3 * millisecondsInDay;

const HTTP_GONE = 410;

/**
 * Returns a delivery's values after an attempt. Only a pending delivery is retried.
 * @param {import('./webhookRequests.js').AttemptOutcome} outcome
 */
export function buildAttemptResult(delivery, outcome, lastAttemptAt) {
  const { id, status, attemptCount, createdAt } = delivery;
  const result = { ...outcome, id, attemptCount: attemptCount + 1, lastAttemptAt };

  if (!outcome.failureReason) {
    return { ...result, status: 'delivered', nextAttemptAt: null };
  }
  if (status !== 'pending' || lastAttemptAt - createdAt >= RETRY_PERIOD_MS) {
    return { ...result, status: 'failed', nextAttemptAt: null };
  }
  const delaySeconds = RETRY_DELAYS_SECONDS[attemptCount] ?? RETRY_DELAYS_SECONDS.at(-1);
  return { ...result, status: 'pending', nextAttemptAt: addSeconds(lastAttemptAt, delaySeconds) };
}

function saveAttemptResults(context, results) {
  return queryRows(
    context,
    `UPDATE webhook_deliveries AS stored
     SET status = result.status, attempt_count = "attemptCount", last_attempt_at = "lastAttemptAt",
       next_attempt_at = "nextAttemptAt", response_status = "responseStatus",
       failure_reason = "failureReason", duration_ms = "durationMs"
     FROM jsonb_to_recordset($results) AS result (
       id uuid, status text, "attemptCount" integer, "lastAttemptAt" timestamptz,
       "nextAttemptAt" timestamptz, "responseStatus" integer, "failureReason" text,
       "durationMs" integer
     )
     WHERE workspace_id = $workspaceId AND stored.id = result.id AND stored.id = ANY($ids::uuid[])`,
    { results: JSON.stringify(results), ids: results.map(({ id }) => id) },
  );
}

function notifyOfEndpoint(context, endpoint, kind) {
  const title = getEndpointTitle(endpoint);
  return notifyAdmins(context, {
    kind,
    title,
    parentType: 'webhook_endpoint',
    parentId: endpoint.id,
  });
}

async function recordEndpointHealth(context, endpoint, results) {
  const now = context.editedAt;
  const failures = results.filter((result) => result.failureReason);
  const failingSince = failures.length === results.length ? (endpoint.failingSince ?? now) : null;
  const failingDurationMs = now - (failingSince ?? now);
  const changes = { failingSince };

  const isPermanent =
    failingDurationMs >= DISABLING_DELAY_MS ||
    failures.some(({ responseStatus }) => responseStatus === HTTP_GONE);
  const isPersistent =
    failingDurationMs >= NOTIFICATION_DELAY_MS ||
    failures.some(({ attemptCount }) => attemptCount >= NOTIFICATION_ATTEMPT_COUNT);

  if (isPermanent) {
    await updateWebhookEndpoint(context, endpoint, { enabled: false });
    await notifyOfEndpoint(context, endpoint, 'webhook_disabled');
  } else if (isPersistent && now - (endpoint.notifiedAt ?? 0) >= NOTIFICATION_INTERVAL_MS) {
    changes.notifiedAt = now;
    await notifyOfEndpoint(context, endpoint, 'webhook_failing');
  }
  if (Object.keys(pickChangedValues(endpoint, changes)).length > 0) {
    await updateRecords(context, WebhookEndpoint, { id: endpoint.id }, changes);
  }
}

/** Sends the deliveries concurrently, stores the outcomes, and returns their new values. */
export async function attemptDeliveries(callerContext, endpoint, deliveries) {
  const results = await Promise.all(
    deliveries.map(async (delivery) =>
      buildAttemptResult(delivery, await sendWebhookRequest(endpoint, delivery), new Date()),
    ),
  );
  await saveAttemptResults(callerContext, results);

  if (endpoint.failingSince || results.some((result) => result.failureReason)) {
    await runInTransaction(buildSystemContext(callerContext, 'maintenance'), async (context) => {
      const condition = { id: endpoint.id, url: endpoint.url, enabled: true };
      const storedEndpoint = await findRecord(context, WebhookEndpoint, condition, { lock: true });
      if (storedEndpoint) {
        await recordEndpointHealth(context, storedEndpoint, results);
      }
    });
  }
  return results;
}
