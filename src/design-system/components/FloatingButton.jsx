import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTheme } from '../themes';
import { radii, shadows, sizes, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';

export function FloatingButton({ label, icon: Icon = Plus, onPress }) {
  const { colors } = useTheme();
  const bottom = useBottomInset() + spacing.lg;

  return (
    <View style={[styles.container, { bottom, backgroundColor: colors.primary }]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon size={26} color={colors.onPrimary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
