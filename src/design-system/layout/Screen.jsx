import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../components/Stack';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTheme } from '../themes';
import { spacing } from '../tokens/layout';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of every screen: a header, the content and an optional footer for the main action.
 * @param {object} props
 * @param {string} [props.title]
 * @param {import('react').ReactNode} [props.subtitle]
 * @param {(object | false)[]} [props.actions] IconButton props; false entries are skipped.
 * @param {import('react').ReactNode} [props.footer]
 */
export function Screen({ footer, children, ...headerProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: useBottomInset() + spacing.md,
  };
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[layoutStyles.fill, frameStyle]}>
      <ScreenHeader {...headerProps} />
      <View style={layoutStyles.fill}>{children}</View>
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
