import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { canEditParent } from '../../../core/timeline/activityPermissions';
import {
  Button,
  Column,
  layoutStyles,
  Row,
  spacing,
  Typography,
  useAction,
  useTheme,
} from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { retryMessage } from '../api';
import { getDeliveryState, listDeliveryProblems } from '../deliveryPresentation';

const APPEARANCE_BY_STATE = {
  queued: { icon: Clock, color: 'textTertiary' },
  delayed: { icon: Clock, color: 'warning' },
  sent: { icon: Check, color: 'textTertiary' },
  partlySent: { icon: CircleAlert, color: 'danger', canRetry: true },
  failed: { icon: CircleAlert, color: 'danger', canRetry: true },
  cancelled: { icon: Ban, color: 'textTertiary' },
};

function RetryButton({ messageId }) {
  const { t } = useTranslation();
  const { api, requestSync } = useWorkspaceSync();
  const offlineReason = useOfflineReason();
  const [retryDelivery, isRetrying] = useAction(async () => {
    // A corrected email address can still be in the outbox.
    await requestSync();
    await retryMessage(api, messageId);
    await requestSync();
  });

  return (
    <Button
      variant="text"
      size="compact"
      tone="danger"
      label={t(offlineReason ? 'messages:delivery.retryOnline' : 'actions.retry')}
      disabled={Boolean(offlineReason)}
      isLoading={isRetrying}
      onPress={retryDelivery}
      style={styles.retryButton}
    />
  );
}

/**
 * The state of an outgoing email, with Retry after a failure. Renders nothing for other records.
 * @param {object} props
 * @param {object} props.activity An activity, or a ticket message.
 * @param {string} [props.detail] Follows the state, such as the author and time.
 * @param {'left' | 'right'} [props.align]
 */
export function EmailDeliveryStatus({ activity, detail, align = 'left' }) {
  const { t } = useTranslation('messages');
  const { colors } = useTheme();
  const profile = useProfile();
  const { id, parentType = 'ticket' } = activity;
  const state = getDeliveryState(activity);
  if (!state) {
    return null;
  }

  const { icon: Icon, color, canRetry } = APPEARANCE_BY_STATE[state];
  return (
    <Column style={styles.status}>
      <Row gap="xs" justify={align === 'right' ? 'flex-end' : undefined}>
        <Icon size={14} color={colors[color]} />
        <Typography variant="caption" color={color} style={layoutStyles.shrink}>
          {[t(`delivery.${state}`), detail].filter(Boolean).join(' · ')}
        </Typography>
        {canRetry && canEditParent(profile, parentType) && <RetryButton messageId={id} />}
      </Row>
      {listDeliveryProblems(activity).map((problem) => (
        <Typography
          key={problem}
          variant="caption"
          color="textTertiary"
          align={align}
          numberOfLines={3}
        >
          {problem}
        </Typography>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch' },
  retryButton: { paddingHorizontal: spacing.sm, marginVertical: -spacing.sm },
});
