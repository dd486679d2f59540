import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import { FormScreen, useFeedback } from '../../../design-system';
import { requestPasswordReset, resetPassword } from '../api';
import { passwordResetResolver } from '../authForms';
import { CodeField } from '../components/CodeField';
import { FormIntroduction } from '../components/FormIntroduction';
import { NewPasswordField } from '../components/PasswordFields';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const session = useSession();
  const { showSuccess } = useFeedback();
  const form = useForm({
    resolver: passwordResetResolver,
    defaultValues: { code: '', password: '' },
  });

  async function savePassword(values) {
    await session.adoptTokens(await resetPassword(session.api, { email, ...values }));
    showSuccess(t('resetPassword.done'));
  }

  return (
    <FormScreen
      backButton={{ icon: ChevronLeft, label: t('actions.back') }}
      form={form}
      submitLabel={t('resetPassword.submit')}
      onSubmit={savePassword}
      fieldsByErrorCode={{ INVALID_CODE: 'code' }}
    >
      <FormIntroduction
        icon={MailOpen}
        title={t('resetPassword.title')}
        message={t('resetPassword.introduction', { email })}
      />
      <CodeField
        form={form}
        autoFocus
        nextField="password"
        onResend={() => requestPasswordReset(session.api, email)}
      />
      <NewPasswordField form={form} name="password" />
    </FormScreen>
  );
}
