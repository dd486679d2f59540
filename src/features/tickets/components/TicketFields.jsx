import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { DetailRow, ListGroup, Pill } from '../../../design-system';
import { formatDateTime } from '../../../utils/dates';
import { CustomFieldRows } from '../../customFields/components/CustomFieldRows';
import { PRIORITY_TONES, STATUS_TONES } from '../ticketPresentation';

const TIME_FIELDS = ['createdAt', 'dueAt', 'firstReplyDueAt', 'firstResponseAt', 'resolvedAt'];

export function TicketFields({ ticket }) {
  const { t } = useTranslation('tickets');
  const assignee = useMember(ticket.assigneeId);
  const { status, priority, type, source, tags } = ticket;

  return (
    <>
      <ListGroup>
        <DetailRow label={t('fields.status')}>
          <Pill tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
        </DetailRow>
        <DetailRow label={t('fields.priority')}>
          <Pill tone={PRIORITY_TONES[priority]} label={t(`priorities.${priority}`)} />
        </DetailRow>
        <DetailRow label={t('fields.type')} value={t(`types.${type}`)} />
        <DetailRow
          label={t('fields.assigneeId')}
          value={assignee?.displayName ?? t('unassigned')}
        />
        <DetailRow label={t('fields.tags')}>
          {tags.length > 0 ? tags.map((tag) => <Pill key={tag} label={tag} />) : undefined}
        </DetailRow>
        <DetailRow label={t('fields.source')} value={t(`sources.${source}`)} />
        {TIME_FIELDS.filter((field) => ticket[field]).map((field) => (
          <DetailRow
            key={field}
            label={t(`fields.${field}`)}
            value={formatDateTime(ticket[field])}
          />
        ))}
      </ListGroup>
      <CustomFieldRows entity="tickets" record={ticket} />
    </>
  );
}
