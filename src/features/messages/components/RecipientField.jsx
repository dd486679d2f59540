import { useTranslation } from 'react-i18next';
import { Avatar, FieldFrame, ListGroup, ListItem } from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';
import { MissingEmailNotice } from './MissingEmailNotice';

/** Shows the whole address, or offers to add one in `formScreen`. */
export function RecipientField({ recipient, formScreen }) {
  const { t } = useTranslation('messages');
  const { name, email } = recipient;

  return (
    <FieldFrame label={t('compose.recipient')}>
      {email ? (
        <ListGroup>
          <ListItem
            leading={<Avatar name={name} size={36} />}
            title={insertBreakOpportunities(name)}
            description={insertBreakOpportunities(email)}
          />
        </ListGroup>
      ) : (
        <MissingEmailNotice recipient={recipient} formScreen={formScreen} />
      )}
    </FieldFrame>
  );
}
