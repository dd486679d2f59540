import { Avatar, ListItem } from '../../design-system';
import { useCachedRecord } from '../../sync/useRecord';
import { insertBreakOpportunities } from '../../utils/lineBreaks';
import { useMoneyFormat } from '../money/MoneyFormat';

/** A ListGroup row for a searchable record. */
export function ResultRow({ recordType, record, onSelect }) {
  const formatAmount = useMoneyFormat([record.amount]);
  const contactName = useCachedRecord('contacts', record.contactId)?.name ?? record.contactName;
  const { isPerson, tone, listDetails } = recordType.search;
  const title = recordType.getTitle(record);
  const detail = listDetails(record, { formatAmount, contactName }).filter(Boolean).join(' · ');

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
