import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { ScrollViewRefContext } from '../hooks/useScrollIntoView';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { spacing } from '../tokens/layout';

/** A screen's scrolling column, with pull to refresh when `onRefresh` is given. */
export function ScrollContent({
  gap = 'lg',
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const spacingStyle = { gap: spacing[gap], paddingBottom: useBottomInset() + spacing.xl };
  const focusedInputProps = useScrollToFocusedInput();

  return (
    <ScrollViewRefContext value={focusedInputProps.ref}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, spacingStyle, contentContainerStyle]}
        {...focusedInputProps}
        {...scrollViewProps}
      />
    </ScrollViewRefContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
