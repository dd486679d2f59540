import { useTranslation } from 'react-i18next';
import { CompanyNameField } from '../../../core/companies/CompanyNameField';
import { AddressListField } from '../../../core/people/AddressListField';
import { TextField } from '../../../design-system';

export function ContactInputs({ form }) {
  const { t } = useTranslation('contacts');

  return (
    <>
      <TextField form={form} name="name" kind="name" label={t('fields.name')} nextField="company" />
      <CompanyNameField form={form} label={t('fields.company')} nextField="jobTitle" />
      <TextField form={form} name="jobTitle" label={t('fields.jobTitle')} nextField="email" />
      <AddressListField form={form} kind="email" nextField="phone" />
      <AddressListField form={form} kind="phone" />
    </>
  );
}
