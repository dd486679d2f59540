import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themes';
import { radii, shadows, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one button, so it must not contain another. */
export function Card({ gap = 'md', style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const cardStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    gap: spacing[gap],
  };

  return <Container style={[styles.card, cardStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card, boxShadow: shadows.card },
});
