import { t } from 'i18next';
import { useProfile } from '../../api/sessionHooks';
import { Avatar, ListItem } from '../../design-system';
import { useCachedRecord } from '../../sync/useRecord';
import { insertBreakOpportunities } from '../../utils/lineBreaks';
import { formatMoney } from '../../utils/money';

const PRESENTATION_BY_ENTITY = {
  leads: {
    isPerson: true,
    listDetails: (lead) => [
      t(`leads:statuses.${lead.status}`),
      lead.company || lead.email || lead.phone,
    ],
  },
  contacts: {
    isPerson: true,
    listDetails: (contact) => [contact.company || contact.email, contact.phone],
  },
  companies: { tone: 'info', listDetails: (company) => [company.domain, company.phone] },
  opportunities: {
    tone: 'success',
    listDetails: (opportunity, { currency, contactName }) => [
      t(`opportunities:statuses.${opportunity.status}`),
      formatMoney(opportunity.amount, currency),
      contactName,
    ],
  },
  tickets: {
    tone: 'info',
    listDetails: (ticket, { contactName }) => [
      t(`tickets:statuses.${ticket.status}`),
      ticket.number && `#${ticket.number}`,
      contactName,
    ],
  },
};

/** A ListGroup row for a searchable record. */
export function ResultRow({ recordType, record, onSelect }) {
  const { currency } = useProfile().workspace;
  const contactName = useCachedRecord('contacts', record.contactId)?.name ?? record.contactName;
  const { isPerson, tone, listDetails } = PRESENTATION_BY_ENTITY[recordType.entity];
  const title = recordType.getTitle(record);
  const detail = listDetails(record, { currency, contactName }).filter(Boolean).join(' · ');

  return (
    <ListItem
      leading={isPerson && <Avatar name={title} size={36} />}
      icon={recordType.icon}
      tone={tone}
      title={insertBreakOpportunities(title)}
      details={detail ? [detail] : []}
      onPress={() => onSelect(recordType, record)}
    />
  );
}
