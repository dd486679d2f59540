import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../components/Stack';
import { useBottomInset } from '../hooks/useBottomInset';
import { useSideInset } from '../hooks/useSideInset';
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
    paddingHorizontal: useSideInset(),
  };

  return (
    <View style={[layoutStyles.fill, frameStyle]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

/** Its background spans the window, and its content is as wide as the screen's. */
export function ScreenFooter({ children }) {
  const { colors } = useTheme();
  const sideInset = useSideInset();
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    marginHorizontal: -sideInset,
    paddingHorizontal: sideInset + spacing.lg,
    paddingBottom: useBottomInset() + spacing.md,
  };

  return <View style={[styles.footer, footerStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
