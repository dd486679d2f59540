import { Column, layoutStyles, Row } from './Stack';
import { SyncMarker } from './SyncMarker';
import { Typography } from './Typography';

/** The top of a campaign or a landing page. `children` is its state pill. */
export function RecordHeading({ record, title, subtitle, children }) {
  return (
    <Column gap="xxs">
      <Row gap="md">
        <Typography role="heading" variant="title" style={layoutStyles.fill}>
          {title}
        </Typography>
        <Column>{children}</Column>
      </Row>
      <Row>
        <Typography variant="label" color="textSecondary" style={layoutStyles.fill}>
          {subtitle}
        </Typography>
        <SyncMarker record={record} />
      </Row>
    </Column>
  );
}
