import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../design-system';
import { formatTicketNumber } from '../ticketPresentation';

/** `ticket` is a full record or an entry of a contact's or company's summary. */
export function TicketSummaryRow({ ticket, contactName, onPress }) {
  const { t } = useTranslation('tickets');
  const details = [formatTicketNumber(ticket), t(`statuses.${ticket.status}`), contactName];

  return (
    <ListItem
      icon={LifeBuoy}
      tone={ticket.status === 'resolved' ? 'neutral' : 'info'}
      title={ticket.subject}
      description={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
