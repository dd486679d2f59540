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

export function deleteAccount(api, password) {
  return api.post('/me/delete', { password });
}
