import { formatMonth } from '../../utils/dates';
import { formatCompactMoney } from '../../utils/money';
import { MISSING_VALUE } from '../../utils/numbers';
import { getRowLabel } from './reportRows';
import { describeMetricValues, formatMetricValue } from './reportValues';

// More bars would scroll sideways, which a shared image cannot show. Names need wider bars.
const MAX_MONTH_BAR_COUNT = 6;
const MAX_NAMED_BAR_COUNT = 5;

const TONE_BY_METRIC_KEY = {
  clickRate: 'info',
  convertedCount: 'success',
  disqualifiedCount: 'neutral',
  lostCount: 'neutral',
  resolvedCount: 'success',
  wonCount: 'success',
};

export function getMetricTone({ key }) {
  return TONE_BY_METRIC_KEY[key] ?? 'primary';
}

export function listChartMetrics({ chart, columns }) {
  return chart.keys.map((key) => columns.find((column) => column.key === key));
}

/** The table lists months newest first, and the chart oldest first. */
function listChartRows({ key, rows }) {
  if (key === 'month') {
    return rows.slice(0, MAX_MONTH_BAR_COUNT).reverse();
  }
  return key === 'source' ? rows : rows.slice(0, MAX_NAMED_BAR_COUNT);
}

/** Returns BarChart's `bars`, each with `metrics` stacked from the bottom up. */
export function buildBars(section, metrics, { currency, formatAmount }) {
  function formatTotal(total) {
    return metrics[0].format === 'amount'
      ? formatCompactMoney(total, currency)
      : formatMetricValue(metrics[0], total, formatAmount);
  }

  return listChartRows(section).map((row) => {
    const rowLabel = getRowLabel(section, row);
    const segments = metrics.map((metric) => ({
      tone: getMetricTone(metric),
      value: Number(row.values[metric.key]),
    }));
    const hasValue = metrics.some((metric) => row.values[metric.key] !== null);
    const total = segments.reduce((sum, segment) => sum + segment.value, 0);

    return {
      key: row.key,
      label: section.key === 'month' ? formatMonth(row.key, 'short') : rowLabel,
      valueLabel: hasValue ? formatTotal(total) : MISSING_VALUE,
      description: `${rowLabel}: ${describeMetricValues(metrics, row.values, formatAmount)}`,
      segments: segments.reverse(),
    };
  });
}
