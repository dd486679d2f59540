import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToneColors } from '../themes';
import { radii, spacing } from '../tokens/layout';
import { layoutStyles } from './Stack';
import { Typography } from './Typography';

/** A read-only label for a status or a category. */
export const Pill = memo(function Pill({ label, tone = 'neutral', icon: Icon, style }) {
  const { color, containerColor } = useToneColors(tone);

  return (
    <View style={[styles.pill, { backgroundColor: containerColor }, style]}>
      {Icon && <Icon size={12} color={color} />}
      <Typography
        variant="captionStrong"
        color={tone}
        numberOfLines={1}
        style={layoutStyles.shrink}
      >
        {label}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
