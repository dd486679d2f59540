import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import { FormScreen, useCloseEditor, useFeedback } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { verificationResolver } from '../../auth/authForms';
import { CodeField } from '../../auth/components/CodeField';
import { FormIntroduction } from '../../auth/components/FormIntroduction';
import { confirmEmailChange, resendEmailChangeCode } from '../api';

export function ConfirmEmailChangeScreen({ route }) {
  const { t } = useTranslation('profile');
  const session = useSession();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const form = useForm({ resolver: verificationResolver, defaultValues: { code: '' } });

  async function submitCode({ code }) {
    await confirmEmailChange(session.api, code);
    await session.reloadProfileInBackground();
    showSuccess(t('email.saved'));
    closeEditor();
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('email.confirm')}
      onSubmit={submitCode}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ INVALID_CODE: 'code' }}
    >
      <FormIntroduction
        icon={MailCheck}
        title={t('email.confirmTitle')}
        message={t('email.confirmIntroduction', { email: route.params.email })}
      />
      <CodeField form={form} autoFocus onResend={() => resendEmailChangeCode(session.api)} />
    </FormScreen>
  );
}
