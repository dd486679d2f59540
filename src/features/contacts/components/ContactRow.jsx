import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionMark, useSelectableRow } from '../../../core/lists/selection/selectableRows';
import * as ROUTES from '../../../core/routes';
import { usePhoneCall } from '../../../core/timeline/usePhoneCall';
import { Avatar, IconButton, ListGroup, ListItem, SyncMarker } from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';

export const ContactRow = memo(function ContactRow({ contact, ...rowProps }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { id, name, company, email, phone } = contact;
  const { startCall } = usePhoneCall({
    parentType: 'contact',
    parentId: id,
    name,
    phone,
    otherPhones: contact.otherPhones,
  });
  const detail = [company, email, phone].find((text) => text && text !== name);
  const { isSelecting, isSelected } = rowProps;
  const { pressProps, cardStyle } = useSelectableRow(contact, rowProps, () =>
    navigation.navigate(ROUTES.CONTACT_DETAIL, { id }),
  );

  return (
    <ListGroup cardStyle={cardStyle}>
      <ListItem
        leading={isSelecting ? <SelectionMark isSelected={isSelected} /> : <Avatar name={name} />}
        title={insertBreakOpportunities(name)}
        details={detail ? [detail] : []}
        trailing={<SyncMarker record={contact} />}
        control={
          Boolean(phone) &&
          !isSelecting && (
            <IconButton
              icon={Phone}
              iconSize={18}
              color="primary"
              label={t('call', { name })}
              onPress={startCall}
            />
          )
        }
        {...pressProps}
      />
    </ListGroup>
  );
});
