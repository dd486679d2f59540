import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { HeroPanel } from '../../../design-system';
import { formatPeriodDates } from '../reportPeriods';
import { describeMetricChange, formatMetricValue, getMetricLabel } from '../reportValues';

export function ReportSummary({ report, earlierPeriods }) {
  const { t } = useTranslation('reports');
  const formatAmount = useMoneyFormat();
  const [headline, ...metrics] = report.summary.map((metric) => ({
    label: getMetricLabel(metric),
    value: formatMetricValue(metric, metric.value, formatAmount),
    caption: describeMetricChange(metric, earlierPeriods.at(-1)?.values[metric.key]),
  }));

  const [{ key, value }] = report.summary;
  const earlierValues = earlierPeriods.map(({ values }) => Number(values[key]));
  const changeText = headline.caption && t('change.sincePeriod', { change: headline.caption });

  return (
    <HeroPanel
      headline={{
        ...headline,
        caption: [formatPeriodDates(report), changeText].filter(Boolean).join('\n'),
        trend: earlierValues.some(Boolean) ? [...earlierValues, Number(value)] : undefined,
      }}
      metrics={metrics}
    />
  );
}
