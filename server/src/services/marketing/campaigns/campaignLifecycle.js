import { Op } from 'sequelize';
import { ApiError, ValidationError } from '../../../errors.js';
import { Campaign } from '../../../models/Campaign.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { buildSystemContext, getActingMember } from '../../core/access/actors.js';
import { startBatchTask } from '../../core/batchTasks/batchTasks.js';
import { markImagesMailed } from '../../core/brand/images.js';
import { assertEmailVerified, getUser } from '../../core/users/users.js';
import { consumeAvailableCampaignQuota, consumeMailQuota } from '../../mail/outgoing/mailQuota.js';
import { findRecord, getRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import { consumeMonthlyMails, refundMonthlyMails } from '../../core/limits/campaignMailLimit.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { insertAudienceBatches } from './audience.js';
import { assertCampaignState } from './campaignDrafts.js';
import { CAMPAIGN_QUEUE_NAME, enqueueNextJob } from './campaignJobs.js';
import { notifyCampaignAuthor } from './campaignNotifications.js';
import { assertCampaignsNotPaused } from './campaignPauses.js';
import {
  RECIPIENT_DELETION_TASK,
  RECIPIENT_RELEASE_TASK,
  requeueFailedRecipients,
} from './recipientBatches.js';
import { startRecipientInsertion } from './recipientInsertion.js';
import { findQueuedRecipients } from './recipients.js';
import { assertCampaignSendable } from './sendChecks.js';
import { buildWaitingValues } from './sendingLimits.js';
import { assertExpectedVersion } from '../../core/records/expectedVersion.js';

// A time picker has no seconds, so the current minute still counts as a valid time.
const SCHEDULE_TOLERANCE_MS = 60_000;

const STOPPED_STATES = ['failed', 'paused'];
const FULL_SPEED = { throttledRate: null, deferredAt: null, nextAttemptAt: null };

/** Counts the messages that go out today, and returns the campaign's values for those that wait. */
async function applyDailyQuota(context, campaign, messageCount) {
  if (campaign.spreadsOverDays) {
    const queuedCount = await consumeAvailableCampaignQuota(context, messageCount);
    return buildWaitingValues(context, messageCount - queuedCount);
  }
  await consumeMailQuota(context, messageCount, 'campaign');
  return {};
}

async function startCampaign(context, campaign) {
  const counts = await insertAudienceBatches(context, campaign);
  const messageCount = counts.recipientCount - counts.skippedCount;
  await consumeMonthlyMails(context, messageCount);
  const waitingValues = await applyDailyQuota(context, campaign, messageCount);

  const startedCampaign = await saveRecordChanges(context, Campaign, campaign, {
    ...counts,
    ...waitingValues,
    spreadsOverDays: campaign.spreadsOverDays,
    state: 'sending',
    scheduledAt: campaign.scheduledAt,
    startedAt: context.editedAt,
    sentByMemberId: context.actor.member?.id ?? campaign.sentByMemberId,
    errorCode: null,
  });
  await startRecipientInsertion(context, startedCampaign);
  await markImagesMailed(context, campaign.body);

  enqueueJobAfterCommit(context, CAMPAIGN_QUEUE_NAME, campaign);
  return startedCampaign;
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
    spreadsOverDays: campaign.spreadsOverDays,
    sentByMemberId: context.actor.member?.id ?? null,
    errorCode: null,
  });
}

/** The mail quota counted these recipients when the campaign started. */
async function sendRemainingMessages(context, campaign) {
  await assertCampaignsNotPaused(context);
  await requeueFailedRecipients(context, campaign.id);

  enqueueNextJob(context, campaign);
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
    const plannedCampaign = { ...campaign, spreadsOverDays: request.spreadsOverDays ?? false };
    await assertCampaignSendable(context, plannedCampaign, sendTime, expectedRecipientCount);

    return scheduledAt
      ? scheduleCampaign(context, plannedCampaign, sendTime)
      : startCampaign(context, { ...plannedCampaign, scheduledAt });
  });
}

export function retryCampaign(requestContext, campaignId) {
  return runInTransaction(requestContext, async (context) => {
    const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
    assertCampaignState(campaign, STOPPED_STATES, 'CAMPAIGN_NOT_FAILED');

    return sendRemainingMessages(context, campaign);
  });
}

async function dropWaitingRecipients(context, campaign) {
  const condition = { campaignId: campaign.id, status: 'waiting' };
  await startBatchTask(context, RECIPIENT_DELETION_TASK, condition);
  await refundMonthlyMails(context, campaign.waitingCount, campaign.startedAt);

  enqueueNextJob(context, campaign);
  return saveRecordChanges(context, Campaign, campaign, {
    recipientCount: campaign.recipientCount - campaign.waitingCount,
    waitingCount: 0,
    resumesAt: null,
  });
}

/** Of a campaign that goes out over several days, it cancels the later days. */
export function unscheduleCampaign(requestContext, campaignId) {
  return runInTransaction(requestContext, async (context) => {
    const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
    if (campaign.waitingCount > 0) {
      return dropWaitingRecipients(context, campaign);
    }
    assertCampaignState(campaign, ['scheduled', 'draft'], 'CAMPAIGN_NOT_SCHEDULED');

    return saveRecordChanges(context, Campaign, campaign, { state: 'draft', scheduledAt: null });
  });
}

async function returnToDraft(context, campaign, errorCode) {
  await notifyCampaignAuthor(context, campaign, 'campaign_failed');
  const changes = { state: 'draft', scheduledAt: null, errorCode };
  return saveRecordChanges(context, Campaign, campaign, changes);
}

/** Its author learns of it now, and not at the time of sending. */
export async function unscheduleOutdatedCampaign(context, campaign) {
  if (campaign.state === 'scheduled') {
    const systemContext = buildSystemContext(context, 'campaign', campaign.id);
    await returnToDraft(systemContext, campaign, 'AUDIENCE_OUTDATED');
  }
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
    return returnToDraft(context, campaign, error.code);
  }
  return startCampaign(context, campaign);
}

async function continueCampaignIfDue(context, campaign) {
  if (campaign.resumesAt > context.editedAt) {
    return campaign;
  }
  await startBatchTask(context, RECIPIENT_RELEASE_TASK, { campaignId: campaign.id });

  enqueueNextJob(context, campaign);
  return saveRecordChanges(context, Campaign, campaign, FULL_SPEED);
}

/** Call it when no recipient is queued. Waiting recipients keep the campaign sending. */
export async function finishCampaign(context, campaignId) {
  const campaign = await getRecord(context, Campaign, campaignId, { lock: true });
  // A batch task can have queued recipients since the caller's read. It enqueues the next job.
  if ((await findQueuedRecipients(context, campaignId, 1)).length > 0) {
    return campaign;
  }

  const hasFailed = campaign.failedCount > 0;
  if (campaign.waitingCount > 0 && !hasFailed) {
    return continueCampaignIfDue(context, campaign);
  }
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
