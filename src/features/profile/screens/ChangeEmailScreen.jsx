import { useTranslation } from 'react-i18next';
import { useProfile, useSession } from '../../../api/sessionHooks';
import { requiredEmailRule } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import { FormScreen, Notice } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { EmailField } from '../../auth/components/EmailField';
import {
  IDENTITY_FIELDS_BY_ERROR_CODE,
  IdentityFields,
} from '../../auth/components/IdentityFields';
import { useIdentityForm } from '../../auth/hooks';
import { requestEmailChange } from '../api';

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { api } = useSession();
  const { user } = useProfile();
  const offlineReason = useOfflineReason();
  const form = useIdentityForm({
    email: requiredEmailRule.lowercase().notOneOf([user.email], t('email.unchanged')),
  });

  async function requestCode(emailChange) {
    await requestEmailChange(api, emailChange);
    if (navigation.isFocused()) {
      navigation.replace(ROUTES.CONFIRM_EMAIL_CHANGE, { email: emailChange.email });
    }
  }

  return (
    <FormScreen
      title={t('email.action')}
      subtitle={user.email}
      form={form}
      submitLabel={t('email.submit')}
      onSubmit={requestCode}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ ...IDENTITY_FIELDS_BY_ERROR_CODE, EMAIL_TAKEN: 'email' }}
    >
      <EmailField form={form} label={t('email.field')} autoFocus nextField="password" />
      <IdentityFields form={form} />
      <Notice message={t('email.notice')} />
    </FormScreen>
  );
}
