import { useTranslation } from 'react-i18next';
import { useRecordType } from '../../../core/featureRegistry';
import { Avatar, ListItem } from '../../../design-system';
import { formatDate } from '../../../utils/dates';

/** A record with the values that tell it from a similar one. Other props go to its ListItem. */
export function MergeRecordItem({ entity, record, ...listItemProps }) {
  const { t } = useTranslation('merge');
  const { company, domain, email, phone, createdAt } = record;
  const name = useRecordType(entity).getTitle(record);

  return (
    <ListItem
      leading={<Avatar name={name} />}
      title={name}
      description={t('added', { date: formatDate(createdAt) })}
      details={[email || domain || phone, company].filter((text) => text && text !== name)}
      {...listItemProps}
    />
  );
}
