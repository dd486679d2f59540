import { delay, retry } from 'es-toolkit';
import { sequelize } from '../../../config/database.js';
import { settings } from '../../../config/settings.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { finishCampaign, startCampaignIfDue } from './campaignLifecycle.js';
import { compileCampaignMessage } from './campaignMessage.js';
import { incrementCampaignCounts } from './campaignStats.js';
import { changeRecipientStatuses, findQueuedRecipients } from './recipients.js';
import { classifyRelayError, isTransientRelayError, recordOutcomes } from './relayOutcomes.js';

// A batch has one message for each SMTP connection, and its outcomes are committed before the
// next batch starts. So a crash can repeat at most one message a connection.

// A job yields after this time, so that campaigns alternate and a worker can stop.
const TIME_SLICE_MS = 2000;

// A restart of the relay must not fail the rest of a campaign.
const RELAY_RETRY_OPTIONS = { retries: 2, delay: 1500, shouldRetry: isTransientRelayError };

/**
 * One process sends at a time, so no recipient is read twice and the rate limit holds across
 * processes. PostgreSQL releases the lock of a process that dies.
 */
function runWithRelayLock(callback) {
  return sequelize.transaction(async (transaction) => {
    await queryRows({ transaction }, "SELECT pg_advisory_xact_lock(hashtext('campaign-relay'))");
    return callback();
  });
}

/** @returns {Promise<import('./relayOutcomes.js').Outcome>} */
async function sendToRecipient(recipient, buildMessage, transport) {
  if (recipient.isSuppressed) {
    return { recipient, status: 'skipped' };
  }

  const message = buildMessage(recipient);
  try {
    await retry(() => transport.sendMail(message), RELAY_RETRY_OPTIONS);
    return { recipient, status: 'sent' };
  } catch (error) {
    return { recipient, ...classifyRelayError(error) };
  }
}

async function recordBatch(context, campaign, outcomes) {
  await recordOutcomes(context, campaign, outcomes);

  // With the relay down, each remaining batch would wait for its own timeout.
  if (outcomes.every((outcome) => outcome.isRelayFailure)) {
    const failedCount = await changeRecipientStatuses(context, campaign.id, {
      fromStatus: 'queued',
      toStatus: 'failed',
      lastError: outcomes[0].failureReason,
    });
    await incrementCampaignCounts(context, campaign.id, { failedCount });
  }
}

/** Returns the campaign, whose state is still "sending" when the time slice ran out. */
async function sendBatches(systemContext, campaign, transport) {
  const messagesPerSecond = settings.campaignMessagesPerSecond;
  const batchSize = Math.min(transport.options.maxConnections, messagesPerSecond);
  const buildMessage = compileCampaignMessage(systemContext.workspace, campaign);
  const startTime = performance.now();
  let messageCount = 0;

  while (performance.now() - startTime < TIME_SLICE_MS) {
    const [currentContext, recipients] = await Promise.all([
      findSystemContext(campaign.workspaceId, 'campaign', campaign.id),
      findQueuedRecipients(systemContext, campaign.id, batchSize),
    ]);
    const isWorkspaceDeleted = !currentContext;
    if (isWorkspaceDeleted) {
      break;
    }
    if (recipients.length === 0) {
      return runInTransaction(systemContext, (context) => finishCampaign(context, campaign.id));
    }

    const outcomes = await Promise.all(
      recipients.map((recipient) => sendToRecipient(recipient, buildMessage, transport)),
    );
    await runInTransaction(systemContext, (context) => recordBatch(context, campaign, outcomes));

    messageCount += recipients.length;
    const nextBatchTime = startTime + (messageCount / messagesPerSecond) * 1000;
    if (nextBatchTime > performance.now()) {
      await delay(nextBatchTime - performance.now());
    }
  }
  return campaign;
}

/** Sends a due campaign's messages for one time slice. Returns whether more remain. */
export async function deliverCampaignSlice({ id, workspaceId }, transport) {
  const systemContext = await findSystemContext(workspaceId, 'campaign', id);
  if (!systemContext) {
    return false;
  }

  return runWithRelayLock(async () => {
    const campaign = await runInTransaction(systemContext, (context) =>
      startCampaignIfDue(context, id),
    );
    if (campaign?.state !== 'sending') {
      return false;
    }
    const { state } = await sendBatches(systemContext, campaign, transport);
    return state === 'sending';
  });
}
