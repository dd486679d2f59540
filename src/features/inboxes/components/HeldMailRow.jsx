import { useTranslation } from 'react-i18next';
import { Card, layoutStyles, Pill, Row, Typography } from '../../../design-system';
import { formatAge } from '../../../utils/dates';

const TONE_BY_REASON = {
  auto_reply: 'warning',
  bulk: 'info',
  notification: 'neutral',
  suspected_spam: 'warning',
  blocked_sender: 'neutral',
  marked_spam: 'danger',
};

export function HeldMailRow({ heldMail, onPress }) {
  const { t } = useTranslation('inboxes');
  const { name, address, subject, excerpt, reason, createdAt } = heldMail;

  return (
    <Card gap="xs" onPress={() => onPress(heldMail)}>
      <Row>
        <Typography variant="bodyStrong" numberOfLines={1} style={layoutStyles.fill}>
          {name || address || t('held.unknownSender')}
        </Typography>
        <Typography variant="caption" color="textTertiary">
          {formatAge(createdAt)}
        </Typography>
      </Row>
      <Typography variant="label" numberOfLines={1}>
        {subject || t('held.noSubject')}
      </Typography>
      <Typography variant="caption" color="textTertiary" numberOfLines={2}>
        {excerpt.replace(/\s+/g, ' ') || t('held.noText')}
      </Typography>
      <Row>
        <Pill label={t(`held.reasons.${reason}`)} tone={TONE_BY_REASON[reason]} />
      </Row>
    </Card>
  );
}
