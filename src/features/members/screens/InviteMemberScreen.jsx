import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { requiredEmailRule } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import { FormScreen, useFeedback } from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { EmailField } from '../../auth/components/EmailField';
import { inviteMember } from '../api';
import { RoleField } from '../components/RoleField';

const resolver = yupResolver(object({ email: requiredEmailRule }));

export function InviteMemberScreen({ navigation }) {
  const { t } = useTranslation('members');
  const { api, requestSync } = useWorkspaceSync();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const form = useForm({ resolver, defaultValues: { email: '', role: 'rep' } });

  async function sendInvitation(values) {
    const { email } = await inviteMember(api, values);
    await requestSync();
    showSuccess(t('invite.sent', { email }));
    if (navigation.isFocused()) {
      navigation.popTo(ROUTES.MEMBERS, { tabKey: 'invited' });
    }
  }

  return (
    <FormScreen
      title={t('invite.title')}
      form={form}
      submitLabel={t('invite.submit')}
      onSubmit={sendInvitation}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ ALREADY_MEMBER: 'email' }}
    >
      <EmailField
        form={form}
        label={t('fields.email')}
        hint={t('invite.emailHint')}
        autoComplete="off"
      />
      <RoleField form={form} name="role" label={t('fields.role')} />
    </FormScreen>
  );
}
