import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useParentRecordType } from '../../../core/featureRegistry';
import {
  Button,
  Column,
  ListGroup,
  ListItem,
  Notice,
  Pill,
  spacing,
  Typography,
  useAction,
} from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useRecordRequest } from '../../../sync/useRecordRequest';
import { formatDateTime } from '../../../utils/dates';
import { retryWorkflowRun } from '../api';
import { buildCatalog } from '../catalog';
import { useWorkflowReferences } from '../hooks';
import { getFirstTrigger } from '../triggers';
import { RunStep } from './RunStep';

const TONE_BY_STATUS = {
  queued: 'info',
  succeeded: 'success',
  failed: 'danger',
  stopped: 'warning',
};

function RetryButton({ runId }) {
  const { t } = useTranslation('workflows');
  const sendRecordRequest = useRecordRequest('workflow-runs');
  const offlineReason = useOfflineReason();
  const [retryRun, isRetrying] = useAction(() => sendRecordRequest(runId, retryWorkflowRun));

  return (
    <Column gap="xs">
      <Button
        variant="tonal"
        icon={RotateCw}
        label={t('actions.retry')}
        isLoading={isRetrying}
        disabled={Boolean(offlineReason)}
        onPress={retryRun}
      />
      <Typography variant="caption" color="textTertiary" align="center">
        {offlineReason ?? t('runs.retryHint')}
      </Typography>
    </Column>
  );
}

/** @param {{ run: import('../../../api/schema').components['schemas']['WorkflowRun'] }} props */
export function RunCard({ run }) {
  const { t } = useTranslation('workflows');
  const navigation = useNavigation();
  const catalog = buildCatalog(getFirstTrigger(run.parentType), useWorkflowReferences());
  const recordType = useParentRecordType(run.parentType);
  const openRecord = () => navigation.push(recordType.detailScreen, { id: run.parentId });

  return (
    <ListGroup>
      <ListItem
        icon={recordType.icon}
        tone="neutral"
        title={run.parentName ?? t('runs.deletedRecord')}
        description={formatDateTime(run.createdAt)}
        trailing={
          <Column>
            <Pill tone={TONE_BY_STATUS[run.status]} label={t(`runs.statuses.${run.status}`)} />
          </Column>
        }
        onPress={run.parentName ? openRecord : undefined}
      />
      <Column gap="md" style={styles.steps}>
        {run.stopReason && (
          <Notice tone="warning" message={t(`runs.stopReasons.${run.stopReason}`)} />
        )}
        {run.steps.map((step, index) => (
          <RunStep key={index} step={step} runStatus={run.status} catalog={catalog} />
        ))}
        {run.status === 'failed' && <RetryButton key={run.id} runId={run.id} />}
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  steps: { padding: spacing.lg },
});
