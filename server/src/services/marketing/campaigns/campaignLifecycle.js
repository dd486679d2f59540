import { Op } from 'sequelize';
import { ApiError, ValidationError } from '../../../errors.js';
import { Campaign } from '../../../models/Campaign.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { getActingMember } from '../../core/access/actors.js';
import { assertEmailVerified, getUser } from '../../core/users/users.js';
import { assertMailQuotaAvailable, consumeMailQuota } from '../../mail/outgoing/mailQuota.js';
import { findRecord, getRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { countAudience, insertRecipients } from './audience.js';
import { assertCampaignState, assertContentPresent } from './campaignDrafts.js';
import { changeRecipientStatuses } from './recipients.js';

export const CAMPAIGN_QUEUE_NAME = 'campaigns';

// A time picker has no seconds, so the current minute still counts as a valid time.
const SCHEDULE_TOLERANCE_MS = 60_000;

async function assertCampaignSendable(context, campaign, sendTime) {
  assertContentPresent(campaign);

  const { recipientCount } = await countAudience(context, campaign.segment);
  if (recipientCount === 0) {
    throw new ValidationError(
      'NO_RECIPIENTS',
      'segment',
      'segment must match at least one recipient whose email is not suppressed',
    );
  }
  if (!context.workspace.postalAddress) {
    throw new ValidationError(
      'POSTAL_ADDRESS_REQUIRED',
      'postalAddress',
      'workspace.postalAddress is required in campaign mail',
    );
  }
  await assertMailQuotaAvailable(context, recipientCount, sendTime);
}

async function startCampaign(context, campaign) {
  const counts = await insertRecipients(context, campaign);
  await consumeMailQuota(context, counts.recipientCount - counts.skippedCount);

  enqueueJobAfterCommit(context, CAMPAIGN_QUEUE_NAME, campaign);
  return saveRecordChanges(context, Campaign, campaign, {
    ...counts,
    state: 'sending',
    scheduledAt: campaign.scheduledAt,
    startedAt: context.editedAt,
    errorCode: null,
  });
}

/** @param {Date} scheduledAt */
export function scheduleCampaign(context, campaign, scheduledAt) {
  const delayMs = scheduledAt - context.editedAt;
  if (delayMs < -SCHEDULE_TOLERANCE_MS) {
    throw new ValidationError(
      'SCHEDULED_AT_IN_PAST',
      'scheduledAt',
      `scheduledAt must not be in the past, received ${scheduledAt.toISOString()}`,
    );
  }

  // With the campaign's id, this job would block the job for a changed time or an earlier send.
  const jobId = `${campaign.id}-${scheduledAt.getTime()}`;
  enqueueJobAfterCommit(context, CAMPAIGN_QUEUE_NAME, campaign, {
    jobId,
    delay: Math.max(0, delayMs),
  });
  return saveRecordChanges(context, Campaign, campaign, {
    state: 'scheduled',
    scheduledAt,
    errorCode: null,
  });
}

/** The mail quota counted these recipients when the campaign started. */
async function requeueFailedRecipients(context, campaign) {
  await changeRecipientStatuses(context, campaign.id, { fromStatus: 'failed', toStatus: 'queued' });

  enqueueJobAfterCommit(context, CAMPAIGN_QUEUE_NAME, campaign, {
    // The job that marked the campaign as failed can still hold the campaign's id.
    jobId: `${campaign.id}-retry-${campaign.version}`,
  });
  return saveRecordChanges(context, Campaign, campaign, {
    state: 'sending',
    failedCount: 0,
    finishedAt: null,
  });
}

/** @param {string | null} [requestedTime] Null sends now; undefined keeps `campaign.scheduledAt`. */
export async function sendCampaign(requestContext, campaignId, requestedTime) {
  assertEmailVerified(await getUser(getActingMember(requestContext).userId));

  return runInTransaction(requestContext, async (context) => {
    const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
    if (campaign.state === 'failed' && !requestedTime) {
      return requeueFailedRecipients(context, campaign);
    }
    assertCampaignState(campaign, ['draft', 'scheduled'], 'CAMPAIGN_ALREADY_SENT');

    const scheduledAt = requestedTime === undefined ? campaign.scheduledAt : requestedTime;
    const sendTime = scheduledAt ? new Date(scheduledAt) : context.editedAt;
    await assertCampaignSendable(context, campaign, sendTime);

    return scheduledAt
      ? scheduleCampaign(context, campaign, sendTime)
      : startCampaign(context, { ...campaign, scheduledAt });
  });
}

export function retryCampaign(requestContext, campaignId) {
  return runInTransaction(requestContext, async (context) => {
    const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
    assertCampaignState(campaign, ['failed'], 'CAMPAIGN_NOT_FAILED');

    return requeueFailedRecipients(context, campaign);
  });
}

export function unscheduleCampaign(requestContext, campaignId) {
  return runInTransaction(requestContext, async (context) => {
    const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
    assertCampaignState(campaign, ['scheduled', 'draft'], 'CAMPAIGN_NOT_SCHEDULED');

    return saveRecordChanges(context, Campaign, campaign, { state: 'draft', scheduledAt: null });
  });
}

/**
 * Starts a scheduled campaign that is due, or returns it to draft with the reason when it can no
 * longer be sent. Returns the campaign, or null when it was deleted.
 */
export async function startCampaignIfDue(context, campaignId) {
  const campaign = await findRecord(context, Campaign, { id: campaignId }, { lock: true });
  if (campaign?.state !== 'scheduled' || campaign.scheduledAt > context.editedAt) {
    return campaign;
  }

  try {
    await assertCampaignSendable(context, campaign, new Date());
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const changes = { state: 'draft', scheduledAt: null, errorCode: error.code };
    return saveRecordChanges(context, Campaign, campaign, changes);
  }
  return startCampaign(context, campaign);
}

/** Call it when no recipient is queued. */
export async function finishCampaign(context, campaignId) {
  const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
  return saveRecordChanges(context, Campaign, campaign, {
    state: campaign.failedCount > 0 ? 'failed' : 'sent',
    finishedAt: context.editedAt,
  });
}

export function findPendingCampaigns() {
  return Campaign.findAll({
    attributes: ['id', 'workspaceId'],
    where: {
      [Op.or]: [
        { state: 'sending' },
        { state: 'scheduled', scheduledAt: { [Op.lte]: new Date() } },
      ],
    },
    raw: true,
  });
}
