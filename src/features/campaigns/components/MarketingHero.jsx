import { useTranslation } from 'react-i18next';
import { describeHeadlineTrend } from '../../../core/headlineTrend';
import { HeroPanel } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { listRateMetrics } from '../campaignPresentation';

export function MarketingHero({ dashboard, onPress }) {
  const { t } = useTranslation('campaigns');

  return (
    <HeroPanel
      headline={{
        label: t('dashboard.sent', { count: dashboard.periodDays }),
        value: formatNumber(dashboard.stats.sent),
        ...describeHeadlineTrend(dashboard.sentTrend, 'change.sincePeriod'),
        onPress,
      }}
      metrics={listRateMetrics(dashboard).map((metric) => ({ ...metric, onPress }))}
    />
  );
}
