import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordEdits, useWorkspaceSync } from '../../sync/syncHooks';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { releaseHeldMail, sendForwardingTest } from './api';
import { HeldMailSheet } from './components/HeldMailSheet';

/** Returns `[sendTest({ address, mailbox }), isSending]`. */
export function useForwardingTest() {
  const { t } = useTranslation('inboxes');
  const { api, cache } = useWorkspaceSync();
  const { showSuccess } = useFeedback();

  return useAction(async ({ address, mailbox }) => {
    const route = await sendForwardingTest(api, { address, mailbox });
    cache.storeFetchedRecords('forwarding-routes', [route]);
    showSuccess(t('forwarding.testSent'));
  });
}

/** Returns `reviewHeldMail(heldMail)`, which shows the mail and applies the user's decision. */
export function useHeldMailReview() {
  const { t } = useTranslation('inboxes');
  const { api, requestSync } = useWorkspaceSync();
  const { deleteRecord } = useRecordEdits();
  const offlineReason = useOfflineReason();
  const { showSheet } = useDialogs();
  const { showSuccess } = useFeedback();

  const [reviewHeldMail] = useAction(async (heldMail) => {
    const decision = await showSheet(HeldMailSheet, {
      title: heldMail.subject || t('held.noSubject'),
      subtitle: [heldMail.name, heldMail.address].filter(Boolean).join(' · '),
      heldMail,
      offlineReason,
    });

    if (decision === 'release') {
      await releaseHeldMail(api, heldMail.id);
      await requestSync();
      showSuccess(t('held.released'));
    } else if (decision === 'delete') {
      await deleteRecord('held-mails', heldMail);
      showSuccess(t('held.deleted'));
    }
  });
  return reviewHeldMail;
}
