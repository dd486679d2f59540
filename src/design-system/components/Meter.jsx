import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themes';
import { radii } from '../tokens/layout';

/** A horizontal bar filled to `fraction`, from 0 to 1. `label` is read by screen readers. */
export function Meter({ fraction, label, tone = 'primary' }) {
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, fraction * 100)) || 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.neutralContainer }]}
    >
      {percent > 0 && (
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 8, borderRadius: radii.pill },
});
