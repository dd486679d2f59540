import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  Column,
  RecordFallbackScreen,
  RecordHeading,
  Screen,
  ScrollContent,
  spacing,
  useAction,
  useTheme,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useRecord } from '../../../sync/useRecord';
import { formatTimeAgo, toCalendarDate } from '../../../utils/dates';
import { describeDelivery } from '../campaignPresentation';
import { CampaignFooter, STATES_WITH_FOOTER } from '../components/CampaignFooter';
import { CampaignPauseNotice } from '../components/CampaignPauseNotice';
import { CampaignPlan } from '../components/CampaignPlan';
import { CampaignResults } from '../components/CampaignResults';
import { CampaignStatePill } from '../components/CampaignStatePill';
import { useCampaignMenu } from '../useCampaignMenu';

function CampaignDetail({ campaign, onRefresh }) {
  const { t } = useTranslation('campaigns');
  const { colors } = useTheme();
  const { files } = usePlatform();
  const canEdit = usePermission('marketing.edit');
  const menuAction = useCampaignMenu(campaign);
  const resultsRef = useRef(null);
  const [shareResults] = useAction(() =>
    files.shareViewImage(resultsRef, `${t('results.fileName')} ${toCalendarDate(new Date())}.png`),
  );
  const hasStarted = Boolean(campaign.startedAt);
  const subtitle = hasStarted
    ? describeDelivery(campaign)
    : t('plan.updated', { age: formatTimeAgo(campaign.updatedAt) });

  return (
    <Screen
      title={t('campaign')}
      actions={[
        hasStarted && { icon: Share, label: t('results.share'), onPress: shareResults },
        canEdit && menuAction,
      ]}
      footer={
        canEdit &&
        STATES_WITH_FOOTER.includes(campaign.state) && <CampaignFooter campaign={campaign} />
      }
    >
      <ScrollContent onRefresh={onRefresh} contentContainerStyle={styles.scrollContent}>
        <Column
          ref={resultsRef}
          collapsable={false}
          gap="md"
          style={[styles.content, { backgroundColor: colors.background }]}
        >
          <RecordHeading record={campaign} title={campaign.name} subtitle={subtitle}>
            <CampaignStatePill campaign={campaign} />
          </RecordHeading>
          <RejectionNotice recordId={campaign.id} />
          <ConflictNotice parentId={campaign.id} />
          {campaign.state !== 'sent' && <CampaignPauseNotice />}
          {hasStarted ? (
            <CampaignResults campaign={campaign} />
          ) : (
            <CampaignPlan campaign={campaign} />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

export function CampaignDetailScreen({ route }) {
  const { t } = useTranslation('campaigns');
  const query = useRecord('campaigns', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('campaign')} query={query} />;
  }
  return <CampaignDetail campaign={query.record} onRefresh={query.refresh} />;
}

// The shared image needs the margins, so they belong to the captured view.
const styles = StyleSheet.create({
  scrollContent: { paddingHorizontal: 0, paddingTop: 0 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
