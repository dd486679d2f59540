import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import { useFeedback } from '../../../design-system';
import { DeletionForm } from '../../auth/components/DeletionForm';
import {
  IDENTITY_FIELDS_BY_ERROR_CODE,
  IdentityFields,
} from '../../auth/components/IdentityFields';
import { useIdentityForm } from '../../auth/hooks';
import { deleteAccount } from '../api';

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const session = useSession();
  const { showSuccess } = useFeedback();
  const form = useIdentityForm();

  async function confirmDeletion(identity) {
    try {
      await deleteAccount(session.api, identity);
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
      fieldsByErrorCode={IDENTITY_FIELDS_BY_ERROR_CODE}
    >
      <IdentityFields form={form} hint={t('delete.passwordHint')} />
    </DeletionForm>
  );
}
