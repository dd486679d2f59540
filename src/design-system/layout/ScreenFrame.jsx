import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../components/Stack';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTheme } from '../themes';
import { spacing } from '../tokens/layout';
import { ScreenHeader } from './ScreenHeader';

/** A screen's background, safe area and header. It leaves the keyboard to its children. */
export function ScreenFrame({ children, ...headerProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[layoutStyles.fill, frameStyle]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

export function ScreenFooter({ children }) {
  const { colors } = useTheme();
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: useBottomInset() + spacing.md,
  };

  return <View style={[styles.footer, footerStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
