import { delay, partition } from 'es-toolkit';
import { extendTimeouts, sequelize } from '../../../config/database.js';
import { settings } from '../../../config/settings.js';
import { Campaign } from '../../../models/Campaign.js';
import { findRecordByKey } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { sendToRelay } from '../../mail/delivery/relay.js';
import { finishCampaign, startCampaignIfDue } from './campaignLifecycle.js';
import { compileCampaignMessage, resolveCampaignSender } from './campaignMessage.js';
import { hasAudienceBatches } from './recipientInsertion.js';
import { findQueuedRecipients } from './recipients.js';
import { recordBatch } from './relayOutcomes.js';

// A batch has one message for each SMTP connection, and its outcomes are committed before the
// next batch starts. So a crash can repeat at most one message a connection.

// A job yields after this time, so that campaigns alternate and a worker can stop.
const TIME_SLICE_MS = 2000;

/**
 * One process sends at a time, so no recipient is read twice and the rate limit holds across
 * processes. PostgreSQL releases the lock of a process that dies.
 */
function runWithRelayLock(callback) {
  return sequelize.transaction(async (transaction) => {
    await queryRows({ transaction }, "SELECT pg_advisory_xact_lock(hashtext('campaign-relay'))");
    // This transaction is idle while the relay takes a batch, for which it has ten minutes.
    await extendTimeouts({ transaction });
    return callback();
  });
}

/**
 * Returns a function that sends to a batch of recipients, and returns what recordBatch takes. It
 * skips the people who have opted out or were deleted since the start.
 */
async function createBatchSender(systemContext, campaign, transport) {
  const sender = await resolveCampaignSender(systemContext);
  const buildMessage = compileCampaignMessage(systemContext.workspace, campaign);

  async function sendToRecipient(recipient) {
    const { results } = await sendToRelay(systemContext, transport, sender, (chosenSender) =>
      buildMessage(recipient, chosenSender),
    );
    return { recipient, failure: results[0].failure };
  }

  return async function sendBatch(recipients) {
    const [skippedRecipients, otherRecipients] = partition(
      recipients,
      ({ isSuppressed, leadId, contactId }) => isSuppressed || !(leadId || contactId),
    );
    return { skippedRecipients, attempts: await Promise.all(otherRecipients.map(sendToRecipient)) };
  };
}

/** Returns null once the campaign is paused, or its workspace is deleted. */
async function findSendingCampaign(systemContext, id) {
  const [currentContext, campaign] = await Promise.all([
    findSystemContext(systemContext.workspaceId, 'campaign', id),
    findRecordByKey(systemContext, Campaign, { id, state: 'sending' }),
  ]);
  return currentContext && campaign;
}

async function sendBatches(systemContext, startedCampaign, transport) {
  const { id } = startedCampaign;
  const sendBatch = await createBatchSender(systemContext, startedCampaign, transport);
  const startTime = performance.now();
  let nextBatchTime = startTime;

  while (performance.now() - startTime < TIME_SLICE_MS) {
    // Recipients that were read during a status change could be both sent and counted as failed.
    const campaign = await findSendingCampaign(systemContext, id);
    if (!campaign || campaign.pendingStatusChange) {
      return null;
    }

    const messagesPerSecond = campaign.throttledRate ?? settings.campaignMessagesPerSecond;
    const batchSize = Math.min(transport.options.maxConnections, messagesPerSecond);
    const recipients = await findQueuedRecipients(systemContext, id, batchSize);
    if (recipients.length === 0) {
      await runInTransaction(systemContext, (context) => finishCampaign(context, id));
      return null;
    }

    const now = new Date();
    const isWaiting = ({ nextAttemptAt }) => nextAttemptAt !== null && nextAttemptAt > now;
    const waitingRow = [campaign, recipients[0]].find(isWaiting);
    if (waitingRow) {
      return waitingRow.nextAttemptAt;
    }

    const batch = await sendBatch(recipients.filter((recipient) => !isWaiting(recipient)));
    await runInTransaction(systemContext, (context) => recordBatch(context, campaign, batch));

    nextBatchTime += (batch.attempts.length / messagesPerSecond) * 1000;
    if (nextBatchTime > performance.now()) {
      await delay(nextBatchTime - performance.now());
    }
  }
  return new Date();
}

/** Sends a due campaign's messages for one time slice. Returns when to continue, or null. */
export async function deliverCampaignSlice({ id, workspaceId }, transport) {
  const systemContext = await findSystemContext(workspaceId, 'campaign', id);
  if (!systemContext) {
    return null;
  }

  return runWithRelayLock(async () => {
    const campaign = await runInTransaction(systemContext, (context) =>
      startCampaignIfDue(context, id),
    );
    const isReady = campaign?.state === 'sending' && !(await hasAudienceBatches(systemContext, id));
    return isReady ? sendBatches(systemContext, campaign, transport) : null;
  });
}
