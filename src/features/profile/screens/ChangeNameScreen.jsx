import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useProfile, useSession } from '../../../api/sessionHooks';
import { FormScreen, TextField, useCloseEditor, useFeedback } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { displayNameRule } from '../../auth/authForms';
import { updateProfile } from '../api';

const resolver = yupResolver(object({ displayName: displayNameRule }));

export function ChangeNameScreen() {
  const { t } = useTranslation('profile');
  const { displayName } = useProfile().user;
  const session = useSession();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const form = useForm({ resolver, defaultValues: { displayName } });

  async function saveName(changes) {
    await updateProfile(session.api, changes);
    await session.reloadProfile();
    showSuccess(t('name.saved'));
    closeEditor();
  }

  return (
    <FormScreen
      title={t('name.action')}
      form={form}
      onSubmit={saveName}
      disabledReason={offlineReason}
    >
      <TextField
        form={form}
        name="displayName"
        kind="name"
        label={t('auth:fields.displayName')}
        hint={t('name.hint')}
        autoComplete="name"
        autoFocus
      />
    </FormScreen>
  );
}
