import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  ListGroup,
  ListItem,
  Notice,
  Row,
  StatTile,
  Typography,
} from '../../../design-system';
import { formatRate } from '../../../utils/numbers';
import { APPEARANCE_BY_STAT } from '../campaignPresentation';
import { EmailPreviewItem } from './EmailPreviewItem';
import { FunnelCard } from './FunnelCard';
import { SendProgress } from './SendProgress';
import { WaitingNotice } from './WaitingNotice';

/** @param {{ campaign: import('../campaignPresentation').Campaign }} props */
export function CampaignResults({ campaign }) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();
  const { id, state, stats, skippedCount, failedCount } = campaign;
  const { hardBouncedCount = 0, complainedCount = 0 } = campaign;
  const isThrottled = Boolean(campaign.throttledRate ?? campaign.nextAttemptAt);

  const openRecipients = (stat) => navigation.navigate(ROUTES.CAMPAIGN_RECIPIENTS, { id, stat });
  const getStatProps = (stat) => ({
    ...APPEARANCE_BY_STAT[stat],
    onPress: () => openRecipients(stat),
  });

  return (
    <>
      {state === 'sending' && (
        <Card gap="sm">
          <SendProgress campaign={campaign} />
          <Typography variant="caption" color="textTertiary">
            {t(isThrottled ? 'progress.throttled' : 'progress.hint')}
          </Typography>
        </Card>
      )}
      {state === 'sending' && campaign.waitingCount > 0 && <WaitingNotice campaign={campaign} />}
      {state === 'paused' && (
        <Card>
          <SendProgress campaign={campaign} />
        </Card>
      )}
      {state === 'failed' && (
        <Notice
          {...APPEARANCE_BY_STAT.failed}
          title={t('failure.title', { count: failedCount })}
          message={t('failure.message')}
          action={{ label: t('failure.view'), onPress: () => openRecipients('failed') }}
        />
      )}
      <Row gap="md" align="stretch">
        <StatTile
          {...getStatProps('opened')}
          label={t('rates.openRate')}
          value={formatRate(campaign.openRate)}
        />
        <StatTile
          {...getStatProps('clicked')}
          label={t('rates.clickRate')}
          value={formatRate(campaign.clickRate)}
        />
      </Row>
      <FunnelCard stats={stats} onOpenStat={openRecipients} />
      <ListGroup>
        <ListItem
          {...getStatProps('hardBounced')}
          title={t('results.hardBounced', { count: hardBouncedCount })}
          description={t('results.hardBouncedHint')}
        />
        <ListItem
          {...getStatProps('softBounced')}
          title={t('results.softBounced', { count: stats.bounced - hardBouncedCount })}
          description={t('results.softBouncedHint')}
        />
        {complainedCount > 0 && (
          <ListItem
            {...getStatProps('complained')}
            title={t('results.complained', { count: complainedCount })}
            description={t('results.complainedHint')}
          />
        )}
        <ListItem
          {...getStatProps('unsubscribed')}
          title={t('results.unsubscribed', { count: stats.unsubscribed })}
          description={
            stats.delivered > 0 &&
            t('results.unsubscribedHint', {
              rate: formatRate(stats.unsubscribed / stats.delivered),
            })
          }
        />
        {skippedCount > 0 && (
          <ListItem
            {...getStatProps('skipped')}
            title={t('results.skipped', { count: skippedCount })}
            description={t('results.skippedHint')}
          />
        )}
        <EmailPreviewItem campaign={campaign} />
      </ListGroup>
    </>
  );
}
