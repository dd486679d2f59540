import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { useMember } from '../../../core/members/hooks';
import { Briefing } from '../../../core/recordDetail/Briefing';
import { DetailSections } from '../../../core/recordDetail/DetailSections';
import { DetailTabs } from '../../../core/recordDetail/DetailTabs';
import { QuickActions } from '../../../core/recordDetail/QuickActions';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import {
  Avatar,
  Column,
  getTitleVariant,
  RecordFallbackScreen,
  Row,
  Screen,
  ScrollContent,
  SyncMarker,
  Typography,
  ValueText,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { preventLineBreaks } from '../../../utils/lineBreaks';
import { abbreviateName } from '../../../utils/names';
import { CompanyFields } from '../components/CompanyFields';
import { CompanyMetrics } from '../components/CompanyMetrics';
import { CompanyTimeline } from '../components/CompanyTimeline';
import { useCompanyHeaderActions } from '../useCompanyHeaderActions';

function CompanyIdentity({ company }) {
  const { t } = useTranslation('companies');
  const owner = useMember(company.ownerId);
  const ownerText = owner ? t('owner', { name: abbreviateName(owner.displayName) }) : t('noOwner');

  return (
    <Row gap="md">
      <Avatar name={company.name} shape="square" size={60} />
      <Column fill>
        <ValueText role="heading" variant={getTitleVariant(company.name)} value={company.name} />
        <Typography variant="label" color="textSecondary">
          {[company.domain, preventLineBreaks(ownerText)].filter(Boolean).join(' · ')}
        </Typography>
        <SyncMarker record={company} />
      </Column>
    </Row>
  );
}

function CompanyDetail({ company, onRefresh }) {
  const headerActions = useCompanyHeaderActions(company);
  const canReadMetrics = usePermission('contacts.readSummary');
  const { id, name, phone, address } = company;

  return (
    <Screen actions={headerActions}>
      <ScrollContent gap="md" onRefresh={onRefresh}>
        <CompanyIdentity company={company} />
        <RejectionNotice recordId={id} />
        <QuickActions
          variant="location"
          parentType="company"
          parentId={id}
          name={name}
          phone={phone}
          address={address}
        />
        {canReadMetrics && <CompanyMetrics company={company} />}
        <Briefing parentType="company" record={company} />
        <DetailSections parentType="company" record={company} />
        <DetailTabs
          parentType="company"
          record={company}
          timeline={<CompanyTimeline company={company} />}
          details={<CompanyFields company={company} />}
        />
      </ScrollContent>
    </Screen>
  );
}

export function CompanyDetailScreen({ route }) {
  const query = useRecord('companies', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <CompanyDetail company={query.record} onRefresh={query.refresh} />;
}
