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
import { formatDateTime, formatDuration } from '../../../utils/dates';
import { abbreviateName } from '../../../utils/names';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { buildStageHistory } from '../stageHistory';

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
  const entries = buildStageHistory(list.records, opportunity, useCurrentTime());

  if (list.isLoading) {
    return <MetricsShimmer />;
  }
  if (list.error && entries.length === 0) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  return (
    <ListGroup>
      {entries.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <ListItem
          icon={CloudOff}
          tone="neutral"
          title={t('history.emptyTitle')}
          description={t('history.emptyMessage')}
        />
      )}
      {list.hasMore && (
        <Button variant="text" label={t('history.showOlder')} onPress={list.loadMore} />
      )}
    </ListGroup>
  );
}
