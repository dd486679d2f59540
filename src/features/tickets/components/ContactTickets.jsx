import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ListGroup } from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { useContactSummary } from '../../contacts/useContactSummary';
import { TicketSummaryRow } from './TicketSummaryRow';

/** A section of the contact screen. A row from the ContactSummary cannot be opened. */
export function ContactTickets({ record: contact }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { records: tickets } = useRecordList('tickets', { contactId: contact.id });
  const summary = useContactSummary(contact);
  const openTickets = tickets.filter(({ status }) => status !== 'resolved');

  if (openTickets.length + summary.tickets.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('contactSection.title')}>
      {openTickets.map((ticket) => (
        <TicketSummaryRow
          key={ticket.id}
          ticket={ticket}
          onPress={() => navigation.navigate(ROUTES.TICKET_DETAIL, { id: ticket.id })}
        />
      ))}
      {summary.tickets.map((ticket) => (
        <TicketSummaryRow key={ticket.id} ticket={ticket} />
      ))}
    </ListGroup>
  );
}
