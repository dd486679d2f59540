import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/ApiError';
import { useProfile } from '../../api/sessionHooks';
import { listRemainingSamples } from '../../core/content/layouts';
import { SampleTextNotice } from '../../core/content/SampleTextNotice';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useApi, useWorkspaceSync } from '../../sync/syncHooks';
import { useConfirmedRequest } from '../../sync/useConfirmedRequest';
import { useRecordRequest } from '../../sync/useRecordRequest';
import { formatDateTime } from '../../utils/dates';
import {
  countAudience,
  retryCampaign,
  sendCampaign,
  sendTestMessage,
  unscheduleCampaign,
} from './api';
import { listContentErrors } from './campaignForm';
import { EmailVerificationPrompt } from './components/EmailVerificationPrompt';
import { PostalAddressPrompt } from './components/PostalAddressPrompt';
import { countWaitingRecipients } from './segments';

const CONTENT_FIELDS = ['subject', 'body', 'segment'];

/** Each function asks for a missing detail, and resolves to true once the sender has it. */
function useSenderPrompts() {
  const { t } = useTranslation('campaigns');
  const { user, workspace } = useProfile();
  const { showSheet } = useDialogs();

  return {
    ensureEmailVerified: async () =>
      user.emailVerified ||
      showSheet(EmailVerificationPrompt, {
        title: t('verification.title'),
        subtitle: t('verification.message', { email: user.email }),
      }),
    ensurePostalAddress: async () =>
      Boolean(workspace.postalAddress) ||
      showSheet(PostalAddressPrompt, {
        title: t('postalAddress.title'),
        subtitle: t('postalAddress.message'),
      }),
  };
}

/** Returns `[sendTest({ subject, body }), isSending]`. */
export function useTestSend() {
  const { t } = useTranslation('campaigns');
  const api = useApi();
  const { showSuccess, showWarning } = useFeedback();
  const { ensureEmailVerified } = useSenderPrompts();

  return useAction(async (content) => {
    const [contentError] = listContentErrors(content);
    if (contentError) {
      showWarning(contentError.message);
    } else if (await ensureEmailVerified()) {
      const { email } = await sendTestMessage(api, content);
      showSuccess(t('test.sent', { email }));
    }
  });
}

/** Returns `confirmAndSend(campaign)`, which resolves to false when the user cancels. */
export function useConfirmedSend() {
  const { t } = useTranslation('campaigns');
  const { api, requestSync } = useWorkspaceSync();
  const sendConfirmedRequest = useConfirmedRequest('campaigns', CONTENT_FIELDS);
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const { ensureEmailVerified, ensurePostalAddress } = useSenderPrompts();

  async function fetchAudience(segment) {
    // Queued edits of people and suppressions change the audience.
    await requestSync();
    const audience = await countAudience(api, segment);
    if (audience.recipientCount === 0) {
      throw new ApiError({ code: 'NO_RECIPIENTS', message: 'segment matches no recipient' });
    }
    return audience;
  }

  return async function confirmAndSend(campaign) {
    const { name, subject, body, segment, scheduledAt } = campaign;
    const audience = await fetchAudience(segment);
    const count = audience.recipientCount;
    const waitingCount = countWaitingRecipients(audience, scheduledAt);
    const spreadsOverDays = waitingCount > 0 || undefined;
    const time = scheduledAt && formatDateTime(scheduledAt);
    const getText = (key) =>
      t(`${scheduledAt ? 'schedule' : 'send'}.${key}`, { name, count, time });

    const isConfirmed =
      (await ensureEmailVerified()) &&
      (await ensurePostalAddress()) &&
      (await confirmAction({
        title: getText('title'),
        message: spreadsOverDays
          ? t('limit.exceeded', { firstCount: count - waitingCount, count: waitingCount })
          : getText('message'),
        notice: <SampleTextNotice samples={listRemainingSamples('campaigns', [subject, body])} />,
        confirmLabel: getText('confirm'),
        tone: 'primary',
      }));
    if (!isConfirmed) {
      return false;
    }

    await sendConfirmedRequest(campaign, (_api, id, confirmation) =>
      sendCampaign(api, id, {
        ...confirmation,
        scheduledAt,
        spreadsOverDays,
        expectedRecipientCount: count,
      }),
    );
    showSuccess(getText('done'));
    return true;
  };
}

/** Returns the Button props of each action that changes the state of a saved campaign. */
export function useStateActions(campaign) {
  const { t } = useTranslation('campaigns');
  const { showSuccess } = useFeedback();
  const confirmAndSend = useConfirmedSend();
  const sendRecordRequest = useRecordRequest('campaigns');

  // A scheduled campaign can only be sent ahead of its time.
  const scheduledAt = campaign.state === 'draft' ? campaign.scheduledAt : null;
  const [startSend, isSending] = useAction(() => confirmAndSend({ ...campaign, scheduledAt }));
  const [cancelSchedule, isUnscheduling] = useAction(async () => {
    await sendRecordRequest(campaign.id, unscheduleCampaign);
    showSuccess(t('unschedule.done'));
  });
  const [retrySend, isRetrying] = useAction(async () => {
    await sendRecordRequest(campaign.id, retryCampaign);
    showSuccess(t('send.done'));
  });

  return {
    sendAction: {
      label: t(scheduledAt ? 'schedule.action' : 'send.action'),
      onPress: startSend,
      isLoading: isSending,
    },
    unscheduleAction: {
      label: t('unschedule.action'),
      onPress: cancelSchedule,
      isLoading: isUnscheduling,
    },
    retryAction: {
      label:
        campaign.state === 'paused'
          ? t('pause.sendRest')
          : t('failure.retry', { count: campaign.failedCount }),
      onPress: retrySend,
      isLoading: isRetrying,
    },
  };
}
