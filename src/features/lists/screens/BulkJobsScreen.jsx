import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { fetchBulkJobs, stopBulkJob } from '../../../core/lists/selection/api';
import { EmptyState, QueryContent, Screen, ScrollContent } from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { useServerQuery } from '../../../sync/useServerQuery';
import { BulkJobCard } from '../components/BulkJobCard';

const POLL_INTERVAL_MS = 1000;

function getPollIntervalMs({ state: { data: jobs = [] } }) {
  return jobs.some((job) => job.state === 'running') && POLL_INTERVAL_MS;
}

export function BulkJobsScreen() {
  const { t } = useTranslation('lists');
  const api = useApi();
  const query = useServerQuery({
    queryKey: ['bulk-jobs'],
    fetchData: fetchBulkJobs,
    isPersisted: false,
    refetchInterval: getPollIntervalMs,
  });

  async function stopJob({ id }) {
    await stopBulkJob(api, id);
    await query.refresh();
  }

  function renderJobs(jobs) {
    if (jobs.length === 0) {
      return (
        <EmptyState icon={Layers} title={t('jobs.emptyTitle')} message={t('jobs.emptyMessage')} />
      );
    }
    return jobs.map((job) => <BulkJobCard key={job.id} job={job} onStop={stopJob} />);
  }

  return (
    <Screen title={t('jobs.title')}>
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <QueryContent query={query}>{renderJobs}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}
