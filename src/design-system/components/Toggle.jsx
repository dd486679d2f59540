import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../themes';
import { MOTION_DURATION_MS, radii, sizes, spacing } from '../tokens/layout';
import { guardPress } from './pressGuard';

const THUMB_TRANSLATE_X = 18;

/** An on/off switch. `label` is read by screen readers. */
export function Toggle({ label, value, onChange, disabled }) {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRANSLATE_X : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  function toggleValue() {
    haptics.triggerSelection();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={guardPress(toggleValue)}
      style={[styles.touchArea, disabled && styles.disabled]}
    >
      <View
        style={[styles.track, { backgroundColor: value ? colors.primary : colors.inputBorder }]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbPosition]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  track: { width: 46, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
  disabled: { opacity: 0.45 },
});
