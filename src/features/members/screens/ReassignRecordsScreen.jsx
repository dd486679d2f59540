import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { EmptyState, QueryContent, Screen, ScrollContent } from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { useServerQuery } from '../../../sync/useServerQuery';
import { countOpenRecords, reassignOpenRecords } from '../api';
import { ReassignmentForm } from '../components/ReassignmentForm';
import { ReassignmentProgress } from '../components/ReassignmentProgress';

export function ReassignRecordsScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation('members');
  const member = useMember(id);
  const api = useApi();
  const [submittedCounts, setSubmittedCounts] = useState(null);
  const query = useServerQuery({
    queryKey: ['open-record-counts', id],
    fetchData: (api) => countOpenRecords(api, id),
    isPersisted: false,
  });

  async function startReassignment(targetMemberId) {
    setSubmittedCounts(await reassignOpenRecords(api, id, targetMemberId));
  }

  if (submittedCounts) {
    return <ReassignmentProgress member={member} initialCounts={submittedCounts} />;
  }
  if (member && query.data?.length > 0) {
    return (
      <ReassignmentForm
        member={member}
        openRecordCounts={query.data}
        onSubmit={startReassignment}
      />
    );
  }
  return (
    <Screen title={t('reassign.title')}>
      <ScrollContent>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('reassign.emptyTitle')}
              message={t('reassign.emptyMessage', { name: member?.displayName })}
              secondaryAction={{ label: t('actions.goBack'), onPress: () => navigation.goBack() }}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
