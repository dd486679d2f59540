import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  layoutStyles,
  Pill,
  RecordList,
  Row,
  Screen,
  Typography,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { formatAge } from '../../../utils/dates';
import { useHeldMailReview } from '../hooks';

const TONE_BY_REASON = { auto_reply: 'warning', bulk: 'info', notification: 'neutral' };

function HeldMailRow({ heldMail, onPress }) {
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

export function HeldMailsScreen() {
  const { t } = useTranslation('inboxes');
  const list = useRecordList('held-mails');
  const reviewHeldMail = useHeldMailReview();

  return (
    <Screen title={t('held.title')}>
      <RecordList
        list={list}
        header={
          <Typography variant="label" color="textSecondary">
            {t('held.explanation')}
          </Typography>
        }
        emptyState={
          <EmptyState
            icon={MailCheck}
            title={t('held.emptyTitle')}
            message={t('held.emptyMessage')}
          />
        }
        renderItem={({ item }) => <HeldMailRow heldMail={item} onPress={reviewHeldMail} />}
      />
    </Screen>
  );
}
