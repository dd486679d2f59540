import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/layout';

// `gap` names a spacing token. `fill` takes the remaining space of the parent.

export function Column({ gap, fill, style, ...viewProps }) {
  return <View style={[gapStyles[gap], fill && layoutStyles.fill, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', align, justify, wrap, fill, style, ...viewProps }) {
  const rowStyle = [
    styles.row,
    align && { alignItems: align },
    justify && { justifyContent: justify },
    wrap && styles.wrap,
    gapStyles[gap],
    fill && layoutStyles.fill,
    style,
  ];
  return <View style={rowStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([token, gap]) => [token, { gap }])),
);

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  screenPadding: { paddingHorizontal: spacing.lg },
});
