/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {Schemas['ProfileUpdate']} changes */
export function updateProfile(api, changes) {
  return api.patch('/me', changes);
}

/** @param {Schemas['PasswordChange']} passwords */
export function changePassword(api, passwords) {
  return api.post('/auth/change-password', passwords);
}

export function endAllSessions(api) {
  return api.post('/auth/logout-all');
}

/** @param {Schemas['EmailChange']} emailChange */
export function requestEmailChange(api, emailChange) {
  return api.post('/me/email-change', emailChange);
}

export function resendEmailChangeCode(api) {
  return api.post('/me/email-change/resend');
}

export function confirmEmailChange(api, code) {
  return api.post('/me/email-change/confirm', { code });
}

/** @param {Schemas['AccountDeletion']} identity */
export function deleteAccount(api, identity) {
  return api.post('/me/delete', identity);
}
