import { Column, Row, Typography } from '../../../design-system';

/** @param {{ metrics: { label: string, value: string }[] }} props */
export function MetricRow({ metrics, variant = 'amount' }) {
  return (
    <Row align="flex-start">
      {metrics.map(({ label, value }) => (
        <Column key={label} fill accessible aria-label={`${label}: ${value}`}>
          <Typography variant={variant} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Typography>
          <Typography variant="caption" color="textTertiary">
            {label}
          </Typography>
        </Column>
      ))}
    </Row>
  );
}
