import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import { useCloseEditor, useFeedback } from '../../../design-system';
import { disableTwoStep } from '../api';
import { IdentityForm } from '../components/IdentityForm';

export function DisableTwoStepScreen() {
  const { t } = useTranslation('security');
  const session = useSession();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();

  async function submitIdentity(identity) {
    await disableTwoStep(session.api, identity);
    await session.reloadProfileInBackground();
    showSuccess(t('disable.done'));
    closeEditor();
  }

  return (
    <IdentityForm
      introduction={{
        icon: ShieldOff,
        tone: 'danger',
        title: t('disable.title'),
        message: t('disable.message'),
      }}
      submitLabel={t('disable.action')}
      submitTone="danger"
      onSubmit={submitIdentity}
    />
  );
}
