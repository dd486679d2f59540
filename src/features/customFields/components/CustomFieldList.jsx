import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListItem,
  ReorderButtons,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { useRecordReordering } from '../../../sync/useRecordReordering';
import { useCustomFields } from '../hooks';

const ICON_BY_TYPE = {
  text: Type,
  number: Hash,
  date: Calendar,
  choice: List,
  boolean: ToggleRight,
};

export function CustomFieldList({ entity, onOpen }) {
  const { t } = useTranslation('customFields');
  const customFields = useCustomFields(entity);
  const moveField = useRecordReordering('custom-fields', customFields);

  function describeType({ type, options }) {
    return type === 'choice' ? t('optionCount', { count: options.length }) : t(`types.${type}`);
  }

  return (
    <>
      <Typography variant="label" color="textSecondary">
        {t('explanation', { context: entity })}
      </Typography>
      <ListGroup>
        {customFields.map((customField, index) => (
          <ListItem
            key={customField.id}
            icon={ICON_BY_TYPE[customField.type]}
            title={customField.name}
            description={describeType(customField)}
            trailing={<SyncMarker record={customField} />}
            onPress={() => onOpen(customField)}
            control={
              customFields.length > 1 && (
                <ReorderButtons
                  name={customField.name}
                  index={index}
                  itemCount={customFields.length}
                  onMove={moveField}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
