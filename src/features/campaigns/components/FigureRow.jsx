import { Column, Row, Typography } from '../../../design-system';

/** @param {{ figures: { label: string, value: string }[] }} props */
export function FigureRow({ figures, variant = 'amount' }) {
  return (
    <Row align="flex-start">
      {figures.map(({ label, value }) => (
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
