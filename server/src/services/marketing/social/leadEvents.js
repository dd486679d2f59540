import { CaptureSource } from '../../../models/CaptureSource.js';
import { SocialConnection } from '../../../models/SocialConnection.js';
import { SocialLeadEvent } from '../../../models/SocialLeadEvent.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { captureLead } from '../../sales/capture/leadCapture.js';
import { queryPendingRows } from '../../core/records/pendingRows.js';
import {
  findRecord,
  getRecord,
  insertRecord,
  updateRecords,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { SOCIAL_VENDORS } from '../../vendors/registry/socialVendors.js';
import {
  CLEARED_FAILURE,
  describeFailure,
  isAccessFailure,
} from '../../vendors/client/vendorErrors.js';
import {
  createConnectionApi,
  markConnectionFailed,
  updateActiveConnection,
} from './connectionAccess.js';
import { prepareLeadFields } from './leadFields.js';
import { SOCIAL_QUEUE_NAME } from './queueName.js';

// The delay doubles, so the last attempt comes about 34 hours after the first.
const FIRST_RETRY_DELAY_MS = 60_000;
const MAX_ATTEMPT_COUNT = 12;

/** Does nothing for a redelivered event, or while the connection's capture source is off. */
export async function queueLeadEvent(context, connection, { externalId, eventKey }) {
  const source = await getRecord(context, CaptureSource, connection.captureSourceId);
  const identity = { connectionId: connection.id, eventKey };
  if (!source.enabled || (await findRecord(context, SocialLeadEvent, identity))) {
    return;
  }

  const values = { ...identity, externalId, nextAttemptAt: context.editedAt };
  enqueueJobAfterCommit(
    context,
    SOCIAL_QUEUE_NAME,
    await insertRecord(context, SocialLeadEvent, values),
  );
}

/** Fetches the leads that arrived while the connection had no access. */
export async function resumeLeadEvents(context, connection) {
  const condition = { connectionId: connection.id, status: 'pending' };
  const values = { attemptCount: 0, nextAttemptAt: context.editedAt };
  for (const event of await updateRecords(context, SocialLeadEvent, condition, values)) {
    enqueueJobAfterCommit(context, SOCIAL_QUEUE_NAME, event);
  }
}

export function findDueLeadEvents() {
  return queryPendingRows(
    `SELECT events.id, workspace_id, next_attempt_at
     FROM social_lead_events events JOIN workspaces ON workspaces.id = workspace_id
     WHERE status = 'pending' AND next_attempt_at <= now() AND workspaces.deleted_at IS NULL`,
  );
}

async function captureEventOnce(context, { event, connection, fields }) {
  const condition = { id: event.id, status: 'pending' };
  const [claimedEvent] = await updateRecords(context, SocialLeadEvent, condition, {
    status: 'captured',
  });
  if (!claimedEvent) {
    return;
  }

  await captureLead(
    context,
    await getRecord(context, CaptureSource, connection.captureSourceId),
    fields,
  );
  if (connection.lastErrorCode) {
    await updateActiveConnection(context, connection, CLEARED_FAILURE);
  }
}

/** An event without a next attempt waits for a reconnect. */
async function rescheduleEvent(context, { event, connection, failure }) {
  const attemptCount = event.attemptCount + 1;
  const isRetried = !isAccessFailure(failure) && attemptCount < MAX_ATTEMPT_COUNT;
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** event.attemptCount;
  const nextAttemptAt = isRetried ? new Date(Date.now() + delayMs) : null;
  await updateRecords(context, SocialLeadEvent, { id: event.id }, { attemptCount, nextAttemptAt });

  if (isAccessFailure(failure)) {
    await markConnectionFailed(context, connection, failure);
  } else {
    await updateActiveConnection(context, connection, failure);
  }
}

/** Fetches and captures the lead. Does nothing unless `eventId` names a pending event. */
export async function processLeadEvent(context, vendors, eventId) {
  const event = await findRecord(context, SocialLeadEvent, { id: eventId, status: 'pending' });
  if (!event) {
    return;
  }
  const connection = await getRecord(context, SocialConnection, event.connectionId);
  const vendor = SOCIAL_VENDORS[connection.provider];

  try {
    const callApi = createConnectionApi(context, vendors, connection);
    const fields = prepareLeadFields(await vendor.readLeadFields(callApi, event.externalId));
    await runInTransaction(context, (saveContext) =>
      captureEventOnce(saveContext, { event, connection, fields }),
    );
  } catch (error) {
    const failure = describeFailure(error);
    await runInTransaction(context, (saveContext) =>
      rescheduleEvent(saveContext, { event, connection, failure }),
    );
  }
}
