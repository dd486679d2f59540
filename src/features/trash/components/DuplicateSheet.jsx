import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { Button, Column, ListGroup, Typography } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { MergeRecordItem } from '../../merge/components/MergeRecordItem';

function DuplicateCard({ entity, id }) {
  const { record } = useRecord(entity, id);

  return (
    record && (
      <ListGroup>
        <MergeRecordItem entity={entity} record={record} />
      </ListGroup>
    )
  );
}

/**
 * Closes with the body of the repeated restore request.
 * @param {string} [props.duplicateId] Absent when the member may not read the newer record.
 */
export function DuplicateSheet({ entity, field, duplicateId, closeSheet }) {
  const { t } = useTranslation('trash');
  const canMerge = usePermission('records.merge') && Boolean(duplicateId);
  const valueName = field === 'domain' ? 'domain' : 'email';

  return (
    <Column gap="lg">
      <Typography color="textSecondary">
        {t(`duplicate.${valueName}.message`)}{' '}
        {t(canMerge ? 'duplicate.mergeHint' : 'duplicate.askManager')}
      </Typography>
      {Boolean(duplicateId) && <DuplicateCard entity={entity} id={duplicateId} />}
      <Column gap="sm">
        {canMerge && (
          <Button
            icon={Merge}
            label={t('duplicate.merge')}
            onPress={() => closeSheet({ survivorId: duplicateId })}
          />
        )}
        <Button
          variant="tonal"
          label={t(`duplicate.${valueName}.keepBoth`)}
          onPress={() => closeSheet({ keepsBoth: true })}
        />
      </Column>
    </Column>
  );
}
