import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import {
  Button,
  Column,
  ErrorState,
  MetricsShimmer,
  ListGroup,
  ListItem,
  Pill,
  SyncMarker,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { compareDescendingBy } from '../../../utils/comparators';
import { formatDate, formatDateTime, formatDuration } from '../../../utils/dates';
import { abbreviateName } from '../../../utils/names';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useOpportunityHistory } from '../hooks';
import { buildStageHistory } from '../stageHistory';
import { FieldChangeRow } from './FieldChangeRow';

function HistoryRow({ entry }) {
  const { t } = useTranslation('opportunities');
  const { toStageName, at, byMemberId, durationMs, isCurrent } = entry;
  const member = useMember(byMemberId);
  const duration = formatDuration(durationMs);
  const tone = isCurrent ? 'primary' : 'neutral';

  return (
    <ListItem
      icon={isCurrent ? CircleDot : Check}
      tone={tone}
      title={toStageName}
      description={[formatDateTime(at), member && abbreviateName(member.displayName)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Column gap="xxs">
          <Pill tone={tone} label={isCurrent ? t('history.current', { duration }) : duration} />
          <SyncMarker record={entry} />
        </Column>
      }
    />
  );
}

export function StageHistory({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const list = useRecordList('stage-changes', { opportunityId: opportunity.id });
  const { data: history, error, isOffline } = useOpportunityHistory(opportunity.id);
  const stageEntries = buildStageHistory(list.records, opportunity, useCurrentTime());
  const entries = [...stageEntries, ...(history?.changes ?? [])].sort(compareDescendingBy('at'));

  if (list.isLoading) {
    return <MetricsShimmer />;
  }
  if (list.error && entries.length === 0) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  return (
    <ListGroup>
      {entries.map((entry) =>
        entry.field ? (
          <FieldChangeRow key={entry.id} change={entry} />
        ) : (
          <HistoryRow key={entry.id} entry={entry} />
        ),
      )}
      {entries.length === 0 && (
        <ListItem
          icon={CloudOff}
          tone="neutral"
          title={t('history.emptyTitle')}
          description={t('history.emptyMessage')}
        />
      )}
      {!history && (isOffline || Boolean(error)) && (
        <ListItem
          icon={CloudOff}
          tone="neutral"
          title={t('history.partialTitle')}
          description={t('history.partialMessage')}
        />
      )}
      {history?.historyStartedAt > opportunity.createdAt && (
        <ListItem
          icon={Check}
          tone="neutral"
          title={t('history.startTitle', { date: formatDate(history.historyStartedAt) })}
          description={t('history.startMessage')}
        />
      )}
      {list.hasMore && (
        <Button variant="text" label={t('history.showOlder')} onPress={list.loadMore} />
      )}
    </ListGroup>
  );
}
