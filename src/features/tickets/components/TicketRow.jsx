import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MailX from 'lucide-react-native/icons/mail-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SelectionMark, useSelectableRow } from '../../../core/lists/selection/selectableRows';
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
});
