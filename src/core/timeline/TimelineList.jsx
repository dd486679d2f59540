import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ErrorState,
  MetricsShimmer,
  ListGroup,
  ListItem,
  PartialListNotice,
} from '../../design-system';
import { TimelineEntry } from './TimelineEntry';

// A timeline scrolls with its screen and is not virtualized.
const PAGE_SIZE = 20;

/** Shows the result of useActivityList on the screen of the record `parentId`. */
export function TimelineList({ list, parentId }) {
  const { t } = useTranslation('activities');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { records, error } = list;

  function showOlderEntries() {
    setVisibleCount(visibleCount + PAGE_SIZE);
    if (visibleCount + PAGE_SIZE > records.length) {
      list.loadMore();
    }
  }

  if (list.isLoading) {
    return <MetricsShimmer />;
  }
  if (error && records.length === 0) {
    return <ErrorState error={error} onRetry={list.refresh} />;
  }

  return (
    <Column gap="lg">
      {list.isPartial && <PartialListNotice />}
      {records.length === 0 && (
        <ListGroup>
          <ListItem
            icon={MessagesSquare}
            title={t('timeline.emptyTitle')}
            description={t('timeline.emptyMessage')}
          />
        </ListGroup>
      )}
      {records.slice(0, visibleCount).map((activity) => (
        <TimelineEntry
          key={activity.id}
          activity={activity}
          isRelated={activity.parentId !== parentId}
        />
      ))}
      {(records.length > visibleCount || list.hasMore) && (
        <Button variant="tonal" label={t('timeline.showOlder')} onPress={showOlderEntries} />
      )}
    </Column>
  );
}
