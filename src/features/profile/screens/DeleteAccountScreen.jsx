import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useSession } from '../../../api/sessionHooks';
import { useFeedback } from '../../../design-system';
import { currentPasswordRule } from '../../auth/authForms';
import { DeletionForm } from '../../auth/components/DeletionForm';
import { PasswordField } from '../../auth/components/PasswordFields';
import { deleteAccount } from '../api';

const resolver = yupResolver(object({ password: currentPasswordRule }));

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const session = useSession();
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
    <DeletionForm
      title={t('delete.title')}
      message={t('delete.introduction')}
      form={form}
      submitLabel={t('delete.submit')}
      onSubmit={confirmDeletion}
      fieldsByErrorCode={{ INCORRECT_PASSWORD: 'password' }}
    >
      <PasswordField form={form} name="password" hint={t('delete.passwordHint')} />
    </DeletionForm>
  );
}
