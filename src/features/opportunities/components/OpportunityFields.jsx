import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { DetailRow, ListGroup, Pill } from '../../../design-system';
import { formatDate } from '../../../utils/dates';
import { SourceLeadRow } from '../../contacts/components/SourceLeadRow';
import { CustomFieldRows } from '../../customFields/components/CustomFieldRows';

export function OpportunityFields({ opportunity, contact }) {
  const { t } = useTranslation('opportunities');
  const { status, ownerId, leadId, createdAt, tags = [] } = opportunity;
  const owner = useMember(ownerId);

  return (
    <>
      <ListGroup>
        <DetailRow label={t('fields.status')} value={t(`statuses.${status}`)} />
        <DetailRow label={t('fields.ownerId')} value={owner?.displayName ?? t('unassigned')} />
        <DetailRow label={t('contacts:fields.email')} value={contact?.email} />
        <DetailRow label={t('contacts:fields.phone')} value={contact?.phone} />
        <DetailRow label={t('fields.tags')}>
          {tags.length > 0
            ? tags.map((tag) => <Pill key={tag} tone="primary" label={tag} />)
            : undefined}
        </DetailRow>
        {Boolean(leadId) && <SourceLeadRow leadId={leadId} />}
        <DetailRow label={t('detail.created')} value={formatDate(createdAt)} />
      </ListGroup>
      <CustomFieldRows entity="opportunities" record={opportunity} />
    </>
  );
}
