import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Column } from '../components/Stack';
import { Typography } from '../components/Typography';
import { useToneColors } from '../themes';
import { radii, spacing } from '../tokens/layout';

/** `action` and `secondaryAction` are Button props; pass false to leave one out. */
export function EmptyState({
  icon: Icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
}) {
  const { color, containerColor } = useToneColors(tone);

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.outerCircle, { backgroundColor: containerColor }]} />
        <View style={[styles.innerCircle, { backgroundColor: containerColor }]}>
          <Icon size={34} color={color} />
        </View>
      </View>
      <Column gap="sm">
        <Typography role="heading" variant="title" align="center">
          {title}
        </Typography>
        <Typography color="textSecondary" align="center" style={styles.inset}>
          {message}
        </Typography>
      </Column>
      <Column gap="md" style={styles.inset}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="tonal" {...secondaryAction} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  inset: { paddingHorizontal: spacing.lg },
  illustration: { alignSelf: 'center', padding: spacing.lg },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.5 },
  innerCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
