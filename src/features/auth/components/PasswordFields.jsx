import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { getContractSchema } from '../../../api/validation';
import { TextField } from '../../../design-system';

export function PasswordField(fieldProps) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      kind="password"
      icon={Lock}
      label={t('fields.password')}
      autoComplete="current-password"
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation('auth');

  return (
    <PasswordField
      label={t('fields.newPassword')}
      hint={t('passwordHint', { count: getContractSchema('Password').minLength })}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
