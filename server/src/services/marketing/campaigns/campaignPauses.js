import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { ConflictError } from '../../../errors.js';
import { Campaign } from '../../../models/Campaign.js';
import { CampaignPause } from '../../../models/CampaignPause.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import {
  findRecord,
  findRecords,
  getRecord,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { notifyCampaignAuthor } from './campaignNotifications.js';

// All workspaces share one relay, whose provider suspends an account for these rates.

const RATE_WINDOW_DAYS = 7;

// `minCount` keeps a few addresses from pausing a workspace with a small audience.
const LIMITS_BY_REASON = {
  complaints: { maxRate: 0.003, minCount: 3 },
  bounces: { maxRate: 0.05, minCount: 10 },
};

function findLastPause(context) {
  return findRecord(context, CampaignPause, {}, { order: [['createdAt', 'DESC']] });
}

export async function assertCampaignsNotPaused(context) {
  const pause = await findRecord(context, CampaignPause, { resumedAt: null });
  if (pause) {
    throw new ConflictError(
      'CAMPAIGNS_PAUSED',
      `Campaigns are paused for reason "${pause.reason}" until an admin resumes pause "${pause.id}"`,
    );
  }
}

/**
 * Returns `sentCount`, and a count for each key of LIMITS_BY_REASON. A deleted campaign adds to
 * neither, also while some of its recipients remain.
 */
async function countMessagesSince(context, since) {
  const [counts] = await queryRows(
    context,
    `SELECT count(complained_at)::integer AS complaints,
       (count(*) FILTER (WHERE is_hard_bounce))::integer AS bounces,
       (SELECT coalesce(sum(sent_count), 0)::integer FROM campaigns
        WHERE workspace_id = $workspaceId AND coalesce(finished_at, now()) >= $since) AS "sentCount"
     FROM campaign_recipients
     WHERE workspace_id = $workspaceId AND sent_at >= $since
       AND (is_hard_bounce OR complained_at IS NOT NULL)
       AND campaign_id IN (SELECT id FROM campaigns WHERE workspace_id = $workspaceId)`,
    { since },
  );
  return counts;
}

function hasQueuedRecipients({ recipientCount, sentCount, skippedCount, failedCount }) {
  return sentCount + skippedCount + failedCount < recipientCount;
}

async function pauseSendingCampaigns(context) {
  const campaigns = await findRecords(context, Campaign, { state: 'sending' }, { lock: true });

  for (const campaign of campaigns.filter(hasQueuedRecipients)) {
    const changes = { state: 'paused', finishedAt: context.editedAt };
    await saveRecordChanges(context, Campaign, campaign, changes);
    await notifyCampaignAuthor(context, campaign, 'campaign_paused');
  }
}

/** Mail that was sent before an admin resumed campaigns does not count again. */
export async function pauseCampaignsIfOverLimit(context) {
  const lastPause = await findLastPause(context);
  if (lastPause && !lastPause.resumedAt) {
    return;
  }

  const windowStart = subDays(context.editedAt, RATE_WINDOW_DAYS);
  const since = max([windowStart, lastPause?.resumedAt ?? windowStart]);
  const { sentCount, ...countsByReason } = await countMessagesSince(context, since);
  const reason = Object.keys(LIMITS_BY_REASON).find((key) => {
    const { maxRate, minCount } = LIMITS_BY_REASON[key];
    return countsByReason[key] >= minCount && countsByReason[key] > sentCount * maxRate;
  });
  if (!reason) {
    return;
  }

  const pause = await insertRecord(context, CampaignPause, {
    reason,
    sentCount,
    affectedCount: countsByReason[reason],
    maxRate: LIMITS_BY_REASON[reason].maxRate,
  });
  await pauseSendingCampaigns(context);
  await notifyAdmins(context, {
    kind: 'campaigns_paused',
    title: context.workspace.name,
    parentType: 'campaign_pause',
    parentId: pause.id,
  });
}

/** Allows campaigns again. A paused campaign stays paused until a member sends its rest. */
export function resumeCampaigns(requestContext, pauseId) {
  return runInTransaction(requestContext, async (context) => {
    const pause = await getRecord(context, CampaignPause, pauseId, { lock: true });
    const resumedAt = pause.resumedAt ?? context.editedAt;
    return saveRecordChanges(context, CampaignPause, pause, { resumedAt });
  });
}
