import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { CompanyLinkRow } from '../../../core/companies/CompanyLinkRow';
import { DetailFallbackScreen } from '../../../core/recordDetail/DetailFallbackScreen';
import { DetailSections } from '../../../core/recordDetail/DetailSections';
import { DetailTabs } from '../../../core/recordDetail/DetailTabs';
import { QuickActions } from '../../../core/recordDetail/QuickActions';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import * as ROUTES from '../../../core/routes';
import { Avatar, Button, ListGroup, ListItem, Screen, ScrollContent } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { OpportunityFields } from '../components/OpportunityFields';
import { OpportunitySummary } from '../components/OpportunitySummary';
import { OpportunityTimeline } from '../components/OpportunityTimeline';
import { OutcomeButtons } from '../components/OutcomeButtons';
import { ParticipantRow } from '../components/ParticipantRow';
import { StageHistory } from '../components/StageHistory';
import { StageProgress } from '../components/StageProgress';
import { useOpportunityMenu } from '../useOpportunityMenu';
import { useProgressActions } from '../useProgressActions';

function StatusButtons({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const { markWon, markLost, reopenOpportunity } = useProgressActions(opportunity);

  if (opportunity.status === 'open') {
    return <OutcomeButtons onMarkWon={markWon} onMarkLost={markLost} />;
  }
  return (
    <Button
      variant="tonal"
      icon={RotateCcw}
      label={t('commands.reopen')}
      onPress={reopenOpportunity}
    />
  );
}

function OpportunityDetail({ opportunity, onRefresh }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const menuAction = useOpportunityMenu(opportunity);
  const { record: contact } = useRecord('contacts', opportunity.contactId);
  const { record: company } = useRecord('companies', opportunity.companyId);
  const contactName = contact?.name ?? opportunity.contactName ?? t('fields.contactId');
  const editAction = {
    icon: Pencil,
    label: t('editor.editTitle'),
    onPress: () => navigation.navigate(ROUTES.OPPORTUNITY_FORM, { id: opportunity.id }),
  };

  return (
    <Screen actions={[editAction, menuAction]} footer={<StatusButtons opportunity={opportunity} />}>
      <ScrollContent gap="md" onRefresh={onRefresh}>
        <OpportunitySummary opportunity={opportunity} />
        <RejectionNotice recordId={opportunity.id} />
        <ListGroup>
          <StageProgress opportunity={opportunity} />
          <ListItem
            leading={<Avatar name={contactName} size={36} />}
            title={contactName}
            details={[contact?.phone || contact?.email].filter(Boolean)}
            onPress={() =>
              navigation.navigate(ROUTES.CONTACT_DETAIL, { id: opportunity.contactId })
            }
          />
          {(opportunity.participants ?? [])
            .filter(({ contactId }) => contactId !== opportunity.contactId)
            .map((participant) => (
              <ParticipantRow
                key={participant.contactId}
                opportunity={opportunity}
                participant={participant}
              />
            ))}
          {company && <CompanyLinkRow company={company} />}
        </ListGroup>
        <QuickActions
          parentType="opportunity"
          parentId={opportunity.id}
          name={contactName}
          phone={contact?.phone}
          email={contact?.email}
        />
        <DetailSections parentType="opportunity" record={opportunity} />
        <DetailTabs
          parentType="opportunity"
          record={opportunity}
          timeline={<OpportunityTimeline opportunity={opportunity} />}
          details={<OpportunityFields opportunity={opportunity} contact={contact} />}
          extraTabs={[
            {
              key: 'history',
              label: t('detail.history'),
              content: <StageHistory opportunity={opportunity} />,
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}

export function OpportunityDetailScreen({ route }) {
  const query = useRecord('opportunities', route.params.id);

  if (!query.record) {
    return <DetailFallbackScreen recordId={route.params.id} query={query} />;
  }
  return <OpportunityDetail opportunity={query.record} onRefresh={query.refresh} />;
}
