import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { buildRequiredTextRule, getEnumValues } from '../../../api/validation';
import { useAssignableMemberOptions } from '../../../core/members/hooks';
import {
  FormScreen,
  RadioGroup,
  SelectField,
  TextField,
  useCloseEditor,
} from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { createApiKey } from '../api';
import { SecretDisclosure } from '../components/SecretDisclosure';

const resolver = yupResolver(object({ name: buildRequiredTextRule('ApiKeyFields.name').trim() }));

function AccessFields({ form }) {
  const { t } = useTranslation('developers');
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const { field: ownerField } = useController({ control: form.control, name: 'ownerId' });
  const memberOptions = useAssignableMemberOptions('leads');
  const roleOptions = getEnumValues('Role').map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`keys.roleDescriptions.${role}`),
  }));

  return (
    <>
      <RadioGroup
        label={t('keys.fields.role')}
        options={roleOptions}
        value={roleField.value}
        onChange={roleField.onChange}
      />
      {roleField.value === 'rep' && (
        <SelectField
          form={form}
          name="ownerId"
          label={t('keys.fields.ownerId')}
          hint={t(ownerField.value ? 'keys.form.ownerHint' : 'keys.form.noOwnerHint')}
          options={[{ value: null, label: t('keys.noOwner') }, ...memberOptions]}
        />
      )}
    </>
  );
}

export function ApiKeyFormScreen() {
  const { t } = useTranslation('developers');
  const { api, cache } = useWorkspaceSync();
  const offlineReason = useOfflineReason();
  const closeEditor = useCloseEditor();
  const form = useForm({ resolver, defaultValues: { name: '', role: 'rep', ownerId: null } });
  const [createdKey, setCreatedKey] = useState(null);

  async function saveApiKey(values) {
    // The cache is stored on the phone, so the token stays out of it.
    const { token, ...apiKey } = await createApiKey(api, values);
    cache.storeFetchedRecords('api-keys', [apiKey]);
    setCreatedKey({ name: apiKey.name, token });
  }

  if (createdKey) {
    return (
      <SecretDisclosure
        title={t('keys.form.title')}
        heading={t('keys.created.title')}
        message={t('keys.created.message')}
        label={createdKey.name}
        secret={createdKey.token}
        onDone={closeEditor}
      />
    );
  }

  return (
    <FormScreen
      title={t('keys.form.title')}
      form={form}
      submitLabel={t('keys.form.submit')}
      onSubmit={saveApiKey}
      disabledReason={offlineReason}
    >
      <TextField
        form={form}
        name="name"
        label={t('keys.fields.name')}
        placeholder={t('keys.form.namePlaceholder')}
        hint={t('keys.form.nameHint')}
      />
      <AccessFields form={form} />
    </FormScreen>
  );
}
