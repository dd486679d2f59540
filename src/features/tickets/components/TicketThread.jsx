import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  Button,
  ErrorState,
  MetricsShimmer,
  PartialListNotice,
  ScrollContent,
  Typography,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { compareAscendingBy } from '../../../utils/comparators';
import { THREAD_EVENT_ICONS } from '../messagePresentation';
import { useTicketCommands } from '../useTicketCommands';
import { MessageBubble } from './MessageBubble';
import { ThreadEvent } from './ThreadEvent';
import { TicketSurvey } from './TicketSurvey';

// The thread is not virtualized.
const PAGE_SIZE = 30;

// The screen's header cuts off a longer subject, so the thread starts with it in full.
const MAX_HEADER_SUBJECT_LENGTH = 24;

const compareOldestFirst = compareAscendingBy('at');

/**
 * Returns ScrollView props that scroll to the end when `contentKey` changes, and when the keyboard
 * or the composer resizes the view. Expanding a message leaves the position alone.
 */
function useScrollToEnd(contentKey) {
  const scrollRef = useRef(null);
  const scrolledKeyRef = useRef(null);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });

  function handleContentSizeChange() {
    if (scrolledKeyRef.current !== contentKey) {
      scrolledKeyRef.current = contentKey;
      scrollToEnd();
    }
  }

  return { ref: scrollRef, onLayout: scrollToEnd, onContentSizeChange: handleContentSizeChange };
}

function EmptyThread({ list }) {
  const { t } = useTranslation('tickets');

  if (list.isLoading) {
    return <MetricsShimmer />;
  }
  if (list.error) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  return (
    <Typography color="textTertiary" align="center">
      {t('thread.empty')}
    </Typography>
  );
}

export function TicketThread({ ticket, contact, header }) {
  const { t } = useTranslation('tickets');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const list = useRecordList('ticket-messages', { ticketId: ticket.id });
  const surveyList = useRecordList('surveys', { ticketId: ticket.id });
  const [survey] = surveyList.records;
  const messages = [...list.records].sort(compareOldestFirst).slice(-visibleCount);
  const activityList = useRecordList('activities', { parentType: 'ticket', parentId: ticket.id });
  const events = activityList.records.filter(({ event }) => THREAD_EVENT_ICONS[event?.type]);
  const entries = [...messages, ...events].sort(compareOldestFirst);
  const { splitMessage } = useTicketCommands(ticket);
  const canEdit = usePermission('tickets.edit');
  const canSplit = (message) => canEdit && message.direction === 'in' && message !== messages[0];
  const scrollProps = useScrollToEnd(
    [entries.at(-1)?.id, ticket.status === 'resolved', survey?.rating].join(),
  );

  function showEarlierMessages() {
    setVisibleCount(visibleCount + PAGE_SIZE);
    if (visibleCount + PAGE_SIZE > list.records.length) {
      list.loadMore();
    }
  }

  return (
    <ScrollContent
      gap="md"
      onRefresh={list.refresh}
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      {header}
      {ticket.subject.length > MAX_HEADER_SUBJECT_LENGTH && (
        <Typography selectable variant="bodyStrong">
          {ticket.subject}
        </Typography>
      )}
      {list.isPartial && <PartialListNotice />}
      {(list.records.length > visibleCount || list.hasMore) && (
        <Button variant="tonal" label={t('thread.showEarlier')} onPress={showEarlierMessages} />
      )}
      {messages.length === 0 && <EmptyThread list={list} />}
      {entries.map((entry) =>
        entry.event ? (
          <ThreadEvent key={entry.id} event={entry.event} />
        ) : (
          <MessageBubble
            key={entry.id}
            message={entry}
            ticketSubject={ticket.subject}
            contactEmail={contact?.email}
            onSplit={canSplit(entry) ? splitMessage : undefined}
          />
        ),
      )}
      <RejectionNotice recordId={ticket.id} />
      <ConflictNotice parentId={ticket.id} />
      {!surveyList.isLoading && <TicketSurvey ticket={ticket} contact={contact} survey={survey} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // Content that filled the view would report no size change for a new message.
  content: { flexGrow: 0 },
});
