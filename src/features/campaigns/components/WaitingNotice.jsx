import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { Notice, useAction, useDialogs, useFeedback } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useRecordRequest } from '../../../sync/useRecordRequest';
import { formatDateTime } from '../../../utils/dates';
import { unscheduleCampaign } from '../api';

/** The part of a campaign that waits for a later day's sending limit. */
export function WaitingNotice({ campaign: { id, waitingCount: count, resumesAt } }) {
  const { t } = useTranslation('campaigns');
  const canEdit = usePermission('marketing.edit');
  const isOffline = useIsOffline();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const sendRecordRequest = useRecordRequest('campaigns');

  const [stopSending, isStopping] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('waiting.stopTitle'),
      message: t('waiting.stopMessage', { count }),
      confirmLabel: t('waiting.stopConfirm'),
    });
    if (isConfirmed) {
      await sendRecordRequest(id, unscheduleCampaign);
      showSuccess(t('waiting.stopped'));
    }
  });
  const stopAction = { label: t('waiting.stop'), isLoading: isStopping, onPress: stopSending };

  return (
    <Notice
      icon={CalendarClock}
      title={t('waiting.title', { count })}
      message={t('waiting.message', { time: formatDateTime(resumesAt) })}
      action={canEdit && !isOffline && stopAction}
    />
  );
}
