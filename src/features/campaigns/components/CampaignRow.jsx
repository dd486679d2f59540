import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  Column,
  Divider,
  layoutStyles,
  Row,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { formatNumber, formatRate } from '../../../utils/numbers';
import { describeDelivery, describeSubject } from '../campaignPresentation';
import { CampaignStatePill } from './CampaignStatePill';
import { MetricRow } from './MetricRow';
import { SendProgress } from './SendProgress';

function ResultSummary({ campaign }) {
  const { t } = useTranslation('campaigns');
  const metrics = [
    { label: t('stats.delivered'), value: formatNumber(campaign.stats.delivered) },
    { label: t('stats.opened'), value: formatRate(campaign.openRate) },
    { label: t('stats.clicked'), value: formatRate(campaign.clickRate) },
  ];

  return (
    <>
      <Divider />
      {campaign.state === 'sending' ? (
        <SendProgress campaign={campaign} />
      ) : (
        <MetricRow metrics={metrics} />
      )}
    </>
  );
}

export const CampaignRow = memo(function CampaignRow({ campaign }) {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate(ROUTES.CAMPAIGN_DETAIL, { id: campaign.id })}>
      <Column gap="xs">
        <Row>
          <Typography variant="bodyStrong" numberOfLines={2} style={layoutStyles.fill}>
            {campaign.name}
          </Typography>
          <CampaignStatePill campaign={campaign} />
        </Row>
        <Typography variant="label" color="textSecondary" numberOfLines={1}>
          {describeSubject(campaign.subject)}
        </Typography>
        <Row>
          <Typography
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {describeDelivery(campaign)}
          </Typography>
          <SyncMarker record={campaign} />
        </Row>
      </Column>
      {Boolean(campaign.startedAt) && <ResultSummary campaign={campaign} />}
    </Card>
  );
});
