import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import { FormScreen, TextField } from '../../../design-system';
import { registerUser } from '../api';
import { registrationResolver } from '../authForms';
import { EmailField } from '../components/EmailField';
import { FormIntroduction } from '../components/FormIntroduction';
import { NewPasswordField } from '../components/PasswordFields';

export function RegisterScreen() {
  const { t } = useTranslation('auth');
  const session = useSession();
  const form = useForm({
    resolver: registrationResolver,
    defaultValues: { displayName: '', email: '', password: '' },
  });

  async function createAccount(registration) {
    await session.adoptTokens(await registerUser(session.api, registration));
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('register.submit')}
      onSubmit={createAccount}
      fieldsByErrorCode={{ EMAIL_TAKEN: 'email' }}
    >
      <FormIntroduction
        icon={UserPlus}
        title={t('register.title')}
        message={t('register.introduction')}
      />
      <TextField
        form={form}
        name="displayName"
        kind="name"
        icon={User}
        label={t('fields.displayName')}
        autoComplete="name"
        nextField="email"
      />
      <EmailField form={form} hint={t('register.emailHint')} nextField="password" />
      <NewPasswordField form={form} name="password" label={t('fields.password')} />
    </FormScreen>
  );
}
