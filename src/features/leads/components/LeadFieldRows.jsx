import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { PersonDetails } from '../../../core/people/PersonDetails';
import { TagsRow } from '../../../core/recordDetail/TagsRow';
import { Column, DetailRow, ListGroup } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { formatDateTime } from '../../../utils/dates';
import { CustomFieldRows } from '../../customFields/components/CustomFieldRows';
import { getLeadName } from '../leadPresentation';

export function LeadFieldRows({ lead, leadActions: { canAssign, assignLeads } }) {
  const { t } = useTranslation('leads');
  const owner = useMember(lead.ownerId);
  const captureSource = useCachedRecord('capture-sources', lead.sourceRef);
  const sourceText = [t(`sources.${lead.source}`), captureSource?.name].filter(Boolean).join(' · ');

  return (
    <Column gap="md">
      <PersonDetails parentType="lead" person={lead} name={getLeadName(lead)} />
      <ListGroup>
        <DetailRow
          label={t('fields.ownerId')}
          value={owner?.displayName ?? t('unassigned')}
          onPress={canAssign ? () => assignLeads([lead]) : undefined}
        />
        <DetailRow label={t('fields.source')} value={sourceText} />
        <TagsRow tags={lead.tags} />
        <DetailRow label={t('fields.createdAt')} value={formatDateTime(lead.createdAt)} />
        {Boolean(lead.convertedAt) && (
          <DetailRow label={t('fields.convertedAt')} value={formatDateTime(lead.convertedAt)} />
        )}
      </ListGroup>
      <CustomFieldRows entity="leads" record={lead} />
    </Column>
  );
}
