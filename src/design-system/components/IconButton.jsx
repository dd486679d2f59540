import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { useTheme } from '../themes';
import { radii, sizes } from '../tokens/layout';
import { fontFamilies } from '../tokens/typography';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 18;

/** `label` is read by screen readers. */
export function IconButton({
  icon: Icon,
  label,
  color = 'textPrimary',
  iconSize = 22,
  badgeCount = 0,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon size={iconSize} color={colors[color]} />
      {badgeCount > 0 && (
        <Badge
          size={BADGE_SIZE}
          maxFontSizeMultiplier={1}
          style={[styles.badge, { backgroundColor: colors.danger, color: colors.onPrimary }]}
        >
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: BADGE_SIZE,
  },
  disabled: { opacity: 0.35 },
});
