import { useNavigation } from '@react-navigation/native';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import { Avatar, Button, ListGroup, ListItem } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';
import { useContactSummary } from '../../contacts/useContactSummary';
import { useOpenTaskCount } from '../../tasks/hooks';
import { useContactName } from '../hooks';

function useOpenOpportunitiesLabel(contactId, contact) {
  const { t } = useTranslation('tickets');
  const { records: opportunities } = useRecordList('opportunities', { contactId });
  const summary = useContactSummary(contact ?? { id: contactId });
  const openOpportunities = [
    ...opportunities.filter(({ status }) => status === 'open'),
    ...summary.opportunities,
  ];
  const [firstOpportunity] = openOpportunities;
  const stage = useCachedRecord('stages', firstOpportunity?.stageId);
  const formatAmount = useMoneyFormat(openOpportunities.map(({ amount }) => amount));
  if (!firstOpportunity) {
    return undefined;
  }

  const totalAmount = openOpportunities.reduce((sum, { amount }) => sum + Number(amount), 0);
  return t(openOpportunities.length === 1 ? 'customer.opportunity' : 'customer.opportunities', {
    count: openOpportunities.length,
    amount: formatAmount(totalAmount),
    stage: stage?.name ?? firstOpportunity.stageName,
  });
}

/** The customer with their open opportunities, and the ticket's open tasks. */
export function CustomerCard({ ticket, contact }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const name = useContactName(ticket);
  const opportunitiesLabel = useOpenOpportunitiesLabel(ticket.contactId, contact);
  const openTaskCount = useOpenTaskCount(ticket, 'ticket');

  return (
    <ListGroup>
      <ListItem
        leading={<Avatar name={name} size={36} />}
        title={name}
        description={
          [contact?.company, opportunitiesLabel].filter(Boolean).join(' · ') ||
          insertBreakOpportunities(contact?.email ?? '')
        }
        onPress={() => navigation.push(ROUTES.CONTACT_DETAIL, { id: ticket.contactId })}
      />
      {openTaskCount > 0 && (
        <Button
          variant="text"
          size="compact"
          icon={SquareCheckBig}
          label={t('customer.openTasks', { count: openTaskCount })}
          onPress={() => navigation.navigate(ROUTES.TICKET_INFO, { id: ticket.id })}
        />
      )}
    </ListGroup>
  );
}
