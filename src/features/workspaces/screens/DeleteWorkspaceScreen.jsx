import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { TextField } from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { DeletionForm } from '../../auth/components/DeletionForm';
import { deleteWorkspace } from '../api';
import { useCloseWorkspace } from '../hooks';
import { buildDeletionResolver } from '../workspaceForms';

export function DeleteWorkspaceScreen() {
  const { t } = useTranslation('workspaces');
  const { id, name } = useProfile().workspace;
  const api = useApi();
  const closeWorkspace = useCloseWorkspace();
  const form = useForm({ resolver: buildDeletionResolver(name), defaultValues: { name: '' } });

  async function confirmDeletion(values) {
    await deleteWorkspace(api, id, values.name);
    await closeWorkspace(t('delete.done', { name }));
  }

  return (
    <DeletionForm
      title={t('delete.title')}
      message={t('delete.introduction')}
      form={form}
      submitLabel={t('delete.submit')}
      onSubmit={confirmDeletion}
      fieldsByErrorCode={{ WORKSPACE_NAME_MISMATCH: 'name' }}
    >
      <TextField
        form={form}
        name="name"
        kind="verbatim"
        label={t('fields.name')}
        hint={t('delete.nameHint', { name })}
      />
    </DeletionForm>
  );
}
