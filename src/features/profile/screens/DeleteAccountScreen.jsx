import { yupResolver } from '@hookform/resolvers/yup';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useSession } from '../../../api/sessionHooks';
import { FormScreen, TextField, useFeedback } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { currentPasswordRule } from '../../auth/authForms';
import { FormIntroduction } from '../../auth/components/FormIntroduction';
import { SubscriptionNotice } from '../../plan/components/SubscriptionNotice';
import { deleteAccount } from '../api';

const resolver = yupResolver(object({ password: currentPasswordRule }));

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const session = useSession();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const form = useForm({ resolver, defaultValues: { password: '' } });

  async function confirmDeletion({ password }) {
    try {
      await deleteAccount(session.api, password);
    } catch (error) {
      if (error.code !== 'LAST_ADMIN') {
        throw error;
      }
      // Each detail's `message` is the name of a workspace.
      const names = error.details.map((detail) => detail.message).join(', ');
      form.setError('root', { message: t('delete.lastAdmin', { names }) });
      return;
    }

    await session.signOut();
    showSuccess(t('delete.done'));
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('delete.submit')}
      submitTone="danger"
      onSubmit={confirmDeletion}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ INCORRECT_PASSWORD: 'password' }}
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
        name="password"
        kind="password"
        icon={Lock}
        label={t('auth:fields.password')}
        hint={t('delete.passwordHint')}
        autoComplete="current-password"
      />
    </FormScreen>
  );
}
