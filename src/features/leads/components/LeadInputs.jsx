import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { CompanyNameField } from '../../../core/companies/CompanyNameField';
import { OwnerField } from '../../../core/members/OwnerField';
import { AddressListField } from '../../../core/people/AddressListField';
import { PostalAddressField } from '../../../core/people/PostalAddressField';
import { RecordTagField } from '../../../core/recordDetail/RecordTagField';
import { SelectField, TextField } from '../../../design-system';
import { CustomFieldInputs } from '../../customFields/components/CustomFieldInputs';
import { listLeadSourceOptions } from '../leadPresentation';
import { DuplicateNotice } from './DuplicateNotice';

/** `lead` is undefined for a new lead. */
export function LeadInputs({ form, lead }) {
  const { t } = useTranslation('leads');
  const canAssign = usePermission('leads.assign');
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  return (
    <>
      <TextField {...getFieldProps('firstName')} kind="name" nextField="lastName" />
      <TextField {...getFieldProps('lastName')} kind="name" nextField="company" />
      <CompanyNameField form={form} label={t('fields.company')} nextField="jobTitle" />
      <TextField {...getFieldProps('jobTitle')} nextField="email" />
      <AddressListField form={form} kind="email" nextField="phone">
        <DuplicateNotice form={form} lead={lead} />
      </AddressListField>
      <AddressListField form={form} kind="phone" />
      <PostalAddressField form={form} />
      <SelectField {...getFieldProps('source')} options={listLeadSourceOptions()} />
      {canAssign && (
        <OwnerField
          form={form}
          entity="leads"
          currentOwnerId={lead?.ownerId}
          noOwnerLabel={t(lead ? 'unassigned' : 'editor.automaticOwner')}
        />
      )}
      <RecordTagField form={form} entity="leads" />
      <CustomFieldInputs form={form} entity="leads" />
    </>
  );
}
