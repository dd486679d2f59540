import { useTranslation } from 'react-i18next';
import { TextField } from '../../../design-system';

export function ContactInputs({ form }) {
  const { t } = useTranslation('contacts');

  return (
    <>
      <TextField form={form} name="name" kind="name" label={t('fields.name')} nextField="company" />
      <TextField
        form={form}
        name="company"
        kind="name"
        label={t('fields.company')}
        nextField="email"
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('fields.email')}
        nextField="phone"
      />
      <TextField form={form} name="phone" kind="phone" label={t('fields.phone')} />
    </>
  );
}
