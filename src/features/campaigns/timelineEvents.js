import { t } from 'i18next';
import { APPEARANCE_BY_STAT } from './campaignPresentation';

const TIMELINE_STATS = [
  'sent',
  'opened',
  'clicked',
  'bounced',
  'complained',
  'unsubscribed',
  'converted',
];

export const CAMPAIGN_EVENT_TYPES = TIMELINE_STATS.map((stat) => ({
  type: `campaign_${stat}`,
  ...APPEARANCE_BY_STAT[stat],
  getTitle: ({ campaignName }) => t(`campaigns:events.${stat}`, { name: campaignName }),
}));
