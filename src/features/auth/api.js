/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Credentials']} credentials
 * @returns {Promise<Schemas['SessionTokens']>}
 */
export function logInUser(api, credentials) {
  return api.post('/auth/login', credentials);
}

/**
 * @param {Schemas['Registration']} registration
 * @returns {Promise<Schemas['SessionTokens']>}
 */
export function registerUser(api, registration) {
  return api.post('/auth/register', registration);
}

export function verifyEmail(api, code) {
  return api.post('/auth/verify-email', { code });
}

export function resendVerificationCode(api) {
  return api.post('/auth/resend-verification');
}

/** @param {Schemas['PasswordResetRequest']} resetRequest */
export function requestPasswordReset(api, resetRequest) {
  return api.post('/auth/forgot-password', resetRequest);
}

/**
 * @param {Schemas['PasswordReset']} passwordReset
 * @returns {Promise<Schemas['SessionTokens']>}
 */
export function resetPassword(api, passwordReset) {
  return api.post('/auth/reset-password', passwordReset);
}
