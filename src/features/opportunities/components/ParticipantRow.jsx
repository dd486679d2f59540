import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Avatar, IconButton, ListItem, useMenuAction } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { useParticipantActions } from '../useParticipantActions';

export function ParticipantRow({ opportunity, participant }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { record: contact } = useRecord('contacts', participant.contactId);
  const { changeRole, removeParticipant } = useParticipantActions(opportunity);
  const name = contact?.name ?? t('fields.contactId');
  const menuAction = useMenuAction(name, [
    { icon: Pencil, label: t('participants.changeRole'), onPress: () => changeRole(participant) },
    {
      icon: UserMinus,
      tone: 'danger',
      label: t('participants.remove'),
      onPress: () => removeParticipant(participant),
    },
  ]);

  return (
    <ListItem
      leading={<Avatar name={name} size={36} />}
      title={name}
      details={[participant.role || contact?.jobTitle].filter(Boolean)}
      control={
        <IconButton
          {...menuAction}
          iconSize={18}
          color="textTertiary"
          label={t('participants.actions', { name })}
        />
      }
      onPress={() => navigation.push(ROUTES.CONTACT_DETAIL, { id: participant.contactId })}
    />
  );
}
