import { yupResolver } from '@hookform/resolvers/yup';
import { object } from 'yup';
import { buildRequiredTextRule, requiredEmailRule } from '../../api/validation';

export const displayNameRule = buildRequiredTextRule('Registration.displayName').trim();
export const newPasswordRule = buildRequiredTextRule('Password');
export const currentPasswordRule = buildRequiredTextRule('CurrentPassword');

// A code that is copied from a mail can include whitespace.
const codeRule = buildRequiredTextRule('VerificationCode', 'auth:code.format').transform((text) =>
  text.replace(/\s/g, ''),
);

export const signInResolver = yupResolver(
  object({ email: requiredEmailRule, password: currentPasswordRule }),
);

export const registrationResolver = yupResolver(
  object({ displayName: displayNameRule, email: requiredEmailRule, password: newPasswordRule }),
);

export const verificationResolver = yupResolver(object({ code: codeRule }));

export const resetRequestResolver = yupResolver(object({ email: requiredEmailRule }));

export const passwordResetResolver = yupResolver(
  object({ code: codeRule, password: newPasswordRule }),
);
