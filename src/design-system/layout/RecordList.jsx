import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Column } from '../components/Stack';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { PartialListNotice } from '../states/PartialListNotice';
import { ListShimmer } from '../states/Shimmer';
import { ErrorState } from '../states/StandardStates';
import { spacing } from '../tokens/layout';
import { ScrollContent } from './ScrollContent';

// FlashList would keep the first visible row in position, which hides a new first row.
const CONTENT_POSITION = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

function getRecordId(record) {
  return record.id;
}

/**
 * Shows the result of useRecordList, with its loading, error, empty and partial states.
 * @param {object} props Also any FlashList prop, such as `renderItem`.
 * @param {import('react').ReactNode} props.emptyState
 * @param {import('react').ReactNode} [props.header] Scrolls with the rows.
 * @param {unknown} [props.scrollResetKey] A new value, such as other filters, scrolls to the top.
 */
export function RecordList({ list, emptyState, header, scrollResetKey, ...flashListProps }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(list.refresh);
  const paddingBottom = useBottomInset() + spacing.xl;
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const partialNotice = list.isPartial && <PartialListNotice />;

  if (list.isLoading) {
    return <ListShimmer />;
  }
  if (list.records.length === 0) {
    return (
      <ScrollContent onRefresh={list.refresh} onScrollBeginDrag={Keyboard.dismiss}>
        {partialNotice}
        {list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : emptyState}
      </ScrollContent>
    );
  }

  const listHeader = Boolean(partialNotice || header) && (
    <Column gap="md" style={styles.header}>
      {partialNotice}
      {header}
    </Column>
  );
  return (
    <FlashList
      ref={listRef}
      data={list.records}
      keyExtractor={getRecordId}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={listHeader}
      ListFooterComponent={
        list.hasMore ? (
          <ActivityIndicator aria-label={t('states.loading')} style={styles.footer} />
        ) : null
      }
      onEndReached={list.loadMore}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      onScrollBeginDrag={Keyboard.dismiss}
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.md },
  separator: { height: 10 },
  footer: { padding: spacing.lg },
});
