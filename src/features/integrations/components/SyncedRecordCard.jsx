import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useParentRecordType } from '../../../core/featureRegistry';
import { Card, Column, IconTile, Row, Typography } from '../../../design-system';

/** Opens the record when Tercet has it. */
export function SyncedRecordCard({ record, caption, tone, children }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const { name, recordId } = record;
  const recordType = useParentRecordType(record.recordType);
  const openRecord = () => navigation.push(recordType.detailScreen, { id: recordId });

  return (
    <Card gap="sm" onPress={recordId ? openRecord : undefined}>
      <Row gap="md">
        <IconTile icon={recordType.icon} tone={tone} />
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="caption" color="textTertiary">
            {[t(recordType.labelKey), caption].filter(Boolean).join(' · ')}
          </Typography>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
