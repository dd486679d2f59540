import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { Column, Typography } from '../../../design-system';
import { formatMetricValue, getMetricLabel } from '../reportValues';

/** A value above its metric's label. */
export function MetricValue({ metric, value }) {
  const formatAmount = useMoneyFormat();
  const label = getMetricLabel(metric);
  const valueText = formatMetricValue(metric, value, formatAmount);

  return (
    <Column accessible aria-label={`${label}: ${valueText}`}>
      <Typography variant="labelStrong" numberOfLines={1} adjustsFontSizeToFit>
        {valueText}
      </Typography>
      <Typography variant="caption" color="textTertiary">
        {label}
      </Typography>
    </Column>
  );
}
