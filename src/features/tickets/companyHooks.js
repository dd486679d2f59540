import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useCompanySummary } from '../../core/companies/hooks';
import * as ROUTES from '../../core/routes';
import { useRecordList } from '../../sync/useRecordList';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { describeDueTime } from './ticketPresentation';

/**
 * Returns a company's `tickets`, unresolved ones first. For a member who may not read tickets they
 * come from the company's summary, and `getOpenAction(ticket)` returns undefined.
 */
export function useCompanyTickets(company) {
  const navigation = useNavigation();
  const canReadTickets = usePermission('tickets.read');
  const list = useRecordList('tickets', { companyId: company.id });
  const { support } = useCompanySummary(company);
  const tickets = canReadTickets ? list.records : (support?.tickets ?? []);
  const isResolved = (ticket) => ticket.status === 'resolved';

  return {
    list,
    tickets: [...tickets.filter((ticket) => !isResolved(ticket)), ...tickets.filter(isResolved)],
    ticketCount: canReadTickets ? (list.total ?? support?.ticketCount) : support?.ticketCount,
    getOpenAction: ({ id }) =>
      canReadTickets ? () => navigation.push(ROUTES.TICKET_DETAIL, { id }) : undefined,
  };
}

export function useCompanyTicketCount(company) {
  return useCompanyTickets(company).ticketCount;
}

/** Returns ListItem props for a company's unresolved complaints, earliest due time first. */
export function useComplaintItems(company) {
  const { t } = useTranslation('tickets');
  const currentTime = useCurrentTime();
  const { tickets, getOpenAction } = useCompanyTickets(company);

  return tickets
    .filter(({ type, status }) => type === 'complaint' && status !== 'resolved')
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt))
    .map((ticket) => ({
      key: ticket.id,
      icon: LifeBuoy,
      tone: 'danger',
      title: ticket.subject,
      description: [
        t(`companyTab.complaints.${ticket.priority}`),
        describeDueTime(ticket, currentTime).label,
      ].join(' · '),
      onPress: getOpenAction(ticket),
    }));
}
