import { Campaign } from '../../../models/Campaign.js';
import { calculateRate } from '../../core/statistics/rates.js';

const COUNT_NAMES = ['sent', 'opened', 'clicked', 'bounced', 'unsubscribed', 'converted'];

/** A select list over campaigns, whose row buildCampaignResults takes. */
export const COUNT_SUMS_SQL = COUNT_NAMES.map(
  (name) => `coalesce(sum(${name}_count), 0)::integer AS "${name}Count"`,
).join(', ');

/** @param {object} counts A campaign row, or the sums of several rows' `…Count` attributes. */
export function buildCampaignResults(counts) {
  const delivered = Math.max(0, counts.sentCount - counts.bouncedCount);
  return {
    stats: {
      sent: counts.sentCount,
      delivered,
      opened: counts.openedCount,
      clicked: counts.clickedCount,
      bounced: counts.bouncedCount,
      unsubscribed: counts.unsubscribedCount,
      converted: counts.convertedCount,
    },
    openRate: calculateRate(counts.openedCount, delivered),
    clickRate: calculateRate(counts.clickedCount, delivered),
    conversionRate: calculateRate(counts.convertedCount, delivered),
  };
}

/** @param {object} increments Amounts by `…Count` attribute. */
export function incrementCampaignCounts({ workspaceId, transaction }, id, increments) {
  return Campaign.increment(increments, {
    where: { workspaceId, id },
    transaction,
    returning: false,
  });
}

export function addCampaignResults(_context, campaigns) {
  return campaigns.map((campaign) => ({
    ...campaign,
    ...buildCampaignResults(campaign),
    softBouncedCount: campaign.bouncedCount - campaign.hardBouncedCount,
  }));
}
