import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { useFeatureEntries } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { ListItem, QueryContent, ScrollContent, spacing } from '../../../design-system';
import { formatDuration, toDate } from '../../../utils/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useSalesDashboard } from '../hooks';
import { UNASSIGNED_QUEUE_FILTERS } from '../leadFilters';
import { LeadStatusCard } from './LeadStatusCard';
import { PipelineHero } from './PipelineHero';

function UnassignedQueueItem({ queue: { count, oldestCreatedAt }, onPress }) {
  const { t } = useTranslation('leads');
  const duration = formatDuration(useCurrentTime() - toDate(oldestCreatedAt));

  return (
    <ListItem
      icon={Inbox}
      tone="warning"
      title={t('dashboard.queueTitle', { count })}
      description={t('dashboard.queueAge', { count, duration })}
      onPress={onPress}
    />
  );
}

export function SalesTab({ header }) {
  const navigation = useNavigation();
  const canReadLeads = usePermission('leads.read');
  const upNextSections = useFeatureEntries('upNextSections');
  const query = useSalesDashboard();
  const queue = query.data?.unassignedQueue;

  // A pushed list leads back here, and leaves the filters of the Leads tab as they are.
  const openLeads = (filters) => navigation.push(ROUTES.LEADS, { filters });

  return (
    <ScrollContent onRefresh={query.refresh} contentContainerStyle={styles.content}>
      {header}
      <QueryContent query={query}>
        {(dashboard) => (
          <>
            <PipelineHero dashboard={dashboard} />
            <LeadStatusCard
              leadCounts={dashboard.leadCounts}
              onOpenLeads={canReadLeads ? openLeads : undefined}
            />
          </>
        )}
      </QueryContent>
      {upNextSections.map(({ key, component: UpNext }) => (
        <UpNext key={key}>
          {queue?.count > 0 && (
            <UnassignedQueueItem
              queue={queue}
              onPress={() => openLeads(UNASSIGNED_QUEUE_FILTERS)}
            />
          )}
        </UpNext>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
