import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useProfile, useSession } from '../../../api/sessionHooks';
import { buildRequiredTextRule } from '../../../api/validation';
import { Button, ErrorNotice, TextField, useFormSubmit } from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { updateWorkspace } from '../../workspaces/api';

const resolver = yupResolver(
  object({ postalAddress: buildRequiredTextRule('WorkspaceUpdate.postalAddress').trim() }),
);

export function PostalAddressPrompt({ closeSheet }) {
  const { t } = useTranslation('campaigns');
  const api = useApi();
  const session = useSession();
  const { workspace } = useProfile();
  const form = useForm({ resolver, defaultValues: { postalAddress: '' } });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (changes) => {
    await updateWorkspace(api, workspace.id, changes);
    await session.reloadProfile();
    closeSheet(true);
  });

  return (
    <>
      <TextField
        form={form}
        name="postalAddress"
        kind="name"
        label={t('postalAddress.label')}
        placeholder={t('postalAddress.placeholder')}
        autoComplete="street-address"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <ErrorNotice message={errorMessage} />
      <Button label={t('postalAddress.save')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
