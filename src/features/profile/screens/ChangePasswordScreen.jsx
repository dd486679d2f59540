import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useSession } from '../../../api/sessionHooks';
import { FormScreen, Notice, useCloseEditor, useFeedback } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { currentPasswordRule, newPasswordRule } from '../../auth/authForms';
import { NewPasswordField, PasswordField } from '../../auth/components/PasswordFields';
import { changePassword } from '../api';

const resolver = yupResolver(
  object({ currentPassword: currentPasswordRule, newPassword: newPasswordRule }),
);

export function ChangePasswordScreen() {
  const { t } = useTranslation('profile');
  const { api } = useSession();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const form = useForm({ resolver, defaultValues: { currentPassword: '', newPassword: '' } });

  async function savePassword(passwords) {
    await changePassword(api, passwords);
    showSuccess(t('password.saved'));
    closeEditor();
  }

  return (
    <FormScreen
      title={t('password.action')}
      form={form}
      onSubmit={savePassword}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ INCORRECT_PASSWORD: 'currentPassword' }}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('password.current')}
        autoFocus
        nextField="newPassword"
      />
      <NewPasswordField form={form} name="newPassword" />
      <Notice message={t('password.notice')} />
    </FormScreen>
  );
}
