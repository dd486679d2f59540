import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  Avatar,
  Button,
  ListItem,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useApi, useIsOffline } from '../../../sync/syncHooks';
import { resetMemberTwoStep } from '../api';

export function MemberStatusRow({ status, onReset }) {
  const { memberId, displayName: name, email, hasTwoStep } = status;
  const { t } = useTranslation('security');
  const api = useApi();
  const isOffline = useIsOffline();
  const isSelf = useProfile().member.id === memberId;
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();

  const [resetTwoStep] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('policy.resetTitle', { name }),
      message: t('policy.resetMessage'),
      confirmLabel: t('policy.resetConfirm'),
    });
    if (isConfirmed) {
      await resetMemberTwoStep(api, memberId);
      await onReset();
      showSuccess(t('policy.resetDone', { name }));
    }
  });

  const canReset = hasTwoStep && !isSelf;

  return (
    <ListItem
      title={isSelf ? t('members:self', { name }) : name}
      details={[email]}
      leading={<Avatar name={name} size={40} />}
      control={
        canReset && (
          <Button
            variant="text"
            size="compact"
            label={t('policy.reset')}
            aria-label={t('policy.resetLabel', { name })}
            disabled={isOffline}
            onPress={resetTwoStep}
          />
        )
      }
    />
  );
}
