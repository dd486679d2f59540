import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { ScrollViewRefContext } from '../hooks/useScrollIntoView';
import { spacing } from '../tokens/layout';

/** A screen's scrolling column, with pull to refresh when `onRefresh` is given. */
export function ScrollContent({
  component: ScrollComponent = ScrollView,
  gap = 'lg',
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const scrollRef = useRef(null);
  const spacingStyle = { gap: spacing[gap], paddingBottom: useBottomInset() + spacing.xl };

  return (
    <ScrollViewRefContext value={scrollRef}>
      <ScrollComponent
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, spacingStyle, contentContainerStyle]}
        {...scrollViewProps}
      />
    </ScrollViewRefContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
