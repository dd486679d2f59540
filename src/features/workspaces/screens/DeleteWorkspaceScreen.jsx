import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { FormScreen, TextField } from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { FormIntroduction } from '../../auth/components/FormIntroduction';
import { SubscriptionNotice } from '../../plan/components/SubscriptionNotice';
import { deleteWorkspace } from '../api';
import { useCloseWorkspace } from '../hooks';
import { buildDeletionResolver } from '../workspaceForms';

export function DeleteWorkspaceScreen() {
  const { t } = useTranslation('workspaces');
  const { id, name } = useProfile().workspace;
  const api = useApi();
  const offlineReason = useOfflineReason();
  const closeWorkspace = useCloseWorkspace();
  const form = useForm({ resolver: buildDeletionResolver(name), defaultValues: { name: '' } });

  async function confirmDeletion(values) {
    await deleteWorkspace(api, id, values.name);
    await closeWorkspace(t('delete.done', { name }));
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('delete.submit')}
      submitTone="danger"
      onSubmit={confirmDeletion}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ WORKSPACE_NAME_MISMATCH: 'name' }}
    >
      <FormIntroduction
        icon={TriangleAlert}
        tone="danger"
        title={t('delete.title')}
        message={t('delete.introduction')}
      />
      <SubscriptionNotice />
      <TextField
        form={form}
        name="name"
        kind="verbatim"
        label={t('fields.name')}
        hint={t('delete.nameHint', { name })}
      />
    </FormScreen>
  );
}
