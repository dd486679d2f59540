import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  IconTile,
  radii,
  Row,
  spacing,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatAge, formatTimeAgo } from '../../../utils/dates';
import { getKindAppearance, getKindLabel } from '../notificationKinds';

/** @param {{ notification: import('../../../api/schema').components['schemas']['Notification'] }} props */
export function NotificationRow({ notification, onOpen }) {
  const { t } = useTranslation('notifications');
  const { colors } = useTheme();
  const { kind, title, read, createdAt } = notification;
  const { icon, tone } = getKindAppearance(kind);
  const label = [!read && t('unread'), getKindLabel(kind), title, formatTimeAgo(createdAt)]
    .filter(Boolean)
    .join(', ');

  return (
    <Card aria-label={label} onPress={() => onOpen(notification)} style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} tone={read ? 'neutral' : tone} size={40} />
        <Column fill>
          <Typography variant="label" color="textTertiary">
            {getKindLabel(kind)}
          </Typography>
          <Typography
            variant={read ? 'body' : 'bodyStrong'}
            color={read ? 'textSecondary' : 'textPrimary'}
            numberOfLines={2}
          >
            {title}
          </Typography>
        </Column>
        <Column gap="sm" style={styles.status}>
          <Typography variant="caption" color="textTertiary">
            {formatAge(createdAt)}
          </Typography>
          {!read && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  status: { alignItems: 'flex-end' },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill },
});
