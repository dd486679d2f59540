import { useProfile } from '../../../api/sessionHooks';
import { HeroPanel } from '../../../design-system';
import { formatPeriodDates } from '../reportPeriods';
import { formatMetricValue, getMetricLabel } from '../reportValues';

export function ReportSummary({ report }) {
  const { currency } = useProfile().workspace;
  const [headline, ...metrics] = report.summary.map((metric) => ({
    label: getMetricLabel(metric),
    value: formatMetricValue(metric, metric.value, currency),
  }));

  return (
    <HeroPanel headline={{ ...headline, caption: formatPeriodDates(report) }} metrics={metrics} />
  );
}
