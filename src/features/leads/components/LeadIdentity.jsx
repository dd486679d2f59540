import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import {
  Avatar,
  Column,
  getTitleVariant,
  Row,
  SyncMarker,
  Typography,
  ValueText,
} from '../../../design-system';
import { preventLineBreaks } from '../../../utils/lineBreaks';
import { abbreviateName } from '../../../utils/names';
import { getLeadName, getLeadSubtitle } from '../leadPresentation';

export function LeadIdentity({ lead }) {
  const { t } = useTranslation('leads');
  const owner = useMember(lead.ownerId);
  const name = getLeadName(lead);
  const ownerText = owner
    ? t('detail.owner', { name: abbreviateName(owner.displayName) })
    : t('unassigned');

  return (
    <Row gap="md">
      <Avatar name={name} size={60} />
      <Column fill>
        <ValueText role="heading" variant={getTitleVariant(name)} value={name} />
        <Typography variant="label" color="textSecondary">
          {[lead.jobTitle, getLeadSubtitle(lead), preventLineBreaks(ownerText)]
            .filter(Boolean)
            .join(' · ')}
        </Typography>
        <SyncMarker record={lead} />
      </Column>
    </Row>
  );
}
