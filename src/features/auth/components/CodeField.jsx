import { useTranslation } from 'react-i18next';
import { Column, useAction, useFeedback } from '../../../design-system';
import { DigitsField } from './DigitsField';
import { FieldLink } from './FieldLink';

/** The field "code" of `form`. `onResend` requests another mail. */
export function CodeField({ form, onResend, ...fieldProps }) {
  const { t } = useTranslation('auth');
  const { showSuccess } = useFeedback();

  const [resendCode, isResending] = useAction(async () => {
    await onResend();
    form.resetField('code');
    showSuccess(t('code.resent'));
  });

  return (
    <Column>
      <DigitsField form={form} name="code" label={t('fields.code')} {...fieldProps} />
      <FieldLink label={t('code.resend')} isLoading={isResending} onPress={resendCode} />
    </Column>
  );
}
