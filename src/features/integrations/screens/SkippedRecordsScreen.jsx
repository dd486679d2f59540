import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { EmptyState, RecordList, Screen, Typography } from '../../../design-system';
import { SyncedRecordCard } from '../components/SyncedRecordCard';
import { useSkippedRecordList } from '../hooks';
import { describeSkipReason, getProviderName } from '../integrationPresentation';

function SkippedRecordCard({ skippedRecord, vendor }) {
  const { t } = useTranslation('integrations');
  const { currency } = useProfile().workspace;
  const caption = t(`skipped.directions.${skippedRecord.direction}`, { vendor });

  return (
    <SyncedRecordCard record={skippedRecord} caption={caption} tone="warning">
      <Typography variant="label" color="textSecondary">
        {describeSkipReason(skippedRecord, { vendor, currency })}
      </Typography>
    </SyncedRecordCard>
  );
}

export function SkippedRecordsScreen({ route }) {
  const { t } = useTranslation('integrations');
  const list = useSkippedRecordList(route.params.id);
  const vendor = getProviderName(route.params.provider);

  return (
    <Screen title={t('skipped.title')} subtitle={vendor}>
      <RecordList
        list={list}
        header={
          <Typography variant="label" color="textSecondary">
            {t('skipped.explanation')}
          </Typography>
        }
        renderItem={({ item }) => <SkippedRecordCard skippedRecord={item} vendor={vendor} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('skipped.emptyTitle')}
            message={t('skipped.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
