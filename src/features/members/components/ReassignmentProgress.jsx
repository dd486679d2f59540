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
import { OpenRecordList } from './OpenRecordList';

function sumRecordCounts(openRecordCounts) {
  return openRecordCounts.reduce((sum, { recordCount }) => sum + recordCount, 0);
}

/** Follows the server's job by the records that `member` still owns, and closes when none remain. */
export function ReassignmentProgress({ member, initialCounts, remainingCounts }) {
  const { t } = useTranslation('members');
  const { showSuccess } = useFeedback();
  const navigation = useNavigation();
  const name = member.displayName;
  const totalCount = sumRecordCounts(initialCounts);
  // Routing can give an active member new records meanwhile.
  const movedCount = Math.max(0, totalCount - sumRecordCounts(remainingCounts));
  const isComplete = remainingCounts.length === 0;
  const progressLabel = t('reassign.progress', { movedCount, totalCount });

  useFocusEffect(
    useCallback(() => {
      if (isComplete) {
        showSuccess(t('reassign.done', { name }));
        navigation.goBack();
      }
    }, [isComplete, name, navigation, showSuccess, t]),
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
          <Meter fraction={movedCount / totalCount} label={progressLabel} />
          <Typography variant="label" color="textSecondary">
            {progressLabel}
          </Typography>
        </Card>
        {!isComplete && <OpenRecordList member={member} openRecordCounts={remainingCounts} />}
      </ScrollContent>
    </Screen>
  );
}
