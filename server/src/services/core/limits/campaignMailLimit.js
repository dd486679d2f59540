import { queryRows } from '../records/transactions.js';
import { getWorkspaceMonth } from '../workspaces/workspaceTime.js';
import { getWorkspaceLimits, LimitError } from './planLimits.js';

/** Counts the recipients of the campaigns that started in the calendar month of `instant`. */
export async function countMonthlyCampaignMails(context, instant) {
  const [row] = await queryRows(
    context,
    `SELECT recipient_count AS "recipientCount" FROM campaign_mail_usage
     WHERE workspace_id = $workspaceId AND month = $month`,
    { month: getWorkspaceMonth(context.workspace, instant) },
  );
  return row?.recipientCount ?? 0;
}

async function assertWithinLimit(context, usedCount, recipientCount) {
  const { campaignMailCount: limit } = await getWorkspaceLimits(context);
  if (limit !== null && usedCount + recipientCount > limit) {
    throw new LimitError('CAMPAIGN_MAIL_LIMIT_REACHED', 'recipients', { limit, usedCount });
  }
}

/** Throws unless `recipientCount` fits in the month of `sendTime`. Counts nothing. */
export async function assertMonthlyMailsAvailable(context, recipientCount, sendTime) {
  const usedCount = await countMonthlyCampaignMails(context, sendTime);
  await assertWithinLimit(context, usedCount, recipientCount);
}

/** Call it in the transaction that starts the campaign. Its row lock orders concurrent starts. */
export async function consumeMonthlyMails(context, recipientCount) {
  const [{ totalCount }] = await queryRows(
    context,
    `INSERT INTO campaign_mail_usage AS stored VALUES ($workspaceId, $month, $recipientCount)
     ON CONFLICT (workspace_id, month)
     DO UPDATE SET recipient_count = stored.recipient_count + excluded.recipient_count
     RETURNING recipient_count AS "totalCount"`,
    { month: getWorkspaceMonth(context.workspace, new Date()), recipientCount },
  );
  await assertWithinLimit(context, totalCount - recipientCount, recipientCount);
}

/** For the recipients that a campaign that started at `startTime` will no longer mail. */
export async function refundMonthlyMails(context, recipientCount, startTime) {
  await queryRows(
    context,
    `UPDATE campaign_mail_usage SET recipient_count = greatest(0, recipient_count - $recipientCount)
     WHERE workspace_id = $workspaceId AND month = $month`,
    { month: getWorkspaceMonth(context.workspace, startTime), recipientCount },
  );
}
