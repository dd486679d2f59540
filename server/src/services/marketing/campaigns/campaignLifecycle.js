import { Op } from 'sequelize';
import { ApiError, ConflictError, ValidationError } from '../../../errors.js';
import { Campaign } from '../../../models/Campaign.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { getActingMember } from '../../core/access/actors.js';
import { assertEmailVerified, getUser } from '../../core/users/users.js';
import { assertCampaignQuotaAvailable, consumeMailQuota } from '../../mail/outgoing/mailQuota.js';
import { findRecord, getRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import {
  assertMonthlyMailsAvailable,
  consumeMonthlyMails,
} from '../../core/limits/campaignMailLimit.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { countAudience, insertRecipients } from './audience.js';
import { assertCampaignState, assertContentSendable } from './campaignDrafts.js';
import { notifyCampaignAuthor } from './campaignNotifications.js';
import { assertCampaignsNotPaused } from './campaignPauses.js';
import { requeueFailedRecipients } from './recipients.js';
import { assertExpectedVersion } from '../../core/records/expectedVersion.js';

export const CAMPAIGN_QUEUE_NAME = 'campaigns';

// A time picker has no seconds, so the current minute still counts as a valid time.
const SCHEDULE_TOLERANCE_MS = 60_000;

const STOPPED_STATES = ['failed', 'paused'];
const FULL_SPEED = { throttledRate: null, deferredAt: null, nextAttemptAt: null };

async function assertCampaignSendable(context, campaign, sendTime, expectedRecipientCount) {
  await assertCampaignsNotPaused(context);
  assertContentSendable(campaign);

  const { recipientCount } = await countAudience(context, campaign.segment);
  if (recipientCount === 0) {
    throw new ValidationError(
      'NO_RECIPIENTS',
      'segment',
      'segment must match at least one recipient whose email is not suppressed',
    );
  }
  if (expectedRecipientCount !== undefined && recipientCount !== expectedRecipientCount) {
    throw new ConflictError(
      'AUDIENCE_CHANGED',
      `expectedRecipientCount must be ${recipientCount}, received ${expectedRecipientCount}`,
    );
  }
  await assertMonthlyMailsAvailable(context, recipientCount, sendTime);
  if (!context.workspace.postalAddress) {
    throw new ValidationError(
      'POSTAL_ADDRESS_REQUIRED',
      'postalAddress',
      'workspace.postalAddress is required in campaign mail',
    );
  }
  await assertCampaignQuotaAvailable(context, recipientCount, sendTime);
}

async function startCampaign(context, campaign) {
  const counts = await insertRecipients(context, campaign);
  await consumeMonthlyMails(context, counts.recipientCount - counts.skippedCount);
  await consumeMailQuota(context, counts.recipientCount - counts.skippedCount, 'campaign');

  enqueueJobAfterCommit(context, CAMPAIGN_QUEUE_NAME, campaign);
  return saveRecordChanges(context, Campaign, campaign, {
    ...counts,
    state: 'sending',
    scheduledAt: campaign.scheduledAt,
    startedAt: context.editedAt,
    sentByMemberId: context.actor.member?.id ?? campaign.sentByMemberId,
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
    sentByMemberId: context.actor.member?.id ?? null,
    errorCode: null,
  });
}

/** The mail quota counted these recipients when the campaign started. */
async function sendRemainingMessages(context, campaign) {
  await assertCampaignsNotPaused(context);
  await requeueFailedRecipients(context, campaign.id);

  enqueueJobAfterCommit(context, CAMPAIGN_QUEUE_NAME, campaign, {
    // The job that marked the campaign as failed can still hold the campaign's id.
    jobId: `${campaign.id}-retry-${campaign.version}`,
  });
  return saveRecordChanges(context, Campaign, campaign, {
    ...FULL_SPEED,
    state: 'sending',
    finishedAt: null,
  });
}

/** @param {string | null} [requestedTime] Null sends now; undefined keeps `campaign.scheduledAt`. */
export async function sendCampaign(requestContext, campaignId, request = {}) {
  const { scheduledAt: requestedTime, expectedVersion, expectedRecipientCount } = request;
  assertEmailVerified(await getUser(getActingMember(requestContext).userId));

  return runInTransaction(requestContext, async (context) => {
    const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
    if (STOPPED_STATES.includes(campaign.state) && !requestedTime) {
      assertExpectedVersion(campaign, expectedVersion);
      return sendRemainingMessages(context, campaign);
    }
    assertCampaignState(campaign, ['draft', 'scheduled'], 'CAMPAIGN_ALREADY_SENT');
    assertExpectedVersion(campaign, expectedVersion);

    const scheduledAt = requestedTime === undefined ? campaign.scheduledAt : requestedTime;
    const sendTime = scheduledAt ? new Date(scheduledAt) : context.editedAt;
    await assertCampaignSendable(context, campaign, sendTime, expectedRecipientCount);

    return scheduledAt
      ? scheduleCampaign(context, campaign, sendTime)
      : startCampaign(context, { ...campaign, scheduledAt });
  });
}

export function retryCampaign(requestContext, campaignId) {
  return runInTransaction(requestContext, async (context) => {
    const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
    assertCampaignState(campaign, STOPPED_STATES, 'CAMPAIGN_NOT_FAILED');

    return sendRemainingMessages(context, campaign);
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
    await notifyCampaignAuthor(context, campaign, 'campaign_failed');
    const changes = { state: 'draft', scheduledAt: null, errorCode: error.code };
    return saveRecordChanges(context, Campaign, campaign, changes);
  }
  return startCampaign(context, campaign);
}

/** Call it when no recipient is queued. */
export async function finishCampaign(context, campaignId) {
  const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
  const hasFailed = campaign.failedCount > 0;
  if (hasFailed) {
    await notifyCampaignAuthor(context, campaign, 'campaign_failed');
  }
  return saveRecordChanges(context, Campaign, campaign, {
    ...FULL_SPEED,
    state: hasFailed ? 'failed' : 'sent',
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
