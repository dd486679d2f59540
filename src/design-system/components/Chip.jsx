import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../themes';
import { radii, sizes, spacing } from '../tokens/layout';
import { guardPress } from './pressGuard';
import { layoutStyles } from './Stack';
import { Typography } from './Typography';

const ICON_SIZE = 15;

/** A small button for a filter or a choice. Its touch area is taller than its outline. */
export function Chip({
  label,
  isSelected = false,
  tone = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  onPress,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const color = isSelected ? tone : 'textSecondary';
  const backgroundColor = isSelected ? colors[`${tone}Container`] : colors.surface;
  const borderColor = isSelected ? backgroundColor : colors.border;

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
      onPress={guardPress(onPress)}
      {...pressableProps}
    >
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        {Icon && <Icon size={ICON_SIZE} color={colors[color]} />}
        <Typography
          variant={isSelected ? 'labelStrong' : 'label'}
          color={color}
          numberOfLines={1}
          style={layoutStyles.shrink}
        >
          {label}
        </Typography>
        {TrailingIcon && <TrailingIcon size={ICON_SIZE} color={colors[color]} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
