import { Row, Typography } from '../../../design-system';

/** The sum of the rows below it: `amount` and its `label`, with `detail` at the far end. */
export function TotalsLine({ amount, label, detail }) {
  return (
    <Row wrap justify="space-between" gap="xs">
      <Typography variant="label" color="textSecondary">
        <Typography variant="labelStrong">{amount}</Typography> {label}
      </Typography>
      <Typography variant="label" color="textSecondary">
        {detail}
      </Typography>
    </Row>
  );
}
