import { yupResolver } from '@hookform/resolvers/yup';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useSession } from '../../../api/sessionHooks';
import { FormScreen, useCloseEditor, useFeedback } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { buildCodeRule } from '../../auth/authForms';
import { DigitsField } from '../../auth/components/DigitsField';
import { FormIntroduction } from '../../auth/components/FormIntroduction';
import { enableTwoStep } from '../api';
import { AuthenticatorKey } from './AuthenticatorKey';

const resolver = yupResolver(
  object({ code: buildCodeRule('VerificationCode', 'security:setup.codeFormat') }),
);

export function AuthenticatorStep({ setup, onBack, ...screenProps }) {
  const { t } = useTranslation('security');
  const session = useSession();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const form = useForm({ resolver, defaultValues: { code: '' } });

  async function submitCode({ code }) {
    await enableTwoStep(session.api, code);
    showSuccess(t('setup.done'));
    // The new profile can open a workspace, which replaces this screen's navigator.
    closeEditor();
    await session.reloadProfileInBackground();
  }

  return (
    <FormScreen
      backButton={{ icon: ChevronLeft, label: t('actions.back'), onPress: onBack }}
      form={form}
      submitLabel={t('setup.submit')}
      onSubmit={submitCode}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ INVALID_TWO_STEP_CODE: 'code' }}
      {...screenProps}
    >
      <FormIntroduction
        title={t('setup.authenticatorTitle')}
        message={t('setup.authenticatorMessage')}
      />
      <AuthenticatorKey setup={setup} />
      <DigitsField form={form} name="code" label={t('auth:fields.authenticatorCode')} />
    </FormScreen>
  );
}
