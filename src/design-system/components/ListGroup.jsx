import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout';
import { Card } from './Card';
import { Divider } from './Divider';
import { Column } from './Stack';
import { Typography } from './Typography';

/** A card of rows with dividers, under an optional small `title` and `header`. */
export function ListGroup({ title, header, cardStyle, children }) {
  return (
    <Column gap="sm">
      {Boolean(title) && (
        <Typography role="heading" variant="labelStrong" color="textSecondary">
          {title}
        </Typography>
      )}
      {header}
      <Card style={[styles.card, cardStyle]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
});
