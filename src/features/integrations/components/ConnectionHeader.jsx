import { StyleSheet } from 'react-native';
import { Column, IconTile, layoutStyles, Row, Typography } from '../../../design-system';
import { ConnectionStatusPill } from './ConnectionStatusPill';

/** The top of the card of a sales tool or a social page. */
export function ConnectionHeader({ icon, tone, title, description, status }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} size={44} />
      <Column fill gap="xxs">
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Typography role="heading" variant="heading" style={layoutStyles.shrink}>
            {title}
          </Typography>
          {status && <ConnectionStatusPill status={status} />}
        </Row>
        <Typography variant="caption" color="textTertiary">
          {description}
        </Typography>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  titleRow: { rowGap: 0 },
});
