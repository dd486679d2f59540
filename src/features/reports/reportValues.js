import { minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import { describeChange, describeRateChange } from '../../utils/changes';
import { formatNumber, formatRate, MISSING_VALUE } from '../../utils/numbers';

/** The two largest units, rounded as in the PDF: "2d 4h", "3h 20m" or "45m". */
function formatSeconds(seconds) {
  const totalMinutes = Math.round(seconds / secondsInMinute);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const countByUnit = days > 0 ? { days, hours } : { hours, minutes: totalMinutes % minutesInHour };

  const parts = Object.entries(countByUnit)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`duration.${unit}`, { count }));
  return parts.join(' ') || t('duration.minutes', { count: 0 });
}

/** @param {import('../../api/schema').components['schemas']['ReportMetric']} metric */
export function formatMetricValue({ format }, value, formatAmount) {
  if (value == null) {
    return MISSING_VALUE;
  }

  switch (format) {
    case 'amount':
      return formatAmount(value);
    case 'rate':
      return formatRate(value);
    case 'duration':
      return formatSeconds(value);
    default:
      return formatNumber(value);
  }
}

export function getMetricLabel({ key }) {
  return t(`reports:metrics.${key}`);
}

/** "Won 3, Lost 1", for screen readers. */
export function describeMetricValues(metrics, values, formatAmount) {
  return metrics
    .map(
      (metric) =>
        `${getMetricLabel(metric)} ${formatMetricValue(metric, values[metric.key], formatAmount)}`,
    )
    .join(', ');
}

export function describeMetricChange({ format, value }, previousValue) {
  return format === 'rate'
    ? describeRateChange(previousValue, value)
    : describeChange(previousValue, value);
}

export function listReportAmounts({ sections }) {
  return sections.flatMap(({ columns, rows }) =>
    columns
      .filter(({ format }) => format === 'amount')
      .flatMap(({ key }) => rows.map((row) => row.values[key])),
  );
}
