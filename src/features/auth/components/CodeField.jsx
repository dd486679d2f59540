import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  spacing,
  TextField,
  textStyles,
  useAction,
  useFeedback,
} from '../../../design-system';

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
      <TextField
        form={form}
        name="code"
        kind="digits"
        label={t('fields.code')}
        autoComplete="one-time-code"
        style={styles.input}
        {...fieldProps}
      />
      <Button
        variant="text"
        size="compact"
        label={t('code.resend')}
        isLoading={isResending}
        onPress={resendCode}
        style={styles.resendButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: textStyles.amountLarge.fontFamily,
    fontSize: textStyles.amountLarge.fontSize,
    letterSpacing: spacing.sm,
  },
  resendButton: { alignSelf: 'flex-end', marginRight: -spacing.md, marginBottom: -spacing.sm },
});
