import { useTranslation } from 'react-i18next';
import { useAction, useFeedback } from '../../design-system';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { releaseHeldMail } from '../inboxes/api';

/** Returns `releaseSpam(heldMailId)`, which makes the mail a ticket and unblocks its sender. */
export function useSpamRelease() {
  const { t } = useTranslation('tickets');
  const { api, requestSync } = useWorkspaceSync();
  const { showSuccess } = useFeedback();

  const [releaseSpam] = useAction(async (heldMailId) => {
    // The spam report can still be in the outbox.
    await requestSync();
    await releaseHeldMail(api, heldMailId);
    await requestSync();
    showSuccess(t('spam.released'));
  });
  return releaseSpam;
}
