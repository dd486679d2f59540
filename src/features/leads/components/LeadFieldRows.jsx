import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { Column, DetailRow, ListGroup, Pill } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { formatDateTime } from '../../../utils/dates';
import { CustomFieldRows } from '../../customFields/components/CustomFieldRows';

export function LeadFieldRows({ lead, leadActions: { canAssign, assignLeads } }) {
  const { t } = useTranslation('leads');
  const owner = useMember(lead.ownerId);
  const captureSource = useCachedRecord('capture-sources', lead.sourceRef);
  const sourceText = [t(`sources.${lead.source}`), captureSource?.name].filter(Boolean).join(' · ');

  return (
    <Column gap="md">
      <ListGroup>
        <DetailRow label={t('fields.email')} value={lead.email} />
        <DetailRow label={t('fields.phone')} value={lead.phone} />
        <DetailRow label={t('fields.company')} value={lead.company} />
        <DetailRow
          label={t('fields.ownerId')}
          value={owner?.displayName ?? t('unassigned')}
          onPress={canAssign ? () => assignLeads([lead]) : undefined}
        />
        <DetailRow label={t('fields.source')} value={sourceText} />
        <DetailRow label={t('fields.tags')}>
          {lead.tags.length > 0
            ? lead.tags.map((tag) => <Pill key={tag} tone="primary" label={tag} />)
            : null}
        </DetailRow>
        <DetailRow label={t('fields.createdAt')} value={formatDateTime(lead.createdAt)} />
        {Boolean(lead.convertedAt) && (
          <DetailRow label={t('fields.convertedAt')} value={formatDateTime(lead.convertedAt)} />
        )}
      </ListGroup>
      <CustomFieldRows entity="leads" record={lead} />
    </Column>
  );
}
