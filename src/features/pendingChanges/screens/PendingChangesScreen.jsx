import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, RecordList, Screen, useAction } from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useIsOffline, useSyncError, useWorkspaceSync } from '../../../sync/syncHooks';
import { ChangeCard } from '../components/ChangeCard';
import { OtherOutboxNotices } from '../components/OtherOutboxNotices';
import { useChangeRows, useOtherOutboxes } from '../hooks';

function SyncButton() {
  const { t } = useTranslation('pendingChanges');
  const { requestSync, status } = useWorkspaceSync();
  const [syncNow, isSyncing] = useAction(async () => {
    await requestSync();
    const { error } = status.getState();
    if (error) {
      throw error;
    }
  });

  return <Button label={t('syncNow')} icon={RefreshCw} isLoading={isSyncing} onPress={syncNow} />;
}

export function PendingChangesScreen() {
  const { t } = useTranslation('pendingChanges');
  const { requestSync } = useWorkspaceSync();
  const isOffline = useIsOffline();
  const syncError = useSyncError();
  const rows = useChangeRows();
  const otherOutboxes = useOtherOutboxes();

  const hasNotices = isOffline || Boolean(syncError) || otherOutboxes.length > 0;
  const notices = hasNotices && (
    <>
      {isOffline && <Notice icon={ShieldCheck} message={t('offlineNotice')} />}
      {syncError && !isOffline && (
        <Notice tone="warning" icon={CloudAlert} message={getErrorMessage(syncError)} />
      )}
      <OtherOutboxNotices outboxes={otherOutboxes} />
    </>
  );
  const emptyState = (
    <>
      <OtherOutboxNotices outboxes={otherOutboxes} />
      <EmptyState
        icon={CloudCheck}
        tone="success"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={rows.length > 0 && t('count', { count: rows.length })}
      footer={rows.some((row) => row.status === 'pending') && <SyncButton />}
    >
      <RecordList
        list={{ records: rows, refresh: requestSync }}
        header={notices}
        emptyState={emptyState}
        renderItem={({ item: row }) => (
          <ChangeCard item={row.item} status={row.status} otherRecordCount={row.otherRecordCount} />
        )}
      />
    </Screen>
  );
}
