import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import { Button, Column, ErrorNotice, useFeedback, useFormSubmit } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { resendVerificationCode, verifyEmail } from '../api';
import { verificationResolver } from '../authForms';
import { CodeField } from './CodeField';

export function EmailVerificationForm({ onVerified, onChangeAddress }) {
  const { t } = useTranslation('auth');
  const session = useSession();
  const { showSuccess } = useFeedback();
  const offlineReason = useOfflineReason();
  const form = useForm({ resolver: verificationResolver, defaultValues: { code: '' } });

  async function submitCode({ code }) {
    await verifyEmail(session.api, code);
    await session.reloadProfile();
    showSuccess(t('verify.done'));
    onVerified?.();
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, submitCode, {
    INVALID_CODE: 'code',
  });

  return (
    <Column gap="md">
      <CodeField
        form={form}
        onResend={() => resendVerificationCode(session.api)}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice message={errorMessage} />
      <OfflineNotice />
      <Button
        label={t('verify.submit')}
        isLoading={isSubmitting}
        disabled={Boolean(offlineReason)}
        onPress={submitForm}
      />
      <Button
        variant="text"
        size="compact"
        label={t('verify.changeAddress')}
        onPress={onChangeAddress}
      />
    </Column>
  );
}
