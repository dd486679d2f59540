import { useTranslation } from 'react-i18next';
import { useRecordType } from '../../../core/featureRegistry';
import { ListGroup, ListItem, Typography } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';

function OpenRecordRow({ entity, recordCount }) {
  const { t } = useTranslation();
  const recordType = useRecordType(entity);

  return (
    <ListItem
      title={t(`${entity}:recordType.openRecords`)}
      icon={recordType?.openRecordIcon ?? recordType?.icon}
      trailing={<Typography variant="amount">{formatNumber(recordCount)}</Typography>}
    />
  );
}

export function OpenRecordList({ member, openRecordCounts }) {
  const { t } = useTranslation('members');

  return (
    <ListGroup title={t('reassign.ownedBy', { name: member.displayName })}>
      {openRecordCounts.map(({ entity, recordCount }) => (
        <OpenRecordRow key={entity} entity={entity} recordCount={recordCount} />
      ))}
    </ListGroup>
  );
}
