import { useNavigation } from '@react-navigation/native';
import { differenceInDays } from 'date-fns/differenceInDays';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useCompanySummary } from '../../core/companies/hooks';
import * as ROUTES from '../../core/routes';
import { formatTimeAgo } from '../../utils/dates';
import { useCurrentTime } from '../../utils/useCurrentTime';

// A cached summary keeps a click after the server's period for it has ended.
const RECENT_CLICK_DAYS = 30;

/** Returns ListItem props for the recent campaign clicks of a company's people. */
export function useClickItems(company) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const canReadCampaigns = usePermission('marketing.read');
  const clicks = useCompanySummary(company).marketing?.clicks ?? [];

  return clicks
    .filter(({ clickedAt }) => differenceInDays(currentTime, clickedAt) < RECENT_CLICK_DAYS)
    .map(({ id, campaignId, campaignName, clickedAt, personName }) => ({
      key: id,
      icon: MousePointerClick,
      tone: 'info',
      title: t('briefing.clicked', { name: personName ?? t('briefing.unknownPerson') }),
      description: `${campaignName} · ${formatTimeAgo(clickedAt)}`,
      onPress: canReadCampaigns
        ? () => navigation.push(ROUTES.CAMPAIGN_DETAIL, { id: campaignId })
        : undefined,
    }));
}
