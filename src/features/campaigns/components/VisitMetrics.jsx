import { useTranslation } from 'react-i18next';
import { formatNumber, formatRate } from '../../../utils/numbers';
import { MetricRow } from './MetricRow';

/** `totals` is one landing page, or the sums of several. */
export function VisitMetrics({ totals: { views, submissions, conversionRate }, variant }) {
  const { t } = useTranslation('campaigns');
  const metrics = [
    { label: t('visits.views'), value: formatNumber(views) },
    { label: t('visits.submissions'), value: formatNumber(submissions) },
    { label: t('rates.conversionRate'), value: formatRate(conversionRate) },
  ];
  return <MetricRow metrics={metrics} variant={variant} />;
}
