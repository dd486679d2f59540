import { StyleSheet, View } from 'react-native';
import { MISSING_VALUE } from '../../utils/numbers';
import { sizes, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { ValueText } from './ValueText';

/**
 * A field of a record, inside a ListGroup. `children` replace the text of `value`. A value that
 * does not fit beside the label moves under it.
 */
export function DetailRow({ label, value, onPress, children }) {
  const isLink = Boolean(onPress && value);
  const Container = isLink ? Touchable : View;
  const valueColor = isLink ? 'primary' : 'textPrimary';

  return (
    <Container accessible style={styles.row} onPress={isLink ? onPress : undefined}>
      <Typography variant="label" color="textTertiary">
        {label}
      </Typography>
      <View style={styles.value}>
        {children ?? (
          <ValueText
            value={value || MISSING_VALUE}
            color={value ? valueColor : 'textTertiary'}
            isCopyable={!isLink}
            style={styles.text}
          />
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  text: { maxWidth: '100%' },
});
