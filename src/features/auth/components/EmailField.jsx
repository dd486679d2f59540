import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../design-system';

/** The field "email" of `form`. */
export function EmailField(fieldProps) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      name="email"
      kind="email"
      icon={Mail}
      label={t('fields.email')}
      autoComplete="email"
      {...fieldProps}
    />
  );
}
