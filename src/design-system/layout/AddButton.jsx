import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../themes';
import { radii, sizes, spacing } from '../tokens/layout';

/** A list's main action. It is part of the header, because a floating button would cover a row. */
export function AddButton({ label, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.tile, { backgroundColor: colors.primary }]}>
        <Plus size={22} color={colors.onPrimary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
