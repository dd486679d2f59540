import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { EmptyState, RecordList, Screen, Typography } from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { HeldMailRow } from '../components/HeldMailRow';
import { useHeldMailReview } from '../hooks';

export function HeldMailsScreen() {
  const { t } = useTranslation('inboxes');
  const list = useRecordList('held-mails', { mailbox: 'leads' });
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
