import { useProfile } from '../../../api/sessionHooks';
import { Column, Typography } from '../../../design-system';
import { formatMetricValue, getMetricLabel } from '../reportValues';

/** A value above its metric's label. Other props go to the value's Typography. */
export function MetricFigure({ metric, value, align, labelColor = 'textTertiary', ...valueProps }) {
  const { currency } = useProfile().workspace;
  const label = getMetricLabel(metric);
  const valueText = formatMetricValue(metric, value, currency);

  return (
    <Column accessible aria-label={`${label}: ${valueText}`}>
      <Typography variant="labelStrong" align={align} {...valueProps}>
        {valueText}
      </Typography>
      <Typography variant="caption" align={align} color={labelColor}>
        {label}
      </Typography>
    </Column>
  );
}
