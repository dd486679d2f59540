import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MailX from 'lucide-react-native/icons/mail-x';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectionMark, useSelectableRow } from '../../../core/lists/selection/selectableRows';
import { useMember } from '../../../core/members/hooks';
import * as ROUTES from '../../../core/routes';
import {
  Avatar,
  Card,
  Column,
  layoutStyles,
  Pill,
  Row,
  spacing,
  SyncMarker,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatAge } from '../../../utils/dates';
import { abbreviateName } from '../../../utils/names';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useContactName } from '../hooks';
import { describeDueTime, formatTicketNumber, PRIORITY_TONES } from '../ticketPresentation';

const AVATAR_SIZE = 40;

function DueTime({ label, color, icon: Icon }) {
  const { colors } = useTheme();

  return (
    <Row gap="xs">
      <Icon size={13} color={colors[color]} />
      <Typography variant={color === 'textTertiary' ? 'caption' : 'captionStrong'} color={color}>
        {label}
      </Typography>
    </Row>
  );
}

function ConversationLine({ ticket: { lastMessage, isUnread, assigneeId } }) {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const assignee = useMember(assigneeId);
  const excerpt = lastMessage?.excerpt.replace(/\s+/g, ' ').trim() || t('thread.noText');

  return (
    <Row>
      {isUnread && (
        <View
          role="img"
          aria-label={t('list.unread')}
          style={[styles.unreadDot, { backgroundColor: colors.primary }]}
        />
      )}
      <Typography
        variant={isUnread ? 'labelStrong' : 'label'}
        color={isUnread ? 'textPrimary' : 'textTertiary'}
        numberOfLines={1}
        style={layoutStyles.fill}
      >
        {t(`list.lastMessage.${lastMessage?.direction ?? 'none'}`, { excerpt })}
      </Typography>
      <Pill
        icon={UserRound}
        label={assignee ? abbreviateName(assignee.displayName) : t('list.noAssignee')}
        style={styles.assignee}
      />
    </Row>
  );
}

/** `showsStatus` is for a list that mixes statuses. */
export const TicketRow = memo(function TicketRow({ ticket, showsStatus, ...rowProps }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const contactName = useContactName(ticket);
  const { id, subject, status, priority, type, createdAt } = ticket;
  const details = [formatTicketNumber(ticket), showsStatus && t(`statuses.${status}`)];
  const { isSelecting, isSelected } = rowProps;
  const { pressProps, cardStyle } = useSelectableRow(ticket, rowProps, () =>
    navigation.push(ROUTES.TICKET_DETAIL, { id }),
  );

  return (
    <Card gap="sm" {...pressProps} style={[styles.card, cardStyle]}>
      <Row gap="md">
        {isSelecting ? (
          <SelectionMark isSelected={isSelected} size={AVATAR_SIZE} />
        ) : (
          <Avatar name={contactName} size={AVATAR_SIZE} />
        )}
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {subject}
          </Typography>
          <Row gap="xs">
            <Typography
              variant="caption"
              color="textTertiary"
              numberOfLines={1}
              style={layoutStyles.shrink}
            >
              {contactName}
            </Typography>
            {details.filter(Boolean).map((detail) => (
              <Typography key={detail} variant="caption" color="textTertiary" style={styles.detail}>
                {`· ${detail}`}
              </Typography>
            ))}
          </Row>
        </Column>
        {ticket.syncStatus ? (
          <SyncMarker record={ticket} />
        ) : (
          <Typography variant="caption" color="textTertiary">
            {formatAge(createdAt)}
          </Typography>
        )}
      </Row>
      <ConversationLine ticket={ticket} />
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Pill icon={Flag} tone={PRIORITY_TONES[priority]} label={t(`priorities.${priority}`)} />
          {ticket.hasFailedDelivery ? (
            <Pill icon={MailX} tone="danger" label={t('messages:delivery.failed')} />
          ) : (
            <Pill label={t(`types.${type}`)} />
          )}
        </Row>
        <DueTime {...describeDueTime(ticket, currentTime)} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.md },
  detail: { flexShrink: 0 },
  unreadDot: { width: 8, height: 8, borderRadius: 4 },
  assignee: { maxWidth: '45%' },
});
