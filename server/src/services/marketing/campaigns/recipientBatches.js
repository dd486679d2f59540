import { Op } from 'sequelize';
import { Campaign } from '../../../models/Campaign.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { startBatchTask } from '../../core/batchTasks/batchTasks.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  updateRecords,
} from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { consumeAvailableCampaignQuota } from '../../mail/outgoing/mailQuota.js';
import { enqueueNextJob } from './campaignJobs.js';
import { buildWaitingValues } from './sendingLimits.js';

/** @typedef {import('../../core/batchTasks/batchTasks.js').BatchTaskDefinition} BatchTaskDefinition */

/** @param {{ campaignId: string, status?: 'waiting' | 'queued' | 'failed' }} condition */
async function listBatchIds(context, condition, limit = BULK_BATCH_SIZE) {
  // In the order of an index, a batch does not scan the rows that earlier batches changed.
  const order = condition.status ? [['nextAttemptAt', 'ASC NULLS FIRST'], 'email'] : ['email'];
  const options = { attributes: ['id'], order, limit };
  const recipients = await findRecords(context, CampaignRecipient, condition, options);
  return recipients.map(({ id }) => id);
}

/** Unlike updateRecords, it does not read the rows back. */
function updateRecipients({ workspaceId, transaction }, ids, values) {
  return CampaignRecipient.update(
    { ...values, deferredAt: null, nextAttemptAt: null },
    { where: { workspaceId, id: ids }, transaction },
  );
}

/**
 * Queues the waiting recipients that today's quota takes. Each batch consumes its own quota.
 * @type {BatchTaskDefinition}
 */
export const RECIPIENT_RELEASE_TASK = {
  name: 'release-campaign-recipients',
  async runBatch(context, { campaignId }) {
    const campaign = await findRecord(
      context,
      Campaign,
      { id: campaignId, state: 'sending', resumesAt: { [Op.lte]: context.editedAt } },
      { lock: true },
    );
    if (!campaign) {
      return false;
    }

    const batchSize = Math.min(campaign.waitingCount, BULK_BATCH_SIZE);
    const releasedCount = await consumeAvailableCampaignQuota(context, batchSize);
    const ids = await listBatchIds(context, { campaignId, status: 'waiting' }, releasedCount);
    await updateRecipients(context, ids, { status: 'queued' });

    const waitingCount = campaign.waitingCount - releasedCount;
    const hasMoreRows = waitingCount > 0 && releasedCount === batchSize;
    const values = hasMoreRows ? { waitingCount } : buildWaitingValues(context, waitingCount);
    await updateRecords(context, Campaign, { id: campaignId }, values);
    if (!hasMoreRows) {
      enqueueNextJob(context, campaign);
    }
    return hasMoreRows;
  },
};

/**
 * Applies `campaign.pendingStatusChange`, and clears it with the last batch.
 * @type {BatchTaskDefinition}
 */
export const RECIPIENT_STATUS_TASK = {
  name: 'change-campaign-recipient-statuses',
  async runBatch(context, { campaignId }) {
    const campaign = await findRecord(context, Campaign, { id: campaignId }, { lock: true });
    if (!campaign?.pendingStatusChange) {
      return false;
    }

    const { previousStatus, ...values } = campaign.pendingStatusChange;
    const ids = await listBatchIds(context, { campaignId, status: previousStatus });
    await updateRecipients(context, ids, values);

    const hasMoreRows = ids.length === BULK_BATCH_SIZE;
    const changes = {
      failedCount: campaign.failedCount + (values.status === 'failed' ? ids.length : -ids.length),
      pendingStatusChange: hasMoreRows ? campaign.pendingStatusChange : null,
    };
    await updateRecords(context, Campaign, { id: campaignId }, changes);
    if (!hasMoreRows) {
      enqueueNextJob(context, campaign);
    }
    return hasMoreRows;
  },
};

/**
 * Its payload is `{ campaignId, status? }`. The caller has already changed the campaign's counts.
 * @type {BatchTaskDefinition}
 */
export const RECIPIENT_DELETION_TASK = {
  name: 'delete-campaign-recipients',
  async runBatch(context, condition) {
    const ids = await listBatchIds(context, condition);

    await deleteRecords(context, CampaignRecipient, { id: ids });
    return ids.length === BULK_BATCH_SIZE;
  },
};

/** The change replaces an unfinished one, so that two tasks never reverse each other's batches. */
async function startStatusChange(context, campaignId, pendingStatusChange) {
  await updateRecords(context, Campaign, { id: campaignId }, { pendingStatusChange });
  await startBatchTask(context, RECIPIENT_STATUS_TASK, { campaignId });
}

/** @param {import('../../mail/delivery/deliveryFailures.js').DeliveryFailure} failure */
export function failQueuedRecipients(context, campaignId, failure) {
  return startStatusChange(context, campaignId, {
    previousStatus: 'queued',
    status: 'failed',
    failureReason: failure.reason,
    lastError: failure.response,
  });
}

export function requeueFailedRecipients(context, campaignId) {
  return startStatusChange(context, campaignId, {
    previousStatus: 'failed',
    status: 'queued',
    failureReason: null,
    lastError: null,
  });
}
