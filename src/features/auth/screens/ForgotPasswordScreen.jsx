import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { FormScreen } from '../../../design-system';
import { resetRequestResolver } from '../authForms';
import { EmailField } from '../components/EmailField';
import { FormIntroduction } from '../components/FormIntroduction';
import { useAuthActions } from '../hooks';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { requestResetCode } = useAuthActions();
  const form = useForm({
    resolver: resetRequestResolver,
    defaultValues: { email: route.params.email },
  });

  async function requestCode({ email }) {
    await requestResetCode(email);
    // The screen stays in the stack, so that the user can go back and correct the address.
    form.reset({ email });
    if (navigation.isFocused()) {
      navigation.navigate(ROUTES.RESET_PASSWORD, { email });
    }
  }

  return (
    <FormScreen form={form} submitLabel={t('forgotPassword.submit')} onSubmit={requestCode}>
      <FormIntroduction
        icon={KeyRound}
        title={t('forgotPassword.title')}
        message={t('forgotPassword.introduction')}
      />
      <EmailField form={form} autoFocus />
    </FormScreen>
  );
}
