import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useTheme } from '../themes';
import { radii, sizes, spacing } from '../tokens/layout';
import { layoutStyles } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ICON_SIZE = 18;

// A save to the outbox ends sooner, and its spinner would only flicker.
const SPINNER_DELAY_MS = 150;

/**
 * @param {object} props
 * @param {'filled' | 'tonal' | 'text'} [props.variant]
 * @param {'regular' | 'compact'} [props.size]
 */
export function Button({
  label,
  variant = 'filled',
  tone = 'primary',
  size = 'regular',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const showsSpinner = useDebouncedValue(isLoading, SPINNER_DELAY_MS) && isLoading;
  const textColor = variant === 'filled' ? 'onPrimary' : tone;
  const backgroundColor = { filled: colors[tone], tonal: colors[`${tone}Container`] }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], { backgroundColor }, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {showsSpinner && <ActivityIndicator size={ICON_SIZE} color={colors[textColor]} />}
      {Icon && !showsSpinner && <Icon size={ICON_SIZE} color={colors[textColor]} />}
      <Typography
        variant={size === 'compact' ? 'labelStrong' : 'bodyStrong'}
        color={textColor}
        align="center"
        style={layoutStyles.shrink}
      >
        {label}
      </Typography>
      {TrailingIcon && <TrailingIcon size={ICON_SIZE} color={colors[textColor]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
});
