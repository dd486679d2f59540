import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Notice,
  RecordFallbackScreen,
  Screen,
  ScrollContent,
  spacing,
  TopTabs,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { QuickActions } from '../../activities/components/QuickActions';
import { Timeline } from '../../activities/components/Timeline';
import { RecordTasks } from '../../tasks/components/RecordTasks';
import { useOpenTaskCount } from '../../tasks/hooks';
import { LeadFieldRows } from '../components/LeadFieldRows';
import { LeadFooter } from '../components/LeadFooter';
import { LeadIdentity } from '../components/LeadIdentity';
import { LeadOpportunities } from '../components/LeadOpportunities';
import { RejectionNotice } from '../components/RejectionNotice';
import { ScoreCard } from '../components/ScoreCard';
import { StatusSteps } from '../components/StatusSteps';
import { getLeadName } from '../leadPresentation';
import { useLeadActions } from '../useLeadActions';
import { useLeadDetailHeader } from '../useLeadDetailHeader';

function LeadTabs({ lead, leadActions }) {
  const { t } = useTranslation('leads');
  const [selectedKey, setSelectedKey] = useState('timeline');
  const tabs = [
    { key: 'timeline', label: t('detail.timeline') },
    { key: 'details', label: t('detail.details') },
    { key: 'tasks', label: t('detail.tasks'), count: useOpenTaskCount(lead.id) },
  ];

  return (
    <>
      <TopTabs
        tabs={tabs}
        selectedKey={selectedKey}
        onSelect={setSelectedKey}
        style={styles.tabs}
      />
      {selectedKey === 'timeline' && <Timeline parentType="lead" parentId={lead.id} />}
      {selectedKey === 'details' && <LeadFieldRows lead={lead} leadActions={leadActions} />}
      {selectedKey === 'tasks' && <RecordTasks parentType="lead" parentId={lead.id} />}
    </>
  );
}

function LeadDetail({ lead, onRefresh }) {
  const { t } = useTranslation('leads');
  const leadActions = useLeadActions();
  const headerActions = useLeadDetailHeader(lead, leadActions);
  const isConverted = lead.status === 'converted';
  const hasFooter = leadActions.canEdit && !isConverted;

  return (
    <Screen
      actions={headerActions}
      footer={hasFooter && <LeadFooter lead={lead} leadActions={leadActions} />}
    >
      <ScrollContent gap="md" onRefresh={onRefresh}>
        <LeadIdentity lead={lead} />
        <RejectionNotice leadId={lead.id} />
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
        <ScoreCard lead={lead} />
        <LeadTabs lead={lead} leadActions={leadActions} />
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

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -spacing.lg },
});
