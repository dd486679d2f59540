import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Button, ListGroup } from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { useContactSummary } from '../../contacts/useContactSummary';
import { OpportunityRow } from './OpportunityRow';

const MAX_OPPORTUNITY_ROW_COUNT = 3;

/** A section of the contact screen. A row from the ContactSummary cannot be opened. */
export function ContactOpportunities({ record: contact }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const contactId = contact.id;
  const { records: opportunities } = useRecordList('opportunities', { contactId });
  const joinedOpportunities = useRecordList('opportunities', {
    involvedContactId: contactId,
  }).records.filter((opportunity) => opportunity.contactId !== contactId);
  const summary = useContactSummary(contact);

  function renderOpportunity(opportunity) {
    const { id } = opportunity;
    const openOpportunity = () => navigation.push(ROUTES.OPPORTUNITY_DETAIL, { id });
    return <OpportunityRow key={id} opportunity={opportunity} onPress={openOpportunity} />;
  }

  return (
    <>
      {opportunities.length > 0 && (
        <ListGroup title={t('contactSection.title')}>
          {opportunities.slice(0, MAX_OPPORTUNITY_ROW_COUNT).map(renderOpportunity)}
          {opportunities.length > MAX_OPPORTUNITY_ROW_COUNT && (
            <Button
              variant="text"
              size="compact"
              label={t('contactSection.showAll')}
              onPress={() => navigation.navigate(ROUTES.OPPORTUNITIES, { filters: { contactId } })}
            />
          )}
        </ListGroup>
      )}
      {joinedOpportunities.length > 0 && (
        <ListGroup title={t('contactSection.joinedTitle')}>
          {joinedOpportunities.map(renderOpportunity)}
        </ListGroup>
      )}
      {summary.opportunities.length > 0 && (
        <ListGroup title={t('contactSection.openTitle')}>
          {summary.opportunities.map((opportunity) => (
            <OpportunityRow key={opportunity.id} opportunity={opportunity} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
