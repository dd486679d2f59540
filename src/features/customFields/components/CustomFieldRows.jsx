import { useTranslation } from 'react-i18next';
import { DetailRow, ListGroup } from '../../../design-system';
import { formatCustomFieldValue } from '../customFieldValues';
import { useCustomFields } from '../hooks';

/** A ListGroup of the record's custom values, or nothing when `entity` has no custom fields. */
export function CustomFieldRows({ entity, record }) {
  const { t } = useTranslation('customFields');
  const customFields = useCustomFields(entity);

  if (customFields.length === 0) {
    return null;
  }

  return (
    <ListGroup title={t('title')}>
      {customFields.map((customField) => (
        <DetailRow
          key={customField.id}
          label={customField.name}
          value={formatCustomFieldValue(customField, record.customFields?.[customField.id])}
        />
      ))}
    </ListGroup>
  );
}
