import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { useOwnerOptions } from '../../../core/members/hooks';
import { SelectField, TagField, TextField } from '../../../design-system';
import { CustomFieldInputs } from '../../customFields/components/CustomFieldInputs';
import { useLeadTagLookup } from '../hooks';
import { listLeadSourceOptions } from '../leadPresentation';
import { DuplicateNotice } from './DuplicateNotice';

function OwnerField({ form, lead }) {
  const { t } = useTranslation('leads');
  const memberOptions = useOwnerOptions('leads', lead?.ownerId);
  const noOwnerOption = { value: null, label: t(lead ? 'unassigned' : 'editor.automaticOwner') };

  return (
    <SelectField
      form={form}
      name="ownerId"
      label={t('fields.ownerId')}
      options={[noOwnerOption, ...memberOptions]}
    />
  );
}

export function LeadTagField({ form }) {
  const { t } = useTranslation('leads');
  const listTags = useLeadTagLookup();
  const suggestions = useMemo(() => listTags(), [listTags]);

  return <TagField form={form} name="tags" label={t('fields.tags')} suggestions={suggestions} />;
}

/** `lead` is undefined for a new lead. */
export function LeadInputs({ form, lead }) {
  const { t } = useTranslation('leads');
  const canAssign = usePermission('leads.assign');
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  return (
    <>
      <TextField {...getFieldProps('firstName')} kind="name" nextField="lastName" />
      <TextField {...getFieldProps('lastName')} kind="name" nextField="company" />
      <TextField {...getFieldProps('company')} kind="name" nextField="email" />
      <TextField {...getFieldProps('email')} kind="email" nextField="phone" />
      <DuplicateNotice form={form} lead={lead} />
      <TextField {...getFieldProps('phone')} kind="phone" />
      <SelectField {...getFieldProps('source')} options={listLeadSourceOptions()} />
      {canAssign && <OwnerField form={form} lead={lead} />}
      <LeadTagField form={form} />
      <CustomFieldInputs form={form} entity="leads" />
    </>
  );
}
