import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout';
import { getTitleVariant } from '../tokens/typography';
import { Column, layoutStyles, Row } from './Stack';
import { SyncMarker } from './SyncMarker';
import { Typography } from './Typography';

/** The top of a campaign or a landing page. `children` is its state pill. */
export function RecordHeading({ record, title, subtitle, children }) {
  return (
    <Column gap="xxs">
      <Row gap="md" align="flex-start">
        <Typography role="heading" variant={getTitleVariant(title)} style={layoutStyles.fill}>
          {title}
        </Typography>
        <Column style={styles.pill}>{children}</Column>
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

const styles = StyleSheet.create({
  pill: { paddingTop: spacing.xs },
});
