import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  layoutStyles,
  ListGroup,
  ListItem,
  QueryContent,
  Row,
  ScrollContent,
  SectionTitle,
  spacing,
  Typography,
} from '../../../design-system';
import { formatDate } from '../../../utils/dates';
import { formatRate } from '../../../utils/numbers';
import { APPEARANCE_BY_STATE } from '../campaignPresentation';
import { useMarketingDashboard } from '../hooks';
import { FunnelCard } from './FunnelCard';
import { MarketingHero } from './MarketingHero';
import { VisitMetrics } from './VisitMetrics';

function LandingPagesCard({ totals, onPress }) {
  const { t } = useTranslation('campaigns');

  return (
    <Card onPress={onPress}>
      <Row>
        <Typography variant="heading" style={layoutStyles.fill}>
          {t('dashboard.landingPages')}
        </Typography>
        <Typography variant="labelStrong" color={onPress ? 'primary' : 'textSecondary'}>
          {t('dashboard.published', { count: totals.publishedCount })}
        </Typography>
      </Row>
      <VisitMetrics totals={totals} variant="amountLarge" />
    </Card>
  );
}

function RecentCampaignItem({ campaign: { id, name, state, startedAt, openRate } }) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();

  return (
    <ListItem
      {...APPEARANCE_BY_STATE[state]}
      title={name}
      description={t('dashboard.campaignSummary', {
        state: t(`campaignStates.${state}`),
        date: formatDate(startedAt),
        rate: formatRate(openRate ?? 0),
      })}
      onPress={() => navigation.navigate(ROUTES.CAMPAIGN_DETAIL, { id })}
    />
  );
}

function CampaignLinks({ dashboard: { scheduledCount, draftCount, recentCampaigns } }) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();
  const canEdit = usePermission('marketing.edit');
  const unsentCounts = [
    { state: 'scheduled', count: scheduledCount },
    { state: 'draft', count: draftCount },
  ].filter(({ count }) => count > 0);

  return (
    <>
      <SectionTitle
        title={t('title')}
        action={{
          label: t('dashboard.allCampaigns'),
          onPress: () => navigation.push(ROUTES.CAMPAIGNS),
        }}
      />
      <ListGroup>
        {unsentCounts.map(({ state, count }) => (
          <ListItem
            key={state}
            {...APPEARANCE_BY_STATE[state]}
            title={t(`dashboard.${state}`, { count })}
            onPress={() => navigation.push(ROUTES.CAMPAIGNS, { filters: { state } })}
          />
        ))}
        {recentCampaigns.map((campaign) => (
          <RecentCampaignItem key={campaign.id} campaign={campaign} />
        ))}
        {unsentCounts.length + recentCampaigns.length === 0 && (
          <ListItem
            icon={Megaphone}
            title={t(canEdit ? 'add' : 'empty.all.title')}
            description={t('empty.all.message')}
            onPress={canEdit ? () => navigation.navigate(ROUTES.CAMPAIGN_FORM) : undefined}
          />
        )}
      </ListGroup>
    </>
  );
}

/** Every role sees the totals. Only a role that reads marketing gets the links behind them. */
export function MarketingTab({ header }) {
  const navigation = useNavigation();
  const canRead = usePermission('marketing.read');
  const query = useMarketingDashboard();
  const buildLinkHandler = (screenName, params) =>
    canRead ? () => navigation.push(screenName, params) : undefined;
  // The report's default period is the dashboard's, so its rows are the campaigns in the totals.
  const openReport = buildLinkHandler(ROUTES.REPORT, { name: 'campaign-performance' });

  return (
    <ScrollContent gap="md" onRefresh={query.refresh} contentContainerStyle={styles.content}>
      {header}
      <QueryContent query={query}>
        {(dashboard) => (
          <>
            <MarketingHero dashboard={dashboard} onPress={openReport} />
            {dashboard.stats.sent > 0 && (
              <FunnelCard stats={dashboard.stats} onOpenStat={openReport} />
            )}
            <LandingPagesCard
              totals={dashboard.landingPages}
              onPress={buildLinkHandler(ROUTES.LANDING_PAGES, { tabKey: 'published' })}
            />
            {canRead && <CampaignLinks dashboard={dashboard} />}
          </>
        )}
      </QueryContent>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
