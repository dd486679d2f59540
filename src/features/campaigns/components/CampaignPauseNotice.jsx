import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { Column, Notice, useAction, useDialogs, useFeedback } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useRecordRequest } from '../../../sync/useRecordRequest';
import { formatRate } from '../../../utils/numbers';
import { resumeCampaigns } from '../api';
import { APPEARANCE_BY_STATE } from '../campaignPresentation';
import { useActivePause } from '../hooks';

/** Says why the workspace cannot send campaigns, or renders nothing while it can. */
export function CampaignPauseNotice({ style }) {
  const { t } = useTranslation('campaigns');
  const pause = useActivePause();
  const canResume = usePermission('settings.manage');
  const isOffline = useIsOffline();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const sendRecordRequest = useRecordRequest('campaign-pauses');

  const [confirmAndResume] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('pause.resumeTitle'),
      message: t('pause.resumeMessage'),
      confirmLabel: t('pause.resumeConfirm'),
      tone: 'primary',
    });
    if (isConfirmed) {
      await sendRecordRequest(pause.id, resumeCampaigns);
      showSuccess(t('pause.resumed'));
    }
  });

  if (!pause) {
    return null;
  }

  const { reason, affectedCount, sentCount, maxRate } = pause;
  const cause = t(`pause.reasons.${reason}`, {
    affectedCount,
    sentCount,
    rate: formatRate(maxRate),
  });
  return (
    <Column style={style}>
      <Notice
        {...APPEARANCE_BY_STATE.paused}
        title={t('pause.title')}
        message={canResume ? cause : `${cause} ${t('pause.askAdmin')}`}
        action={
          canResume && { label: t('pause.resume'), disabled: isOffline, onPress: confirmAndResume }
        }
      />
    </Column>
  );
}
