import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, TextField } from '../../../design-system';
import { DigitsField } from './DigitsField';
import { FieldLink } from './FieldLink';

/** The field "twoStepCode" of `form`. Each kind of code has its own keyboard. */
export function TwoStepCodeField({ form, autoFocus }) {
  const { t } = useTranslation('auth');
  const [usesRecoveryCode, setUsesRecoveryCode] = useState(false);
  const fieldProps = { form, name: 'twoStepCode' };

  function switchCodeKind() {
    form.resetField('twoStepCode');
    setUsesRecoveryCode(!usesRecoveryCode);
  }

  return (
    <Column>
      {usesRecoveryCode ? (
        <TextField
          {...fieldProps}
          kind="verbatim"
          label={t('fields.recoveryCode')}
          autoComplete="off"
          autoFocus
        />
      ) : (
        <DigitsField {...fieldProps} label={t('fields.authenticatorCode')} autoFocus={autoFocus} />
      )}
      <FieldLink
        label={t(usesRecoveryCode ? 'secondStep.useAuthenticator' : 'secondStep.useRecoveryCode')}
        onPress={switchCodeKind}
      />
    </Column>
  );
}
