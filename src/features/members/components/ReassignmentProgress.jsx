import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Meter,
  Screen,
  ScrollContent,
  Typography,
  useFeedback,
} from '../../../design-system';
import { useServerQuery } from '../../../sync/useServerQuery';
import { getReassignmentStatus } from '../api';
import { OpenRecordList } from './OpenRecordList';

const POLL_INTERVAL_MS = 1000;

function sumRecordCounts(openRecordCounts) {
  return openRecordCounts.reduce((sum, { recordCount }) => sum + recordCount, 0);
}

/** Polls the server's job, and closes when it has ended. */
export function ReassignmentProgress({ member, initialCounts }) {
  const { t } = useTranslation('members');
  const { showSuccess, showWarning } = useFeedback();
  const navigation = useNavigation();
  const { data: status } = useServerQuery({
    queryKey: ['reassignment-status', member.id],
    fetchData: (api) => getReassignmentStatus(api, member.id),
    isPersisted: false,
    refetchInterval: POLL_INTERVAL_MS,
  });

  const { isRunning = true, openRecordCounts = initialCounts } = status ?? {};
  const name = member.displayName;
  const totalCount = sumRecordCounts(initialCounts);
  const remainingCount = sumRecordCounts(openRecordCounts);
  // Routing can give an active member new records meanwhile.
  const movedCount = Math.max(0, totalCount - remainingCount);
  const progressLabel = t('reassign.progress', { movedCount, totalCount });

  useFocusEffect(
    useCallback(() => {
      if (isRunning) {
        return;
      }
      if (remainingCount > 0) {
        showWarning(t('reassign.doneWithRemainder', { name, count: remainingCount }));
      } else {
        showSuccess(t('reassign.done', { name }));
      }
      navigation.goBack();
    }, [isRunning, remainingCount, name, navigation, showSuccess, showWarning, t]),
  );

  return (
    <Screen
      title={t('reassign.title')}
      footer={
        <Button variant="tonal" label={t('reassign.leave')} onPress={() => navigation.goBack()} />
      }
    >
      <ScrollContent>
        <Card>
          <Typography role="heading" variant="heading">
            {t('reassign.running')}
          </Typography>
          <Meter fraction={movedCount / Math.max(totalCount, 1)} label={progressLabel} />
          <Typography variant="label" color="textSecondary">
            {progressLabel}
          </Typography>
        </Card>
        {remainingCount > 0 && (
          <OpenRecordList member={member} openRecordCounts={openRecordCounts} />
        )}
      </ScrollContent>
    </Screen>
  );
}
