import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FormScreen, TextField, Typography } from '../../../design-system';
import { LegalLinks } from '../../plan/components/LegalLinks';
import { registrationResolver } from '../authForms';
import { EmailField } from '../components/EmailField';
import { FormIntroduction } from '../components/FormIntroduction';
import { NewPasswordField } from '../components/PasswordFields';
import { useAuthActions } from '../hooks';

export function RegisterScreen() {
  const { t } = useTranslation('auth');
  const { createAccount } = useAuthActions();
  const form = useForm({
    resolver: registrationResolver,
    defaultValues: { displayName: '', email: '', password: '' },
  });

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
      <Column>
        <Typography variant="caption" color="textSecondary" align="center">
          {t('register.legalNotice')}
        </Typography>
        <LegalLinks />
      </Column>
    </FormScreen>
  );
}
