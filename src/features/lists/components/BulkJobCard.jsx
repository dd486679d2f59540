import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordType } from '../../../core/featureRegistry';
import {
  Button,
  Card,
  Column,
  Divider,
  ListItem,
  Meter,
  Pill,
  Row,
  spacing,
  Typography,
  useAction,
  useDialogs,
} from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatTimeAgo } from '../../../utils/dates';

const TONES_BY_STATE = { running: 'primary', completed: 'success', stopped: 'neutral' };

function SkippedGroup({ entity, group: { errorCode, recordCount, records } }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { showActions } = useDialogs();
  const recordType = useRecordType(entity);
  const title = t('jobs.skipped', { subject: t(`${entity}:count`, { count: recordCount }) });
  const reason = getErrorMessage({ code: errorCode });

  function showRecords() {
    const isShortened = records.length < recordCount;
    showActions({
      title,
      subtitle: isShortened ? t('jobs.someRecords', { reason, count: records.length }) : reason,
      actions: records.map(({ id, title: label }) => ({
        key: id,
        label,
        icon: recordType.icon,
        onPress: () => navigation.push(recordType.detailScreen, { id }),
      })),
    });
  }

  return (
    <>
      <Divider />
      <ListItem
        icon={CircleAlert}
        tone="warning"
        title={title}
        description={reason}
        onPress={records.length > 0 ? showRecords : undefined}
      />
    </>
  );
}

/** @param {{ job: import('../../../core/lists/selection/api').BulkJob }} props */
export function BulkJobCard({ job, onStop }) {
  const { t } = useTranslation('lists');
  const [stopJob, isStopping] = useAction(() => onStop(job));
  const { name, state, recordCount, appliedCount, skippedCount } = job;
  const progressText = t('jobs.progress', { appliedCount, recordCount });

  return (
    <Card style={styles.card}>
      <Column gap="md" style={styles.summary}>
        <Row gap="md" align="flex-start">
          <Column fill>
            <Typography variant="bodyStrong">{name}</Typography>
            <Typography variant="caption" color="textTertiary">
              {`${progressText} · ${formatTimeAgo(job.createdAt)}`}
            </Typography>
          </Column>
          <Pill tone={TONES_BY_STATE[state]} label={t(`jobs.states.${state}`)} />
        </Row>
        {state === 'running' && (
          <>
            <Meter fraction={(appliedCount + skippedCount) / recordCount} label={progressText} />
            <Row gap="md">
              <Column fill>
                <Typography variant="caption" color="textSecondary">
                  {t('jobs.runningHint')}
                </Typography>
              </Column>
              <Button
                variant="tonal"
                tone="neutral"
                size="compact"
                label={t('jobs.stop')}
                isLoading={isStopping}
                onPress={stopJob}
              />
            </Row>
          </>
        )}
      </Column>
      {job.skippedGroups.map((group) => (
        <SkippedGroup key={group.errorCode} entity={job.entity} group={group} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  summary: { padding: spacing.lg },
});
