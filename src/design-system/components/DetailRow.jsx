import { StyleSheet, View } from 'react-native';
import { MISSING_VALUE } from '../../utils/numbers';
import { sizes, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A field of a record, inside a ListGroup. `children` replace the text of `value`. */
export function DetailRow({ label, value, onPress, children }) {
  const isLink = Boolean(onPress && value);
  const Container = isLink ? Touchable : View;
  const valueColor = isLink ? 'primary' : 'textPrimary';

  return (
    <Container accessible style={styles.row} onPress={isLink ? onPress : undefined}>
      <Typography variant="label" color="textTertiary" style={styles.label}>
        {label}
      </Typography>
      <View style={styles.value}>
        {children ?? (
          <Typography
            color={value ? valueColor : 'textTertiary'}
            align="right"
            selectable={!isLink}
            style={styles.text}
          >
            {value || MISSING_VALUE}
          </Typography>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '45%' },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  text: { flex: 1 },
});
