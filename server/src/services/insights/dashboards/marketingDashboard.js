import { Op } from 'sequelize';
import { buildCampaignResults, COUNT_SUMS_SQL } from '../../marketing/campaigns/campaignStats.js';
import { campaignEntity } from '../../marketing/campaigns/entities.js';
import { queryRows } from '../../core/records/transactions.js';
import { findVisibleRecords, serializeRecords } from '../../core/access/visibleRecords.js';
import { calculateRate } from '../../core/statistics/rates.js';
import { getSentMailTrend } from './headlineTrends.js';

const PERIOD_DAYS = 90;
const RECENT_CAMPAIGN_COUNT = 5;

/** The period is whole days in the workspace's time zone, as in the report that the totals open. */
async function sumCampaigns(context) {
  const [{ campaignCount, draftCount, scheduledCount, ...counts }] = await queryRows(
    context,
    `SELECT count(started_at)::integer AS "campaignCount",
       (count(*) FILTER (WHERE state = 'draft'))::integer AS "draftCount",
       (count(*) FILTER (WHERE state = 'scheduled'))::integer AS "scheduledCount",
       ${COUNT_SUMS_SQL}
     FROM campaigns
     WHERE workspace_id = $workspaceId AND (started_at IS NULL
       OR timezone($timeZone, started_at)::date > timezone($timeZone, now())::date - ${PERIOD_DAYS})`,
    { timeZone: context.workspace.timeZone },
  );
  return { campaignCount, draftCount, scheduledCount, ...buildCampaignResults(counts) };
}

async function sumPublishedPages(context) {
  const [totals] = await queryRows(
    context,
    `SELECT count(*)::integer AS "publishedCount", coalesce(sum(views), 0)::integer AS views,
       coalesce(sum(submissions), 0)::integer AS submissions
     FROM landing_pages
     WHERE workspace_id = $workspaceId AND published`,
  );
  return { ...totals, conversionRate: calculateRate(totals.submissions, totals.views) };
}

async function listRecentCampaigns(context) {
  const campaigns = await findVisibleRecords(
    context,
    campaignEntity,
    { startedAt: { [Op.not]: null } },
    { order: [['startedAt', 'DESC']], limit: RECENT_CAMPAIGN_COUNT },
  );
  return serializeRecords(context, campaignEntity, campaigns);
}

export async function getMarketingDashboard(context) {
  const [campaignTotals, landingPages, recentCampaigns, sentTrend] = await Promise.all([
    sumCampaigns(context),
    sumPublishedPages(context),
    listRecentCampaigns(context),
    getSentMailTrend(context, PERIOD_DAYS),
  ]);
  return { periodDays: PERIOD_DAYS, ...campaignTotals, landingPages, recentCampaigns, sentTrend };
}
