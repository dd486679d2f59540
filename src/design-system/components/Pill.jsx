import { StyleSheet, View } from 'react-native';
import { useToneColors } from '../themes';
import { radii, spacing } from '../tokens/layout';
import { layoutStyles } from './Stack';
import { Typography } from './Typography';

/** A read-only label for a status or a category. */
export function Pill({ label, tone = 'neutral', icon: Icon, style }) {
  const { color, containerColor } = useToneColors(tone);
  const pillStyle = [styles.pill, { backgroundColor: containerColor }, style];
  const textProps = { variant: 'captionStrong', color: tone, numberOfLines: 1, children: label };

  if (!Icon) {
    return <Typography {...textProps} style={pillStyle} />;
  }
  return (
    <View style={[styles.row, pillStyle]}>
      <Icon size={12} color={color} />
      <Typography {...textProps} style={layoutStyles.shrink} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
