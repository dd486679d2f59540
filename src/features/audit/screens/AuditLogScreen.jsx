import { isSameDay } from 'date-fns/isSameDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import {
  Column,
  DatePickerDialog,
  EmptyState,
  NoMatchesState,
  RecordList,
  Screen,
  Typography,
} from '../../../design-system';
import { formatDate, toCalendarDate } from '../../../utils/dates';
import { formatDayHeading } from '../auditPresentation';
import { AuditFilters } from '../components/AuditFilters';
import { EventRow } from '../components/EventRow';
import { useAuditEvents } from '../hooks';

function useFilterLabels({ recordId, memberId, actionGroup, lastDate }, events) {
  const { t } = useTranslation('audit');

  return {
    record: recordId && (events[0]?.recordTitle ?? t('filters.selectedRecord')),
    member: useMember(memberId)?.displayName,
    action: actionGroup && t(`actionGroups.${actionGroup}`),
    date: lastDate && t('filters.until', { date: formatDate(lastDate) }),
  };
}

/** With the route parameter `recordId`, it opens on the events of that record. */
export function AuditLogScreen({ route }) {
  const { t } = useTranslation('audit');
  const [filters, setFilters] = useState({ recordId: route.params?.recordId });
  const [isPickingDate, setIsPickingDate] = useState(false);
  const updateFilters = (changes) => setFilters((previous) => ({ ...previous, ...changes }));
  const list = useAuditEvents(filters);
  const labels = useFilterLabels(filters, list.records);
  const filterLabels = Object.values(labels).filter(Boolean);

  function selectDate(date) {
    setIsPickingDate(false);
    updateFilters({ lastDate: toCalendarDate(date) });
  }

  function renderEvent({ item: event, index }) {
    const startsDay = index === 0 || !isSameDay(event.at, list.records[index - 1].at);
    return (
      <Column gap="sm">
        {startsDay && (
          <Typography role="heading" variant="labelStrong" color="textSecondary">
            {formatDayHeading(event.at)}
          </Typography>
        )}
        <EventRow
          event={event}
          onSelectRecord={filters.recordId ? undefined : (recordId) => setFilters({ recordId })}
        />
      </Column>
    );
  }

  const emptyState =
    filterLabels.length > 0 ? (
      <NoMatchesState filterLabels={filterLabels} onClear={() => setFilters({})} />
    ) : (
      <EmptyState icon={ScrollText} title={t('emptyTitle')} message={t('emptyMessage')} />
    );

  const dateAction = {
    icon: CalendarDays,
    label: t('filters.date'),
    onPress: () => setIsPickingDate(true),
  };

  return (
    <Screen title={t('title')} actions={[dateAction]}>
      <AuditFilters filters={filters} labels={labels} onChange={updateFilters} />
      <RecordList list={list} emptyState={emptyState} renderItem={renderEvent} />
      {isPickingDate && (
        <DatePickerDialog
          value={new Date()}
          onConfirm={selectDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}
