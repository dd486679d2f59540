import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  Pill,
  Row,
  spacing,
  Typography,
  useAction,
  useCopyText,
  ValueText,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useIsOffline } from '../../../sync/syncHooks';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { formatTimeAgo } from '../../../utils/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useForwardingTest } from '../hooks';
import { getRouteStatus } from '../routeStatus';

const APPEARANCE_BY_STATUS = {
  requested: { tone: 'warning', icon: Clock },
  testing: { tone: 'info', icon: Clock },
  missing: { tone: 'danger', icon: CircleAlert },
  verified: { tone: 'success', icon: Check },
};

function Confirmation({ route: { confirmationCode, confirmationUrl } }) {
  const { t } = useTranslation('inboxes');
  const { links } = usePlatform();
  const copyText = useCopyText();
  const [openLink] = useAction(() => links.openUrl(confirmationUrl));

  return (
    <>
      {Boolean(confirmationCode) && (
        <Row>
          <Column fill>
            <Typography variant="caption" color="textTertiary">
              {t('forwarding.code')}
            </Typography>
            <ValueText variant="title" value={confirmationCode} />
          </Column>
          <IconButton
            icon={Copy}
            iconSize={20}
            color="primary"
            label={t('forwarding.copyCode')}
            onPress={() => copyText(confirmationCode)}
          />
        </Row>
      )}
      {Boolean(confirmationUrl) && (
        <Button
          variant="tonal"
          icon={ExternalLink}
          label={t('forwarding.openLink')}
          onPress={openLink}
        />
      )}
    </>
  );
}

export function RouteCard({ route }) {
  const { t } = useTranslation('inboxes');
  const isOffline = useIsOffline();
  const status = getRouteStatus(route, useCurrentTime());
  const [sendTest, isSending] = useForwardingTest();
  const confirmAndDelete = useRecordDeletion('forwarding-routes');
  const { address, verifiedAt } = route;

  function removeRoute() {
    return confirmAndDelete(route, {
      title: t('forwarding.removeTitle', { address }),
      message: t('forwarding.removeMessage'),
      confirmLabel: t('forwarding.remove'),
      successMessage: t('forwarding.removed'),
    });
  }

  return (
    <Card gap="sm" style={styles.card}>
      <Row wrap justify="space-between">
        <ValueText variant="bodyStrong" value={address} style={styles.address} />
        <Pill label={t(`forwarding.statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />
      </Row>
      <Typography variant="caption" color="textTertiary">
        {t(`forwarding.advice.${status}`, { age: verifiedAt && formatTimeAgo(verifiedAt) })}
      </Typography>
      <Confirmation route={route} />
      <Column style={styles.actions}>
        <Divider />
        <Row justify="space-between" style={styles.buttons}>
          <Button
            variant="text"
            size="compact"
            label={t(status === 'requested' ? 'forwarding.testConfirm' : 'forwarding.testAgain')}
            disabled={isOffline}
            isLoading={isSending}
            onPress={() => sendTest(route)}
          />
          <Button
            variant="text"
            size="compact"
            tone="neutral"
            label={t('forwarding.remove')}
            aria-label={t('actions.remove', { name: address })}
            onPress={removeRoute}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  address: { maxWidth: '100%' },
  actions: { marginTop: spacing.xs },
  buttons: { marginHorizontal: -spacing.md },
});
