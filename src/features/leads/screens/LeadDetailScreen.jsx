import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { DetailSections } from '../../../core/recordDetail/DetailSections';
import { DetailTabs } from '../../../core/recordDetail/DetailTabs';
import { QuickActions } from '../../../core/recordDetail/QuickActions';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import { Timeline } from '../../../core/timeline/Timeline';
import { Notice, RecordFallbackScreen, Screen, ScrollContent } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { LeadFieldRows } from '../components/LeadFieldRows';
import { LeadFooter } from '../components/LeadFooter';
import { LeadIdentity } from '../components/LeadIdentity';
import { LeadOpportunities } from '../components/LeadOpportunities';
import { ScoreCard } from '../components/ScoreCard';
import { StatusSteps } from '../components/StatusSteps';
import { getLeadName } from '../leadPresentation';
import { useLeadActions } from '../useLeadActions';
import { useLeadDetailHeader } from '../useLeadDetailHeader';

function LeadDetail({ lead, onRefresh }) {
  const { t } = useTranslation('leads');
  const leadActions = useLeadActions();
  const headerActions = useLeadDetailHeader(lead, leadActions);
  const isConverted = lead.status === 'converted';
  const hasFooter = leadActions.canEdit && !isConverted && !lead.erasedAt;

  return (
    <Screen
      actions={headerActions}
      footer={hasFooter && <LeadFooter lead={lead} leadActions={leadActions} />}
    >
      <ScrollContent gap="md" onRefresh={onRefresh}>
        <LeadIdentity lead={lead} />
        <RejectionNotice recordId={lead.id} />
        {lead.status === 'disqualified' ? (
          <Notice
            tone="neutral"
            icon={Ban}
            title={t('statuses.disqualified')}
            message={lead.disqualifyReason}
          />
        ) : (
          <StatusSteps lead={lead} leadActions={leadActions} />
        )}
        {isConverted && <LeadOpportunities leadId={lead.id} />}
        <QuickActions
          parentType="lead"
          parentId={lead.id}
          name={getLeadName(lead)}
          phone={lead.phone}
          email={lead.email}
        />
        <ScoreCard score={lead.score} scoreBreakdown={lead.scoreBreakdown} />
        <DetailSections parentType="lead" record={lead} />
        <DetailTabs
          parentType="lead"
          record={lead}
          timeline={<Timeline parentType="lead" parentId={lead.id} />}
          details={<LeadFieldRows lead={lead} leadActions={leadActions} />}
        />
      </ScrollContent>
    </Screen>
  );
}

export function LeadDetailScreen({ route }) {
  const query = useRecord('leads', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <LeadDetail lead={query.record} onRefresh={query.refresh} />;
}
