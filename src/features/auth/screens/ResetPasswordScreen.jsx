import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../design-system';
import { passwordResetResolver } from '../authForms';
import { CodeField } from '../components/CodeField';
import { FormIntroduction } from '../components/FormIntroduction';
import { NewPasswordField } from '../components/PasswordFields';
import { useAuthActions, useFirstStep } from '../hooks';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { requestResetCode } = useAuthActions();
  const replacePassword = useFirstStep('replacePassword');
  const form = useForm({
    resolver: passwordResetResolver,
    defaultValues: { code: '', password: '' },
  });

  return (
    <FormScreen
      backButton={{ icon: ChevronLeft, label: t('actions.back') }}
      form={form}
      submitLabel={t('resetPassword.submit')}
      onSubmit={(values) => replacePassword({ email, ...values })}
      fieldsByErrorCode={{ INVALID_CODE: 'code' }}
    >
      <FormIntroduction
        icon={MailOpen}
        title={t('resetPassword.title')}
        message={t('resetPassword.introduction', { email })}
      />
      <CodeField
        form={form}
        label={t('fields.resetCode')}
        autoFocus
        nextField="password"
        onResend={() => requestResetCode(email)}
      />
      <NewPasswordField form={form} name="password" />
    </FormScreen>
  );
}
