import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordType } from '../../../core/featureRegistry';
import { Avatar, DetailRow, ListGroup, ListItem, Notice, Pill } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';

const COUNT_FIELDS = ['opportunityCount', 'ticketCount', 'activityCount', 'fileCount'];

function RecordItem({ record: { entity, id, title, isDeleted } }) {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const { labelKey, detailScreen } = useRecordType(entity);

  return (
    <ListItem
      leading={<Avatar name={title} />}
      title={title}
      description={t(labelKey)}
      trailing={isDeleted ? <Pill label={t('person.deleted')} /> : undefined}
      onPress={isDeleted ? undefined : () => navigation.push(detailScreen, { id })}
    />
  );
}

/** @param {{ person: import('../../../api/schema').components['schemas']['PersonLookup'] }} props */
export function PersonSummary({ person }) {
  const { t } = useTranslation('privacy');
  const { records, emails, sharedNames } = person;

  if (records.length === 0) {
    return <Notice message={t('person.noRecords')} />;
  }
  return (
    <>
      {sharedNames.length > 0 && (
        <Notice tone="warning" message={t('person.sharedName', { name: sharedNames[0] })} />
      )}
      <ListGroup title={t('person.records')}>
        {records.map((record) => (
          <RecordItem key={record.id} record={record} />
        ))}
      </ListGroup>
      <ListGroup title={t('person.related')}>
        {emails.slice(1).map((email) => (
          <DetailRow key={email} label={t('person.otherEmail')} value={email} />
        ))}
        {COUNT_FIELDS.map((field) => (
          <DetailRow key={field} label={t(`person.${field}`)} value={formatNumber(person[field])} />
        ))}
      </ListGroup>
    </>
  );
}
