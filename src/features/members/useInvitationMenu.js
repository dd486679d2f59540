import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useDialogs, useFeedback } from '../../design-system';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { resendInvitation, revokeInvitation } from './api';
import { useOnlineOnlyActions } from './useOnlineOnlyActions';

/** Returns a function that opens the admin's actions for an invitation. */
export function useInvitationMenu({ id, email, invitedByName }) {
  const { t } = useTranslation('members');
  const { api, requestSync } = useWorkspaceSync();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const showActions = useOnlineOnlyActions();

  async function handleResend() {
    await resendInvitation(api, id);
    showSuccess(t('invite.sent', { email }));
    requestSync();
  }

  async function handleRevoke() {
    const isConfirmed = await confirmAction({
      title: t('invitation.revokeTitle'),
      message: t('invitation.revokeMessage', { email }),
      confirmLabel: t('invitation.revokeConfirm'),
    });
    if (isConfirmed) {
      await revokeInvitation(api, id);
      showSuccess(t('invitation.revoked'));
      requestSync();
    }
  }

  return () =>
    showActions({
      title: email,
      subtitle: t('invitation.invitedBy', { name: invitedByName }),
      actions: [
        { label: t('invitation.resend'), icon: Send, onPress: handleResend },
        { label: t('invitation.revoke'), icon: MailX, tone: 'danger', onPress: handleRevoke },
      ],
    });
}
