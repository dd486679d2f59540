import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themes';
import { radii } from '../tokens/layout';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;

/** A small chart for a gradient panel, whose last value is the current one. A caption describes it. */
export function TrendBars({ values }) {
  const { colors } = useTheme();
  const scale = MAX_BAR_HEIGHT / (Math.max(...values) || 1);

  return (
    <View aria-hidden style={styles.bars}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < values.length - 1 && styles.earlierBar,
            { height: Math.max(MIN_BAR_HEIGHT, value * scale), backgroundColor: colors.onGradient },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 6, borderRadius: radii.pill },
  earlierBar: { opacity: 0.4 },
});
