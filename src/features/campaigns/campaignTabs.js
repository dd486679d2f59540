import { t } from 'i18next';
import { getEnumValues } from '../../api/validation';
import { buildListMatcher } from '../../lists/listQuery';

export const ALL_STATES_KEY = 'all';

const TRANSIENT_STATES = ['sending', 'paused', 'failed'];

/** A transient state has a tab only while a campaign is in it, or while that tab is selected. */
export function listCampaignTabs(campaigns, selectedKey) {
  const stateTabs = getEnumValues('CampaignState')
    .map((state) => ({
      key: state,
      label: t(`campaigns:tabs.${state}`),
      count: campaigns.filter(buildListMatcher('campaigns', { state })).length || undefined,
    }))
    .filter(({ key, count }) => count || key === selectedKey || !TRANSIENT_STATES.includes(key));

  return [{ key: ALL_STATES_KEY, label: t('campaigns:tabs.all') }, ...stateTabs];
}
