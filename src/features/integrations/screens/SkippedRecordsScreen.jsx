import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useFeatureEntries } from '../../../core/featureRegistry';
import {
  Card,
  Column,
  EmptyState,
  IconTile,
  RecordList,
  Row,
  Screen,
  Typography,
} from '../../../design-system';
import { useSkippedRecordList } from '../hooks';
import { describeSkipReason, getProviderName } from '../integrationPresentation';

/** Opens the record when Tercet has it. */
function SkippedRecordCard({ skippedRecord, vendor }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const { currency } = useProfile().workspace;
  const { name, direction, recordId } = skippedRecord;
  const recordType = useFeatureEntries('recordTypes').find(
    ({ parentType }) => parentType === skippedRecord.recordType,
  );
  const openRecord = () => navigation.push(recordType.detailScreen, { id: recordId });

  return (
    <Card gap="sm" onPress={recordId ? openRecord : undefined}>
      <Row gap="md">
        <IconTile icon={recordType.icon} tone="warning" />
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="caption" color="textTertiary">
            {`${t(recordType.labelKey)} · ${t(`skipped.directions.${direction}`, { vendor })}`}
          </Typography>
        </Column>
      </Row>
      <Typography variant="label" color="textSecondary">
        {describeSkipReason(skippedRecord, { vendor, currency })}
      </Typography>
    </Card>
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
