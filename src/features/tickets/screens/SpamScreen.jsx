import Inbox from 'lucide-react-native/icons/inbox';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import {
  Button,
  EmptyState,
  ListGroup,
  ListItem,
  RecordList,
  Screen,
  TabPager,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useRecordList } from '../../../sync/useRecordList';
import { formatDate } from '../../../utils/dates';
import { insertDomainBreaks } from '../../../utils/lineBreaks';
import { HeldMailRow } from '../../inboxes/components/HeldMailRow';
import { HeldMailSheet } from '../../inboxes/components/HeldMailSheet';
import { useSpamRelease } from '../useSpamRelease';

function SpamMailList() {
  const { t } = useTranslation('tickets');
  const list = useRecordList('held-mails', { mailbox: 'support' });
  const { deleteRecord } = useRecordEdits();
  const { showSheet } = useDialogs();
  const { showSuccess } = useFeedback();
  const offlineReason = useOfflineReason();
  const releaseSpam = useSpamRelease();

  const [reviewMail] = useAction(async (heldMail) => {
    const decision = await showSheet(HeldMailSheet, {
      title: heldMail.subject || t('inboxes:held.noSubject'),
      subtitle: heldMail.address ?? heldMail.name,
      releaseButton: { icon: Inbox, label: t('spam.release') },
      heldMail,
      offlineReason,
    });
    if (decision === 'release') {
      await releaseSpam(heldMail.id);
    } else if (decision === 'delete') {
      await deleteRecord('held-mails', heldMail);
      showSuccess(t('inboxes:held.deleted'));
    }
  });

  return (
    <RecordList
      list={list}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t('spam.emptyTitle')}
          message={t('spam.emptyMessage')}
        />
      }
      renderItem={({ item }) => <HeldMailRow heldMail={item} onPress={reviewMail} />}
    />
  );
}

function BlockedSenderList() {
  const { t } = useTranslation('tickets');
  const list = useRecordList('blocked-senders');
  const canEdit = usePermission('tickets.edit');
  const { deleteRecord } = useRecordEdits();
  const { showSuccess } = useFeedback();

  const [unblockSender] = useAction(async (sender) => {
    await deleteRecord('blocked-senders', sender);
    showSuccess(t('blocked.unblocked'));
  });

  return (
    <RecordList
      list={list}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t('blocked.emptyTitle')}
          message={t('blocked.emptyMessage')}
        />
      }
      renderItem={({ item }) => (
        <ListGroup>
          <ListItem
            title={insertDomainBreaks(item.address)}
            description={t('blocked.since', { date: formatDate(item.createdAt) })}
            control={
              canEdit && (
                <Button
                  variant="text"
                  size="compact"
                  label={t('blocked.unblock')}
                  onPress={() => unblockSender(item)}
                />
              )
            }
          />
        </ListGroup>
      )}
    />
  );
}

export function SpamScreen() {
  const { t } = useTranslation('tickets');
  const [tabKey, setTabKey] = useState('mail');
  const tabs = [
    { key: 'mail', label: t('spam.mailTab') },
    { key: 'senders', label: t('blocked.title') },
  ];

  return (
    <Screen title={t('spam.title')} subtitle={t('spam.retention')}>
      <TabPager
        tabs={tabs}
        selectedKey={tabKey}
        onSelect={setTabKey}
        renderPage={({ key }) => (key === 'mail' ? <SpamMailList /> : <BlockedSenderList />)}
      />
    </Screen>
  );
}
