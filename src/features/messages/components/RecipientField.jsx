import { useTranslation } from 'react-i18next';
import { Avatar, Button, FieldFrame, ListGroup, ListItem } from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';
import { MissingEmailNotice } from './MissingEmailNotice';

function AddressItem({ address, person, control }) {
  const name = address === person.email?.toLowerCase() ? person.name : address;

  return (
    <ListItem
      leading={<Avatar name={name} size={36} />}
      title={insertBreakOpportunities(name)}
      description={name !== address && insertBreakOpportunities(address)}
      control={control}
    />
  );
}

/**
 * Shows each whole address, or offers to add one for `person` in `formScreen`.
 * @param {object} props.recipients The result of useRecipientEditing.
 */
export function RecipientField({ person, recipients: { to, cc, editRecipients }, formScreen }) {
  const { t } = useTranslation('messages');
  const editButton = (
    <Button
      variant="text"
      size="compact"
      label={t('actions.edit')}
      aria-label={t('recipients.edit')}
      onPress={editRecipients}
    />
  );

  return (
    <FieldFrame
      label={t('recipients.to')}
      hint={
        cc.length > 0 && insertBreakOpportunities(t('details.cc', { addresses: cc.join(', ') }))
      }
    >
      {to.length > 0 ? (
        <ListGroup>
          {to.map((address, index) => (
            <AddressItem
              key={address}
              address={address}
              person={person}
              control={index === 0 && editButton}
            />
          ))}
        </ListGroup>
      ) : (
        <MissingEmailNotice recipient={person} formScreen={formScreen} />
      )}
    </FieldFrame>
  );
}
