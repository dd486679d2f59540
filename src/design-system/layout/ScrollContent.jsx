import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../tokens/layout';

/** A screen's scrolling column, with pull to refresh when `onRefresh` is given. */
export function ScrollContent({
  gap = 'lg',
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const spacingStyle = { gap: spacing[gap], paddingBottom: useBottomInset() + spacing.xl };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, spacingStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
