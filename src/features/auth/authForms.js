import { yupResolver } from '@hookform/resolvers/yup';
import { object } from 'yup';
import { buildRequiredTextRule, requiredEmailRule } from '../../api/validation';

export const displayNameRule = buildRequiredTextRule('Registration.displayName').trim();
export const newPasswordRule = buildRequiredTextRule('Password');
export const currentPasswordRule = buildRequiredTextRule('CurrentPassword');

/** A copied code can include whitespace. */
export function buildCodeRule(schemaName, patternMessageKey = 'auth:code.format') {
  return buildRequiredTextRule(schemaName, patternMessageKey).transform((text) =>
    text.replace(/\s/g, ''),
  );
}

export const twoStepCodeRule = buildCodeRule('TwoStepCode');

export const secondStepResolver = yupResolver(object({ twoStepCode: twoStepCodeRule }));

export const signInResolver = yupResolver(
  object({ email: requiredEmailRule, password: currentPasswordRule }),
);

export const registrationResolver = yupResolver(
  object({ displayName: displayNameRule, email: requiredEmailRule, password: newPasswordRule }),
);

export const verificationResolver = yupResolver(
  object({ code: buildCodeRule('VerificationCode') }),
);

export const resetRequestResolver = yupResolver(object({ email: requiredEmailRule }));

export const passwordResetResolver = yupResolver(
  object({
    code: buildCodeRule('PublicCode', 'auth:resetPassword.codeFormat'),
    password: newPasswordRule,
  }),
);
