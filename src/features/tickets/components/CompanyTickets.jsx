import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { useCompanySummary } from '../../../core/companies/hooks';
import { RelatedList } from '../../../core/recordDetail/RelatedList';
import { Typography } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { formatRate } from '../../../utils/numbers';
import { useCompanyTickets } from '../companyHooks';
import { TicketSummaryRow } from './TicketSummaryRow';

function CompanyTicketRow({ ticket, onPress }) {
  const contactName = useCachedRecord('contacts', ticket.contactId)?.name ?? ticket.contactName;
  return <TicketSummaryRow ticket={ticket} contactName={contactName} onPress={onPress} />;
}

/** A tab of the company screen. */
export function CompanyTickets({ record: company }) {
  const { t } = useTranslation('tickets');
  const { list, tickets, ticketCount = 0, getOpenAction } = useCompanyTickets(company);
  const { answerCount, csat } = useCompanySummary(company).support ?? {};
  const omittedCount = list.hasMore ? 0 : ticketCount - tickets.length;
  const footnotes = [
    omittedCount > 0 && t('companyTab.omitted', { count: omittedCount }),
    answerCount > 0 && t('companyTab.satisfaction', { count: answerCount, rate: formatRate(csat) }),
  ].filter(Boolean);

  return (
    <RelatedList
      lists={[list]}
      rows={tickets.map((ticket) => (
        <CompanyTicketRow key={ticket.id} ticket={ticket} onPress={getOpenAction(ticket)} />
      ))}
      emptyItem={{
        icon: LifeBuoy,
        title: t('companyTab.emptyTitle'),
        description: t('companyTab.emptyMessage'),
      }}
    >
      {footnotes.length > 0 && (
        <Typography variant="caption" color="textTertiary" align="center">
          {footnotes.join(' ')}
        </Typography>
      )}
    </RelatedList>
  );
}
